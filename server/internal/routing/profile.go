package routing

import "dapple.app/server/internal/region"

// tier ranks how far a way is from a persona's limits. A search uses the lowest tier that connects its ends.
type tier uint8

const (
	tierCompliant tier = iota
	tierOverGradeCap
	tierSteps
	tierForbidden
)

const (
	defaultGradeCapPct    = 8
	accessibleGradeCapPct = 5
	// secondsPerMeterAt1Kph converts a speed to a pace.
	secondsPerMeterAt1Kph = 3.6

	// With these, a good route on a hot day scores about 70 for every persona.
	// The rest and paw penalties are several times the sun penalty, so their personas have the lower weight.
	defaultScoreWeight  = 0.4
	cautiousScoreWeight = 0.15
)

// profile holds the weights of one persona that do not depend on time or weather.
// A penalty is an extra cost per metre; a field that ends in CostM is paid once per edge.
type profile struct {
	persona  region.Persona
	speedKph float32
	// uphillSlowdown is the share of extra time per percent of uphill grade.
	uphillSlowdown float32
	gradeCapPct    float32
	// highestTier is above tierCompliant for the personas whose grade cap is a constraint and not only a penalty.
	highestTier tier

	surfacePenalties [region.SurfaceSand + 1]float32
	// trafficPenalties apply beside the traffic, and carriagewayPenalties in it.
	trafficPenalties, carriagewayPenalties [region.TrafficBusy + 1]float32
	stepsPenalty, roughPenalty             float32
	raisedKerbCostM                        float32
	seeksRestStops                         bool
	// scoreWeight scales the penalties in the comfort score. It has no effect on a search.
	scoreWeight float64
}

var (
	footTrafficPenalties     = [...]float32{region.TrafficLight: 0.05, region.TrafficModerate: 0.1, region.TrafficBusy: 0.2}
	footCarriagewayPenalties = [...]float32{region.TrafficLight: 0.1, region.TrafficModerate: 1, region.TrafficBusy: 3}
	// These outweigh the large rest and paw penalties, so that neither leads into traffic.
	cautiousCarriagewayPenalties = [...]float32{region.TrafficLight: 0.3, region.TrafficModerate: 4, region.TrafficBusy: 12}
)

var profiles = [region.PersonaCount]profile{
	region.Walker: {
		persona: region.Walker, speedKph: 4.8, uphillSlowdown: 0.04, gradeCapPct: defaultGradeCapPct,
		surfacePenalties: [...]float32{region.SurfaceGravel: 0.1, region.SurfaceDirt: 0.1, region.SurfaceGrass: 0.2, region.SurfaceSand: 0.5},
		trafficPenalties: footTrafficPenalties, carriagewayPenalties: footCarriagewayPenalties,
		stepsPenalty: 1, roughPenalty: 0.2, scoreWeight: defaultScoreWeight,
	},
	region.Runner: {
		persona: region.Runner, speedKph: 9.5, uphillSlowdown: 0.05, gradeCapPct: defaultGradeCapPct,
		surfacePenalties: [...]float32{region.SurfaceCobbles: 0.4, region.SurfaceGravel: 0.1, region.SurfaceGrass: 0.1, region.SurfaceSand: 1},
		trafficPenalties: footTrafficPenalties, carriagewayPenalties: footCarriagewayPenalties,
		stepsPenalty: 3, roughPenalty: 0.3, scoreWeight: defaultScoreWeight,
	},
	region.Cyclist: {
		persona: region.Cyclist, speedKph: 16, uphillSlowdown: 0.15, gradeCapPct: defaultGradeCapPct,
		surfacePenalties: [...]float32{
			region.SurfaceCobbles: 0.8, region.SurfaceCompacted: 0.2, region.SurfaceGravel: 0.8,
			region.SurfaceDirt: 1, region.SurfaceGrass: 2, region.SurfaceSand: 5,
		},
		trafficPenalties:     [...]float32{region.TrafficLight: 0.05, region.TrafficModerate: 0.1, region.TrafficBusy: 0.2},
		carriagewayPenalties: [...]float32{region.TrafficLight: 0.05, region.TrafficModerate: 0.4, region.TrafficBusy: 1.2},
		roughPenalty:         1.5, raisedKerbCostM: 30, scoreWeight: defaultScoreWeight,
	},
	region.Senior: {
		persona: region.Senior, speedKph: 3.4, uphillSlowdown: 0.06, gradeCapPct: accessibleGradeCapPct, highestTier: tierSteps,
		surfacePenalties: [...]float32{
			region.SurfaceCobbles: 3, region.SurfaceCompacted: 0.1, region.SurfaceGravel: 1,
			region.SurfaceDirt: 0.7, region.SurfaceGrass: 1, region.SurfaceSand: 8,
		},
		trafficPenalties: footTrafficPenalties, carriagewayPenalties: cautiousCarriagewayPenalties,
		stepsPenalty: 5, roughPenalty: 3, raisedKerbCostM: 250, seeksRestStops: true, scoreWeight: cautiousScoreWeight,
	},
	region.Pet: {
		persona: region.Pet, speedKph: 4, uphillSlowdown: 0.04, gradeCapPct: defaultGradeCapPct,
		surfacePenalties: [...]float32{
			region.SurfaceAsphalt: 1.5, region.SurfacePaved: 1.5, region.SurfaceCobbles: 1.5,
			region.SurfaceGravel: 0.2, region.SurfaceSand: 0.2,
		},
		trafficPenalties: footTrafficPenalties, carriagewayPenalties: cautiousCarriagewayPenalties,
		stepsPenalty: 1, roughPenalty: 0.1, scoreWeight: cautiousScoreWeight,
	},
	region.Stroller: {
		persona: region.Stroller, speedKph: 4.2, uphillSlowdown: 0.06, gradeCapPct: accessibleGradeCapPct, highestTier: tierOverGradeCap,
		surfacePenalties: [...]float32{
			region.SurfaceCobbles: 3, region.SurfaceCompacted: 0.1, region.SurfaceGravel: 2,
			region.SurfaceDirt: 1, region.SurfaceGrass: 2, region.SurfaceSand: 10,
		},
		trafficPenalties: footTrafficPenalties, carriagewayPenalties: cautiousCarriagewayPenalties,
		stepsPenalty: 30, roughPenalty: 4, raisedKerbCostM: 400, seeksRestStops: true, scoreWeight: cautiousScoreWeight,
	},
}

// getFlatPaceSPerM returns the time per metre on level ground.
func (p *profile) getFlatPaceSPerM() float32 { return secondsPerMeterAt1Kph / p.speedKph }

// hasStrictLimits reports whether the grade cap is a constraint.
func (p *profile) hasStrictLimits() bool { return p.highestTier > tierCompliant }

// mayUse reports whether the persona may travel edge in at least one direction.
func (p *profile) mayUse(edge *region.Edge) bool {
	return (edge.ForwardAccess | edge.BackwardAccess).Has(p.persona)
}

// getTier classifies travel along edge, or along a part of it whose steepest grade is steepestGradePct.
func (p *profile) getTier(edge *region.Edge, isReversed bool, steepestGradePct float32) tier {
	switch {
	case !edge.GetAccess(isReversed).Has(p.persona):
		return tierForbidden
	case p.highestTier == tierSteps && edge.Has(region.FlagSteps):
		return tierSteps
	case p.hasStrictLimits() && p.isOverGradeCap(steepestGradePct):
		return tierOverGradeCap
	default:
		return tierCompliant
	}
}

func (p *profile) isOverGradeCap(gradePct float32) bool {
	return gradePct > p.gradeCapPct || gradePct < -p.gradeCapPct
}
