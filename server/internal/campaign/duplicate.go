package campaign

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// InsertBatchSize keeps a bulk INSERT below PostgreSQL's limit of 65,535 parameters.
const InsertBatchSize = 1000

// maxSlugStemLength leaves room for a dash and four digits.
const maxSlugStemLength = 35

var copyNumberPattern = regexp.MustCompile(`-[0-9]{1,2}$`)

// Duplicate copies a campaign with its drops, questions and rewards into a draft that caller owns.
// If the original has started, every date moves into the future by whole weeks.
func (s *Service) Duplicate(ctx context.Context, caller model.User, id uuid.UUID) (model.Campaign, error) {
	var draft model.Campaign
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockAgainstDeletion(tx, caller.ID); err != nil {
			return err
		}
		original, err := LockManaged(tx, caller, id)
		if err != nil {
			return err
		}
		if original.IsDemo {
			return ErrDemoProtected
		}
		now := s.clock.Now()
		shift, err := newWeekShift(original, now)
		if err != nil {
			return err
		}

		draft = original
		draft.ID, draft.OwnerID, draft.CreatedAt = ledger.NewID(), caller.ID, now
		draft.PublishedAt, draft.EndedAt = nil, nil
		draft.StartsAt, draft.EndsAt = shift(original.StartsAt), shift(original.EndsAt)
		if draft.Slug, err = findFreeSlug(tx, original.Slug); err != nil {
			return err
		}
		if err := wrapSaveError(tx.Create(&draft).Error); err != nil {
			return err
		}
		if err := copyDrops(tx, id, draft); err != nil {
			return fmt.Errorf("copy drops: %w", err)
		}
		if err := copyRewards(tx, id, draft, shift); err != nil {
			return fmt.Errorf("copy rewards: %w", err)
		}
		return nil
	})
	if err != nil {
		return model.Campaign{}, err
	}
	s.subscribeOwner(draft)
	return draft, nil
}

// newWeekShift returns a function that adds the fewest weeks that put the start of original after
// now. It keeps the local time of day across changes of daylight saving time.
func newWeekShift(original model.Campaign, now time.Time) (func(time.Time) time.Time, error) {
	location, err := time.LoadLocation(original.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone: %w", err)
	}
	dayCount := 0
	shift := func(value time.Time) time.Time { return value.In(location).AddDate(0, 0, dayCount).UTC() }
	for !shift(original.StartsAt).After(now) {
		dayCount += 7
	}
	return shift, nil
}

// findFreeSlug numbers the copies of "derby" as "derby-2", "derby-3" and so on.
func findFreeSlug(tx *gorm.DB, originalSlug string) (string, error) {
	stem := copyNumberPattern.ReplaceAllString(originalSlug, "")
	if stem == "" {
		stem = originalSlug
	}
	stem = stem[:min(len(stem), maxSlugStemLength)]
	if err := database.Lock(tx, "slug:"+stem); err != nil {
		return "", err
	}
	var slug string
	err := tx.Raw(`
		SELECT candidate FROM generate_series(2, 9999) AS number, concat(?::text, '-', number) AS candidate
		WHERE NOT EXISTS (SELECT FROM campaigns WHERE slug = candidate)
		ORDER BY number LIMIT 1`, stem).Scan(&slug).Error
	if err != nil {
		return "", fmt.Errorf("find free slug: %w", err)
	}
	return slug, nil
}

func copyDrops(tx *gorm.DB, originalID uuid.UUID, draft model.Campaign) error {
	var drops []model.Drop
	if err := tx.Order("id").Find(&drops, model.SharedDropsOfCampaign, originalID).Error; err != nil {
		return err
	}
	var questions []model.QuizQuestion
	if err := tx.Find(&questions, "drop_id IN (SELECT id FROM drops WHERE "+model.SharedDropsOfCampaign+")", originalID).Error; err != nil {
		return err
	}

	copiedDropIDs := make(map[uuid.UUID]uuid.UUID, len(drops))
	for index := range drops {
		drop := &drops[index]
		copiedDropIDs[drop.ID] = ledger.NewID()
		drop.ID, drop.CampaignID, drop.CreatedAt = copiedDropIDs[drop.ID], draft.ID, draft.CreatedAt
	}
	for index := range questions {
		question := &questions[index]
		question.ID, question.DropID = ledger.NewID(), copiedDropIDs[question.DropID]
	}
	if err := tx.CreateInBatches(drops, InsertBatchSize).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(questions, InsertBatchSize).Error
}

func copyRewards(tx *gorm.DB, originalID uuid.UUID, draft model.Campaign, shift func(time.Time) time.Time) error {
	var rewards []model.Reward
	if err := tx.Order("id").Find(&rewards, "campaign_id = ?", originalID).Error; err != nil {
		return err
	}
	for index := range rewards {
		reward := &rewards[index]
		reward.ID, reward.CampaignID, reward.CreatedAt = ledger.NewID(), draft.ID, draft.CreatedAt
		reward.Claimed, reward.ExpiresAt = 0, shift(reward.ExpiresAt)
	}
	return tx.CreateInBatches(rewards, InsertBatchSize).Error
}
