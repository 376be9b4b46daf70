package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
)

const (
	playerQuotaByteCount    = 100 << 20
	organizerQuotaByteCount = 2 << 30
	// minChargedByteCount makes the quota bound the number of files too.
	minChargedByteCount = 64 << 10
)

// playerUploadLimit bounds the decoding that one player can cause, since a refused file uses no quota.
var playerUploadLimit = ratelimit.Limit{Name: "uploads of one player", MaxCount: 30, Window: 10 * time.Minute}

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

// AdmitUpload counts an upload against the rate limit of players. Call it before receiving the file.
func (s *Service) AdmitUpload(ctx context.Context, caller model.User) error {
	if caller.Role != model.RolePlayer {
		return nil
	}
	return s.limiter.Consume(ctx, playerUploadLimit, caller.ID.String())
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
		if err := account.LockAgainstDeletion(tx, caller.ID); err != nil {
			return err
		}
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
	return errors.Join(account.ErrDeleted, s.bucket.delete(ctx, key))
}

// disown returns the quota of a failed write and leaves any partial object to the next purge.
func (s *Service) disown(ctx context.Context, record model.Media) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), responseTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Model(&record).Update("owner_id", nil).Error
}
