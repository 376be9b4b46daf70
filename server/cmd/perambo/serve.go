package main

import (
	"context"

	"perambo.app/server/internal/app"
)

func serve(ctx context.Context, call invocation) error {
	return withApp(ctx, call, func(server *app.App) error {
		if err := server.Initialize(ctx); err != nil {
			return err
		}
		return server.Run(ctx)
	})
}
