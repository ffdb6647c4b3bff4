// Package osm reads OpenStreetMap data and resolves it to tagged points, lines and polygons.
package osm

import (
	"context"

	"dapple.app/server/internal/geo"
)

// Tags are the key-value attributes of an element.
type Tags map[string]string

// Node is a point.
type Node struct {
	ID       int64
	Position geo.LatLng
	Tags     Tags
}

// Way is an ordered list of nodes. It is closed when the last node is the first.
type Way struct {
	ID      int64
	NodeIDs []int64
	Tags    Tags
}

// Relation is a group of ways. Members of other types are not read.
type Relation struct {
	ID      int64
	Members []Member
	Tags    Tags
}

// Member is a way in a relation, with a role such as "outer" or "inner".
type Member struct {
	WayID int64
	Role  string
}

// Source is OpenStreetMap data that can be read repeatedly. Elements may come in any order.
type Source interface {
	ScanNodes(ctx context.Context, visit func(Node)) error
	ScanWays(ctx context.Context, visit func(Way)) error
	ScanRelations(ctx context.Context, visit func(Relation)) error
}

// Extract is a Source held in memory.
type Extract struct {
	Nodes     []Node
	Ways      []Way
	Relations []Relation
}

// ScanNodes implements Source.
func (e *Extract) ScanNodes(ctx context.Context, visit func(Node)) error {
	return visitAll(ctx, e.Nodes, visit)
}

// ScanWays implements Source.
func (e *Extract) ScanWays(ctx context.Context, visit func(Way)) error {
	return visitAll(ctx, e.Ways, visit)
}

// ScanRelations implements Source.
func (e *Extract) ScanRelations(ctx context.Context, visit func(Relation)) error {
	return visitAll(ctx, e.Relations, visit)
}

func visitAll[Element any](ctx context.Context, elements []Element, visit func(Element)) error {
	for _, element := range elements {
		visit(element)
	}
	return ctx.Err()
}
