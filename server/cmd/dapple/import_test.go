package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dapple.app/server/internal/osm"
	"dapple.app/server/internal/osm/osmtest"
	"dapple.app/server/internal/postgres/postgrestest"
	"dapple.app/server/internal/regionstore"
	"dapple.app/server/internal/regiontest"
)

func useDatabase(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool := postgrestest.NewPool(t)
	t.Setenv("DATABASE_URL", pool.Config().ConnString())
	return pool
}

func encodeStreet(lengthM float64) []byte {
	b := regiontest.NewBuilder()
	b.AddWay(osm.Tags{"highway": "residential", "name": "Main Street"}, regiontest.XY{0, 0}, regiontest.XY{lengthM, 0})
	return osmtest.EncodePBF(&b.Extract)
}

func writeTemporaryFile(t *testing.T, name string, data []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

func runImportCommand(t *testing.T, extract []byte, arguments ...string) (output string, err error) {
	t.Helper()
	var buffer bytes.Buffer
	command := newRootCommand()
	command.Writer, command.ErrWriter = &buffer, &buffer
	err = command.Run(t.Context(), append([]string{"dapple", "import", "--osm", writeTemporaryFile(t, "town.osm.pbf", extract)}, arguments...))
	return buffer.String(), err
}

// importTown stores a region of one edge.
func importTown(t *testing.T) (output string) {
	t.Helper()
	output, err := runImportCommand(t, encodeStreet(100), "--name", "town")
	require.NoError(t, err)
	return output
}

func requireTownIsUnchanged(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	r, err := regionstore.Load(t.Context(), pool, "town")
	require.NoError(t, err)
	require.Len(t, r.Edges, 1)
}

func TestImportPrintsProgressAndCoverage(t *testing.T) {
	useDatabase(t)

	output := importTown(t)

	assert.Contains(t, output, "Computing shade")
	assert.Contains(t, output, "Network     0.1 km in 1 edges")
	assert.Contains(t, output, "Warning: no elevation data")
}

func TestImportReadsElevationFromAPathWithAComma(t *testing.T) {
	useDatabase(t)
	tilePath := writeTemporaryFile(t, "N50E008,v3.hgt", make([]byte, 2*1201*1201))

	output, err := runImportCommand(t, encodeStreet(100), "--name", "town", "--elevation", tilePath)

	require.NoError(t, err)
	assert.Contains(t, output, "known on 100.0% of the network, from 93 m cells")
}

func TestFailedImportLeavesThePreviousRegion(t *testing.T) {
	pool := useDatabase(t)
	importTown(t)
	extract := encodeStreet(500)

	for expected, test := range map[string]struct {
		extract   []byte
		arguments []string
	}{
		"PBF file is truncated":         {extract[:len(extract)-5], nil},
		"not an OpenStreetMap PBF file": {[]byte("<osm/>"), nil},
		"it is empty":                   {nil, nil},
		"has 10 bytes":                  {extract, []string{"--elevation", writeTemporaryFile(t, "N50E008.hgt", make([]byte, 10))}},
		"around latitude 50":            {extract, []string{"--elevation", writeTemporaryFile(t, "N10E010.hgt", make([]byte, 2*1201*1201))}},
		"no such file":                  {extract, []string{"--elevation", "absent.hgt"}},
		"its own --elevation":           {extract, []string{"--elevation", "a.hgt", "b.hgt"}},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := runImportCommand(t, test.extract, append([]string{"--name", "town"}, test.arguments...)...)

			require.ErrorContains(t, err, expected)
			requireTownIsUnchanged(t, pool)
		})
	}
}

func TestFailureToStorePlacesRollsBackTheRegion(t *testing.T) {
	pool := useDatabase(t)
	importTown(t)
	_, err := pool.Exec(t.Context(), `ALTER TABLE places ADD CONSTRAINT refuse_inserts CHECK (false) NOT VALID`)
	require.NoError(t, err)

	_, err = runImportCommand(t, encodeStreet(500), "--name", "town")

	require.ErrorContains(t, err, "refuse_inserts")
	requireTownIsUnchanged(t, pool)
}

func TestImportRefusesANameThatCannotBeListedInSettings(t *testing.T) {
	_, err := runImportCommand(t, encodeStreet(100), "--name", "a,b")

	require.ErrorContains(t, err, "expected 1 to 63 letters")
}
