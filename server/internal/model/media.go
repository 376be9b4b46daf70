package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaPurpose decides which content a file may have and who may read it.
type MediaPurpose string

// The purposes of an upload.
const (
	PurposeModel  MediaPurpose = "model"
	PurposeImage  MediaPurpose = "image"
	PurposeMoment MediaPurpose = "moment"
)

// BoundingBox is the extent of a 3D model in its authored units, as [x, y, z].
type BoundingBox struct {
	Size   [3]float64 `json:"size"`
	Center [3]float64 `json:"center"`
}

// Media describes one file of the bucket.
type Media struct {
	Key         string `gorm:"primaryKey"`
	OwnerID     *uuid.UUID
	Purpose     MediaPurpose
	ContentType string
	ByteCount   int
	BoundingBox *BoundingBox `gorm:"serializer:json"`
	CreatedAt   time.Time
}

// TableName implements GORM's Tabler.
func (Media) TableName() string { return "media" }
