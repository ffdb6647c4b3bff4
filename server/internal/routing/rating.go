package routing

import "dapple.app/server/internal/region"

const (
	// gradeWeight is the penalty per percent over the grade cap.
	gradeWeight = 0.15
	// A street with separately mapped sidewalks must lose to them even when its samples are shadier.
	separateSidewalkPenalty = 5
	footDiscouragedPenalty  = 0.6
	serviceWayPenalty       = 0.1
	dismountPenalty         = 3
	// A crossing and a lift involve a wait, whatever their length.
	crossingCostM = 12
	liftCostM     = 40
	stepsSlowdown = 0.6

	// The rest penalty grows with the network distance to a rest stop, so one long gap costs more than two short ones.
	restPenaltyPerM  = 1.0 / 25
	maxRestDistanceM = 200

	// The limit penalties outweigh any comfort, so a route beyond the limits minimises its excess first.
	// A metre over the cap counts one percent more than its excess, so that the flagged length matters too.
	limitPenaltyPerExcessPct = 10
	stepsLimitPenalty        = 300
)

// rating is the part of a span's cost that does not depend on time or weather.
type rating struct {
	// penalty is the discomfort per metre. limitPenalty is the cost per metre of exceeding strict limits.
	penalty, limitPenalty float32
	paceSPerM             float32
	// steepestGradePct is positive uphill in the direction of travel.
	steepestGradePct float32
	tier             tier
}

// rateSpan rates travel along s, which lies on edge.
func (p *profile) rateSpan(r *region.Region, edge *region.Edge, s span) rating {
	grade := measureGrade(r, edge, s, p.gradeCapPct)
	result := rating{
		penalty:          p.getWayPenalty(edge) + gradeWeight*grade.meanExcessPct,
		paceSPerM:        p.getPaceSPerM(edge, grade.meanPct),
		steepestGradePct: grade.steepestPct,
		tier:             p.getTier(edge, s.edge.IsReversed(), grade.steepestPct),
	}
	switch result.tier {
	case tierOverGradeCap:
		result.limitPenalty = limitPenaltyPerExcessPct * (grade.meanExcessPct + grade.overCapShare)
	case tierSteps:
		result.limitPenalty = stepsLimitPenalty
	case tierCompliant, tierForbidden:
	}
	return result
}

// getFixedCost returns the cost of s without the weather, which is infinite if s is forbidden.
func (p *profile) getFixedCost(r *region.Region, s span) float32 {
	result := p.rateSpan(r, &r.Edges[s.edge.Index()], s)
	if result.tier == tierForbidden {
		return infiniteCost
	}
	return s.getLengthM() * (1 + result.penalty + result.limitPenalty)
}

func (p *profile) getWayPenalty(edge *region.Edge) float32 {
	penalty := p.surfacePenalties[edge.Surface] + p.getTrafficPenalty(edge)
	if edge.Has(region.FlagSteps) {
		penalty += p.stepsPenalty
	}
	if edge.Has(region.FlagRough) {
		penalty += p.roughPenalty
	}
	if edge.Has(region.FlagRaisedKerb) {
		penalty += p.raisedKerbCostM / edge.LengthM
	}
	if p.seeksRestStops {
		penalty += restPenaltyPerM * min(edge.RestDistanceM, maxRestDistanceM)
	}
	switch edge.Kind {
	case region.WayCrossing:
		penalty += crossingCostM / max(edge.LengthM, crossingCostM)
	case region.WayLift:
		penalty += liftCostM / edge.LengthM
	case region.WayService:
		penalty += serviceWayPenalty
	default:
	}
	return penalty
}

func (p *profile) getTrafficPenalty(edge *region.Edge) float32 {
	if p.persona == region.Cyclist {
		switch {
		case edge.Has(region.FlagDismount):
			return dismountPenalty
		case edge.Kind == region.WayStreet && !edge.Has(region.FlagCycleLane):
			return p.carriagewayPenalties[edge.Traffic]
		default:
			return p.trafficPenalties[edge.Traffic]
		}
	}
	switch {
	case edge.Has(region.FlagFootDiscouraged):
		return footDiscouragedPenalty
	case edge.Sidewalk == region.SidewalkSeparate:
		return separateSidewalkPenalty + p.carriagewayPenalties[edge.Traffic]
	case edge.Sidewalk == region.SidewalkNone:
		return p.carriagewayPenalties[edge.Traffic]
	default:
		return p.trafficPenalties[edge.Traffic]
	}
}

func (p *profile) getPaceSPerM(edge *region.Edge, meanGradePct float32) float32 {
	if p.persona == region.Cyclist && edge.Has(region.FlagDismount) {
		return profiles[region.Walker].getPaceSPerM(edge, meanGradePct)
	}
	slowdown := p.uphillSlowdown * max(meanGradePct, 0)
	if edge.Has(region.FlagSteps) {
		slowdown = max(slowdown, stepsSlowdown)
	}
	return p.getFlatPaceSPerM() * (1 + slowdown)
}

// gradeSummary describes the slope of a span. Grades are positive uphill in the direction of travel.
type gradeSummary struct {
	steepestPct, meanPct float32
	// meanExcessPct is the mean amount over the cap, uphill or downhill, and overCapShare the share of the length over it.
	meanExcessPct, overCapShare float32
}

func measureGrade(r *region.Region, edge *region.Edge, s span, capPct float32) gradeSummary {
	summary := gradeSummary{steepestPct: edge.SteepestGradePct, meanPct: edge.MeanGradePct}
	if !s.isWhole(edge) || abs(edge.SteepestGradePct) > capPct {
		first, count := s.locateIntervals(edge)
		summary = summarizeIntervals(r.GetIntervals(edge)[first:first+count], capPct)
	}
	if s.edge.IsReversed() {
		summary.steepestPct, summary.meanPct = -summary.steepestPct, -summary.meanPct
	}
	return summary
}

func summarizeIntervals(intervals []region.Interval, capPct float32) gradeSummary {
	var summary gradeSummary
	share := 1 / float32(len(intervals))
	for _, interval := range intervals {
		summary.meanPct += interval.GradePct * share
		if abs(interval.GradePct) > abs(summary.steepestPct) {
			summary.steepestPct = interval.GradePct
		}
		if excessPct := abs(interval.GradePct) - capPct; excessPct > 0 {
			summary.meanExcessPct += excessPct * share
			summary.overCapShare += share
		}
	}
	return summary
}

func abs[T float32 | float64](value T) T {
	if value < 0 {
		return -value
	}
	return value
}

func clamp[T int | float32 | float64](value, low, high T) T {
	switch {
	case value < low:
		return low
	case value > high:
		return high
	default:
		return value
	}
}
