package places

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	// maxCorrectionCount bounds the size of the tsquery for one word.
	maxCorrectionCount = 100
	// A word of up to this length is one edit from dozens of terms, which makes a search slow and its results unrelated.
	maxShortWordLength = 3
)

// findCorrections returns the indexed terms that are one edit away from each of words. With hasMatches, which says
// that the text matches a place as typed, it leaves short words alone.
func (s *Store) findCorrections(ctx context.Context, words []string, hasMatches bool) (map[string][]string, error) {
	corrections := map[string][]string{}
	for _, word := range words {
		characters := []rune(word)
		if len(characters) == 1 || startsWithDigit(word) || hasMatches && len(characters) <= maxShortWordLength {
			continue
		}
		neighbors, err := s.listSimilarTerms(ctx, characters)
		if err != nil {
			return nil, err
		}
		neighbors = slices.DeleteFunc(neighbors, func(term string) bool { return !isTypoOf(word, term) })
		if len(neighbors) > 0 {
			corrections[word] = neighbors[:min(len(neighbors), maxCorrectionCount)]
		}
	}
	return corrections, nil
}

// listSimilarTerms returns a superset of the terms one edit from word. Every edit but a swap across the middle
// leaves one half of the word intact, so two index range scans and one lookup find them all.
func (s *Store) listSimilarTerms(ctx context.Context, word []rune) ([]string, error) {
	middle := len(word) / 2
	reversedSuffix := slices.Clone(word[middle:])
	slices.Reverse(reversedSuffix)
	swapped := slices.Clone(word)
	slices.Reverse(swapped[middle-1 : middle+1])
	rows, err := s.pool.Query(ctx, `
		SELECT term FROM place_terms
		WHERE term >= $1 AND term < $1 || chr(1114111) AND char_length(term) = ANY ($3::integer[])
		UNION
		SELECT term FROM place_terms
		WHERE reverse(term) >= $2 AND reverse(term) < $2 || chr(1114111) AND char_length(term) = ANY ($3::integer[])
		UNION
		SELECT term FROM place_terms WHERE term = $4
		ORDER BY term`,
		string(word[:middle]), string(reversedSuffix), []int{len(word) - 1, len(word), len(word) + 1, len(word) + 2}, string(swapped))
	if err != nil {
		return nil, fmt.Errorf("query place terms: %w", err)
	}
	terms, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("read place terms: %w", err)
	}
	return terms, nil
}

// isTypoOf reports whether word is one edit from term. "ss" also counts as one letter, since it may have been a "ß".
func isTypoOf(word, term string) bool {
	collapse := func(text string) []rune { return []rune(strings.ReplaceAll(text, "ss", "s")) }
	return word != term && (isWithinOneEdit([]rune(word), []rune(term)) || isWithinOneEdit(collapse(word), collapse(term)))
}

// isWithinOneEdit reports whether one insertion, deletion, substitution or swap of neighbours turns a into b.
func isWithinOneEdit(a, b []rune) bool {
	for len(a) > 0 && len(b) > 0 && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for len(a) > 0 && len(b) > 0 && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	isSwap := len(a) == 2 && len(b) == 2 && a[0] == b[1] && a[1] == b[0]
	return isSwap || len(a) <= 1 && len(b) <= 1
}
