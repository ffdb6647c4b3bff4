package auth

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailAcceptsTypedAndPastedForms(t *testing.T) {
	for _, text := range []string{
		"walker@example.com", " Walker@Example.COM\n", "walker@example.com.", "mailto:walker@example.com",
		"A Walker <walker@example.com>", "\u200bwalker@example.com\u00a0",
	} {
		email, err := NormalizeEmail(text)

		require.NoError(t, err, text)
		require.Equal(t, "walker@example.com", email, text)
	}
}

func TestNormalizeEmailEncodesAnInternationalDomain(t *testing.T) {
	email, err := NormalizeEmail("o'walker+dapple@Bücher.example")

	require.NoError(t, err)
	require.Equal(t, "o'walker+dapple@xn--bcher-kva.example", email)
}

func TestNormalizeEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, text := range []string{
		"", "walker", "walker@", "@example.com", "walker@example", "walker@example,com", "wal ker@example.com",
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com", `"a b"@example.com`,
	} {
		_, err := NormalizeEmail(text)

		require.ErrorIs(t, err, ErrEmailInvalid, text)
	}
}

func FuzzNormalizeEmailIsIdempotent(f *testing.F) {
	f.Add(" Walker@Example.com ")
	f.Add("A <a@bücher.example>")
	f.Fuzz(func(t *testing.T, text string) {
		email, err := NormalizeEmail(text)
		if err != nil {
			return
		}
		again, err := NormalizeEmail(email)
		require.NoError(t, err)
		require.Equal(t, email, again)
	})
}
