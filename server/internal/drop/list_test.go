package drop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func TestPlayerSeesOnlyActiveDrops(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.AddDrop(apitest.Object{"active": false})

	actual := live.NewPlayer().ListDrops()

	require.Len(t, actual, 1)
	assert.Equal(t, live.Drop.ID, actual[0].ID)
}

func TestDropListNeedsAMembership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewUser(model.RolePlayer).Get(server.NewLiveCampaign().GetPath("/drops")).RequireProblem(http.StatusForbidden, api.ErrorCodeNotAMember)
}

func TestPlayerReceivesTheQuestionsWithoutTheCorrectOption(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	expected := live.AddQuiz(live.BuildImageChoice())
	expected.CompletionCount, expected.Questions[0].CorrectOptionID = nil, nil

	assert.Equal(t, expected, live.NewPlayer().ListDrops()[1])
}

func TestCompletionOfAnotherPlayerDoesNotShowAsDone(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	finder := live.NewPlayer()

	finder.Complete(live.Drop).RequireStatus(http.StatusCreated)

	assert.True(t, finder.ListDrops()[0].Completed)
	assert.False(t, live.NewPlayer().ListDrops()[0].Completed)
}

func TestDropCarriesTheSizeAndBoundsOfItsModel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	asset := model.Media{
		Key: "0123456789abcdef0123456789abcdef.glb", Purpose: model.PurposeModel, ContentType: "model/gltf-binary", ByteCount: 1234,
		BoundingBox: &model.BoundingBox{Size: [3]float64{1, 2, 3}, Center: [3]float64{0, 1, 0}},
	}
	require.NoError(t, server.DB.Create(&asset).Error)
	live.PatchDrop(live.Drop, apitest.Object{"assetUrl": server.Media.BuildURL(asset.Key)}).RequireStatus(http.StatusOK)
	live.AddDrop()

	actual := live.NewPlayer().ListDrops()

	assert.Equal(t, new(1234), actual[0].AssetBytes)
	assert.Equal(t, &api.Vector3{1, 2, 3}, actual[0].BoundingBoxSize)
	assert.Equal(t, &api.Vector3{0, 1, 0}, actual[0].BoundingBoxCenter)
	assert.Nil(t, actual[1].BoundingBoxSize)
}

func TestDropListIsNotSentAgainUntilItChanges(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	player := live.NewPlayer()
	path := live.GetPath("/drops")
	revalidating := player.WithHeader("If-None-Match", player.Get(path).Header.Get("ETag"))

	revalidating.Get(path).RequireStatus(http.StatusNotModified)
	player.Complete(live.Drop).RequireStatus(http.StatusCreated)
	revalidating.Get(path).RequireStatus(http.StatusOK)
}

func TestDropListStaysOutOfThePhonesHTTPCache(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	actual := live.NewPlayer().Get(live.GetPath("/drops")).RequireStatus(http.StatusOK).Header.Get("Cache-Control")

	assert.Equal(t, "no-store", actual)
}

func TestListOf200DropsCompressesToUnder20KB(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	require.NoError(t, importDrops(server, live, model.DropCollectible, 199))
	require.NoError(t, server.DB.Exec("UPDATE drops SET lat = lat + random() / 100, lng = lng + random() / 100, title = md5(id::text)").Error)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+live.GetPath("/drops"), nil)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + live.NewPlayer().Token}, "Accept-Encoding": {"gzip"}}
	request.Close = true

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Less(t, response.ContentLength, int64(20_000))
}

func TestEditOnOneInstanceShowsAtOnceOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	player := live.NewPlayer()
	player.Client = player.WithServer(server.StartInstance())
	require.Len(t, player.ListDrops(), 1)

	live.PatchDrop(live.Drop, apitest.Object{"title": "Silver boot"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Silver boot", player.ListDrops()[0].Title)
}
