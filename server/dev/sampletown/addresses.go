package sampletown

import (
	"cmp"
	"maps"
	"slices"
	"strconv"

	"dapple.app/server/internal/osm"
)

var neighborhoods = []struct {
	name     string
	position vector
}{
	{"Old Town", vector{230, 330}},
	{"Westgate", vector{-1100, 30}},
	{"Chapel Hill", vector{-900, 1000}},
	{"College Fields", vector{-200, 1050}},
	{"Eastbrook", vector{1000, -30}},
	{"Southbank", vector{220, -680}},
	{"The Orchards", vector{-700, -1100}},
}

func (t *town) addLocalities() {
	t.addPoint(vector{}, osm.Tags{"place": "town", "name": Name})
	for _, neighborhood := range neighborhoods {
		t.addPoint(neighborhood.position, osm.Tags{"place": "suburb", "name": neighborhood.name})
	}
}

// assignAddresses numbers each street from its start, odd on the left and even on the right.
func (t *town) assignAddresses() {
	type streetSide struct {
		street *way
		isLeft bool
	}
	type entry struct {
		alongM float64
		tags   osm.Tags
	}
	entriesBySide := map[streetSide][]entry{}
	for _, current := range t.buildings {
		center := current.outline.getCenter()
		alongM, isLeft := locateAlongLine(current.street.line, center)
		side := streetSide{current.street, isLeft}
		entriesBySide[side] = append(entriesBySide[side], entry{alongM, current.tags})
	}
	for side, entries := range entriesBySide {
		slices.SortStableFunc(entries, func(a, b entry) int { return cmp.Compare(a.alongM, b.alongM) })
		for index, current := range entries {
			number := 2 * (index + 1)
			if side.isLeft {
				number--
			}
			maps.Copy(current.tags, osm.Tags{"addr:street": side.street.tags["name"], "addr:housenumber": strconv.Itoa(number), "addr:city": Name})
		}
	}
}
