package osm

import (
	"strings"

	"dapple.app/server/internal/geo"
)

const (
	defaultGranularity   = 100
	nanodegreesPerDegree = 1e9
	memberTypeWay        = 1
)

// blockVisitor receives the elements of a block. Elements whose function is nil are not decoded.
type blockVisitor struct {
	visitNode     func(Node)
	visitWay      func(Way)
	visitRelation func(Relation)
}

// blockDecoder decodes one PrimitiveBlock.
type blockDecoder struct {
	wireDecoder
	blockVisitor
	strings                           []string
	granularity, latOffset, lngOffset int64
	// columns holds the integer fields of the current element by field number.
	columns [relationMemberTypes + 1][]uint64
}

func decodeBlock(block []byte, visitor blockVisitor) error {
	d := blockDecoder{blockVisitor: visitor, granularity: defaultGranularity}
	// The granularity and offsets can follow the groups that depend on them.
	var groups [][]byte
	for field := range d.readFields(block) {
		switch field.number {
		case blockStringTable:
			for entry := range d.readFields(field.bytes) {
				d.strings = append(d.strings, sanitizeText(string(entry.bytes)))
			}
		case blockGroup:
			groups = append(groups, field.bytes)
		case blockGranularity:
			d.granularity = int64(field.varint)
		case blockLatOffset:
			d.latOffset = int64(field.varint)
		case blockLngOffset:
			d.lngOffset = int64(field.varint)
		}
	}
	for _, group := range groups {
		d.decodeGroup(group)
	}
	return d.err
}

// sanitizeText removes the invalid UTF-8 and NUL bytes that PostgreSQL refuses in text.
func sanitizeText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
}

func (d *blockDecoder) decodeGroup(group []byte) {
	for field := range d.readFields(group) {
		switch {
		case field.number == groupNode && d.visitNode != nil:
			d.decodeNode(field.bytes)
		case field.number == groupDenseNodes && d.visitNode != nil:
			d.decodeDenseNodes(field.bytes)
		case field.number == groupWay && d.visitWay != nil:
			d.decodeWay(field.bytes)
		case field.number == groupRelation && d.visitRelation != nil:
			d.decodeRelation(field.bytes)
		}
	}
}

// readColumns fills d.columns from an element, skipping the metadata in fields 4 to 7.
func (d *blockDecoder) readColumns(element []byte) {
	for number := range d.columns {
		d.columns[number] = d.columns[number][:0]
	}
	for field := range d.readFields(element) {
		if field.number <= elementValues || field.number >= nodeLat && int(field.number) < len(d.columns) {
			d.columns[field.number] = d.appendVarints(d.columns[field.number], field)
		}
	}
}

func (d *blockDecoder) decodeNode(element []byte) {
	d.readColumns(element)
	if nodes := d.getNodes(); len(nodes) == 1 {
		nodes[0].Tags = d.getTags()
		d.visitNode(nodes[0])
	} else {
		d.fail("node has %d ids", len(nodes))
	}
}

func (d *blockDecoder) decodeDenseNodes(element []byte) {
	d.readColumns(element)
	// Each node has key and value indexes in turn, then a 0. The column is absent when no node has tags.
	tagIndexes := d.columns[denseNodeTags]
	for _, node := range d.getNodes() {
		for ; len(tagIndexes) >= 2 && tagIndexes[0] != 0; tagIndexes = tagIndexes[2:] {
			if node.Tags == nil {
				node.Tags = Tags{}
			}
			node.Tags[d.getString(tagIndexes[0])] = d.getString(tagIndexes[1])
		}
		tagIndexes = tagIndexes[min(1, len(tagIndexes)):]
		d.visitNode(node)
	}
}

func (d *blockDecoder) decodeWay(element []byte) {
	d.readColumns(element)
	d.visitWay(Way{ID: d.getID(), NodeIDs: decodeDeltas(d.columns[wayNodeIDs]), Tags: d.getTags()})
}

func (d *blockDecoder) decodeRelation(element []byte) {
	d.readColumns(element)
	ids, roles, types := decodeDeltas(d.columns[relationMemberIDs]), d.columns[relationRoles], d.columns[relationMemberTypes]
	if len(roles) != len(ids) || len(types) != len(ids) {
		d.fail("relation has %d members, %d roles and %d types", len(ids), len(roles), len(types))
		return
	}
	relation := Relation{ID: d.getID(), Tags: d.getTags()}
	for i, id := range ids {
		if types[i] == memberTypeWay {
			relation.Members = append(relation.Members, Member{WayID: id, Role: d.getString(roles[i])})
		}
	}
	d.visitRelation(relation)
}

func (d *blockDecoder) getNodes() []Node {
	ids, lats, lngs := decodeDeltas(d.columns[elementID]), decodeDeltas(d.columns[nodeLat]), decodeDeltas(d.columns[nodeLng])
	if len(lats) != len(ids) || len(lngs) != len(ids) {
		d.fail("nodes have %d ids, %d latitudes and %d longitudes", len(ids), len(lats), len(lngs))
		return nil
	}
	nodes := make([]Node, len(ids))
	for i, id := range ids {
		nodes[i] = Node{ID: id, Position: geo.LatLng{
			Lat: float64(d.latOffset+d.granularity*lats[i]) / nanodegreesPerDegree,
			Lng: float64(d.lngOffset+d.granularity*lngs[i]) / nanodegreesPerDegree,
		}}
	}
	return nodes
}

func (d *blockDecoder) getID() int64 {
	if ids := d.columns[elementID]; len(ids) == 1 {
		return int64(ids[0])
	}
	d.fail("element has %d ids", len(d.columns[elementID]))
	return 0
}

func (d *blockDecoder) getTags() Tags {
	keys, values := d.columns[elementKeys], d.columns[elementValues]
	if len(keys) != len(values) {
		d.fail("element has %d tag keys and %d values", len(keys), len(values))
		return nil
	}
	if len(keys) == 0 {
		return nil
	}
	tags := make(Tags, len(keys))
	for i, key := range keys {
		tags[d.getString(key)] = d.getString(values[i])
	}
	return tags
}

func (d *blockDecoder) getString(index uint64) string {
	if index >= uint64(len(d.strings)) {
		d.fail("string index %d in a table of %d", index, len(d.strings))
		return ""
	}
	return d.strings[index]
}
