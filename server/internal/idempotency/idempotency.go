// Package idempotency makes the creation of a record safe to repeat after a lost response.
package idempotency

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RepeatError means that an earlier request with the same key created the record ID.
type RepeatError struct {
	ID uuid.UUID
}

func (e RepeatError) Error() string {
	return fmt.Sprintf("the idempotency key already created record %s", e.ID)
}

// The update changes nothing; it makes the statement return the earlier row.
const reserveKey = `
	INSERT INTO creation_keys (user_id, collection, idempotency_key, record_id) VALUES (?, ?, ?, ?)
	ON CONFLICT (user_id, collection, idempotency_key) DO UPDATE SET record_id = creation_keys.record_id
	RETURNING record_id`

// ReserveKey ties key to recordID in the transaction that creates that record, or returns a
// RepeatError if the user has used key in this collection. A nil key reserves nothing.
func ReserveKey(tx *gorm.DB, userID uuid.UUID, collection string, key *string, recordID uuid.UUID) error {
	if key == nil {
		return nil
	}
	var reserved struct{ RecordID uuid.UUID }
	if err := tx.Raw(reserveKey, userID, collection, *key, recordID).Scan(&reserved).Error; err != nil {
		return fmt.Errorf("reserve idempotency key: %w", err)
	}
	if reserved.RecordID != recordID {
		return RepeatError{ID: reserved.RecordID}
	}
	return nil
}
