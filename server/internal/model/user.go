// Package model holds the GORM structs of the tables that several features share, and their
// enums. It imports no other package of the server. The migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"
)

// BuiltInAdminID identifies the admin that owns the demo and cannot sign in.
var BuiltInAdminID = uuid.MustParse("00000000-0000-4000-8000-000000000001")

// Locale is the language of a user.
type Locale string

// The supported languages.
const (
	LocaleEnglish    Locale = "en"
	LocalePortuguese Locale = "pt"
)

// Theme is the color scheme of a user.
type Theme string

// The color schemes.
const (
	ThemeDark  Theme = "dark"
	ThemeLight Theme = "light"
)

// Role decides which routes a user may call.
type Role string

// The roles.
const (
	RolePlayer    Role = "player"
	RoleOrganizer Role = "organizer"
	RoleAdmin     Role = "admin"
)

// User is an account. Email is nil only for the built-in admin.
type User struct {
	ID                 uuid.UUID
	Email              *string
	DisplayName        string
	Locale             Locale
	Theme              Theme
	Role               Role
	NotifyFriendJoined bool
	NotifyPrizeUpdates bool
	NotifyReminders    bool
	CreatedAt          time.Time
}

// IdentityProvider is a way to sign in.
type IdentityProvider string

// The identity providers.
const (
	ProviderEmail  IdentityProvider = "email"
	ProviderGoogle IdentityProvider = "google"
	ProviderApple  IdentityProvider = "apple"
)

// Identity links the subject of a provider to a user.
type Identity struct {
	Provider  IdentityProvider `gorm:"primaryKey"`
	Subject   string           `gorm:"primaryKey"`
	UserID    uuid.UUID
	CreatedAt time.Time
}

// Session is the revocable row that a session token names.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// ApplicationStatus is the state of an organizer application.
type ApplicationStatus string

// The states of an organizer application.
const (
	ApplicationPending  ApplicationStatus = "pending"
	ApplicationApproved ApplicationStatus = "approved"
	ApplicationRejected ApplicationStatus = "rejected"
	ApplicationRevoked  ApplicationStatus = "revoked"
)

// OrganizerApplication is the request of a player to become an organizer.
type OrganizerApplication struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	OrganizationName string
	OrganizerType    OrganizerType
	Status           ApplicationStatus
	CreatedAt        time.Time
	DecidedAt        *time.Time
}
