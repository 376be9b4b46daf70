package reward_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/reward"
)

func TestFulfilmentShowsOnThePlayersTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code

	f.campaign.Organizer.Fulfil(code).RequireStatus(http.StatusOK)

	actual := f.player.ListRedemptions()[0]
	assert.Equal(t, api.RedemptionStatusFulfilled, actual.Status)
	assert.Equal(t, new(f.server.Clock.Now()), actual.FulfilledAt)
	assert.Nil(t, actual.Desk)
}

func TestStaffAndAdminsMayFulfil(t *testing.T) {
	t.Parallel()
	f := newFixture(t, apitest.Object{"cost": 10})

	for _, desk := range []*apitest.Client{f.campaign.NewStaffMember(), f.server.NewUser(model.RoleAdmin)} {
		desk.Fulfil(f.player.ClaimRedemption(f.reward).Code).RequireStatus(http.StatusOK)
	}
}

func TestTypedCodeIgnoresCaseSeparatorsAndLookalikes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.player.ClaimRedemption(f.reward)
	require.NoError(t, f.server.DB.Exec("UPDATE redemptions SET code = '0A11B2C3'").Error)

	f.campaign.Organizer.Fulfil("oaIl%20-b2c3").RequireStatus(http.StatusOK)
}

func TestRepeatedFulfilmentSaysWhoAndWhen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code
	f.campaign.Organizer.Fulfil(code).RequireStatus(http.StatusOK)
	expectedTime := f.server.Clock.Now()
	f.server.Clock.Advance(time.Hour)

	actual := apitest.DecodeDuplicate[api.Redemption](f.campaign.NewStaffMember().Fulfil(code), api.ErrorCodeAlreadyFulfilled)

	assert.Equal(t, &expectedTime, actual.FulfilledAt)
	assert.Equal(t, &api.DeskDetails{
		PlayerName:      f.player.User.DisplayName,
		FulfilledByID:   &f.campaign.Organizer.User.ID,
		FulfilledByName: &f.campaign.Organizer.User.DisplayName,
		UndoableUntil:   new(expectedTime.Add(2 * time.Minute)),
	}, actual.Desk)
}

func TestSimultaneousFulfilmentsSucceedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code

	actual := apitest.SendSimultaneously(10, func(int) *apitest.Response { return f.campaign.Organizer.Fulfil(code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, actual)
}

func TestForeignCodeReadsLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code
	other := f.server.NewLiveCampaign()

	for _, outsider := range []*apitest.Client{other.Organizer, other.NewStaffMember(), f.player.Client} {
		expected := outsider.Fulfil("ZZZZZZZZ").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		assert.Equal(t, expected, apitest.Decode[api.Problem](outsider.Fulfil(code), http.StatusNotFound))
		assert.Equal(t, expected, apitest.Decode[api.Problem](outsider.UndoFulfilment(code), http.StatusNotFound))
	}
}

func TestOnlyMissesCountTowardsTheRateLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code
	desk := f.campaign.Organizer
	desk.Fulfil(code).RequireStatus(http.StatusOK)

	for range reward.MissLimit.MaxCount {
		desk.Fulfil(code).RequireStatus(http.StatusConflict)
		desk.Fulfil("ZZZZZZZZ").RequireStatus(http.StatusNotFound)
	}

	desk.Fulfil("ZZZZZZZZ").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestDeskSeesAFlagUntilItIsDismissed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.player.ClaimRedemption(f.reward).Code
	flag := model.PlayerFlag{ID: uuid.New(), MembershipID: f.player.MembershipID, Kind: model.FlagReferralBurst}
	require.NoError(t, f.server.DB.Create(&flag).Error)

	assert.True(t, apitest.Decode[api.Redemption](f.campaign.Organizer.Fulfil(code), http.StatusOK).Desk.IsPlayerFlagged)
	require.NoError(t, f.server.DB.Model(&flag).Update("dismissed_at", f.server.Clock.Now()).Error)
	assert.False(t, apitest.Decode[api.Redemption](f.campaign.Organizer.UndoFulfilment(code), http.StatusOK).Desk.IsPlayerFlagged)
}

func TestFulfilmentIsAnnouncedToThePlayer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	redemption := f.player.ClaimRedemption(f.reward)
	socket := f.player.OpenQuietSocket()

	f.campaign.Organizer.Fulfil(redemption.Code).RequireStatus(http.StatusOK)

	actual := socket.WaitForEvent(api.LiveEventTypeRedemption)
	assert.Equal(t, &redemption.ID, actual.RedemptionID)
	assert.Equal(t, new(api.LiveEventReasonFulfilled), actual.Reason)
}

// fulfilNewRedemption returns the code of a redemption that the organizer has just fulfilled.
func (f fixture) fulfilNewRedemption() string {
	code := f.player.ClaimRedemption(f.reward).Code
	f.campaign.Organizer.Fulfil(code).RequireStatus(http.StatusOK)
	return code
}

func TestUndoWithinTwoMinutesMakesTheCodeUsableAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.fulfilNewRedemption()
	f.server.Clock.Advance(2 * time.Minute)

	actual := apitest.Decode[api.Redemption](f.campaign.Organizer.UndoFulfilment(code), http.StatusOK)

	assert.Equal(t, api.RedemptionStatusPending, actual.Status)
	f.campaign.Organizer.Fulfil(code).RequireStatus(http.StatusOK)
}

func TestUndoAfterTwoMinutesIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.fulfilNewRedemption()

	f.server.Clock.Advance(2*time.Minute + time.Second)

	f.campaign.Organizer.UndoFulfilment(code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUndoExpired)
}

func TestUndoNeedsAFulfilment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.campaign.Organizer.UndoFulfilment(f.player.ClaimRedemption(f.reward).Code)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNotFulfilled)
}

func TestUndoForABlockedPlayerReturnsTheUnitToStock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.fulfilNewRedemption()
	f.player.Block()

	actual := apitest.Decode[api.Redemption](f.campaign.Organizer.UndoFulfilment(code), http.StatusOK)
	f.server.RefundExpired()

	assert.Equal(t, api.RedemptionStatusExpired, actual.Status)
	assert.Zero(t, f.campaign.ListRewards()[0].Claimed)
}
