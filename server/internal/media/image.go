package media

import (
	"bufio"
	"cmp"
	"context"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"slices"

	"github.com/kovidgoyal/imaging"

	"perambo.app/server/internal/apperror"
)

const (
	maxImageSide = 2048
	// maxBaselinePixelCount admits the 50-megapixel JPEG photos of current phones. A PNG or a
	// progressive JPEG takes up to five times the memory per pixel, and gets maxPixelCount.
	maxBaselinePixelCount = 52_000_000
	maxPixelCount         = 25_000_000
	maxSourceSide         = 1 << 16
	// concurrentPixelCount is the budget of simultaneous decodes. A larger image takes all of it.
	concurrentPixelCount = 12_000_000
)

// imageFormat uses the standard library's codecs, which read one frame and write no metadata.
type imageFormat struct {
	signature       string
	contentType     string
	extension       string
	decodeConfig    func(io.Reader) (image.Config, error)
	decode          func(io.Reader) (image.Image, error)
	encode          func(io.Writer, image.Image) error
	readOrientation func(io.ReaderAt) orientation
}

var imageFormats = []imageFormat{
	{jpegSignature, "image/jpeg", ".jpg", jpeg.DecodeConfig, jpeg.Decode, encodeJPEG, readJPEGOrientation},
	{"\x89PNG\r\n\x1a\n", "image/png", ".png", png.DecodeConfig, png.Decode, png.Encode, readPNGOrientation},
}

// normalizeImage re-encodes content upright, without metadata and at most maxImageSide pixels a side.
func (s *Service) normalizeImage(ctx context.Context, content *io.SectionReader) (normalizedFile, error) {
	formatIndex := slices.IndexFunc(imageFormats, func(format imageFormat) bool { return hasSignature(content, format.signature) })
	if formatIndex < 0 {
		return normalizedFile{}, apperror.Invalid("media_type_unsupported", "file is not a PNG or JPEG image")
	}
	format := imageFormats[formatIndex]

	pixelCount, err := format.countPixels(content)
	if err != nil {
		return normalizedFile{}, err
	}
	weight := min(pixelCount, concurrentPixelCount)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return normalizedFile{}, apperror.Unavailable(err, "unavailable", "too many images are being processed")
	}
	defer s.pixelBudget.Release(weight)

	decoded, err := format.decode(newBufferedReader(content))
	if err != nil {
		return normalizedFile{}, apperror.Invalid("image_invalid", "file cannot be decoded: %v", err)
	}
	upright := format.readOrientation(content).apply(scaleDown(decoded))
	file, err := writeTemporaryFile(func(destination io.Writer) error { return format.encode(destination, upright) })
	return normalizedFile{
		TemporaryFile: file,
		contentType:   format.contentType,
		extension:     format.extension,
		imageSize:     upright.Bounds().Size(),
	}, err
}

// countPixels reads only the header, and fails with image_too_many_pixels past the limit.
func (f imageFormat) countPixels(content *io.SectionReader) (int64, error) {
	header, err := f.decodeConfig(newBufferedReader(content))
	if err != nil {
		return 0, apperror.Invalid("image_invalid", "file has no valid image header: %v", err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 {
		return 0, apperror.Invalid("image_invalid", "image is %d × %d pixels", header.Width, header.Height)
	}
	var limit int64 = maxPixelCount
	if isBaselineJPEG(content) {
		limit = maxBaselinePixelCount
	}
	// A one-pixel-wide strip would pass the pixel count and still need huge resampling tables.
	if pixelCount > limit || max(header.Width, header.Height) > maxSourceSide {
		return 0, apperror.Invalid("image_too_many_pixels", "image is %d × %d, the limit is %d pixels and %d a side",
			header.Width, header.Height, limit, maxSourceSide)
	}
	return pixelCount, nil
}

func scaleDown(source image.Image) image.Image {
	size := source.Bounds().Size()
	longerSide := max(size.X, size.Y)
	if longerSide <= maxImageSide {
		return source
	}
	scale := func(side int) int { return cmp.Or((side*maxImageSide+longerSide/2)/longerSide, 1) }
	return imaging.Resize(source, scale(size.X), scale(size.Y), imaging.CatmullRom)
}

func newBufferedReader(content *io.SectionReader) io.Reader {
	return bufio.NewReader(io.NewSectionReader(content, 0, content.Size()))
}
