package region

// Persona is a kind of traveller with its own access rules.
type Persona uint8

// The personas.
const (
	Walker Persona = iota
	Runner
	Cyclist
	Senior
	Pet
	Stroller
	PersonaCount = iota
)

// PersonaSet is a bit set of personas.
type PersonaSet uint8

// Common persona sets.
const (
	AllPersonas PersonaSet = 1<<PersonaCount - 1
	Pedestrians            = AllPersonas &^ (1 << Cyclist)
)

// NewPersonaSet returns the set of the given personas.
func NewPersonaSet(personas ...Persona) PersonaSet {
	var set PersonaSet
	for _, persona := range personas {
		set |= 1 << persona
	}
	return set
}

// Has reports whether persona is in the set.
func (s PersonaSet) Has(persona Persona) bool { return s&(1<<persona) != 0 }

// WayKind is the function of an edge.
type WayKind uint8

// The way kinds.
const (
	WayStreet  WayKind = iota // A carriageway, with or without sidewalks.
	WayService                // A driveway, alley or car park aisle.
	WayPedestrianStreet
	WayPlaza // The outline of a pedestrian area, or a straight line across it.
	WayFootway
	WaySidewalk // Named after its parallel street.
	WayCrossing // Named after the street that it crosses.
	WayPath
	WayTrack
	WayCycleway
	WaySteps // Includes escalators.
	WayLift
)

// Surface is the material underfoot.
type Surface uint8

// The surfaces. An untagged way has a default by its kind, with FlagSurfaceEstimated.
const (
	SurfaceAsphalt   Surface = iota
	SurfacePaved             // Paving stones, concrete, wood or metal.
	SurfaceCobbles           // Setts and cobblestones.
	SurfaceCompacted         // Compacted or fine gravel.
	SurfaceGravel            // Loose gravel, pebbles or rock.
	SurfaceDirt
	SurfaceGrass
	SurfaceSand
)

// IsHard reports whether the surface is sealed or stone, and so heats up in the sun.
func (s Surface) IsHard() bool { return s <= SurfaceCobbles }

// Traffic is the amount of motor traffic on an edge.
type Traffic uint8

// The traffic levels.
const (
	TrafficNone     Traffic = iota
	TrafficLight            // Residential and service roads.
	TrafficModerate         // Tertiary roads.
	TrafficBusy             // Secondary, primary and trunk roads.
)

// Sidewalk says where a street has sidewalks that are not mapped as ways of their own.
type Sidewalk uint8

// The sidewalk values. Edges other than streets have SidewalkUnknown.
const (
	SidewalkUnknown Sidewalk = iota
	SidewalkNone
	SidewalkLeft
	SidewalkRight
	SidewalkBoth
	SidewalkSeparate // Pedestrians should use the separately mapped sidewalks.
)

// EdgeFlags is a bit set of edge properties.
type EdgeFlags uint32

// The edge flags. Regions store these bits, so changing a number needs a new regionstore.formatVersion.
const (
	// FlagHasTwoSides marks a street with shade samples on both sidewalks.
	FlagHasTwoSides EdgeFlags = 1 << 0
	// FlagHasGrade marks an edge whose grade is known. Without it the grade is unknown, not flat.
	FlagHasGrade EdgeFlags = 1 << 1
	// FlagHasElevation marks an edge whose intervals have elevations.
	FlagHasElevation EdgeFlags = 1 << 2
	// FlagGradeTagged marks a grade from a numeric incline tag instead of the raster.
	FlagGradeTagged EdgeFlags = 1 << 3
	// FlagSteps marks steps, with or without a ramp, whatever the WayKind.
	FlagSteps EdgeFlags = 1 << 4
	// FlagRamp marks steps with a stroller or wheelchair ramp.
	FlagRamp EdgeFlags = 1 << 5
	// FlagRaisedKerb marks the short edge at a raised kerb. Cost it per edge, not per metre.
	FlagRaisedKerb EdgeFlags = 1 << 6
	// FlagRough marks a way tagged as bad for wheels: poor smoothness, a mountain trail or wheelchair=no.
	FlagRough  EdgeFlags = 1 << 8
	FlagBridge EdgeFlags = 1 << 9
	FlagTunnel EdgeFlags = 1 << 10
	// FlagCovered marks a roofed way or a building passage at ground level.
	FlagCovered EdgeFlags = 1 << 11
	// FlagFootDiscouraged marks a cycleway or bridleway with no foot tag: walkable at a penalty.
	FlagFootDiscouraged EdgeFlags = 1 << 12
	// FlagDismount marks a way where Cyclist has to push.
	FlagDismount EdgeFlags = 1 << 13
	// FlagCycleLane marks a street with a cycle lane or track.
	FlagCycleLane        EdgeFlags = 1 << 14
	FlagSurfaceEstimated EdgeFlags = 1 << 15
	// FlagInPark marks a footway, path or track whose midpoint is in a park, cemetery or wood.
	FlagInPark EdgeFlags = 1 << 18
)
