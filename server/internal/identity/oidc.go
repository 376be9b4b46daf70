package identity

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
)

const requestTimeout = 5 * time.Second

// Endpoints are the addresses of a provider. They are fixed rather than discovered, so that the
// server starts while a provider is unreachable.
type Endpoints struct {
	Issuer    string
	KeysURL   string
	TokenURL  string
	RevokeURL string
}

// oidcClient holds the steps that both providers share.
type oidcClient struct {
	endpoints  Endpoints
	audiences  []string
	httpClient *http.Client
	keySet     *oidc.RemoteKeySet
	verifier   *oidc.IDTokenVerifier
}

func newOIDCClient(endpoints Endpoints, audiences []string, clock clock.Clock) oidcClient {
	httpClient := &http.Client{Timeout: requestTimeout}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), endpoints.KeysURL)
	return oidcClient{
		endpoints:  endpoints,
		audiences:  audiences,
		httpClient: httpClient,
		keySet:     keySet,
		// go-oidc compares a single client ID, so verifyIDToken checks the audience.
		verifier: oidc.NewVerifier(endpoints.Issuer, keySet, &oidc.Config{SkipClientIDCheck: true, Now: clock.Now}),
	}
}

// verifyIDToken checks the signature, issuer, expiry, audience and nonce of rawToken. It returns
// the profile and the audience.
func (c oidcClient) verifyIDToken(ctx context.Context, rawToken, expectedNonce string) (Profile, string, error) {
	// The verifier checks the signature too, but its error hides whether the keys could be fetched.
	if _, err := c.keySet.VerifySignature(ctx, rawToken); err != nil {
		return Profile{}, "", c.classifyError(err, "ID token")
	}
	token, err := c.verifier.Verify(ctx, rawToken)
	if err != nil {
		return Profile{}, "", c.classifyError(err, "ID token")
	}
	if len(token.Audience) != 1 || !slices.Contains(c.audiences, token.Audience[0]) {
		return Profile{}, "", newRejection("the ID token has the unknown audience %q", token.Audience)
	}
	if token.Nonce != expectedNonce {
		return Profile{}, "", newRejection("the nonce of the ID token does not match")
	}
	var claims struct {
		Email string `json:"email"`
		// Apple sends either a boolean or the string "true".
		EmailVerified any    `json:"email_verified"`
		Name          string `json:"name"`
	}
	if err := token.Claims(&claims); err != nil || token.Subject == "" {
		return Profile{}, "", newRejection("the claims of the ID token are malformed")
	}
	return Profile{
		Subject:         token.Subject,
		Email:           claims.Email,
		IsEmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
		DisplayName:     claims.Name,
	}, token.Audience[0], nil
}

func (c oidcClient) exchangeCode(
	ctx context.Context, client oauth2.Config, code string, options ...oauth2.AuthCodeOption,
) (*oauth2.Token, error) {
	client.Endpoint = oauth2.Endpoint{TokenURL: c.endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams}
	token, err := client.Exchange(oidc.ClientContext(ctx, c.httpClient), code, options...)
	if err != nil {
		return nil, c.classifyError(err, "authorization code")
	}
	return token, nil
}

// classifyError tells an outage of the provider, which is worth a retry, from a bad credential.
func (c oidcClient) classifyError(err error, credentialName string) error {
	_, isNetworkError := errors.AsType[*url.Error](err)
	response, hasResponse := errors.AsType[*oauth2.RetrieveError](err)
	if isNetworkError || errors.Is(err, context.DeadlineExceeded) ||
		(hasResponse && response.Response.StatusCode >= http.StatusInternalServerError) {
		return apperror.Unavailable(err, "unavailable", "%s does not answer", c.endpoints.Issuer)
	}
	rejection := newRejection("the %s is invalid for %s", credentialName, c.endpoints.Issuer)
	rejection.Cause = err
	return rejection
}

func newRejection(format string, args ...any) *apperror.Error {
	return apperror.Invalid("identity_rejected", format, args...)
}
