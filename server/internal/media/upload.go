package media

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"image"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/model"
)

const (
	playerQuotaByteCount    = 100 << 20
	organizerQuotaByteCount = 2 << 30
	// minChargedByteCount makes the quota bound the number of files too.
	minChargedByteCount = 64 << 10
	bundledKeyPrefix    = "bundled-"
)

// Upload is a stored file. ImageSize is zero for a model.
type Upload struct {
	model.Media
	ImageSize image.Point
}

// normalizedFile is validated content in the form in which it is stored.
type normalizedFile struct {
	*TemporaryFile
	contentType string
	extension   string
	boundingBox *model.BoundingBox
	imageSize   image.Point
}

// Store validates and normalizes content, and stores it within the caller's quota.
// A player may store only moment photos.
func (s *Service) Store(ctx context.Context, caller model.User, purpose model.MediaPurpose, content *TemporaryFile) (Upload, error) {
	if caller.Role == model.RolePlayer && purpose != model.PurposeMoment {
		return Upload{}, apperror.Forbidden("forbidden", "a player cannot upload purpose %q", purpose)
	}
	normalized, err := s.normalize(ctx, purpose, content.newReader())
	if err != nil {
		return Upload{}, err
	}
	defer normalized.Close()

	// The row comes first: if the process dies during the write, the purge still finds the object.
	record := s.describe(normalized, uuid.NewString(), purpose)
	record.OwnerID = &caller.ID
	if err := s.insertWithinQuota(ctx, caller, record); err != nil {
		return Upload{}, err
	}
	if err := s.bucket.write(ctx, record.Key, record.ContentType, normalized.newReader()); err != nil {
		return Upload{}, errors.Join(err, s.disown(ctx, record))
	}
	return Upload{Media: record, ImageSize: normalized.imageSize}, s.deleteIfOwnerless(ctx, record.Key)
}

// StoreBundled stores a file that ships with the server and returns its key. The key derives from
// the content, so a repeat changes nothing. Bundled files have no owner and are never purged.
func (s *Service) StoreBundled(ctx context.Context, purpose model.MediaPurpose, content []byte) (string, error) {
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
	if err := s.bucket.write(ctx, record.Key, record.ContentType, normalized.newReader()); err != nil {
		return "", err
	}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
		return "", fmt.Errorf("insert bundled media: %w", err)
	}
	return record.Key, nil
}

func (s *Service) normalize(ctx context.Context, purpose model.MediaPurpose, content *io.SectionReader) (normalizedFile, error) {
	if purpose == model.PurposeModel {
		return s.normalizeModel(ctx, content)
	}
	return s.normalizeImage(ctx, content)
}

func (s *Service) describe(file normalizedFile, name string, purpose model.MediaPurpose) model.Media {
	return model.Media{
		Key:         name + file.extension,
		Purpose:     purpose,
		ContentType: file.contentType,
		ByteCount:   int(file.byteCount),
		BoundingBox: file.boundingBox,
		CreatedAt:   s.clock.Now(),
	}
}

func (s *Service) insertWithinQuota(ctx context.Context, caller model.User, record model.Media) error {
	var quota int64 = organizerQuotaByteCount
	if caller.Role == model.RolePlayer {
		quota = playerQuotaByteCount
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.Lock(tx, "media-quota:"+caller.ID.String()); err != nil {
			return err
		}
		if err := tx.Create(&record).Error; err != nil {
			return fmt.Errorf("insert media: %w", err)
		}
		var usedByteCount int64
		err := tx.Raw("SELECT sum(greatest(byte_count, ?)) FROM media WHERE owner_id = ?", minChargedByteCount, caller.ID).
			Scan(&usedByteCount).Error
		if err != nil {
			return fmt.Errorf("sum media of owner: %w", err)
		}
		if usedByteCount > quota {
			return apperror.Invalid("media_quota_exceeded", "the account would store %d bytes, its quota is %d", usedByteCount, quota)
		}
		return nil
	})
}

// deleteIfOwnerless covers an account deleted during a write, whose purge may have run before the
// object existed.
func (s *Service) deleteIfOwnerless(ctx context.Context, key string) error {
	var hasOwner bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM media WHERE key = ? AND owner_id IS NOT NULL)", key).Scan(&hasOwner).Error
	if err != nil || hasOwner {
		return err
	}
	return errors.Join(apperror.Unauthenticated("unauthenticated", "the account was deleted during the upload"), s.bucket.delete(ctx, key))
}

// disown returns the quota of a failed write and leaves any partial object to the next purge.
func (s *Service) disown(ctx context.Context, record model.Media) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), responseTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Model(&record).Update("owner_id", nil).Error
}
