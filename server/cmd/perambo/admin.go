package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/app"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/model"
)

func grantAdmin(ctx context.Context, call invocation) error {
	email, err := parseEmailArgument(call)
	if err != nil {
		return err
	}
	return withDatabase(ctx, call.environment, func(db *gorm.DB) error {
		if _, err := account.GrantRole(ctx, db, account.Registration{Email: email}, model.RoleAdmin); err != nil {
			return err
		}
		_, err := fmt.Fprintf(call.output, "%s is an admin.\n", email)
		return err
	})
}

func deleteAccount(ctx context.Context, call invocation) error {
	email, err := parseEmailArgument(call)
	if err != nil {
		return err
	}
	return withApp(ctx, call, func(server *app.App) error {
		user, err := database.Take[model.User](server.DB.WithContext(ctx).Where("email = ?", email), fmt.Errorf("no account has EMAIL %q", email))
		if err != nil {
			return err
		}
		if err := server.Deletion.DeleteUser(ctx, user); err != nil {
			return err
		}
		server.Publisher.Drain(ctx)
		_, err = fmt.Fprintf(call.output, "The account of %s is deleted.\n", email)
		return err
	})
}

func parseEmailArgument(call invocation) (string, error) {
	email, err := account.NormalizeEmail(call.arguments[0])
	if err != nil {
		return "", fmt.Errorf("EMAIL must be an email address, got %q", call.arguments[0])
	}
	return email, nil
}
