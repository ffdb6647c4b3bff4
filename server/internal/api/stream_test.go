package api

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// A test fails after this long without the expected frame. Passing tests never wait for it.
const frameTimeout = time.Minute

type testViewer struct {
	t    *testing.T
	conn *websocket.Conn
}

func (s *testServer) dialShare(id string) (viewer *testViewer, status int) {
	listener := httptest.NewServer(s.handler)
	s.t.Cleanup(listener.Close)
	conn, response, err := websocket.DefaultDialer.Dial(strings.Replace(listener.URL, "http", "ws", 1)+"/shares/"+id+"/live", http.Header{"Accept-Encoding": {"gzip"}})
	require.NotNil(s.t, response, err)
	require.NoError(s.t, response.Body.Close())
	if err == nil {
		s.t.Cleanup(func() { _ = conn.Close() })
		require.NoError(s.t, conn.SetReadDeadline(time.Now().Add(frameTimeout)))
	}
	return &testViewer{t: s.t, conn: conn}, response.StatusCode
}

// openViewer connects and consumes the first snapshot.
func (s *testServer) openViewer(id string) *testViewer {
	viewer, _ := s.dialShare(id)
	require.Equal(s.t, ShareEventTypeSnapshot, viewer.readEvent().Type)
	return viewer
}

// readEvent checks the next frame against openapi.yaml and returns it.
func (v *testViewer) readEvent() ShareEvent {
	_, frame, err := v.conn.ReadMessage()
	require.NoError(v.t, err)
	var document any
	require.NoError(v.t, json.Unmarshal(frame, &document))
	require.NoError(v.t, getDocument(v.t).Components.Schemas["ShareEvent"].Value.VisitJSON(document))
	var event ShareEvent
	require.NoError(v.t, json.Unmarshal(frame, &event))
	return event
}

// readPosition returns the position of the next event that has one. The relay may send a snapshot at any time.
func (v *testViewer) readPosition() LocationPing {
	for {
		event := v.readEvent()
		if event.Ping != nil {
			return *event.Ping
		}
		if event.Share.LastPing != nil {
			return *event.Share.LastPing
		}
	}
}

func (v *testViewer) readEndReason() ShareEndReason {
	for {
		if event := v.readEvent(); event.Type == ShareEventTypeEnded {
			return *event.EndReason
		}
	}
}

func (v *testViewer) readCloseCode() int {
	for {
		if _, _, err := v.conn.ReadMessage(); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(v.t, err, &closeErr)
			return closeErr.Code
		}
	}
}

func TestFirstFrameIsASnapshot(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 0)

	viewer, _ := d.dialShare(id)

	require.Equal(t, ShareEvent{Type: "snapshot", Share: new(d.getShare(id))}, viewer.readEvent())
}

func TestPingReachesAViewerOnAnotherReplica(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.addReplica(t, Dependencies{}).openViewer(id)

	walker.sendPing(id, 15*time.Second)

	require.Equal(t, newPing(15*time.Second), viewer.readPosition())
}

func TestViewerGetsNeitherLatePingsNorThoseOfOtherShares(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.openViewer(id)

	walker.sendPing(id, 30*time.Second)
	walker.sendPing(id, 15*time.Second)
	walker.sendPing(walker.createShare().ID, 40*time.Second)
	walker.sendPing(id, 45*time.Second)

	for position := viewer.readPosition(); position != newPing(45*time.Second); position = viewer.readPosition() {
		require.Equal(t, newPing(30*time.Second), position)
	}
}

func TestReplacedRouteReachesTheViewer(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.openViewer(id)

	walker.send(http.MethodPut, "/shares/"+id+"/route", object{"polyline": reroutedPolyline})

	polyline := sharedPolyline
	for polyline == sharedPolyline {
		polyline = viewer.readEvent().Share.Polyline
	}
	require.Equal(t, reroutedPolyline, polyline)
}

func TestEndReachesTheViewerAndClosesTheSocket(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.openViewer(id)

	walker.endShare(id, "arrived")

	require.Equal(t, ShareEndReasonArrived, viewer.readEndReason())
	require.Equal(t, websocket.CloseNormalClosure, viewer.readCloseCode())
}

func TestViewerOfAnEndedShareGetsOnlyTheReason(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.endShare(id, "abandoned")

	viewer, _ := d.dialShare(id)

	require.Equal(t, ShareEvent{Type: "ended", EndReason: new(ShareEndReasonAbandoned)}, viewer.readEvent())
}

func TestOpenViewerEndsAtTheExpiryWithoutAnyJob(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)
	d.advanceClock(6*time.Hour - 50*time.Millisecond)
	viewer := d.openViewer(id)

	d.advanceClock(50 * time.Millisecond)

	require.Equal(t, ShareEndReasonExpired, viewer.readEndReason())
}

func TestAccountDeletionEndsOpenViewers(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.addReplica(t, Dependencies{}).openViewer(id)

	walker.send(http.MethodDelete, "/account", nil)

	require.Equal(t, ShareEndReasonRevoked, viewer.readEndReason())
}

func TestViewerCatchesUpAfterTheRelayLosesItsConnection(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	viewer := d.openViewer(id)
	const listeners = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
	require.Eventually(t, func() bool { return d.countRows(listeners) == 1 }, frameTimeout, 10*time.Millisecond)
	_, err := d.pool.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 10000) FROM "+listeners)
	require.NoError(t, err)

	walker.sendPing(id, 15*time.Second)

	require.Equal(t, newPing(15*time.Second), viewer.readPosition())
}

func TestShutdownTellsViewersToReconnect(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)
	viewer := d.openViewer(id)

	close(d.shuttingDown)

	require.Equal(t, websocket.CloseTryAgainLater, viewer.readCloseCode())
}

func TestUnknownShareRefusesTheUpgrade(t *testing.T) {
	_, status := newDeployment(t).dialShare("0123456789abcdef0123456789abcdef")

	require.Equal(t, http.StatusNotFound, status)
}

func TestShareAllowsFiftyViewers(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)
	for range 50 {
		d.openViewer(id)
	}

	_, status := d.dialShare(id)

	require.Equal(t, http.StatusServiceUnavailable, status)
}

func TestReplicaLimitsItsViewers(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	for range testMaxViewerCount {
		d.openViewer(walker.createShare().ID)
	}

	_, status := d.dialShare(id)

	require.Equal(t, http.StatusServiceUnavailable, status)
}
