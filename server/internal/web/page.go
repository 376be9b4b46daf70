package web

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"maps"
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/text/language"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
)

const (
	appScheme         = "perambo://"
	languageParameter = "lang"
)

var (
	//go:embed templates
	templateFiles embed.FS
	// The style sheet is inlined, so that a page needs one request on a weak signal.
	//go:embed static/site.css
	styleSheet string

	templates       = template.Must(template.ParseFS(templateFiles, "templates/*.html", "templates/legal/*.html"))
	styleSheetHash  = sha256.Sum256([]byte(styleSheet))
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.BrazilianPortuguese, language.EuropeanPortuguese})
)

// page is the data of a template.
type page struct {
	Site
	Locale      model.Locale
	LanguageTag language.Tag
	Text        siteStrings
	StyleSheet  template.CSS
	Title       string
	Description string
	ImageURL    string
	// PageURL is the address for link previews. A page without one is not to be indexed.
	PageURL string
	// AppURL opens the same path in the app. A page without one has no Open button.
	AppURL   template.URL
	Hint     string
	Campaign *campaignView

	path  string
	query url.Values
}

// newPage keeps only the named query parameters in the links that it builds.
func (s Site) newPage(c fiber.Ctx, path string, parameterNames ...string) page {
	locale := selectLocale(c)
	query := url.Values{}
	for _, name := range parameterNames {
		if value := c.Query(name); value != "" {
			query.Set(name, value)
		}
	}
	return page{
		Site:        s,
		Locale:      locale,
		LanguageTag: localize.GetTag(locale),
		Text:        stringsByLocale[locale],
		StyleSheet:  template.CSS(styleSheet),
		ImageURL:    s.PublicURL + shareImagePath,
		path:        path,
		query:       query,
	}
}

// BuildLanguageURL returns the address of this page in another language.
func (p page) BuildLanguageURL(locale model.Locale) string {
	query := maps.Clone(p.query)
	query.Set(languageParameter, string(locale))
	return "?" + query.Encode()
}

func (p page) buildRequestURI() string {
	return (&url.URL{Path: p.path, RawQuery: p.query.Encode()}).RequestURI()
}

// buildAppURL is marked safe because html/template knows only web schemes; its parts are escaped.
func (p page) buildAppURL() template.URL {
	return template.URL(appScheme + strings.TrimPrefix(p.buildRequestURI(), "/"))
}

func (p page) send(c fiber.Ctx, templateName string) error {
	var body bytes.Buffer
	if err := templates.ExecuteTemplate(&body, templateName, p); err != nil {
		return fmt.Errorf("render %s: %w", templateName, err)
	}
	c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(
		"default-src 'none'; style-src 'sha256-%s'; img-src 'self' %s/; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
		base64.StdEncoding.EncodeToString(styleSheetHash[:]), p.PublicURL))
	// A link's token must not reach the stores in a Referer header.
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Vary(fiber.HeaderAcceptLanguage)
	return c.Type("html", "utf-8").Send(body.Bytes())
}

func selectLocale(c fiber.Ctx) model.Locale {
	const englishIndex = 0
	if _, index := language.MatchStrings(languageMatcher, c.Query(languageParameter), c.Get(fiber.HeaderAcceptLanguage)); index == englishIndex {
		return model.LocaleEnglish
	}
	return model.LocalePortuguese
}
