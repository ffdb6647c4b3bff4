package tiles

import (
	"math"
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// maxLayoutZoom bounds memory. Closer zooms reuse its labels, which then only have more room.
	maxLayoutZoom   = 18
	maxLabelWidthPx = 420

	// A label occupies a row of points, which must be clearancePx from the points of other labels.
	clearancePx = 44
	// repeatDistancePx is the least distance between two labels with the same text.
	repeatDistancePx = 640
	// searchStepPx is the distance between the positions that are tried along a street.
	searchStepPx = 45
	// minStraightness is the least ratio of chord to arc for the path under a label.
	minStraightness = 0.985
	// minLabeledAreaPx2 is the size from which a park or lake is named.
	minLabeledAreaPx2 = 150 * 150
)

// labelLayout holds the labels of a whole region at one zoom. Placing them once, not per tile, is what lets a label
// cross a tile border.
type labelLayout struct {
	labels []label
	index  *geo.Grid
}

var labelLayouts = region.NewDerived(func(r *region.Region) (layouts [maxLayoutZoom + 1]*labelLayout) {
	sources := collectLabelSources(r)
	for zoom := range layouts {
		layouts[zoom] = layOutLabels(r, sources, zoom)
	}
	return layouts
})

func getLabelLayout(r *region.Region, zoom int) *labelLayout {
	return labelLayouts.Get(r)[min(zoom, maxLayoutZoom)]
}

type labelPlacer struct {
	pixelsPerMeter float64
	labels         []label
	occupied       pointSet
	centersByText  map[string][]geo.Point
}

// layOutLabels places labels greedily, the most important first.
func layOutLabels(r *region.Region, sources labelSources, zoom int) *labelLayout {
	pixelsPerMeter := getPixelsPerMeter(r, zoom)
	placer := &labelPlacer{pixelsPerMeter: pixelsPerMeter, occupied: newPointSet(clearancePx / pixelsPerMeter), centersByText: map[string][]geo.Point{}}
	for _, place := range sources.places {
		if style := &placeLabelStyles[place.Kind]; zoom >= style.minZoom && zoom <= style.maxZoom {
			placer.placeAtPoint(r.GetName(place.Name), &style.text, place.Position)
		}
	}
	for _, area := range sources.areas {
		if area.areaM2*pixelsPerMeter*pixelsPerMeter >= minLabeledAreaPx2 {
			placer.placeAtPoint(area.name, area.style, area.center)
		}
	}
	for _, line := range sources.lines {
		if zoom >= lineStyles[line.kind].minLabelZoom {
			placer.placeAlongLine(line)
		}
	}
	labels := slices.Clip(placer.labels)
	return &labelLayout{labels: labels, index: geo.NewGrid(len(labels), Size/pixelsPerMeter, func(index int) geo.Rect {
		return geo.NewRectAround(labels[index].locatePoint(0, pixelsPerMeter), 0)
	})}
}

func (p *labelPlacer) placeAtPoint(text string, style *textStyle, center geo.Point) {
	const lineHeightEm = 1.15
	if p.isRepeat(text, center) {
		return
	}
	rows := wrapText(text, style)
	labels := make([]label, len(rows))
	for index, row := range rows {
		widthPx, isSupported := measureText(row, style)
		if !isSupported || widthPx > maxLabelWidthPx {
			return
		}
		halfLengthM := maxLabelReachPx / p.pixelsPerMeter
		x := float64(center.X)
		y := float64(center.Y) + (float64(len(rows)-1)/2-float64(index))*lineHeightEm*style.sizePx/p.pixelsPerMeter
		path := []geo.Point{geo.NewPoint(x-halfLengthM, y), geo.NewPoint(x+halfLengthM, y)}
		labels[index] = label{text: row, style: style, widthPx: widthPx, path: path, centerM: halfLengthM}
	}
	p.placeIfFree(text, center, labels...)
}

// placeAlongLine tries positions from the middle of the line outwards.
func (p *labelPlacer) placeAlongLine(line namedLine) {
	style := &streetTextStyle
	if line.kind <= region.LineRiver {
		style = &waterTextStyle
	}
	widthPx, isSupported := measureText(line.name, style)
	if !isSupported || widthPx > maxLabelWidthPx {
		return
	}
	halfSpanM := (widthPx/2 + smoothingPx) / p.pixelsPerMeter
	for shiftM := 0.0; shiftM+halfSpanM <= line.lengthM/2; shiftM += searchStepPx / p.pixelsPerMeter {
		for _, centerM := range [...]float64{line.lengthM/2 + shiftM, line.lengthM/2 - shiftM} {
			center := geo.LocateOffset(line.points, centerM).Point
			if p.isRepeat(line.name, center) {
				continue
			}
			start, end := geo.LocateOffset(line.points, centerM-halfSpanM).Point, geo.LocateOffset(line.points, centerM+halfSpanM).Point
			if start.DistanceM(end) < 2*halfSpanM*minStraightness {
				continue
			}
			path := geo.AppendSlice(nil, line.points, centerM-halfSpanM, centerM+halfSpanM)
			p.placeIfFree(line.name, center, label{
				text: line.name, style: style, widthPx: widthPx, path: path, centerM: halfSpanM, isReversed: end.X < start.X,
			})
		}
	}
}

func (p *labelPlacer) isRepeat(text string, center geo.Point) bool {
	return slices.ContainsFunc(p.centersByText[text], func(other geo.Point) bool {
		return other.DistanceM(center)*p.pixelsPerMeter < repeatDistancePx
	})
}

// placeIfFree adds the rows of one label, unless one of them would crowd an earlier label.
func (p *labelPlacer) placeIfFree(text string, center geo.Point, rows ...label) {
	var points []geo.Point
	for _, row := range rows {
		stepCount := math.Ceil(row.widthPx / clearancePx)
		for step := 0.0; step <= stepCount; step++ {
			point := row.locatePoint(row.widthPx*(step/stepCount-0.5), p.pixelsPerMeter)
			if p.occupied.hasNeighbor(point) {
				return
			}
			points = append(points, point)
		}
	}
	p.occupied.add(points)
	p.labels = append(p.labels, rows...)
	p.centersByText[text] = append(p.centersByText[text], center)
}
