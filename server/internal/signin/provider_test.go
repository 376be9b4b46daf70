package signin_test

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/identity/identitytest"
	"perambo.app/server/internal/model"
)

type providerFixture struct {
	*apitest.Server
	issuer *identitytest.Server
}

func newProviderFixture(t *testing.T) providerFixture {
	t.Helper()
	issuer := identitytest.Start(t)
	return providerFixture{Server: apitest.NewServer(t, apitest.WithProviders(issuer.Providers)), issuer: issuer}
}

func createNonce(server *apitest.Server) string {
	return apitest.Decode[api.AuthNonce](server.NewClient().Post("/auth/nonce", nil), http.StatusCreated).Nonce
}

// buildRequest returns the body that the app would send after a sign-in whose token has the overrides.
func (f providerFixture) buildRequest(provider string, overrides identitytest.Claims) apitest.Object {
	nonce := createNonce(f.Server)
	claims := f.issuer.NewClaims(email, nonce)
	if provider == "apple" {
		claims["nonce"] = fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
	}
	maps.Copy(claims, overrides)
	token := f.issuer.SignIDToken(claims)
	if provider == "apple" {
		return apitest.Object{"identityToken": token, "authorizationCode": "code", "nonce": nonce}
	}
	return apitest.Object{
		"code": token, "codeVerifier": "verifier", "clientId": identitytest.ClientID, "redirectUri": "app:/oauth", "nonce": nonce,
	}
}

func (f providerFixture) send(provider string, body apitest.Object) *apitest.Response {
	return f.NewClient().Post("/auth/"+provider, body)
}

func (f providerFixture) signIn(provider string, overrides identitytest.Claims) *apitest.Response {
	return f.send(provider, f.buildRequest(provider, overrides))
}

func runForEachProvider(t *testing.T, test func(t *testing.T, fixture providerFixture, provider string)) {
	t.Helper()
	for _, provider := range []string{"google", "apple"} {
		t.Run(provider, func(t *testing.T) {
			t.Parallel()
			test(t, newProviderFixture(t), provider)
		})
	}
}

func decodeUser(response *apitest.Response) api.User {
	return apitest.Decode[api.Session](response, http.StatusOK).User
}

func TestProviderSignInCreatesAPlayer(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, fixture providerFixture, provider string) {
		actual := decodeUser(fixture.signIn(provider, nil))

		assert.Equal(t, email, actual.Email)
		assert.Equal(t, api.RolePlayer, actual.Role)
	})
}

func TestTokenWithAWrongClaimIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, fixture providerFixture, provider string) {
		for claim, value := range (identitytest.Claims{
			"aud":   "another.app",
			"iss":   "https://another-issuer.test",
			"nonce": "another-nonce",
			"exp":   fixture.Clock.Now().Add(-time.Minute).Unix(),
			"sub":   "",
		}) {
			t.Log("claim:", claim)
			fixture.signIn(provider, identitytest.Claims{claim: value}).
				RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdentityRejected)
		}
		assert.Zero(t, fixture.CountRows("sessions"))
	})
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, fixture providerFixture, provider string) {
		forger := providerFixture{Server: fixture.Server, issuer: identitytest.Start(t)}

		response := forger.signIn(provider, identitytest.Claims{"iss": fixture.issuer.URL})

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdentityRejected)
	})
}

func TestNonceWorksOnce(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, fixture providerFixture, provider string) {
		body := fixture.buildRequest(provider, nil)
		fixture.send(provider, body).RequireStatus(http.StatusOK)

		fixture.send(provider, body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdentityRejected)
	})
}

func TestNonceExpires(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	body := fixture.buildRequest("google", nil)

	fixture.Clock.Advance(15 * time.Minute)

	fixture.send("google", body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdentityRejected)
}

func TestUnverifiedAddressDoesNotOpenItsAccount(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, fixture providerFixture, provider string) {
		fixture.NewUserWithEmail(model.RoleAdmin, email)

		for _, value := range []any{false, "false", nil} {
			fixture.signIn(provider, identitytest.Claims{"email_verified": value}).
				RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeEmailNotVerified)
		}
	})
}

func TestIdentitiesWithAnEqualVerifiedAddressShareOneUser(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)

	byEmail := decodeUser(verifyCode(fixture.Server, receiveMail(fixture.Server).Code))
	byGoogle := decodeUser(fixture.signIn("google", identitytest.Claims{"email": " ANA@Fans.test"}))
	byApple := decodeUser(fixture.signIn("apple", identitytest.Claims{"email_verified": "true"}))

	assert.Equal(t, byEmail.ID, byGoogle.ID)
	assert.Equal(t, byEmail.ID, byApple.ID)
}

func TestKnownIdentityKeepsItsUserWhenItsAddressChanges(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	expected := decodeUser(fixture.signIn("google", nil))

	actual := decodeUser(fixture.signIn("google", identitytest.Claims{"email": "renamed@fans.test"}))

	assert.Equal(t, expected, actual)
}

func TestGoogleSuppliesTheDisplayName(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)

	assert.Equal(t, "Ana Lima", decodeUser(fixture.signIn("google", identitytest.Claims{"name": "Ana Lima"})).DisplayName)
}

func TestAppleKeepsTheNameOfTheFirstSignIn(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	first := fixture.buildRequest("apple", nil)
	first["displayName"] = "Ana Lima"
	fixture.send("apple", first).RequireStatus(http.StatusOK)

	assert.Equal(t, "Ana Lima", decodeUser(fixture.signIn("apple", nil)).DisplayName)
}

func TestGoogleRefusesAnUnlistedClientID(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	body := fixture.buildRequest("google", nil)
	body["clientId"] = "another.app"

	fixture.send("google", body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIdentityRejected)
}

func TestAppleOnAndroidExchangesItsCodeAsTheServicesID(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)

	fixture.signIn("apple", identitytest.Claims{"aud": identitytest.AppleServicesID}).RequireStatus(http.StatusOK)

	forms := fixture.issuer.ListForms("/token")
	require.Len(t, forms, 1)
	assert.Equal(t, identitytest.AppleServicesID, forms[0].Get("client_id"))
	assert.Equal(t, identitytest.AppleRedirectURI, forms[0].Get("redirect_uri"))
}

func TestFailingProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, fixture providerFixture, provider string) {
		fixture.issuer.IsFailing.Store(true)

		fixture.signIn(provider, nil).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	})
}

func TestUnreachableProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, fixture providerFixture, provider string) {
		fixture.issuer.Close()

		fixture.signIn(provider, nil).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	})
}

func TestConfiguredProvidersAreListed(t *testing.T) {
	t.Parallel()
	response := newProviderFixture(t).NewClient().Get("/auth/providers")

	assert.Equal(t, api.AuthProviders{Google: true, Apple: true}, apitest.Decode[api.AuthProviders](response, http.StatusOK))
}

func TestUnconfiguredProvidersAreOff(t *testing.T) {
	t.Parallel()
	fixture := providerFixture{Server: apitest.NewServer(t), issuer: identitytest.Start(t)}

	assert.Zero(t, apitest.Decode[api.AuthProviders](fixture.NewClient().Get("/auth/providers"), http.StatusOK))
	fixture.signIn("google", nil).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeProviderNotConfigured)
	fixture.signIn("apple", nil).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeProviderNotConfigured)
}
