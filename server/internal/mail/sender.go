// Package mail renders the server's email and sends it over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"perambo.app/server/internal/config"
)

// Message is one email, with a plain-text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender sends each message on a connection of its own. It is safe for concurrent use.
type Sender struct {
	settings config.SMTP
}

// NewSender returns a Sender for the configured SMTP server.
func NewSender(settings config.SMTP) *Sender {
	return &Sender{settings: settings}
}

// Send returns once the SMTP server has accepted message. Its error never holds the recipient's
// address, so it can be logged.
func (s *Sender) Send(ctx context.Context, message Message) error {
	if err := s.send(ctx, message); err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (s *Sender) send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(outgoing.From(s.settings.From), outgoing.To(message.To)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)
	outgoing.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail through %s: %w", client.ServerAddr(), err)
	}
	return nil
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(s.settings.Port)), gomail.WithTimeout(s.settings.Timeout)}
	switch s.settings.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.settings.Username),
			gomail.WithPassword(s.settings.Password),
		)
	}
	return options
}
