package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"path/filepath"
	"slices"
	"strings"
)

const (
	minSecretKeyLength = 32
	// A running job holds one connection for its lock and works on another.
	minDatabaseConnections = 4
	defaultMediaDirectory  = "data/media"
)

func (c *Config) normalize() error {
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	c.Apple.RedirectURI = c.PublicURL + "/auth/apple/callback"
	for _, list := range [][]string{c.TrustedProxies, c.Google.ClientIDs, c.Apple.ClientIDs, c.Apps.IOSAppIDs, c.Apps.AndroidCertFingerprints} {
		for index, item := range list {
			list[index] = strings.TrimSpace(item)
		}
	}
	if sender, err := mail.ParseAddress(c.SMTP.From); err == nil && c.SupportEmail == "" {
		c.SupportEmail = sender.Address
	}
	if c.MediaBucketURL == "" {
		directory, err := filepath.Abs(defaultMediaDirectory)
		if err != nil {
			return fmt.Errorf("resolve the default of MEDIA_BUCKET_URL: %w", err)
		}
		c.MediaBucketURL = (&url.URL{Scheme: "file", Path: filepath.ToSlash(directory), RawQuery: "create_dir=true"}).String()
	}
	return nil
}

func (c *Config) validate() error {
	return errors.Join(
		c.Database.validate(),
		check(len(c.SecretKey) >= minSecretKeyLength, "SECRET_KEY must have at least %d characters", minSecretKeyLength),
		check(isOrigin(c.PublicURL), "PUBLIC_URL must be an http or https URL without a path, got %q", c.PublicURL),
		check(isListenAddress(c.HTTPAddr), "HTTP_ADDR must be [host]:port, got %q", c.HTTPAddr),
		check(c.MetricsAddr == "" || isListenAddress(c.MetricsAddr), "METRICS_ADDR must be [host]:port, got %q", c.MetricsAddr),
		check(!slices.ContainsFunc(c.TrustedProxies, isInvalidNetwork),
			"TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", c.TrustedProxies),
		check(hasScheme(c.MediaBucketURL, "file", "s3"), "MEDIA_BUCKET_URL must start with file:// or s3://"),
		check(c.SupportEmail == "" || isBareAddress(c.SupportEmail), "SUPPORT_EMAIL must be an email address without a name, got %q", c.SupportEmail),
		c.SMTP.validate(),
		c.Apple.validate(),
		check(c.Apps.AppStoreURL == "" || hasScheme(c.Apps.AppStoreURL, "https"), "APP_STORE_URL must be an https URL"),
		check(c.Apps.PlayStoreURL == "" || hasScheme(c.Apps.PlayStoreURL, "https"), "PLAY_STORE_URL must be an https URL"),
	)
}

func (d Database) validate() error {
	return errors.Join(
		check(hasScheme(d.URL, "postgres", "postgresql"), "DATABASE_URL must be a postgres:// URL"),
		check(d.MaxConnections >= minDatabaseConnections,
			"DATABASE_MAX_CONNECTIONS must be at least %d, got %d", minDatabaseConnections, d.MaxConnections),
	)
}

func (s SMTP) validate() error {
	_, addressError := mail.ParseAddress(s.From)
	return errors.Join(
		check(s.Timeout > 0, "SMTP_TIMEOUT must be positive, got %s", s.Timeout),
		check(s.Port != 0, "SMTP_PORT must not be 0"),
		check(slices.Contains([]string{TLSStartTLS, TLSImplicit, TLSNone}, s.TLS),
			"SMTP_TLS must be starttls, implicit or none, got %q", s.TLS),
		check((s.Username == "") == (s.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		check(addressError == nil, "MAIL_FROM must be an email address, got %q", s.From),
	)
}

func (a Apple) validate() error {
	values := []string{strings.Join(a.ClientIDs, ""), a.TeamID, a.KeyID, a.PrivateKey}
	return check(strings.Join(values, "")+a.ServicesID == "" || !slices.Contains(values, ""),
		"APPLE_CLIENT_IDS, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must be set together")
}

func check(isValid bool, format string, args ...any) error {
	if isValid {
		return nil
	}
	return fmt.Errorf(format, args...)
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && slices.Contains(schemes, parsed.Scheme)
}

func isOrigin(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && hasScheme(rawURL, "http", "https") && parsed.Host != "" && rawURL == parsed.Scheme+"://"+parsed.Host
}

func isBareAddress(address string) bool {
	parsed, err := mail.ParseAddress(address)
	return err == nil && parsed.Address == address
}

func isListenAddress(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}

func isInvalidNetwork(network string) bool {
	_, addressError := netip.ParseAddr(network)
	_, prefixError := netip.ParsePrefix(network)
	return addressError != nil && prefixError != nil
}
