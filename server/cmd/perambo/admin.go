package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/model"
)

func grantAdmin(ctx context.Context, call invocation) error {
	email, err := account.NormalizeEmail(call.arguments[0])
	if err != nil {
		return fmt.Errorf("EMAIL must be an email address, got %q", call.arguments[0])
	}
	return withDatabase(ctx, call.environment, func(db *gorm.DB) error {
		if _, err := account.GrantRole(ctx, db, account.Registration{Email: email}, model.RoleAdmin); err != nil {
			return err
		}
		_, err := fmt.Fprintf(call.output, "%s is an admin.\n", email)
		return err
	})
}
