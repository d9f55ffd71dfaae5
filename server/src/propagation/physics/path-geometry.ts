import type { RadioPath } from '../model';
import type { PreparedProfile } from '../profile/prepared-profile';

export function createRadioPath(
  profile: PreparedProfile,
  rxIndex: number,
  txHeightM: number,
  rxHeightM: number,
  centerLatDeg: number
): RadioPath {
  return {
    profile,
    rxIndex,
    distanceM: profile.distancesM[rxIndex]!,
    txHeightM,
    rxHeightM,
    txAltitudeM: profile.elevationsM[0]! + txHeightM,
    rxAltitudeM: profile.elevationsM[rxIndex]! + rxHeightM,
    centerLatDeg,
  };
}

export function computeSlantRangeM(path: RadioPath): number {
  const riseM = path.rxAltitudeM - path.txAltitudeM;
  return Math.sqrt(path.distanceM ** 2 + riseM ** 2);
}

/** Returns `path` with both antennas at least `minHeightM` above ground. */
export function raiseAntennas(path: RadioPath, minHeightM: number): RadioPath {
  if (Math.min(path.txHeightM, path.rxHeightM) >= minHeightM) return path;
  return createRadioPath(
    path.profile,
    path.rxIndex,
    Math.max(path.txHeightM, minHeightM),
    Math.max(path.rxHeightM, minHeightM),
    path.centerLatDeg
  );
}

/** The antennas of `path`, at the same altitudes, over another profile with the same sample distances. */
export function replaceProfile(
  path: RadioPath,
  profile: PreparedProfile
): RadioPath {
  const {
    rxIndex,
    distanceM,
    txHeightM,
    rxHeightM,
    txAltitudeM,
    rxAltitudeM,
    centerLatDeg,
  } = path;
  return {
    profile,
    rxIndex,
    distanceM,
    txHeightM,
    rxHeightM,
    txAltitudeM,
    rxAltitudeM,
    centerLatDeg,
  };
}
