package mail

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	// Leaves time to report a failure before the app's own 8 s timeout.
	sendTimeout     = 6 * time.Second
	submissionPort  = 587
	implicitTLSPort = 465
)

var addressPattern = regexp.MustCompile(`[^\s<]+@[^\s>]+`)

// SMTPSender is a Sender that opens one connection per message.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSMTPSender parses smtpURL, which is smtps://[user:password@]host[:port] for implicit TLS, or smtp://… for STARTTLS.
// STARTTLS is mandatory, unless the host is loopback or the URL has the parameter starttls=false.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	parsed, err := url.Parse(smtpURL)
	// The URL holds a password, so the error does not quote it.
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	port, authType := submissionPort, gomail.SMTPAuthAutoDiscover
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	switch {
	case parsed.Scheme == "smtps":
		port, options = implicitTLSPort, append(options, gomail.WithSSL())
	case isLoopback(parsed.Hostname()) || parsed.Query().Get("starttls") == "false":
		authType, options = gomail.SMTPAuthPlainNoEnc, append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, fmt.Errorf("parse the port of SMTP_URL: %w", err)
		}
	}
	options = append(options, gomail.WithPort(port))
	if password, ok := parsed.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	if _, err := gomail.NewClient(parsed.Hostname(), options...); err != nil {
		return nil, fmt.Errorf("check SMTP_URL: %w", err)
	}
	return &SMTPSender{host: parsed.Hostname(), options: options, from: from}, nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

// Send implements Sender. Its errors contain no email address, because they are logged.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	if err := s.deliver(ctx, message); err != nil {
		return fmt.Errorf("send mail: %s", addressPattern.ReplaceAllString(err.Error(), "[address]"))
	}
	return nil
}

func (s *SMTPSender) deliver(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(envelope.From(s.from), envelope.To(message.To)); err != nil {
		return err
	}
	envelope.Subject(message.Subject)
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	// The bodies are ASCII with short lines, and quoted-printable would split the link across two.
	unencoded := gomail.WithPartEncoding(gomail.NoEncoding)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text, unencoded)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML, unencoded)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return client.DialAndSendWithContext(ctx, envelope)
}
