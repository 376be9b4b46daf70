package database

import (
	"fmt"

	"gorm.io/gorm"
)

// Lock waits for the advisory lock called name, and holds it until the transaction tx ends.
func Lock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

// TryLock is Lock without waiting. It returns false if another transaction holds the lock.
func TryLock(tx *gorm.DB, name string) (bool, error) {
	var isAcquired bool
	if err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", name).Scan(&isAcquired).Error; err != nil {
		return false, fmt.Errorf("try advisory lock: %w", err)
	}
	return isAcquired, nil
}
