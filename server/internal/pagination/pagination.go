// Package pagination reads newest-first lists one page at a time, by keyset.
package pagination

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
)

// PageSize is the maximum number of items in a page.
const PageSize = 50

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// Order names the columns that sort a list, and reads their values from an item.
type Order[T any] struct {
	TimeColumn string
	IDColumn   string
	GetKey     func(item T) (time.Time, uuid.UUID)
}

// FindPage runs query for the page after cursor, or for the first page if cursor is nil or empty.
func FindPage[T any](query *gorm.DB, order Order[T], cursor *string) (Page[T], error) {
	if cursor != nil && *cursor != "" {
		lastTime, lastID, ok := parseCursor(*cursor)
		if !ok {
			return Page[T]{}, apperror.Validation(apperror.FieldError{Field: "cursor", Code: "invalid"})
		}
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", order.TimeColumn, order.IDColumn), lastTime, lastID)
	}

	// The extra row only shows whether another page follows.
	var items []T
	err := query.Order(order.TimeColumn + " DESC, " + order.IDColumn + " DESC").Limit(PageSize + 1).Find(&items).Error
	if err != nil {
		return Page[T]{}, fmt.Errorf("find page by %s: %w", order.TimeColumn, err)
	}
	if len(items) <= PageSize {
		return Page[T]{Items: items}, nil
	}
	lastTime, lastID := order.GetKey(items[PageSize-1])
	return Page[T]{Items: items[:PageSize], NextCursor: new(fmt.Sprintf("%d_%s", lastTime.UnixMicro(), lastID))}, nil
}

func parseCursor(cursor string) (time.Time, uuid.UUID, bool) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	// 56 bits of microseconds stay inside PostgreSQL's range of timestamps.
	microseconds, timeError := strconv.ParseUint(timeText, 10, 56)
	id, idError := uuid.Parse(idText)
	return time.UnixMicro(int64(microseconds)), id, timeError == nil && idError == nil
}
