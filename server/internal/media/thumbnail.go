package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"

	"github.com/kovidgoyal/imaging"
)

// RenderThumbnail returns the stored image key as a JPEG cropped to size, on white.
func (s *Service) RenderThumbnail(ctx context.Context, key string, size image.Point) ([]byte, error) {
	const wholeObject = -1
	reader, err := s.bucket.openRange(ctx, key, 0, wholeObject)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	picture, _, err := image.Decode(reader)
	if err != nil {
		return nil, newBucketError(err, "read", key)
	}

	cropped := imaging.Fill(picture, size.X, size.Y, imaging.Center, imaging.CatmullRom)
	opaque := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(opaque, opaque.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), cropped, cropped.Bounds().Min, draw.Over)
	var encoded bytes.Buffer
	if err := encodeJPEG(&encoded, opaque); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}
