package api

import (
	"math"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/routing"
)

var (
	streetSides = [...]StreetSide{region.SideCenter: StreetSideCenter, region.SideLeft: StreetSideLeft, region.SideRight: StreetSideRight}

	amenityKinds = [...]AmenityKind{
		region.AmenityBench: AmenityKindBench, region.AmenityShelter: AmenityKindShelter, region.AmenityPicnicTable: AmenityKindPicnicTable,
		region.AmenityDrinkingWater: AmenityKindWater, region.AmenityToilets: AmenityKindToilets,
	}
)

func encodePlan(plan routing.Plan, outing routing.Outing, start geo.LatLng) RoutePlan {
	encoded := RoutePlan{
		Weighting: Weighting(plan.Conditions.Weighting), GradeCapPct: plan.GradeCapPct,
		Notices: listWeatherNotices(outing.Forecast, plan.Conditions),
	}
	for _, notice := range plan.Notices {
		encoded.Notices = append(encoded.Notices, Notice(notice))
	}
	var maxDurationS float64
	for _, route := range plan.Routes {
		encoded.Routes, maxDurationS = append(encoded.Routes, encodeRoute(route)), max(maxDurationS, route.DurationS)
	}
	if plan.Shortest != nil {
		encoded.ShortestRoute = new(encodeRoute(*plan.Shortest))
	}
	lastHour := outing.DepartureAt.Add(time.Duration(maxDurationS)*time.Second + time.Hour)
	encoded.WeatherHours = encodeWeatherHours(outing.Forecast, start, outing.DepartureAt, lastHour)
	return encoded
}

func encodeRoute(route routing.Route) Route {
	profile := make([]ElevationSample, len(route.ElevationProfile))
	for i, sample := range route.ElevationProfile {
		profile[i] = ElevationSample{DistanceAlongM: roundToInt(sample.DistanceAlongM), ElevationM: roundOptionalToTenth(sample.ElevationM)}
	}
	return Route{
		Polyline:  geo.EncodePolyline(route.Points),
		DistanceM: roundToInt(route.DistanceM), DurationS: roundToInt(route.DurationS),
		ShadePct: roundToTenth(route.ShadePct), ComfortScore: roundToInt(route.ComfortScore),
		MaxGradePct:     roundOptionalToTenth(route.MaxGradePct),
		LongestRestGapM: roundToInt(route.LongestRestGapM), SunlitAsphaltM: roundToInt(route.SunlitAsphaltM),
		RestStops: encodeRouteAmenities(route.RestStops), Amenities: encodeRouteAmenities(route.Amenities),
		ElevationProfile: profile,
		JunctionIndexes:  append([]int{}, route.JunctionIndexes...),
		Segments:         encodeSegments(route.Segments),
	}
}

// encodeSegments rounds running totals, so that the lengths and durations add up to those of the route.
func encodeSegments(segments []routing.Segment) []Segment {
	encoded := make([]Segment, len(segments))
	var startM, startS float64
	for i, segment := range segments {
		endM, endS := startM+segment.LengthM, startS+segment.DurationS
		encoded[i] = Segment{
			StartIndex: segment.StartIndex, EndIndex: segment.EndIndex,
			LengthM: roundToInt(endM) - roundToInt(startM), DurationS: roundToInt(endS) - roundToInt(startS),
			Exposure: Exposure(segment.Exposure), ShadePct: roundToInt(segment.ShadePct), StreetSide: streetSides[segment.StreetSide],
			GradePct: roundOptionalToTenth(segment.GradePct), IsOverGradeCap: segment.IsOverGradeCap, HasSteps: segment.HasSteps,
			Surface: Surface(segment.Surface), IsRough: segment.IsRough, IsWindSheltered: segment.IsWindSheltered,
			StreetName: segment.StreetName, WayKind: WayKind(segment.Kind),
		}
		startM, startS = endM, endS
	}
	return encoded
}

func encodeRouteAmenities(amenities []routing.RouteAmenity) []RouteAmenity {
	encoded := make([]RouteAmenity, len(amenities))
	for i, amenity := range amenities {
		encoded[i] = RouteAmenity{
			Kind: amenityKinds[amenity.Kind], Lat: roundCoordinate(amenity.Location.Lat), Lng: roundCoordinate(amenity.Location.Lng),
			DistanceAlongM: roundToInt(amenity.DistanceAlongM), IsShaded: amenity.IsShaded,
		}
	}
	return encoded
}

func roundToInt(value float64) int { return int(math.Round(value)) }

func roundToTenth(value float64) float64 { return math.Round(value*10) / 10 }

func roundOptionalToTenth(value *float64) *float64 {
	if value == nil {
		return nil
	}
	return new(roundToTenth(*value))
}

// roundCoordinate keeps the precision of a polyline.
func roundCoordinate(degrees float64) float64 { return math.Round(degrees*1e6) / 1e6 }
