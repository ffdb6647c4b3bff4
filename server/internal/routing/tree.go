package routing

import (
	"math"
	"slices"

	"dapple.app/server/internal/hugepage"
	"dapple.app/server/internal/region"
)

// label is the best known way from the sources of a search to one node.
type label struct {
	cost, lengthM, durationS float32
	// edge is the last edge of that way.
	edge region.DirectedEdge
	// generation identifies the search that wrote the label, so that a new search need not clear the labels.
	generation          uint16
	isSource, isSettled bool
}

// tree is the reusable state of one search.
type tree struct {
	labels     []label
	generation uint16
	queue      nodeQueue
	sources    []span
	// settledNodes is in the order of settling.
	settledNodes []uint32
}

func newTree(nodeCount int) *tree {
	return &tree{labels: hugepage.MakeSlice[label](nodeCount)}
}

func (r *Router) acquireTree() *tree { return r.treePool.Get().(*tree) }

func (r *Router) releaseTree(t *tree) { r.treePool.Put(t) }

func (t *tree) reset(sources []span) {
	if t.generation == math.MaxUint16 {
		clear(t.labels)
		t.generation = 0
	}
	t.generation++
	t.queue, t.settledNodes, t.sources = t.queue[:0], t.settledNodes[:0], sources
}

// findSettledLabel returns the final label of node, or nil if the search has not settled it.
func (t *tree) findSettledLabel(node uint32) *label {
	if l := &t.labels[node]; l.generation == t.generation && l.isSettled {
		return l
	}
	return nil
}

// tracePath returns the path from a source to node, which must be settled.
func (t *tree) tracePath(r *region.Region, node uint32) path {
	var result path
	l := &t.labels[node]
	for ; !l.isSource; l = &t.labels[getTailNode(r, l.edge)] {
		result = append(result, newWholeSpan(r, l.edge))
	}
	result = append(result, t.sources[slices.IndexFunc(t.sources, func(s span) bool { return s.edge == l.edge })])
	slices.Reverse(result)
	return result
}
