// Package server embeds the OpenAPI file, which must stay in the module root to be embeddable.
package server

import _ "embed" // Enables go:embed.

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
