package databasetest

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"sync"

	"perambo.app/server/internal/clock/clocktest"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
	"perambo.app/server/migrations"
)

// getTemplateName returns the migrated database that tests copy. It is kept between runs, and an
// advisory lock lets only one of the test processes create it.
var getTemplateName = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	connection, err := connectToServer(ctx)
	if err != nil {
		return "", err
	}
	defer func() { _ = connection.Close(ctx) }()

	name, err := buildTemplateName(connection.Config().User)
	if err != nil {
		return "", err
	}
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended($1, 0))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
})

// buildTemplateName hashes the migrations, and role because only its owner may copy a database.
func buildTemplateName(role string) (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	input := []byte(role)
	for _, fileName := range fileNames {
		content, err := fs.ReadFile(migrations.Files, fileName)
		if err != nil {
			return "", err
		}
		input = append(input, content...)
	}
	return fmt.Sprintf("perambo_template_%.8x", sha256.Sum256(input)), nil
}

// createTemplate migrates under another name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	if err := executeStatements(ctx, "DROP DATABASE IF EXISTS "+partialName, "CREATE DATABASE "+partialName); err != nil {
		return err
	}
	databaseURL, err := buildURL(partialName)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database{URL: databaseURL, MaxConnections: maxConnectionsPerDatabase}, clocktest.New())
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return executeStatements(ctx, "ALTER DATABASE "+partialName+" RENAME TO "+name)
}
