export const HEAT_BAND_COUNT = 9;

const MARGIN_BAND_WIDTH_DB = 5;
const ABSOLUTE_BAND_WIDTH_DB = 10;
const ABSOLUTE_FLOOR_DBM = -130;

/** Maps received power to bands. The lowest and the highest band are open-ended. */
export interface HeatScale {
  /** The nominal lower edge of band 0. */
  readonly floorDbm: number;
  readonly bandWidthDb: number;
  /** A cell below this power is transparent. */
  readonly minVisibleDbm: number;
}

export function createHeatScale(
  mode: 'margin' | 'absolute',
  sensitivityDbm: number
): HeatScale {
  if (mode === 'margin') {
    return {
      floorDbm: sensitivityDbm,
      bandWidthDb: MARGIN_BAND_WIDTH_DB,
      minVisibleDbm: sensitivityDbm,
    };
  }
  return {
    floorDbm: ABSOLUTE_FLOOR_DBM,
    bandWidthDb: ABSOLUTE_BAND_WIDTH_DB,
    minVisibleDbm: Math.min(ABSOLUTE_FLOOR_DBM, sensitivityDbm),
  };
}
