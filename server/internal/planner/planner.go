// Package planner ranks the hours of a day by shade, thermal comfort and UV.
package planner

import (
	"cmp"
	"slices"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/solar"
	"dapple.app/server/internal/weather"
)

// HourCount is the number of hours in a plan.
const HourCount = 24

const (
	shadeWeight   = 0.4
	thermalWeight = 0.35
	uvWeight      = 0.25
	// The top of the standard UV index scale.
	maxUV = 11.0
	// Thermal comfort is 1 between the inner two temperatures and falls linearly to 0 at the outer two.
	coldLimitC, minComfortC, maxComfortC, heatLimitC = -5.0, 16.0, 22.0, 36.0
	// A walk that starts just before sunset happens in the dark, so daylight must last this long.
	minDaylight = 30 * time.Minute
)

// Request describes the hours to rank.
type Request struct {
	StartAt  time.Time
	Location geo.LatLng
	// ShadeShares holds the shade, from 0 to 1, for a departure at each of ListHourStarts(StartAt).
	ShadeShares    []float64
	Forecast       *weather.Forecast // May be nil.
	SeasonOverride weather.Override
	ExcludesDark   bool
}

// Hour is one ranked hour.
type Hour struct {
	Time       time.Time
	Conditions weather.Conditions
	ShadeShare float64
	IsDaylight bool
	Score      float64 // From 0 to 1.
	Rank       int     // 1 is best. 0 means that the hour is excluded.
}

// ListHourStarts returns HourCount instants, an elapsed hour apart whatever the local clock does.
func ListHourStarts(startAt time.Time) []time.Time {
	starts := make([]time.Time, HourCount)
	for index := range starts {
		starts[index] = startAt.UTC().Add(time.Duration(index) * time.Hour)
	}
	return starts
}

// RankHours scores and ranks the hours, and returns them in time order.
func RankHours(request Request) []Hour {
	hours := make([]Hour, HourCount)
	var candidates []*Hour
	for index, start := range ListHourStarts(request.StartAt) {
		hour := &hours[index]
		*hour = Hour{
			Time:       start,
			Conditions: weather.ResolveConditions(request.Forecast, request.SeasonOverride, request.Location.Lat, start),
			ShadeShare: request.ShadeShares[index],
			IsDaylight: isSunUp(request.Location, start) && isSunUp(request.Location, start.Add(minDaylight)),
		}
		hour.Score = computeScore(*hour)
		if hour.IsDaylight || !request.ExcludesDark {
			candidates = append(candidates, hour)
		}
	}
	// Of equal hours, the stable sort keeps the earlier one first.
	slices.SortStableFunc(candidates, func(a, b *Hour) int {
		return cmp.Or(cmp.Compare(a.getRankGroup(), b.getRankGroup()), cmp.Compare(b.Score, a.Score))
	})
	for index, hour := range candidates {
		hour.Rank = index + 1
	}
	return hours
}

// getRankGroup orders hours before their scores do. Darkness has full shade and no UV, so 03:00 would win
// every summer day. An hour with no forecast is scored on shade alone, so it would beat a known hot one.
func (h Hour) getRankGroup() int {
	group := 0
	if !h.IsDaylight {
		group += 2
	}
	if !h.Conditions.HasHour {
		group++
	}
	return group
}

func isSunUp(location geo.LatLng, at time.Time) bool {
	return solar.ComputePosition(at, location.Lat, location.Lng).IsUp()
}

// computeScore returns the weighted mean of the terms that are known.
func computeScore(hour Hour) float64 {
	shadeShare, uv := hour.ShadeShare, hour.Conditions.Hour.UV
	if !hour.IsDaylight {
		shadeShare, uv = 1, new(0.0)
	}
	if hour.Conditions.Weighting == weather.WeightingWinter {
		shadeShare = 1 - shadeShare
	}
	weightedSum, weightSum := shadeWeight*clampToUnit(shadeShare), shadeWeight
	if feelsC := hour.Conditions.Hour.FeelsC; feelsC != nil {
		weightedSum += thermalWeight * computeThermalComfort(*feelsC)
		weightSum += thermalWeight
	}
	if uv != nil {
		weightedSum += uvWeight * clampToUnit(1-*uv/maxUV)
		weightSum += uvWeight
	}
	return weightedSum / weightSum
}

func computeThermalComfort(feelsC float64) float64 {
	return clampToUnit(min((feelsC-coldLimitC)/(minComfortC-coldLimitC), (heatLimitC-feelsC)/(heatLimitC-maxComfortC)))
}

func clampToUnit(value float64) float64 { return min(max(value, 0), 1) }
