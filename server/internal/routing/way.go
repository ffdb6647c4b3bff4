package routing

import "dapple.app/server/internal/region"

// Way is what a guide says about the ground that a segment covers.
type Way struct {
	// StreetName is empty when the way has no name.
	StreetName string
	Kind       WayKind
	Surface    Surface
}

// WayKind is the kind of way as a traveller sees it.
type WayKind string

// The way kinds.
const (
	WayStreet   WayKind = "street"
	WaySidewalk WayKind = "sidewalk"
	WayCrossing WayKind = "crossing"
	WayPath     WayKind = "path"
	WayParkPath WayKind = "park_path"
	WayPlaza    WayKind = "plaza"
	WaySteps    WayKind = "steps"
	WayLift     WayKind = "lift"
	WayBridge   WayKind = "bridge"
	WayTunnel   WayKind = "tunnel"
)

// Surface is the class of material underfoot.
type Surface string

// The surfaces.
const (
	SurfaceAsphalt Surface = "asphalt"
	SurfacePaved   Surface = "paved"
	SurfaceDirt    Surface = "dirt"
	SurfaceGrass   Surface = "grass"
)

func classifyWay(edge *region.Edge) WayKind {
	switch {
	case edge.Has(region.FlagSteps):
		return WaySteps
	case edge.Kind == region.WayLift:
		return WayLift
	case edge.Kind == region.WayCrossing:
		return WayCrossing
	case edge.Has(region.FlagBridge):
		return WayBridge
	case edge.Has(region.FlagTunnel):
		return WayTunnel
	case edge.Kind == region.WaySidewalk:
		return WaySidewalk
	case edge.Kind == region.WayPlaza:
		return WayPlaza
	case edge.Kind == region.WayStreet || edge.Kind == region.WayService || edge.Kind == region.WayPedestrianStreet:
		return WayStreet
	case edge.Has(region.FlagInPark):
		return WayParkPath
	default:
		return WayPath
	}
}

func classifySurface(surface region.Surface) Surface {
	switch {
	case surface == region.SurfaceAsphalt:
		return SurfaceAsphalt
	case surface.IsHard():
		return SurfacePaved
	case surface == region.SurfaceGrass:
		return SurfaceGrass
	default:
		return SurfaceDirt
	}
}

func isRough(edge *region.Edge) bool {
	return edge.Surface == region.SurfaceCobbles || edge.Surface == region.SurfaceSand || edge.Has(region.FlagRough)
}
