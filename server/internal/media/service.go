// Package media stores uploaded models and images in a bucket and describes them in the database.
package media

import (
	"context"
	"errors"
	"io"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
)

const urlPath = "/media/"

var keyPattern = regexp.MustCompile(`^[a-z0-9-]{1,80}\.(glb|jpg|png)$`)

var errNotFound = apperror.NotFound("not_found", "no media has this key")

// Service stores, serves and purges media.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	bucket    *Bucket
	limiter   *ratelimit.Limiter
	publicURL string
	// pixelBudget bounds the memory of the images being decoded at one time.
	pixelBudget *semaphore.Weighted
	// modelSlots bounds the memory of the model documents being parsed at one time.
	modelSlots *semaphore.Weighted
}

// NewService returns a Service whose URLs start with publicURL.
func NewService(db *gorm.DB, timeSource clock.Clock, bucket *Bucket, limiter *ratelimit.Limiter, publicURL string) *Service {
	return &Service{
		db:          db,
		clock:       timeSource,
		bucket:      bucket,
		limiter:     limiter,
		publicURL:   publicURL,
		pixelBudget: semaphore.NewWeighted(concurrentPixelCount),
		modelSlots:  semaphore.NewWeighted(concurrentModelCount),
	}
}

// BuildURL returns the download URL of key.
func (s *Service) BuildURL(key string) string {
	return s.publicURL + urlPath + key
}

// BuildOptionalURL is BuildURL for a key that may be nil.
func (s *Service) BuildOptionalURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new(s.BuildURL(*key))
}

// ResolveURL returns the key of the upload at mediaURL, and keeps it from being purged until the
// transaction tx ends. Models and images are public, so any caller may refer to them; a moment
// photo is only its owner's. Anything else is a validation error, unknown_media, on field.
func (s *Service) ResolveURL(tx *gorm.DB, callerID uuid.UUID, purpose model.MediaPurpose, field, mediaURL string) (string, error) {
	unknownMedia := apperror.Validation(apperror.FieldError{Field: field, Code: "unknown_media"})
	key, hasPrefix := strings.CutPrefix(mediaURL, s.BuildURL(""))
	if !hasPrefix {
		return "", unknownMedia
	}
	record, err := findReadable(tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), key, &callerID)
	if errors.Is(err, errNotFound) || (err == nil && record.Purpose != purpose) {
		return "", unknownMedia
	}
	return record.Key, err
}

// ResolveOptionalURL is ResolveURL for a field that an empty mediaURL clears: it then returns nil.
func (s *Service) ResolveOptionalURL(tx *gorm.DB, callerID uuid.UUID, purpose model.MediaPurpose, field, mediaURL string) (*string, error) {
	if mediaURL == "" {
		return nil, nil
	}
	key, err := s.ResolveURL(tx, callerID, purpose, field, mediaURL)
	return &key, err
}

// Find returns the description of key. It is not_found for a moment photo unless callerID, which
// is nil for an anonymous caller, is its owner.
func (s *Service) Find(ctx context.Context, key string, callerID *uuid.UUID) (model.Media, error) {
	return findReadable(s.db.WithContext(ctx), key, callerID)
}

func findReadable(db *gorm.DB, key string, callerID *uuid.UUID) (model.Media, error) {
	if !keyPattern.MatchString(key) {
		return model.Media{}, errNotFound
	}
	return database.Take[model.Media](db.Where("key = ? AND (purpose <> ? OR owner_id = ?)", key, model.PurposeMoment, callerID), errNotFound)
}

// OpenRange returns byteCount bytes of a record from Find, starting at offset. The reader stays
// valid after ctx ends, and the caller closes it.
func (s *Service) OpenRange(ctx context.Context, record model.Media, offset, byteCount int) (io.ReadCloser, error) {
	return s.bucket.openRange(ctx, record.Key, int64(offset), int64(byteCount))
}
