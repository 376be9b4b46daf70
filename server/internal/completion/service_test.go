package completion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

type fixture struct {
	server   *apitest.Server
	campaign *apitest.Campaign
	player   *apitest.Player
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	return fixture{server, campaign, campaign.NewPlayer()}
}

// buildPositionAt returns the fields of a position distanceM east of the fixture's drops.
func buildPositionAt(distanceM float64) apitest.Object {
	point := geo.ComputeDestination(apitest.Center, 90, distanceM)
	return apitest.Object{"lat": point.Lat, "lng": point.Lng}
}

func TestCollectiblePaysItsCoinsAndShowsAsDone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.CompletionResult](f.player.Complete(f.campaign.Drop), http.StatusCreated)

	assert.Equal(t, api.CompletionResult{CoinsAwarded: 20, CoinBalance: 20, Source: api.CompletionSourceOnline}, actual)
	assert.True(t, f.player.ListDrops()[0].Completed)
	f.server.RequireConsistentLedger()
}

func TestRepeatReturnsTheOriginalAwardAndTheCurrentBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.Complete(f.campaign.Drop).RequireStatus(http.StatusCreated)
	f.player.Complete(f.campaign.AddDrop(apitest.Object{"coins": 5})).RequireStatus(http.StatusCreated)
	f.campaign.PatchDrop(f.campaign.Drop, apitest.Object{"coins": 500}).RequireStatus(http.StatusOK)

	actual := apitest.DecodeDuplicate[api.CompletionResult](f.player.Complete(f.campaign.Drop), api.ErrorCodeAlreadyCompleted)

	assert.Equal(t, api.CompletionResult{CoinsAwarded: 20, CoinBalance: 25, Source: api.CompletionSourceOnline}, actual)
}

func TestFiftySimultaneousCompletionsPayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.SendSimultaneously(50, func(int) *apitest.Response { return f.player.Complete(f.campaign.Drop) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 49}, actual)
	assert.Equal(t, 20, f.player.GetMembership().CoinBalance)
	f.server.RequireConsistentLedger()
}

func TestSimultaneousCompletionsOfDifferentDropsAllPay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	drops := make([]api.Drop, 10)
	for index := range drops {
		drops[index] = f.campaign.AddDrop()
	}

	apitest.SendSimultaneously(len(drops), func(index int) *apitest.Response { return f.player.Complete(drops[index]) })

	assert.Equal(t, 200, f.player.GetMembership().CoinBalance)
	f.server.RequireConsistentLedger()
}

func TestPositionAtTheLimitsOfRangeAndAccuracyIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.player.Complete(f.campaign.Drop, buildPositionAt(39.99), apitest.Object{"accuracyM": 50}).RequireStatus(http.StatusCreated)
}

func TestUnusablePositionIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for expectedCode, override := range map[api.ErrorCode]apitest.Object{
		api.ErrorCodeOutOfRange:         buildPositionAt(40.01),
		api.ErrorCodeLocationInaccurate: {"accuracyM": 50.1},
		api.ErrorCodeLocationMocked:     {"mocked": true},
	} {
		f.player.Complete(f.campaign.Drop, override).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
	assert.Zero(t, f.server.CountRows("completions"))
}

func TestMomentCompletesForNoCoins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	moment := f.campaign.AddDrop(apitest.Object{"kind": "moment"})

	actual := apitest.Decode[api.CompletionResult](f.player.Complete(moment), http.StatusCreated)

	assert.Zero(t, actual.CoinsAwarded)
	assert.Equal(t, 1, f.player.GetMembership().CompletedDropCount)
	f.server.RequireConsistentLedger()
}

func TestCompletionNeedsAMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.NewUser(model.RolePlayer).Complete(f.campaign.Drop).RequireProblem(http.StatusForbidden, api.ErrorCodeNotAMember)
}

func TestDropOfADraftIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.player.Complete(f.server.NewDraft().AddDrop()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCompletionWaitsForTheStart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upcoming := server.NewLiveCampaign(apitest.Object{"startsAt": server.Clock.Now().Add(time.Hour)})
	player := upcoming.NewPlayer()

	player.Complete(upcoming.Drop).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotStarted)
	server.Clock.Advance(time.Hour)
	player.Complete(upcoming.Drop).RequireStatus(http.StatusCreated)
}

func TestCompletionStopsAtTheEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.server.Clock.Advance(apitest.CampaignDuration)

	f.player.Complete(f.campaign.Drop).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignEnded)
}

func TestOnlineCompletionCannotBeBackdatedPastAPause(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	beforePause := f.advanceClock(time.Minute)
	f.setDropActive(false)

	response := f.player.Complete(f.campaign.Drop, apitest.Object{"completedAt": beforePause})

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDropInactive)
}

func TestCompletionAnnouncesTheBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.player.OpenQuietSocket()

	f.player.Complete(f.campaign.Drop).RequireStatus(http.StatusCreated)

	assert.Equal(t, &f.campaign.ID, socket.WaitForEvent(api.LiveEventTypeBalance).CampaignID)
}
