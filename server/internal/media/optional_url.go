package media

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

// ResolveOptionalURL is ResolveURL for a field that an empty mediaURL clears: it then returns nil.
func (s *Service) ResolveOptionalURL(tx *gorm.DB, callerID uuid.UUID, purpose model.MediaPurpose, field, mediaURL string) (*string, error) {
	if mediaURL == "" {
		return nil, nil
	}
	key, err := s.ResolveURL(tx, callerID, purpose, field, mediaURL)
	return &key, err
}
