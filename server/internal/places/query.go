package places

import (
	"regexp"
	"slices"
	"strings"
)

const (
	// maxTokenCount bounds the work of one search. A full postal address has fewer tokens.
	maxTokenCount = 14
	// maxNumberCount is how many numbers are tried as the house number, as in "Straße des 17. Juni 100".
	maxNumberCount = 2
)

var (
	houseNumberPattern = regexp.MustCompile(`^\d{1,5}(bis|ter|[a-z])?([/-]\d{1,5}[a-z]?)?$`)
	numberSuffixes     = []string{"a", "b", "c", "d", "bis", "ter"}
	numberLabels       = []string{"no", "nr", "number", "nummer"}
)

// query is one reading of the search text.
type query struct {
	// words must each match the name of a place or say where it is. The last one may be incomplete.
	words []string
	// houseNumber is empty when every token is read as a word.
	houseNumber string
	// corrections maps a word to the indexed terms that are one edit away from it.
	corrections map[string][]string
}

// tokenizeQuery returns the tokens of a search text, with each house number as one token.
func tokenizeQuery(text string) []string {
	tokens := joinNumberSuffixes(removeNumberLabels(tokenize(text)))
	return tokens[:min(len(tokens), maxTokenCount)]
}

// parseQueries returns the readings of tokens: each number in turn as the house number, and then all words.
func parseQueries(tokens []string) []query {
	if len(tokens) == 0 {
		return nil
	}
	var queries []query
	for index, token := range tokens {
		if len(tokens) > 1 && len(queries) < maxNumberCount && houseNumberPattern.MatchString(token) {
			queries = append(queries, query{words: slices.Concat(tokens[:index], tokens[index+1:]), houseNumber: token})
		}
	}
	return append(queries, query{words: tokens})
}

// removeNumberLabels reads "Nr. 12" as "12".
func removeNumberLabels(tokens []string) (kept []string) {
	for index, token := range tokens {
		isLabel := slices.Contains(numberLabels, token) && index+1 < len(tokens) && houseNumberPattern.MatchString(tokens[index+1])
		if !isLabel {
			kept = append(kept, token)
		}
	}
	return kept
}

// joinNumberSuffixes reads "12 a" as "12a". In the two tokens "12 B" alone, the letter is the start of a street name.
func joinNumberSuffixes(tokens []string) (joined []string) {
	for index, token := range tokens {
		isSuffix := slices.Contains(numberSuffixes, token) && len(tokens) > 2
		if isSuffix && index > 0 && houseNumberPattern.MatchString(tokens[index-1]) {
			joined[len(joined)-1] += token
		} else {
			joined = append(joined, token)
		}
	}
	return joined
}

// formatAlternatives returns the tsquery that matches the word at index, among the terms that start with marker.
// A word holds no quote or backslash, so it needs no escaping.
func (q query) formatAlternatives(index int, marker string) string {
	alternatives := "'" + marker + q.words[index] + "'"
	if index == len(q.words)-1 {
		alternatives += ":*"
	}
	for _, correction := range q.corrections[q.words[index]] {
		alternatives += " | '" + marker + correction + "'"
	}
	return alternatives
}

// formatFilter returns the tsquery for the places that match every word, at least one of them by name.
func (q query) formatFilter() string {
	var nameMatches, clauses []string
	for index := range q.words {
		nameMatch := q.formatAlternatives(index, "")
		nameMatches = append(nameMatches, nameMatch)
		clauses = append(clauses, nameMatch+" | "+q.formatAlternatives(index, contextMarker))
	}
	if len(q.words) == 1 {
		return nameMatches[0]
	}
	return "(" + strings.Join(append(clauses, strings.Join(nameMatches, " | ")), ") & (") + ")"
}

// formatExactName returns the tsquery for the places with every word, complete and as typed, in their name.
func (q query) formatExactName() string {
	return "'" + strings.Join(q.words, "' & '") + "'"
}
