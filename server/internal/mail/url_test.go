package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// buildClient returns the client that Send would use. It does not connect.
func buildClient(t *testing.T, smtpURL string) *gomail.Client {
	t.Helper()
	sender, err := NewSMTPSender(smtpURL, "hello@dapple.test")
	require.NoError(t, err)
	client, err := gomail.NewClient(sender.host, sender.options...)
	require.NoError(t, err)
	return client
}

func TestSTARTTLSIsMandatoryUnlessLoopbackOrDisabled(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtp://mail.test":                "TLSMandatory",
		"smtp://mail.test?starttls=false": "NoTLS",
		"smtp://localhost:1025":           "NoTLS",
	} {
		require.Equal(t, expected, buildClient(t, smtpURL).TLSPolicy(), smtpURL)
	}
}

func TestDefaultPortFollowsTheScheme(t *testing.T) {
	require.Equal(t, "mail.test:587", buildClient(t, "smtp://user:secret@mail.test").ServerAddr())
	require.Equal(t, "mail.test:465", buildClient(t, "smtps://user:secret@mail.test").ServerAddr())
}
