package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/completion"
	"perambo.app/server/internal/deletion"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/dropimport"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/place"
	"perambo.app/server/internal/playerflag"
	"perambo.app/server/internal/poster"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/referral"
	"perambo.app/server/internal/report"
	"perambo.app/server/internal/reward"
	"perambo.app/server/internal/session"
	"perambo.app/server/internal/signin"
	"perambo.app/server/internal/staff"
)

// Services are what the handlers call. The app package builds them.
type Services struct {
	Clock     clock.Clock
	DB        *gorm.DB
	PublicURL string

	Accounts    *account.Service
	Campaigns   *campaign.Service
	Completions *completion.Service
	Deletion    *deletion.Service
	Demo        *demo.Service
	Drops       *drop.Service
	DropImports *dropimport.Service
	Hub         *realtime.Hub
	Media       *media.Service
	Memberships *membership.Service
	Places      *place.Service
	PlayerFlags *playerflag.Service
	Posters     *poster.Service
	Referrals   *referral.Service
	Reports     *report.Service
	Rewards     *reward.Service
	Sessions    *session.Service
	SignIn      *signin.Service
	Staff       *staff.Service
}

// handlers implements api.ServerInterface, with one file per resource.
type handlers struct {
	Services
	upgradeToEvents fiber.Handler
	dropLists       *expirable.LRU[uuid.UUID, *encodedDropList]
	dropListLoads   singleflight.Group
}

func newHandlers(services Services) *handlers {
	// A lifetime of zero turns expiry off.
	h := &handlers{Services: services, dropLists: expirable.NewLRU[uuid.UUID, *encodedDropList](cachedDropListCount, nil, 0)}
	h.upgradeToEvents = newEventsUpgrader(h.serveEvents)
	return h
}
