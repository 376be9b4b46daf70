package database_test

import (
	"context"
	"io/fs"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/model"
	"perambo.app/server/migrations"
)

func TestInstancesStartingTogetherApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	settings := databasetest.Create(t)
	first, second := databasetest.Open(t, settings, clock.System{}), databasetest.Open(t, settings, clock.System{})
	require.NoError(t, first.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	var instances errgroup.Group
	instances.Go(func() error { return database.Migrate(t.Context(), first) })
	instances.Go(func() error { return database.Migrate(t.Context(), second) })
	require.NoError(t, instances.Wait())

	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var versions []int
	require.NoError(t, first.Raw("SELECT version_id FROM goose_db_version WHERE version_id > 0").Scan(&versions).Error)
	assert.Len(t, versions, len(files))
}

func TestUnreachableServerIsNamedWithoutThePassword(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())

	_, err = database.Open(t.Context(), config.Database{URL: "postgres://ana:hidden@" + address + "/perambo"}, clock.System{})

	require.ErrorContains(t, err, address+" (DATABASE_URL)")
	assert.NotContains(t, err.Error(), "hidden")
	assert.True(t, database.IsUnavailable(err))
}

func TestStatementPastItsDeadlineIsUnavailable(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t, clock.System{})
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	assert.True(t, database.IsUnavailable(db.WithContext(ctx).Exec("SELECT pg_sleep(5)").Error))
}

func TestConstraintViolationIsNamedAndIsNotAnOutage(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t, clock.System{})

	err := db.Model(&model.User{ID: model.BuiltInAdminID}).Update("theme", "sepia").Error

	assert.Equal(t, "users_theme_check", database.GetConstraintName(err))
	assert.False(t, database.IsUnavailable(err))
}
