package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientStatePrefixes are the SQLSTATE classes of failures that a retry can cure: connection
// exception, transaction rollback, insufficient resources and operator intervention.
var transientStatePrefixes = []string{"08", "40", "53", "57"}

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.DeadlineExceeded,
	// database/sql rolls a transaction back when its context expires, and reports this on commit.
	sql.ErrTxDone,
}

// GetConstraintName returns the constraint or unique index that err violated, or "" if it is
// another error.
func GetConstraintName(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.ConstraintName
	}
	return ""
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, overloaded or too slow,
// rather than that the statement is wrong.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(postgresError.Code, prefix)
		})
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
