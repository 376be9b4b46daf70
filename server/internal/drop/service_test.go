package drop_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

// importDrops adds dropCount drops of one kind, as an import does.
func importDrops(server *apitest.Server, parent *apitest.Campaign, kind model.DropKind, dropCount int) error {
	row := model.Drop{Kind: kind, Title: "Gate", Lat: apitest.Center.Lat, Lng: apitest.Center.Lng, RadiusM: 40, Coins: 10}
	return server.DB.Transaction(func(tx *gorm.DB) error {
		locked, err := campaign.LockManaged(tx, parent.Organizer.User, parent.ID)
		if err != nil {
			return err
		}
		return server.Drops.CreateBatch(tx, locked, slices.Repeat([]model.Drop{row}, dropCount))
	})
}

func TestNewDropIsActiveWithA40MeterRadius(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).NewDraft().AddDrop()

	assert.True(t, actual.Active)
	assert.Equal(t, 40, actual.RadiusM)
}

func TestInvalidDropNamesItsField(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	for _, test := range []struct {
		field        string
		value        any
		expectedCode api.FieldErrorCode
	}{
		{"lat", geo.ComputeDestination(apitest.Center, 0, 2001).Lat, api.FieldErrorCodeOutsideArea},
		{"radiusM", 9, api.FieldErrorCodeTooSmall},
		{"radiusM", 201, api.FieldErrorCodeTooLarge},
		{"coins", 0, api.FieldErrorCodeTooSmall},
		{"coins", 1001, api.FieldErrorCodeTooLarge},
		{"assetUrl", "https://example.org/boot.glb", api.FieldErrorCodeUnknownMedia},
		{"overlayUrl", "https://example.org/frame.png", api.FieldErrorCodeUnknownMedia},
	} {
		draft.PostDrop(apitest.Object{test.field: test.value}).RequireFieldError(test.field, test.expectedCode)
	}
}

func TestDropCannotBeMovedOutsideTheArea(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	live.PatchDrop(live.Drop, apitest.Object{"lng": 0}).RequireFieldError("lat", api.FieldErrorCodeOutsideArea)
}

func TestMomentAlwaysShowsTheReferralPayout(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 50, apitest.NewServer(t).NewDraft().AddDrop(apitest.Object{"kind": "moment", "coins": 7}).Coins)
}

func TestChangingTheKindDiscardsUnusedContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	moment := draft.AddDrop(apitest.Object{"kind": "moment", "overlayUrl": server.StoreImage()})
	require.NotNil(t, moment.OverlayURL)

	for _, original := range []api.Drop{moment, draft.AddQuiz(starsQuestion)} {
		actual := apitest.Decode[api.Drop](draft.PatchDrop(original, apitest.Object{"kind": "showcase"}), http.StatusOK)
		assert.Nil(t, actual.OverlayURL)
		assert.Empty(t, actual.Questions)
	}
}

func TestFirstCompletionFixesTheKind(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.NewPlayer().Complete(live.Drop).RequireStatus(http.StatusCreated)

	live.PatchDrop(live.Drop, apitest.Object{"kind": "showcase"}).RequireFieldError("kind", api.FieldErrorCodeLocked)
}

func TestDeleteRemovesADropWithoutCompletions(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	live.DeleteDrop(live.Drop)

	assert.Empty(t, live.ListDrops())
}

func TestDeleteDeactivatesACompletedDropAndKeepsItsCoins(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	player := live.NewPlayer()
	player.Complete(live.Drop).RequireStatus(http.StatusCreated)

	live.DeleteDrop(live.Drop)

	actual := live.ListDrops()[0]
	assert.False(t, actual.Active)
	assert.Equal(t, new(1), actual.CompletionCount)
	assert.Equal(t, 20, player.GetMembership().CoinBalance)
}

func TestDropsOfAnEndedCampaignAreReadOnly(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.End()

	live.PatchDrop(live.Drop, apitest.Object{"coins": 1}).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignEnded)
}

func TestCampaignTotalsCoverActiveDropsAndNoMomentCoins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	live.AddDrop(apitest.Object{"kind": "moment"})
	live.AddDrop(apitest.Object{"active": false})
	live.DeleteDrop(live.AddDrop())
	require.NoError(t, importDrops(server, live, model.DropShowcase, 2))

	actual := live.NewPlayer().GetMembership().Campaign

	assert.Equal(t, 4, actual.DropCount)
	assert.Equal(t, 40, actual.TotalCoins)
}

func TestCampaignHoldsAtMost5000Drops(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	require.NoError(t, importDrops(server, draft, model.DropCollectible, 4999))

	require.ErrorContains(t, importDrops(server, draft, model.DropCollectible, 2), "drop_limit_reached")
	draft.PostDrop().RequireStatus(http.StatusCreated)
	draft.PostDrop().RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDropLimitReached)
}

func TestPauseIsAnnouncedToPlayers(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	socket := live.NewPlayer().OpenQuietSocket()

	live.PatchDrop(live.Drop, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, &live.ID, socket.WaitForEvent(api.LiveEventTypeDrops).CampaignID)
}
