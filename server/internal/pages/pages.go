// Package pages embeds the web pages that are built from web/.
package pages

import (
	"embed"
	"io/fs"
)

//go:embed static
var static embed.FS

// Open returns watch.html, sign-in.html and assets/. It is empty if web/ was not built before the server.
func Open() (fs.FS, error) { return fs.Sub(static, "static/dist") }
