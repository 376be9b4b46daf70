package referral_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

// fixture is a live campaign with one player, who has an invitation token.
type fixture struct {
	server   *apitest.Server
	campaign *apitest.Campaign
	inviter  *apitest.Player
	// invited is the body of a join through the token.
	invited apitest.Object
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	inviter := campaign.Join(server.NewUserWithEmail(model.RolePlayer, "ana.silva@gmail.com"))
	return fixture{server, campaign, inviter, apitest.Object{"referralToken": inviter.GetReferralToken()}}
}

func (f fixture) joinInvited(email string) *apitest.Player {
	return f.campaign.Join(f.server.NewUserWithEmail(model.RolePlayer, email), f.invited)
}

func TestMembershipHasOneReusableToken(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign(apitest.Object{"slug": "derby"})
	player, body := live.NewPlayer(), apitest.Object{"campaignId": live.ID}

	first := apitest.Decode[api.Referral](player.Post("/referrals", body), http.StatusCreated)

	assert.Equal(t, apitest.PublicURL+"/c/derby?ref="+first.Token, first.URL)
	assert.Equal(t, first, apitest.Decode[api.Referral](player.Post("/referrals", body), http.StatusOK))
}

func TestInvitationNeedsAMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.NewUser(model.RolePlayer).Post("/referrals", apitest.Object{"campaignId": f.campaign.ID})

	response.RequireProblem(http.StatusForbidden, api.ErrorCodeNotAMember)
}

func TestTypedTokenFindsItsCampaignWithoutASession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := strings.ToLower(f.inviter.GetReferralToken())

	actual := apitest.Decode[api.ReferralTarget](f.server.NewClient().Get("/referrals/"+token[:4]+"-"+token[4:]), http.StatusOK)

	assert.Equal(t, f.campaign.Slug, actual.CampaignSlug)
	f.server.NewClient().Get("/referrals/ZZZZZZZZ").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInviterEarns50CoinsPerInvitee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	invitee := f.campaign.NewPlayer(f.invited)
	f.campaign.NewPlayer(f.invited)

	actual := f.inviter.GetMembership()
	assert.Equal(t, []int{100, 2}, []int{actual.CoinBalance, actual.ReferralCount})
	assert.Zero(t, invitee.GetMembership().CoinBalance)
	f.server.RequireConsistentLedger()
}

func TestOwnLinkAndExistingMembersPayNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, member := range []*apitest.Player{f.inviter, f.campaign.NewPlayer()} {
		member.Post(f.campaign.GetPath("/join"), f.invited).RequireProblem(http.StatusConflict, api.ErrorCodeAlreadyJoined)
	}

	assert.Zero(t, f.inviter.GetMembership().CoinBalance)
}

func TestMemberOfAnotherCampaignCountsAsNew(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.campaign.Join(f.server.NewLiveCampaign().NewPlayer().Client, f.invited)

	assert.Equal(t, 50, f.inviter.GetMembership().CoinBalance)
}

func TestInvalidTokenNeverBlocksTheJoin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreignToken := f.server.NewLiveCampaign().NewPlayer().GetReferralToken()

	for _, token := range []string{"", "not a token", "ZZZZZZZZ", foreignToken} {
		f.campaign.NewPlayer(apitest.Object{"referralToken": token})
	}

	assert.Zero(t, f.server.CountRows("coin_entries"))
}

func TestAliasesOfAMailboxPayNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.campaign.Join(f.server.NewUserWithEmail(model.RolePlayer, "rui@perambo.test"))

	for _, alias := range []string{"ana.silva+1@gmail.com", "a.nasilva@gmail.com", "anasilva@googlemail.com", "rui+match@perambo.test"} {
		f.joinInvited(alias)
	}

	assert.Zero(t, f.inviter.GetMembership().CoinBalance)
}

func TestDotsDistinguishMailboxesOutsideGmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.joinInvited("rui.costa@perambo.test")
	f.joinInvited("ruicosta@perambo.test")

	assert.Equal(t, 100, f.inviter.GetMembership().CoinBalance)
}

func TestRecreatedAccountPaysNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.joinInvited("rui@perambo.test").Delete("/me").RequireStatus(http.StatusNoContent)

	f.joinInvited("rui@perambo.test")

	assert.Equal(t, 50, f.inviter.GetMembership().CoinBalance)
	f.server.RequireConsistentLedger()
}

func TestBlockedInviterEarnsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviter.Block()

	f.campaign.NewPlayer(f.invited)

	assert.Zero(t, f.inviter.GetMembership().CoinBalance)
}

func TestSimultaneousJoinsOfOneInviteePayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	invitee := f.server.NewUser(model.RolePlayer)

	actual := apitest.SendSimultaneously(20, func(int) *apitest.Response { return invitee.Post(f.campaign.GetPath("/join"), f.invited) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, actual)
	assert.Equal(t, 50, f.inviter.GetMembership().CoinBalance)
}

func TestInviterIsToldThatAFriendJoined(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.inviter.OpenQuietSocket()

	f.campaign.NewPlayer(f.invited)

	assert.Equal(t, new(api.LiveEventReasonFriendJoined), socket.WaitForEvent(api.LiveEventTypeBalance).Reason)
}

// buildMomentBody uploads a photo as owner, and returns the body that shares it.
func (f fixture) buildMomentBody(owner *apitest.Player) apitest.Object {
	upload := owner.Upload("/media", map[string]string{"purpose": "moment"}, "moment.png", f.server.EncodePixel())
	return apitest.Object{"campaignId": f.campaign.ID, "momentPhotoUrl": apitest.Decode[api.Media](upload, http.StatusCreated).URL}
}

func TestSharedMomentIsRecordedOnceAndPaysNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.buildMomentBody(f.inviter)

	f.inviter.Post("/referrals", body).RequireStatus(http.StatusOK)
	f.inviter.Post("/referrals", body).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.server.CountRows("referrals"))
	assert.Zero(t, f.inviter.GetMembership().CoinBalance)
}

func TestPhotoOfAnotherPlayerCannotBeShared(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.inviter.Post("/referrals", f.buildMomentBody(f.campaign.NewPlayer())).RequireFieldError("momentPhotoUrl", api.FieldErrorCodeUnknownMedia)
}

func TestMailboxHashesAreKeptUntilThePrizesClose(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.campaign.End()

	f.server.Clock.Advance(model.PrizePeriod - time.Second)
	require.NoError(t, f.server.RunJob("purge-referral-hashes"))
	assert.Equal(t, 1, f.server.CountRows("referral_hashes"))
	f.server.Clock.Advance(time.Second)
	require.NoError(t, f.server.RunJob("purge-referral-hashes"))
	assert.Zero(t, f.server.CountRows("referral_hashes"))
}

func TestMailboxHashesOfTheDemoAreKeptForSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	demo := server.InstallDemo()
	demo.NewPlayer()
	server.Clock.Advance(model.PrizePeriod)
	demo.NewPlayer()

	require.NoError(t, server.RunJob("purge-referral-hashes"))

	assert.Equal(t, 1, server.CountRows("referral_hashes"))
}
