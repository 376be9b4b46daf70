package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/config"
)

func newMinimalEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/perambo",
		"SECRET_KEY":   "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":   "https://hunt.example.com/",
		"SMTP_HOST":    "smtp.example.com",
		"SMTP_PORT":    "587",
		"MAIL_FROM":    "Perambo <hello@example.com>",
	}
}

func TestLoadAppliesSafeDefaults(t *testing.T) {
	t.Parallel()
	actual, err := config.Load(newMinimalEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddr)
	assert.Equal(t, "https://hunt.example.com", actual.PublicURL)
	assert.Equal(t, config.TLSStartTLS, actual.SMTP.TLS)
	assert.Regexp(t, `^file:///.*/data/media`, actual.MediaBucketURL)
	assert.Equal(t, "hello@example.com", actual.SupportEmail)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.MetricsAddr)
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	for variable := range newMinimalEnvironment() {
		environment := newMinimalEnvironment()
		delete(environment, variable)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	t.Parallel()
	for variable, value := range map[string]string{
		"DATABASE_URL":             "mysql://localhost/perambo",
		"DATABASE_MAX_CONNECTIONS": "many",
		"SECRET_KEY":               "short",
		"PUBLIC_URL":               "hunt.example.com",
		"HTTP_ADDR":                "8080",
		"METRICS_ADDR":             "9090",
		"TRUSTED_PROXIES":          "10.0.0.0/8, proxy",
		"LOG_LEVEL":                "loud",
		"MEDIA_BUCKET_URL":         "/var/media",
		"SMTP_PORT":                "70000",
		"SMTP_TLS":                 "true",
		"SMTP_USERNAME":            "without-password",
		"MAIL_FROM":                "Perambo",
		"APPLE_CLIENT_IDS":         "without.the.key",
		"SUPPORT_EMAIL":            "Help <help@example.com>",
		"APP_STORE_URL":            "javascript:alert(1)",
	} {
		environment := newMinimalEnvironment()
		environment[variable] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadDatabaseNeedsOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	actual, err := config.LoadDatabase(map[string]string{"DATABASE_URL": "postgres://localhost/perambo"})

	require.NoError(t, err)
	assert.Equal(t, config.Database{URL: "postgres://localhost/perambo", MaxConnections: 16}, actual)
}
