package api

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"
)

// testAuthenticator is a virtual authenticator with one credential.
type testAuthenticator struct {
	relyingParty virtualwebauthn.RelyingParty
	device       virtualwebauthn.Authenticator
	credential   virtualwebauthn.Credential
}

func newTestAuthenticator() *testAuthenticator {
	return &testAuthenticator{
		relyingParty: virtualwebauthn.RelyingParty{ID: "dapple.test", Name: "Dapple", Origin: "https://dapple.test"},
		// Passkeys on phones are synchronised, which sets both backup flags.
		device:     virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{BackupEligible: true, BackupState: true}),
		credential: virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2),
	}
}

func (s *testServer) beginCeremony(path string) (ceremonyID, optionsJSON string) {
	challenge := decodeBody[PasskeyChallenge](s.t, s.post(path, nil), http.StatusOK)
	options, err := json.Marshal(challenge.Options)
	require.NoError(s.t, err)
	return challenge.CeremonyID, string(options)
}

func (s *testServer) beginRegistration() (string, *virtualwebauthn.AttestationOptions) {
	ceremonyID, optionsJSON := s.beginCeremony("/auth/passkeys/registration/begin")
	options, err := virtualwebauthn.ParseAttestationOptions(optionsJSON)
	require.NoError(s.t, err)
	return ceremonyID, options
}

// createAttestation begins a registration and returns the body that finishes it.
func (s *testServer) createAttestation(a *testAuthenticator) object {
	ceremonyID, options := s.beginRegistration()
	a.device.Options.UserHandle = []byte(options.UserID)
	attestation := virtualwebauthn.CreateAttestationResponse(a.relyingParty, a.device, a.credential, *options)
	return object{"ceremonyId": ceremonyID, "credential": json.RawMessage(attestation)}
}

func (s *testServer) registerPasskey(a *testAuthenticator) {
	response := s.post("/auth/passkeys/registration/finish", s.createAttestation(a))
	require.Equal(s.t, http.StatusNoContent, response.Code, response.Body.String())
}

// createAssertion begins a login and returns the body that finishes it.
func (s *testServer) createAssertion(a *testAuthenticator) object {
	ceremonyID, optionsJSON := s.beginCeremony("/auth/passkeys/login/begin")
	options, err := virtualwebauthn.ParseAssertionOptions(optionsJSON)
	require.NoError(s.t, err)
	assertion := virtualwebauthn.CreateAssertionResponse(a.relyingParty, a.device, a.credential, *options)
	return object{"ceremonyId": ceremonyID, "credential": json.RawMessage(assertion)}
}

func (s *testServer) finishLogin(assertion object) *httptest.ResponseRecorder {
	return s.post("/auth/passkeys/login/finish", assertion)
}

func newDeploymentWithPasskey(t *testing.T) (*deployment, *testAuthenticator) {
	d, authenticator := newDeployment(t), newTestAuthenticator()
	d.signIn(walkerEmail).registerPasskey(authenticator)
	return d, authenticator
}

func requirePasskeyInvalid(t *testing.T, response *httptest.ResponseRecorder) {
	t.Helper()
	requireProblem(t, response, http.StatusBadRequest, ProblemCodePasskeyInvalid)
}

func TestPasskeyCeremonyCanFinishOnAnotherReplica(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)

	response := d.addReplica(t, Dependencies{}).finishLogin(d.createAssertion(authenticator))

	session := decodeBody[Session](t, response, http.StatusOK)
	require.Equal(t, walkerEmail, session.Email)
	require.Equal(t, http.StatusNoContent, d.withSession(session).signOut().Code)
}

func TestPasskeyAcceptsTheAndroidAppOrigin(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)
	authenticator.relyingParty.Origin = "android:apk-key-hash:AQIDBAUGBwgJCgsMDQ4PEBESExQVFhcYGRobHB0eHyA"

	require.Equal(t, http.StatusOK, d.finishLogin(d.createAssertion(authenticator)).Code)
}

func TestPasskeyLoginRejectsAnInvalidAssertion(t *testing.T) {
	for name, modify := range map[string]func(*testAuthenticator){
		"another origin":       func(a *testAuthenticator) { a.relyingParty.Origin = "https://other.test" },
		"another key":          func(a *testAuthenticator) { a.credential.Key = newTestAuthenticator().credential.Key },
		"another user handle":  func(a *testAuthenticator) { a.device.Options.UserHandle = []byte("other") },
		"unknown credential":   func(a *testAuthenticator) { a.credential = newTestAuthenticator().credential },
		"no user verification": func(a *testAuthenticator) { a.device.Options.UserNotVerified = true },
	} {
		t.Run(name, func(t *testing.T) {
			d, authenticator := newDeploymentWithPasskey(t)
			modify(authenticator)

			requirePasskeyInvalid(t, d.finishLogin(d.createAssertion(authenticator)))
		})
	}
}

func TestPasskeyAssertionCannotBeReplayed(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)
	assertion := d.createAssertion(authenticator)
	require.Equal(t, http.StatusOK, d.finishLogin(assertion).Code)

	requirePasskeyInvalid(t, d.finishLogin(assertion))
}

func TestPasskeyCeremonyExpiresAfterFiveMinutes(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)
	assertion := d.createAssertion(authenticator)

	d.advanceClock(5 * time.Minute)

	requirePasskeyInvalid(t, d.finishLogin(assertion))
}

func TestPasskeyWithARegressedCounterIsRejected(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)
	authenticator.credential.Counter = 5
	require.Equal(t, http.StatusOK, d.finishLogin(d.createAssertion(authenticator)).Code)
	authenticator.credential.Counter = 3

	requirePasskeyInvalid(t, d.finishLogin(d.createAssertion(authenticator)))
}

func TestAnotherAccountCannotFinishARegistration(t *testing.T) {
	d := newDeployment(t)
	attestation := d.signIn(walkerEmail).createAttestation(newTestAuthenticator())

	requirePasskeyInvalid(t, d.signIn("other@example.com").post("/auth/passkeys/registration/finish", attestation))
}

func TestCredentialCannotBeRegisteredToASecondAccount(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)
	other := d.signIn("other@example.com")

	requirePasskeyInvalid(t, other.post("/auth/passkeys/registration/finish", other.createAttestation(authenticator)))
}

func TestRegistrationExcludesExistingPasskeys(t *testing.T) {
	d, authenticator := newDeploymentWithPasskey(t)

	_, options := d.signIn(walkerEmail).beginRegistration()

	require.True(t, authenticator.credential.IsExcludedForAttestation(*options))
}
