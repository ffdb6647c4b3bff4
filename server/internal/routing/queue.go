package routing

import "math"

// queueArity of 4 halves the depth of a binary heap, and the children of an entry share a cache line.
const queueArity = 4

// nodeQueue is a min-heap of nodes. container/heap would allocate per entry and call through an interface.
// An entry is its key's bits followed by the node: non-negative floats sort like their bits, and ties are deterministic.
type nodeQueue []uint64

func (q *nodeQueue) push(node uint32, key float32) {
	entry := uint64(math.Float32bits(key))<<32 | uint64(node)
	*q = append(*q, entry)
	entries := *q
	index := len(entries) - 1
	for index > 0 {
		parentIndex := (index - 1) / queueArity
		if entries[parentIndex] <= entry {
			break
		}
		entries[index], index = entries[parentIndex], parentIndex
	}
	entries[index] = entry
}

// pop removes the entry with the lowest key. The queue must not be empty.
func (q *nodeQueue) pop() (node uint32, key float32) {
	entries := *q
	lastIndex := len(entries) - 1
	top, moved := entries[0], entries[lastIndex]
	index := 0
	for firstChild := 1; firstChild < lastIndex; firstChild = index*queueArity + 1 {
		minIndex, minEntry := firstChild, entries[firstChild]
		for child := firstChild + 1; child < min(firstChild+queueArity, lastIndex); child++ {
			if entry := entries[child]; entry < minEntry {
				minIndex, minEntry = child, entry
			}
		}
		if moved <= minEntry {
			break
		}
		entries[index], index = minEntry, minIndex
	}
	entries[index] = moved
	*q = entries[:lastIndex]
	return uint32(top), math.Float32frombits(uint32(top >> 32))
}
