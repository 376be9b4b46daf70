package media

import (
	"bytes"
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzImageMetadata(f *testing.F) {
	const tiff = "MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x1e" + jpegExifHeader + tiff + "\xff\xc0\x00\x02"))
	f.Add([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x16eXIf" + tiff))
	f.Add([]byte("\x89PNG\r\n\x1a\n\xff\xff\xff\xffIHDR"))
	picture := image.NewGray(image.Rect(0, 0, 2, 3))

	f.Fuzz(func(t *testing.T, content []byte) {
		reader := bytes.NewReader(content)
		isBaselineJPEG(reader)
		for _, format := range imageFormats {
			actual := format.readOrientation(reader).apply(picture).Bounds().Size()

			assert.Contains(t, []image.Point{{X: 2, Y: 3}, {X: 3, Y: 2}}, actual)
		}
	})
}
