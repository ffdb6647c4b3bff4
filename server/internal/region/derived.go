package region

import "sync"

// Derived is data that another package computes from a region, such as a search index.
// It is computed once per region and freed with it.
type Derived[Value any] struct {
	compute func(*Region) Value
}

// NewDerived returns a Derived whose value for a region is the result of compute.
func NewDerived[Value any](compute func(*Region) Value) *Derived[Value] {
	return &Derived[Value]{compute: compute}
}

// Get returns the value for r. Concurrent first calls wait for one computation.
func (d *Derived[Value]) Get(r *Region) Value {
	getValue, isFound := r.derived.Load(d)
	if !isFound {
		getValue, _ = r.derived.LoadOrStore(d, sync.OnceValue(func() Value { return d.compute(r) }))
	}
	return getValue.(func() Value)()
}
