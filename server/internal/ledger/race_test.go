package ledger_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

// A deadlock aborts one of its transactions, which the server answers with 503.
func assertNoServerError(t *testing.T, response *apitest.Response) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
}

// newRaceServer allows enough connections for transactions to overlap.
func newRaceServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"DATABASE_MAX_CONNECTIONS": "10"}))
}

// runShuffled starts every action at once, in the order that seed decides.
func runShuffled(seed uint64, actions []func()) {
	rand.New(rand.NewPCG(seed, 0)).Shuffle(len(actions), func(a, b int) { actions[a], actions[b] = actions[b], actions[a] })
	var group sync.WaitGroup
	for _, action := range actions {
		group.Go(action)
	}
	group.Wait()
}

// raceCampaign is a campaign whose players were each invited by the previous one.
type raceCampaign struct {
	*apitest.Campaign
	rewards []api.Reward
	players []*apitest.Player
}

// newRaceCampaign joins clients in the given order. Each gets 1,000 coins and joins the staff.
func newRaceCampaign(server *apitest.Server, clients []*apitest.Client) raceCampaign {
	race := raceCampaign{Campaign: server.NewLiveCampaign()}
	for _, lifetime := range []time.Duration{time.Minute, time.Hour, time.Hour} {
		race.rewards = append(race.rewards, race.AddReward(apitest.Object{"cost": 10, "stock": 12, "expiresAt": server.Clock.Now().Add(lifetime)}))
	}
	funding, token := race.AddDrop(apitest.Object{"coins": 1000}), ""
	for _, client := range clients {
		player := race.Join(client, apitest.Object{"referralToken": token})
		player.Complete(funding).RequireStatus(http.StatusCreated)
		player.Post("/staff-invitations/"+race.InviteStaff().Token+"/accept", nil).RequireStatus(http.StatusOK)
		token = player.GetReferralToken()
		race.players = append(race.players, player)
	}
	return race
}

// buildActions claims every reward for one player, and returns what can then happen to that player.
func (race raceCampaign) buildActions(t *testing.T, server *apitest.Server, playerIndex int) []func() {
	t.Helper()
	player, desk := race.players[playerIndex], race.players[(playerIndex+1)%len(race.players)]
	newcomer, invited := server.NewUser(model.RolePlayer), apitest.Object{"referralToken": player.GetReferralToken()}
	actions := []func(){
		func() { assertNoServerError(t, player.Complete(race.Drop)) },
		func() { assertNoServerError(t, newcomer.Post(race.GetPath("/join"), invited)) },
		func() { assert.NoError(t, server.Rewards.RefundExpired(t.Context())) },
	}
	if playerIndex%3 == 0 {
		actions = append(actions, func() {
			assert.NoError(t, server.Memberships.Block(t.Context(), race.Organizer.User, player.MembershipID))
		})
	}
	for _, reward := range race.rewards {
		code := player.ClaimRedemption(reward).Code
		actions = append(actions,
			func() { assertNoServerError(t, player.Claim(reward)) },
			func() { assertNoServerError(t, desk.Fulfil(code)) },
			func() { assertNoServerError(t, race.Organizer.UndoFulfilment(code)) },
		)
	}
	return actions
}

func TestEveryLedgerOperationRacesWithoutDeadlock(t *testing.T) {
	t.Parallel()
	server := newRaceServer(t)

	for seed := range uint64(3) {
		clients := make([]*apitest.Client, 6)
		for index := range clients {
			clients[index] = server.NewUser(model.RolePlayer)
		}
		actions := []func(){func() { server.Clock.Advance(time.Minute) }}
		// The second campaign reverses who invites whom, and who hands over whose prizes.
		for range 2 {
			race := newRaceCampaign(server, clients)
			for index := range race.players {
				actions = append(actions, race.buildActions(t, server, index)...)
			}
			slices.Reverse(clients)
		}
		for _, client := range clients[:4] {
			actions = append(actions, func() { assert.Equal(t, http.StatusNoContent, client.Delete("/me").Status) })
		}

		runShuffled(seed, actions)

		server.RefundExpired()
		server.RequireConsistentLedger()
		var orphanCount int
		require.NoError(t, server.DB.Raw(`
			SELECT count(*) FROM redemptions JOIN memberships m ON m.id = membership_id
			WHERE status = 'pending' AND (m.user_id IS NULL OR m.blocked_at IS NOT NULL)`).Scan(&orphanCount).Error)
		assert.Zero(t, orphanCount, "pending redemptions of blocked or deleted players")
	}
}

func TestUsersInvitingEachOtherAtOnceAreBothPaid(t *testing.T) {
	t.Parallel()
	server := newRaceServer(t)
	campaigns := []*apitest.Campaign{server.NewLiveCampaign(), server.NewLiveCampaign()}

	for range 10 {
		players := []*apitest.Player{campaigns[0].NewPlayer(), campaigns[1].NewPlayer()}
		tokens := []string{players[0].GetReferralToken(), players[1].GetReferralToken()}

		apitest.SendSimultaneously(2, func(index int) *apitest.Response {
			return players[1-index].Post(campaigns[index].GetPath("/join"), apitest.Object{"referralToken": tokens[index]})
		})

		assert.Equal(t, []int{50, 50}, []int{players[0].GetMembership().CoinBalance, players[1].GetMembership().CoinBalance})
	}
	server.RequireConsistentLedger()
}

func TestDeletionRacingTheUsersOwnPlayLeavesNoPosition(t *testing.T) {
	t.Parallel()
	server := newRaceServer(t)
	demo, live := server.InstallDemo(), server.NewLiveCampaign()

	for seed := range uint64(15) {
		player := live.NewPlayer()
		runShuffled(seed, []func(){
			func() { assertNoServerError(t, player.Complete(live.Drop)) },
			func() { assertNoServerError(t, player.Post(demo.GetPath("/join"), api.Position(apitest.Center))) },
			func() { assertNoServerError(t, player.Post("/referrals", apitest.Object{"campaignId": live.ID})) },
			func() { assert.Equal(t, http.StatusNoContent, player.Delete("/me").Status) },
		})
	}

	assert.Zero(t, server.CountRows("(SELECT FROM completions WHERE lat IS NOT NULL) AS located"))
	assert.Zero(t, server.CountRows("(SELECT FROM drops WHERE assigned_user_id IS NOT NULL AND lat <> 0) AS located"))
	server.RequireConsistentLedger()
}
