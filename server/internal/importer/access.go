package importer

import (
	"strings"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

var (
	cyclists  = region.NewPersonaSet(region.Cyclist)
	strollers = region.NewPersonaSet(region.Stroller)
	wheeled   = cyclists | strollers
)

// permission is what an access tag says.
type permission uint8

const (
	permissionUnspecified permission = iota
	permissionAllowed
	permissionDenied
)

// parsePermission reads an access value. A list such as "customers;yes" allows access if any entry does.
func parsePermission(value string) permission {
	result := permissionUnspecified
	for entry := range strings.SplitSeq(value, ";") {
		switch strings.TrimSpace(entry) {
		case "yes", "designated", "permissive", "destination", "official", "public", "dismount", "optional_sidepath":
			return permissionAllowed
		case "no", "private", "customers", "permit", "military", "delivery", "agricultural", "forestry",
			"residents", "employees", "members", "emergency", "restricted", "use_sidepath":
			result = permissionDenied
		}
	}
	return result
}

// isModeAllowed applies the most specific tag: modeKey, then each of generalKeys, then the default.
// A general tag can lift a more general ban, but access=yes does not open a footway to bicycles.
func isModeAllowed(tags osm.Tags, isDefaultAllowed bool, modeKey string, generalKeys ...string) bool {
	if modePermission := parsePermission(tags[modeKey]); modePermission != permissionUnspecified {
		return modePermission == permissionAllowed
	}
	for _, key := range generalKeys {
		if generalPermission := parsePermission(tags[key]); generalPermission != permissionUnspecified {
			return generalPermission == permissionAllowed && isDefaultAllowed
		}
	}
	return isDefaultAllowed
}

// resolveAccess returns who may use a way or pass a node, given who may by default.
func resolveAccess(tags osm.Tags, defaults region.PersonaSet) region.PersonaSet {
	var access region.PersonaSet
	if isModeAllowed(tags, defaults.Has(region.Walker), "foot", "access") {
		access |= region.Pedestrians
	}
	if isModeAllowed(tags, defaults.Has(region.Cyclist), "bicycle", "vehicle", "access") {
		access |= cyclists
	}
	if tags.Is("dog", "no") {
		access &^= region.NewPersonaSet(region.Pet)
	}
	if tags.Is("stroller", "no") {
		access &^= strollers
	}
	return access
}

// resolveBicycleDirections applies one-way rules, which bind only Cyclist.
func resolveBicycleDirections(tags osm.Tags) (isForwardAllowed, isBackwardAllowed bool) {
	oneway := tags["oneway:bicycle"]
	if oneway == "" && !hasContraflowLane(tags) {
		oneway = tags["oneway"]
		if oneway == "" && tags.Is("junction", "roundabout", "circular") {
			oneway = "yes"
		}
	}
	switch oneway {
	case "yes", "true", "1":
		return true, false
	case "-1", "reverse":
		return false, true
	default:
		return true, true
	}
}

func hasContraflowLane(tags osm.Tags) bool {
	return hasTagWithPrefix(tags, "cycleway", "opposite", "opposite_lane", "opposite_track")
}

// describeSteps returns the flags of steps, and the personas that they stop. A plain ramp=yes
// can be a bicycle channel, so only a stroller or wheelchair ramp admits Stroller.
func describeSteps(tags osm.Tags) (flags region.EdgeFlags, blocked region.PersonaSet) {
	stepCount, _ := osm.ParseCount(tags["step_count"])
	isSteps := tags.Is("highway", "steps") || tags.Is("footway", "steps") || tags.Is("barrier", "step", "steps") ||
		tags.Is("steps", "yes") || tags.Is("stairs", "yes") || tags.Is("ladder", "yes") || stepCount > 0
	switch {
	case !isSteps:
		return 0, 0
	case tags.Is("ramp:stroller", "yes") || tags.Is("ramp:wheelchair", "yes"):
		return region.FlagSteps | region.FlagRamp, cyclists
	default:
		return region.FlagSteps, wheeled
	}
}
