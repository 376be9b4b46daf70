// Package ledger is the only writer of coin entries, balances and the claimed count of rewards.
// Each write changes a balance and inserts its entry in one statement, so the two always agree.
//
// # Lock order
//
// Every transaction of the server locks rows in this order, and skips those it does not need:
//
//  1. the user (account deletion, and the creation of a membership, campaign or upload)
//  2. campaigns
//  3. memberships, by ascending id
//  4. drops and redemptions
//  5. rewards, by ascending id
//
// A foreign key check takes FOR KEY SHARE on the referenced row whenever it runs, outside this
// order. Users, campaigns and memberships are therefore locked FOR NO KEY UPDATE, which does not
// conflict with it, and account deletion deletes the user row last.
package ledger

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/model"
)

// maxAttemptCount bounds RetryOnConflict. The second read normally explains the conflict.
const maxAttemptCount = 5

// ErrConflict means that a write changed nothing, because a concurrent transaction invalidated
// what the caller had read.
var ErrConflict = errors.New("ledger write conflicts with a concurrent transaction")

// RowLock is the lock mode for users, campaigns, memberships and rewards.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// RetryOnConflict repeats attempt while it returns ErrConflict. An attempt reads without locks,
// checks its rules and writes once, so the repeated read finds the rule that now fails.
func RetryOnConflict[T any](attempt func() (T, error)) (result T, err error) {
	for range maxAttemptCount {
		if result, err = attempt(); !errors.Is(err, ErrConflict) {
			break
		}
	}
	return result, err
}

// LockMemberships locks and returns the memberships that match the SQL condition, in lock order.
func LockMemberships(tx *gorm.DB, condition string, args ...any) ([]model.Membership, error) {
	var memberships []model.Membership
	if err := tx.Clauses(RowLock).Where(condition, args...).Order("id").Find(&memberships).Error; err != nil {
		return nil, fmt.Errorf("lock memberships: %w", err)
	}
	return memberships, nil
}

// NewID returns a time-ordered identifier, which keeps inserts at the end of an index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
