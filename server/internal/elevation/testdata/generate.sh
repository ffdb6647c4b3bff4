#!/bin/sh
# Writes the GeoTIFF fixtures with GDAL's command-line tools, so that the reader is checked against an independent writer.
# Each is the same grid of 20 x 18 cells of 0.001 degrees, with its north-west corner at 50 N, 8 E.
# The cell in row r and column c holds 100 + 10r - c, except that row 2, column 2 has no data.
set -eu
cd "$(dirname "$0")"

awk 'BEGIN {
  print "ncols 20\nnrows 18\nxllcorner 8\nyllcorner 49.982\ncellsize 0.001\nNODATA_value 0"
  for (r = 0; r < 18; r++) { for (c = 0; c < 20; c++) printf "%d ", (r == 2 && c == 2) ? 0 : 100 + 10 * r - c; print "" }
}' >grid.asc
trap 'rm grid.asc' EXIT

write_fixture() {
  name=$1
  shift
  gdal_translate -q -a_srs EPSG:4326 "$@" grid.asc "$name.tif"
}
tiles='-co TILED=YES -co BLOCKXSIZE=16 -co BLOCKYSIZE=16'

# shellcheck disable=SC2086
{
  write_fixture float32_strips -ot Float32 -co BLOCKYSIZE=5
  write_fixture float32_deflate_tiles -ot Float32 -co COMPRESS=DEFLATE -co PREDICTOR=3 $tiles
  write_fixture float64_bigtiff -ot Float64 -co BIGTIFF=YES -co COMPRESS=LZW
  write_fixture int16_lzw_big_endian -ot Int16 -co COMPRESS=LZW -co PREDICTOR=2 -co ENDIANNESS=BIG
  write_fixture uint16_pixel_is_point -ot UInt16 -mo AREA_OR_POINT=Point -co COMPRESS=DEFLATE -co PREDICTOR=2
  write_fixture packbits -ot Int16 -co COMPRESS=PACKBITS
  write_fixture three_bands -ot Int16 -b 1 -b 1 -b 1 -co COMPRESS=DEFLATE
}
gdal_translate -q -a_srs EPSG:4269+6360 -ot Int16 grid.asc feet.tif
gdal_translate -q -a_srs EPSG:25832 -a_ullr 400000 5500018 400020 5500000 -ot Int16 grid.asc projected.tif
