package tiles

import (
	"image/color"
	"slices"
	"sync"
)

// paint is a colour of the map style, and its index in the palette.
type paint uint8

const (
	paintLand paint = iota
	paintFarmland
	paintPark
	paintCemetery
	paintGrass
	paintWood
	paintPitch
	paintSand
	paintWater
	paintPlaza
	paintBuilding
	paintBuildingOutline
	paintTree
	paintCasing
	paintMajorCasing
	paintHighway
	paintRail
	paintSteps
	paintWhite
	// The paints from here on are for text, which is only drawn over its white halo.
	paintStreetText
	paintPlaceText
	paintParkText
	paintWaterText
	paintCount
)

var paintColors = [paintCount]uint32{
	paintLand:            0xF5F3EE,
	paintFarmland:        0xEEF1E2,
	paintPark:            0xD9EDCB,
	paintCemetery:        0xDAE8D2,
	paintGrass:           0xE1F0D4,
	paintWood:            0xC4E1B4,
	paintPitch:           0xCDE8CF,
	paintSand:            0xF5ECD2,
	paintWater:           0xB5DCF2,
	paintPlaza:           0xFBFAF7,
	paintBuilding:        0xEBE8E2,
	paintBuildingOutline: 0xDCD8CF,
	paintTree:            0x9CCB8C,
	paintCasing:          0xE2DED5,
	paintMajorCasing:     0xD2CDC2,
	paintHighway:         0xDDDFE5,
	paintRail:            0xC3C5CC,
	paintSteps:           0xA8A193,
	paintWhite:           0xFFFFFF,
	paintStreetText:      0x5F6876,
	paintPlaceText:       0x3B4352,
	paintParkText:        0x3F7340,
	paintWaterText:       0x2D6C99,
}

const (
	// maxOpacity is the number of steps from transparent to opaque.
	maxOpacity  = 8
	paletteSize = 200
)

// blendTable lets the canvas composite in palette indexes, so a tile needs no colour quantisation afterwards.
type blendTable struct {
	palette color.Palette
	// results[p][opacity][index] is the palette entry nearest to p painted over the entry at index.
	results [paintCount][maxOpacity + 1][256]uint8
}

var getBlendTable = sync.OnceValue(func() *blendTable {
	table := &blendTable{palette: buildPalette()}
	for top := range paintCount {
		for opacity := range maxOpacity + 1 {
			for index, bottom := range table.palette {
				blended := blendColors(bottom, table.palette[top], opacity)
				table.results[top][opacity][index] = uint8(table.palette.Index(blended))
			}
		}
	}
	return table
})

// buildPalette starts with the paints, then repeatedly adds the blend of two paints that is worst represented.
func buildPalette() (palette color.Palette) {
	for _, rgb := range paintColors {
		palette = append(palette, color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xFF})
	}
	var blends []color.Color
	for top := range paintCount {
		for bottom := range min(top, paintStreetText) {
			if top >= paintStreetText && bottom != paintWhite {
				continue
			}
			for opacity := 1; opacity < maxOpacity; opacity++ {
				blends = append(blends, blendColors(palette[bottom], palette[top], opacity))
			}
		}
	}
	distances := make([]int, len(blends))
	for index, blend := range blends {
		distances[index] = measureColorDistance(blend, palette.Convert(blend))
	}
	for len(palette) < paletteSize {
		worst := blends[slices.Index(distances, slices.Max(distances))]
		palette = append(palette, worst)
		for index, blend := range blends {
			distances[index] = min(distances[index], measureColorDistance(blend, worst))
		}
	}
	return palette
}

func getChannels(c color.Color) [3]int {
	r, g, b, _ := c.RGBA()
	return [3]int{int(r >> 8), int(g >> 8), int(b >> 8)}
}

func blendColors(bottom, top color.Color, opacity int) color.Color {
	from, to := getChannels(bottom), getChannels(top)
	blend := func(channel int) uint8 {
		return uint8((from[channel]*(maxOpacity-opacity) + to[channel]*opacity + maxOpacity/2) / maxOpacity)
	}
	return color.RGBA{R: blend(0), G: blend(1), B: blend(2), A: 0xFF}
}

func measureColorDistance(a, b color.Color) (squaredDistance int) {
	from, to := getChannels(a), getChannels(b)
	for channel := range from {
		squaredDistance += (from[channel] - to[channel]) * (from[channel] - to[channel])
	}
	return squaredDistance
}
