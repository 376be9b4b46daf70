package deletion_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/identity/identitytest"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

const email = "zulmira@fans.test"

func deleteAccount(client *apitest.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

func signInWithApple(server *apitest.Server, issuer *identitytest.Server) *apitest.Client {
	nonce := apitest.Decode[api.AuthNonce](server.NewClient().Post("/auth/nonce", nil), http.StatusCreated).Nonce
	token := issuer.SignIDToken(issuer.NewClaims(email, fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))))
	response := server.NewClient().Post("/auth/apple", apitest.Object{"identityToken": token, "authorizationCode": "code", "nonce": nonce})
	return server.NewClient().WithToken(apitest.Decode[api.Session](response, http.StatusOK).Token)
}

func TestDeletionRevokesEverySessionAndSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.NewUserWithEmail(model.RolePlayer, email), server.NewUserWithEmail(model.RolePlayer, email)
	socket := tablet.OpenSocket()

	deleteAccount(phone)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestDeletionReturnsPendingPrizesToStockButNotFulfilledOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	player, reward := campaign.NewPlayerWithCoins(200), campaign.AddReward()
	player.ClaimRedemption(reward)
	campaign.Organizer.Fulfil(player.ClaimRedemption(reward).Code).RequireStatus(http.StatusOK)

	deleteAccount(player.Client)

	assert.Equal(t, 1, campaign.ListRewards()[0].Claimed)
	server.RequireConsistentLedger()
}

func TestInviterKeepsTheCoinsOfADeletedInvitee(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	inviter := campaign.NewPlayer()
	invitee := campaign.NewPlayer(apitest.Object{"referralToken": inviter.GetReferralToken()})

	deleteAccount(invitee.Client)

	assert.Equal(t, model.ReferralCoins, inviter.GetMembership().CoinBalance)
}

func TestCampaignsOfADeletedOrganizerPassToTheBuiltInAdmin(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	player := campaign.NewPlayer()

	deleteAccount(campaign.Organizer)

	assert.Equal(t, model.BuiltInAdminID, player.GetMembership().Campaign.OwnerID)
	player.Complete(campaign.Drop).RequireStatus(http.StatusCreated)
}

func TestAddressOfADeletedAccountStartsAfresh(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted := server.NewLiveCampaign().Join(server.NewUserWithEmail(model.RolePlayer, email))
	deleteAccount(deleted.Client)

	recreated := server.NewUserWithEmail(model.RolePlayer, email)

	assert.NotEqual(t, deleted.User.ID, recreated.User.ID)
	assert.Empty(t, apitest.Decode[api.MembershipList](recreated.Get("/me/memberships"), http.StatusOK).Items)
}

func TestAppleTokenOfALiveAccountIsNotRevoked(t *testing.T) {
	t.Parallel()
	issuer := identitytest.Start(t)
	server := apitest.NewServer(t, apitest.WithProviders(issuer.Providers))
	signInWithApple(server, issuer)

	require.NoError(t, server.RunJob("revoke-apple-grants"))

	assert.Empty(t, issuer.ListForms("/revoke"))
}

func TestAppleTokenIsRevokedOnceAppleAnswers(t *testing.T) {
	t.Parallel()
	issuer := identitytest.Start(t)
	server := apitest.NewServer(t, apitest.WithProviders(issuer.Providers))
	client := signInWithApple(server, issuer)
	issuer.IsFailing.Store(true)
	deleteAccount(client)
	require.Error(t, server.RunJob("revoke-apple-grants"))

	issuer.IsFailing.Store(false)
	require.NoError(t, server.RunJob("revoke-apple-grants"))

	revocations := issuer.ListForms("/revoke")
	require.Len(t, revocations, 1)
	assert.Equal(t, identitytest.RefreshToken, revocations[0].Get("token"))
	assert.Zero(t, server.CountRows("apple_grants"))
}
