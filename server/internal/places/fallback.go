package places

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/jackc/pgx/v5"

	"dapple.app/server/internal/geo"
)

const (
	// maxAttemptCount leaves room for a state, a postcode and a country after the city.
	maxAttemptCount = 4
	// minPartLength keeps a word from being split into articles and initials.
	minPartLength = 3
)

// searchText returns the matches of coordinates or of words. When nothing matches, it retries with less and less of
// the end of text, since the index has no states or countries.
func (s *Store) searchText(ctx context.Context, text string, near *geo.LatLng) ([]match, error) {
	if positions := parseCoordinates(text); len(positions) > 0 {
		return s.matchPositions(ctx, positions)
	}
	isWordRemoved := false
	for range maxAttemptCount {
		matches, err := s.searchWithRespacing(ctx, text, near)
		// With no comma to mark its end, the removed word may have been part of the name.
		matches = slices.DeleteFunc(matches, func(found match) bool { return isWordRemoved && !found.isComplete })
		if err != nil || len(matches) > 0 {
			return matches, err
		}
		text = strings.TrimRight(text, ", ")
		separator := ","
		if !strings.Contains(text, ",") && strings.ContainsFunc(text, unicode.IsDigit) {
			separator, isWordRemoved = " ", true
		}
		text = text[:max(strings.LastIndex(text, separator), 0)]
		if !strings.ContainsFunc(text, unicode.IsLetter) {
			break
		}
	}
	return nil, nil
}

// searchWithRespacing retries with the word boundaries of the index, and without a leading article, when nothing matches.
func (s *Store) searchWithRespacing(ctx context.Context, text string, near *geo.LatLng) ([]match, error) {
	tokens := tokenizeQuery(text)
	matches, err := s.searchWithCorrections(ctx, parseQueries(tokens), near)
	if err != nil || len(matches) > 0 || len(tokens) == 0 {
		return matches, err
	}
	isIndexed, err := s.findIndexedTerms(ctx, listJoinsAndParts(tokens))
	if err != nil {
		return nil, err
	}
	respaced := respaceTokens(tokens, isIndexed)
	if respaced[0] == "the" {
		respaced = respaced[1:]
	}
	if slices.Equal(respaced, tokens) {
		return nil, nil
	}
	return s.searchWithCorrections(ctx, parseQueries(respaced), near)
}

func (s *Store) findIndexedTerms(ctx context.Context, terms []string) (map[string]bool, error) {
	isIndexed := map[string]bool{}
	var term string
	rows, _ := s.pool.Query(ctx, `SELECT term FROM place_terms WHERE term = ANY ($1)`, terms)
	_, err := pgx.ForEachRow(rows, []any{&term}, func() error {
		isIndexed[term] = true
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read place terms: %w", err)
	}
	return isIndexed, nil
}

// listJoinsAndParts returns every term that respaceTokens can look up.
func listJoinsAndParts(tokens []string) (terms []string) {
	for index, token := range tokens {
		if index > 0 {
			terms = append(terms, tokens[index-1]+token)
		}
		terms = append(terms, slices.Concat(listSplits(token)...)...)
	}
	return terms
}

// listSplits returns each way to cut token into two parts.
func listSplits(token string) (splits [][]string) {
	characters := []rune(token)
	for index := minPartLength; index <= len(characters)-minPartLength; index++ {
		splits = append(splits, []string{string(characters[:index]), string(characters[index:])})
	}
	return splits
}

// respaceTokens joins "neckar wiese" and splits "montecarlo", where the result is indexed. Numbers are left alone.
func respaceTokens(tokens []string, isIndexed map[string]bool) (respaced []string) {
	for index := 0; index < len(tokens); index++ {
		token := tokens[index]
		splits := listSplits(token)
		splitIndex := slices.IndexFunc(splits, func(parts []string) bool { return isIndexed[parts[0]] && isIndexed[parts[1]] })
		switch {
		case startsWithDigit(token):
			respaced = append(respaced, token)
		case index+1 < len(tokens) && isIndexed[token+tokens[index+1]]:
			index++
			respaced = append(respaced, token+tokens[index])
		case splitIndex >= 0:
			respaced = append(respaced, splits[splitIndex]...)
		default:
			respaced = append(respaced, token)
		}
	}
	return respaced
}
