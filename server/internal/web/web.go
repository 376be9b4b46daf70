// Package web serves what a browser sees: the pages behind the app's links, the legal pages, and
// the files that associate the host with the apps.
package web

import (
	_ "embed"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/referral"
)

const (
	iconPath       = "/static/icon.svg"
	shareImagePath = "/static/share.png"
)

var (
	//go:embed static/icon.svg
	icon []byte
	//go:embed static/share.png
	shareImage []byte
)

// Site holds what the pages need.
type Site struct {
	PublicURL    string
	SupportEmail string
	Apps         config.Apps
	Clock        clock.Clock
	Logger       *slog.Logger
	Campaigns    *campaign.Service
	Media        *media.Service
	Referrals    *referral.Service
	DB           *gorm.DB
}

// Register adds the site's routes to router.
func (s Site) Register(router fiber.Router) {
	router.Get("/", s.showHome)
	router.Get("/c/:slug", s.showCampaign)
	router.Get("/sign-in", s.showSignIn)
	router.Get("/staff/:token", s.showStaffInvitation)
	for _, name := range legalPageNames {
		router.Get("/"+name, s.newLegalPageHandler(name))
	}
	router.Get("/.well-known/apple-app-site-association", s.sendAppleAssociation)
	router.Get("/.well-known/assetlinks.json", s.sendAndroidAssociation)
	router.Get(iconPath, newStaticHandler("svg", icon))
	router.Get(shareImagePath, newStaticHandler("png", shareImage))
}

func newStaticHandler(extension string, content []byte) fiber.Handler {
	return func(c fiber.Ctx) error {
		c.Set(fiber.HeaderCacheControl, "public, max-age=86400")
		return c.Type(extension).Send(content)
	}
}
