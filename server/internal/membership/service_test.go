package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func TestJoinCreatesAnEmptyMembership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	client := server.NewUser(model.RolePlayer)

	actual := apitest.Decode[api.Membership](client.Post(live.GetPath("/join"), nil), http.StatusCreated)

	expected := api.Membership{
		ID: actual.ID, UserID: client.User.ID, CampaignID: live.ID, Campaign: live.Campaign, JoinedAt: server.Clock.Now(), DropCount: 1,
	}
	assert.Equal(t, expected, actual)
}

func TestRepeatedJoinReturnsTheMembershipEvenAfterTheEnd(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	player := live.NewPlayerWithCoins(30)
	live.End()

	actual := apitest.DecodeDuplicate[api.Membership](player.Post(live.GetPath("/join"), nil), api.ErrorCodeAlreadyJoined)

	assert.Equal(t, player.GetMembership(), actual)
}

func TestEndedCampaignCannotBeJoined(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	live.End()

	server.NewUser(model.RolePlayer).Post(live.GetPath("/join"), nil).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignEnded)
}

func TestDraftCannotBeJoined(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()

	server.NewUser(model.RolePlayer).Post(draft.GetPath("/join"), nil).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	draft.Organizer.Post(draft.GetPath("/join"), nil).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotLive)
}

func TestProgressCountsOnlyTheActiveDropsOfEachCampaign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live, other := server.NewLiveCampaign(), server.NewLiveCampaign()
	player := live.NewPlayerWithCoins(5)
	live.AddDrop()
	player.Complete(live.Drop).RequireStatus(http.StatusCreated)
	other.Join(player.Client).Complete(other.Drop).RequireStatus(http.StatusCreated)

	live.PatchDrop(live.Drop, apitest.Object{"active": false}).RequireStatus(http.StatusOK)

	actual := player.GetMembership()
	assert.Equal(t, []int{1, 2, 25}, []int{actual.CompletedDropCount, actual.DropCount, actual.CoinBalance})
}

func TestJoinSubscribesAnOpenSocketToTheCampaign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	client := server.NewUser(model.RolePlayer)
	socket := client.OpenSocket()
	live.Join(client)
	socket.WaitForEvent(api.LiveEventTypeBalance)

	live.AddReward()

	assert.Equal(t, &live.ID, socket.WaitForEvent(api.LiveEventTypeRewards).CampaignID)
}
