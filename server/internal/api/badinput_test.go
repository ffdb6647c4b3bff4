package api

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/importer"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/regiontest"
)

// badValues replace each field of a valid request in turn. Some are valid for some fields.
var badValues = []any{
	nil, true, object{}, object{"lat": 90, "lng": 180}, []any{}, []any{nil}, []any{"\x00"}, slices.Repeat([]any{"x"}, 1000),
	0, -1, 0.5, 90, -180, 1e9, 1e308, -1e308, 5e-324, json.RawMessage("1e999"),
	"", " ", "x", "\x00", "a\x00b@example.com", "\u202e\U0001F333", json.RawMessage(`"\ud800"`), `%_\'"; --`, strings.Repeat("x", 199), strings.Repeat("x y", 666), strings.Repeat("x", 100_001),
	"0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "1970-01-01T00:00:00+14:00", "2099-12-31T23:59:59-12:00", "2026-02-30T00:00:00Z", "2026-07-15T13:00:00+24:00",
	"????", "~~~~", strings.Repeat("?", 100_000), geo.EncodePolyline([]geo.LatLng{regiontest.Origin}),
	geo.EncodePolyline([]geo.LatLng{regiontest.Origin, regiontest.Origin}),
	geo.EncodePolyline([]geo.LatLng{regiontest.Origin, {Lat: -90, Lng: -180}, regiontest.Origin, regiontest.Origin}),
}

var badBodies = []string{"", "null", "[]", "{", "{}{}", `"text"`, "\xff\xfe", strings.Repeat("[", 50_000)}

var badPathValues = []string{"x", "-1", "0", "20", "1.5", "1048575", "4102444800", "99999999999999999999", "%00", "%ff", "%20", strings.Repeat("9", 5000)}

// listValidBodies returns valid bodies, which together use every field, for each operation that takes one.
func listValidBodies() map[string][]object {
	start := object{"lat": regiontest.Origin.Lat, "lng": regiontest.Origin.Lng}
	endPoint := regiontest.ToLatLng(regiontest.XY{200, 0})
	end, polyline := object{"lat": endPoint.Lat, "lng": endPoint.Lng}, geo.EncodePolyline([]geo.LatLng{regiontest.Origin, endPoint})
	const at = "2026-07-15T12:00:00Z"
	polylineRequest := []object{{"polyline": polyline, "persona": "senior", "departureAt": at, "seasonOverride": "auto"}}
	passkeyResult := []object{{"ceremonyId": "unknown", "credential": object{"id": "AA"}}}
	return map[string][]object{
		"POST /routes": {
			{"mode": "ab", "start": start, "end": end, "persona": "walker", "departureAt": at, "seasonOverride": "auto"},
			{"mode": "loop", "start": start, "targetDistanceM": 800, "persona": "stroller", "departureAt": at},
			{"mode": "loop", "start": start, "targetDurationS": 600, "persona": "walker", "departureAt": at},
		},
		"POST /routes/evaluate": polylineRequest,
		"POST /corridors":       polylineRequest,
		"POST /forecast":        {{"location": start, "startAt": at, "seasonOverride": "auto"}},
		"POST /planner": {
			{"location": start, "startAt": at, "persona": "cyclist", "hasBikeLights": true, "seasonOverride": "auto"},
			{"polyline": polyline, "startAt": at, "persona": "walker"},
		},
		"POST /places/autocomplete": {{"text": "mill", "near": start}},
		"POST /places/reverse":      {start},
		"POST /places/nearby": {
			{"location": start, "persona": "walker", "category": "coffee"},
			{"location": start, "persona": "walker", "text": "mill"},
		},
		"POST /auth/magic":                        {{"email": "other@example.com"}},
		"POST /auth/verify":                       {{"token": "unknown"}},
		"POST /auth/verify-code":                  {{"email": "other@example.com", "code": "unknown"}},
		"POST /auth/passkeys/registration/finish": passkeyResult,
		"POST /auth/passkeys/login/finish":        passkeyResult,
		"POST /shares":                            {newShareRequest()},
		"POST /shares/:id/pings":                  {{"lat": 50, "lng": 8, "ts": at, "status": "moving"}},
		"PUT /shares/:id/route":                   {{"polyline": polyline}},
		"POST /shares/:id/end":                    {{"reason": "ended"}},
	}
}

// listMutations returns copies of valid with one field, at any depth, removed or replaced by a bad value.
func listMutations(valid object) []object {
	var mutations []object
	for key, value := range valid {
		without := maps.Clone(valid)
		delete(without, key)
		mutations = append(mutations, without)
		replacements := slices.Clone(badValues)
		if nested, ok := value.(object); ok {
			for _, mutation := range listMutations(nested) {
				replacements = append(replacements, mutation)
			}
		}
		for _, replacement := range replacements {
			mutation := maps.Clone(valid)
			mutation[key] = replacement
			mutations = append(mutations, mutation)
		}
	}
	return mutations
}

// listPaths returns the valid path of template first, then that path with each parameter replaced by each bad value.
func listPaths(template, shareID string) []string {
	fill := strings.NewReplacer(":id", shareID, ":unixTime", "1784116800", ":z", "16", ":x", "34224", ":y", "22226").Replace
	paths := []string{fill(template)}
	for _, segment := range strings.Split(template, "/") {
		if strings.HasPrefix(segment, ":") {
			for _, value := range badPathValues {
				paths = append(paths, fill(strings.Replace(template, segment, value, 1)))
			}
		}
	}
	return paths
}

// newCompleteServer starts a replica with every service and one city block, and returns a function that signs in to it.
func newCompleteServer(t *testing.T) (*deployment, func(email string) *testServer) {
	d := newDeployment(t)
	town := regiontest.NewBuilder()
	town.AddRectangle(osm.Tags{"highway": "residential", "name": "Mill Lane"}, regiontest.XY{0, 0}, regiontest.XY{200, 200})
	town.AddNode(osm.Tags{"amenity": "cafe", "name": "Mill Café"}, regiontest.XY{100, 10})
	result := town.BuildResult(t)
	require.NoError(t, importer.Store(t.Context(), d.pool, result))
	replica := d.addReplica(t, Dependencies{
		Config:  loadTestConfig(t, map[string]string{"SIGN_IN_RATE_LIMIT_PER_HOUR": "100000"}),
		Regions: staticCatalog{result.Region},
		Weather: newConstantWeather(deploymentStartTime.Add(time.Hour), 30),
	})
	return d, func(email string) *testServer { return replica.withSession(d.createSession(email)) }
}

// The test client also checks each response against openapi.yaml.
func TestNoOperationFailsOnBadInput(t *testing.T) {
	d, signIn := newCompleteServer(t)
	operations, err := loadOperations()
	require.NoError(t, err)
	validBodies, requestCount := listValidBodies(), 0

	for index, key := range slices.Sorted(maps.Keys(operations)) {
		d.advanceClock(time.Hour) // Resets the sign-in rate limit.
		client := signIn(fmt.Sprintf("walker%d@example.com", index))
		method, template, _ := strings.Cut(key, " ")
		paths := listPaths(template, client.createShare().ID)
		check := func(path string, body any) {
			requestCount++
			response := client.send(method, path, body)
			assert.Less(t, response.Code, http.StatusInternalServerError, "%s %.100s with %.300s", method, path, fmt.Sprint(body))
		}

		var firstBody any
		if operations[key].Operation.RequestBody != nil {
			require.Contains(t, validBodies, key)
			firstBody = validBodies[key][0]
		}
		for _, valid := range validBodies[key] {
			require.NotRegexp(t, `invalid_request|outside_coverage|unauthorized`, client.send(method, paths[0], valid).Body.String(), key)
			for _, mutation := range listMutations(valid) {
				check(paths[0], mutation)
			}
		}
		for _, path := range paths {
			check(path, firstBody)
		}
		for _, body := range badBodies {
			check(paths[0], []byte(body))
		}
	}

	t.Logf("sent %d requests to %d operations", requestCount, len(operations))
	for line := range strings.Lines(d.log.String()) {
		assert.NotContains(t, line, `"level":"ERROR"`)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	response := newTestServer(t, Dependencies{}).post("/forecast", []byte(strings.Repeat(" ", 256<<10+1)))

	requireProblem(t, response, http.StatusRequestEntityTooLarge, ProblemCodeBodyTooLarge)
}

func TestOversizedBodyOfUnknownLengthIsRefused(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/forecast", io.MultiReader(strings.NewReader(strings.Repeat(" ", 256<<10+1))))
	response := httptest.NewRecorder()

	newTestServer(t, Dependencies{}).handler.ServeHTTP(response, request)

	requireProblem(t, response, http.StatusRequestEntityTooLarge, ProblemCodeBodyTooLarge)
}

func TestValidationProblemNamesTheFieldAndTheRule(t *testing.T) {
	response := newTestServer(t, Dependencies{}).post("/forecast", object{"location": object{"lat": 91, "lng": 0}, "startAt": "2026-07-15T13:00:00Z"})

	require.Equal(t, "location.lat: number must be at most 90", requireProblem(t, response, http.StatusBadRequest, ProblemCodeInvalidRequest).Detail)
}

func TestKeyInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	body := []byte(`{"location":{"lat":52,"lng":13},"startAt":"2026-07-15T13:00:00Z","SEASONOVERRIDE":"winter"}`)

	forecast := decodeBody[Forecast](t, newTestServer(t, Dependencies{}).post("/forecast", body), http.StatusOK)

	require.Equal(t, WeightingSummer, forecast.Weighting)
}

func TestUnknownPathIsAProblem(t *testing.T) {
	requireProblem(t, newTestServer(t, Dependencies{}).get("/unknown"), http.StatusNotFound, ProblemCodeNotFound)
}

func TestWrongMethodIsAProblem(t *testing.T) {
	requireProblem(t, newTestServer(t, Dependencies{}).get("/routes"), http.StatusMethodNotAllowed, ProblemCodeMethodNotAllowed)
}

func TestEveryProblemCodeHasAStatus(t *testing.T) {
	for _, code := range getDocument(t).Components.Schemas["ProblemCode"].Value.Enum {
		require.Contains(t, statusByProblemCode, ProblemCode(code.(string)))
	}
}
