import {
  type Antenna,
  ANTENNA_TABLE_LENGTH,
  type AntennaOfKind,
} from './antenna';
import { clampToRange, LIMITS } from './limits';
import { RADIANS_PER_DEGREE } from './units';

/**
 * The attenuation from the peak gain, at least 0 dB, toward `bearingDeg` (clockwise from true north)
 * and `elevationDeg` (−90 to 90, above the horizontal).
 */
export type AntennaPattern = (
  bearingDeg: number,
  elevationDeg: number
) => number;

export interface AntennaFeed {
  readonly gainDbi: number;
  readonly freqMHz: number;
}

/** A parabolic main lobe is 3 dB down at half its beamwidth: `12 · (angle / beamwidth)²`. */
const MAIN_LOBE_FACTOR_DB = 12;

/** SLA_V of 3GPP TR 38.901, table 7.3-1. */
const SECTOR_VERTICAL_SIDE_LOBE_DB = 30;

/** F.1245's main lobe `0.0025 · (D/λ · φ)²` equals the parabolic one when D/λ times the beamwidth is this. */
const DISH_BEAMWIDTH_PRODUCT_DEG = Math.sqrt(MAIN_LOBE_FACTOR_DB / 0.0025);

/** ITU-R F.1336-5, equation 1b. */
export function computeOmniBeamwidthDeg(gainDbi: number): number {
  return clampToRange(
    107.6 * 10 ** (-0.1 * gainDbi),
    LIMITS.verticalBeamwidthDeg
  );
}

/** The inverse of ITU-R F.1245-3, note 2: `gain = 20·log10(D/λ) + 7.7`. */
export function computeDishBeamwidthDeg(gainDbi: number): number {
  return clampToRange(
    DISH_BEAMWIDTH_PRODUCT_DEG / 10 ** ((gainDbi - 7.7) / 20),
    LIMITS.dishBeamwidthDeg
  );
}

/** A directional antenna without an azimuth points its peak along the ray, so its pattern costs nothing. */
export function isAimedAlongRay(antenna: Antenna): boolean {
  return antenna.kind !== 'omni' && typeof antenna.azimuthDeg !== 'number';
}

/** An absent `azimuthDeg` counts as north here. A link budget checks {@link isAimedAlongRay} first. */
export function createAntennaPattern(
  antenna: Antenna,
  feed: AntennaFeed
): AntennaPattern {
  switch (antenna.kind) {
    case 'omni':
      return createOmniPattern(antenna, feed);
    case 'sector':
      return createSectorPattern(antenna);
    case 'dish':
      return createDishPattern(antenna, feed);
    case 'table':
      return createTablePattern(antenna);
  }
}

/** ITU-R F.1336-5, recommends 2.1, with k of recommends 2.3 and 2.4 and the electrical tilt of recommends 2.5. */
function createOmniPattern(
  antenna: AntennaOfKind<'omni'>,
  { gainDbi, freqMHz }: AntennaFeed
): AntennaPattern {
  const beamwidthDeg =
    antenna.verticalBeamwidthDeg ?? computeOmniBeamwidthDeg(gainDbi);
  const downtiltDeg = antenna.downtiltDeg ?? 0;
  const sideLobeFactor = freqMHz <= 3000 ? 0.7 : 0;
  const firstSideLobeDb = 12 - 10 * Math.log10(1 + sideLobeFactor);

  return (_bearingDeg, elevationDeg) => {
    const offsetDeg = elevationDeg + downtiltDeg;
    // The tilt leaves the zenith and the nadir 90° off the beam.
    const spanDeg = 90 + Math.sign(offsetDeg) * downtiltDeg;
    const ratio = (90 * Math.abs(offsetDeg)) / spanDeg / beamwidthDeg;
    return ratio < 1
      ? Math.min(MAIN_LOBE_FACTOR_DB * ratio * ratio, firstSideLobeDb)
      : 12 - 10 * Math.log10(1 / (ratio * Math.sqrt(ratio)) + sideLobeFactor);
  };
}

/** 3GPP TR 38.901, table 7.3-1, with `frontToBackDb` as A_max. The tilt is electrical: the same at every bearing. */
function createSectorPattern(antenna: AntennaOfKind<'sector'>): AntennaPattern {
  const { horizontalBeamwidthDeg, verticalBeamwidthDeg, frontToBackDb } =
    antenna;
  const azimuthDeg = antenna.azimuthDeg ?? 0;
  const downtiltDeg = antenna.downtiltDeg ?? 0;

  return (bearingDeg, elevationDeg) => {
    const horizontalDb = computeMainLobeDb(
      wrapAngleDeg(bearingDeg - azimuthDeg),
      horizontalBeamwidthDeg
    );
    const verticalDb = Math.min(
      computeMainLobeDb(elevationDeg + downtiltDeg, verticalBeamwidthDeg),
      SECTOR_VERTICAL_SIDE_LOBE_DB
    );
    return Math.min(horizontalDb + verticalDb, frontToBackDb);
  };
}

/** ITU-R F.1245-3, recommends 2, for the dish whose D/λ gives `beamwidthDeg`. */
function createDishPattern(
  antenna: AntennaOfKind<'dish'>,
  { freqMHz }: AntennaFeed
): AntennaPattern {
  const { beamwidthDeg } = antenna;
  const diameterRatio = DISH_BEAMWIDTH_PRODUCT_DEG / beamwidthDeg;
  const logRatio = Math.log10(diameterRatio);
  const peakDbi = 20 * logRatio + 7.7;
  const firstSideLobeDbi = 2 + 15 * logRatio;
  const mainLobeEndDeg =
    (20 / diameterRatio) * Math.sqrt(peakDbi - firstSideLobeDbi);
  const sideLobeAtOneDegreeDbi = diameterRatio > 100 ? 29 : 39 - 5 * logRatio;
  const backLobeDbi = sideLobeAtOneDegreeDbi - (freqMHz < 70_000 ? 42 : 52);
  const rotateToAntenna = createAntennaRotation(antenna);

  return (bearingDeg, elevationDeg) => {
    const { forward } = rotateToAntenna(bearingDeg, elevationDeg);
    const offAxisDeg = Math.acos(forward) / RADIANS_PER_DEGREE;
    if (offAxisDeg < mainLobeEndDeg) {
      return computeMainLobeDb(offAxisDeg, beamwidthDeg);
    }
    const sideLobeDbi = sideLobeAtOneDegreeDbi - 25 * Math.log10(offAxisDeg);
    return (
      peakDbi - Math.min(Math.max(sideLobeDbi, backLobeDbi), firstSideLobeDbi)
    );
  };
}

/**
 * The sum of both planes. Behind the antenna, the shape of the vertical plane's rear half takes over.
 * Its level is left out, because the horizontal plane already holds the front-to-back ratio.
 */
function createTablePattern(antenna: AntennaOfKind<'table'>): AntennaPattern {
  const { horizontalDb, verticalDb } = antenna;
  const rearLevelDb = verticalDb[180]! - verticalDb[0]!;
  const rotateToAntenna = createAntennaRotation(antenna);

  return (bearingDeg, elevationDeg) => {
    const { forward, right, up } = rotateToAntenna(bearingDeg, elevationDeg);
    const clockwiseDeg = Math.atan2(right, forward) / RADIANS_PER_DEGREE;
    const downwardDeg = -Math.asin(up) / RADIANS_PER_DEGREE;
    const frontDb = interpolateTable(verticalDb, downwardDeg);
    const rearDb =
      interpolateTable(verticalDb, 180 - downwardDeg) - rearLevelDb;
    const rearWeight = Math.max(Math.abs(clockwiseDeg) / 90 - 1, 0);
    return Math.max(
      interpolateTable(horizontalDb, clockwiseDeg) +
        frontDb +
        rearWeight * (rearDb - frontDb),
      0
    );
  };
}

/** A unit vector in the frame of an antenna. */
interface AntennaDirection {
  readonly forward: number;
  readonly right: number;
  readonly up: number;
}

const UNIT_RANGE = { min: -1, max: 1 };

/** The tilt is mechanical: the front points down, and the back up. */
function createAntennaRotation({
  azimuthDeg,
  downtiltDeg,
}: AntennaOfKind<'dish' | 'table'>): (
  bearingDeg: number,
  elevationDeg: number
) => AntennaDirection {
  const tiltRad = (downtiltDeg ?? 0) * RADIANS_PER_DEGREE;
  const tiltSine = Math.sin(tiltRad);
  const tiltCosine = Math.cos(tiltRad);

  return (bearingDeg, elevationDeg) => {
    const offsetRad = (bearingDeg - (azimuthDeg ?? 0)) * RADIANS_PER_DEGREE;
    const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
    const level = Math.cos(elevationRad);
    const ahead = level * Math.cos(offsetRad);
    const rise = Math.sin(elevationRad);
    return {
      forward: clampToRange(ahead * tiltCosine - rise * tiltSine, UNIT_RANGE),
      right: level * Math.sin(offsetRad),
      up: clampToRange(ahead * tiltSine + rise * tiltCosine, UNIT_RANGE),
    };
  };
}

function computeMainLobeDb(offsetDeg: number, beamwidthDeg: number): number {
  const ratio = offsetDeg / beamwidthDeg;
  return MAIN_LOBE_FACTOR_DB * ratio * ratio;
}

/** Into −180..180. */
function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Linear between whole degrees, for an `angleDeg` from −360 up. */
function interpolateTable(tableDb: number[], angleDeg: number): number {
  const wholeDeg = Math.floor(angleDeg);
  const index = (wholeDeg + ANTENNA_TABLE_LENGTH) % ANTENNA_TABLE_LENGTH;
  const startDb = tableDb[index]!;
  const endDb = tableDb[(index + 1) % ANTENNA_TABLE_LENGTH]!;
  return startDb + (endDb - startDb) * (angleDeg - wholeDeg);
}
