package routing

import (
	"slices"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
	"dapple.app/server/internal/solar"
	"dapple.app/server/internal/weather"
)

// sunStepS is the time resolution of shade. The sun moves at most 0.5° in it.
const sunStepS = 120

// costModel costs spans for one outing. It is not safe for concurrent use.
type costModel struct {
	*Router
	profile    *profile
	outing     Outing
	conditions weather.Conditions
	// weights are those of the departure hour, so that all candidates compare fairly.
	weights  weights
	location geo.LatLng
	// suns holds the sun at each multiple of sunStepS after the departure, and grows on demand.
	suns []shade.Sun
}

func (r *Router) newCostModel(outing Outing, location geo.LatLng) *costModel {
	model := &costModel{Router: r, profile: &profiles[outing.Persona], outing: outing, location: location}
	model.conditions = weather.ResolveConditions(outing.Forecast, outing.SeasonOverride, location.Lat, outing.DepartureAt)
	model.weights = computeWeights(model.profile, model.conditions)
	return model
}

// clone returns a copy of m for another goroutine.
func (m *costModel) clone() *costModel {
	model := *m
	// Clipping makes the copy's appends reallocate, so the two models never write to the same array.
	model.suns = slices.Clip(m.suns)
	return &model
}

// getSun returns the sun at elapsedS after the departure.
func (m *costModel) getSun(elapsedS float32) *shade.Sun {
	stepIndex := max(int(elapsedS/sunStepS+0.5), 0)
	for stepIndex >= len(m.suns) {
		at := m.outing.DepartureAt.Add(time.Duration(len(m.suns)) * sunStepS * time.Second)
		position := solar.ComputePosition(at, m.location.Lat, m.location.Lng)
		m.suns = append(m.suns, shade.NewSun(position.AzimuthDeg, position.ElevationDeg, shade.IsInLeaf(m.location.Lat, at)))
	}
	return &m.suns[stepIndex]
}

// listSides returns the lines along edge on which the persona can travel, relative to the edge's forward direction.
// The two results differ only where there is a choice of sidewalk and a reason to prefer one.
func (m *costModel) listSides(edge *region.Edge, sun *shade.Sun) (first, second region.Side) {
	switch {
	case !edge.Has(region.FlagHasTwoSides) || m.profile.persona == region.Cyclist:
		return region.SideCenter, region.SideCenter
	case edge.Sidewalk == region.SidewalkLeft:
		return region.SideLeft, region.SideLeft
	case edge.Sidewalk == region.SidewalkRight:
		return region.SideRight, region.SideRight
	case !m.isExposureWeighted(sun):
		return region.SideCenter, region.SideCenter
	default:
		return region.SideLeft, region.SideRight
	}
}

func (m *costModel) isExposureWeighted(sun *shade.Sun) bool {
	return m.weights.windPenalty > 0 || !sun.IsDown() && m.weights.sunPenalty+m.weights.shadePenalty+m.weights.sunlitHardPenalty > 0
}

// getSamples returns the shade samples that s overlaps on the left, the right or the only line of edge.
func getSamples(edge *region.Edge, s span, side region.Side) shade.Samples {
	first, count := s.locateIntervals(edge)
	return shade.Samples{First: edge.GetSamples(side).First + uint32(first), Count: uint32(count)}
}

func isCarriageway(edge *region.Edge, side region.Side) bool {
	return side == region.SideCenter && edge.Has(region.FlagHasTwoSides)
}

// measureShade returns the share of sunlight that is blocked along s. The carriageway is the mean of both sidewalks.
func (m *costModel) measureShade(edge *region.Edge, s span, side region.Side, sun *shade.Sun) float32 {
	if isCarriageway(edge, side) {
		return (m.measureShade(edge, s, region.SideLeft, sun) + m.measureShade(edge, s, region.SideRight, sun)) / 2
	}
	return m.region.Profiles.MeasureShade(getSamples(edge, s, side), *sun)
}

// measureShelter returns the shelter along s from 0 to 1, and 0 when the wind direction is unknown.
func (m *costModel) measureShelter(edge *region.Edge, s span, side region.Side) float32 {
	switch {
	case !m.weights.hasWind:
		return 0
	case isCarriageway(edge, side):
		return (m.measureShelter(edge, s, region.SideLeft) + m.measureShelter(edge, s, region.SideRight)) / 2
	default:
		return m.region.Profiles.MeasureShelter(getSamples(edge, s, side), m.weights.wind)
	}
}

// getSidePenalty returns the penalty per metre for sun, shade and wind on one side of s.
func (m *costModel) getSidePenalty(edge *region.Edge, s span, side region.Side, sun *shade.Sun) float32 {
	var penalty float32
	if m.weights.windPenalty > 0 {
		penalty = m.weights.windPenalty * (1 - m.measureShelter(edge, s, side))
	}
	if sun.IsDown() {
		return penalty
	}
	sunPenalty := m.weights.sunPenalty
	if edge.Surface.IsHard() {
		sunPenalty += m.weights.sunlitHardPenalty
	}
	shadeShare := m.measureShade(edge, s, side, sun)
	return penalty + sunPenalty*(1-shadeShare) + m.weights.shadePenalty*shadeShare
}

// selectBestSide returns the side of s with the lowest penalty, and that penalty.
func (m *costModel) selectBestSide(edge *region.Edge, s span, sun *shade.Sun) (region.Side, float32) {
	first, second := m.listSides(edge, sun)
	if !m.isExposureWeighted(sun) {
		return first, 0
	}
	firstPenalty := m.getSidePenalty(edge, s, first, sun)
	if second != first && firstPenalty > 0 {
		if secondPenalty := m.getSidePenalty(edge, s, second, sun); secondPenalty < firstPenalty {
			return second, secondPenalty
		}
	}
	return first, firstPenalty
}

// getSunlitRestPenalty returns the penalty per metre for having no shaded rest stop on edge.
func (m *costModel) getSunlitRestPenalty(edge *region.Edge, sun *shade.Sun) float32 {
	if m.weights.sunlitRestPenalty == 0 || sun.IsDown() {
		return 0
	}
	for _, nearby := range m.region.GetEdgeAmenities(edge) {
		if amenity := &m.region.Amenities[nearby.Amenity]; amenity.Kind.IsRestStop() && m.isAmenityShaded(amenity, sun) {
			return 0
		}
	}
	return m.weights.sunlitRestPenalty
}

func (m *costModel) isAmenityShaded(amenity *region.Amenity, sun *shade.Sun) bool {
	return m.region.Profiles.MeasureSampleShade(amenity.Sample, *sun) >= minShadedShare
}

// getWeatherPenalty returns the time-dependent penalty per metre of s, on its better side, at elapsedS after the departure.
func (m *costModel) getWeatherPenalty(edge *region.Edge, s span, elapsedS float32) float32 {
	sun := m.getSun(elapsedS)
	_, penalty := m.selectBestSide(edge, s, sun)
	return penalty + m.getSunlitRestPenalty(edge, sun)
}

// pathTotals are the sums over a path that a search sees.
type pathTotals struct {
	lengthM, durationS float32
	// comfortCost is the length plus the comfort penalties, and weatherCost the part of it that depends on the weather.
	comfortCost, weatherCost float32
	// limitCost is the sum of the limit penalties.
	limitCost float32
	// tier is the highest of any span.
	tier tier
}

func (m *costModel) measurePath(p path) pathTotals {
	var totals pathTotals
	for _, s := range p {
		edge := &m.region.Edges[s.edge.Index()]
		rating, lengthM := m.profile.rateSpan(m.region, edge, s), s.getLengthM()
		weatherCost := lengthM * m.getWeatherPenalty(edge, s, totals.durationS)
		totals.comfortCost += lengthM*(1+rating.penalty) + weatherCost
		totals.weatherCost += weatherCost
		totals.limitCost += lengthM * rating.limitPenalty
		totals.durationS += lengthM * rating.paceSPerM
		totals.lengthM += lengthM
		if !s.isEmpty() {
			totals.tier = max(totals.tier, rating.tier)
		}
	}
	return totals
}
