// Package account manages users: their settings, their role and the export of their data.
package account

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/realtime"
)

// maxDisplayNameLength is the limit of the contract's Title, applied to names from identity providers.
const maxDisplayNameLength = 80

// Service manages accounts.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher *realtime.Publisher
	limiter   *ratelimit.Limiter
	publicURL string
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, limiter *ratelimit.Limiter, publicURL string) *Service {
	return &Service{db: db, clock: clock, publisher: publisher, limiter: limiter, publicURL: publicURL}
}

// Profile is a user with their organizer application, if any.
type Profile struct {
	User        model.User
	Application *model.OrganizerApplication
}

// Registration describes the user to create if none has the address.
type Registration struct {
	Email       string
	DisplayName string
	// Locale defaults to English.
	Locale model.Locale
}

// NotificationSettings are the kinds of notification that a user accepts.
type NotificationSettings struct {
	FriendJoined bool
	PrizeUpdates bool
	Reminders    bool
}

// Update holds the settings to change. A nil field keeps its value.
type Update struct {
	DisplayName   *string
	Locale        *model.Locale
	Theme         *model.Theme
	Notifications *NotificationSettings
}

// FindOrCreateUser returns the user with the address, or a new player. An existing user takes the
// display name only if they have none.
func FindOrCreateUser(tx *gorm.DB, registration Registration) (model.User, error) {
	email, err := NormalizeEmail(registration.Email)
	if err != nil {
		return model.User{}, err
	}
	name := []rune(strings.TrimSpace(registration.DisplayName))
	user := model.User{
		ID:                 uuid.New(),
		Email:              &email,
		DisplayName:        string(name[:min(len(name), maxDisplayNameLength)]),
		Locale:             cmp.Or(registration.Locale, model.LocaleEnglish),
		Theme:              model.ThemeDark,
		Role:               model.RolePlayer,
		NotifyFriendJoined: true,
		NotifyPrizeUpdates: true,
		NotifyReminders:    true,
	}
	err = tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns: []clause.Column{{Name: "email"}},
		DoUpdates: clause.Assignments(map[string]any{
			"display_name": gorm.Expr("coalesce(nullif(users.display_name, ''), excluded.display_name)"),
		}),
	}).Create(&user).Error
	if err != nil {
		return model.User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// GrantRole gives role to the user with the address, and creates that user if absent.
func GrantRole(ctx context.Context, db *gorm.DB, registration Registration, role model.Role) (model.User, error) {
	var user model.User
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = FindOrCreateUser(tx, registration); err != nil {
			return err
		}
		return tx.Model(&user).Update("role", role).Error
	})
	return user, err
}

// GetProfile adds the organizer application to user.
func (s *Service) GetProfile(ctx context.Context, user model.User) (Profile, error) {
	applications, err := gorm.G[model.OrganizerApplication](s.db).Where("user_id = ?", user.ID).Find(ctx)
	if err != nil {
		return Profile{}, fmt.Errorf("find organizer application: %w", err)
	}
	if len(applications) == 0 {
		return Profile{User: user}, nil
	}
	return Profile{User: user, Application: &applications[0]}, nil
}

// UpdateProfile changes the name and settings of user.
func (s *Service) UpdateProfile(ctx context.Context, user model.User, update Update) (Profile, error) {
	columns := map[string]any{}
	if update.DisplayName != nil {
		name, err := trimRequiredText("displayName", *update.DisplayName)
		if err != nil {
			return Profile{}, err
		}
		columns["display_name"] = name
	}
	if update.Locale != nil {
		columns["locale"] = *update.Locale
	}
	if update.Theme != nil {
		columns["theme"] = *update.Theme
	}
	if update.Notifications != nil {
		columns["notify_friend_joined"] = update.Notifications.FriendJoined
		columns["notify_prize_updates"] = update.Notifications.PrizeUpdates
		columns["notify_reminders"] = update.Notifications.Reminders
	}
	if err := s.db.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).Updates(columns).Error; err != nil {
		return Profile{}, fmt.Errorf("update user: %w", err)
	}
	return s.GetProfile(ctx, user)
}

// trimRequiredText also rejects Unicode spaces, which the contract's pattern lets through.
func trimRequiredText(field, text string) (string, error) {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return "", apperror.Validation(apperror.FieldError{Field: field, Code: "required"})
	}
	return trimmed, nil
}
