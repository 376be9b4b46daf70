package main

import (
	"context"

	"perambo.app/server/internal/identity"
)

// fakeGoogle treats the authorization code as a verified email address.
type fakeGoogle struct{}

func (fakeGoogle) Verify(_ context.Context, credential identity.GoogleCredential) (identity.Profile, error) {
	return newVerifiedProfile(credential.Code), nil
}

// fakeApple treats the identity token as a verified email address.
type fakeApple struct{}

func (fakeApple) Verify(_ context.Context, credential identity.AppleCredential) (identity.Profile, identity.AppleGrant, error) {
	return newVerifiedProfile(credential.IdentityToken), identity.AppleGrant{ClientID: "dev", RefreshToken: "dev"}, nil
}

func (fakeApple) Revoke(context.Context, identity.AppleGrant) error { return nil }

func newVerifiedProfile(email string) identity.Profile {
	return identity.Profile{Subject: email, Email: email, IsEmailVerified: true}
}
