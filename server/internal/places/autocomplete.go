package places

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5/pgtype"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	maxSuggestionCount = 8
	minPostcode        = 1000
)

// candidateSQL preselects by a rough version of the cost in rank.go: distance, name length, prominence and whether
// the words match exactly. $1 is the filter, $2 the exact name, $3 the user's position (or null) and $4 the distance scale.
const candidateSQL = `
	SELECT ` + selectedColumns + `, street_key FROM places
	WHERE terms IS NOT NULL AND terms @@ $1::tsquery AND ($5::integer IS NULL OR kind = 'street')
	ORDER BY coalesce(ln(1 + (position <-> $3::point) / $4::float8), 0) + 0.6::float8 * word_count
		- 2 * prominence - 3 * (terms @@ $2::tsquery)::integer, lat, lng
	LIMIT 80`

// searchSQL adds the addresses with the house number $5 on the candidate streets.
const searchSQL = `
	WITH candidates AS (` + candidateSQL + `)
	SELECT ` + selectedColumns + ` FROM candidates
	UNION ALL
	(SELECT ` + selectedColumns + ` FROM places
	WHERE kind = 'address' AND street_key = ANY (ARRAY(SELECT street_key FROM candidates)) AND min_number <= $5
		AND min_number >= $5 - 20 AND (min_number = $5 OR max_number >= $5 AND (min_number - $5) % 2 = 0)
	ORDER BY position <-> $3::point, lat, lng LIMIT 200)`

// Autocomplete returns the places that best match text. near, if not nil, ranks closer places first.
func (s *Store) Autocomplete(ctx context.Context, text string, near *geo.LatLng) ([]Place, error) {
	matches, err := s.searchText(ctx, text, near)
	found := make([]Place, 0, maxSuggestionCount)
	for _, result := range rankMatches(matches, near, maxSuggestionCount) {
		found = append(found, result.Place)
	}
	return found, err
}

// searchWithCorrections tries typo corrections unless the text names a place in full or already fills the list.
func (s *Store) searchWithCorrections(ctx context.Context, queries []query, near *geo.LatLng) ([]match, error) {
	matches, err := s.runQueries(ctx, queries, near)
	isComplete := func(candidate match) bool { return candidate.isComplete }
	if err != nil || len(queries) == 0 || len(matches) >= maxSuggestionCount || slices.ContainsFunc(matches, isComplete) {
		return matches, err
	}
	corrections, err := s.findCorrections(ctx, queries[0].words, len(matches) > 0)
	if err != nil || len(corrections) == 0 {
		return matches, err
	}
	for index := range queries {
		queries[index].corrections = corrections
	}
	corrected, err := s.runQueries(ctx, queries, near)
	return append(matches, corrected...), err
}

func (s *Store) runQueries(ctx context.Context, queries []query, near *geo.LatLng) (matches []match, err error) {
	position, distanceScale := pgtype.Point{}, 1.0
	if near != nil {
		position, distanceScale = projectToMercator(*near), distanceScaleM/getMercatorUnitM(*near)
	}
	isCompleteAddress := func(found match) bool { return found.isComplete && found.Kind == region.PlaceAddress }
	for _, current := range queries {
		number, _ := parseNumberRange(current.houseNumber)
		// Once an address is found, the slow readings that take its postcode as the number, or no number, add nothing.
		if (number == 0 || number >= minPostcode) && slices.ContainsFunc(matches, isCompleteAddress) {
			continue
		}
		houseNumber := pgtype.Int4{Int32: int32(number), Valid: current.houseNumber != ""}
		candidates, err := s.queryPlaces(ctx, searchSQL, current.formatFilter(), current.formatExactName(), position, distanceScale, houseNumber)
		if err != nil {
			return nil, err
		}
		for _, candidate := range candidates {
			matches = append(matches, current.scorePlace(candidate))
		}
	}
	return matches, nil
}
