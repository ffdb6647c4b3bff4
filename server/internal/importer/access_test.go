package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

func TestWayAccess(t *testing.T) {
	for tags, expected := range map[string]region.PersonaSet{
		"highway=residential":                                   everybody,
		"highway=footway":                                       pedestrians,
		"highway=footway bicycle=yes":                           everybody,
		"highway=footway access=yes":                            pedestrians,
		"highway=cycleway":                                      everybody,
		"highway=cycleway foot=no":                              cyclists,
		"highway=service access=private":                        nobody,
		"highway=service access=customers":                      nobody,
		"highway=service access=destination":                    everybody,
		"highway=service access=private foot=yes":               pedestrians,
		"highway=service access=yes foot=private":               cyclists,
		"highway=track vehicle=no":                              pedestrians,
		"highway=track access=no vehicle=yes":                   cyclists,
		"highway=track vehicle=no bicycle=designated":           everybody,
		"highway=track motor_vehicle=no":                        everybody,
		"highway=primary foot=use_sidepath":                     cyclists,
		"highway=path dog=no":                                   everybody &^ region.NewPersonaSet(region.Pet),
		"highway=path dog=leashed":                              everybody,
		"highway=path sac_scale=mountain_hiking":                pedestrians &^ strollers,
		"highway=path sac_scale=alpine_hiking":                  nobody,
		"highway=trunk motorroad=yes":                           nobody,
		"highway=motorway foot=yes":                             nobody,
		"highway=corridor":                                      nobody,
		"highway=footway indoor=yes":                            nobody,
		"highway=construction":                                  nobody,
		"route=ferry foot=yes":                                  nobody,
		"highway=elevator indoor=yes":                           pedestrians,
		"highway=steps":                                         pedestrians &^ strollers,
		"highway=steps bicycle=yes":                             pedestrians &^ strollers,
		"highway=steps conveying=yes":                           pedestrians &^ strollers,
		"highway=steps ramp=yes":                                pedestrians &^ strollers,
		"highway=steps ramp=yes ramp:bicycle=yes":               pedestrians &^ strollers,
		"highway=steps ramp:wheelchair=separate":                pedestrians &^ strollers,
		"highway=steps ramp:stroller=yes":                       pedestrians,
		"highway=steps ramp:wheelchair=yes":                     pedestrians,
		"highway=footway step_count=3":                          pedestrians &^ strollers,
		"highway=footway step_count=0":                          pedestrians,
		"highway=steps access=private ramp:stroller=yes dog=no": nobody,
	} {
		t.Run(tags, func(t *testing.T) {
			b := newBuilderWithFootway()
			b.AddWay(parseTags(tags), xy{0, 0}, xy{100, 0})

			assert.Equal(t, expected, listPassingPersonas(b.Build(t), xy{0, 0}, xy{100, 0}))
		})
	}
}

func TestOnewayBindsOnlyCyclist(t *testing.T) {
	for tags, expected := range map[string][2]region.PersonaSet{
		"oneway=yes":                        {everybody, pedestrians},
		"oneway=-1":                         {pedestrians, everybody},
		"junction=roundabout":               {everybody, pedestrians},
		"oneway=yes oneway:bicycle=no":      {everybody, everybody},
		"oneway=yes cycleway:left=opposite": {everybody, everybody},
		"oneway=no oneway:bicycle=yes":      {everybody, pedestrians},
	} {
		t.Run(tags, func(t *testing.T) {
			edge := buildWay(t, "highway=residential "+tags)

			assert.Equal(t, expected, [2]region.PersonaSet{edge.ForwardAccess, edge.BackwardAccess})
		})
	}
}

// buildPathWithNode imports a 100 m path with a tagged node in its middle.
func buildPathWithNode(t *testing.T, nodeTags string) *region.Region {
	t.Helper()
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{50, 0}, xy{100, 0})
	b.AddNode(parseTags(nodeTags), xy{50, 0})
	return b.Build(t)
}

func TestBarrierAccess(t *testing.T) {
	for tags, expected := range map[string]region.PersonaSet{
		"barrier=gate":                         everybody,
		"barrier=bollard":                      everybody,
		"barrier=gate locked=yes":              nobody,
		"barrier=gate locked=yes foot=yes":     nobody,
		"barrier=gate access=private":          nobody,
		"barrier=gate access=private foot=yes": pedestrians,
		"barrier=gate dog=no":                  everybody &^ region.NewPersonaSet(region.Pet),
		"barrier=fence":                        nobody,
		"barrier=stile":                        pedestrians &^ strollers,
		"barrier=turnstile":                    pedestrians &^ strollers,
		"barrier=kissing_gate bicycle=yes":     pedestrians &^ strollers,
		"barrier=step":                         pedestrians &^ strollers,
		"highway=steps":                        pedestrians &^ strollers,
		"entrance=yes step_count=4":            pedestrians &^ strollers,
		"highway=elevator access=private":      nobody,
		"barrier=kerb kerb=raised":             everybody,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, listPassingPersonas(buildPathWithNode(t, tags), xy{0, 0}, xy{100, 0}))
		})
	}
}

func TestWayStaysUsableUpToALockedGate(t *testing.T) {
	r := buildPathWithNode(t, "barrier=gate locked=yes")

	assert.Equal(t, everybody, listPassingPersonas(r, xy{0, 0}, xy{49, 0}))
}

func TestGateBetweenTwoWaysBlocksThem(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=path"), xy{0, 0}, xy{50, 0})
	b.AddWay(parseTags("highway=path"), xy{100, 0}, xy{50, 0})
	b.AddNode(parseTags("barrier=gate locked=yes"), xy{50, 0})

	assert.Equal(t, nobody, listPassingPersonas(b.Build(t), xy{0, 0}, xy{100, 0}))
}

func TestStepMappedAsAPointIsFlagged(t *testing.T) {
	assert.True(t, requireEdge(t, buildPathWithNode(t, "barrier=step"), xy{50, 0}).Has(region.FlagSteps))
}

func TestLiftMappedAsAPointBecomesALiftEdge(t *testing.T) {
	assert.Equal(t, region.WayLift, requireEdge(t, buildPathWithNode(t, "highway=elevator"), xy{50, 0}).Kind)
}

func TestRaisedKerb(t *testing.T) {
	for tags, expected := range map[string]bool{
		"kerb=raised":                   true,
		"barrier=kerb":                  true,
		"barrier=kerb kerb=lowered":     false,
		"barrier=kerb kerb:height=0.02": false,
		"kerb:height=12~cm":             true,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, requireEdge(t, buildPathWithNode(t, tags), xy{50, 0}).Has(region.FlagRaisedKerb))
		})
	}
}

func TestKerbOfACrossingDoesNotAffectTheStreet(t *testing.T) {
	b := regiontest.NewBuilder()
	b.AddWay(parseTags("highway=residential"), xy{0, 0}, xy{50, 0}, xy{100, 0})
	b.AddWay(parseTags("highway=footway footway=crossing"), xy{50, -6}, xy{50, 0}, xy{50, 6})
	b.AddNode(parseTags("highway=crossing kerb=raised"), xy{50, 0})

	r := b.Build(t)

	assert.False(t, requireEdge(t, r, xy{49.5, 0}).Has(region.FlagRaisedKerb))
	assert.True(t, requireEdge(t, r, xy{50, 0.5}).Has(region.FlagRaisedKerb))
}

func TestWayFlags(t *testing.T) {
	const ignoredFlags = region.FlagHasTwoSides | region.FlagSurfaceEstimated
	for tags, expected := range map[string]region.EdgeFlags{
		"highway=cycleway":                        region.FlagFootDiscouraged,
		"highway=cycleway foot=yes":               0,
		"highway=steps":                           region.FlagSteps,
		"highway=steps ramp:stroller=yes":         region.FlagSteps | region.FlagRamp,
		"highway=footway bridge=viaduct":          region.FlagBridge,
		"highway=footway bridge=no tunnel=no":     0,
		"highway=footway tunnel=yes":              region.FlagTunnel,
		"highway=footway tunnel=building_passage": region.FlagCovered,
		"highway=footway smoothness=very_bad":     region.FlagRough,
		"highway=footway bicycle=dismount":        region.FlagDismount,
		"highway=primary cycleway:right=lane":     region.FlagCycleLane,
	} {
		t.Run(tags, func(t *testing.T) {
			edge := buildWay(t, tags)

			require.NotNil(t, edge)
			assert.Equal(t, expected, edge.Flags&^ignoredFlags)
		})
	}
}

func TestSurface(t *testing.T) {
	for tags, expected := range map[string]region.Surface{
		"highway=residential":                     region.SurfaceAsphalt,
		"highway=footway":                         region.SurfaceAsphalt,
		"highway=path":                            region.SurfaceDirt,
		"highway=path foot=designated":            region.SurfaceAsphalt,
		"highway=track tracktype=grade1":          region.SurfaceAsphalt,
		"highway=footway surface=sett":            region.SurfaceCobbles,
		"highway=footway surface=concrete:plates": region.SurfacePaved,
		"highway=footway surface=sand":            region.SurfaceSand,
		"highway=footway surface=grass":           region.SurfaceGrass,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, buildWay(t, tags).Surface)
		})
	}
}

func TestSidewalk(t *testing.T) {
	for tags, expected := range map[string]region.Sidewalk{
		"":                       region.SidewalkUnknown,
		"sidewalk=both":          region.SidewalkBoth,
		"sidewalk=left":          region.SidewalkLeft,
		"sidewalk=none":          region.SidewalkNone,
		"sidewalk:both=no":       region.SidewalkNone,
		"sidewalk=separate":      region.SidewalkSeparate,
		"sidewalk:both=separate": region.SidewalkSeparate,
		"sidewalk:left=no sidewalk:right=separate":  region.SidewalkSeparate,
		"sidewalk:left=separate sidewalk:right=yes": region.SidewalkRight,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, buildWay(t, "highway=primary "+tags).Sidewalk)
		})
	}
}
