package web

import (
	"fmt"

	"github.com/gofiber/fiber/v3"
)

const messageTemplate = "message.html"

var legalPageNames = []string{"terms", "privacy", "delete-account"}

func (s Site) showHome(c fiber.Ctx) error {
	result := s.newPage(c, "/")
	result.PageURL, result.AppURL = s.PublicURL, result.buildAppURL()
	return result.withMessage(result.Text.Home).send(c, messageTemplate)
}

// showSignIn leaves the token unused, because mail scanners open links.
func (s Site) showSignIn(c fiber.Ctx) error {
	result := s.newPage(c, "/sign-in", "token")
	return result.sendPrivateLink(c, result.Text.SignIn)
}

func (s Site) showStaffInvitation(c fiber.Ctx) error {
	result := s.newPage(c, "/staff/"+c.Params("token"))
	return result.sendPrivateLink(c, result.Text.Staff)
}

func (s Site) newLegalPageHandler(name string) fiber.Handler {
	return func(c fiber.Ctx) error {
		result := s.newPage(c, "/"+name)
		result.PageURL = s.PublicURL + result.path
		return result.withMessage(result.Text.Legal[name]).send(c, fmt.Sprintf("%s.%s.html", name, result.Locale))
	}
}

func (p page) withMessage(text message) page {
	p.Title, p.Description, p.Hint = text.Title, text.Body, text.Hint
	return p
}

// sendPrivateLink hands a link that holds a secret over to the app.
func (p page) sendPrivateLink(c fiber.Ctx, text message) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	p.AppURL = p.buildAppURL()
	return p.withMessage(text).send(c, messageTemplate)
}
