package ledger_test

import (
	"flag"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// TestMain makes the property test repeatable and quick. Flags on the command line override it.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "20", "rapid.steps": "60", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

func TestRandomSequencesAgreeWithAnInMemoryLedger(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	rapid.Check(t, func(t *rapid.T) {
		machine := newMachine(t, server)

		t.Repeat(rapid.StateMachineActions(machine))

		discrepancies, err := ledger.Verify(t.Context(), server.DB)
		require.NoError(t, err)
		require.Empty(t, discrepancies)
	})
}

// Each exported method of machine is one action: it calls a service, and applies the same rule to
// the expected state.

func (m *machine) Join(t *rapid.T) {
	m.join(t, rapid.SampledFrom(m.players).Draw(t, "inviter"))
}

func (m *machine) Complete(t *rapid.T) {
	m.complete(t, rapid.SampledFrom(m.players).Draw(t, "player"), rapid.SampledFrom(m.drops).Draw(t, "drop"))
}

func (m *machine) Claim(t *rapid.T) {
	player, reward := rapid.SampledFrom(m.players).Draw(t, "player"), rapid.SampledFrom(m.rewards).Draw(t, "reward")
	key := uuid.NewString()

	result, err := m.server.Rewards.Claim(t.Context(), player.user, reward.ID, key)

	isAllowed := player.isActive() && player.balance >= reward.Cost && reward.Claimed < reward.Stock && m.getTime().Before(reward.ExpiresAt)
	requireOutcome(t, isAllowed, err)
	if isAllowed {
		player.balance -= reward.Cost
		reward.Claimed++
		m.redemptions = append(m.redemptions, &expectedRedemption{
			code: result.Ticket.Code, key: key, holder: player, reward: reward, status: model.RedemptionPending, expiresAt: reward.ExpiresAt,
		})
	}
}

func (m *machine) RetryClaim(t *rapid.T) {
	redemption := m.drawRedemption(t)

	_, err := m.server.Rewards.Claim(t.Context(), redemption.holder.user, redemption.reward.ID, redemption.key)

	requireOutcome(t, false, err)
	require.Equal(t, !redemption.holder.isDeleted, apperror.GetCode(err) == "already_claimed")
}

func (m *machine) Fulfil(t *rapid.T) {
	redemption := m.drawRedemption(t)

	_, err := m.server.Rewards.Fulfil(t.Context(), m.campaign.Organizer.User, redemption.code)

	isAllowed := redemption.status == model.RedemptionPending && m.getTime().Before(redemption.expiresAt)
	requireOutcome(t, isAllowed, err)
	if isAllowed {
		redemption.status, redemption.fulfilledAt = model.RedemptionFulfilled, m.getTime()
	}
}

func (m *machine) Undo(t *rapid.T) {
	redemption := m.drawRedemption(t)

	_, err := m.server.Rewards.Undo(t.Context(), m.campaign.Organizer.User, redemption.code)

	isAllowed := redemption.status == model.RedemptionFulfilled && m.getTime().Sub(redemption.fulfilledAt) <= 2*time.Minute
	requireOutcome(t, isAllowed, err)
	if isAllowed {
		redemption.status = model.RedemptionPending
		if !redemption.holder.isActive() {
			redemption.expiresAt = m.getTime()
		}
	}
}

func (m *machine) AdvanceClock(t *rapid.T) {
	m.server.Clock.Advance(time.Duration(rapid.IntRange(1, 3).Draw(t, "minuteCount")) * time.Minute)
}

func (m *machine) RefundExpired(t *rapid.T) {
	require.NoError(t, m.server.Rewards.RefundExpired(t.Context()))

	m.refundPending(func(redemption *expectedRedemption) bool { return !m.getTime().Before(redemption.expiresAt) })
}

// BlockOrDelete is one action, so that players leave no faster than they join.
func (m *machine) BlockOrDelete(t *rapid.T) {
	player := rapid.SampledFrom(m.players).Draw(t, "player")
	if rapid.Bool().Draw(t, "isDeletion") && !player.isDeleted {
		require.NoError(t, m.server.Deletion.DeleteUser(t.Context(), player.user))
		player.isDeleted = true
	} else {
		require.NoError(t, m.server.Memberships.Block(t.Context(), m.campaign.Organizer.User, player.membershipID))
		player.isBlocked = true
	}

	m.refundPending(func(redemption *expectedRedemption) bool { return redemption.holder == player })
}

// Check runs after every action.
func (m *machine) Check(t *rapid.T) {
	var expectedBalances, actualBalances, expectedClaimed, actualClaimed []int
	for _, player := range m.players {
		expectedBalances = append(expectedBalances, player.balance)
	}
	for _, reward := range m.rewards {
		expectedClaimed = append(expectedClaimed, reward.Claimed)
	}
	inCampaign := m.server.DB.Where("campaign_id = ?", m.campaign.ID).Order("id").WithContext(t.Context())
	require.NoError(t, inCampaign.Table("memberships").Pluck("coin_balance", &actualBalances).Error)
	require.NoError(t, inCampaign.Table("rewards").Pluck("claimed", &actualClaimed).Error)
	require.Equal(t, expectedBalances, actualBalances)
	require.Equal(t, expectedClaimed, actualClaimed)
}
