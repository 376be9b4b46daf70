package main

import (
	"encoding/json"
	"net"
	"net/url"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/app"
	"perambo.app/server/internal/httpapi"
	"perambo.app/server/internal/mail/mailtest"
	"perambo.app/server/internal/model"
)

// login is a user that POST /dev/sessions signs in without proof.
type login struct {
	Email       string     `json:"email"`
	DisplayName string     `json:"displayName"`
	Role        model.Role `json:"role"`
}

var (
	playerLogin    = login{Email: "player@perambo.example", DisplayName: "Inês Duarte", Role: model.RolePlayer}
	organizerLogin = login{Email: "organizer@perambo.example", DisplayName: "Miguel Santos", Role: model.RoleOrganizer}
	adminLogin     = login{Email: "admin@perambo.example", DisplayName: "Carla Mendes", Role: model.RoleAdmin}
)

// newPreviewCORS lets the browser preview, on any loopback port, call the server.
func newPreviewCORS() fiber.Handler {
	return cors.New(cors.Config{
		AllowOriginsFunc: isLoopbackOrigin,
		ExposeHeaders: []string{
			fiber.HeaderDate, fiber.HeaderETag, fiber.HeaderRetryAfter, fiber.HeaderContentDisposition, fiber.HeaderContentRange,
		},
		MaxAge: 600,
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}

func registerRoutes(server *app.App, mailbox *mailtest.Mailbox) {
	routes := server.Router.Group("/dev", rejectForeignOrigin)
	routes.Get("/logins", func(c fiber.Ctx) error {
		return c.JSON(fiber.Map{"items": []login{playerLogin, organizerLogin, adminLogin}})
	})
	routes.Get("/mailbox", func(c fiber.Ctx) error {
		return c.JSON(fiber.Map{"items": mailbox.ListMessages(c.Query("to"))})
	})
	routes.Post("/sessions", func(c fiber.Ctx) error {
		var request login
		if json.Unmarshal(c.Body(), &request) != nil || (request.Role != "" && !api.Role(request.Role).Valid()) {
			return fiber.NewError(fiber.StatusBadRequest, "the body must be {email, role?, displayName?}")
		}
		session, err := createSession(c, server, request)
		if err != nil {
			return err
		}
		return c.JSON(session)
	})
}

// rejectForeignOrigin keeps websites that the developer visits from creating users.
func rejectForeignOrigin(c fiber.Ctx) error {
	if origin := c.Get(fiber.HeaderOrigin); origin != "" && !isLoopbackOrigin(origin) {
		return fiber.ErrForbidden
	}
	return c.Next()
}

// createSession creates the user if absent. Without a role, an existing user keeps theirs.
func createSession(c fiber.Ctx, server *app.App, request login) (api.Session, error) {
	db := server.DB.WithContext(c.Context())
	registration := account.Registration{Email: request.Email, DisplayName: request.DisplayName}
	user, err := account.FindOrCreateUser(db, registration)
	if err == nil && request.Role != "" {
		user, err = account.GrantRole(c.Context(), db, registration, request.Role)
	}
	if err != nil {
		return api.Session{}, err
	}
	token, err := server.Sessions.Create(db, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	profile, err := server.Accounts.GetProfile(c.Context(), user)
	return api.Session{Token: token, User: httpapi.ToUser(profile)}, err
}
