package identity

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
)

const clientSecretLifetime = 5 * time.Minute

var appleEndpoints = Endpoints{
	Issuer:    "https://appleid.apple.com",
	KeysURL:   "https://appleid.apple.com/auth/keys",
	TokenURL:  "https://appleid.apple.com/auth/token",
	RevokeURL: "https://appleid.apple.com/auth/revoke",
}

// Apple is the real AppleProvider.
type Apple struct {
	client     oidcClient
	settings   config.Apple
	privateKey *ecdsa.PrivateKey
	clock      clock.Clock
}

// NewApple returns a provider that accepts the configured bundle IDs and Services ID.
func NewApple(settings config.Apple, endpoints Endpoints, clock clock.Clock) (*Apple, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKey))
	if err != nil {
		return nil, err
	}
	audiences := slices.Clone(settings.ClientIDs)
	if settings.ServicesID != "" {
		audiences = append(audiences, settings.ServicesID)
	}
	return &Apple{client: newOIDCClient(endpoints, audiences, clock), settings: settings, privateKey: privateKey, clock: clock}, nil
}

// Verify checks the identity token, then exchanges the authorization code for a refresh token.
func (a *Apple) Verify(ctx context.Context, credential AppleCredential) (Profile, AppleGrant, error) {
	// The app's sign-in library hands Apple the hexadecimal SHA-256 of the nonce.
	hashedNonce := fmt.Sprintf("%x", sha256.Sum256([]byte(credential.Nonce)))
	profile, clientID, err := a.client.verifyIDToken(ctx, credential.IdentityToken, hashedNonce)
	if err != nil {
		return Profile{}, AppleGrant{}, err
	}
	clientSecret, err := a.signClientSecret(clientID)
	if err != nil {
		return Profile{}, AppleGrant{}, err
	}
	client := oauth2.Config{ClientID: clientID, ClientSecret: clientSecret}
	if clientID == a.settings.ServicesID {
		client.RedirectURL = a.settings.RedirectURI
	}
	token, err := a.client.exchangeCode(ctx, client, credential.AuthorizationCode)
	if err != nil {
		return Profile{}, AppleGrant{}, err
	}
	return profile, AppleGrant{ClientID: clientID, RefreshToken: token.RefreshToken}, nil
}

// Revoke removes the app from the user's Apple account. Revoking twice succeeds.
func (a *Apple) Revoke(ctx context.Context, grant AppleGrant) error {
	clientSecret, err := a.signClientSecret(grant.ClientID)
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {grant.ClientID},
		"client_secret":   {clientSecret},
		"token":           {grant.RefreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, a.client.endpoints.RevokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := a.client.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke Apple token: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke Apple token: status %d", response.StatusCode)
	}
	return nil
}

func (a *Apple) signClientSecret(clientID string) (string, error) {
	now := a.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": a.settings.TeamID,
		"sub": clientID,
		"aud": a.client.endpoints.Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = a.settings.KeyID
	return token.SignedString(a.privateKey)
}
