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
	"perambo.app/server/internal/clock/clocktest"
)

// newExpiringFixture returns a fixture whose player holds a code that expires in an hour.
func newExpiringFixture(t *testing.T) (fixture, api.Redemption) {
	t.Helper()
	f := newFixture(t, apitest.Object{"expiresAt": clocktest.New().Now().Add(time.Hour)})
	return f, f.player.ClaimRedemption(f.reward)
}

func TestRedemptionReadsAsExpiredBeforeItsRefund(t *testing.T) {
	t.Parallel()
	f, _ := newExpiringFixture(t)

	f.server.Clock.Advance(time.Hour)

	assert.Equal(t, api.RedemptionStatusExpired, f.player.ListRedemptions()[0].Status)
}

func TestFulfilmentChecksTheClockItself(t *testing.T) {
	t.Parallel()
	f, redemption := newExpiringFixture(t)

	f.server.Clock.Advance(time.Hour)

	f.campaign.Organizer.Fulfil(redemption.Code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeRedemptionExpired)
}

func TestExpiryRefundsThePricePaidAndRestoresTheStockOnce(t *testing.T) {
	t.Parallel()
	f, _ := newExpiringFixture(t)
	f.patchReward(apitest.Object{"cost": 500}).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Hour)

	f.server.RefundExpired()
	f.server.RefundExpired()

	assert.Equal(t, 150, f.player.GetMembership().CoinBalance)
	assert.Zero(t, f.campaign.ListRewards()[0].Claimed)
	f.server.RequireConsistentLedger()
}

func TestRedemptionIsNotRefundedBeforeItsExpiry(t *testing.T) {
	t.Parallel()
	f, _ := newExpiringFixture(t)
	f.player.ClaimRedemption(f.campaign.AddReward(apitest.Object{"cost": 30}))
	f.server.Clock.Advance(time.Hour)

	f.server.RefundExpired()

	assert.Equal(t, 120, f.player.GetMembership().CoinBalance)
}

func TestFulfilledRedemptionIsNeverRefunded(t *testing.T) {
	t.Parallel()
	f, redemption := newExpiringFixture(t)
	f.campaign.Organizer.Fulfil(redemption.Code).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Hour)

	f.server.RefundExpired()

	assert.Equal(t, 50, f.player.GetMembership().CoinBalance)
	assert.Equal(t, api.RedemptionStatusFulfilled, f.player.ListRedemptions()[0].Status)
}

func TestOneRunRefundsMoreRedemptionsThanOneBatch(t *testing.T) {
	t.Parallel()
	f, _ := newExpiringFixture(t)
	cheap := f.campaign.AddReward(apitest.Object{"cost": 1, "stock": 300, "expiresAt": f.reward.ExpiresAt})
	for _, player := range []*apitest.Player{f.campaign.NewPlayerWithCoins(201), f.campaign.NewPlayerWithCoins(1)} {
		for range player.GetMembership().CoinBalance {
			_, err := f.server.Rewards.Claim(t.Context(), player.User, cheap.ID, uuid.NewString())
			require.NoError(t, err)
		}
	}
	f.server.Clock.Advance(time.Hour)

	f.server.RefundExpired()

	assert.Zero(t, f.campaign.ListRewards()[0].Claimed)
	f.server.RequireConsistentLedger()
}

func TestRefundIsAnnouncedToThePlayer(t *testing.T) {
	t.Parallel()
	f, redemption := newExpiringFixture(t)
	socket := f.player.OpenQuietSocket()
	f.server.Clock.Advance(time.Hour)

	f.server.RefundExpired()

	actual := socket.WaitForEvent(api.LiveEventTypeRedemption)
	assert.Equal(t, &redemption.ID, actual.RedemptionID)
	assert.Equal(t, new(api.LiveEventReasonRefunded), actual.Reason)
}
