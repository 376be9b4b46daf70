package media_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func TestDownloadIsPublicAndCacheable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.NewClient().Get(server.StoreImage()).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestDownloadAnswersAMatchingETagWithNotModified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, url := server.NewClient(), server.StoreImage()

	client.WithHeader("If-None-Match", client.Get(url).Header.Get("ETag")).Get(url).RequireStatus(http.StatusNotModified)
}

func TestDownloadServesAByteRange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, url := server.NewClient(), server.StoreImage()
	whole := client.Get(url).Body
	size := len(whole)

	for header, bounds := range map[string][2]int{"bytes=1-3": {1, 3}, "bytes=10-": {10, size - 1}, "bytes=-4": {size - 4, size - 1}} {
		response := client.WithHeader("Range", header).Get(url).RequireStatus(http.StatusPartialContent)

		assert.Equal(t, whole[bounds[0]:bounds[1]+1], response.Body, header)
		assert.Equal(t, fmt.Sprintf("bytes %d-%d/%d", bounds[0], bounds[1], size), response.Header.Get("Content-Range"))
	}
}

func TestDownloadRejectsARangePastTheEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewClient().WithHeader("Range", "bytes=9999-").Get(server.StoreImage()).RequireStatus(http.StatusRequestedRangeNotSatisfiable)
}

func TestDownloadIgnoresARangeThatItCannotHonor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, url := server.NewClient(), server.StoreImage()

	client.WithHeader("Range", "bytes=x").Get(url).RequireStatus(http.StatusOK)
	client.WithHeader("Range", "bytes=0-1,4-5").Get(url).RequireStatus(http.StatusOK)
	client.WithHeader("Range", "bytes=0-1").WithHeader("If-Range", `"other"`).Get(url).RequireStatus(http.StatusOK)
}

func TestDownloadServesAMomentPhotoOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.NewUser(model.RolePlayer)
	photo := uploadMedia(owner, model.PurposeMoment, server.EncodePixel())

	assert.Equal(t, "private, no-store", owner.Get(photo.URL).RequireStatus(http.StatusOK).Header.Get("Cache-Control"))
	for _, other := range []*apitest.Client{server.NewClient(), server.NewUser(model.RolePlayer), server.NewUser(model.RoleAdmin)} {
		other.Get(photo.URL).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
