package routing

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
	"dapple.app/server/internal/shade"
	"dapple.app/server/internal/weather"
)

const (
	corridorRadiusM = 1000
	// The slots cover the planned duration times this factor, which allows for stops and detours.
	corridorDurationFactor = 1.25
	minSlotDurationS       = 30 * 60
	maxSlotCount           = 6
	// corridorBatchSize is the number of edges that one task describes, about 1 ms of work.
	corridorBatchSize = 2048
)

// Corridor is the costed graph around a route, for rerouting without the server.
type Corridor struct {
	SlotStartTimes []time.Time
	Conditions     weather.Conditions
	GradeCapPct    float64
	Nodes          []geo.LatLng
	Edges          []CorridorEdge
	Amenities      []CorridorAmenity
}

// CorridorEdge is an edge that the persona may travel in at least one direction.
type CorridorEdge struct {
	Way
	// From and To are indexes in Corridor.Nodes.
	From, To       int
	InteriorPoints []geo.LatLng
	// GradePct is the steepest grade, positive uphill from From.
	GradePct                           float32
	IsGradeKnown, IsOverGradeCap       bool
	HasSteps, IsRough, IsWindSheltered bool
	Forward, Backward                  CorridorDirection
	// Slots is indexed like Corridor.SlotStartTimes.
	Slots []CorridorSlot
}

// CorridorDirection describes travel along a corridor edge in one direction.
type CorridorDirection struct {
	IsAllowed bool
	// Tier is 0 within the persona's limits, 1 over its grade cap and 2 for steps as a last resort.
	Tier      int
	PaceSPerM float32
}

// CorridorSlot is the state of an edge in the middle of one time slot, on its better side.
type CorridorSlot struct {
	// CostPerM is at least 1, and the same in both directions.
	CostPerM, ShadeShare float32
	Side                 region.Side
}

// CorridorAmenity is an amenity in the corridor.
type CorridorAmenity struct {
	Kind           region.AmenityKind
	Location       geo.LatLng
	IsShadedBySlot []bool
}

// BuildCorridor returns the ways and amenities within 1 km of polyline, costed for outing.
func (r *Router) BuildCorridor(ctx context.Context, polyline []geo.LatLng, outing Outing) (Corridor, error) {
	line, err := r.projectPolyline(polyline)
	if err != nil {
		return Corridor{}, err
	}
	builder := corridorBuilder{costModel: r.newCostModel(outing, polyline[0]), area: newFootprint(line, corridorRadiusM, corridorRadiusM/16)}
	corridor := Corridor{Conditions: builder.conditions, GradeCapPct: float64(builder.profile.gradeCapPct)}

	durationS := corridorDurationFactor * geo.MeasureLength(line) * float64(builder.profile.getFlatPaceSPerM())
	slotDurationS := max(minSlotDurationS, math.Ceil(durationS/maxSlotCount))
	for startS := 0.0; startS < durationS; startS += slotDurationS {
		corridor.SlotStartTimes = append(corridor.SlotStartTimes, outing.DepartureAt.Add(time.Duration(startS)*time.Second))
		builder.slotSuns = append(builder.slotSuns, builder.getSun(float32(startS+slotDurationS/2)))
	}

	edgeIndexes, nodes := builder.listGraph()
	corridor.Nodes = make([]geo.LatLng, len(nodes))
	for i, node := range nodes {
		corridor.Nodes[i] = r.region.Projection.Unproject(r.region.Nodes[node].Position)
	}
	if corridor.Edges, err = builder.describeEdges(ctx, edgeIndexes, nodes); err != nil {
		return Corridor{}, err
	}
	corridor.Amenities = builder.listCorridorAmenities()
	return corridor, nil
}

type corridorBuilder struct {
	*costModel
	area *footprint
	// slotSuns holds the sun in the middle of each slot, so that concurrent batches never extend costModel.suns.
	slotSuns []*shade.Sun
}

// listGraph returns the corridor's edges and nodes in the region's order, whose locality makes them compress well.
func (b *corridorBuilder) listGraph() (edgeIndexes, nodes []uint32) {
	for edgeIndex := range b.region.EdgeIndex.Search(b.area.bounds) {
		edge := &b.region.Edges[edgeIndex]
		if b.profile.mayUse(edge) && slices.ContainsFunc(b.region.GetEdgePoints(edge), b.area.contains) {
			edgeIndexes, nodes = append(edgeIndexes, edgeIndex), append(nodes, edge.From, edge.To)
		}
	}
	slices.Sort(edgeIndexes)
	slices.Sort(nodes)
	return edgeIndexes, slices.Compact(nodes)
}

func (b *corridorBuilder) describeEdges(ctx context.Context, edgeIndexes, nodes []uint32) ([]CorridorEdge, error) {
	edges := make([]CorridorEdge, len(edgeIndexes))
	err := runTasks(len(edges)/corridorBatchSize+1, func(batchIndex int) error {
		startIndex := batchIndex * corridorBatchSize
		if ctx.Err() != nil {
			return fmt.Errorf("corridor stopped after %d edges: %w", startIndex, ctx.Err())
		}
		for i := startIndex; i < min(startIndex+corridorBatchSize, len(edges)); i++ {
			edges[i] = b.describeEdge(edgeIndexes[i], nodes)
		}
		return nil
	})
	return edges, err
}

func (b *corridorBuilder) describeEdge(edgeIndex uint32, nodes []uint32) CorridorEdge {
	edge := &b.region.Edges[edgeIndex]
	whole := newWholeSpan(b.region, region.NewDirectedEdge(edgeIndex, false))
	forward, backward := b.profile.rateSpan(b.region, edge, whole), b.profile.rateSpan(b.region, edge, whole.reverse(edge))
	result := CorridorEdge{
		Way:      Way{StreetName: b.region.GetName(edge.Name), Kind: classifyWay(edge), Surface: classifySurface(edge.Surface)},
		GradePct: edge.SteepestGradePct, IsGradeKnown: edge.Has(region.FlagHasGrade), IsOverGradeCap: b.profile.isOverGradeCap(edge.SteepestGradePct),
		HasSteps: edge.Has(region.FlagSteps), IsRough: isRough(edge),
		IsWindSheltered: b.measureShelter(edge, whole, region.SideCenter) > minShelteredShare,
		Forward:         newCorridorDirection(forward), Backward: newCorridorDirection(backward),
		Slots: make([]CorridorSlot, len(b.slotSuns)),
	}
	result.From, _ = slices.BinarySearch(nodes, edge.From)
	result.To, _ = slices.BinarySearch(nodes, edge.To)
	points := b.region.GetEdgePoints(edge)
	for _, point := range points[1 : len(points)-1] {
		result.InteriorPoints = append(result.InteriorPoints, b.region.Projection.Unproject(point))
	}
	for i, sun := range b.slotSuns {
		side, sidePenalty := b.selectBestSide(edge, whole, sun)
		result.Slots[i] = CorridorSlot{
			CostPerM:   1 + forward.penalty + max(forward.limitPenalty, backward.limitPenalty) + sidePenalty + b.getSunlitRestPenalty(edge, sun),
			ShadeShare: b.measureShade(edge, whole, side, sun), Side: side,
		}
	}
	return result
}

func newCorridorDirection(r rating) CorridorDirection {
	return CorridorDirection{IsAllowed: r.tier != tierForbidden, Tier: int(r.tier), PaceSPerM: r.paceSPerM}
}

func (b *corridorBuilder) listCorridorAmenities() []CorridorAmenity {
	var amenities []CorridorAmenity
	for index := range b.region.AmenityIndex.Search(b.area.bounds) {
		amenity := &b.region.Amenities[index]
		if !b.area.contains(amenity.Position) {
			continue
		}
		isShaded := make([]bool, len(b.slotSuns))
		for i, sun := range b.slotSuns {
			isShaded[i] = b.isAmenityShaded(amenity, sun)
		}
		amenities = append(amenities, CorridorAmenity{
			Kind: amenity.Kind, Location: b.region.Projection.Unproject(amenity.Position), IsShadedBySlot: isShaded,
		})
	}
	return amenities
}
