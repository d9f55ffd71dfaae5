import { CLOSING_MARGIN_DB } from '@ridgelink/protocol';

export const HEAT_BAND_COUNT = 9;

const MARGIN_BAND_WIDTH_DB = 5;
const ABSOLUTE_BAND_WIDTH_DB = 10;
const ABSOLUTE_FLOOR_DBM = -130;

/** The lower edge of the highest band of `MARGIN_SCALE`. */
export const TOP_BAND_MARGIN_DB = (HEAT_BAND_COUNT - 1) * MARGIN_BAND_WIDTH_DB;

/** Maps a level, in dB or dBm, to bands. The highest band is open-ended. */
export interface HeatScale {
  /** The lower edge of band 0. A cell below it is transparent. */
  readonly floorLevel: number;
  readonly bandWidthDb: number;
  readonly bandCount: number;
}

/** A scale of received power. The absolute one starts low enough to hold every covered cell. */
export function createHeatScale(
  mode: 'margin' | 'absolute',
  sensitivityDbm: number
): HeatScale {
  if (mode === 'margin') return { ...MARGIN_SCALE, floorLevel: sensitivityDbm };
  const sensitivityBandDbm =
    Math.floor(sensitivityDbm / ABSOLUTE_BAND_WIDTH_DB) *
    ABSOLUTE_BAND_WIDTH_DB;
  return {
    floorLevel: Math.min(ABSOLUTE_FLOOR_DBM, sensitivityBandDbm),
    bandWidthDb: ABSOLUTE_BAND_WIDTH_DB,
    bandCount: HEAT_BAND_COUNT,
  };
}

export const MARGIN_SCALE: HeatScale = {
  floorLevel: 0,
  bandWidthDb: MARGIN_BAND_WIDTH_DB,
  bandCount: HEAT_BAND_COUNT,
};

/** For coverage that lies mostly in the highest band of `MARGIN_SCALE`. */
export const STRETCHED_MARGIN_SCALE: HeatScale = {
  ...MARGIN_SCALE,
  bandWidthDb: 2 * MARGIN_BAND_WIDTH_DB,
};

/** Band 0 is marginal, and band 1 closes. */
export const VERDICT_SCALE: HeatScale = {
  floorLevel: 0,
  bandWidthDb: CLOSING_MARGIN_DB,
  bandCount: 2,
};

/** Keeps a level that is exactly on a band edge in the upper band despite floating-point error. */
const EDGE_TOLERANCE_DB = 1e-9;

/** `band + 1` for each level, and 0 for one that is below the scale or NaN. */
export function classifyLevels(
  levels: Float64Array,
  { floorLevel, bandWidthDb, bandCount }: HeatScale
): Uint8Array {
  const labels = new Uint8Array(levels.length);
  const minLevel = floorLevel - EDGE_TOLERANCE_DB;
  for (let index = 0, count = levels.length; index < count; index++) {
    const level = levels[index]!;
    if (level >= minLevel) {
      // Assignment to the Uint8Array truncates. Calls to Math would be slow on an interpreter.
      const label = (level - minLevel) / bandWidthDb + 1;
      labels[index] = label > bandCount ? bandCount : label;
    }
  }
  return labels;
}

/** The lower edge of each band, lowest first. */
export function listBandEdges(scale: HeatScale): number[] {
  return Array.from(
    { length: scale.bandCount },
    (_, band) => scale.floorLevel + band * scale.bandWidthDb
  );
}
