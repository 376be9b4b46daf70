package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// ErrDeleted answers a request that was authenticated just before its account was deleted.
var ErrDeleted = apperror.Unauthenticated("unauthenticated", "the account was deleted during the request")

// LockAgainstDeletion makes account deletion wait for the transaction tx, so that it cannot miss a
// row that tx creates for the user. Call it before taking any other row lock.
func LockAgainstDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return lockUser(tx, userID, clause.Locking{Strength: clause.LockingStrengthShare})
}

// LockForDeletion waits for the holders of LockAgainstDeletion, and blocks new ones until tx ends.
func LockForDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return lockUser(tx, userID, ledger.RowLock)
}

func lockUser(tx *gorm.DB, userID uuid.UUID, locking clause.Locking) error {
	_, err := database.Take[model.User](tx.Clauses(locking).Select("id").Where("id = ?", userID), ErrDeleted)
	return err
}
