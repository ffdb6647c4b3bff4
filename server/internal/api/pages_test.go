package api

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
)

func newPageServer(t *testing.T) *testServer {
	return newTestServer(t, Dependencies{Pages: fstest.MapFS{
		"watch.html":           {Data: []byte("<title>Viewer</title>")},
		"assets/watch-1a2b.js": {Data: []byte("start()")},
	}})
}

func TestViewerPageIsPrivate(t *testing.T) {
	response := newPageServer(t).get("/watch/abc")

	require.Equal(t, "<title>Viewer</title>", response.Body.String())
	require.Equal(t, "no-store", response.Header().Get("Cache-Control"))
	require.Equal(t, "no-referrer", response.Header().Get("Referrer-Policy"))
	require.Equal(t, "noindex", response.Header().Get("X-Robots-Tag"))
	require.Contains(t, response.Header().Get("Content-Security-Policy"), "default-src 'self'")
}

func TestShortPageIsNotLabelledAsGzip(t *testing.T) {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/watch/abc", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	newPageServer(t).handler.ServeHTTP(recorder, request)

	// Result holds the headers as they were sent; the middleware edits the recorder's afterwards.
	response := recorder.Result()
	require.NoError(t, response.Body.Close())
	require.Empty(t, response.Header.Get("Content-Encoding"))
	require.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
}

func TestAssetIsCacheable(t *testing.T) {
	response := newPageServer(t).get("/assets/watch-1a2b.js")

	require.Equal(t, "start()", response.Body.String())
	require.Contains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestUnknownAssetIsNotFound(t *testing.T) {
	for _, path := range []string{"/assets/other.js", "/assets/..", "/assets/"} {
		requireProblem(t, newPageServer(t).get(path), http.StatusNotFound, ProblemCodeNotFound)
	}
}

func TestUnbuiltPageNamesTheMissingStep(t *testing.T) {
	problem := requireProblem(t, newPageServer(t).get("/sign-in"), http.StatusServiceUnavailable, ProblemCodeUnavailable)

	require.Contains(t, problem.Detail, "build web/")
}

func TestAssetLinksNameTheAndroidApp(t *testing.T) {
	server := newTestServer(t, Dependencies{Config: loadTestConfig(t, map[string]string{"ANDROID_CERT_FINGERPRINTS": testFingerprint})})

	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {"namespace": "android_app", "package_name": "app.dapple", "sha256_cert_fingerprints": ["`+testFingerprint+`"]}
	}]`, server.get("/.well-known/assetlinks.json").Body.String())
}

func TestAppleAssociationNamesTheIOSApp(t *testing.T) {
	server := newTestServer(t, Dependencies{Config: loadTestConfig(t, map[string]string{"APPLE_APP_IDS": "TEAM.app.dapple"})})

	require.JSONEq(t, `{
		"applinks": {"details": [{"appIDs": ["TEAM.app.dapple"], "components": [{"/": "/sign-in"}, {"/": "/watch/*"}]}]},
		"webcredentials": {"apps": ["TEAM.app.dapple"]}
	}`, server.get("/.well-known/apple-app-site-association").Body.String())
}
