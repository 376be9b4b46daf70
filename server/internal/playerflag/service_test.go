package playerflag_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/geo"
)

type fixture struct {
	*apitest.Campaign
	t      *testing.T
	server *apitest.Server
	player *apitest.Player
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	return fixture{Campaign: campaign, t: t, server: server, player: campaign.NewPlayer()}
}

// completeDropAt completes a new drop that lies distanceM north of the center.
func (f fixture) completeDropAt(distanceM float64, overrides ...apitest.Object) {
	point := geo.ComputeDestination(apitest.Center, 0, distanceM)
	f.player.Complete(f.AddDrop(apitest.Object{"lat": point.Lat, "lng": point.Lng}), overrides...).RequireStatus(http.StatusCreated)
}

func (f fixture) travel(distanceM float64, duration time.Duration, overrides ...apitest.Object) {
	f.completeDropAt(0, overrides...)
	f.server.Clock.Advance(duration)
	f.completeDropAt(distanceM, overrides...)
}

func (f fixture) inviteFiveFriends(interval time.Duration) []*apitest.Player {
	token := f.player.GetReferralToken()
	friends := make([]*apitest.Player, 5)
	for index := range friends {
		friends[index] = f.NewPlayer(apitest.Object{"referralToken": token})
		f.server.Clock.Advance(interval)
	}
	return friends
}

func (f fixture) scanAfter(delay time.Duration) []api.PlayerFlag {
	f.t.Helper()
	f.server.Clock.Advance(delay)
	require.NoError(f.t, f.server.RunJob("scan-for-player-flags"))
	return apitest.Decode[api.PlayerFlagList](f.Organizer.Get(f.GetOrganizerPath("/flags")), http.StatusOK).Items
}

func (f fixture) dismiss(flags []api.PlayerFlag) {
	f.t.Helper()
	require.Len(f.t, flags, 1)
	f.Organizer.Post("/organizer/flags/"+flags[0].ID.String()+"/dismiss", nil).RequireStatus(http.StatusNoContent)
}

func TestScanFlagsImpossibleTravelWithItsEvidence(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(1500, 20*time.Second)

	flags := hunt.scanAfter(0)

	require.Len(t, flags, 1)
	assert.Equal(t, api.PlayerFlagKindImpossibleTravel, flags[0].Kind)
	assert.InDelta(t, 1500, *flags[0].DistanceM, 0.01)
	assert.InDelta(t, 20, *flags[0].DurationS, 0.01)
	assert.Equal(t, hunt.player.User.DisplayName, flags[0].PlayerName)
	assert.Equal(t, 40, flags[0].CoinBalance)
}

func TestScanAcceptsTravelByCar(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(1500, time.Minute)

	assert.Empty(t, hunt.scanAfter(0))
}

func TestScanAllowsForGPSAccuracy(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(420, 0, apitest.Object{"accuracyM": 50})

	assert.Empty(t, hunt.scanAfter(0))
}

func TestScanJudgesAQueuedCompletionByItsOwnTime(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.completeDropAt(0)
	completedAt := hunt.server.Clock.Now().Add(5 * time.Second)
	require.Empty(t, hunt.scanAfter(3*time.Hour))

	hunt.completeDropAt(1500, apitest.Object{"source": "queued", "completedAt": completedAt})

	assert.Len(t, hunt.scanAfter(time.Minute), 1)
}

func TestADismissedFlagStaysClosedWhileThePlayerPlaysFairly(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(1500, time.Second)
	hunt.dismiss(hunt.scanAfter(0))
	hunt.server.Clock.Advance(time.Hour)
	hunt.completeDropAt(0)

	assert.Empty(t, hunt.scanAfter(0))
}

func TestNewEvidenceReopensADismissedFlag(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(1500, time.Second)
	hunt.dismiss(hunt.scanAfter(0))
	hunt.server.Clock.Advance(time.Hour)
	hunt.travel(1500, time.Second)

	assert.Len(t, hunt.scanAfter(0), 1)
}

func TestBlockingAFlaggedPlayerReturnsTheirPendingPrizes(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.travel(1500, time.Second)
	hunt.player.ClaimRedemption(hunt.AddReward(apitest.Object{"cost": 40}))
	flag := hunt.scanAfter(0)[0]
	require.Equal(t, 1, flag.PendingRedemptionCount)

	hunt.Organizer.Post("/organizer/flags/"+flag.ID.String()+"/block", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, hunt.scanAfter(0)[0].IsBlocked)
	assert.Zero(t, hunt.ListRewards()[0].Claimed)
}

func TestScanFlagsABurstOfInviteesOnceTheyHaveStayedIdle(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.inviteFiveFriends(time.Minute)
	require.Empty(t, hunt.scanAfter(time.Hour))

	flags := hunt.scanAfter(time.Hour)

	require.Len(t, flags, 1)
	assert.Equal(t, api.PlayerFlagKindReferralBurst, flags[0].Kind)
	assert.Equal(t, 5, *flags[0].IdleInviteeCount)
}

func TestScanDoesNotCountInviteesWhoPlay(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.inviteFiveFriends(time.Minute)[0].Complete(hunt.Drop).RequireStatus(http.StatusCreated)

	assert.Empty(t, hunt.scanAfter(3*time.Hour))
}

func TestScanAcceptsInviteesSpreadOverTime(t *testing.T) {
	t.Parallel()
	hunt := newFixture(t)
	hunt.inviteFiveFriends(30 * time.Minute)

	assert.Empty(t, hunt.scanAfter(3*time.Hour))
}

func TestScanWaitsForTheStartBeforeInviteesCountAsIdle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign(apitest.Object{"startsAt": server.Clock.Now().Add(24 * time.Hour)})
	hunt := fixture{Campaign: campaign, t: t, server: server, player: campaign.NewPlayer()}
	hunt.inviteFiveFriends(0)

	assert.Empty(t, hunt.scanAfter(25*time.Hour))
	assert.Len(t, hunt.scanAfter(2*time.Hour), 1)
}

func TestOverviewDoesNotCountTheFlagOfADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.travel(1500, time.Second)
	require.Len(t, f.scanAfter(time.Minute), 1)

	f.player.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, apitest.Decode[api.Overview](f.Organizer.Get(f.GetOrganizerPath("/overview")), http.StatusOK).FlaggedPlayerCount)
}
