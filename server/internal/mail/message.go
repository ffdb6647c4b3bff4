// Package mail composes the sign-in mail and sends it over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"
)

// Message is a mail with a plain-text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// NoSender is the Sender of a server that has no SMTP_URL.
type NoSender struct{}

// Send always fails.
func (NoSender) Send(context.Context, Message) error { return errors.New("SMTP_URL is not set") }

//go:embed signin.html signin.txt
var templateFiles embed.FS

var (
	signInHTML = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "signin.html"))
	signInText = texttemplate.Must(texttemplate.ParseFS(templateFiles, "signin.txt"))
)

// ComposeSignIn returns the mail that carries a sign-in link and its code, both valid for lifetime.
func ComposeSignIn(to, link, code string, lifetime time.Duration) (Message, error) {
	data := map[string]any{"Link": link, "Code": code, "LifetimeMinutes": int(lifetime.Minutes())}
	var text, html strings.Builder
	if err := errors.Join(signInText.Execute(&text, data), signInHTML.Execute(&html, data)); err != nil {
		return Message{}, fmt.Errorf("render sign-in mail: %w", err)
	}
	return Message{To: to, Subject: "Sign in to Dapple", Text: text.String(), HTML: html.String()}, nil
}
