// Package completion checks that a player may complete a drop, scores quizzes and pays the coins.
package completion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

// Request is what the phone reports. CompletedAt is required if Source is queued, else ignored.
type Request struct {
	Position    geo.Point
	AccuracyM   float64
	IsMocked    bool
	Source      model.CompletionSource
	CompletedAt *time.Time
	Answers     []model.Answer
}

// Result is the award of a completion and the current balance.
type Result struct {
	CoinsAwarded int
	CoinBalance  int
	Source       model.CompletionSource
}

// Service completes drops.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events *realtime.Publisher
	ledger *ledger.Writer
	states *batch.Runner[stateKey, state]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events *realtime.Publisher, writer *ledger.Writer) *Service {
	return &Service{db: db, clock: clock, events: events, ledger: writer, states: batch.NewRunner(db, stateQuery)}
}

// Complete pays caller for a drop, once. A repeat is already_completed with the original Result,
// whatever has changed since, so that a lost response never reads as a failure.
func (s *Service) Complete(ctx context.Context, caller model.User, dropID uuid.UUID, request Request) (Result, error) {
	return ledger.RetryOnConflict(func() (Result, error) { return s.attemptCompletion(ctx, caller, dropID, request) })
}

func (s *Service) attemptCompletion(ctx context.Context, caller model.User, dropID uuid.UUID, request Request) (Result, error) {
	state, err := s.findState(ctx, caller.ID, dropID)
	if err != nil {
		return Result{}, err
	}
	if state.EarlierSource != nil {
		original := Result{CoinsAwarded: state.EarlierCoins, CoinBalance: state.CoinBalance, Source: *state.EarlierSource}
		return Result{}, apperror.Duplicate("already_completed", "the caller has already completed drop %s", dropID).WithResult(original)
	}
	completedAt, err := s.checkCompletion(ctx, &state, request)
	if err != nil {
		return Result{}, err
	}

	completion := model.Completion{
		ID:          ledger.NewID(),
		DropID:      dropID,
		CompletedAt: completedAt,
		Lat:         &request.Position.Lat,
		Lng:         &request.Position.Lng,
		AccuracyM:   &request.AccuracyM,
		Source:      request.Source,
	}
	if completion.CoinsAwarded, completion.Answers, err = s.computeAward(ctx, state.Drop, request.Answers); err != nil {
		return Result{}, err
	}
	balance, err := s.ledger.RecordCompletion(ctx, *state.MembershipID, completion)
	if err != nil {
		return Result{}, err
	}
	s.events.PublishToUser(caller.ID, realtime.Event{Type: realtime.EventBalance, CampaignID: state.Drop.CampaignID})
	return Result{CoinsAwarded: completion.CoinsAwarded, CoinBalance: balance, Source: request.Source}, nil
}

// computeAward returns the coins to pay and the answers to store.
func (s *Service) computeAward(ctx context.Context, target model.Drop, answers []model.Answer) (int, []model.Answer, error) {
	switch target.Kind {
	case model.DropMoment:
		// A moment pays through the referrals that follow it.
		return 0, nil, nil
	case model.DropQuiz:
		var questions []model.QuizQuestion
		if err := s.db.WithContext(ctx).Order("position").Find(&questions, "drop_id = ?", target.ID).Error; err != nil {
			return 0, nil, fmt.Errorf("list questions: %w", err)
		}
		return scoreQuiz(target.Coins, questions, answers)
	default:
		return target.Coins, nil, nil
	}
}

// state is all that decides a completion. Drop and Campaign hold only the columns of stateQuery.
type state struct {
	Drop     model.Drop     `gorm:"embedded"`
	Campaign model.Campaign `gorm:"embedded;embeddedPrefix:c_"`
	// MembershipID is nil if the caller has not joined.
	MembershipID *uuid.UUID
	JoinedAt     time.Time
	IsBlocked    bool
	CoinBalance  int
	// EarlierSource is nil unless the caller has completed the drop.
	EarlierSource *model.CompletionSource
	EarlierCoins  int
}

type stateKey struct {
	UserID uuid.UUID `json:"user_id"`
	DropID uuid.UUID `json:"drop_id"`
}

var stateQuery = batch.NewQuery[stateKey, state]("user_id uuid, drop_id uuid", `
	SELECT ordinality, d.id, d.campaign_id, d.kind, d.lat, d.lng, d.radius_m, d.coins, d.deactivated_at,
		c.is_demo AS c_is_demo, c.starts_at AS c_starts_at, c.ends_at AS c_ends_at, c.ended_at AS c_ended_at,
		m.id AS membership_id, m.joined_at, m.blocked_at IS NOT NULL AS is_blocked, m.coin_balance,
		earlier.source AS earlier_source, earlier.coins_awarded AS earlier_coins
	FROM input
	JOIN drops d ON d.id = input.drop_id AND (d.assigned_user_id IS NULL OR d.assigned_user_id = input.user_id)
	JOIN campaigns c ON c.id = d.campaign_id AND c.published_at IS NOT NULL
	LEFT JOIN memberships m ON m.user_id = input.user_id AND m.campaign_id = d.campaign_id
	LEFT JOIN completions earlier ON earlier.user_id = input.user_id AND earlier.drop_id = d.id`)

func (s *Service) findState(ctx context.Context, userID, dropID uuid.UUID) (state, error) {
	found, err := s.states.Run(ctx, stateKey{UserID: userID, DropID: dropID})
	if err != nil {
		return state{}, fmt.Errorf("read completion state: %w", err)
	}
	if found == nil {
		return state{}, drop.ErrNotFound
	}
	return *found, nil
}
