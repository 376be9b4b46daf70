// Package mailtest is an in-process SMTP server that keeps what it receives, for tests and the
// development entry point.
package mailtest

import (
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

const maxMessageCount = 500

// Mailbox accepts mail for any address and keeps the latest messages.
type Mailbox struct {
	listener net.Listener
	server   *smtp.Server

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{listener: listener}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	mailbox.server.EnableSMTPUTF8 = true
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// GetEnvironment returns the configuration variables that point a server at the mailbox.
func (m *Mailbox) GetEnvironment() map[string]string {
	host, port, _ := net.SplitHostPort(m.listener.Addr().String())
	return map[string]string{
		"SMTP_HOST": host,
		"SMTP_PORT": port,
		"SMTP_TLS":  "none",
		"MAIL_FROM": "Perambo <no-reply@perambo.invalid>",
	}
}

// ListMessages returns the messages sent to recipient, or all messages if it is "", newest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(m.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			matches = append(matches, message)
		}
	}
	return matches
}

// Close stops the server. Later connections are refused.
func (m *Mailbox) Close() {
	_ = m.server.Close()
	// The server knows the listener only once its goroutine has started.
	_ = m.listener.Close()
}

func (m *Mailbox) addMessage(message Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if len(m.messages) > maxMessageCount {
		m.messages = m.messages[1:]
	}
}

type session struct {
	mailbox   *Mailbox
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(s.recipient, reader)
	if err != nil {
		return err
	}
	s.mailbox.addMessage(message)
	return nil
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
