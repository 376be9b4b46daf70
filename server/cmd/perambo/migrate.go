package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

func migrate(ctx context.Context, call invocation) error {
	return withDatabase(ctx, call.environment, func(*gorm.DB) error {
		_, err := fmt.Fprintln(call.output, "The database is up to date.")
		return err
	})
}
