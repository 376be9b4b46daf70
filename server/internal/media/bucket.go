package media

import (
	"context"
	"fmt"
	"io"
	"net/url"
	"time"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 URL scheme.
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/semaphore"

	"perambo.app/server/internal/apperror"
)

const (
	// responseTimeout bounds a deletion, the opening of a download and each read from it.
	responseTimeout = 8 * time.Second
	writeTimeout    = time.Minute
	// The S3 client buffers whole parts in memory; these two values bound the total.
	partByteCount        = 5 << 20
	concurrentWriteCount = 3
)

// Bucket is a directory or an S3-compatible bucket. Its failures and timeouts are 503 errors.
type Bucket struct {
	blobs      *blob.Bucket
	writeSlots *semaphore.Weighted
}

// OpenBucket opens a file:// or s3:// URL. A missing directory is created.
func OpenBucket(ctx context.Context, bucketURL string) (*Bucket, error) {
	parsed, err := url.Parse(bucketURL)
	if err != nil {
		return nil, fmt.Errorf("MEDIA_BUCKET_URL is invalid: %w", err)
	}
	if parsed.Scheme == fileblob.Scheme {
		// Without no_tmp_dir, a write fails when the system's temporary directory is on another mount.
		parsed.RawQuery = "create_dir=true&no_tmp_dir=true&metadata=skip"
	}
	blobs, err := blob.OpenBucket(ctx, parsed.String())
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	return &Bucket{blobs: blobs, writeSlots: semaphore.NewWeighted(concurrentWriteCount)}, nil
}

// Close releases the bucket.
func (b *Bucket) Close() error {
	return b.blobs.Close()
}

func (b *Bucket) write(ctx context.Context, key, contentType string, content io.Reader) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	if err := b.writeSlots.Acquire(ctx, 1); err != nil {
		return newBucketError(err, "write", key)
	}
	defer b.writeSlots.Release(1)

	options := &blob.WriterOptions{ContentType: contentType, BufferSize: partByteCount, MaxConcurrency: 1}
	if err := b.blobs.Upload(ctx, key, content, options); err != nil {
		return newBucketError(err, "write", key)
	}
	return nil
}

// delete succeeds also when key does not exist.
func (b *Bucket) delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, responseTimeout)
	defer cancel()
	if err := b.blobs.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return newBucketError(err, "delete", key)
	}
	return nil
}

// openRange returns a reader that outlives ctx, because a response body is sent after its handler
// returns. ctx bounds only the opening.
func (b *Bucket) openRange(ctx context.Context, key string, offset, byteCount int64) (io.ReadCloser, error) {
	readContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	stopFollowingContext := context.AfterFunc(ctx, cancel)
	defer stopFollowingContext()
	timer := time.AfterFunc(responseTimeout, cancel)
	defer timer.Stop()

	reader, err := b.blobs.NewRangeReader(readContext, key, offset, byteCount, nil)
	if err != nil {
		cancel()
		if gcerrors.Code(err) == gcerrors.NotFound {
			return nil, apperror.NotFound("not_found", "the bucket has no object %q", key)
		}
		return nil, newBucketError(err, "read", key)
	}
	return &timeoutReader{reader: reader, timer: timer, cancel: cancel}, nil
}

// timeoutReader cancels its source when one Read exceeds responseTimeout. The time between reads,
// which depends on the client's connection, is not limited here.
type timeoutReader struct {
	reader io.ReadCloser
	timer  *time.Timer
	cancel context.CancelFunc
}

func (r *timeoutReader) Read(buffer []byte) (int, error) {
	r.timer.Reset(responseTimeout)
	defer r.timer.Stop()
	return r.reader.Read(buffer)
}

func (r *timeoutReader) Close() error {
	defer r.cancel()
	return r.reader.Close()
}

func newBucketError(cause error, operation, key string) error {
	return apperror.Unavailable(cause, "unavailable", "the media bucket failed to %s %q", operation, key)
}
