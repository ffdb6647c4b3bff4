package api

import (
	"bytes"
	"context"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/auth"
	"dapple.app/server/internal/mail"
	"dapple.app/server/internal/mail/mailtest"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/share"
)

const (
	walkerEmail        = "walker@example.com"
	testMaxViewerCount = 60
	testFingerprint    = "01:02:03:04:05:06:07:08:09:0A:0B:0C:0D:0E:0F:10:11:12:13:14:15:16:17:18:19:1A:1B:1C:1D:1E:1F:20"
)

var (
	deploymentStartTime = time.Date(2026, time.July, 15, 12, 0, 0, 0, time.UTC)
	mailedTokenPattern  = regexp.MustCompile(`https://dapple\.test/sign-in\?token=(\w+)`)
	mailedCodePattern   = regexp.MustCompile(`(?m)^(\d{6})\r?$`)
)

// deployment is what replicas share: a real database, an SMTP server on loopback, a manual clock and a log.
// It embeds a client of its first replica.
type deployment struct {
	*testServer
	pool         *pgxpool.Pool
	smtp         *mailtest.Server
	elapsed      atomic.Int64
	log          lockedBuffer
	shuttingDown chan struct{}
}

type lockedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *lockedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *lockedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// newDeployment also marks the test as parallel, since it has its own database.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	d := &deployment{pool: postgrestest.NewPool(t), smtp: mailtest.NewServer(t), shuttingDown: make(chan struct{})}
	d.testServer = d.addReplica(t, Dependencies{})
	return d
}

func (d *deployment) getTime() time.Time {
	return deploymentStartTime.Add(time.Duration(d.elapsed.Load()))
}

func (d *deployment) advanceClock(duration time.Duration) { d.elapsed.Add(int64(duration)) }

// addReplica completes deps with the account and share services, and returns a client of the new replica.
func (d *deployment) addReplica(t *testing.T, deps Dependencies) *testServer {
	t.Helper()
	sender, err := mail.NewSMTPSender(d.smtp.URL, "hello@dapple.test")
	require.NoError(t, err)
	relyingParty, err := auth.NewRelyingParty("https://dapple.test", []string{testFingerprint})
	require.NoError(t, err)

	deps.Pool, deps.Now, deps.ShuttingDown = d.pool, d.getTime, d.shuttingDown
	deps.Logger = slog.New(slog.NewJSONHandler(&d.log, nil))
	deps.Accounts = auth.NewService(d.pool, sender, "https://dapple.test", d.getTime)
	deps.Passkeys = auth.NewPasskeys(d.pool, relyingParty, d.getTime)
	deps.Shares = share.NewStore(d.pool, d.getTime)
	deps.Relay = share.NewRelay(deps.Shares, deps.Logger, testMaxViewerCount)

	ctx, cancel := context.WithCancel(t.Context())
	var relayGroup sync.WaitGroup
	relayGroup.Go(func() { deps.Relay.Run(ctx) })
	t.Cleanup(func() { cancel(); relayGroup.Wait() })
	return newTestServer(t, deps)
}

// requestMail asks for a sign-in mail and returns the token and code that arrive over SMTP.
func (d *deployment) requestMail(email string) (token, code string) {
	d.t.Helper()
	require.Equal(d.t, http.StatusAccepted, d.post("/auth/magic", object{"email": email}).Code)
	deliveries := d.smtp.ListDeliveries()
	data := deliveries[len(deliveries)-1].Data
	return mailedTokenPattern.FindStringSubmatch(data)[1], mailedCodePattern.FindStringSubmatch(data)[1]
}

func (d *deployment) createSession(email string) Session {
	d.t.Helper()
	token, _ := d.requestMail(email)
	return decodeBody[Session](d.t, d.post("/auth/verify", object{"token": token}), http.StatusOK)
}

// signIn returns a client of the first replica with a new session.
func (d *deployment) signIn(email string) *testServer {
	d.t.Helper()
	return d.withSession(d.createSession(email))
}

func (s *testServer) withSession(session Session) *testServer {
	return s.withHeader("Authorization", "Bearer "+session.SessionToken)
}

// countRows counts the rows of from, a table name with an optional WHERE clause.
func (d *deployment) countRows(from string) int {
	d.t.Helper()
	var rowCount int
	require.NoError(d.t, d.pool.QueryRow(d.t.Context(), "SELECT count(*) FROM "+from).Scan(&rowCount))
	return rowCount
}

// dumpTables returns the rows of tables as text.
func (d *deployment) dumpTables(tables ...string) string {
	d.t.Helper()
	var dump strings.Builder
	for _, table := range tables {
		var rows string
		require.NoError(d.t, d.pool.QueryRow(d.t.Context(), "SELECT coalesce(json_agg(t)::text, '') FROM "+table+" t").Scan(&rows))
		dump.WriteString(rows)
	}
	return dump.String()
}
