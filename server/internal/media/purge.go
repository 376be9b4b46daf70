package media

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
)

const (
	// unusedRetention is how long an upload may wait for the form that refers to it to be saved.
	unusedRetention = 24 * time.Hour
	purgeBatchSize  = 100
)

// A row is locked while its object is deleted, and ResolveURL waits for that lock.
const (
	selectOwnerlessPhotos = `
		SELECT key FROM media WHERE owner_id IS NULL AND purpose = 'moment'
		ORDER BY key LIMIT @limit FOR UPDATE SKIP LOCKED`

	selectUnusedUploads = `
		SELECT key FROM media
		WHERE (created_at < @cutoff OR owner_id IS NULL) AND NOT starts_with(key, @bundledPrefix)
		  AND NOT EXISTS (SELECT FROM campaigns WHERE cover_image_key = key)
		  AND NOT EXISTS (SELECT FROM drops WHERE asset_key = key)
		  AND NOT EXISTS (SELECT FROM drops WHERE overlay_key = key)
		  AND NOT EXISTS (SELECT FROM rewards WHERE image_key = key)
		  AND NOT EXISTS (SELECT FROM referrals WHERE moment_photo_key = key)
		  AND NOT EXISTS (
			SELECT FROM (
				SELECT jsonb_path_query(options, '$[*].imageKey') #>> '{}' AS image_key FROM quiz_questions
			) AS options WHERE image_key = key)
		ORDER BY key LIMIT @limit FOR UPDATE OF media SKIP LOCKED`
)

// PurgeOwnerlessPhotos deletes the moment photos of deleted accounts.
func (s *Service) PurgeOwnerlessPhotos(ctx context.Context) error {
	return s.purge(ctx, selectOwnerlessPhotos, map[string]any{"limit": purgeBatchSize})
}

// PurgeUnused deletes the uploads that nothing refers to, once they are older than unusedRetention
// or have no owner.
func (s *Service) PurgeUnused(ctx context.Context) error {
	return s.purge(ctx, selectUnusedUploads, map[string]any{
		"cutoff": s.clock.Now().Add(-unusedRetention), "bundledPrefix": bundledKeyPrefix, "limit": purgeBatchSize,
	})
}

// purge deletes what query selects, a batch per transaction. A bucket failure keeps the rows, so
// the next run retries them.
func (s *Service) purge(ctx context.Context, query string, arguments map[string]any) error {
	for {
		var selectedCount int
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			// The first run locks the rows. Only the second is sure to see a reference that was
			// committed while the first was running.
			var lockedKeys, confirmedKeys []string
			if err := tx.Raw(query, arguments).Scan(&lockedKeys).Error; err != nil || len(lockedKeys) == 0 {
				return err
			}
			if err := tx.Raw(query, arguments).Scan(&confirmedKeys).Error; err != nil {
				return err
			}
			selectedCount = len(lockedKeys)
			return s.deleteKeys(ctx, tx, slices.DeleteFunc(confirmedKeys, func(key string) bool { return !slices.Contains(lockedKeys, key) }))
		})
		if err != nil {
			return fmt.Errorf("purge media: %w", err)
		}
		if selectedCount < purgeBatchSize {
			return nil
		}
	}
}

func (s *Service) deleteKeys(ctx context.Context, tx *gorm.DB, keys []string) error {
	for _, key := range keys {
		if err := s.bucket.delete(ctx, key); err != nil {
			return err
		}
	}
	return tx.Exec("DELETE FROM media WHERE key IN ?", keys).Error
}
