package media_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/media/glb/glbtest"
	"perambo.app/server/internal/model"
)

const (
	formContentType = "multipart/form-data; boundary=b"
	fileHeader      = "--b\r\nContent-Disposition: form-data; name=file; filename=f\r\n\r\n"
	purposeAndEnd   = "\r\n--b\r\nContent-Disposition: form-data; name=purpose\r\n\r\nmoment\r\n--b--\r\n"
)

func buildModelOfSize(t testing.TB, byteCount int) []byte {
	t.Helper()
	return glbtest.BuildTriangle(t, `{}`, byteCount-len(glbtest.BuildTriangle(t, `{}`, 0)))
}

func TestUploadReturnsTheBoundingBoxOfAModel(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser(model.RoleOrganizer)

	upload := uploadMedia(organizer, model.PurposeModel, glbtest.BuildTriangle(t, `{}`, 0))

	assert.Equal(t, &api.Vector3{2, 4, 0}, upload.BoundingBoxSize)
	assert.Equal(t, &api.Vector3{1, 2, 0}, upload.BoundingBoxCenter)
}

func TestUploadNamesAnUnsupportedExtension(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser(model.RoleOrganizer)
	content := glbtest.BuildTriangle(t, `{"extensionsRequired": ["KHR_draco_mesh_compression"]}`, 0)

	problem := postMedia(organizer, model.PurposeModel, content).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeModelExtensionUnsupported)

	assert.Equal(t, &[]string{"KHR_draco_mesh_compression"}, problem.Values)
}

func TestUploadRecognizesTheTypeByContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer, triangle, pixel := server.NewUser(model.RoleOrganizer), glbtest.BuildTriangle(t, `{}`, 0), server.EncodePixel()
	cases := []struct {
		purpose      model.MediaPurpose
		content      []byte
		expectedCode api.ErrorCode
	}{
		{model.PurposeModel, pixel, api.ErrorCodeMediaTypeUnsupported},
		{model.PurposeImage, triangle, api.ErrorCodeMediaTypeUnsupported},
		{model.PurposeImage, []byte("<svg onload='alert(1)'/>"), api.ErrorCodeMediaTypeUnsupported},
		{model.PurposeImage, nil, api.ErrorCodeMediaTypeUnsupported},
		{model.PurposeModel, triangle[:100], api.ErrorCodeModelInvalid},
		{model.PurposeImage, pixel[:45], api.ErrorCodeImageInvalid},
	}
	for _, testCase := range cases {
		postMedia(organizer, testCase.purpose, testCase.content).RequireProblem(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	assert.Empty(t, listBucketKeys(t, server))
}

func TestUploadLetsAPlayerStoreOnlyMomentPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)

	postMedia(player, model.PurposeImage, server.EncodePixel()).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	postMedia(player, model.PurposeMoment, server.EncodePixel()).RequireStatus(http.StatusCreated)
}

func TestUploadAcceptsAtMost30MiB(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).NewUser(model.RoleOrganizer)
	content := buildModelOfSize(t, media.MaxByteCount)

	postMedia(organizer, model.PurposeModel, content).RequireStatus(http.StatusCreated)
	postMedia(organizer, model.PurposeModel, append(content, 0)).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestUploadAcceptsAChunkedFormWithTheFileFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer).WithHeader("Content-Type", formContentType)
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(fileHeader + string(server.EncodePixel()) + purposeAndEnd))

	player.Post("/media", bodyOfUnknownLength).RequireStatus(http.StatusCreated)
}

func TestUploadRejectsAMalformedForm(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)
	form := player.WithHeader("Content-Type", formContentType)

	player.Post("/media", apitest.Object{}).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	form.Post("/media", strings.NewReader(fileHeader+"cut off")).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	form.Post("/media", strings.NewReader(purposeAndEnd)).RequireFieldError("file", api.FieldErrorCodeRequired)
	postMedia(player, "avatar", nil).RequireFieldError("purpose", api.FieldErrorCodeInvalid)
}

func TestSimultaneousUploadsStayWithinTheQuota(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player, pixel := server.NewUser(model.RolePlayer), server.EncodePixel()
	uploadMedia(player, model.PurposeMoment, pixel)
	const roomForTwoFiles = 100<<20 - 2*64<<10
	require.NoError(t, server.DB.Exec("UPDATE media SET byte_count = ?", roomForTwoFiles).Error)

	actual := apitest.SendSimultaneously(6, func(int) *apitest.Response { return postMedia(player, model.PurposeMoment, pixel) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusUnprocessableEntity: 4}, actual)
}

func TestRefusedUploadsCountTowardsTheRateLimitOfAPlayer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	for range 30 {
		postMedia(player, model.PurposeMoment, []byte("not an image")).RequireStatus(http.StatusUnprocessableEntity)
	}

	postMedia(player, model.PurposeMoment, server.EncodePixel()).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestARequestMayReferOnlyToAnUploadOfTheRightPurpose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	photo := uploadMedia(draft.Organizer, model.PurposeMoment, server.EncodePixel())

	for _, url := range []string{photo.URL, apitest.PublicURL + "/media/missing.png", "https://example.com/media/" + getKey(photo)} {
		draft.PostReward(apitest.Object{"imageUrl": url}).RequireFieldError("imageUrl", api.FieldErrorCodeUnknownMedia)
	}
}
