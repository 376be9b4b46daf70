package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func TestBlockedPlayerCannotCompleteClaimOrInvite(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	player := live.NewPlayerWithCoins(100)

	player.Block()

	assert.True(t, player.GetMembership().IsBlocked)
	for _, response := range []*apitest.Response{
		player.Complete(live.Drop), player.Claim(live.AddReward()), player.Post("/referrals", apitest.Object{"campaignId": live.ID}),
	} {
		response.RequireProblem(http.StatusForbidden, api.ErrorCodePlayerBlocked)
	}
}

func TestBlockReturnsOnlyPendingPrizesToStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	player, reward := live.NewPlayerWithCoins(200), live.AddReward()
	live.Organizer.Fulfil(player.ClaimRedemption(reward).Code).RequireStatus(http.StatusOK)
	pending := player.ClaimRedemption(reward)

	player.Block()
	player.Block()

	assert.Equal(t, 1, live.ListRewards()[0].Claimed)
	live.Organizer.Fulfil(pending.Code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeRedemptionExpired)
	server.RequireConsistentLedger()
}

func TestBlockAppliesToOneCampaign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player, other := server.NewLiveCampaign().NewPlayer(), server.NewLiveCampaign()

	player.Block()

	other.Join(player.Client).Complete(other.Drop).RequireStatus(http.StatusCreated)
}

func TestAnotherOrganizerCannotBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewLiveCampaign().NewPlayer()

	err := server.Memberships.Block(t.Context(), server.NewUser(model.RoleOrganizer).User, player.MembershipID)

	assert.ErrorContains(t, err, "forbidden")
}
