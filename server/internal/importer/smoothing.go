package importer

import (
	"context"
	"math"
)

const (
	// The solver stops when no station would move further than this in one relaxation step.
	smoothingToleranceM = 1e-5
	// City extracts converge in under a thousand iterations.
	maxSmoothingIterationCount = 5000
)

// smoothingLink couples two stations with a stiffness of smoothingLength² / linkLength.
type smoothingLink struct {
	first, second uint32
	stiffness     float64
}

// smoothingSystem defines, for each station with weight m and measured elevation raw,
//
//	z = (m·raw + Σ stiffness·zNeighbor) / (m + Σ stiffness).
//
// Iterating that formula takes tens of thousands of passes. The equations are symmetric and positive
// definite, so the conjugate gradient method reaches the same fixed point in hundreds.
type smoothingSystem struct {
	weights []float64
	links   []smoothingLink
}

// solve replaces the measured elevations with the smoothed ones. Stations without weight may start as NaN.
func (s smoothingSystem) solve(ctx context.Context, elevationsM []float64) error {
	for i, elevationM := range elevationsM {
		if math.IsNaN(elevationM) {
			elevationsM[i] = 0
		}
	}
	inverseDiagonal := s.computeInverseDiagonal()
	residual, direction, product := make([]float64, len(elevationsM)), make([]float64, len(elevationsM)), make([]float64, len(elevationsM))
	s.multiply(product, elevationsM)
	for i, rawM := range elevationsM {
		residual[i] = s.weights[i]*rawM - product[i]
	}

	previousNorm := math.Inf(1)
	for range maxSmoothingIterationCount {
		var norm, maxCorrectionM float64
		for i, value := range residual {
			norm += value * value * inverseDiagonal[i]
			maxCorrectionM = max(maxCorrectionM, math.Abs(value*inverseDiagonal[i]))
		}
		if maxCorrectionM < smoothingToleranceM || ctx.Err() != nil {
			break
		}
		for i, value := range residual {
			direction[i] = value*inverseDiagonal[i] + norm/previousNorm*direction[i]
		}
		s.multiply(product, direction)
		var curvature float64
		for i, value := range direction {
			curvature += value * product[i]
		}
		step := norm / curvature
		for i, value := range direction {
			elevationsM[i] += step * value
			residual[i] -= step * product[i]
		}
		previousNorm = norm
	}
	return ctx.Err()
}

// computeInverseDiagonal returns the Jacobi preconditioner, which is 0 for a station without links.
func (s smoothingSystem) computeInverseDiagonal() []float64 {
	diagonal := append([]float64(nil), s.weights...)
	for _, link := range s.links {
		diagonal[link.first] += link.stiffness
		diagonal[link.second] += link.stiffness
	}
	for i, value := range diagonal {
		if value > 0 {
			diagonal[i] = 1 / value
		}
	}
	return diagonal
}

func (s smoothingSystem) multiply(product, vector []float64) {
	for i, value := range vector {
		product[i] = s.weights[i] * value
	}
	for _, link := range s.links {
		force := link.stiffness * (vector[link.first] - vector[link.second])
		product[link.first] += force
		product[link.second] -= force
	}
}
