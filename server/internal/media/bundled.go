package media

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"io"

	"gorm.io/gorm/clause"

	"perambo.app/server/internal/model"
)

const bundledKeyPrefix = "bundled-"

// StoreBundled stores a file that ships with the server and returns its key. The key derives from
// the content, so a repeat changes nothing. Bundled files have no owner and are never purged.
func (s *Service) StoreBundled(ctx context.Context, purpose model.MediaPurpose, content []byte) (string, error) {
	return s.saveBundled(ctx, purpose, content, s.bucket.write)
}

// RegisterBundled is StoreBundled without the write to the bucket. Rows can refer to the key at
// once, and its download is not_found until StoreBundled has succeeded.
func (s *Service) RegisterBundled(ctx context.Context, purpose model.MediaPurpose, content []byte) (string, error) {
	return s.saveBundled(ctx, purpose, content, func(context.Context, string, string, io.Reader) error { return nil })
}

func (s *Service) saveBundled(
	ctx context.Context, purpose model.MediaPurpose, content []byte,
	write func(ctx context.Context, key, contentType string, content io.Reader) error,
) (string, error) {
	normalized, err := s.normalize(ctx, purpose, io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
	if err != nil {
		return "", err
	}
	defer normalized.Close()

	// Hashing the stored form keeps a key's bytes fixed even if a later encoder writes others.
	hash := sha256.New()
	if _, err := io.Copy(hash, normalized.newReader()); err != nil {
		return "", fmt.Errorf("hash bundled media: %w", err)
	}
	record := s.describe(normalized, fmt.Sprintf("%s%.16x", bundledKeyPrefix, hash.Sum(nil)), purpose)
	if err := write(ctx, record.Key, record.ContentType, normalized.newReader()); err != nil {
		return "", err
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
		return "", fmt.Errorf("insert bundled media: %w", err)
	}
	return record.Key, nil
}
