package osm

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"dapple.app/server/internal/geo"
)

const (
	// MaxRadiusM bounds a region around its origin, which keeps the projection error near 2% at worst in mid-latitudes.
	MaxRadiusM = 100_000
	// Ferry routes and boundaries bring in a few distant nodes. More than this share means that the extract is too large.
	maxDistantNodeShare  = 0.1
	maxOriginSampleCount = 100_000
	// OpenStreetMap stores coordinates in units of 1e-7 degrees.
	coordinateScale = 1e7
)

var (
	// ErrNoNodes means that the source has no node with a valid position.
	ErrNoNodes = errors.New("extract has no nodes")
	// ErrTooLarge means that much of the source is further than MaxRadiusM from its centre.
	ErrTooLarge = errors.New("extract is too large for one region")
)

// NodeIndex numbers the nodes of a source from 0, in the order of their ids.
type NodeIndex uint32

type nodeEntry struct {
	id           int64
	latE7, lngE7 int32
}

func (e nodeEntry) getPosition() geo.LatLng {
	return geo.LatLng{Lat: float64(e.latE7) / coordinateScale, Lng: float64(e.lngE7) / coordinateScale}
}

// NodeTable holds the position of every node within MaxRadiusM of the median node.
type NodeTable struct {
	// Projection is centred on the median node. Header bounds and the node extent are not reliable.
	Projection geo.Projection
	// DistantNodeCount is the number of nodes that were dropped for being beyond MaxRadiusM.
	DistantNodeCount int
	entries          []nodeEntry
}

// ReadNodeTable reads the node positions of source.
func ReadNodeTable(ctx context.Context, source Source) (*NodeTable, error) {
	var entries []nodeEntry
	err := source.ScanNodes(ctx, func(node Node) {
		if node.Position.IsValid() {
			entries = append(entries, nodeEntry{id: node.ID, latE7: scaleCoordinate(node.Position.Lat), lngE7: scaleCoordinate(node.Position.Lng)})
		}
	})
	if err != nil {
		return nil, err
	}
	if len(entries) == 0 {
		return nil, ErrNoNodes
	}
	slices.SortFunc(entries, func(a, b nodeEntry) int { return cmp.Compare(a.id, b.id) })

	table := &NodeTable{Projection: geo.NewProjection(computeMedian(entries))}
	nodeCount := len(entries)
	table.entries = slices.DeleteFunc(entries, func(entry nodeEntry) bool {
		return table.Projection.Project(entry.getPosition()).DistanceM(geo.Point{}) > MaxRadiusM
	})
	table.DistantNodeCount = nodeCount - len(table.entries)
	if float64(table.DistantNodeCount) > maxDistantNodeShare*float64(nodeCount) {
		return nil, fmt.Errorf("%w: %d of %d nodes are over %d km from its centre (split it with `osmium extract`)",
			ErrTooLarge, table.DistantNodeCount, nodeCount, MaxRadiusM/1000)
	}
	return table, nil
}

// Len returns the number of nodes, which is the upper bound of NodeIndex.
func (t *NodeTable) Len() int { return len(t.entries) }

func (t *NodeTable) findNode(id int64) (NodeIndex, bool) {
	index, isFound := slices.BinarySearchFunc(t.entries, id, func(entry nodeEntry, id int64) int { return cmp.Compare(entry.id, id) })
	return NodeIndex(index), isFound
}

func (t *NodeTable) appendNode(path *Path, index NodeIndex) {
	path.Nodes = append(path.Nodes, index)
	path.Points = append(path.Points, t.Projection.Project(t.entries[index].getPosition()))
}

func scaleCoordinate(degrees float64) int32 { return int32(math.Round(degrees * coordinateScale)) }

func computeMedian(entries []nodeEntry) geo.LatLng {
	var lats, lngs []int32
	for i := 0; i < len(entries); i += len(entries)/maxOriginSampleCount + 1 {
		lats, lngs = append(lats, entries[i].latE7), append(lngs, entries[i].lngE7)
	}
	slices.Sort(lats)
	slices.Sort(lngs)
	return nodeEntry{latE7: lats[len(lats)/2], lngE7: lngs[len(lngs)/2]}.getPosition()
}
