package reward_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

// fixture is a live campaign with a 100-coin reward, and a player with 150 coins.
type fixture struct {
	server   *apitest.Server
	campaign *apitest.Campaign
	reward   api.Reward
	player   *apitest.Player
}

func newFixture(t *testing.T, rewardOverrides ...apitest.Object) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	return fixture{server, campaign, campaign.AddReward(rewardOverrides...), campaign.NewPlayerWithCoins(150)}
}

func TestClaimDeductsTheCostAndIssuesACode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.ClaimResult](f.player.Claim(f.reward), http.StatusCreated)

	assert.Equal(t, 50, actual.CoinBalance)
	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{8}$`, actual.Redemption.Code)
	assert.Equal(t, api.RedemptionStatusPending, actual.Redemption.Status)
	assert.Equal(t, []api.Redemption{actual.Redemption}, f.player.ListRedemptions())
	f.server.RequireConsistentLedger()
}

func TestClaimOfTheLastUnitLeavesTheNextPlayerOutOfStock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"stock": 1})
	f.player.ClaimRedemption(f.reward)

	response := f.campaign.NewPlayerWithCoins(150).Claim(f.reward)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOutOfStock)
	assert.Equal(t, 1, f.campaign.ListRewards()[0].Claimed)
}

func TestClaimMaySpendTheWholeBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 150})

	assert.Zero(t, apitest.Decode[api.ClaimResult](f.player.Claim(f.reward), http.StatusCreated).CoinBalance)
}

func TestClaimNeedsEnoughCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 151})

	f.player.Claim(f.reward).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInsufficientCoins)
}

func TestClaimNeedsAMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.NewUser(model.RolePlayer).Claim(f.reward).RequireProblem(http.StatusForbidden, api.ErrorCodeNotAMember)
}

func TestClaimOfAnExpiredRewardIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expiring := f.campaign.AddReward(apitest.Object{"expiresAt": f.server.Clock.Now().Add(time.Hour)})

	f.server.Clock.Advance(time.Hour)

	f.player.Claim(expiring).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeRewardExpired)
}

func TestPrizesStayOpenForSevenDaysAfterTheEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 10})
	f.campaign.End()

	f.server.Clock.Advance(7*24*time.Hour - time.Second)
	f.player.Claim(f.reward).RequireStatus(http.StatusCreated)
	f.server.Clock.Advance(time.Second)
	f.player.Claim(f.reward).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePrizesClosed)
}

func TestRepeatedKeyReturnsTheOriginalAfterCoinsStockAndPrizesRanOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"stock": 1, "perPlayerLimit": 1})
	expected := apitest.Decode[api.ClaimResult](f.player.ClaimWithKey(f.reward, "key"), http.StatusCreated)
	f.campaign.End()
	f.server.Clock.Advance(8 * 24 * time.Hour)

	actual := apitest.DecodeDuplicate[api.ClaimResult](f.player.ClaimWithKey(f.reward, "key"), api.ErrorCodeAlreadyClaimed)

	assert.Equal(t, expected, actual)
	f.server.RequireConsistentLedger()
}

func TestRepeatedKeyReportsTheCurrentBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.ClaimWithKey(f.reward, "key").RequireStatus(http.StatusCreated)
	f.player.Complete(f.campaign.Drop).RequireStatus(http.StatusCreated)

	actual := apitest.DecodeDuplicate[api.ClaimResult](f.player.ClaimWithKey(f.reward, "key"), api.ErrorCodeAlreadyClaimed)

	assert.Equal(t, 70, actual.CoinBalance)
}

func TestKeyOfAnotherRewardIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.ClaimWithKey(f.reward, "key").RequireStatus(http.StatusCreated)

	response := f.player.ClaimWithKey(f.campaign.AddReward(apitest.Object{"cost": 10}), "key")

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdempotencyKeyReused)
}

func TestPlayersMayUseTheSameKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.ClaimWithKey(f.reward, "key").RequireStatus(http.StatusCreated)

	f.campaign.NewPlayerWithCoins(100).ClaimWithKey(f.reward, "key").RequireStatus(http.StatusCreated)
}

func TestPerPlayerLimitRefusesAFurtherUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 10, "perPlayerLimit": 1})
	f.player.ClaimRedemption(f.reward)

	f.player.Claim(f.reward).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePlayerLimitReached)
}

func TestFiftyPlayersRacingForOneUnitGetOneCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 20, "stock": 1})
	players := make([]*apitest.Player, 50)
	for index := range players {
		players[index] = f.campaign.NewPlayer()
		players[index].Complete(f.campaign.Drop).RequireStatus(http.StatusCreated)
	}

	actual := apitest.SendSimultaneously(50, func(index int) *apitest.Response { return players[index].Claim(f.reward) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 49}, actual)
	assert.Equal(t, 1, f.server.CountRows("redemptions"))
	f.server.RequireConsistentLedger()
}

func TestSimultaneousRetriesOfOneClaimChargeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"stock": 1})

	actual := apitest.SendSimultaneously(20, func(int) *apitest.Response { return f.player.ClaimWithKey(f.reward, "key") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, actual)
	f.server.RequireConsistentLedger()
}

func TestSimultaneousClaimsCannotOverdrawTheBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 40})

	actual := apitest.SendSimultaneously(20, func(int) *apitest.Response { return f.player.Claim(f.reward) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusUnprocessableEntity: 17}, actual)
	f.server.RequireConsistentLedger()
}

func TestSimultaneousClaimsCannotPassThePerPlayerLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 1, "perPlayerLimit": 2})

	actual := apitest.SendSimultaneously(20, func(int) *apitest.Response { return f.player.Claim(f.reward) })

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusUnprocessableEntity: 18}, actual)
}

func TestClaimTellsOtherPlayersThatTheStockChanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.campaign.NewPlayer().OpenQuietSocket()

	f.player.ClaimRedemption(f.reward)

	assert.Equal(t, &f.campaign.ID, socket.WaitForEvent(api.LiveEventTypeRewards).CampaignID)
}
