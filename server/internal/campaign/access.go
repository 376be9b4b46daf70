package campaign

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// ErrNotFound is the same for a campaign that does not exist and for a draft hidden from the caller.
var ErrNotFound = apperror.NotFound("not_found", "campaign not found")

// Errors that the features of a campaign share.
var (
	ErrEnded         = apperror.Invalid("campaign_ended", "the campaign has ended")
	ErrNotLive       = apperror.Invalid("campaign_not_live", "the campaign is a draft")
	ErrDemoProtected = apperror.Invalid("demo_protected", "the operation does not apply to the demo campaign")
	ErrNotMember     = apperror.Forbidden("not_a_member", "the caller has not joined the campaign")
	ErrPlayerBlocked = apperror.Forbidden("player_blocked", "the caller is blocked in the campaign")
)

// FindVisible returns a published campaign, or a draft that viewer manages.
func FindVisible(db *gorm.DB, viewer *model.User, id uuid.UUID) (model.Campaign, error) {
	return takeVisible(db.Where("id = ?", id), viewer)
}

// FindManaged returns a campaign that caller manages. Another's published campaign is forbidden,
// and another's draft is not_found.
func FindManaged(db *gorm.DB, caller model.User, id uuid.UUID) (model.Campaign, error) {
	found, err := FindVisible(db, &caller, id)
	if err != nil {
		return model.Campaign{}, err
	}
	if !found.IsManagedBy(caller) {
		return model.Campaign{}, apperror.Forbidden("forbidden", "the caller does not manage campaign %s", id)
	}
	return found, nil
}

// LockManaged is FindManaged with a row lock, which serializes the edits of a campaign, its drops
// and its limits. It does not hold up players.
func LockManaged(tx *gorm.DB, caller model.User, id uuid.UUID) (model.Campaign, error) {
	return FindManaged(tx.Clauses(ledger.RowLock), caller, id)
}

// FindJoined returns a campaign and the membership of caller in it, or ErrNotMember.
func FindJoined(db *gorm.DB, caller model.User, id uuid.UUID) (model.Campaign, model.Membership, error) {
	found, err := FindVisible(db, &caller, id)
	if err != nil {
		return model.Campaign{}, model.Membership{}, err
	}
	membership, err := database.Take[model.Membership](db.Where("user_id = ? AND campaign_id = ?", caller.ID, id), ErrNotMember)
	return found, membership, err
}

func takeVisible(query *gorm.DB, viewer *model.User) (model.Campaign, error) {
	found, err := database.Take[model.Campaign](query, ErrNotFound)
	if err == nil && !found.IsVisibleTo(viewer) {
		return model.Campaign{}, ErrNotFound
	}
	return found, err
}

func requireOrganizer(caller model.User) error {
	if caller.Role == model.RolePlayer {
		return apperror.Forbidden("forbidden", "the operation requires the organizer or admin role")
	}
	return nil
}
