package tiles

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

type xy = regiontest.XY

const (
	landColor     = "#F5F3EE"
	parkColor     = "#D9EDCB"
	waterColor    = "#B5DCF2"
	buildingColor = "#EBE8E2"
	streetColor   = "#FFFFFF"
)

// newTown returns a builder with the one street that every region needs.
func newTown() *regiontest.Builder {
	town := regiontest.NewBuilder()
	town.AddWay(osm.Tags{"highway": "residential"}, xy{-300, 0}, xy{300, 0})
	return town
}

func decodeTile(t *testing.T, encoded []byte, err error) *image.Paletted {
	t.Helper()
	require.NoError(t, err)
	decoded, err := png.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	tileImage, isPaletted := decoded.(*image.Paletted)
	require.True(t, isPaletted)
	return tileImage
}

func renderBase(t *testing.T, tile Coordinate, regions ...*region.Region) *image.Paletted {
	t.Helper()
	encoded, err := NewRenderer().RenderBase(t.Context(), regions, tile)
	return decodeTile(t, encoded, err)
}

func readPixel(tileImage image.Image, position geo.LatLng, zoom int) color.NRGBA {
	pixel := projectToWorld(position).scale(Size * math.Exp2(float64(zoom)))
	converted, _ := color.NRGBAModel.Convert(tileImage.At(int(pixel.x)%Size, int(pixel.y)%Size)).(color.NRGBA)
	return converted
}

func readBaseColor(t *testing.T, position geo.LatLng, zoom int, regions ...*region.Region) string {
	t.Helper()
	pixel := readPixel(renderBase(t, LocateTile(position, zoom), regions...), position, zoom)
	return fmt.Sprintf("#%02X%02X%02X", pixel.R, pixel.G, pixel.B)
}

func readColorAt(t *testing.T, r *region.Region, position xy, zoom int) string {
	t.Helper()
	return readBaseColor(t, regiontest.ToLatLng(position), zoom, r)
}

func TestLocateTile(t *testing.T) {
	assert.Equal(t, Coordinate{Z: 16, X: 35203, Y: 21493}, LocateTile(geo.LatLng{Lat: 52.5163, Lng: 13.3777}, 16))
}

func TestBaseTileIs512PixelsSquare(t *testing.T) {
	assert.Equal(t, image.Rect(0, 0, 512, 512), renderBase(t, Coordinate{}).Bounds())
}

func TestFeaturesAreDrawnAtTheirPositionsAtEveryZoom(t *testing.T) {
	town := newTown()
	town.AddRectangle(osm.Tags{"leisure": "park"}, xy{-200, 50}, xy{-100, 150})
	town.AddRectangle(osm.Tags{"natural": "water"}, xy{100, 50}, xy{200, 150})
	town.AddRectangle(osm.Tags{"building": "yes"}, xy{0, -80}, xy{40, -40})
	r := town.Build(t)
	for zoom := 14; zoom <= MaxZoom; zoom++ {
		assert.Equal(t, streetColor, readColorAt(t, r, xy{0, 0}, zoom), "zoom %d", zoom)
		assert.Equal(t, parkColor, readColorAt(t, r, xy{-150, 100}, zoom), "zoom %d", zoom)
		assert.Equal(t, waterColor, readColorAt(t, r, xy{150, 100}, zoom), "zoom %d", zoom)
		assert.Equal(t, buildingColor, readColorAt(t, r, xy{20, -60}, zoom), "zoom %d", zoom)
		assert.Equal(t, landColor, readColorAt(t, r, xy{0, 100}, zoom), "zoom %d", zoom)
	}
}

func TestBuildingsAreHiddenWhenZoomedOut(t *testing.T) {
	town := newTown()
	town.AddRectangle(osm.Tags{"building": "yes"}, xy{0, -140}, xy{100, -40})
	assert.Equal(t, landColor, readColorAt(t, town.Build(t), xy{50, -90}, 13))
}

func TestCourtyardIsNotFilled(t *testing.T) {
	town := newTown()
	outer, inner := town.AddRectangle(nil, xy{0, 20}, xy{90, 110}), town.AddRectangle(nil, xy{30, 50}, xy{60, 80})
	town.AddMultipolygon(osm.Tags{"building": "yes"}, []int64{outer}, []int64{inner})
	assert.Equal(t, landColor, readColorAt(t, town.Build(t), xy{45, 65}, 17))
}

func TestBridgeIsDrawnOverTheRiver(t *testing.T) {
	town := newTown()
	town.AddRectangle(osm.Tags{"natural": "water"}, xy{-300, 50}, xy{300, 100})
	town.AddWay(osm.Tags{"highway": "residential", "bridge": "yes"}, xy{0, 40}, xy{0, 110})
	assert.Equal(t, streetColor, readColorAt(t, town.Build(t), xy{0, 75}, 17))
}

func TestSeaIsOnTheRightOfTheCoastline(t *testing.T) {
	town := newTown()
	town.AddWay(osm.Tags{"natural": "coastline"}, xy{0, -100}, xy{400, -100})
	town.AddWay(osm.Tags{"natural": "coastline"}, xy{-400, -100}, xy{0, -100})
	town.AddRectangle(osm.Tags{"natural": "coastline"}, xy{-50, -400}, xy{50, -300})
	r := town.Build(t)
	for name, expected := range map[string]struct {
		position xy
		color    string
	}{
		"offshore": {xy{0, -200}, waterColor}, "tile with no coast": {xy{0, -3000}, waterColor},
		"inland": {xy{0, 200}, landColor}, "island": {xy{0, -350}, landColor},
	} {
		assert.Equal(t, expected.color, readColorAt(t, r, expected.position, 16), name)
	}
}

func TestRegionOnAnIslandIsSurroundedBySea(t *testing.T) {
	town := newTown()
	town.AddRectangle(osm.Tags{"natural": "coastline"}, xy{-400, -400}, xy{400, 400})
	r := town.Build(t)
	assert.Equal(t, waterColor, readColorAt(t, r, xy{0, 900}, 16))
	assert.Equal(t, landColor, readColorAt(t, r, xy{0, 200}, 16))
}

func TestWorldMapIsDrawnWithoutRegions(t *testing.T) {
	assert.Equal(t, waterColor, readBaseColor(t, geo.LatLng{Lat: 30, Lng: -40}, 2))
	assert.Equal(t, landColor, readBaseColor(t, geo.LatLng{Lat: 20, Lng: 10}, 2))
}

func TestTileOutsideEveryRegionIsLand(t *testing.T) {
	assert.Equal(t, landColor, readBaseColor(t, geo.LatLng{Lat: -30, Lng: 140}, 16, newTown().Build(t)))
}

func TestInvalidCoordinateIsRefused(t *testing.T) {
	for _, tile := range []Coordinate{{Z: -1}, {Z: 21}, {Z: 2, X: 4}, {Z: 2, Y: -1}} {
		_, err := NewRenderer().RenderBase(t.Context(), nil, tile)
		assert.ErrorIs(t, err, ErrInvalidCoordinate, "%+v", tile)
	}
}

func TestImportingAgainInvalidatesCachedTiles(t *testing.T) {
	town, renderer, tile := newTown(), NewRenderer(), LocateTile(regiontest.Origin, 16)
	before, err := renderer.RenderBase(t.Context(), []*region.Region{town.Build(t)}, tile)
	require.NoError(t, err)
	town.AddRectangle(osm.Tags{"leisure": "park"}, xy{-50, -50}, xy{50, 50})
	updated := town.Build(t)
	updated.Revision = 1

	after, err := renderer.RenderBase(t.Context(), []*region.Region{updated}, tile)

	require.NoError(t, err)
	assert.NotEqual(t, before, after)
}

func TestCachedTileNeedsNoCanvas(t *testing.T) {
	renderer := NewRenderer()
	expected, err := renderer.RenderBase(t.Context(), nil, Coordinate{})
	require.NoError(t, err)
	renderer.canvases = nil

	actual, err := renderer.RenderBase(t.Context(), nil, Coordinate{})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestCancelledRequestStopsWaitingForACanvas(t *testing.T) {
	renderer := NewRenderer()
	renderer.canvases = nil
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := renderer.RenderShadow(ctx, nil, Coordinate{}, time.Time{})

	assert.ErrorIs(t, err, context.Canceled)
}
