package api

import (
	"context"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/places"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/routing"
)

var placeKinds = map[region.PlaceKind]PlaceKind{
	region.PlaceAddress: PlaceKindAddress, region.PlaceStreet: PlaceKindStreet,
	region.PlacePOI: PlaceKindPlace, region.PlaceLocality: PlaceKindPlace,
}

type placeHandlers struct {
	regions RegionCatalog
	store   *places.Store
}

func (h placeHandlers) AutocompletePlaces(ctx context.Context, request AutocompletePlacesRequestObject) (AutocompletePlacesResponseObject, error) {
	var near *geo.LatLng
	if request.Body.Near != nil {
		near = new(decodeLatLng(*request.Body.Near))
	}
	found, err := h.store.Autocomplete(ctx, request.Body.Text, near)
	if err != nil {
		return nil, err
	}
	// The database also holds the places of regions that this replica does not serve, and places far from any way.
	found = slices.DeleteFunc(found, func(place places.Place) bool {
		_, isCovered := h.regions.FindRegion(place.Position)
		return !isCovered
	})
	return AutocompletePlaces200JSONResponse{encodePlaces(found)}, nil
}

func (h placeHandlers) ReverseGeocode(ctx context.Context, request ReverseGeocodeRequestObject) (ReverseGeocodeResponseObject, error) {
	found, err := h.store.ReverseGeocode(ctx, decodeLatLng(*request.Body))
	if err != nil {
		return nil, err
	}
	return ReverseGeocode200JSONResponse{encodePlaces(found)}, nil
}

func (h placeHandlers) FindNearbyPlaces(ctx context.Context, request FindNearbyPlacesRequestObject) (FindNearbyPlacesResponseObject, error) {
	body := request.Body
	if (body.Category == nil) == (body.Text == nil) {
		return nil, newInvalidFieldProblem("category", "expected exactly one of category and text")
	}
	origin := decodeLatLng(body.Location)
	covering, isFound := h.regions.FindRegion(origin)
	if !isFound {
		return nil, newProblem(ProblemCodeOutsideCoverage, "location is outside the covered area").withField("location")
	}
	measure := func(ctx context.Context, destinations []geo.LatLng) ([]float64, error) {
		return routing.GetRouter(covering).MeasureWalkingDistances(ctx, origin, destinations, toPersona(body.Persona))
	}

	var stops []places.Stop
	var err error
	if body.Category != nil {
		stops, err = h.store.FindStopsByCategory(ctx, origin, places.Category(*body.Category), measure)
	} else {
		stops, err = h.store.FindStopsByText(ctx, origin, *body.Text, measure)
	}
	if err != nil {
		return nil, toRoutingProblem(err)
	}
	response := PlacesJSONResponse{Places: make([]Place, len(stops))}
	for index, stop := range stops {
		response.Places[index] = encodePlace(stop.Place)
		response.Places[index].WalkingDistanceM = new(roundToInt(stop.WalkingDistanceM))
	}
	return FindNearbyPlaces200JSONResponse{response}, nil
}

func encodePlaces(found []places.Place) PlacesJSONResponse {
	response := PlacesJSONResponse{Places: make([]Place, len(found))}
	for index, place := range found {
		response.Places[index] = encodePlace(place)
	}
	return response
}

func encodePlace(place places.Place) Place {
	encoded := Place{
		Name: place.FormatTitle(), Detail: place.FormatDetail(), Kind: placeKinds[place.Kind],
		Lat: place.Position.Lat, Lng: place.Position.Lng,
	}
	if place.Category != "" {
		encoded.Category = new(PlaceCategory(place.Category))
	}
	return encoded
}
