// Writes the GeoTIFFs that test/terrain-cases/gdal/cases.json lists. Needs GDAL's command-line tools.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { type GeoPoint, METERS_PER_FOOT } from '@ridgelink/protocol';

const CASE_DIRECTORY = fileURLToPath(
  new URL('../test/terrain-cases/gdal', import.meta.url)
);
const CROP_PATH = '../exports/esri-keys/dem.tif';
const CELLS_PER_SIDE = 16;

/** The `gdal_translate` options that encode the crop, by file name. */
const CROP_OPTIONS: Record<string, string> = {
  'alpha.tif':
    '-b 1 -b mask -colorinterp gray,alpha -co ALPHA=YES -co COMPRESS=DEFLATE -co PREDICTOR=2',
  'float16.tif':
    '-ot Float32 -co NBITS=16 -co COMPRESS=DEFLATE -co PREDICTOR=3',
  'float-predictor.tif': '-ot Float32 -co COMPRESS=DEFLATE -co PREDICTOR=3',
  'lzw.tif': '-co COMPRESS=LZW -co BLOCKYSIZE=72',
  'scale-in-transform.tif':
    '-ot UInt16 -scale 1000 1001 0 10 -a_scale 0.1 -a_offset 1000 -a_nodata none -a_srs EPSG:4326+5773 -co COMPRESS=DEFLATE -co PREDICTOR=2',
};

/** How a plane's CRS is stored, by the suffix of its file name. */
const CRS_VARIANTS: Record<string, { hasCode: boolean; options: string }> = {
  '': { hasCode: true, options: '' },
  '-sidecar': { hasCode: true, options: '-co PROFILE=BASELINE' },
  '-esri-keys': { hasCode: true, options: '-co GEOTIFF_KEYS_FLAVOR=ESRI_PE' },
  '-esri-wkt': { hasCode: false, options: '-co GEOTIFF_KEYS_FLAVOR=ESRI_PE' },
  '-parameters': { hasCode: false, options: '' },
};

function runGdal(commandLine: string, extraArgs: string[] = [], input = '') {
  const [command, ...args] = commandLine.trim().split(/ +/);
  return execFileSync(command!, [...args, ...extraArgs], {
    cwd: CASE_DIRECTORY,
    encoding: 'utf8',
    input,
  }).trim();
}

/** About 100 m, in the units of the CRS. */
function getCellSize(wkt: string): number {
  if (wkt.startsWith('GEOGCS')) return 0.001;
  return /UNIT\["[^"]*foot/.test(wkt) ? 100 / METERS_PER_FOOT : 100;
}

/** An ESRI ASCII grid of a plane whose center is 2,050 m. */
function encodePlane(centerX: number, centerY: number, cellSize: number) {
  const indices = [...Array(CELLS_PER_SIDE).keys()];
  const halfSide = (CELLS_PER_SIDE / 2) * cellSize;
  return [
    `ncols ${CELLS_PER_SIDE}`,
    `nrows ${CELLS_PER_SIDE}`,
    `xllcorner ${centerX - halfSide}`,
    `yllcorner ${centerY - halfSide}`,
    `cellsize ${cellSize}`,
    ...indices.map((row) =>
      indices.map((column) => 1000 + 60 * column + 80 * row).join(' ')
    ),
  ].join('\n');
}

function writePlane(file: string, { lat, lon }: GeoPoint): void {
  const [, code, suffix] = /^epsg-(\d+)(.*)\.tif$/.exec(file)!;
  const { hasCode, options } = CRS_VARIANTS[suffix!]!;
  const wkt = runGdal(`gdalsrsinfo --single-line -o wkt1 EPSG:${code}`);
  const customWkt = wkt
    .replace(/,AUTHORITY\["\w+","\d+"\]\]$/, ']')
    .replace(/^PROJCS\["[^"]*"/, 'PROJCS["Custom"');
  const [x, y] = runGdal(
    `gdaltransform -s_srs EPSG:4326 -t_srs EPSG:${code}`,
    [],
    `${lon} ${lat}\n`
  ).split(' ');
  runGdal(
    `gdal_translate -q -ot Int16 -co COMPRESS=DEFLATE -co PREDICTOR=2 ${options}`,
    ['-a_srs', hasCode ? `EPSG:${code}` : customWkt, '/vsistdin/', file],
    encodePlane(Number(x), Number(y), getCellSize(wkt))
  );
  runGdal(`gdal_edit.py -units m ${file}`);
}

const cases: (GeoPoint & { file: string })[] = JSON.parse(
  readFileSync(`${CASE_DIRECTORY}/cases.json`, 'utf8')
);
for (const { file, ...point } of cases) {
  const options = CROP_OPTIONS[file];
  if (options) runGdal(`gdal_translate -q ${options} ${CROP_PATH} ${file}`);
  else writePlane(file, point);
}
