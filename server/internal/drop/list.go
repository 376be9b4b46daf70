package drop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/model"
)

const (
	detailColumns    = "drops.*, media.byte_count AS asset_byte_count, media.bounding_box"
	organizerColumns = detailColumns + ", (SELECT count(*) FROM completions WHERE drop_id = drops.id) AS completion_count"
)

// Details is a drop with its content.
type Details struct {
	model.Drop
	AssetByteCount *int
	BoundingBox    *model.BoundingBox   `gorm:"serializer:json"`
	Questions      []model.QuizQuestion `gorm:"-"`
	// CompletionCount is set for organizers only.
	CompletionCount int
}

func (d Details) isEmptyQuiz() bool {
	return d.Kind == model.DropQuiz && len(d.Questions) == 0
}

// ListForOrganizer returns the active and paused drops of a campaign that caller manages. The drops
// of the demo are left out, because each reveals where its player is.
func (s *Service) ListForOrganizer(ctx context.Context, caller model.User, campaignID uuid.UUID) ([]Details, error) {
	db := s.db.WithContext(ctx)
	if _, err := campaign.FindManaged(db, caller, campaignID); err != nil {
		return nil, err
	}
	return findDetails(db, db.Where(model.SharedDropsOfCampaign, campaignID), organizerColumns)
}

// findOrganizerDetails reads a drop that the transaction tx has locked or inserted.
func findOrganizerDetails(tx *gorm.DB, id uuid.UUID) (Details, error) {
	drops, err := findDetails(tx, tx.Where("drops.id = ?", id), organizerColumns)
	if err != nil {
		return Details{}, err
	}
	return drops[0], nil
}

// findDetails returns the drops that match filter, oldest first, with their questions.
func findDetails(db, filter *gorm.DB, columns string) ([]Details, error) {
	var drops []Details
	err := db.Table("drops").Select(columns).
		Joins("LEFT JOIN media ON media.key = drops.asset_key").Where(filter).Order("drops.id").Find(&drops).Error
	if err != nil {
		return nil, fmt.Errorf("list drops: %w", err)
	}

	var questions []model.QuizQuestion
	err = db.Joins("JOIN drops ON drops.id = drop_id AND drops.kind = 'quiz'").Where(filter).Order("position").Find(&questions).Error
	if err != nil {
		return nil, fmt.Errorf("list questions: %w", err)
	}
	questionsByDrop := map[uuid.UUID][]model.QuizQuestion{}
	for _, question := range questions {
		questionsByDrop[question.DropID] = append(questionsByDrop[question.DropID], question)
	}
	for index := range drops {
		drops[index].Questions = questionsByDrop[drops[index].ID]
	}
	return drops, nil
}
