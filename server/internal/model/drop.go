package model

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DropKind decides how a drop is played.
type DropKind string

// The kinds of drop.
const (
	DropCollectible DropKind = "collectible"
	DropQuiz        DropKind = "quiz"
	DropShowcase    DropKind = "showcase"
	DropMoment      DropKind = "moment"
)

// IsQueueable reports whether a phone may complete the kind offline and send the completion later.
func (k DropKind) IsQueueable() bool {
	return k == DropCollectible || k == DropShowcase
}

// DefaultDropRadiusM applies to a drop created without a radius.
const DefaultDropRadiusM = 40

// SharedDropsOfCampaign is the SQL condition for the drops of a campaign that all of its players
// see. Use it outside the demo too: most rows belong to the demo, so campaign_id alone makes the
// planner expect a large part of the table and scan all of it.
const SharedDropsOfCampaign = "campaign_id = ? AND assigned_user_id IS NULL"

// Drop is a position where a player earns coins once. It is active while DeactivatedAt is nil.
// GORM leaves a deleted drop out of every query except raw SQL.
type Drop struct {
	ID             uuid.UUID
	CampaignID     uuid.UUID
	AssignedUserID *uuid.UUID
	Kind           DropKind
	Title          string
	Lat            float64
	Lng            float64
	RadiusM        int
	Coins          int
	AssetKey       *string
	OverlayKey     *string
	DeactivatedAt  *time.Time
	DeletedAt      gorm.DeletedAt
	CreatedAt      time.Time
}

// QuestionType is the answer form of a quiz question.
type QuestionType string

// The answer forms.
const (
	QuestionImageChoice QuestionType = "image_choice"
	QuestionHearts      QuestionType = "hearts"
	QuestionStars       QuestionType = "stars"
	QuestionSlider      QuestionType = "slider"
)

// RatingScaleMax is the highest answer to a hearts or stars question. The lowest is 1.
const RatingScaleMax = 5

// QuestionOption is one picture of an image choice. Its ID is random.
type QuestionOption struct {
	ID       string `json:"id"`
	ImageKey string `json:"imageKey"`
	Label    string `json:"label,omitempty"`
}

// QuizQuestion is one question of a quiz. It is scored if CorrectOptionID is set.
type QuizQuestion struct {
	ID              uuid.UUID
	DropID          uuid.UUID
	Position        int
	Type            QuestionType
	Prompt          string
	Options         []QuestionOption `gorm:"serializer:json"`
	CorrectOptionID *string
	SliderMin       *int
	SliderMax       *int
}

// GetValueRange returns the lowest and highest answer to a rating or a slider.
func (q QuizQuestion) GetValueRange() (minValue, maxValue int) {
	if q.Type == QuestionSlider {
		return *q.SliderMin, *q.SliderMax
	}
	return 1, RatingScaleMax
}
