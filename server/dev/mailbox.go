package main

import (
	"context"
	_ "embed"
	"html/template"
	"regexp"
	"slices"
	"strings"
	"sync"

	"dapple.app/server/internal/mail"
)

const maxStoredMails = 200

//go:embed mailbox.html
var mailboxHTML string

var (
	mailboxPage = template.Must(template.New("mailbox").Parse(mailboxHTML))
	linkPattern = regexp.MustCompile(`\S+token=\S+`)
	codePattern = regexp.MustCompile(`(?m)^\d{6}$`)
)

type storedMail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	Link    string `json:"link"`
	Code    string `json:"code"`
}

// mailbox is a mail.Sender that keeps the latest messages in memory.
type mailbox struct {
	mutex sync.Mutex
	mails []storedMail // Newest first.
}

func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = slices.Insert(m.mails[:min(len(m.mails), maxStoredMails-1)], 0, storedMail{
		To: message.To, Subject: message.Subject, Text: message.Text, HTML: message.HTML,
		Link: linkPattern.FindString(message.Text), Code: codePattern.FindString(message.Text),
	})
	return nil
}

// listMails returns the mails to recipient, or all of them if recipient is empty.
func (m *mailbox) listMails(recipient string) []storedMail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []storedMail{}
	for _, stored := range m.mails {
		if recipient == "" || strings.EqualFold(stored.To, recipient) {
			matches = append(matches, stored)
		}
	}
	return matches
}
