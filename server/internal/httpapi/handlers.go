package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/session"
	"perambo.app/server/internal/signin"
)

// Services are what the handlers call. The app package builds them.
type Services struct {
	Clock     clock.Clock
	DB        *gorm.DB
	PublicURL string

	Accounts *account.Service
	Hub      *realtime.Hub
	Sessions *session.Service
	SignIn   *signin.Service
}

// handlers implements api.ServerInterface, with one file per resource.
type handlers struct {
	api.ServerInterface
	Services
	upgradeToEvents fiber.Handler
}

func newHandlers(services Services) *handlers {
	h := &handlers{Services: services}
	h.upgradeToEvents = newEventsUpgrader(h.serveEvents)
	return h
}
