package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestProductionBinaryLinksNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packages := strings.Fields(string(output))
	require.Contains(t, packages, "dapple.app/server/internal/api")
	for _, name := range packages {
		require.NotRegexp(t, `^dapple\.app/server/(dev|bench|.*test$)`, name)
	}
}
