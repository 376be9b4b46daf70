package web_test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/shortcode"
)

func getPage(server *apitest.Server, path string) string {
	return string(server.NewClient().Get(path).RequireStatus(http.StatusOK).Body)
}

func TestLandingPageOffersTheAppTheCodeAndThePrizes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"APP_STORE_URL": "https://apps.example/perambo"}))
	server.NewLiveCampaign(apitest.Object{"slug": "derby"}).AddReward()

	page := getPage(server, "/c/derby")

	for _, expected := range []string{`href="perambo://c/derby"`, `href="https://apps.example/perambo"`, "<code>derby</code>", "Match ball"} {
		assert.Contains(t, page, expected)
	}
	assert.NotContains(t, page, "Google Play")
}

func TestLandingPageHasOpenGraphTags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewLiveCampaign(apitest.Object{"slug": "derby"})

	page := getPage(server, "/c/derby")

	assert.Contains(t, page, `<meta property="og:title" content="Derby Day">`)
	assert.Contains(t, page, `<meta property="og:url" content="https://perambo.test/c/derby">`)
	imageURL := regexp.MustCompile(`og:image" content="(.*?)"`).FindStringSubmatch(page)[1]
	assert.Equal(t, "image/png", server.NewClient().Get(imageURL).Header.Get("Content-Type"))
}

func TestLandingPageCarriesAnInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.NewLiveCampaign(apitest.Object{"slug": "derby"}).NewPlayer().GetReferralToken()

	page := getPage(server, "/c/derby?ref="+token)

	assert.Contains(t, page, `href="perambo://c/derby?ref=`+token+`"`)
	assert.Contains(t, page, "<code>"+shortcode.Format(token)+"</code>")
	assert.Contains(t, page, `href="?lang=pt&amp;ref=`+token+`"`)
}

func TestLandingPageShowsTheSlugForAnInvalidInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewLiveCampaign(apitest.Object{"slug": "derby"})
	foreignToken := server.NewLiveCampaign().NewPlayer().GetReferralToken()

	for _, token := range []string{foreignToken, "AAAAAAAA", "x"} {
		assert.Contains(t, getPage(server, "/c/derby?ref="+token), "<code>derby</code>")
	}
}

func TestLandingPageSaysWhenAnUpcomingCampaignStarts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startsAt := server.Clock.Now().Add(24 * time.Hour)
	campaign := server.NewLiveCampaign(apitest.Object{"startsAt": startsAt, "timeZone": "UTC"})

	assert.Contains(t, getPage(server, "/c/"+campaign.Slug), startsAt.Format("Starts 2 Jan, 15:04"))
}

func TestLandingPageSaysThatACampaignHasEnded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	campaign.End()

	assert.Contains(t, getPage(server, "/c/"+campaign.Slug), "This campaign has ended")
}

func TestLandingPageOfADraftEqualsThatOfAnUnknownSlug(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.NewClient().Get("/c/unknown").RequireStatus(http.StatusNotFound)

	actual := server.NewClient().Get("/c/" + server.NewDraft().Slug).RequireStatus(http.StatusNotFound)

	assert.Equal(t, string(expected.Body), string(actual.Body))
}

func TestLandingPageStillOpensTheAppWhenTheDatabaseFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, database.Close(server.DB))

	response := server.NewClient().Get("/c/derby").RequireStatus(http.StatusServiceUnavailable)

	assert.Contains(t, string(response.Body), `href="perambo://c/derby"`)
}

func TestPagesKeepUsersTextAsText(t *testing.T) {
	t.Parallel()
	const markup = `"><script>`
	server := apitest.NewServer(t)
	server.NewLiveCampaign(apitest.Object{"slug": "derby", "name": markup, "description": markup}).AddReward(apitest.Object{"title": markup})

	for _, path := range []string{"/c/derby?ref=", "/sign-in?token=", "/staff/"} {
		assert.NotContains(t, getPage(server, path+"%22%3E%3Cscript%3E"), "<script", path)
	}
}

func TestPrivateLinksOpenTheAppAndStayPrivate(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	for _, path := range []string{"sign-in?token=secret", "staff/secret"} {
		response := client.Get("/" + path).RequireStatus(http.StatusOK)

		assert.Contains(t, string(response.Body), `href="perambo://`+path+`"`)
		assert.Contains(t, string(response.Body), `content="noindex"`)
		assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	}
}

func TestContentSecurityPolicyAdmitsOnlyTheInlineStyleSheet(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewClient().Get("/")

	hash := sha256.Sum256(regexp.MustCompile(`(?s)<style>(.*)</style>`).FindSubmatch(response.Body)[1])

	expected := "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "';"
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), expected)
}

func TestLanguageFollowsTheQueryAndThenTheBrowser(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()
	cases := []struct{ query, acceptLanguage, expected string }{
		{"", "", "en"}, {"", "pt-PT,en;q=0.8", "pt-BR"}, {"", "de,pt;q=0.9", "pt-BR"}, {"", "es", "en"},
		{"?lang=en", "pt", "en"}, {"?lang=pt", "en", "pt-BR"},
	}
	for _, testCase := range cases {
		page := client.WithHeader("Accept-Language", testCase.acceptLanguage).Get("/" + testCase.query).Body

		assert.Contains(t, string(page), `<html lang="`+testCase.expected+`">`, testCase)
	}
}

func TestLegalPagesNameTheContactInBothLanguages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"SUPPORT_EMAIL": "help@example.com"}))

	for _, path := range []string{"/terms", "/privacy", "/delete-account"} {
		english, portuguese := getPage(server, path+"?lang=en"), getPage(server, path+"?lang=pt")

		assert.Contains(t, english, "mailto:help@example.com", path)
		assert.Contains(t, portuguese, "mailto:help@example.com", path)
		assert.Equal(t, strings.Count(english, "<h2>"), strings.Count(portuguese, "<h2>"), path)
	}
}

func TestPrivacyPageStatesHowLongTheDemoKeepsMailboxHashes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Contains(t, getPage(server, "/privacy?lang=en"), "The demo never ends, so it keeps each hash for 7 days")
	assert.Contains(t, getPage(server, "/privacy?lang=pt"), "A demo nunca termina, por isso guarda cada hash por 7 dias")
}

func TestAssociationFilesNameTheConfiguredApps(t *testing.T) {
	t.Parallel()
	fingerprint := strings.Repeat("AB:", 31) + "AB"
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{
		"IOS_APP_IDS": "ABCDE12345.com.perambo.app", "ANDROID_PACKAGE_NAME": "com.perambo.app", "ANDROID_CERT_FINGERPRINTS": fingerprint,
	}))

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["ABCDE12345.com.perambo.app"],
		"components": [{"/": "/c/*"}, {"/": "/sign-in"}, {"/": "/staff/*"}]}]}}`, getPage(server, "/.well-known/apple-app-site-association"))
	assert.JSONEq(t, `[{"relation": ["delegate_permission/common.handle_all_urls"], "target": {"namespace": "android_app",
		"package_name": "com.perambo.app", "sha256_cert_fingerprints": ["`+fingerprint+`"]}}]`, getPage(server, "/.well-known/assetlinks.json"))
}

func TestAssociationFilesAreAbsentUntilConfigured(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Get("/.well-known/apple-app-site-association").RequireStatus(http.StatusNotFound)
	client.Get("/.well-known/assetlinks.json").RequireStatus(http.StatusNotFound)
}
