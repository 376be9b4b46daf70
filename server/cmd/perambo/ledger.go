package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/ledger"
)

func verifyLedger(ctx context.Context, call invocation) error {
	return withDatabase(ctx, call.environment, func(db *gorm.DB) error {
		discrepancies, err := ledger.Verify(ctx, db)
		if err != nil {
			return err
		}
		for _, discrepancy := range discrepancies {
			if _, err := fmt.Fprintln(call.output, discrepancy); err != nil {
				return err
			}
		}
		if len(discrepancies) > 0 {
			return fmt.Errorf("the ledger is inconsistent: %d discrepancies listed", len(discrepancies))
		}
		_, err = fmt.Fprintln(call.output, "The ledger is consistent.")
		return err
	})
}
