package ledger_test

import (
	"math"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/ledger"
)

func TestLockedMembershipHoldsUpOnlyItsOwnCompletions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	drops := []api.Drop{campaign.Drop, campaign.AddDrop()}
	lockedPlayer, otherPlayer := campaign.NewPlayer(), campaign.NewPlayer()
	tx := server.DB.Begin()
	defer tx.Rollback()
	_, err := ledger.LockMemberships(tx, "id = ?", lockedPlayer.MembershipID)
	require.NoError(t, err)

	statuses := make(chan map[int]int)
	go func() {
		statuses <- apitest.SendSimultaneously(len(drops), func(index int) *apitest.Response { return lockedPlayer.Complete(drops[index]) })
	}()
	server.WaitUntil("both completions wait for the lock", func() bool {
		const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		var waitingCount int
		require.NoError(t, server.DB.Raw(query).Scan(&waitingCount).Error)
		return waitingCount == len(drops)
	})

	assert.Equal(t, http.StatusCreated, otherPlayer.Complete(campaign.Drop).Status)
	require.NoError(t, tx.Commit().Error)
	assert.Equal(t, map[int]int{http.StatusCreated: len(drops)}, <-statuses)
	server.RequireConsistentLedger()
}

func TestTwoInstancesSellSeveralRewardsOutExactly(t *testing.T) {
	t.Parallel()
	const playerCount, rewardCount, stock = 30, 3, 20
	server := apitest.NewServer(t)
	instances := []*apitest.Server{server, server.StartInstance()}
	campaign := server.NewLiveCampaign()
	var rewards []api.Reward
	for range rewardCount {
		rewards = append(rewards, campaign.AddReward(apitest.Object{"cost": 1, "stock": stock}))
	}
	var players []*apitest.Client
	for index := range playerCount {
		players = append(players, campaign.NewPlayerWithCoins(rewardCount).WithServer(instances[index%len(instances)]))
	}

	actual := apitest.SendSimultaneously(playerCount*rewardCount, func(index int) *apitest.Response {
		return players[index/rewardCount].Claim(rewards[index%rewardCount])
	})

	expected := map[int]int{http.StatusCreated: stock * rewardCount, http.StatusUnprocessableEntity: (playerCount - stock) * rewardCount}
	assert.Equal(t, expected, actual)
	server.RequireConsistentLedger()
}

// Inputs reach PostgreSQL as JSON, where it is stricter than the contract about some values.
func TestExtremeValuesThatTheContractAdmitsAreStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	player := campaign.NewPlayerWithCoins(100)
	completedAt := server.Clock.Now().In(time.FixedZone("", 23*60*60))
	server.Clock.Advance(time.Minute)

	completion := player.Complete(campaign.Drop, apitest.Object{
		"source": "queued", "completedAt": completedAt, "accuracyM": math.SmallestNonzeroFloat64,
	})
	claim := player.ClaimWithKey(campaign.AddReward(), `"\u0000'?@key🏆`)

	assert.Equal(t, http.StatusCreated, completion.Status)
	assert.Equal(t, http.StatusCreated, claim.Status)
	server.RequireConsistentLedger()
}
