package poster_test

import (
	"bytes"
	"compress/zlib"
	"image"
	"image/draw"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"

	goqr "github.com/piglig/go-qr"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"perambo.app/server/internal/apitest"
)

// squarePattern captures two opposite corners of a path that has four straight sides.
var squarePattern = regexp.MustCompile(`([\d.]+) ([\d.]+) m\s+[\d.]+ [\d.]+ l\s+([\d.]+) ([\d.]+) l\s+[\d.]+ [\d.]+ l\s+h`)

func downloadPoster(campaign *apitest.Campaign, locale string) []byte {
	return campaign.Organizer.Get(campaign.GetOrganizerPath("/poster?locale=" + locale)).RequireStatus(http.StatusOK).Body
}

// readPageContent returns the drawing operators of the first page.
func readPageContent(t *testing.T, file []byte) string {
	t.Helper()
	_, stream, _ := bytes.Cut(file, []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}

// rasterizeSquares paints the page's square paths, which are the modules of its QR code.
func rasterizeSquares(t *testing.T, content string) image.Image {
	t.Helper()
	const scale, width, height = 2, 596, 842
	toPixels := func(points string) int {
		value, err := strconv.ParseFloat(points, 64)
		require.NoError(t, err)
		return int(value * scale)
	}
	page := image.NewGray(image.Rect(0, 0, width*scale, height*scale))
	draw.Draw(page, page.Bounds(), image.White, image.Point{}, draw.Src)
	for _, corners := range squarePattern.FindAllStringSubmatch(content, -1) {
		square := image.Rect(toPixels(corners[1]), height*scale-toPixels(corners[2]), toPixels(corners[3]), height*scale-toPixels(corners[4]))
		draw.Draw(page, square, image.Black, image.Point{}, draw.Src)
	}
	return page
}

func hasText(t *testing.T, content, text string) bool {
	t.Helper()
	encoded, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewEncoder().String(text)
	require.NoError(t, err)
	return strings.Contains(content, encoded)
}

func TestPosterQRCodeDecodesToTheCampaignLink(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()

	actual, err := goqr.Decode(rasterizeSquares(t, readPageContent(t, downloadPoster(campaign, "en"))))

	require.NoError(t, err)
	assert.Equal(t, apitest.PublicURL+"/c/"+campaign.Slug, actual)
}

func TestPosterShowsTheNamePrizesAndCodeInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign(apitest.Object{"name": "São João 🎉"})
	campaign.AddReward(apitest.Object{"title": "Cachecol"})

	content := readPageContent(t, downloadPoster(campaign, "pt"))

	for _, expected := range []string{"São João", "Prêmios", "Cachecol", campaign.Slug} {
		assert.True(t, hasText(t, content, expected), expected)
	}
}

func TestPosterOmitsAPrizeWithoutStock(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	campaign.AddReward(apitest.Object{"title": "Scarf", "stock": 0})

	assert.False(t, hasText(t, readPageContent(t, downloadPoster(campaign, "en")), "Scarf"))
}

func TestPosterIsOneA4PageEvenWithTheLongestTexts(t *testing.T) {
	t.Parallel()
	longest := strings.Repeat("W", 80)
	campaign := apitest.NewServer(t).NewDraft(apitest.Object{"name": longest, "organizerName": longest, "slug": strings.Repeat("w", 40)})
	for range 6 {
		campaign.AddReward(apitest.Object{"title": longest})
	}

	assert.Regexp(t, `/Count 1\s+/MediaBox \[0 0 595.28 841.89\]`, string(downloadPoster(campaign, "en")))
}
