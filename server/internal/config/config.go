// Package config reads the server's configuration from environment variables.
// docs/operations.md is the reference.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config is everything that `perambo serve` needs.
type Config struct {
	Database  Database
	SecretKey string `env:"SECRET_KEY,notEmpty"`
	// PublicURL is the base of links and media URLs, without a trailing slash.
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	HTTPAddr       string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr    string     `env:"METRICS_ADDR"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// MediaBucketURL is a gocloud.dev/blob URL. Load sets it to ./data/media when it is empty.
	MediaBucketURL string `env:"MEDIA_BUCKET_URL"`
	// SupportEmail is the contact on the legal pages. Load sets it to the address of MAIL_FROM when it is empty.
	SupportEmail string `env:"SUPPORT_EMAIL"`
	SMTP         SMTP
	Google       Google
	Apple        Apple
	Apps         Apps
}

// Database is all that the maintenance commands need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// The values of SMTP_TLS.
const (
	TLSStartTLS = "starttls"
	TLSImplicit = "implicit"
	TLSNone     = "none"
)

// SMTP configures outgoing mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
	// Timeout bounds each step of the SMTP dialogue.
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"8s"`
}

// Google configures Google sign-in, which is off when ClientIDs is empty.
type Google struct {
	ClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
}

// Apple configures Sign in with Apple, which is off when ClientIDs is empty.
type Apple struct {
	// ClientIDs are the bundle IDs of the iOS apps.
	ClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	TeamID     string   `env:"APPLE_TEAM_ID"`
	KeyID      string   `env:"APPLE_KEY_ID"`
	PrivateKey string   `env:"APPLE_PRIVATE_KEY"`
	// ServicesID is the client ID of the web flow that Android uses.
	ServicesID string `env:"APPLE_SERVICES_ID"`
	// RedirectURI is the return URL of that flow, which Load derives from PUBLIC_URL as the app does.
	RedirectURI string
}

// Apps describes the published apps, for the landing page and the .well-known files.
type Apps struct {
	AppStoreURL  string `env:"APP_STORE_URL"`
	PlayStoreURL string `env:"PLAY_STORE_URL"`
	// IOSAppIDs have the form TEAMID.bundle.identifier.
	IOSAppIDs               []string `env:"IOS_APP_IDS"`
	AndroidPackageName      string   `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Load parses and validates environment. Its error names each invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	if err := config.normalize(); err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

// LoadDatabase parses and validates the database variables of environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	config, err := parse[Database](environment)
	if err != nil {
		return Database{}, err
	}
	return config, config.validate()
}

func parse[T any](environment map[string]string) (T, error) {
	config, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// The library names the struct field; an operator knows only the variable.
		return config, fmt.Errorf("%s is invalid: %w", findVariableName(reflect.TypeFor[T](), parseError.Name), parseError.Err)
	}
	return config, err
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return name
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
