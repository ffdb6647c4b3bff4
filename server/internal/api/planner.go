package api

import (
	"context"
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/planner"
	"dapple.app/server/internal/routing"
	"dapple.app/server/internal/weather"
)

// Without a route, the planner uses the streets within this distance.
const plannerAreaRadiusM = 500

type plannerHandlers struct {
	regions RegionCatalog
	weather weather.Provider
}

func (h plannerHandlers) RankHours(ctx context.Context, request RankHoursRequestObject) (RankHoursResponseObject, error) {
	body := request.Body
	points, field, err := decodePlannerPoints(body)
	if err != nil {
		return nil, err
	}
	location := points[0]
	covering, isFound := h.regions.FindRegion(location, points[len(points)/2], points[len(points)-1])
	if !isFound {
		return nil, newProblem(ProblemCodeOutsideCoverage, field+" is outside the covered area").withField(field)
	}

	forecast, override := h.weather.GetForecast(ctx, location.Lat, location.Lng, body.StartAt), decodeOverride(body.SeasonOverride)
	var outings []routing.Outing
	for _, start := range planner.ListHourStarts(body.StartAt) {
		outings = append(outings, routing.Outing{Persona: toPersona(body.Persona), DepartureAt: start, Forecast: forecast, SeasonOverride: override})
	}
	shadeShares, err := measureShade(ctx, routing.GetRouter(covering), points, outings)
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	hours := planner.RankHours(planner.Request{
		StartAt: body.StartAt, Location: location, ShadeShares: shadeShares, Forecast: forecast, SeasonOverride: override,
		ExcludesDark: body.Persona == PersonaCyclist && !getOrZero(body.HasBikeLights),
	})
	return RankHours200JSONResponse(encodeHourPlan(hours, forecast, location)), nil
}

// decodePlannerPoints returns the polyline's points, or else the location alone, with the name of the field.
func decodePlannerPoints(body *HourPlanRequest) (points []geo.LatLng, field string, err error) {
	switch {
	case body.Polyline != nil:
		points, err = decodePolyline(*body.Polyline)
		return points, "polyline", err
	case body.Location != nil:
		return []geo.LatLng{decodeLatLng(*body.Location)}, "location", nil
	default:
		return nil, "", newInvalidFieldProblem("location", "required when polyline is absent")
	}
}

func measureShade(ctx context.Context, router *routing.Router, points []geo.LatLng, outings []routing.Outing) ([]float64, error) {
	if len(points) == 1 {
		return router.MeasureAreaShade(points[0], plannerAreaRadiusM, outings)
	}
	return router.MeasurePolylineShade(ctx, points, outings)
}

func encodeHourPlan(hours []planner.Hour, forecast *weather.Forecast, location geo.LatLng) HourPlan {
	current := hours[0].Conditions
	plan := HourPlan{Weighting: Weighting(current.Weighting), Notices: listWeatherNotices(forecast, current)}
	if forecast != nil {
		plan.ForecastFetchedAt = &forecast.FetchedAt
	}
	for _, hour := range hours {
		encoded := RankedHour{
			Time:       hour.Time,
			Score:      math.Round(hour.Score*1000) / 1000,
			ShadePct:   math.Round(hour.ShadeShare*1000) / 10,
			IsDaylight: hour.IsDaylight,
			Weighting:  Weighting(hour.Conditions.Weighting),
		}
		if hour.Rank > 0 {
			encoded.Rank = &hour.Rank
		}
		if hour.Conditions.HasHour {
			encoded.Weather = new(encodeWeatherHour(hour.Conditions.Hour, location))
		}
		plan.Hours = append(plan.Hours, encoded)
	}
	return plan
}
