package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/media/glb/glbtest"
	"perambo.app/server/internal/model"
)

func TestPurgeDeletesAnUnusedUploadAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUser(model.RoleOrganizer)
	uploadMedia(organizer, model.PurposeImage, server.EncodePixel())
	server.Clock.Advance(2 * time.Hour)
	recent := uploadMedia(organizer, model.PurposeImage, server.EncodePixel())
	server.Clock.Advance(23 * time.Hour)

	require.NoError(t, server.RunJob("purge-unused-media"))

	assert.Equal(t, []string{getKey(recent)}, listBucketKeys(t, server))
	assert.Equal(t, 1, server.CountRows("media"))
}

func TestPurgeKeepsBundledFilesAndEveryUploadInUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	player := campaign.NewPlayer()
	uploadImage := func() string { return uploadMedia(campaign.Organizer, model.PurposeImage, server.EncodePixel()).URL }
	server.StoreImage()
	server.NewDraft(apitest.Object{"coverImageUrl": uploadImage()})
	campaign.AddDrop(apitest.Object{"assetUrl": uploadMedia(campaign.Organizer, model.PurposeModel, glbtest.BuildTriangle(t, `{}`, 0)).URL})
	campaign.AddDrop(apitest.Object{"kind": "moment", "coins": 50, "overlayUrl": uploadImage()})
	campaign.AddReward(apitest.Object{"imageUrl": uploadImage()})
	campaign.AddQuiz(campaign.BuildImageChoice(apitest.Object{"options": []apitest.Object{{"imageUrl": uploadImage()}, {"imageUrl": uploadImage()}}}))
	photo := uploadMedia(player.Client, model.PurposeMoment, server.EncodePixel())
	player.Post("/referrals", apitest.Object{"campaignId": campaign.ID, "momentPhotoUrl": photo.URL}).RequireStatus(http.StatusCreated)
	expected := listBucketKeys(t, server)
	server.Clock.Advance(48 * time.Hour)

	require.NoError(t, server.RunJob("purge-unused-media"))

	assert.Equal(t, expected, listBucketKeys(t, server))
}

func TestPurgeDeletesOnlyThePhotosOfADeletedAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leavingPlayer := server.NewUser(model.RolePlayer)
	uploadMedia(leavingPlayer, model.PurposeMoment, server.EncodePixel())
	otherPhoto := uploadMedia(server.NewUser(model.RolePlayer), model.PurposeMoment, server.EncodePixel())
	leavingPlayer.Delete("/me").RequireStatus(http.StatusNoContent)

	require.NoError(t, server.RunJob("purge-ownerless-photos"))

	assert.Equal(t, []string{getKey(otherPhoto)}, listBucketKeys(t, server))
}
