package importer

import (
	"math"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

const (
	defaultTreeHeightM  = 10
	defaultWoodHeightM  = 20
	defaultCrownRadiusM = 3.5

	// Larger values are typing errors, usually centimetres.
	maxTreeHeightM    = 100
	maxCrownDiameterM = 50
	// Smaller crowns would fill a tree row with needlessly many trees.
	minCrownDiameterM = 1
)

func (c *collector) addTrees(feature *osm.Feature) {
	switch {
	case feature.Tags.Is("natural", "tree") && feature.IsPoint():
		c.tables.Trees = append(c.tables.Trees, describeTree(feature.Tags, feature.LocateCenter()))
	case feature.Tags.Is("natural", "tree_row"):
		for _, line := range feature.Lines {
			c.addTreeRow(describeTree(feature.Tags, geo.Point{}), line.Points)
		}
	}
}

// addTreeRow places copies of tree along line so that their crowns touch.
func (c *collector) addTreeRow(tree region.Tree, line []geo.Point) {
	lengthM := geo.MeasureLength(line)
	gapCount := max(int(math.Ceil(lengthM/float64(2*tree.CrownRadiusM))), 1)
	for i := range gapCount + 1 {
		tree.Position = geo.LocateOffset(line, lengthM*float64(i)/float64(gapCount)).Point
		c.tables.Trees = append(c.tables.Trees, tree)
	}
}

func describeTree(tags osm.Tags, position geo.Point) region.Tree {
	tree := region.Tree{
		Position:     position,
		HeightM:      parseCanopyHeightM(tags, defaultTreeHeightM),
		CrownRadiusM: defaultCrownRadiusM,
		IsEvergreen:  isEvergreen(tags),
	}
	if diameterM, _ := osm.ParseLengthM(tags["diameter_crown"]); diameterM >= minCrownDiameterM && diameterM <= maxCrownDiameterM {
		tree.CrownRadiusM = float32(diameterM / 2)
	}
	return tree
}

func parseCanopyHeightM(tags osm.Tags, defaultM float32) float32 {
	if heightM, _ := osm.ParseLengthM(tags["height"]); heightM > 0 && heightM <= maxTreeHeightM {
		return float32(heightM)
	}
	return defaultM
}

func isEvergreen(tags osm.Tags) bool {
	return tags.Is("leaf_cycle", "evergreen") || tags["leaf_cycle"] == "" && tags.Is("leaf_type", "needleleaved")
}
