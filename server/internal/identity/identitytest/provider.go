// Package identitytest is a local OpenID Connect server that plays both Google and Apple, so that
// tests exercise the real verification code.
package identitytest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/clock/clocktest"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/identity"
)

// The registration of the app with both providers.
const (
	ClientID         = "app.perambo.test"
	AppleServicesID  = "web.perambo.test"
	AppleRedirectURI = "https://perambo.test/apple"
	// RefreshToken is the token that every code exchange returns.
	RefreshToken = "a-refresh-token"

	keyID = "test-key"
)

// Claims is the payload of an ID token.
type Claims = map[string]any

// Server signs ID tokens. Its token endpoint takes an ID token as the authorization code, and returns it.
type Server struct {
	*httptest.Server
	// Providers are the real providers, pointed at this server.
	Providers identity.Providers
	// IsFailing makes the token and revocation endpoints answer 503.
	IsFailing atomic.Bool

	t          testing.TB
	clock      *clocktest.Clock
	signingKey *rsa.PrivateKey
	appleKey   *ecdsa.PrivateKey

	mutex sync.Mutex
	forms map[string][]url.Values
}

// Start returns a server that stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	signingKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	appleKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	server := &Server{t: t, clock: clocktest.New(), signingKey: signingKey, appleKey: appleKey, forms: map[string][]url.Values{}}

	mux := http.NewServeMux()
	mux.Handle("GET /keys", &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: signingKey.Public(), KeyID: keyID, Algorithm: oidc.RS256}},
	})
	mux.HandleFunc("POST /token", server.serveForm)
	mux.HandleFunc("POST /revoke", server.serveForm)
	server.Server = httptest.NewServer(mux)
	t.Cleanup(server.Close)
	server.Providers = server.newProviders()
	return server
}

// NewClaims returns valid claims for a verified address. nonce is the value that the token carries.
func (s *Server) NewClaims(email, nonce string) Claims {
	return Claims{
		"iss": s.URL, "aud": ClientID, "sub": "subject-of-" + email, "exp": s.clock.Now().Add(time.Hour).Unix(),
		"nonce": nonce, "email": email, "email_verified": true,
	}
}

// SignIDToken returns an ID token with the claims.
func (s *Server) SignIDToken(claims Claims) string {
	s.t.Helper()
	payload, err := json.Marshal(claims)
	require.NoError(s.t, err)
	return oidctest.SignIDToken(s.signingKey, keyID, oidc.RS256, string(payload))
}

// ListForms returns the accepted requests to /token or /revoke.
func (s *Server) ListForms(path string) []url.Values {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.forms[path])
}

func (s *Server) newProviders() identity.Providers {
	endpoints := identity.Endpoints{Issuer: s.URL, KeysURL: s.URL + "/keys", TokenURL: s.URL + "/token", RevokeURL: s.URL + "/revoke"}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(s.appleKey)
	require.NoError(s.t, err)
	apple, err := identity.NewApple(config.Apple{
		ClientIDs:   []string{ClientID},
		TeamID:      "TEAM",
		KeyID:       "KEY",
		PrivateKey:  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		ServicesID:  AppleServicesID,
		RedirectURI: AppleRedirectURI,
	}, endpoints, s.clock)
	require.NoError(s.t, err)
	return identity.Providers{Google: identity.NewGoogle(config.Google{ClientIDs: []string{ClientID}}, endpoints, s.clock), Apple: apple}
}

func (s *Server) serveForm(writer http.ResponseWriter, request *http.Request) {
	if s.IsFailing.Load() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if request.FormValue("code_verifier") == "" && !s.hasAppleClientSecret(request) {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.forms[request.URL.Path] = append(s.forms[request.URL.Path], request.PostForm)
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]string{
		"access_token": "an-access-token", "refresh_token": RefreshToken, "id_token": request.FormValue("code"),
	})
}

func (s *Server) hasAppleClientSecret(request *http.Request) bool {
	_, err := jwt.Parse(request.FormValue("client_secret"), func(*jwt.Token) (any, error) { return s.appleKey.Public(), nil },
		jwt.WithIssuer("TEAM"), jwt.WithAudience(s.URL), jwt.WithSubject(request.FormValue("client_id")),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	return err == nil
}
