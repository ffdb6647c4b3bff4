// Package geo provides coordinates, a local metric projection, planar geometry,
// polyline encoding and a spatial index.
package geo

import "math"

const (
	earthRadiusM = 6371008.8
	// RadiansPerDegree converts degrees to radians by multiplication.
	RadiansPerDegree = math.Pi / 180
	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = earthRadiusM * RadiansPerDegree
	// MetersPerFoot is the length of the international foot.
	MetersPerFoot = 0.3048
)

// LatLng is a WGS 84 coordinate in degrees.
type LatLng struct {
	Lat, Lng float64
}

// IsValid reports whether the latitude is within ±90° and the longitude within ±180°.
func (c LatLng) IsValid() bool {
	return math.Abs(c.Lat) <= 90 && math.Abs(c.Lng) <= 180
}

// DistanceM returns the great-circle distance to other.
func (c LatLng) DistanceM(other LatLng) float64 {
	sinLat := math.Sin((other.Lat - c.Lat) * RadiansPerDegree / 2)
	sinLng := math.Sin((other.Lng - c.Lng) * RadiansPerDegree / 2)
	haversine := sinLat*sinLat + math.Cos(c.Lat*RadiansPerDegree)*math.Cos(other.Lat*RadiansPerDegree)*sinLng*sinLng
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// Projection is an equirectangular projection to metres east and north of an origin.
// X depends only on longitude and Y only on latitude. At latitude 52° the east-west
// scale is off by 0.4% at 20 km north or south of the origin.
type Projection struct {
	origin             LatLng
	metersPerDegreeLng float64
}

// NewProjection returns the projection that maps origin to (0, 0).
func NewProjection(origin LatLng) Projection {
	return Projection{origin: origin, metersPerDegreeLng: MetersPerDegree * math.Cos(origin.Lat*RadiansPerDegree)}
}

// Origin returns the coordinate that maps to (0, 0).
func (p Projection) Origin() LatLng { return p.origin }

// Project converts a coordinate to a planar point.
func (p Projection) Project(c LatLng) Point {
	return NewPoint(wrapLongitude(c.Lng-p.origin.Lng)*p.metersPerDegreeLng, (c.Lat-p.origin.Lat)*MetersPerDegree)
}

// Unproject converts a planar point to a coordinate.
func (p Projection) Unproject(point Point) LatLng {
	return LatLng{
		Lat: p.origin.Lat + float64(point.Y)/MetersPerDegree,
		Lng: wrapLongitude(p.origin.Lng + float64(point.X)/p.metersPerDegreeLng),
	}
}

// wrapLongitude keeps a region that spans the antimeridian contiguous.
func wrapLongitude(degrees float64) float64 {
	switch {
	case degrees > 180:
		return degrees - 360
	case degrees < -180:
		return degrees + 360
	default:
		return degrees
	}
}
