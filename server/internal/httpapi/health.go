package httpapi

import (
	"github.com/gofiber/fiber/v3"
)

func (h *handlers) GetHealth(c fiber.Ctx) error {
	return c.Status(fiber.StatusOK).Send(nil)
}

func (h *handlers) GetReadiness(c fiber.Ctx) error {
	if err := h.DB.WithContext(c.Context()).Exec("SELECT 1").Error; err != nil {
		return err
	}
	return c.Status(fiber.StatusOK).Send(nil)
}
