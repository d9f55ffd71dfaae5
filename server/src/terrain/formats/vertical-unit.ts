import { METERS_PER_FOOT } from '@ridgelink/protocol';

import { computeShare } from '../statistics';
import { isGround, type RasterSource } from './raster';
import {
  readReliefProbes,
  readTownProbes,
  type UnitProbe,
} from './unit-probes';

/** What a file says about its units. */
export interface UnitDeclarations {
  /** Empty if the band has none. */
  readonly bandUnitName: string;
  readonly verticalCrsUnitM: number | undefined;
  readonly horizontalUnitM: number | undefined;
}

const UNITS_BY_NAME: readonly [namePattern: RegExp, unitM: number][] = [
  [/ft|foot|feet/i, METERS_PER_FOOT],
  [/^(mm|millimet)/i, 0.001],
  [/^(cm|centimet)/i, 0.01],
  [/^(dm|decimet)/i, 0.1],
  [/^(km|kilomet)/i, 1000],
  [/^(m\b|met)/i, 1],
];

const NON_LENGTH_UNIT_PATTERN = /^(deg|°|rad|percent|%|db\b)/i;

/** GDAL takes these names from a vertical CRS, and `gdalwarp` keeps them when it converts the values to metres. */
const INHERITED_FOOT_NAME_PATTERN = /^(US survey )?foot$/;

/** The share of probes by which one reading must be the more plausible. */
const MIN_UNIT_LEAD = 0.25;

/**
 * Metres in one unit of the values of `source`, whose own `unitM` must be 1.
 *
 * @throws {Error} The unit is not a length, or cannot be determined.
 */
export async function resolveVerticalUnitM(
  source: RasterSource,
  { bandUnitName, verticalCrsUnitM, horizontalUnitM }: UnitDeclarations
): Promise<number> {
  if (NON_LENGTH_UNIT_PATTERN.test(bandUnitName)) {
    throw new Error(
      `the values are in "${bandUnitName}", not a unit of length`
    );
  }
  const bandUnitM = UNITS_BY_NAME.find(([pattern]) =>
    pattern.test(bandUnitName)
  )?.[1];
  const unitM = bandUnitM ?? verticalCrsUnitM;

  // A grid in feet holds feet as counties publish it, but metres after a plain reprojection.
  const isUndeclared = unitM === undefined && isFoot(horizontalUnitM);
  const mayBeStale =
    INHERITED_FOOT_NAME_PATTERN.test(bandUnitName) &&
    !isFoot(verticalCrsUnitM ?? horizontalUnitM);
  const isContradicted = bandUnitM === 1 && isFoot(verticalCrsUnitM);
  return isUndeclared || mayBeStale || isContradicted
    ? chooseFeetOrMeters(source, unitM ?? 1)
    : (unitM ?? 1);
}

export function isFoot(unitM: number | undefined): boolean {
  return unitM !== undefined && Math.abs(unitM - METERS_PER_FOOT) < 1e-4;
}

/** The reading that fits the file's towns or else the world's relief, or `defaultUnitM` if neither does. */
async function chooseFeetOrMeters(
  source: RasterSource,
  defaultUnitM: number
): Promise<number> {
  const townShares = computeShares(await readTownProbes(source));
  const { feet, meters } = isDecisive(townShares)
    ? townShares
    : computeShares(await readReliefProbes(source));

  if (Math.max(feet, meters) < 0.5) return defaultUnitM;
  if (!isDecisive({ feet, meters })) {
    throw new Error(
      'the values could be feet or metres; declare them with `gdal_edit.py -units ft` or `-units m`'
    );
  }
  return feet > meters ? METERS_PER_FOOT : 1;
}

/** The share of `probes` that is plausible in each unit. */
function computeShares(probes: readonly UnitProbe[]) {
  // Leaves out voids and zero fill.
  const groundProbes = probes.filter(
    ({ value }) => value !== 0 && isGround(value * METERS_PER_FOOT)
  );
  const computeShareInUnit = (unitM: number) =>
    computeShare(groundProbes, ({ value, isPlausible }) =>
      isPlausible(value * unitM)
    );
  return {
    feet: computeShareInUnit(METERS_PER_FOOT),
    meters: computeShareInUnit(1),
  };
}

function isDecisive({ feet, meters }: ReturnType<typeof computeShares>) {
  return Math.abs(feet - meters) >= MIN_UNIT_LEAD;
}
