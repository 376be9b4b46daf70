package ledger_test

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/completion"
	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/model"
)

// machine holds the state that the rules predict for one campaign.
type machine struct {
	server      *apitest.Server
	campaign    *apitest.Campaign
	drops       []api.Drop
	rewards     []*api.Reward
	players     []*expectedPlayer
	redemptions []*expectedRedemption
}

type expectedPlayer struct {
	user                 model.User
	membershipID         uuid.UUID
	referralToken        string
	balance              int
	completedDropIDs     []uuid.UUID
	isBlocked, isDeleted bool
}

func (p *expectedPlayer) isActive() bool { return !p.isBlocked && !p.isDeleted }

type expectedRedemption struct {
	code, key              string
	holder                 *expectedPlayer
	reward                 *api.Reward
	status                 model.RedemptionStatus
	expiresAt, fulfilledAt time.Time
}

// newMachine returns a campaign with three players, of whom one has claimed a reward.
func newMachine(t *rapid.T, server *apitest.Server) *machine {
	m := &machine{server: server, campaign: server.NewLiveCampaign()}
	m.drops = []api.Drop{m.campaign.AddDrop(apitest.Object{"coins": 70}), m.campaign.Drop}
	m.rewards = []*api.Reward{
		new(m.campaign.AddReward(apitest.Object{"cost": 30, "stock": 3, "expiresAt": m.getTime().Add(6 * time.Minute)})),
		new(m.campaign.AddReward(apitest.Object{"cost": 45, "stock": 2})),
	}
	for range 3 {
		m.complete(t, m.join(t, &expectedPlayer{}), m.drops[0])
	}
	m.Claim(t)
	return m
}

func (m *machine) getTime() time.Time { return m.server.Clock.Now() }

func (m *machine) join(t *rapid.T, inviter *expectedPlayer) *expectedPlayer {
	user := m.server.NewUser(model.RolePlayer).User
	joined, err := m.server.Memberships.Join(t.Context(), user, m.campaign.ID, membership.JoinRequest{ReferralToken: inviter.referralToken})
	require.NoError(t, err)
	invitation, err := m.server.Referrals.Invite(t.Context(), user, m.campaign.ID, "")
	require.NoError(t, err)

	if inviter.isActive() {
		inviter.balance += 50
	}
	player := &expectedPlayer{user: user, membershipID: joined.ID, referralToken: invitation.Token}
	m.players = append(m.players, player)
	return player
}

func (m *machine) complete(t *rapid.T, player *expectedPlayer, drop api.Drop) {
	request := completion.Request{Position: apitest.Center, Source: model.SourceOnline}

	_, err := m.server.Completions.Complete(t.Context(), player.user, drop.ID, request)

	isAllowed := player.isActive() && !slices.Contains(player.completedDropIDs, drop.ID)
	requireOutcome(t, isAllowed, err)
	if isAllowed {
		player.balance += drop.Coins
		player.completedDropIDs = append(player.completedDropIDs, drop.ID)
	}
}

func (m *machine) drawRedemption(t *rapid.T) *expectedRedemption {
	return rapid.SampledFrom(m.redemptions).Draw(t, "redemption")
}

func (m *machine) refundPending(isDue func(*expectedRedemption) bool) {
	for _, redemption := range m.redemptions {
		if redemption.status == model.RedemptionPending && isDue(redemption) {
			redemption.status = model.RedemptionExpired
			redemption.holder.balance += redemption.reward.Cost
			redemption.reward.Claimed--
		}
	}
}

// requireOutcome accepts a refusal only as a typed error, never as a database failure.
func requireOutcome(t *rapid.T, isAllowed bool, err error) {
	if isAllowed {
		require.NoError(t, err)
		return
	}
	require.NotEmpty(t, apperror.GetCode(err), "expected a refusal, actual %v", err)
}
