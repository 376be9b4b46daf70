// Package migrations embeds the goose migrations that define the schema.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
