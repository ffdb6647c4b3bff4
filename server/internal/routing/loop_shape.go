package routing

import "dapple.app/server/internal/region"

// removeSpurs cuts out every U-turn, and every detour under maxSpurLengthM that returns to the node where it left.
func removeSpurs(r *region.Region, p path, maxSpurLengthM float32) path {
	result := make(path, 0, len(p))
	// arrivalIndexes maps a node to the index of the span in result that last arrived at it.
	arrivalIndexes := make(map[uint32]int, len(p))
	for _, s := range p[:len(p)-1] {
		node := getHeadNode(r, s.edge)
		if index, isVisited := arrivalIndexes[node]; isVisited && index < len(result) && getHeadNode(r, result[index].edge) == node {
			spur := result[index+1:]
			isUTurn := len(spur) == 1 && spur[0].edge == s.edge.Reverse()
			if isUTurn || s.getLengthM()+spur.measureLengthM() < maxSpurLengthM {
				result = result[:index+1]
				continue
			}
		}
		arrivalIndexes[node] = len(result)
		result = append(result, s)
	}
	return append(result, p[len(p)-1])
}

// measureRetracedM returns the length of p that lies on ways it has already travelled.
func measureRetracedM(p path) float32 {
	var retracedM float32
	firstSpans := make(map[uint32]span, len(p))
	for _, s := range p {
		first, isTravelled := firstSpans[s.edge.Index()]
		switch {
		case s.isEmpty():
		case !isTravelled:
			firstSpans[s.edge.Index()] = s
		case first.edge != s.edge || s.endM > first.startM:
			// A loop that returns from the other end of its first edge continues that edge and does not retrace it.
			retracedM += min(s.getLengthM(), first.getLengthM())
		}
	}
	return retracedM
}
