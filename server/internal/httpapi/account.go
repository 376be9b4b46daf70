package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/model"
)

func (h *handlers) GetCurrentUser(c fiber.Ctx) error {
	profile, err := h.Accounts.GetProfile(c.Context(), getUser(c))
	if err != nil {
		return err
	}
	return c.JSON(ToUser(profile))
}

func (h *handlers) UpdateCurrentUser(c fiber.Ctx) error {
	body, err := decodeBody[api.UserUpdate](c)
	if err != nil {
		return err
	}
	profile, err := h.Accounts.UpdateProfile(c.Context(), getUser(c), account.Update{
		DisplayName:   body.DisplayName,
		Locale:        (*model.Locale)(body.Locale),
		Theme:         (*model.Theme)(body.Theme),
		Notifications: (*account.NotificationSettings)(body.Notifications),
	})
	if err != nil {
		return err
	}
	return c.JSON(ToUser(profile))
}

func (h *handlers) DeleteCurrentUser(c fiber.Ctx) error {
	if err := h.Deletion.DeleteUser(c.Context(), getUser(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) ExportCurrentUser(c fiber.Ctx) error {
	sections, err := h.Accounts.Export(c.Context(), getUser(c).ID)
	if err != nil {
		return err
	}
	return c.JSON(sections)
}

// ToUser converts a profile to the contract's User.
func ToUser(profile account.Profile) api.User {
	user := profile.User
	converted := api.User{
		ID:          user.ID,
		Email:       getOrZero(user.Email),
		DisplayName: user.DisplayName,
		Locale:      api.Locale(user.Locale),
		Theme:       api.Theme(user.Theme),
		Role:        api.Role(user.Role),
		Notifications: api.NotificationSettings{
			FriendJoined: user.NotifyFriendJoined,
			PrizeUpdates: user.NotifyPrizeUpdates,
			Reminders:    user.NotifyReminders,
		},
		CreatedAt: user.CreatedAt,
	}
	if profile.Application != nil {
		converted.OrganizerApplication = new(toApplication(account.Application{
			OrganizerApplication: *profile.Application, ApplicantName: converted.DisplayName, ApplicantEmail: converted.Email,
		}))
	}
	return converted
}
