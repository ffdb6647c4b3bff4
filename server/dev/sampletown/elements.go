package sampletown

import "dapple.app/server/internal/osm"

func (t *town) addPoint(position vector, tags osm.Tags) (nodeID int64) {
	nodeID = int64(len(t.extract.Nodes) + 1)
	t.extract.Nodes = append(t.extract.Nodes, osm.Node{ID: nodeID, Position: convertToLatLng(position), Tags: tags})
	return nodeID
}

func (t *town) addWay(nodeIDs []int64, tags osm.Tags) {
	t.extract.Ways = append(t.extract.Ways, osm.Way{ID: int64(len(t.extract.Ways) + 1), NodeIDs: nodeIDs, Tags: tags})
}

func (t *town) addNodes(line []vector) (nodeIDs []int64) {
	for _, point := range line {
		nodeIDs = append(nodeIDs, t.addPoint(point, nil))
	}
	return nodeIDs
}

func (t *town) addLine(line []vector, tags osm.Tags) {
	t.addWay(t.addNodes(densifyLine(line)), tags)
}

func (t *town) addArea(outline polygon, tags osm.Tags) {
	ring := densifyLine(outline.createRing())
	nodeIDs := t.addNodes(ring[:len(ring)-1])
	t.addWay(append(nodeIDs, nodeIDs[0]), tags)
}
