package tiles

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/regiontest"
)

// At 50° N, 8° E the sun is due south at about 11:30 UTC: 61.5° high on 15 July and 18.9° on 15 January.
var (
	summerNoon = time.Date(2026, 7, 15, 11, 34, 0, 0, time.UTC)
	winterNoon = time.Date(2026, 1, 15, 11, 37, 0, 0, time.UTC)
)

func readShadowAlpha(t *testing.T, r *region.Region, position xy, at time.Time) int {
	t.Helper()
	const zoom = 19
	coordinate := regiontest.ToLatLng(position)
	encoded, err := NewRenderer().RenderShadow(t.Context(), []*region.Region{r}, LocateTile(coordinate, zoom), at)
	return int(readPixel(decodeTile(t, encoded, err), coordinate, zoom).A)
}

func buildTower(t *testing.T) *region.Region {
	t.Helper()
	town := newTown()
	town.AddRectangle(osm.Tags{"building": "yes", "height": "40"}, xy{0, 20}, xy{30, 50})
	return town.Build(t)
}

func TestShadowLengthIsHeightOverTangentOfElevation(t *testing.T) {
	r := buildTower(t)
	// 40 m / tan(61.5°) = 21.7 m beyond the north wall at y = 50.
	assert.Equal(t, 38, readShadowAlpha(t, r, xy{15, 71}, summerNoon))
	assert.Equal(t, 0, readShadowAlpha(t, r, xy{15, 73}, summerNoon))
}

func TestSunlitSideHasNoShadow(t *testing.T) {
	assert.Equal(t, 0, readShadowAlpha(t, buildTower(t), xy{15, 15}, summerNoon))
}

func TestAfternoonShadowFallsEast(t *testing.T) {
	assert.Equal(t, 38, readShadowAlpha(t, buildTower(t), xy{60, 35}, summerNoon.Add(5*time.Hour)))
}

func TestShadowReachesTilesFarFromItsBuilding(t *testing.T) {
	assert.Equal(t, 38, readShadowAlpha(t, buildTower(t), xy{15, 160}, winterNoon))
}

func TestRoofHasNoShadow(t *testing.T) {
	assert.Equal(t, 0, readShadowAlpha(t, buildTower(t), xy{15, 45}, summerNoon))
}

func TestNoShadowAfterDark(t *testing.T) {
	assert.Equal(t, 0, readShadowAlpha(t, buildTower(t), xy{15, 15}, summerNoon.Add(12*time.Hour)))
}

func TestCourtyardIsShadedOnlyNearItsSouthWall(t *testing.T) {
	town := newTown()
	outer, inner := town.AddRectangle(nil, xy{0, 20}, xy{90, 110}), town.AddRectangle(nil, xy{20, 40}, xy{70, 90})
	town.AddMultipolygon(osm.Tags{"building": "yes", "height": "20"}, []int64{outer}, []int64{inner})
	r := town.Build(t)
	assert.Equal(t, 38, readShadowAlpha(t, r, xy{45, 48}, summerNoon))
	assert.Equal(t, 0, readShadowAlpha(t, r, xy{45, 60}, summerNoon))
}

func TestBareTreeCastsALighterShadowThanAnEvergreen(t *testing.T) {
	town := newTown()
	town.AddNode(osm.Tags{"natural": "tree", "leaf_cycle": "deciduous"}, xy{0, 20})
	town.AddNode(osm.Tags{"natural": "tree", "leaf_cycle": "evergreen"}, xy{50, 20})
	r := town.Build(t)
	assert.Equal(t, 25, readShadowAlpha(t, r, xy{0, 39}, winterNoon))
	assert.Equal(t, 38, readShadowAlpha(t, r, xy{50, 39}, winterNoon))
}
