package tiles

import (
	"cmp"
	"slices"
	"strings"
)

// maxRowWidthPx is the width above which the name of a place or an area wraps onto two rows.
const maxRowWidthPx = 190

// measureText returns the width of text in pixels, and false when the font lacks one of its characters.
func measureText(text string, style *textStyle) (widthPx float64, isSupported bool) {
	for _, character := range text {
		current := getGlyph(character)
		if current == nil {
			return 0, false
		}
		widthPx += current.advance*style.sizePx + style.trackingPx
	}
	return widthPx, true
}

// wrapText breaks a long text at the space nearest to its middle.
func wrapText(text string, style *textStyle) []string {
	if widthPx, _ := measureText(text, style); widthPx <= maxRowWidthPx || !strings.Contains(text, " ") {
		return []string{text}
	}
	var spaces []int
	for index, character := range text {
		if character == ' ' {
			spaces = append(spaces, index)
		}
	}
	space := slices.MinFunc(spaces, func(a, b int) int { return cmp.Compare(max(a, len(text)-a), max(b, len(text)-b)) })
	return []string{text[:space], text[space+1:]}
}
