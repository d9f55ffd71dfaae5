import type { RadioPath } from '../model';
import { getRxAltitudeM, getSpacingM, getTxAltitudeM } from './path-geometry';

/**
 * Two antennas over a profile of at least three samples. P.1812's validation profiles are not
 * evenly spaced, so each sample carries its distance.
 */
export interface SampledPath {
  /** From the transmitter, ascending from 0. */
  readonly distancesM: Float64Array;
  /** Above sea level, like the two altitudes. */
  readonly elevationsM: Float64Array;
  readonly txAltitudeM: number;
  readonly rxAltitudeM: number;
}

/**
 * Returns a function that yields `length` elements of one reused buffer, so that a sweep does not
 * allocate one for each path. An element is 0 until the caller writes it.
 */
export function createScratchBuffer(): (length: number) => Float64Array {
  let buffer = new Float64Array(0);
  return (length) => {
    if (buffer.length < length) buffer = new Float64Array(2 * length);
    return buffer.subarray(0, length);
  };
}

const getDistanceBuffer = createScratchBuffer();
const getZeroBuffer = createScratchBuffer();

/** The result is valid until the next call, which overwrites its `distancesM`. */
export function buildSampledPath(path: RadioPath): SampledPath {
  const { elevationsM } = path.profile;
  const spacingM = getSpacingM(path.profile);
  const distancesM = getDistanceBuffer(elevationsM.length);
  for (let index = 0; index < distancesM.length; index++) {
    distancesM[index] = index * spacingM;
  }
  return {
    distancesM,
    elevationsM,
    txAltitudeM: getTxAltitudeM(path),
    rxAltitudeM: getRxAltitudeM(path),
  };
}

/** The same samples over ground at sea level, with the antennas at the given heights. */
export function flattenPath(
  { distancesM }: SampledPath,
  txHeightM: number,
  rxHeightM: number
): SampledPath {
  return {
    distancesM,
    elevationsM: getZeroBuffer(distancesM.length),
    txAltitudeM: txHeightM,
    rxAltitudeM: rxHeightM,
  };
}

export function getPathLengthM({ distancesM }: SampledPath): number {
  return distancesM[distancesM.length - 1]!;
}
