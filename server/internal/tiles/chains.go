package tiles

import (
	"slices"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

// joinLines joins lines that share an end into longer chains. With isDirected, no line is reversed.
func joinLines(r *region.Region, lines []*region.Line, isDirected bool) (chains [][]geo.Point) {
	linesByEnd := make(map[geo.Point][]int, len(lines))
	for index, line := range lines {
		points := r.GetFeaturePoints(line.Points)
		for _, end := range []geo.Point{points[0], points[len(points)-1]} {
			linesByEnd[end] = append(linesByEnd[end], index)
		}
	}
	isUsed := make([]bool, len(lines))
	// extendChain appends unused lines to the end of chain. isBackward says that chain runs against its lines.
	extendChain := func(chain []geo.Point, isBackward bool) []geo.Point {
		for {
			end := chain[len(chain)-1]
			matchIndex := slices.IndexFunc(linesByEnd[end], func(index int) bool {
				startsAtEnd := r.GetFeaturePoints(lines[index].Points)[0] == end
				return !isUsed[index] && (!isDirected || startsAtEnd != isBackward)
			})
			if matchIndex < 0 {
				return chain
			}
			index := linesByEnd[end][matchIndex]
			isUsed[index] = true
			points := r.GetFeaturePoints(lines[index].Points)
			chain = append(chain[:len(chain)-1], points...)
			if points[0] != end {
				slices.Reverse(chain[len(chain)-len(points):])
			}
		}
	}
	for index, line := range lines {
		if isUsed[index] {
			continue
		}
		isUsed[index] = true
		chain := extendChain(slices.Clone(r.GetFeaturePoints(line.Points)), false)
		slices.Reverse(chain)
		chain = extendChain(chain, true)
		slices.Reverse(chain)
		chains = append(chains, chain)
	}
	return chains
}
