package mail_test

import (
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/mail/mailtest"
)

const link = "https://walk.dapple.test/sign-in?token=ABCDEFGHIJKLMNOPQRSTUVWXYZ"

func sendSignIn(t *testing.T, smtpURL string) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, "Dapple <hello@dapple.test>")
	require.NoError(t, err)
	message, err := mail.ComposeSignIn("walker@example.com", link, "012345", 15*time.Minute)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSignInMailHasLinkAndCodeInBothParts(t *testing.T) {
	server := mailtest.NewServer(t)

	require.NoError(t, sendSignIn(t, server.URL))

	data := server.ListDeliveries()[0].Data
	require.Contains(t, data, "multipart/alternative")
	require.Equal(t, 2, strings.Count(data, link))
	require.Equal(t, 2, strings.Count(data, "012345"))
}

func TestSendErrorOmitsTheAddress(t *testing.T) {
	server := mailtest.NewServer(t)
	server.IsRejecting.Store(true)

	err := sendSignIn(t, server.URL)

	require.ErrorContains(t, err, "is unavailable")
	require.NotContains(t, err.Error(), "walker@example.com")
}

func TestSendFailsWhenTheServerIsDown(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	require.ErrorContains(t, sendSignIn(t, "smtp://"+listener.Addr().String()), "send mail")
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	_, err := mail.NewSMTPSender("https://user:secret@localhost", "hello@dapple.test")

	require.EqualError(t, err, "SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
}
