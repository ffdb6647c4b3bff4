package auth

import (
	"errors"
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
)

const maxEmailLength = 254

// ErrEmailInvalid means that a text is not one deliverable email address.
var ErrEmailInvalid = errors.New("expected one email address, such as name@example.com")

// Narrower than RFC 5322: no quoted local part, no address literal, and a domain with at least two labels.
var normalizedEmailPattern = regexp.MustCompile("^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@[a-z0-9-]+(\\.[a-z0-9-]+)+$")

// NormalizeEmail returns the canonical form of an address as people type or paste it: with any case,
// surrounding or invisible characters, a mailto: prefix, a display name or an international domain.
func NormalizeEmail(text string) (string, error) {
	text = strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, text)
	text = strings.TrimSuffix(strings.TrimPrefix(strings.TrimSpace(text), "mailto:"), ".")
	parsed, err := netmail.ParseAddress(text)
	if err != nil {
		return "", ErrEmailInvalid
	}
	localPart, domain, _ := strings.Cut(parsed.Address, "@")
	domain, err = idna.Lookup.ToASCII(domain)
	email := localPart + "@" + domain
	if err != nil || len(email) > maxEmailLength || !normalizedEmailPattern.MatchString(email) {
		return "", ErrEmailInvalid
	}
	return email, nil
}
