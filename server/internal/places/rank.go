package places

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// A result's cost is the sum of these penalties and ln(1 + distance / distanceScaleM), less a bonus for prominence.
// A penalty of 1 weighs as much as being about three times as far away.
const (
	distanceScaleM = 1000.0

	prefixPenalty = 0.4
	// incompleteNamePenalty applies once when part of the name was not typed. It outweighs the distance across a city.
	incompleteNamePenalty = 3.0
	untypedWordPenalty    = 0.25
	laterWordPenalty      = 0.6
	// typoPenalty puts a correction after a name that starts with the text as typed.
	typoPenalty        = 3.8
	contextWordPenalty = 0.2
	// A street collects the postcodes and districts of all its addresses, so one of them can still fail to match.
	wrongContextPenalty  = 5.0
	inexactNumberPenalty = 0.5
	// missingNumberPenalty puts a street after the addresses that have the requested house number.
	missingNumberPenalty = 4.0
	// transitPenalty puts a street or square before the bus stop that is named after it.
	transitPenalty = 0.7
	// maxProminenceBonus is subtracted for a prominence of 1. It is below incompleteNamePenalty, so a sight does not
	// displace the street that it is named after.
	maxProminenceBonus = 2.0

	// duplicateDistanceM merges the entrances of an address and the platforms of a stop.
	duplicateDistanceM = 150
)

type match struct {
	Place
	textPenalty float64
	// isComplete is true when every word of the name was typed in full.
	isComplete bool
}

// scoreWord returns the penalty for reading the word at index as term, and false when they do not match.
func (q query) scoreWord(index int, term string) (penalty float64, isMatch bool) {
	word := q.words[index]
	switch {
	case term == word:
		return 0, true
	case index == len(q.words)-1 && strings.HasPrefix(term, word):
		return prefixPenalty, true
	default:
		return typoPenalty, slices.Contains(q.corrections[word], term)
	}
}

// findSpelling returns the spelling that best explains the word at index, preferring the parts of the name not yet typed.
func (q query) findSpelling(index int, spellings []spelling, isTyped []bool) (best spelling, penalty float64) {
	penalty = math.Inf(1)
	for _, candidate := range spellings {
		candidatePenalty, isMatch := q.scoreWord(index, candidate.term)
		if isTyped[candidate.firstWord] {
			candidatePenalty += wrongContextPenalty
		}
		if isMatch && candidatePenalty < penalty {
			best, penalty = candidate, candidatePenalty
		}
	}
	return best, penalty
}

func (q query) scoreContextWord(index int, contextTerms []string) float64 {
	penalty := wrongContextPenalty
	for _, term := range contextTerms {
		if termPenalty, isMatch := q.scoreWord(index, term); isMatch {
			penalty = min(penalty, termPenalty+contextWordPenalty)
		}
	}
	return penalty
}

func (q query) scorePlace(place Place) match {
	spellings, wordCount := listSpellings(cmp.Or(place.Name, place.Street))
	isTyped := make([]bool, wordCount)
	result := match{Place: place, textPenalty: q.scoreHouseNumber(place), isComplete: true}
	for index, word := range q.words {
		best, penalty := q.findSpelling(index, spellings, isTyped)
		if penalty >= typoPenalty {
			contextPenalty := q.scoreContextWord(index, listTerms(place.Postcode, place.City, place.District, place.Street, place.HouseNumber))
			if contextPenalty <= penalty {
				result.textPenalty += contextPenalty
				continue
			}
		}
		result.textPenalty += penalty
		result.isComplete = result.isComplete && (best.term == word || penalty >= typoPenalty)
		for offset := range best.wordCount {
			isTyped[best.firstWord+offset] = true
		}
	}
	if place.Prominence > 0 {
		markCityWords(isTyped, spellings, place.City)
	}
	result.isComplete = result.isComplete && !slices.Contains(isTyped, false)
	if !result.isComplete {
		result.textPenalty += scoreUntypedWords(isTyped)
	}
	if place.Category == Transit {
		result.textPenalty += transitPenalty
	}
	return result
}

// markCityWords counts the words of a name that refer to its city as typed. People in Heidelberg call "Heidelberger Schloss"
// and "Heidelberg Hauptbahnhof" by the last word alone.
func markCityWords(isTyped []bool, spellings []spelling, city string) {
	const minWordLength = 4 // Leaves out the "am" of "Frankfurt am Main".
	for _, cityWord := range tokenize(city) {
		for _, current := range spellings {
			if len(cityWord) >= minWordLength && current.wordCount == 1 && strings.HasPrefix(current.term, cityWord) {
				isTyped[current.firstWord] = true
			}
		}
	}
}

func scoreUntypedWords(isTyped []bool) float64 {
	penalty := incompleteNamePenalty
	for index, isWordTyped := range isTyped {
		switch {
		case isWordTyped:
		case index == 0:
			penalty += laterWordPenalty
		default:
			penalty += untypedWordPenalty
		}
	}
	return penalty
}

func (q query) scoreHouseNumber(place Place) float64 {
	switch {
	case q.houseNumber == "":
		return 0
	case place.Kind != region.PlaceAddress:
		return missingNumberPenalty
	case strings.Join(tokenize(place.HouseNumber), "") != q.houseNumber:
		return inexactNumberPenalty
	default:
		return 0
	}
}

// rankMatches sorts matches best first and removes duplicates. near is nil when the user's position is unknown.
func rankMatches(matches []match, near *geo.LatLng, limit int) (ranked []match) {
	getCost := func(candidate match) float64 {
		cost := candidate.textPenalty - maxProminenceBonus*candidate.Prominence
		if near == nil {
			return cost
		}
		return cost + math.Log1p(near.DistanceM(candidate.Position)/distanceScaleM)
	}
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Compare(getCost(a), getCost(b)) })
	for _, candidate := range matches {
		if len(ranked) < limit && !slices.ContainsFunc(ranked, candidate.isDuplicateOf) {
			ranked = append(ranked, candidate)
		}
	}
	return ranked
}

func (m match) isDuplicateOf(other match) bool {
	return m.Kind == other.Kind && m.Name == other.Name && m.Position.DistanceM(other.Position) < duplicateDistanceM &&
		(m.Kind != region.PlaceAddress || m.Street == other.Street && m.HouseNumber == other.HouseNumber)
}
