package auth

import (
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"net/url"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
)

// NewRelyingParty returns the WebAuthn relying party for the host of publicURL. iOS reports publicURL's
// origin; Android reports an origin made from one of the app's SHA-256 certificate fingerprints.
func NewRelyingParty(publicURL string, androidCertFingerprints []string) (*webauthn.WebAuthn, error) {
	parsed, err := url.Parse(publicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	var androidOrigins []string
	for _, fingerprint := range androidCertFingerprints {
		digest, err := hex.DecodeString(strings.ReplaceAll(fingerprint, ":", ""))
		if err != nil {
			return nil, fmt.Errorf("parse ANDROID_CERT_FINGERPRINTS: %w", err)
		}
		androidOrigins = append(androidOrigins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(digest))
	}
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:            parsed.Hostname(),
		RPDisplayName:   "Dapple",
		RPOrigins:       []string{parsed.Scheme + "://" + parsed.Host},
		RPOpaqueOrigins: androidOrigins,
		// A passkey is the only factor, so it must be discoverable and unlocked by the user.
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
	})
	if err != nil {
		return nil, fmt.Errorf("PUBLIC_URL is not a valid WebAuthn relying party: %w", err)
	}
	return relyingParty, nil
}
