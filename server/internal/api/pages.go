package api

import (
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"

	"dapple.app/server/internal/config"
)

// The pages load nothing from another origin. Leaflet needs inline styles and data: images.
const contentSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// registerPages serves what browsers and operating systems request, which openapi.yaml does not describe.
func registerPages(router gin.IRoutes, files fs.FS, settings config.Config) {
	// Mail scanners and link previews also send HEAD. Neither method reads the token or the share.
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, "/watch/:id", servePage(files, "watch.html"))
	router.Match(methods, "/sign-in", servePage(files, "sign-in.html"))
	router.Match(methods, "/assets/:name", serveAsset(files))
	router.Match(methods, "/.well-known/assetlinks.json", serveJSON(buildAssetLinks(settings)))
	router.Match(methods, "/.well-known/apple-app-site-association", serveJSON(buildAppleAssociation(settings)))
}

func servePage(files fs.FS, name string) gin.HandlerFunc {
	return func(c *gin.Context) {
		page, err := fs.ReadFile(files, name)
		if err != nil {
			writeError(c, newProblem(ProblemCodeUnavailable, name+" is not in this binary: build web/ before the server"))
			return
		}
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Data(http.StatusOK, "text/html; charset=utf-8", page)
	}
}

func serveAsset(files fs.FS) gin.HandlerFunc {
	return func(c *gin.Context) {
		path := "assets/" + c.Param("name")
		if info, err := fs.Stat(files, path); err != nil || info.IsDir() {
			writeError(c, newProblem(ProblemCodeNotFound, "no such asset"))
			return
		}
		// An asset's name contains a hash of its content.
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
		http.ServeFileFS(c.Writer, c.Request, files, path)
	}
}

func serveJSON(document any) gin.HandlerFunc {
	return func(c *gin.Context) { c.JSON(http.StatusOK, document) }
}

// buildAssetLinks lets the Android app open this host's links and use its passkeys.
func buildAssetLinks(settings config.Config) []gin.H {
	if len(settings.AndroidCertFingerprints) == 0 {
		return []gin.H{}
	}
	return []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             settings.AndroidPackageName,
			"sha256_cert_fingerprints": settings.AndroidCertFingerprints,
		},
	}}
}

// buildAppleAssociation lets the iOS app open this host's links and use its passkeys.
func buildAppleAssociation(settings config.Config) gin.H {
	if len(settings.AppleAppIDs) == 0 {
		return gin.H{}
	}
	return gin.H{
		"applinks": gin.H{"details": []gin.H{{
			"appIDs":     settings.AppleAppIDs,
			"components": []gin.H{{"/": "/sign-in"}, {"/": "/watch/*"}},
		}}},
		"webcredentials": gin.H{"apps": settings.AppleAppIDs},
	}
}
