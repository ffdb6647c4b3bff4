package elevation

import (
	"archive/zip"
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dapple.app/server/internal/geo"
)

var (
	// ErrUnsupported means that a file is not one of the raster formats that can be read.
	ErrUnsupported = errors.New("unsupported elevation file")
	// ErrCorrupt means that a file is truncated or inconsistent.
	ErrCorrupt = errors.New("elevation file is truncated or corrupt")
	// ErrProjected means that a raster is not in latitude and longitude.
	ErrProjected = errors.New("raster is in a projected coordinate system")
)

// Mosaic is a Source over several rasters, ordered from the finest to the coarsest.
type Mosaic []*Raster

// NewMosaic orders rasters so that the finest one with data answers.
func NewMosaic(rasters ...*Raster) Mosaic {
	return slices.SortedStableFunc(slices.Values(rasters), func(a, b *Raster) int { return cmp.Compare(a.latStepDeg, b.latStepDeg) })
}

// SampleAt implements Source.
func (m Mosaic) SampleAt(position geo.LatLng) (Sample, bool) {
	for _, raster := range m {
		if sample, hasData := raster.SampleAt(position); hasData {
			return sample, true
		}
	}
	return Sample{}, false
}

// ReadFiles reads HGT files, plain or zipped, and geographic GeoTIFF files.
func ReadFiles(paths []string) (Mosaic, error) {
	var rasters []*Raster
	for _, path := range paths {
		data, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		fileRasters, err := Decode(filepath.Base(path), data)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
		rasters = append(rasters, fileRasters...)
	}
	return NewMosaic(rasters...), nil
}

// Decode reads the rasters in one file, whose format is chosen by the extension of fileName.
func Decode(fileName string, data []byte) ([]*Raster, error) {
	var raster *Raster
	var err error
	switch strings.ToLower(filepath.Ext(fileName)) {
	case ".zip":
		return decodeArchive(data)
	case ".hgt":
		raster, err = decodeHGT(fileName, data)
	case ".tif", ".tiff":
		raster, err = decodeGeoTIFF(data)
	default:
		err = fmt.Errorf("%w: expected a name that ends in .hgt, .zip, .tif or .tiff", ErrUnsupported)
	}
	if err != nil {
		return nil, err
	}
	return []*Raster{raster}, nil
}

func decodeArchive(data []byte) ([]*Raster, error) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	var rasters []*Raster
	for _, entry := range archive.File {
		name := filepath.Base(entry.Name)
		// macOS adds a "._" metadata entry for each file.
		if !strings.EqualFold(filepath.Ext(name), ".hgt") || strings.HasPrefix(name, ".") {
			continue
		}
		content, err := readEntry(entry)
		if err != nil {
			return nil, fmt.Errorf("%w: %s: %w", ErrCorrupt, name, err)
		}
		raster, err := decodeHGT(name, content)
		if err != nil {
			return nil, err
		}
		rasters = append(rasters, raster)
	}
	if len(rasters) == 0 {
		return nil, fmt.Errorf("%w: the archive holds no .hgt file", ErrUnsupported)
	}
	return rasters, nil
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(io.LimitReader(reader, fineHGTBytes+1))
}
