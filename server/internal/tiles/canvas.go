package tiles

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/png"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// Up to this zoom a tile is so detailed that default compression takes almost half of its time. An offline corridor
// holds few such tiles, so their size matters little.
const maxFastCompressionZoom = 14

// canvas holds the buffers for drawing one tile at a time.
type canvas struct {
	mask
	// pixels holds palette indexes, in rows of Size.
	pixels        []uint8
	points        []vector
	shadowResults [256][256]uint8
	encoderBuffer *png.EncoderBuffer
}

func newCanvas() *canvas {
	return &canvas{pixels: make([]uint8, Size*Size)}
}

// project returns points in pixels. The result is valid until the next call.
func (c *canvas) project(view viewport, points []geo.Point) []vector {
	c.points = view.appendProjected(c.points[:0], points)
	return c.points
}

func (c *canvas) addPolygon(r *region.Region, view viewport, rings region.Span) {
	for _, ring := range r.GetRings(rings) {
		c.addRing(c.project(view, r.GetFeaturePoints(ring)))
	}
}

// fillShapes paints the shapes added since the last pass.
func (c *canvas) fillShapes(top paint) { c.fillTranslucent(top, maxOpacity) }

// fillTranslucent is fillShapes at an opacity of 0 to maxOpacity.
func (c *canvas) fillTranslucent(top paint, opacity int) {
	// Five levels of coverage look smooth at 2× and compress far better than more. Text needs them all.
	opacityStep := 2
	if top >= paintStreetText {
		opacityStep = 1
	}
	table := getBlendTable()
	var results [256]*[256]uint8
	for coverage := range results {
		results[coverage] = &table.results[top][(coverage*opacity/opacityStep+128)/255*opacityStep]
	}
	c.resolveCoverage(c.pixels, &results)
}

// Get implements png.EncoderBufferPool.
func (c *canvas) Get() *png.EncoderBuffer { return c.encoderBuffer }

// Put implements png.EncoderBufferPool.
func (c *canvas) Put(buffer *png.EncoderBuffer) { c.encoderBuffer = buffer }

func (c *canvas) encodePNG(palette color.Palette, zoom int) ([]byte, error) {
	tileImage := &image.Paletted{Pix: c.pixels, Stride: Size, Rect: image.Rect(0, 0, Size, Size), Palette: palette}
	var output bytes.Buffer
	encoder := png.Encoder{BufferPool: c}
	if zoom <= maxFastCompressionZoom {
		encoder.CompressionLevel = png.BestSpeed
	}
	if err := encoder.Encode(&output, tileImage); err != nil {
		return nil, fmt.Errorf("encode tile: %w", err)
	}
	return bytes.Clone(output.Bytes()), nil
}
