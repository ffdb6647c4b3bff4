package importer

import (
	"regexp"

	"dapple.app/server/internal/osm"
)

// The shares of a prominence of 1.
const (
	encyclopediaProminence = 0.25
	sightProminence        = 0.25
	translationProminence  = 0.5
	// A city's main sights have about this many translated names.
	maxTranslationCount = 8
)

var translatedNamePattern = regexp.MustCompile(`^name:[a-z]{2,3}$`)

// estimateProminence returns how well known a place is, from 0 to 1. A place needs its own Wikipedia or Wikidata entry
// to have any, because the enclosures of a zoo and the branches of a chain have translated names too.
func estimateProminence(tags osm.Tags) float32 {
	if tags.GetFirst("wikidata", "wikipedia") == "" {
		return 0
	}
	translationCount := 0
	for key := range tags {
		if translatedNamePattern.MatchString(key) {
			translationCount++
		}
	}
	prominence := encyclopediaProminence + translationProminence*min(float32(translationCount)/maxTranslationCount, 1)
	if tags.Is("tourism", "attraction", "museum", "zoo") {
		prominence += sightProminence
	}
	return prominence
}
