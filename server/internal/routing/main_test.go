package routing

import (
	"testing"

	"dapple.app/server/internal/rapidtest"
)

func TestMain(m *testing.M) { rapidtest.RunSeeded(m) }
