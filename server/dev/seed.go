package main

import (
	"context"
	"errors"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/app"
)

// seedMarkerTable exists only in databases that this command has seeded.
const seedMarkerTable = "dev_seed"

// seedDatabase adds the test logins.
func seedDatabase(ctx context.Context, options app.Options) (err error) {
	server, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if err := server.DB.Exec("CREATE TABLE IF NOT EXISTS " + seedMarkerTable + " ()").Error; err != nil {
		return err
	}
	for _, user := range []login{playerLogin, organizerLogin, adminLogin} {
		if _, err := account.GrantRole(ctx, server.DB, account.Registration{Email: user.Email, DisplayName: user.DisplayName}, user.Role); err != nil {
			return err
		}
	}
	return nil
}
