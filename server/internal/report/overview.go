// Package report aggregates a campaign for its organizer and renders the sponsor report.
// Nothing here reads personal data.
package report

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/model"
)

// The aggregates are fastest as hash tables in memory, and compiling them costs more than it saves.
// The planner would sort instead, because the many demo drops make every campaign look small.
const configurePlanner = `
	SELECT set_config('jit', 'off', true), set_config('work_mem', '64MB', true), set_config('enable_sort', 'off', true)`

// Overview is the aggregates of a campaign, all from one snapshot of the database.
type Overview struct {
	Campaign model.Campaign
	PlayerTotals
	Coins           CoinTotals
	CompletionCount int
	// ClaimCount counts the pending and fulfilled redemptions.
	ClaimCount      int
	FulfilmentCount int
	// CompletionsByHour omits the hours without a completion.
	CompletionsByHour []HourCount
	CompletionsByDrop []DropCount
	Rewards           []RewardCount
	Questions         []QuestionSummary
	GeneratedAt       time.Time
}

// PlayerTotals counts memberships. Only FlaggedPlayerCount leaves out deleted accounts, as the list
// of flags does.
type PlayerTotals struct {
	PlayerCount        int
	InvitedPlayerCount int
	FlaggedPlayerCount int
}

// CoinTotals sums the ledger. Spent is positive.
type CoinTotals struct {
	EarnedFromDrops     int
	EarnedFromReferrals int
	Spent               int
	Refunded            int
	Balance             int
}

// HourCount is the completions of one hour of the campaign's time zone.
type HourCount struct {
	Hour  time.Time
	Count int
}

// DropCount is the completions of one drop.
type DropCount struct {
	DropID uuid.UUID
	Title  string
	Kind   model.DropKind
	Count  int
}

// RewardCount is the redemptions of one reward.
type RewardCount struct {
	RewardID        uuid.UUID
	Title           string
	Stock           int
	ClaimCount      int
	FulfilmentCount int
}

// Service computes overviews.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource}
}

// GetOverview returns the aggregates of a campaign that caller manages.
func (s *Service) GetOverview(ctx context.Context, caller model.User, campaignID uuid.UUID) (Overview, error) {
	overview := Overview{GeneratedAt: s.clock.Now()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if overview.Campaign, err = campaign.FindManaged(tx, caller, campaignID); err != nil {
			return err
		}
		if err := tx.Exec(configurePlanner).Error; err != nil {
			return fmt.Errorf("configure overview transaction: %w", err)
		}
		for _, load := range []func(*gorm.DB) error{
			overview.loadPlayers, overview.loadCompletions, overview.loadCoins, overview.loadRewards, overview.loadQuestions,
		} {
			if err := load(tx); err != nil {
				return fmt.Errorf("aggregate campaign %s: %w", campaignID, err)
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return overview, err
}
