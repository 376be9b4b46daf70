package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"

	"perambo.app/server/internal/model"
	"perambo.app/server/internal/shortcode"
)

//go:embed templates
var templateFiles embed.FS

var (
	signInHTMLTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in.html"))
	signInTextTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in.txt"))
)

type signInStrings struct {
	LanguageTag    string
	SubjectFormat  string
	Heading        string
	Introduction   string
	Button         string
	CodePrompt     string
	ValidityFormat string
	Footer         string
}

var signInStringsByLocale = map[model.Locale]signInStrings{
	model.LocaleEnglish: {
		LanguageTag:    "en",
		SubjectFormat:  "%s is your Perambo code",
		Heading:        "Your hunt is waiting",
		Introduction:   "Open this link on the phone where you have Perambo, and you’re in.",
		Button:         "Sign in to Perambo",
		CodePrompt:     "Or type this code in the app:",
		ValidityFormat: "It works once, for the next %d minutes. Don’t share it with anyone.",
		Footer:         "Didn’t ask to sign in? You can ignore this email. Nobody gets in without the link or the code.",
	},
	model.LocalePortuguese: {
		LanguageTag:    "pt-BR",
		SubjectFormat:  "%s é o seu código do Perambo",
		Heading:        "Sua caçada está esperando",
		Introduction:   "Abra este link no celular em que você tem o Perambo e pronto.",
		Button:         "Entrar no Perambo",
		CodePrompt:     "Ou digite este código no app:",
		ValidityFormat: "Vale uma única vez, pelos próximos %d minutos. Não compartilhe com ninguém.",
		Footer:         "Não pediu para entrar? Pode ignorar este e-mail. Ninguém entra sem o link ou o código.",
	},
}

// SignIn is the content of a sign-in email.
type SignIn struct {
	To       string
	Locale   model.Locale
	Link     string
	Code     string
	Lifetime time.Duration
}

// RenderSignIn returns the sign-in email in the recipient's language.
func RenderSignIn(content SignIn) (Message, error) {
	localized := signInStringsByLocale[content.Locale]
	code := shortcode.Format(content.Code)
	data := map[string]any{
		"Strings":  localized,
		"Link":     content.Link,
		"Code":     code,
		"Validity": fmt.Sprintf(localized.ValidityFormat, int(content.Lifetime.Minutes())),
	}
	var text, html strings.Builder
	if err := errors.Join(signInTextTemplate.Execute(&text, data), signInHTMLTemplate.Execute(&html, data)); err != nil {
		return Message{}, fmt.Errorf("render sign-in mail: %w", err)
	}
	return Message{
		To:      content.To,
		Subject: fmt.Sprintf(localized.SubjectFormat, code),
		Text:    text.String(),
		HTML:    html.String(),
	}, nil
}
