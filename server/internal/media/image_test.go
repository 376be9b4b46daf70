package media_test

import (
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

const (
	exifSecret = "GPS 38.7075 -9.1364"
	// pngHeaderEnd is the offset after the signature and the IHDR chunk.
	pngHeaderEnd = 33
)

// drawMarkedImage returns a black image of 64 × 32 pixels with a white top left corner.
func drawMarkedImage() image.Image {
	picture := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(picture, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	return picture
}

func buildExif(orientation byte) []byte {
	entry := []byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}
	return slices.Concat([]byte("MM\x00*\x00\x00\x00\x08\x00\x01"), entry, []byte("\x00\x00\x00\x00"+exifSecret))
}

func buildJPEGWithExif(t *testing.T, exif []byte) []byte {
	t.Helper()
	content, payload := encodeJPEG(t, drawMarkedImage()), append([]byte("Exif\x00\x00"), exif...)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], segmentHeader, payload, content[2:])
}

func buildPNGChunk(chunkType string, payload []byte) []byte {
	body := append([]byte(chunkType), payload...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), body...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}

func buildPNGWithExif(t *testing.T, exif []byte) []byte {
	t.Helper()
	content := encodePNG(t, drawMarkedImage())
	return slices.Concat(content[:pngHeaderEnd], buildPNGChunk("eXIf", exif), content[pngHeaderEnd:])
}

func TestUploadTurnsAnImageUpright(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	expectedMarks := map[byte]image.Point{
		1: {8, 8}, 2: {56, 8}, 3: {56, 24}, 4: {8, 24}, 5: {8, 8}, 6: {24, 8}, 7: {24, 56}, 8: {8, 56},
	}
	for orientation, mark := range expectedMarks {
		for _, content := range [][]byte{buildJPEGWithExif(t, buildExif(orientation)), buildPNGWithExif(t, buildExif(orientation))} {
			upload := uploadMedia(player, model.PurposeMoment, content)

			brightness := color.GrayModel.Convert(downloadImage(t, player, upload).At(mark.X, mark.Y)).(color.Gray).Y
			assert.InDelta(t, 255, brightness, 10, "orientation %d", orientation)
			assert.Equal(t, orientation >= 5, *upload.Height > *upload.Width, "orientation %d", orientation)
		}
	}
}

func TestUploadStripsMetadata(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	for _, content := range [][]byte{buildJPEGWithExif(t, buildExif(1)), buildPNGWithExif(t, buildExif(1))} {
		stored := player.Get(uploadMedia(player, model.PurposeMoment, content).URL).RequireStatus(http.StatusOK)

		assert.NotContains(t, string(stored.Body), exifSecret)
	}
}

func TestUploadIgnoresCorruptMetadata(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	for _, exif := range []string{"", "MM\x00*\xff\xff\xff\xff", "II*\x00\x08\x00\x00\x00\xff\xff"} {
		assert.Equal(t, 64, *uploadMedia(player, model.PurposeMoment, buildJPEGWithExif(t, []byte(exif))).Width)
	}
}

func TestUploadScalesALargeImageDown(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	for original, expected := range map[image.Point]image.Point{{4096, 100}: {2048, 50}, {1, 9000}: {1, 2048}} {
		upload := uploadMedia(player, model.PurposeMoment, encodeJPEG(t, image.NewGray(image.Rectangle{Max: original})))

		assert.Equal(t, expected, downloadImage(t, player, upload).Bounds().Size())
	}
}

func TestUploadKeepsTransparency(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser(model.RoleOrganizer)

	upload := uploadMedia(organizer, model.PurposeImage, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 3000, 4))))

	_, _, _, alpha := downloadImage(t, organizer, upload).At(0, 0).RGBA()
	assert.Zero(t, alpha)
}

func TestUploadChecksThePixelCountBeforeDecoding(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	const side20000, eightBitGray = "\x00\x00\x4e\x20", "\x08\x00\x00\x00\x00"
	headerOnly := append([]byte("\x89PNG\r\n\x1a\n"), buildPNGChunk("IHDR", []byte(side20000+side20000+eightBitGray))...)

	postMedia(player, model.PurposeMoment, headerOnly).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeImageTooManyPixels)
}

func TestUploadAllowsAProgressiveJPEGFewerPixelsThanABaselineOne(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	const grayFrameOf36Megapixels, startOfScan = "\x00\x0b\x08\x17\x70\x17\x70\x01\x01\x11\x00", "\xff\xda\x00\x08"
	// A header without image data is invalid once it has passed the pixel limit.
	expectedCodes := map[string]api.ErrorCode{"\xff\xc0": api.ErrorCodeImageInvalid, "\xff\xc2": api.ErrorCodeImageTooManyPixels}

	for frameMarker, expectedCode := range expectedCodes {
		headerOnly := []byte("\xff\xd8" + frameMarker + grayFrameOf36Megapixels + startOfScan)
		postMedia(player, model.PurposeMoment, headerOnly).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
}
