// Package rapidtest makes property tests deterministic.
package rapidtest

import (
	"flag"
	"log"
	"testing"
)

// RunSeeded is the body of a TestMain. It runs the tests with a fixed seed, which -rapid.seed overrides.
func RunSeeded(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
