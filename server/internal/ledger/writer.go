package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/database"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/model"
)

// Writer records completions and claims. Simultaneous ones share a statement and its commit, and
// each call returns only after that commit.
type Writer struct {
	db          *gorm.DB
	completions groupCommit[completionInput]
	claims      groupCommit[claimInput]
}

// NewWriter returns a Writer. NowFunc of db is the injected clock.
func NewWriter(db *gorm.DB) *Writer {
	return &Writer{db: db, completions: newGroupCommit(db, recordCompletions), claims: newGroupCommit(db, recordClaims)}
}

// RecordCompletion stores the completion for the user of the membership, pays its coins and
// returns the new balance. It returns ErrConflict if that user has already completed the drop.
func (w *Writer) RecordCompletion(ctx context.Context, membershipID uuid.UUID, completion model.Completion) (int, error) {
	return w.completions.write(ctx, membershipID, newCompletionInput(membershipID, completion, w.db.NowFunc()))
}

// RecordClaim stores the redemption as pending, deducts its cost, takes one unit of stock and
// returns the new balance. It returns ErrConflict if the balance or the stock does not suffice, or
// if the code or the idempotency key is taken.
func (w *Writer) RecordClaim(ctx context.Context, redemption model.Redemption) (int, error) {
	return w.claims.write(ctx, redemption.MembershipID, newClaimInput(redemption))
}

type groupCommit[Input any] struct {
	db     *gorm.DB
	query  batch.Query[Input, balanceOutput]
	runner *batch.Runner[Input, balanceOutput]
}

func newGroupCommit[Input any](db *gorm.DB, query batch.Query[Input, balanceOutput]) groupCommit[Input] {
	return groupCommit[Input]{db: db, query: query, runner: batch.NewRunner(db, query)}
}

// write tries input in a batch. If the batch leaves it out, or is rolled back because of one of its
// inputs, input is written alone, so that no player waits or fails because of another.
func (g groupCommit[Input]) write(ctx context.Context, membershipID uuid.UUID, input Input) (balance int, err error) {
	output, err := g.runner.Run(ctx, input)
	if output != nil {
		return output.CoinBalance, nil
	}
	if database.IsUnavailable(err) {
		return 0, fmt.Errorf("write ledger batch: %w", err)
	}
	err = g.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := LockMemberships(tx, "id = ?", membershipID); err != nil {
			return err
		}
		balance, err = writeLocked(tx, g.query, input)
		return err
	})
	return balance, err
}

// writeLocked writes one input, whose membership the transaction tx has locked, and returns the new
// balance. It returns ErrConflict if the player is blocked or deleted, or a constraint is violated.
func writeLocked[Input any](tx *gorm.DB, query batch.Query[Input, balanceOutput], input Input) (int, error) {
	outputs, err := query.Run(tx, input)
	switch {
	case database.GetConstraintName(err) != "":
		return 0, fmt.Errorf("%w: %w", ErrConflict, err)
	case err != nil:
		return 0, fmt.Errorf("write ledger: %w", err)
	case outputs[0] == nil:
		return 0, ErrConflict
	}
	return outputs[0].CoinBalance, nil
}
