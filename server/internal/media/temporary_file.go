package media

import (
	"errors"
	"fmt"
	"io"
	"os"

	"perambo.app/server/internal/apperror"
)

// MaxByteCount is the size limit of an upload.
const MaxByteCount = 30 << 20

// TemporaryFile holds content on disk, so that simultaneous uploads take little memory.
type TemporaryFile struct {
	file      *os.File
	byteCount int64
}

// Receive copies an upload to disk. It fails with too_large past MaxByteCount. The caller closes
// the result.
func Receive(content io.Reader) (*TemporaryFile, error) {
	return writeTemporaryFile(func(destination io.Writer) error {
		byteCount, err := io.Copy(destination, io.LimitReader(content, MaxByteCount+1))
		if byteCount > MaxByteCount {
			return apperror.TooLarge("too_large", "file exceeds %d bytes", MaxByteCount)
		}
		return err
	})
}

// Close deletes the file.
func (f *TemporaryFile) Close() error {
	return errors.Join(f.file.Close(), os.Remove(f.file.Name()))
}

func (f *TemporaryFile) newReader() *io.SectionReader {
	return io.NewSectionReader(f.file, 0, f.byteCount)
}

func writeTemporaryFile(write func(destination io.Writer) error) (*TemporaryFile, error) {
	file, err := os.CreateTemp("", "perambo-media-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	result := &TemporaryFile{file: file}
	if err = write(file); err == nil {
		result.byteCount, err = file.Seek(0, io.SeekCurrent)
	}
	if err != nil {
		_ = result.Close()
		return nil, err
	}
	return result, nil
}
