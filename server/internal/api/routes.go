package api

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/routing"
	"dapple.app/server/internal/weather"
)

var personasByName = map[Persona]region.Persona{
	PersonaWalker: region.Walker, PersonaRunner: region.Runner, PersonaCyclist: region.Cyclist,
	PersonaSenior: region.Senior, PersonaPet: region.Pet, PersonaStroller: region.Stroller,
}

type routeHandlers struct {
	regions RegionCatalog
	weather weather.Provider
}

func (h routeHandlers) PlanRoutes(ctx context.Context, request PlanRoutesRequestObject) (PlanRoutesResponseObject, error) {
	body := request.Body
	if err := checkModeFields(body); err != nil {
		return nil, err
	}
	start := decodeLatLng(body.Start)
	router, err := h.findRouter(start, body.End)
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	outing := h.newOuting(ctx, start, body.Persona, body.DepartureAt, body.SeasonOverride)

	var plan routing.Plan
	if body.Mode == RouteRequestModeAb {
		plan, err = router.PlanTrip(ctx, start, decodeLatLng(*body.End), outing)
	} else {
		target := routing.LoopTarget{DistanceM: getOrZero(body.TargetDistanceM), DurationS: getOrZero(body.TargetDurationS)}
		plan, err = router.PlanLoop(ctx, start, target, outing)
	}
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	return PlanRoutes200JSONResponse(encodePlan(plan, outing, start)), nil
}

func (h routeHandlers) EvaluateRoute(ctx context.Context, request EvaluateRouteRequestObject) (EvaluateRouteResponseObject, error) {
	router, polyline, outing, err := h.decodePolylineRequest(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	plan, err := router.EvaluatePolyline(ctx, polyline, outing)
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	return EvaluateRoute200JSONResponse(encodePlan(plan, outing, polyline[0])), nil
}

func (h routeHandlers) BuildCorridor(ctx context.Context, request BuildCorridorRequestObject) (BuildCorridorResponseObject, error) {
	router, polyline, outing, err := h.decodePolylineRequest(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	corridor, err := router.BuildCorridor(ctx, polyline, outing)
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	forecast := encodeForecast(outing.Forecast, outing.SeasonOverride, polyline[0], outing.DepartureAt)
	return BuildCorridor200JSONResponse(encodeCorridor(corridor, forecast)), nil
}

// checkModeFields applies the rules that depend on `mode`, and drops an `end` that a loop does not use.
func checkModeFields(body *RouteRequest) error {
	switch {
	case body.Mode == RouteRequestModeAb && body.End == nil:
		return newInvalidFieldProblem("end", `required with mode "ab"`)
	case body.Mode == RouteRequestModeAb:
		return nil
	case (body.TargetDistanceM == nil) == (body.TargetDurationS == nil):
		return newInvalidFieldProblem("targetDistanceM", `mode "loop" requires exactly one of targetDistanceM and targetDurationS`)
	default:
		body.End = nil
		return nil
	}
}

// findRouter returns the router of a region that covers start and, unless it is nil, end.
func (h routeHandlers) findRouter(start geo.LatLng, end *LatLng) (*routing.Router, error) {
	points := []geo.LatLng{start}
	if end != nil {
		points = append(points, decodeLatLng(*end))
		if err := routing.CheckTripDistance(start, points[1]); err != nil {
			return nil, err
		}
	}
	if covering, isFound := h.regions.FindRegion(points...); isFound {
		return routing.GetRouter(covering), nil
	}
	if _, isFound := h.regions.FindRegion(start); isFound {
		return nil, routing.ErrEndOutsideCoverage
	}
	return nil, routing.ErrStartOutsideCoverage
}

func (h routeHandlers) decodePolylineRequest(
	ctx context.Context, body *PolylineRequest,
) (*routing.Router, []geo.LatLng, routing.Outing, error) {
	polyline, err := decodePolyline(body.Polyline)
	if err != nil {
		return nil, nil, routing.Outing{}, err
	}
	covering, isFound := h.regions.FindRegion(polyline[0], polyline[len(polyline)/2], polyline[len(polyline)-1])
	if !isFound {
		return nil, nil, routing.Outing{}, newProblem(ProblemCodeOutsideCoverage, "polyline is outside the covered area").withField("polyline")
	}
	return routing.GetRouter(covering), polyline, h.newOuting(ctx, polyline[0], body.Persona, body.DepartureAt, body.SeasonOverride), nil
}

func (h routeHandlers) newOuting(
	ctx context.Context, start geo.LatLng, persona Persona, departureAt time.Time, override *SeasonOverride,
) routing.Outing {
	return routing.Outing{
		Persona: toPersona(persona), DepartureAt: departureAt, SeasonOverride: decodeOverride(override),
		Forecast: h.weather.GetForecast(ctx, start.Lat, start.Lng, departureAt),
	}
}

func toPersona(persona Persona) region.Persona { return personasByName[persona] }

// toRoutingProblem converts the errors of package routing, and returns any other error unchanged.
func toRoutingProblem(err error) error {
	if lengthErr, ok := errors.AsType[*routing.LoopLengthError](err); ok {
		problem := newProblem(ProblemCodeLoopLengthUnavailable, err.Error())
		problem.NearestDistanceM = new(roundToInt(lengthErr.NearestDistanceM))
		return problem
	}
	switch {
	case errors.Is(err, routing.ErrStartOutsideCoverage):
		return newProblem(ProblemCodeOutsideCoverage, describeCoverageError(err)).withField("start")
	case errors.Is(err, routing.ErrEndOutsideCoverage):
		return newProblem(ProblemCodeOutsideCoverage, describeCoverageError(err)).withField("end")
	case errors.Is(err, routing.ErrOutsideCoverage):
		return newProblem(ProblemCodeOutsideCoverage, describeCoverageError(err))
	case errors.Is(err, routing.ErrDistanceTooLong):
		return newProblem(ProblemCodeDistanceTooLong, err.Error())
	case errors.Is(err, routing.ErrDistanceTooShort):
		return newProblem(ProblemCodeInvalidRequest, err.Error())
	case errors.Is(err, routing.ErrEndpointsTooClose):
		return newProblem(ProblemCodeEndpointsTooClose, err.Error())
	case errors.Is(err, routing.ErrNoRoute):
		return newProblem(ProblemCodeNoRoute, err.Error())
	case errors.Is(err, routing.ErrNoStepFreeRoute):
		return newProblem(ProblemCodeNoStepFreeRoute, err.Error())
	case errors.Is(err, routing.ErrRouteNotMatched):
		return newProblem(ProblemCodeRouteNotMatched, err.Error())
	default:
		return err
	}
}

func describeCoverageError(err error) string {
	return fmt.Sprintf("%v: no way within %d m", err, routing.MaxSnapDistanceM)
}
