package reward_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func (f fixture) patchReward(body apitest.Object) *apitest.Response {
	return f.campaign.Organizer.Patch("/organizer/rewards/"+f.reward.ID.String(), body)
}

func TestRewardsAreListedCheapestFirstBeforeJoining(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cheaper := f.campaign.AddReward(apitest.Object{"cost": 5})

	actual := apitest.Decode[api.RewardList](f.server.NewUser(model.RolePlayer).Get(f.campaign.GetPath("/rewards")), http.StatusOK)

	assert.Equal(t, []api.Reward{cheaper, f.reward}, actual.Items)
}

func TestRewardsOfADraftAreHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.player.Get(f.server.NewDraft().GetPath("/rewards")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInvalidRewardNamesItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.campaign.PostReward(apitest.Object{"cost": 0}).RequireFieldError("cost", api.FieldErrorCodeTooSmall)
	f.campaign.PostReward(apitest.Object{"expiresAt": f.server.Clock.Now()}).RequireFieldError("expiresAt", api.FieldErrorCodeInThePast)
	f.campaign.PostReward(apitest.Object{"expiresAt": time.Time{}}).RequireFieldError("expiresAt", api.FieldErrorCodeInvalid)
	f.campaign.PostReward(apitest.Object{"imageUrl": "https://example.org/ball.png"}).RequireFieldError("imageUrl", api.FieldErrorCodeUnknownMedia)
}

func TestStockCannotFallBelowClaimed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.ClaimRedemption(f.reward)

	f.patchReward(apitest.Object{"stock": 0}).RequireFieldError("stock", api.FieldErrorCodeBelowClaimed)
	f.patchReward(apitest.Object{"stock": 1}).RequireStatus(http.StatusOK)
}

func TestUpdateCanRemoveThePerPlayerLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"perPlayerLimit": 1})

	f.patchReward(apitest.Object{"perPlayerLimit": 0}).RequireStatus(http.StatusOK)

	assert.Zero(t, f.campaign.ListRewards()[0].PerPlayerLimit)
}

func TestIssuedRedemptionKeepsItsTerms(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.player.ClaimRedemption(f.reward)

	f.patchReward(apitest.Object{"title": "Scarf", "cost": 5, "expiresAt": f.server.Clock.Now().Add(time.Hour)}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Redemption{expected}, f.player.ListRedemptions())
}

func TestRewardCanBeDeletedOnlyWithoutRedemptions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	unclaimed := f.campaign.AddReward()
	f.player.ClaimRedemption(f.reward)

	f.campaign.Organizer.Delete("/organizer/rewards/" + unclaimed.ID.String()).RequireStatus(http.StatusNoContent)
	f.campaign.Organizer.Delete("/organizer/rewards/"+f.reward.ID.String()).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeRewardHasRedemptions)
	assert.Len(t, f.campaign.ListRewards(), 1)
}

func TestCampaignHoldsAtMostAHundredRewards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec(`
		INSERT INTO rewards SELECT gen_random_uuid(), campaign_id, title, image_key, cost, stock, 0, 0, expires_at, created_at
		FROM rewards, generate_series(1, 98)`).Error)

	f.campaign.PostReward().RequireStatus(http.StatusCreated)
	f.campaign.PostReward().RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeRewardLimitReached)
}

func TestRedemptionsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 1, "stock": 100})
	oldest := f.player.ClaimRedemption(f.reward)
	for range 50 {
		f.player.ClaimRedemption(f.reward)
	}

	firstPage := apitest.Decode[api.RedemptionList](f.player.Get("/me/redemptions"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.Decode[api.RedemptionList](f.player.Get("/me/redemptions?cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, api.RedemptionList{Items: []api.Redemption{oldest}}, secondPage)
}

func TestRewardEditIsAnnouncedToPlayers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	socket := campaign.NewPlayer().OpenSocket()

	campaign.AddReward()

	assert.Equal(t, &campaign.ID, socket.WaitForEvent(api.LiveEventTypeRewards).CampaignID)
}
