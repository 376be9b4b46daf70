package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"os"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func postMedia(client *apitest.Client, purpose model.MediaPurpose, content []byte) *apitest.Response {
	return client.Upload("/media", map[string]string{"purpose": string(purpose)}, "upload.bin", content)
}

func uploadMedia(client *apitest.Client, purpose model.MediaPurpose, content []byte) api.Media {
	return apitest.Decode[api.Media](postMedia(client, purpose, content), http.StatusCreated)
}

func encodePNG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, picture))
	return content.Bytes()
}

func encodeJPEG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, nil))
	return content.Bytes()
}

func downloadImage(t *testing.T, client *apitest.Client, upload api.Media) image.Image {
	t.Helper()
	picture, _, err := image.Decode(bytes.NewReader(client.Get(upload.URL).RequireStatus(http.StatusOK).Body))
	require.NoError(t, err)
	return picture
}

func listBucketKeys(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	entries, err := os.ReadDir(server.MediaDirectory)
	require.NoError(t, err)
	keys := make([]string, len(entries))
	for index, entry := range entries {
		keys[index] = entry.Name()
	}
	return keys
}

func getKey(upload api.Media) string {
	return path.Base(upload.URL)
}
