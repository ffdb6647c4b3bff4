package osm

import (
	"context"

	"dapple.app/server/internal/geo"
)

// Path is a sequence of nodes with their projected positions.
type Path struct {
	Nodes  []NodeIndex
	Points []geo.Point
}

// Feature is a tagged element with its geometry. A closed way has both Lines and Rings, and its tags decide which applies.
type Feature struct {
	// ID is unique only among elements of one type.
	ID   int64
	Tags Tags
	// Node is the single node of a point feature, and empty otherwise.
	Node Path
	// Lines are the stretches of a way between its missing nodes. A gap is never bridged.
	Lines []Path
	// Rings are the closed rings of a polygon. Outer rings run anticlockwise and come first; holes run clockwise.
	Rings []Path
	// IsClipped is true when nodes or member ways are missing. Rings then cross the gaps in straight lines.
	IsClipped bool
}

// IsPoint reports whether the feature is a node.
func (f *Feature) IsPoint() bool { return len(f.Node.Nodes) > 0 }

// LocateCenter returns a position that represents the feature.
func (f *Feature) LocateCenter() geo.Point {
	switch {
	case f.IsPoint():
		return f.Node.Points[0]
	case len(f.Rings) > 0:
		return geo.ComputeBounds(f.Rings[0].Points).Center()
	default:
		return geo.LocateMidpoint(f.Lines[0].Points).Point
	}
}

// ScanFeatures calls visit for each tagged node, then each tagged way, then each multipolygon of source that has
// any geometry. visit may keep the feature. The result is the number of references from ways to missing nodes.
func ScanFeatures(ctx context.Context, source Source, nodes *NodeTable, visit func(*Feature)) (missingNodeCount int, err error) {
	multipolygons, memberPaths, err := readMultipolygons(ctx, source)
	if err != nil {
		return 0, err
	}
	err = source.ScanNodes(ctx, func(node Node) {
		if len(node.Tags) == 0 {
			return
		}
		if index, isFound := nodes.findNode(node.ID); isFound {
			feature := &Feature{ID: node.ID, Tags: node.Tags}
			nodes.appendNode(&feature.Node, index)
			visit(feature)
		}
	})
	if err != nil {
		return 0, err
	}
	err = source.ScanWays(ctx, func(way Way) {
		feature, wayMissingNodeCount := resolveWay(way, nodes)
		missingNodeCount += wayMissingNodeCount
		if _, isMember := memberPaths[way.ID]; isMember {
			memberPaths[way.ID] = feature.Lines
		}
		if len(way.Tags) > 0 && len(feature.Lines) > 0 {
			visit(feature)
		}
	})
	if err != nil {
		return 0, err
	}
	for _, relation := range multipolygons {
		if feature := resolveMultipolygon(relation, memberPaths); len(feature.Rings) > 0 {
			visit(feature)
		}
	}
	return missingNodeCount, nil
}

// readMultipolygons returns the multipolygon relations, and a map with an empty entry for each of their ways.
func readMultipolygons(ctx context.Context, source Source) ([]Relation, map[int64][]Path, error) {
	var multipolygons []Relation
	memberPaths := map[int64][]Path{}
	err := source.ScanRelations(ctx, func(relation Relation) {
		if relation.Tags["type"] != "multipolygon" {
			return
		}
		multipolygons = append(multipolygons, relation)
		for _, member := range relation.Members {
			memberPaths[member.WayID] = nil
		}
	})
	return multipolygons, memberPaths, err
}

func resolveWay(way Way, nodes *NodeTable) (feature *Feature, missingNodeCount int) {
	feature = &Feature{ID: way.ID, Tags: way.Tags}
	line := Path{Nodes: make([]NodeIndex, 0, len(way.NodeIDs)), Points: make([]geo.Point, 0, len(way.NodeIDs))}
	finishLine := func() {
		if len(line.Nodes) >= 2 {
			feature.Lines = append(feature.Lines, line)
		}
		line = Path{}
	}
	for i, id := range way.NodeIDs {
		index, isFound := nodes.findNode(id)
		switch {
		case !isFound:
			missingNodeCount++
			finishLine()
		case i == 0 || id != way.NodeIDs[i-1]:
			nodes.appendNode(&line, index)
		}
	}
	finishLine()
	feature.IsClipped = missingNodeCount > 0
	if len(feature.Lines) > 0 && way.NodeIDs[0] == way.NodeIDs[len(way.NodeIDs)-1] {
		feature.Rings = appendRing(nil, concatenatePaths(feature.Lines), true)
	}
	return feature, missingNodeCount
}

func resolveMultipolygon(relation Relation, memberPaths map[int64][]Path) *Feature {
	var outerPaths, innerPaths []Path
	for _, member := range relation.Members {
		if member.Role == "inner" {
			innerPaths = append(innerPaths, memberPaths[member.WayID]...)
		} else {
			outerPaths = append(outerPaths, memberPaths[member.WayID]...)
		}
	}
	feature := &Feature{ID: relation.ID, Tags: relation.Tags}
	closedOuters, openOuters := joinPaths(outerPaths)
	closedInners, openInners := joinPaths(innerPaths)
	feature.IsClipped = len(openOuters)+len(openInners) > 0
	for _, outer := range append(closedOuters, bridgeGaps(openOuters)...) {
		feature.Rings = appendRing(feature.Rings, outer, true)
	}
	outerRings := feature.Rings
	for _, inner := range append(closedInners, bridgeGaps(openInners)...) {
		if isInsideAny(outerRings, inner) {
			feature.Rings = appendRing(feature.Rings, inner, false)
		}
	}
	return feature
}
