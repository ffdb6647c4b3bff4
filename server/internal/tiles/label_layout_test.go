package tiles

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

func addStreet(town *regiontest.Builder, name string, positions ...xy) {
	town.AddWay(osm.Tags{"highway": "residential", "name": name}, positions...)
}

func listLabelTexts(r *region.Region, zoom int) (texts []string) {
	for _, placed := range getLabelLayout(r, zoom).labels {
		texts = append(texts, placed.text)
	}
	return texts
}

func countTextPixels(tileImage *image.Paletted) (count int) {
	for _, index := range tileImage.Pix {
		if paint(index) == paintStreetText {
			count++
		}
	}
	return count
}

func TestLabelOnATileBorderIsDrawnInFullAcrossBothTiles(t *testing.T) {
	const zoom = 17
	east := LocateTile(regiontest.Origin, zoom)
	west := Coordinate{Z: zoom, X: east.X - 1, Y: east.Y}
	borderX := regiontest.ToXY(geo.LatLng{Lat: 50, Lng: float64(east.X)/(1<<zoom)*360 - 180})[0]
	countAround := func(centerX float64) (westCount, eastCount int) {
		town := regiontest.NewBuilder()
		addStreet(town, "Rosenthaler Straße", xy{centerX - 70, 0}, xy{centerX + 70, 0})
		r := town.Build(t)
		return countTextPixels(renderBase(t, west, r)), countTextPixels(renderBase(t, east, r))
	}

	_, unsplitCount := countAround(borderX + 100)
	westCount, eastCount := countAround(borderX)

	assert.Greater(t, min(westCount, eastCount), 100)
	assert.InEpsilon(t, unsplitCount, westCount+eastCount, 0.1)
}

func TestShortWaysOfOneStreetAreJoinedForItsLabel(t *testing.T) {
	town := regiontest.NewBuilder()
	for _, ends := range [][2]float64{{0, 40}, {80, 40}, {80, 120}, {160, 120}} {
		addStreet(town, "Main Street", xy{ends[0], 0}, xy{ends[1], 0})
	}
	assert.Equal(t, []string{"Main Street"}, listLabelTexts(town.Build(t), 16))
}

func TestStreetShorterThanItsNameIsLabelledOnlyWhenZoomedIn(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "Main Street", xy{0, 0}, xy{60, 0})
	r := town.Build(t)
	assert.Empty(t, listLabelTexts(r, 16))
	assert.Equal(t, []string{"Main Street"}, listLabelTexts(r, 18))
}

func TestLabelDoesNotTurnASharpCorner(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "Main Street", xy{0, 0}, xy{70, 0}, xy{70, 70})
	assert.Empty(t, listLabelTexts(town.Build(t), 16))
}

func TestLabelReadsLeftToRightOnAWestwardWay(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "Main Street", xy{200, 0}, xy{0, 0})
	labels := getLabelLayout(town.Build(t), 16).labels
	require.Len(t, labels, 1)
	assert.Less(t, labels[0].locatePoint(-10, 1).X, labels[0].locatePoint(10, 1).X)
}

func TestMajorStreetWinsACollision(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "Side Street", xy{0, 8}, xy{150, 8})
	town.AddWay(osm.Tags{"highway": "primary", "name": "Main Street"}, xy{0, 0}, xy{140, 0})
	assert.Equal(t, []string{"Main Street"}, listLabelTexts(town.Build(t), 16))
}

func TestLongParkNameWraps(t *testing.T) {
	town := newTown()
	town.AddRectangle(osm.Tags{"leisure": "park", "name": "Queen Elizabeth Memorial Gardens"}, xy{0, 50}, xy{300, 350})
	assert.Equal(t, []string{"Queen Elizabeth", "Memorial Gardens"}, listLabelTexts(town.Build(t), 16))
}

func TestNameInAScriptThatTheFontLacksIsLeftOut(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "شارع النيل", xy{0, 0}, xy{300, 0})
	assert.Empty(t, listLabelTexts(town.Build(t), 16))
}

func TestPreparedRegionHasItsLabelsLaidOut(t *testing.T) {
	town := regiontest.NewBuilder()
	addStreet(town, "Main Street", xy{0, 0}, xy{200, 0})
	r := town.Build(t)

	PrepareRegion(r)
	r.Lines = nil // A layout on first use would now find no street.

	assert.Equal(t, []string{"Main Street"}, listLabelTexts(r, 16))
}
