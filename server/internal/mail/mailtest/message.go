package mailtest

import (
	"fmt"
	"io"
	"mime"
	"regexp"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

var (
	codePattern = regexp.MustCompile(`(?m)^[0-9A-Z]{4} [0-9A-Z]{4}\b`)
	linkPattern = regexp.MustCompile(`https?://\S+`)
)

// Message is a received email, with the sign-in code and link that its text holds.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	Code    string `json:"code"`
	Link    string `json:"link"`
}

func parseMessage(recipient string, reader io.Reader) (Message, error) {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse mail: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(strings.Join(parsed.GetGenHeader(gomail.HeaderSubject), ""))
	if err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}
	bodies := map[gomail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return Message{}, fmt.Errorf("read %s part: %w", part.GetContentType(), err)
		}
		bodies[part.GetContentType()] = string(content)
	}
	text := bodies[gomail.TypeTextPlain]
	return Message{
		To:      recipient,
		Subject: subject,
		Text:    text,
		HTML:    bodies[gomail.TypeTextHTML],
		Code:    strings.ReplaceAll(codePattern.FindString(text), " ", ""),
		Link:    linkPattern.FindString(text),
	}, nil
}
