package routing

import (
	"cmp"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/weather"
)

const equalExcessFactor = 1.03

// Plan is the answer to a routing request.
type Plan struct {
	// Routes has one to three entries, best first.
	Routes []Route
	// Shortest is the shortest route that the persona may use. It is nil except for A-to-B requests.
	Shortest    *Route
	Conditions  weather.Conditions
	GradeCapPct float64
	Notices     []Notice
}

// Notice is a caveat about the terrain or the light of a plan.
type Notice string

// The notices.
const (
	NoticeSunDown          Notice = "sun_down"
	NoticeGradesEstimated  Notice = "grades_estimated"
	NoticeGradesUnknown    Notice = "grades_unknown"
	NoticeGradeCapExceeded Notice = "grade_cap_exceeded"
	NoticeStepsUnavoidable Notice = "steps_unavoidable"
)

// Route is a described route. It holds no graph identifiers, so it outlives an import.
type Route struct {
	Points               []geo.LatLng
	DistanceM, DurationS float64
	// ShadePct is geometric and weighted by length. Darkness counts as shade.
	ShadePct     float64
	ComfortScore float64
	// MaxGradePct is nil when a part of the route has an unknown grade and no known part is over the cap.
	MaxGradePct     *float64
	LongestRestGapM float64
	SunlitAsphaltM  float64
	RestStops       []RouteAmenity
	// Amenities are water and toilets.
	Amenities        []RouteAmenity
	ElevationProfile []ElevationSample
	// JunctionIndexes are the indexes in Points where three or more ways meet.
	JunctionIndexes []int
	Segments        []Segment

	darkM, limitCost   float64
	hasEstimatedGrades bool
}

// RouteAmenity is an amenity that a route passes.
type RouteAmenity struct {
	Kind           region.AmenityKind
	Location       geo.LatLng
	DistanceAlongM float64
	// IsShaded applies to the time at which the amenity is reached.
	IsShaded bool
}

// ElevationSample is a point of an elevation profile. ElevationM is nil where it is unknown.
type ElevationSample struct {
	DistanceAlongM float64
	ElevationM     *float64
}

// describeCandidates orders the routes by their excess over the persona's limits, then by the comfort score as displayed, then by length.
func (m *costModel) describeCandidates(candidates []*candidate) Plan {
	for _, c := range candidates {
		m.startDescribing(c)
	}
	routes := make([]Route, len(candidates))
	for i, c := range candidates {
		routes[i] = c.waitForRoute()
	}
	leastExcess := slices.MinFunc(routes, func(a, b Route) int { return cmp.Compare(a.limitCost, b.limitCost) }).limitCost
	// Routes over the same slope differ slightly by rounding, which must not decide their order.
	equalExcess := leastExcess * equalExcessFactor
	slices.SortStableFunc(routes, func(a, b Route) int {
		return cmp.Or(
			cmp.Compare(max(a.limitCost, equalExcess), max(b.limitCost, equalExcess)),
			cmp.Compare(math.Round(b.ComfortScore), math.Round(a.ComfortScore)),
			cmp.Compare(a.DistanceM, b.DistanceM),
		)
	})
	return m.newPlan(routes)
}

func (m *costModel) newPlan(routes []Route) Plan {
	plan := Plan{Routes: routes, Conditions: m.conditions, GradeCapPct: float64(m.profile.gradeCapPct)}
	hasSegment := func(isMatch func(Segment) bool) bool {
		return slices.ContainsFunc(routes, func(r Route) bool { return slices.ContainsFunc(r.Segments, isMatch) })
	}
	if routes[0].darkM > routes[0].DistanceM/2 {
		plan.Notices = append(plan.Notices, NoticeSunDown)
	}
	if slices.ContainsFunc(routes, func(r Route) bool { return r.hasEstimatedGrades }) {
		plan.Notices = append(plan.Notices, NoticeGradesEstimated)
	}
	if hasSegment(func(s Segment) bool { return s.GradePct == nil }) {
		plan.Notices = append(plan.Notices, NoticeGradesUnknown)
	}
	if m.profile.hasStrictLimits() && hasSegment(func(s Segment) bool { return s.IsOverGradeCap }) {
		plan.Notices = append(plan.Notices, NoticeGradeCapExceeded)
	}
	if m.profile.highestTier == tierSteps && hasSegment(func(s Segment) bool { return s.HasSteps }) {
		plan.Notices = append(plan.Notices, NoticeStepsUnavoidable)
	}
	return plan
}
