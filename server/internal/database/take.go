package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// Take returns one row of query, or notFound if it has none.
func Take[T any](query *gorm.DB, notFound error) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFound
	}
	if err != nil {
		return row, fmt.Errorf("find %T: %w", row, err)
	}
	return row, nil
}
