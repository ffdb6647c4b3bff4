package places

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	numberExpression  = `\d+(?:\.\d+)?`
	decimalExpression = `-?\d{1,3}\.\d+`
	// An angle needs a fraction or a degree sign, so that house and street numbers are not read as one.
	angleExpression     = `(?:` + decimalExpression + ` ?°?|-?\d{1,3} ?° ?` + numberExpression + ` ?'?(?: ?` + numberExpression + ` ?"?)?)`
	separatorExpression = `[ ,;/]+`
	// A link copied from an address bar can lack its scheme.
	linkExpression = `^(?:https?:|geo:|[a-z.]+\.[a-z]+/)`
)

var (
	// coordinatePatterns each capture two angles from normalised text. In a link, a pin or a destination
	// takes precedence over the first pair, which can be the centre of the map or the start of a route.
	coordinatePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(` + angleExpression + ` ?[nsewo]?)` + separatorExpression + `(` + angleExpression + ` ?[nsewo]?)$`),
		regexp.MustCompile(`^([nsewo] ?` + angleExpression + `)` + separatorExpression + `([nsewo] ?` + angleExpression + `)$`),
		regexp.MustCompile(linkExpression + `.*!3d(` + decimalExpression + `)!4d(` + decimalExpression + `)`),
		regexp.MustCompile(linkExpression + `.*mlat=(` + decimalExpression + `)&mlon=(` + decimalExpression + `)`),
		regexp.MustCompile(linkExpression + `.*(?:daddr|destination)=(` + decimalExpression + `)[,+]+(` + decimalExpression + `)`),
		regexp.MustCompile(linkExpression + `.*/(` + decimalExpression + `)[,+]+(` + decimalExpression + `)/@`),
		regexp.MustCompile(linkExpression + `.*?(` + decimalExpression + `)[,/+]+(` + decimalExpression + `)`),
	}
	numberPattern       = regexp.MustCompile(numberExpression)
	decimalCommaPattern = regexp.MustCompile(`(\d+),(\d+)`)
	symbolReplacer      = strings.NewReplacer("−", "-", "º", "°", "′", "'", "’", "'", "″", `"`, "”", `"`, "''", `"`, "%2c", ",", "%20", "+")
)

// matchPositions returns a place at each of positions, named by its coordinates and described by the nearest address.
func (s *Store) matchPositions(ctx context.Context, positions []geo.LatLng) (matches []match, err error) {
	for _, position := range positions {
		nearest, err := s.ReverseGeocode(ctx, position)
		if err != nil {
			return nil, err
		}
		var place Place
		if len(nearest) > 0 {
			place = Place{Street: nearest[0].Street, HouseNumber: nearest[0].HouseNumber, City: nearest[0].City, District: nearest[0].District}
		}
		place.Kind, place.Name, place.Position = region.PlacePOI, fmt.Sprintf("%.5f, %.5f", position.Lat, position.Lng), position
		matches = append(matches, match{Place: place, isComplete: true})
	}
	return matches, nil
}

// parseCoordinates returns the positions that text can mean, the most likely first. It returns none unless text is
// a pair of coordinates or a link that holds one.
func parseCoordinates(text string) []geo.LatLng {
	text = strings.Trim(symbolReplacer.Replace(strings.Join(strings.Fields(strings.ToLower(text)), " ")), " ()[],")
	if !strings.Contains(text, ".") {
		text = decimalCommaPattern.ReplaceAllString(text, "$1.$2")
	}
	for _, pattern := range coordinatePatterns {
		if angles := pattern.FindStringSubmatch(text); angles != nil {
			return slices.DeleteFunc(listPositions(angles[1], angles[2]), func(position geo.LatLng) bool { return !position.IsValid() })
		}
	}
	return nil
}

func listPositions(latitude, longitude string) []geo.LatLng {
	if strings.ContainsAny(latitude, "ewo") {
		latitude, longitude = longitude, latitude
	}
	position := geo.LatLng{Lat: parseAngleDeg(latitude), Lng: parseAngleDeg(longitude)}
	switch {
	case strings.Contains(longitude, "o"): // East in German and Dutch, but west in French, Spanish and Italian.
		return []geo.LatLng{position, {Lat: position.Lat, Lng: -position.Lng}}
	case !strings.ContainsAny(latitude+longitude, "nsew"): // GeoJSON puts the longitude first.
		return []geo.LatLng{position, {Lat: position.Lng, Lng: position.Lat}}
	default:
		return []geo.LatLng{position}
	}
}

// parseAngleDeg reads degrees, then any minutes and seconds. South and west are negative.
func parseAngleDeg(angle string) (angleDeg float64) {
	unitDeg := 1.0
	for _, number := range numberPattern.FindAllString(angle, -1) {
		value, _ := strconv.ParseFloat(number, 64) // The pattern admits only valid numbers.
		angleDeg += value * unitDeg
		unitDeg /= 60
	}
	if strings.ContainsAny(angle, "-sw") {
		return -angleDeg
	}
	return angleDeg
}
