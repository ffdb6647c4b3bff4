package importer

import (
	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/region"
)

// A stroller or an unsteady foot clears a kerb up to this height.
const maxLowKerbHeightM = 0.04

// nodeRule is the effect of a gate, kerb, step or lift that is mapped as a point on a way.
type nodeRule struct {
	blocked region.PersonaSet
	flags   region.EdgeFlags
	isLift  bool
}

func (c *collector) addNodeRule(feature *osm.Feature) {
	if rule := describeNode(feature.Tags); rule != (nodeRule{}) {
		c.nodeRules[feature.Node.Nodes[0]] = rule
	}
}

func describeNode(tags osm.Tags) nodeRule {
	rule := nodeRule{isLift: tags.Is("highway", "elevator")}
	if tags.IsSet("barrier") || tags.IsSet("entrance") || rule.isLift {
		rule.blocked = findBlockedPersonas(tags)
	}
	stepFlags, stepBlocked := describeSteps(tags)
	rule.flags |= stepFlags
	rule.blocked |= stepBlocked
	if hasRaisedKerb(tags) {
		rule.flags |= region.FlagRaisedKerb
	}
	return rule
}

func findBlockedPersonas(tags osm.Tags) region.PersonaSet {
	if tags.Is("locked", "yes") {
		return region.AllPersonas
	}
	defaults := region.AllPersonas
	if tags.Is("barrier", "wall", "fence", "hedge", "retaining_wall", "city_wall") || tags.Is("entrance", "emergency") {
		defaults = 0
	}
	blocked := region.AllPersonas &^ resolveAccess(tags, defaults)
	if tags.Is("barrier", "stile", "turnstile", "full-height_turnstile", "kissing_gate", "horse_stile") {
		blocked |= wheeled
	}
	return blocked
}

// hasRaisedKerb treats a kerb of unstated height as raised.
func hasRaisedKerb(tags osm.Tags) bool {
	if tags.Is("kerb", "lowered", "flush", "no", "none", "rolled") {
		return false
	}
	if heightM, isKnown := osm.ParseLengthM(tags["kerb:height"]); isKnown {
		return heightM > maxLowKerbHeightM
	}
	return tags.Is("kerb", "raised", "regular", "normal") || tags.Is("barrier", "kerb") && !tags.Is("wheelchair", "yes")
}

// restrictTo drops the kerb for a carriageway, where the tag describes the crossing and not the street.
func (r nodeRule) restrictTo(w *way) nodeRule {
	if w.template.Traffic != region.TrafficNone {
		r.flags &^= region.FlagRaisedKerb
	}
	return r
}

func (r nodeRule) applyTo(edge *region.Edge) {
	edge.ForwardAccess &^= r.blocked
	edge.BackwardAccess &^= r.blocked
	edge.Flags |= r.flags
	if r.isLift && !edge.Has(region.FlagSteps) {
		edge.Kind = region.WayLift
	}
}
