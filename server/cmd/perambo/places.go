package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/place"
)

func importPlaces(ctx context.Context, call invocation) error {
	return withDatabase(ctx, call.environment, func(db *gorm.DB) error {
		places := place.NewService(db)
		// The bundled extract loads only into an empty table, so it goes first.
		if err := places.LoadBundled(ctx); err != nil {
			return err
		}
		placeCount, err := places.ImportFile(ctx, call.arguments[0])
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(call.output, "Places imported: %d\n", placeCount)
		return err
	})
}
