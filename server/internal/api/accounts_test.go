package api

import (
	"context"
	"encoding/hex"
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/ratelimit"
)

func (s *testServer) verifyToken(token string) *httptest.ResponseRecorder {
	return s.post("/auth/verify", object{"token": token})
}

func (s *testServer) verifyCode(email, code string) *httptest.ResponseRecorder {
	return s.post("/auth/verify-code", object{"email": email, "code": code})
}

func (s *testServer) signOut() *httptest.ResponseRecorder {
	return s.send(http.MethodDelete, "/auth/session", nil)
}

// addProxiedClient returns a client that the deployment sees at address.
func (d *deployment) addProxiedClient(t *testing.T, address string) *testServer {
	proxied := d.addReplica(t, Dependencies{Config: loadTestConfig(t, map[string]string{"TRUSTED_PROXIES": "192.0.2.1"})})
	return proxied.withHeader("X-Forwarded-For", address)
}

func TestMailedLinkSignsInForNinetyDays(t *testing.T) {
	session := newDeployment(t).createSession(walkerEmail)

	require.Equal(t, walkerEmail, session.Email)
	require.Equal(t, time.Date(2026, time.October, 13, 12, 0, 0, 0, time.UTC), session.ExpiresAt)
}

func TestAddressVariantsReachOneAccount(t *testing.T) {
	d := newDeployment(t)

	require.Equal(t, d.createSession(walkerEmail).AccountID, d.createSession(" Walker@Example.com ").AccountID)
}

func TestInvalidAddressNamesTheField(t *testing.T) {
	response := newDeployment(t).post("/auth/magic", object{"email": "walker@example"})

	require.Equal(t, "email", *requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest).Field)
}

func TestOneOfManyConcurrentUsesOfATokenSucceeds(t *testing.T) {
	d := newDeployment(t)
	replicas := []*testServer{d.testServer, d.addReplica(t, Dependencies{})}
	token, _ := d.requestMail(walkerEmail)

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = replicas[index%2].verifyToken(token).Code })
	}
	group.Wait()

	require.ElementsMatch(t, []int{200, 400, 400, 400}, statuses)
}

func TestLinkAndCodeExpireAfterFifteenMinutes(t *testing.T) {
	d := newDeployment(t)
	token, code := d.requestMail(walkerEmail)

	d.advanceClock(15 * time.Minute)

	requireProblem(t, d.verifyToken(token), http.StatusBadRequest, ProblemCodeTokenInvalid)
	requireProblem(t, d.verifyCode(walkerEmail, code), http.StatusBadRequest, ProblemCodeCodeInvalid)
}

func TestEarlierLinkWorksAfterAResend(t *testing.T) {
	d := newDeployment(t)
	token, _ := d.requestMail(walkerEmail)
	d.advanceClock(14 * time.Minute)
	d.requestMail(walkerEmail)

	require.Equal(t, http.StatusOK, d.verifyToken(token).Code)
}

func TestSigningInInvalidatesTheOtherLinks(t *testing.T) {
	d := newDeployment(t)
	token, _ := d.requestMail(walkerEmail)
	d.createSession(walkerEmail)

	requireProblem(t, d.verifyToken(token), http.StatusBadRequest, ProblemCodeTokenInvalid)
}

func TestOpeningTheLinkConsumesNothing(t *testing.T) {
	d := newDeployment(t)
	withPages := d.addReplica(t, Dependencies{Pages: fstest.MapFS{"sign-in.html": {}}})
	token, _ := d.requestMail(walkerEmail)

	require.Equal(t, http.StatusOK, withPages.get("/sign-in?token="+token).Code)

	require.Equal(t, http.StatusOK, d.verifyToken(token).Code)
}

func TestCodeIgnoresSpacesAndHyphens(t *testing.T) {
	d := newDeployment(t)
	_, code := d.requestMail(walkerEmail)

	require.Equal(t, http.StatusOK, d.verifyCode("WALKER@example.com", " "+code[:3]+" - "+code[3:]).Code)
}

func TestUsingTheCodeConsumesTheLink(t *testing.T) {
	d := newDeployment(t)
	token, code := d.requestMail(walkerEmail)
	require.Equal(t, http.StatusOK, d.verifyCode(walkerEmail, code).Code)

	requireProblem(t, d.verifyToken(token), http.StatusBadRequest, ProblemCodeTokenInvalid)
}

func TestCodeIsBoundToItsAddress(t *testing.T) {
	d := newDeployment(t)
	_, code := d.requestMail(walkerEmail)

	requireProblem(t, d.verifyCode("other@example.com", code), http.StatusBadRequest, ProblemCodeCodeInvalid)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		t.Run(fmt.Sprintf("after %d wrong codes", wrongCount), func(t *testing.T) {
			d := newDeployment(t)
			_, code := d.requestMail(walkerEmail)
			for range wrongCount {
				d.verifyCode(walkerEmail, "wrong")
			}

			require.Equal(t, expectedStatus, d.verifyCode(walkerEmail, code).Code)
		})
	}
}

func TestResponsesDoNotRevealAnAccount(t *testing.T) {
	d := newDeployment(t)
	d.createSession(walkerEmail)

	for _, path := range []string{"/auth/magic", "/auth/verify-code"} {
		known := d.post(path, object{"email": walkerEmail, "code": "wrong"})
		unknown := d.post(path, object{"email": "other@example.com", "code": "wrong"})
		require.Equal(t, known, unknown)
	}
}

func TestDatabaseHoldsNoToken(t *testing.T) {
	d := newDeployment(t)
	session := d.createSession(walkerEmail)
	token, _ := d.requestMail(walkerEmail)

	dump := d.dumpTables("sessions", "magic_links")

	for _, secret := range []string{session.SessionToken, token} {
		require.NotContains(t, dump, secret)
		require.NotContains(t, dump, hex.EncodeToString([]byte(secret)))
	}
}

func TestAddressLimitHoldsAcrossReplicas(t *testing.T) {
	d := newDeployment(t)
	for range 5 {
		d.requestMail(walkerEmail)
	}

	response := d.addReplica(t, Dependencies{}).post("/auth/magic", object{"email": "Walker@example.com"})

	requireProblem(t, response, http.StatusTooManyRequests, ProblemCodeRateLimited)
	require.Equal(t, "900", response.Header().Get("Retry-After"))
}

func TestClientSendsAnAddressTwentyMailsADay(t *testing.T) {
	d := newDeployment(t)
	for range 20 {
		d.requestMail(walkerEmail)
		d.advanceClock(15 * time.Minute)
	}

	requireProblem(t, d.post("/auth/magic", object{"email": walkerEmail}), http.StatusTooManyRequests, ProblemCodeRateLimited)
}

func TestAnotherClientCannotSpendTheDailyMailLimit(t *testing.T) {
	d := newDeployment(t)
	other := d.addProxiedClient(t, "198.51.100.7")
	for range 21 {
		other.post("/auth/magic", object{"email": walkerEmail})
		d.advanceClock(15 * time.Minute)
	}

	require.Equal(t, http.StatusAccepted, d.post("/auth/magic", object{"email": walkerEmail}).Code)
}

func TestRefusedResendsDoNotCountAgainstTheDailyLimit(t *testing.T) {
	d := newDeployment(t)
	for range 21 {
		d.post("/auth/magic", object{"email": walkerEmail})
	}
	d.advanceClock(15 * time.Minute)

	require.Equal(t, http.StatusAccepted, d.post("/auth/magic", object{"email": walkerEmail}).Code)
}

func TestMailIsSentAfterTheClientDisconnects(t *testing.T) {
	d := newDeployment(t)
	sender, err := mail.NewSMTPSender(d.smtp.URL, "hello@dapple.test")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, auth.NewService(d.pool, sender, "", d.getTime).SendMagicLink(ctx, walkerEmail, "client"))

	require.Len(t, d.smtp.ListDeliveries(), 1)
}

func TestClientTriesTenCodesOfAnAddressADay(t *testing.T) {
	d := newDeployment(t)
	for range 10 {
		requireProblem(t, d.verifyCode(walkerEmail, "wrong"), http.StatusBadRequest, ProblemCodeCodeInvalid)
	}

	requireProblem(t, d.verifyCode(walkerEmail, "wrong"), http.StatusTooManyRequests, ProblemCodeRateLimited)
}

func TestAnotherClientCannotSpendTheDailyCodeLimit(t *testing.T) {
	d := newDeployment(t)
	other := d.addProxiedClient(t, "198.51.100.7")
	for range 21 {
		other.verifyCode(walkerEmail, "wrong")
	}
	_, code := d.requestMail(walkerEmail)

	require.Equal(t, http.StatusOK, d.verifyCode(walkerEmail, code).Code)
}

func TestDailyCodeLimitRefusesTheCodeButNotTheLink(t *testing.T) {
	d := newDeployment(t)
	for _, address := range []string{"198.51.100.7", "198.51.100.8"} {
		other := d.addProxiedClient(t, address)
		for range 10 {
			other.verifyCode(walkerEmail, "wrong")
		}
	}
	token, code := d.requestMail(walkerEmail)

	requireProblem(t, d.verifyCode(walkerEmail, code), http.StatusTooManyRequests, ProblemCodeRateLimited)
	require.Equal(t, http.StatusOK, d.verifyToken(token).Code)
}

func TestWriteThatRacesAccountDeletionIsUnauthorized(t *testing.T) {
	for path, testCase := range map[string]struct {
		table string
		body  any
	}{
		"/shares":                           {"shares", newShareRequest()},
		"/auth/passkeys/registration/begin": {"passkey_ceremonies", nil},
	} {
		t.Run(testCase.table, func(t *testing.T) {
			d := newDeployment(t)
			walker := d.signIn(walkerEmail)
			// The trigger deletes the account between the request's authentication and its insert.
			_, err := d.pool.Exec(t.Context(), `
				CREATE FUNCTION delete_accounts() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN DELETE FROM accounts; RETURN NEW; END $$;
				CREATE TRIGGER delete_accounts BEFORE INSERT ON `+testCase.table+` FOR EACH ROW EXECUTE FUNCTION delete_accounts()`)
			require.NoError(t, err)

			requireProblem(t, walker.post(path, testCase.body), http.StatusUnauthorized, ProblemCodeUnauthorized)
		})
	}
}

func TestClientLimitHoldsAcrossReplicas(t *testing.T) {
	d := newDeployment(t)
	deps := Dependencies{Config: loadTestConfig(t, map[string]string{"SIGN_IN_RATE_LIMIT_PER_HOUR": "2"})}
	first, second := d.addReplica(t, deps), d.addReplica(t, deps)
	first.verifyToken("wrong")
	second.verifyToken("wrong")

	requireProblem(t, first.post("/auth/magic", object{"email": walkerEmail}), http.StatusTooManyRequests, ProblemCodeRateLimited)
}

func TestMailOutageDoesNotUseUpTheAddressLimit(t *testing.T) {
	d := newDeployment(t)
	d.smtp.IsRejecting.Store(true)
	for range 6 {
		requireProblem(t, d.post("/auth/magic", object{"email": walkerEmail}), http.StatusServiceUnavailable, ProblemCodeMailUnavailable)
	}
	d.smtp.IsRejecting.Store(false)

	require.Equal(t, http.StatusAccepted, d.post("/auth/magic", object{"email": walkerEmail}).Code)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	d := newDeployment(t)
	phone, tablet := d.signIn(walkerEmail), d.signIn(walkerEmail)

	require.Equal(t, http.StatusNoContent, phone.signOut().Code)

	requireProblem(t, phone.signOut(), http.StatusUnauthorized, ProblemCodeUnauthorized)
	require.Equal(t, http.StatusNoContent, tablet.signOut().Code)
}

func TestSessionExpires(t *testing.T) {
	d := newDeployment(t)
	walker := d.signIn(walkerEmail)

	d.advanceClock(90 * 24 * time.Hour)

	requireProblem(t, walker.signOut(), http.StatusUnauthorized, ProblemCodeUnauthorized)
}

func TestAccountDeletionRemovesOnlyItsOwnRows(t *testing.T) {
	d := newDeployment(t)
	walker := d.signIn(walkerEmail)
	walker.sendPing(walker.createShare().ID, 0)
	walker.registerPasskey(newTestAuthenticator())
	d.requestMail(walkerEmail)
	otherShare := d.signIn("other@example.com").createShare()

	require.Equal(t, http.StatusNoContent, walker.send(http.MethodDelete, "/account", nil).Code)

	for table, expectedCount := range map[string]int{"accounts": 1, "sessions": 1, "shares": 1, "pings": 0, "passkeys": 0, "magic_links": 0} {
		require.Equal(t, expectedCount, d.countRows(table), table)
	}
	require.Equal(t, http.StatusOK, d.get("/shares/"+otherShare.ID).Code)
}

func TestCleanupDeletesOnlyExpiredCredentials(t *testing.T) {
	d := newDeployment(t)
	d.createSession(walkerEmail)
	d.requestMail(walkerEmail)
	d.post("/auth/passkeys/login/begin", nil)
	d.advanceClock(24 * time.Hour)

	require.NoError(t, auth.NewService(d.pool, nil, "", d.getTime).DeleteExpired(t.Context(), d.getTime()))
	require.NoError(t, ratelimit.NewShared(d.pool).DeleteExpired(t.Context(), d.getTime()))

	for table, expectedCount := range map[string]int{"sessions": 1, "magic_links": 0, "passkey_ceremonies": 0, "rate_limits": 0} {
		require.Equal(t, expectedCount, d.countRows(table), table)
	}
}
