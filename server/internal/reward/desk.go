package reward

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/shortcode"
)

// UndoWindow is how long a fulfilment can be undone.
const UndoWindow = 2 * time.Minute

// MissLimit bounds the unknown and foreign codes that one account may try.
var MissLimit = ratelimit.Limit{Name: "unknown redemption codes", MaxCount: 30, Window: 5 * time.Minute}

var errRedemptionNotFound = apperror.NotFound("not_found", "no redemption that the caller may fulfil has this code")

// DeskTicket is a Ticket as the prize desk sees it. PlayerID is nil after account deletion.
type DeskTicket struct {
	Ticket
	PlayerID        *uuid.UUID
	PlayerName      string
	IsPlayerFlagged bool
	FulfilledByName *string
}

// deskRow adds what decides whether the caller may see a DeskTicket.
type deskRow struct {
	DeskTicket
	OwnerID uuid.UUID
	IsStaff bool
}

const deskColumns = ticketColumns + `, campaigns.owner_id, memberships.user_id AS player_id,
	(SELECT display_name FROM users WHERE id = memberships.user_id) AS player_name,
	(SELECT coalesce(nullif(display_name, ''), email) FROM users WHERE id = fulfilled_by) AS fulfilled_by_name,
	EXISTS (SELECT FROM player_flags WHERE membership_id = memberships.id AND dismissed_at IS NULL) AS is_player_flagged,
	EXISTS (SELECT FROM staff_members WHERE user_id = ? AND campaign_id = campaigns.id) AS is_staff`

// Fulfil marks a pending redemption as handed over by caller, who must manage or staff its
// campaign. A repeat is already_fulfilled with the DeskTicket, which says who and when.
func (s *Service) Fulfil(ctx context.Context, caller model.User, typedCode string) (DeskTicket, error) {
	ticket, err := s.findTypedCode(ctx, caller, typedCode)
	if err != nil {
		return DeskTicket{}, err
	}
	db := s.db.WithContext(ctx)
	now := s.clock.Now()
	// A refund updates the same row on the same status, so at most one of the two succeeds.
	result := db.Model(&model.Redemption{}).Where("id = ? AND status = 'pending' AND expires_at > ?", ticket.ID, now).
		Updates(map[string]any{"status": model.RedemptionFulfilled, "fulfilled_at": now, "fulfilled_by": caller.ID})
	if errors.Is(result.Error, gorm.ErrForeignKeyViolated) {
		return DeskTicket{}, account.ErrDeleted
	}
	if result.Error != nil {
		return DeskTicket{}, fmt.Errorf("fulfil redemption: %w", result.Error)
	}
	isChanged := result.RowsAffected > 0
	if isChanged {
		s.publishRedemptionChange(ticket.PlayerID, ticket.CampaignID, ticket.ID, realtime.ReasonFulfilled)
	}

	row, err := findDeskRow(db, caller, ticket.Code)
	switch {
	case err != nil || isChanged:
		return row.DeskTicket, err
	case row.StatusAt(now) == model.RedemptionExpired:
		return DeskTicket{}, apperror.Invalid("redemption_expired", "redemption %s has expired", row.ID)
	default:
		return DeskTicket{}, apperror.Duplicate("already_fulfilled", "redemption %s is already fulfilled", row.ID).WithResult(row.DeskTicket)
	}
}

// Undo returns a redemption to pending within UndoWindow of its fulfilment.
func (s *Service) Undo(ctx context.Context, caller model.User, typedCode string) (DeskTicket, error) {
	ticket, err := s.findTypedCode(ctx, caller, typedCode)
	if err != nil {
		return DeskTicket{}, err
	}
	var row deskRow
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		holders, err := ledger.LockMemberships(tx, "id = ?", ticket.MembershipID)
		if err != nil {
			return err
		}
		if row, err = findDeskRow(tx, caller, ticket.Code); err != nil {
			return err
		}
		if err := revertFulfilment(tx, row.Redemption, holders[0], s.clock.Now()); err != nil {
			return err
		}
		row, err = findDeskRow(tx, caller, ticket.Code)
		return err
	})
	if err != nil {
		return DeskTicket{}, err
	}
	s.publishRedemptionChange(row.PlayerID, row.CampaignID, row.ID, "")
	return row.DeskTicket, nil
}

func revertFulfilment(tx *gorm.DB, redemption model.Redemption, holder model.Membership, now time.Time) error {
	if redemption.Status != model.RedemptionFulfilled {
		return apperror.Invalid("not_fulfilled", "redemption %s is %s", redemption.ID, redemption.StatusAt(now))
	}
	if now.Sub(*redemption.FulfilledAt) > UndoWindow {
		return apperror.Invalid("undo_expired", "the fulfilment is more than %s old", UndoWindow)
	}
	changes := map[string]any{"status": model.RedemptionPending, "fulfilled_at": nil, "fulfilled_by": nil}
	// A blocked or deleted player holds no pending code, so it expires and the next refund takes it.
	if (holder.BlockedAt != nil || holder.UserID == nil) && redemption.ExpiresAt.After(now) {
		changes["expires_at"] = now
	}
	if err := tx.Model(&redemption).Updates(changes).Error; err != nil {
		return fmt.Errorf("undo fulfilment: %w", err)
	}
	return nil
}

// findTypedCode returns the same not_found for an unknown and a foreign code, and counts both
// against MissLimit.
func (s *Service) findTypedCode(ctx context.Context, caller model.User, typedCode string) (DeskTicket, error) {
	subject := caller.ID.String()
	if err := s.limiter.Consume(ctx, MissLimit, subject); err != nil {
		return DeskTicket{}, err
	}
	code, isWellFormed := shortcode.Normalize(typedCode)
	if !isWellFormed {
		return DeskTicket{}, errRedemptionNotFound
	}
	row, err := findDeskRow(s.db.WithContext(ctx), caller, code)
	if err != nil {
		return DeskTicket{}, err
	}
	if !row.IsStaff && !(model.Campaign{OwnerID: row.OwnerID}).IsManagedBy(caller) {
		return DeskTicket{}, errRedemptionNotFound
	}
	return row.DeskTicket, s.limiter.Refund(ctx, MissLimit, subject)
}

func findDeskRow(db *gorm.DB, caller model.User, code string) (deskRow, error) {
	return database.Take[deskRow](queryTickets(db).Select(deskColumns, caller.ID).Where("code = ?", code), errRedemptionNotFound)
}
