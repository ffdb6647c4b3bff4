package tiles

import "dapple.app/server/internal/region"

const (
	minBuildingZoom        = 14
	minBuildingOutlineZoom = 16
	minTreeZoom            = 15
	// minBridgeZoom is where bridges start to be drawn over the lines and trees that they cross.
	minBridgeZoom = 15
	// minStepTreadZoom is where steps change from a plain path to a row of treads.
	minStepTreadZoom = 16
	// minAreaSizePx hides the areas that would be specks.
	minAreaSizePx = 3

	treeOpacity   = 4
	tunnelOpacity = 4
)

var areaPaints = [...]paint{
	region.AreaFarmland: paintFarmland,
	region.AreaPark:     paintPark,
	region.AreaCemetery: paintCemetery,
	region.AreaGrass:    paintGrass,
	region.AreaWood:     paintWood,
	region.AreaPitch:    paintPitch,
	region.AreaSand:     paintSand,
	region.AreaWater:    paintWater,
	region.AreaPlaza:    paintPlaza,
}

type lineStyle struct {
	minZoom int
	// A line is widthM wide on the ground, plus extraWidthPx so that it stays visible from afar.
	widthM, extraWidthPx float64
	fill, casing         paint
	// minCasingZoom and minLabelZoom are 0 for a line that never has a casing or a label.
	minCasingZoom, minLabelZoom int
}

var lineStyles = [...]lineStyle{
	region.LineStream:      {minZoom: 14, widthM: 1.5, extraWidthPx: 1, fill: paintWater, minLabelZoom: 17},
	region.LineRiver:       {minZoom: 8, widthM: 8, extraWidthPx: 1.2, fill: paintWater, minLabelZoom: 14},
	region.LineCoast:       {minZoom: MaxZoom + 1},
	region.LinePath:        {minZoom: 14, widthM: 2, extraWidthPx: 0.9, fill: paintWhite, casing: paintCasing, minCasingZoom: 17, minLabelZoom: 16},
	region.LineSidewalk:    {minZoom: 17, widthM: 1.4, extraWidthPx: 0.4, fill: paintWhite, casing: paintCasing, minCasingZoom: 18},
	region.LineSteps:       {minZoom: 15, widthM: 2.2, extraWidthPx: 2, fill: paintWhite, casing: paintCasing, minCasingZoom: 17, minLabelZoom: 17},
	region.LineService:     {minZoom: 15, widthM: 3, extraWidthPx: 0.5, fill: paintWhite, casing: paintCasing, minCasingZoom: 17, minLabelZoom: 18},
	region.LinePedestrian:  {minZoom: 14, widthM: 5, extraWidthPx: 1, fill: paintWhite, casing: paintCasing, minCasingZoom: 15, minLabelZoom: 16},
	region.LineResidential: {minZoom: 13, widthM: 7, extraWidthPx: 1.5, fill: paintWhite, casing: paintCasing, minCasingZoom: 13, minLabelZoom: 16},
	region.LineTertiary:    {minZoom: 12, widthM: 9, extraWidthPx: 2.5, fill: paintWhite, casing: paintMajorCasing, minCasingZoom: 12, minLabelZoom: 15},
	region.LineSecondary:   {minZoom: 11, widthM: 10, extraWidthPx: 3, fill: paintWhite, casing: paintMajorCasing, minCasingZoom: 11, minLabelZoom: 14},
	region.LinePrimary:     {minZoom: 9, widthM: 11, extraWidthPx: 3, fill: paintWhite, casing: paintMajorCasing, minCasingZoom: 9, minLabelZoom: 14},
	region.LineMotorway:    {minZoom: 7, widthM: 11, extraWidthPx: 3, fill: paintHighway, casing: paintRail, minCasingZoom: 9},
	region.LineTram:        {minZoom: 17, widthM: 0.3, extraWidthPx: 0.8, fill: paintHighway},
	region.LineRail:        {minZoom: 12, widthM: 0.6, extraWidthPx: 0.9, fill: paintRail},
}

// maxLineWidthM and maxExtraWidthPx bound how far a line reaches beyond its geometry, casing included.
const (
	maxLineWidthM   = 11
	maxExtraWidthPx = 8
)

func (s lineStyle) getWidthPx(view viewport) float64 {
	const fullExtraWidthZoom = 14
	extraFraction := min(1, max(0.3, 1-0.17*float64(fullExtraWidthZoom-view.zoom)))
	return s.widthM*view.pixelsPerMeter + s.extraWidthPx*extraFraction
}

// getCasingPx returns the width of the outline on each side of a line.
func getCasingPx(zoom int) float64 { return min(2, max(0.7, 0.3*float64(zoom-12))) }

type textStyle struct {
	sizePx     float64
	trackingPx float64
	paint      paint
}

var (
	streetTextStyle = textStyle{sizePx: 20, trackingPx: 0.2, paint: paintStreetText}
	parkTextStyle   = textStyle{sizePx: 22, paint: paintParkText}
	waterTextStyle  = textStyle{sizePx: 22, trackingPx: 1.2, paint: paintWaterText}
)

var placeLabelStyles = [...]struct {
	minZoom, maxZoom int
	text             textStyle
}{
	region.LabelCity:         {3, 12, textStyle{sizePx: 32, paint: paintPlaceText}},
	region.LabelTown:         {8, 13, textStyle{sizePx: 28, paint: paintPlaceText}},
	region.LabelSuburb:       {12, 15, textStyle{sizePx: 23, trackingPx: 1, paint: paintPlaceText}},
	region.LabelNeighborhood: {15, 15, textStyle{sizePx: 21, trackingPx: 1, paint: paintStreetText}},
	region.LabelStation:      {15, MaxZoom, textStyle{sizePx: 21, paint: paintPlaceText}},
}
