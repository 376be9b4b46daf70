package media_test

import (
	"bytes"
	"context"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
)

// s3Server is a Perambo server whose bucket is a fake S3 service.
type s3Server struct {
	*apitest.Server
	backend   *s3mem.Backend
	isDown    atomic.Bool
	isHanging atomic.Bool
	// beforeWrite runs when the service receives an object.
	beforeWrite atomic.Pointer[func()]
}

// startS3Server sets environment variables for the AWS client, so its tests cannot be parallel.
func startS3Server(t *testing.T) *s3Server {
	t.Helper()
	missingFile := filepath.Join(t.TempDir(), "missing")
	for name, value := range map[string]string{
		"AWS_ACCESS_KEY_ID": "test", "AWS_SECRET_ACCESS_KEY": "test", "AWS_MAX_ATTEMPTS": "1", "AWS_EC2_METADATA_DISABLED": "true",
		"AWS_PROFILE": "", "AWS_CONFIG_FILE": missingFile, "AWS_SHARED_CREDENTIALS_FILE": missingFile,
	} {
		t.Setenv(name, value)
	}
	server := &s3Server{backend: s3mem.New()}
	require.NoError(t, server.backend.CreateBucket("media"))
	handler := gofakes3.New(server.backend).Server()
	service := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		if hook := server.beforeWrite.Load(); hook != nil && request.Method == http.MethodPut {
			(*hook)()
		}
		switch {
		case server.isHanging.Load():
			<-t.Context().Done()
		case server.isDown.Load():
			response.WriteHeader(http.StatusInternalServerError)
		default:
			handler.ServeHTTP(response, request)
		}
	}))
	t.Cleanup(service.Close)
	server.Server = apitest.NewServer(t, apitest.WithEnvironment(map[string]string{
		"MEDIA_BUCKET_URL": "s3://media?region=us-east-1&use_path_style=true&request_checksum_calculation=when_required&endpoint=" + service.URL,
	}))
	return server
}

func (s *s3Server) countObjects(t *testing.T) int {
	t.Helper()
	objects, err := s.backend.ListBucket("media", nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	return len(objects.Contents)
}

func TestS3StoresAndServesAModelOfSeveralParts(t *testing.T) {
	organizer := startS3Server(t).NewUser(model.RoleOrganizer)

	upload := uploadMedia(organizer, model.PurposeModel, buildModelOfSize(t, 20<<20))

	assert.Len(t, organizer.Get(upload.URL).RequireStatus(http.StatusOK).Body, upload.ByteCount)
	assert.Equal(t, "TF", string(organizer.WithHeader("Range", "bytes=2-3").Get(upload.URL).Body))
}

func TestS3OutageGivesServiceUnavailable(t *testing.T) {
	server := startS3Server(t)
	player, url := server.NewUser(model.RolePlayer), server.StoreImage()
	server.isDown.Store(true)

	player.Get(url).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	postMedia(player, model.PurposeMoment, server.EncodePixel()).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestDemoInstalledDuringAnS3OutageGetsItsPicturesAfterwards(t *testing.T) {
	server := startS3Server(t)
	server.isDown.Store(true)
	demo := server.InstallDemo()
	require.Error(t, server.RunJob("store-demo-pictures"))
	server.isDown.Store(false)

	require.NoError(t, server.RunJob("store-demo-pictures"))

	server.NewClient().Get(demo.ListRewards()[0].ImageURL).RequireStatus(http.StatusOK)
}

func TestS3PurgeRetriesAfterAnOutage(t *testing.T) {
	server := startS3Server(t)
	uploadMedia(server.NewUser(model.RolePlayer), model.PurposeMoment, server.EncodePixel())
	server.Clock.Advance(25 * time.Hour)
	server.isDown.Store(true)
	require.Error(t, server.RunJob("purge-unused-media"))
	server.isDown.Store(false)

	require.NoError(t, server.RunJob("purge-unused-media"))

	assert.Zero(t, server.countObjects(t))
}

func TestS3KeepsNoPhotoOfAnAccountDeletedDuringItsUpload(t *testing.T) {
	server := startS3Server(t)
	player := server.NewUser(model.RolePlayer)
	server.beforeWrite.Store(new(func() {
		assert.Equal(t, http.StatusNoContent, player.Delete("/me").Status)
		assert.NoError(t, server.RunJob("purge-ownerless-photos"))
	}))

	postMedia(player, model.PurposeMoment, server.EncodePixel()).RequireStatus(http.StatusUnauthorized)

	assert.Zero(t, server.countObjects(t))
}

func TestS3HangEndsAtTheDeadline(t *testing.T) {
	server := startS3Server(t)
	content, err := media.Receive(bytes.NewReader(server.EncodePixel()))
	require.NoError(t, err)
	defer content.Close()
	owner := server.NewUser(model.RolePlayer).User
	upload, err := server.Media.Store(t.Context(), owner, model.PurposeMoment, content)
	require.NoError(t, err)
	server.isHanging.Store(true)
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()

	_, writeError := server.Media.Store(ctx, owner, model.PurposeMoment, content)
	_, readError := server.Media.OpenRange(ctx, upload.Media, 0, upload.ByteCount)

	assert.Equal(t, "unavailable", apperror.GetCode(writeError))
	assert.Equal(t, "unavailable", apperror.GetCode(readError))
}
