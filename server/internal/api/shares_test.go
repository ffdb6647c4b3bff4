package api

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/share"
)

var (
	sharedPolyline   = geo.EncodePolyline([]geo.LatLng{{Lat: 52.5163, Lng: 13.3777}, {Lat: 52.5186, Lng: 13.3761}})
	reroutedPolyline = geo.EncodePolyline([]geo.LatLng{{Lat: 52.5163, Lng: 13.3777}, {Lat: 52.5145, Lng: 13.3501}})
)

func newShareRequest() object {
	return object{"walkId": "walk-1", "watcherLabels": []string{"Neighbour"}, "displayName": "Gran", "polyline": sharedPolyline}
}

func newPing(offset time.Duration) LocationPing {
	return LocationPing{Lat: 52.5163, Lng: 13.3777, TS: deploymentStartTime.Add(offset), Status: "moving"}
}

func (s *testServer) createShare() CreatedShare {
	return decodeBody[CreatedShare](s.t, s.post("/shares", newShareRequest()), http.StatusCreated)
}

func (s *testServer) getShare(id string) LiveShare {
	return decodeBody[LiveShare](s.t, s.get("/shares/"+id), http.StatusOK)
}

func (s *testServer) sendPing(id string, offset time.Duration) {
	require.Equal(s.t, http.StatusNoContent, s.post("/shares/"+id+"/pings", newPing(offset)).Code)
}

func (s *testServer) endShare(id, reason string) {
	require.Equal(s.t, http.StatusNoContent, s.post("/shares/"+id+"/end", object{"reason": reason}).Code)
}

// sendEveryWrite tries each operation that changes a share.
func (s *testServer) sendEveryWrite(id string) []*httptest.ResponseRecorder {
	return []*httptest.ResponseRecorder{
		s.post("/shares/"+id+"/pings", newPing(time.Minute)),
		s.send(http.MethodPut, "/shares/"+id+"/route", object{"polyline": reroutedPolyline}),
		s.post("/shares/"+id+"/end", object{"reason": "ended"}),
		s.send(http.MethodDelete, "/shares/"+id, nil),
	}
}

func newDeploymentWithShare(t *testing.T) (d *deployment, walker *testServer, id string) {
	d = newDeployment(t)
	walker = d.signIn(walkerEmail)
	return d, walker, walker.createShare().ID
}

func requireEnded(t *testing.T, response *httptest.ResponseRecorder, expectedReason ShareEndReason) {
	t.Helper()
	require.Equal(t, expectedReason, *requireProblem(t, response, http.StatusGone, ProblemCodeShareEnded).EndReason)
	require.NotRegexp(t, `lat|lng|polyline`, response.Body.String())
}

func (d *deployment) runRetentionJobs() {
	store := share.NewStore(d.pool, d.getTime)
	require.NoError(d.t, store.MarkExpired(d.t.Context(), d.getTime()))
	require.NoError(d.t, store.PurgeEnded(d.t.Context(), d.getTime()))
}

func TestShareLinkHasA128BitID(t *testing.T) {
	created := newDeployment(t).signIn(walkerEmail).createShare()

	require.Regexp(t, `^[0-9a-f]{32}$`, created.ID)
	require.Equal(t, "https://dapple.test/watch/"+created.ID, created.URL)
}

func TestShareIsPublicAndHasNoPositionBeforeTheStart(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)

	require.Equal(t, LiveShare{
		Status: "live", Polyline: sharedPolyline, DisplayName: "Gran", ExpiresAt: time.Date(2026, time.July, 15, 18, 0, 0, 0, time.UTC),
	}, d.getShare(id))
}

func TestLatePingDoesNotReplaceTheNewest(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 30*time.Second)
	walker.sendPing(id, 15*time.Second)

	require.Equal(t, newPing(30*time.Second), *d.getShare(id).LastPing)
}

func TestDuplicatePingIsAcknowledgedAndStoredOnce(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 0)
	walker.sendPing(id, 0)

	require.Equal(t, 1, d.countRows("pings"))
}

func TestPhoneWithAWrongClockKeepsItsPingOrder(t *testing.T) {
	const skew = 200 * 24 * time.Hour
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, skew+30*time.Second)
	walker.sendPing(id, skew+15*time.Second)

	require.Equal(t, newPing(skew+30*time.Second), *d.getShare(id).LastPing)
}

func TestPingFromTheFarFutureDoesNotFreezeTheDot(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 24*time.Hour)
	viewer := d.openViewer(id)

	walker.sendPing(id, 15*time.Second)

	for position := viewer.readPosition(); position != newPing(15*time.Second); position = viewer.readPosition() {
		require.Equal(t, newPing(24*time.Hour), position)
	}
}

func TestPingFromTheFarPastDoesNotReplaceTheNewest(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 0)
	walker.sendPing(id, -24*time.Hour)

	require.Equal(t, newPing(0), *d.getShare(id).LastPing)
}

func TestPingsAreLimitedTo600AMinute(t *testing.T) {
	_, walker, id := newDeploymentWithShare(t)
	for range 600 {
		walker.sendPing(id, 0)
	}

	requireProblem(t, walker.post("/shares/"+id+"/pings", newPing(0)), http.StatusTooManyRequests, ProblemCodeRateLimited)
}

func TestAnotherAccountCannotWriteToAShare(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)
	before := d.getShare(id)

	for _, response := range d.signIn("other@example.com").sendEveryWrite(id) {
		requireProblem(t, response, http.StatusForbidden, ProblemCodeForbidden)
	}

	require.Equal(t, before, d.getShare(id))
}

func TestViewerCannotWriteToAShare(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)

	for _, response := range d.sendEveryWrite(id) {
		requireProblem(t, response, http.StatusUnauthorized, ProblemCodeUnauthorized)
	}
}

func TestUnknownShareIsNotFound(t *testing.T) {
	walker, id := newDeployment(t).signIn(walkerEmail), "0123456789abcdef0123456789abcdef"

	for _, response := range append(walker.sendEveryWrite(id), walker.get("/shares/"+id)) {
		requireProblem(t, response, http.StatusNotFound, ProblemCodeNotFound)
	}
}

func TestEndedShareGivesItsReasonAndNoCoordinates(t *testing.T) {
	walker := newDeployment(t).signIn(walkerEmail)
	for _, reason := range []ShareEndReason{"arrived", "ended", "abandoned"} {
		id := walker.createShare().ID
		walker.sendPing(id, 0)

		walker.endShare(id, string(reason))

		requireEnded(t, walker.get("/shares/"+id), reason)
	}
}

func TestRevokedShareIsGone(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)

	require.Equal(t, http.StatusNoContent, walker.send(http.MethodDelete, "/shares/"+id, nil).Code)

	requireEnded(t, d.get("/shares/"+id), ShareEndReasonRevoked)
}

func TestWritesToAnEndedShareKeepTheFirstReason(t *testing.T) {
	_, walker, id := newDeploymentWithShare(t)
	walker.endShare(id, "arrived")

	for _, response := range walker.sendEveryWrite(id) {
		requireEnded(t, response, ShareEndReasonArrived)
	}
}

func TestShareExpiresAfterSixHoursWithoutAnyJob(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	d.advanceClock(6*time.Hour - time.Second)
	walker.sendPing(id, 0)

	d.advanceClock(time.Second)

	for _, response := range append(walker.sendEveryWrite(id), d.get("/shares/"+id)) {
		requireEnded(t, response, ShareEndReasonExpired)
	}
}

func TestPingsRouteAndLabelsAreDeleted24HoursAfterTheEnd(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 0)
	walker.endShare(id, "arrived")

	d.advanceClock(24*time.Hour - time.Second)
	d.runRetentionJobs()
	require.Equal(t, 1, d.countRows("pings"))

	d.advanceClock(time.Second)
	d.runRetentionJobs()
	require.Equal(t, 0, d.countRows("pings"))
	require.Equal(t, 1, d.countRows("shares WHERE num_nonnulls(walk_id, watcher_labels, display_name, polyline) = 0"))
}

func TestRetentionOfAnExpiredShareCountsFromItsExpiry(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.sendPing(id, 0)

	d.advanceClock(30 * time.Hour)
	d.runRetentionJobs()

	require.Equal(t, 0, d.countRows("pings"))
}

func TestPurgedShareExplainsItsEndFor30Days(t *testing.T) {
	d, walker, id := newDeploymentWithShare(t)
	walker.endShare(id, "arrived")

	d.advanceClock(29 * 24 * time.Hour)
	d.runRetentionJobs()
	requireEnded(t, d.get("/shares/"+id), ShareEndReasonArrived)

	d.advanceClock(24 * time.Hour)
	d.runRetentionJobs()
	requireProblem(t, d.get("/shares/"+id), http.StatusNotFound, ProblemCodeNotFound)
}

func TestMarkupInALabelOrNameStaysText(t *testing.T) {
	const markup = `<b>Gran</b> & "co" '); --`
	d, request := newDeployment(t), newShareRequest()
	request["watcherLabels"], request["displayName"] = []string{markup}, markup

	id := decodeBody[CreatedShare](t, d.signIn(walkerEmail).post("/shares", request), http.StatusCreated).ID

	var labels []string
	require.NoError(t, d.pool.QueryRow(t.Context(), `SELECT watcher_labels FROM shares`).Scan(&labels))
	require.Equal(t, []string{markup}, labels)
	require.Equal(t, markup, d.getShare(id).DisplayName)
}

func TestControlCharactersAreRemovedFromTheName(t *testing.T) {
	d, request := newDeployment(t), newShareRequest()
	request["displayName"] = " Gran\x00\nand\u202e Rex "

	id := decodeBody[CreatedShare](t, d.signIn(walkerEmail).post("/shares", request), http.StatusCreated).ID

	require.Equal(t, "Gran and Rex", d.getShare(id).DisplayName)
}

func TestViewersDoNotSeeTheLabels(t *testing.T) {
	d, _, id := newDeploymentWithShare(t)

	require.NotContains(t, d.get("/shares/"+id).Body.String(), "Neighbour")
}

func TestLogHoldsNoCoordinateAddressTokenOrShareID(t *testing.T) {
	d := newDeployment(t)
	session := d.createSession(walkerEmail)
	walker := d.withSession(session)
	id := walker.createShare().ID
	walker.sendEveryWrite(id)
	d.get("/shares/" + id + "/unknown")
	d.get("/tiles/base/16/35203/21493")
	d.smtp.IsRejecting.Store(true)
	d.post("/auth/magic", object{"email": walkerEmail})

	require.Contains(t, d.log.String(), `"route":"POST /shares/:id/pings","status":204`)
	for _, private := range []string{"52.5163", "/35203", walkerEmail, "192.0.2.1", session.SessionToken, id, "Gran"} {
		require.NotContains(t, d.log.String(), private)
	}
}
