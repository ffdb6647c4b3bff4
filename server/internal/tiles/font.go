package tiles

import (
	_ "embed"
	"fmt"
	"slices"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

//go:embed data/Pretendard-SemiBold.otf
var fontData []byte

const (
	// glyphScale is the size at which glyphs are loaded before they are scaled to a unit em.
	glyphScale = fixed.Int26_6(1024 << 6)
	// curveStepCount is enough for the short curves of a glyph at label sizes.
	curveStepCount = 4
)

// glyph is a character outline in ems, with the origin on the baseline.
type glyph struct {
	contours [][]vector
	advance  float64
}

var getFont = sync.OnceValue(func() *sfnt.Font {
	parsed, err := sfnt.Parse(fontData)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	return parsed
})

// glyphCache maps a rune to its *glyph, which is nil when the font lacks it.
var glyphCache sync.Map

func getGlyph(character rune) *glyph {
	cached, isCached := glyphCache.Load(character)
	if !isCached {
		cached, _ = glyphCache.LoadOrStore(character, loadGlyph(character))
	}
	result, _ := cached.(*glyph)
	return result
}

func loadGlyph(character rune) *glyph {
	index, err := getFont().GlyphIndex(nil, character)
	if err != nil || index == 0 {
		return nil
	}
	advance, err := getFont().GlyphAdvance(nil, index, glyphScale, font.HintingNone)
	if err != nil {
		return nil
	}
	segments, err := getFont().LoadGlyph(nil, index, glyphScale, nil)
	if err != nil {
		return nil
	}
	return &glyph{contours: flattenSegments(segments), advance: float64(advance) / float64(glyphScale)}
}

func flattenSegments(segments sfnt.Segments) (contours [][]vector) {
	argumentCounts := map[sfnt.SegmentOp]int{sfnt.SegmentOpMoveTo: 1, sfnt.SegmentOpLineTo: 1, sfnt.SegmentOpQuadTo: 2, sfnt.SegmentOpCubeTo: 3}
	for _, segment := range segments {
		var points []vector
		for _, argument := range segment.Args[:argumentCounts[segment.Op]] {
			points = append(points, vector{float64(argument.X), float64(argument.Y)}.scale(1/float64(glyphScale)))
		}
		if segment.Op == sfnt.SegmentOpMoveTo {
			contours = append(contours, points)
			continue
		}
		contour := contours[len(contours)-1]
		controls := slices.Insert(slices.Clone(points), 0, contour[len(contour)-1])
		for step := 1; step < curveStepCount && len(points) > 1; step++ {
			contour = append(contour, evaluateBezier(controls, float64(step)/curveStepCount))
		}
		contours[len(contours)-1] = slices.Compact(append(contour, points[len(points)-1]))
	}
	return contours
}

func evaluateBezier(controls []vector, t float64) vector {
	if len(controls) == 1 {
		return controls[0]
	}
	return evaluateBezier(controls[:len(controls)-1], t).scale(1 - t).add(evaluateBezier(controls[1:], t).scale(t))
}
