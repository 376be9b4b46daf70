package identity

import (
	"context"
	"slices"

	"golang.org/x/oauth2"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
)

var googleEndpoints = Endpoints{
	Issuer:   "https://accounts.google.com",
	KeysURL:  "https://www.googleapis.com/oauth2/v3/certs",
	TokenURL: "https://oauth2.googleapis.com/token",
}

// Google is the real GoogleProvider.
type Google struct {
	client oidcClient
}

// NewGoogle returns a provider that accepts the configured client IDs.
func NewGoogle(settings config.Google, endpoints Endpoints, clock clock.Clock) *Google {
	return &Google{client: newOIDCClient(endpoints, settings.ClientIDs, clock)}
}

// Verify exchanges the authorization code and checks the resulting ID token. Google's mobile
// clients have no secret; PKCE takes its place.
func (g *Google) Verify(ctx context.Context, credential GoogleCredential) (Profile, error) {
	if !slices.Contains(g.client.audiences, credential.ClientID) {
		return Profile{}, newRejection("clientId %q is not in GOOGLE_CLIENT_IDS", credential.ClientID)
	}
	client := oauth2.Config{ClientID: credential.ClientID, RedirectURL: credential.RedirectURI}
	token, err := g.client.exchangeCode(ctx, client, credential.Code, oauth2.VerifierOption(credential.CodeVerifier))
	if err != nil {
		return Profile{}, err
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	profile, _, err := g.client.verifyIDToken(ctx, rawIDToken, credential.Nonce)
	return profile, err
}
