package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestUnknownCommandListsTheCommands(t *testing.T) {
	err := newRootCommand().Run(t.Context(), []string{"dapple", "imprt"})

	require.EqualError(t, err, `unknown command "imprt": expected migrate, import or serve`)
}
