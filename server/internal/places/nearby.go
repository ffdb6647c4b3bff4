package places

import (
	"cmp"
	"context"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
)

const (
	// maxStopDistanceM is the straight-line radius of a category search: about 40 minutes on foot.
	maxStopDistanceM = 2500
	// maxNamedStopDistanceM is larger, because the walker chose the place. It still excludes a namesake in another town.
	maxNamedStopDistanceM = 10_000
	// maxCandidateCount leaves room for the nearest places all being across a river or a railway.
	maxCandidateCount = 30
	maxStopCount      = 5
	// maxTextPenaltyGap keeps only the places that match about as well as the best one, because they are then
	// ordered by distance alone.
	maxTextPenaltyGap = 0.45
)

// Stop is a place with the length of the walk to it.
type Stop struct {
	Place
	WalkingDistanceM float64
}

// DistanceMeasurer returns the walking distance to each destination, or +Inf for one that cannot be reached.
type DistanceMeasurer func(ctx context.Context, destinations []geo.LatLng) ([]float64, error)

// FindStopsByCategory returns the reachable places of category around origin, nearest on foot first.
func (s *Store) FindStopsByCategory(ctx context.Context, origin geo.LatLng, category Category, measure DistanceMeasurer) ([]Stop, error) {
	candidates, err := s.queryPlaces(ctx, `
		SELECT `+selectedColumns+` FROM places
		WHERE category <> '' AND category = $1 AND position <@ circle($2::point, $3::float8)
		ORDER BY position <-> $2::point LIMIT $4`,
		string(category), projectToMercator(origin), maxStopDistanceM/getMercatorUnitM(origin), maxCandidateCount)
	if err != nil {
		return nil, err
	}
	return rankByWalkingDistance(ctx, candidates, measure)
}

// FindStopsByText returns the reachable places that best match text, nearest on foot first.
func (s *Store) FindStopsByText(ctx context.Context, origin geo.LatLng, text string, measure DistanceMeasurer) ([]Stop, error) {
	matches, err := s.searchText(ctx, text, &origin)
	if err != nil {
		return nil, err
	}
	ranked := rankMatches(matches, &origin, maxSuggestionCount)
	var candidates []Place
	for _, candidate := range ranked {
		if candidate.textPenalty <= ranked[0].textPenalty+maxTextPenaltyGap && origin.DistanceM(candidate.Position) <= maxNamedStopDistanceM {
			candidates = append(candidates, candidate.Place)
		}
	}
	return rankByWalkingDistance(ctx, candidates, measure)
}

func rankByWalkingDistance(ctx context.Context, candidates []Place, measure DistanceMeasurer) ([]Stop, error) {
	if len(candidates) == 0 {
		return nil, nil
	}
	destinations := make([]geo.LatLng, len(candidates))
	for index, candidate := range candidates {
		destinations[index] = candidate.Position
	}
	distancesM, err := measure(ctx, destinations)
	if err != nil {
		return nil, err
	}
	var stops []Stop
	for index, candidate := range candidates {
		if !math.IsInf(distancesM[index], 1) {
			stops = append(stops, Stop{Place: candidate, WalkingDistanceM: distancesM[index]})
		}
	}
	slices.SortStableFunc(stops, func(a, b Stop) int { return cmp.Compare(a.WalkingDistanceM, b.WalkingDistanceM) })
	return stops[:min(len(stops), maxStopCount)], nil
}
