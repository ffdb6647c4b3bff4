package routing

import (
	"slices"

	"dapple.app/server/internal/region"
)

const (
	minShadedShare    = 0.7
	maxExposedShare   = 0.3
	minShelteredShare = 0.5
	// Shorter stretches of one way, or of one exposure, join a neighbour.
	minWayRunLengthM      = 15
	minExposureRunLengthM = 35
)

// Exposure classifies the shade of a segment.
type Exposure string

// Shaded is at least 70% shade, and exposed at most 30%.
const (
	ExposureShaded  Exposure = "shaded"
	ExposurePartial Exposure = "partial"
	ExposureExposed Exposure = "exposed"
)

// Segment is a stretch of a route with uniform attributes.
type Segment struct {
	Way
	// StartIndex and EndIndex are indexes in Route.Points. The next segment starts at EndIndex.
	StartIndex, EndIndex int
	LengthM, DurationS   float64
	Exposure             Exposure
	ShadePct             float64
	// StreetSide is relative to the direction of travel.
	StreetSide region.Side
	// GradePct is the steepest grade, positive uphill, and nil when it is unknown.
	GradePct                 *float64
	IsOverGradeCap, HasSteps bool
	IsRough, IsWindSheltered bool
}

// hazards are the attributes of a leg that merging must preserve exactly.
type hazards struct {
	isOverGradeCap, isGradeUnknown, hasSteps, isRough bool
	// The guide announces every crossing and lift, however short.
	isCrossing, isLift bool
}

// runKey is what the legs of a segment have in common, apart from their exposure.
type runKey struct {
	hazards
	name    region.NameID
	kind    WayKind
	surface Surface
	side    region.Side
}

// run is the legs from startIndex up to endIndex, most of which have key.
type run[K comparable] struct {
	key                  K
	startIndex, endIndex int
	lengthM              float32
}

// buildSegments groups evaluated legs by their way, then by their exposure.
func (m *costModel) buildSegments(legs []leg) []Segment {
	wayRuns := groupLegs(legs, m.getRunKey)
	wayRuns = mergeShortRuns(wayRuns, minWayRunLengthM, func(a, b runKey) bool { return a.hazards == b.hazards })

	segments := make([]Segment, 0, 2*len(wayRuns))
	for _, wayRun := range wayRuns {
		wayLegs := legs[wayRun.startIndex:wayRun.endIndex]
		runs := groupLegs(wayLegs, func(l *leg) Exposure { return classifyExposure(float64(l.shadeShare)) })
		runs = mergeShortRuns(runs, minExposureRunLengthM, func(_, _ Exposure) bool { return true })
		for i := range runs {
			runs[i].key = classifyExposure(measureShadeShare(wayLegs[runs[i].startIndex:runs[i].endIndex]))
		}
		for _, r := range joinEqualRuns(runs) {
			segment := m.newSegment(wayRun.key, wayLegs[r.startIndex:r.endIndex])
			segment.StartIndex, segment.EndIndex = wayRun.startIndex+r.startIndex, wayRun.startIndex+r.endIndex
			segments = append(segments, segment)
		}
	}
	return segments
}

func (m *costModel) getRunKey(l *leg) runKey {
	kind := classifyWay(l.edge)
	return runKey{
		hazards: hazards{
			isOverGradeCap: m.profile.isOverGradeCap(l.rating.steepestGradePct),
			isGradeUnknown: !l.edge.Has(region.FlagHasGrade),
			hasSteps:       l.edge.Has(region.FlagSteps),
			isRough:        isRough(l.edge),
			isCrossing:     kind == WayCrossing,
			isLift:         kind == WayLift,
		},
		name: l.edge.Name, kind: kind, surface: classifySurface(l.edge.Surface), side: orientSide(l.side, l.span.edge),
	}
}

func (m *costModel) newSegment(key runKey, legs []leg) Segment {
	shadeShare := measureShadeShare(legs)
	segment := Segment{
		Way:      Way{StreetName: m.region.GetName(key.name), Kind: key.kind, Surface: key.surface},
		Exposure: classifyExposure(shadeShare), ShadePct: 100 * shadeShare, StreetSide: key.side,
		IsOverGradeCap: key.isOverGradeCap, HasSteps: key.hasSteps, IsRough: key.isRough,
	}
	var steepestPct, shelteredM float64
	for i := range legs {
		l := &legs[i]
		segment.LengthM += float64(l.lengthM)
		segment.DurationS += float64(l.getDurationS())
		shelteredM += float64(l.lengthM * m.measureShelter(l.edge, l.span, l.side))
		if gradePct := float64(l.rating.steepestGradePct); abs(gradePct) > abs(steepestPct) {
			steepestPct = gradePct
		}
	}
	segment.IsWindSheltered = shelteredM > minShelteredShare*segment.LengthM
	if !key.isGradeUnknown {
		segment.GradePct = &steepestPct
	}
	return segment
}

func classifyExposure(shadeShare float64) Exposure {
	switch {
	case shadeShare >= minShadedShare:
		return ExposureShaded
	case shadeShare <= maxExposedShare:
		return ExposureExposed
	default:
		return ExposurePartial
	}
}

func groupLegs[K comparable](legs []leg, getKey func(*leg) K) []run[K] {
	var runs []run[K]
	for i := range legs {
		runs = appendRun(runs, run[K]{key: getKey(&legs[i]), startIndex: i, endIndex: i + 1, lengthM: legs[i].lengthM})
	}
	return runs
}

// appendRun extends the last of runs by next if their keys are equal, and appends next otherwise.
func appendRun[K comparable](runs []run[K], next run[K]) []run[K] {
	if len(runs) == 0 || runs[len(runs)-1].key != next.key {
		return append(runs, next)
	}
	last := &runs[len(runs)-1]
	last.endIndex, last.lengthM = next.endIndex, last.lengthM+next.lengthM
	return runs
}

func joinEqualRuns[K comparable](runs []run[K]) []run[K] {
	joined := runs[:0]
	for _, r := range runs {
		joined = appendRun(joined, r)
	}
	return joined
}

// mergeShortRuns joins each run under minLengthM with a neighbour that canMerge allows. The longer one keeps its key.
func mergeShortRuns[K comparable](runs []run[K], minLengthM float32, canMerge func(a, b K) bool) []run[K] {
	merged := runs[:0]
	for _, next := range runs {
		if len(merged) > 0 {
			last := merged[len(merged)-1]
			if min(last.lengthM, next.lengthM) < minLengthM && canMerge(last.key, next.key) {
				merged = slices.Delete(merged, len(merged)-1, len(merged))
				if last.lengthM >= next.lengthM {
					next.key = last.key
				}
				next.startIndex, next.lengthM = last.startIndex, last.lengthM+next.lengthM
			}
		}
		merged = appendRun(merged, next)
	}
	return merged
}
