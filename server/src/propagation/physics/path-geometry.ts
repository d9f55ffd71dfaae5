import type { RadioPath, TerrainProfile } from '../model';

export function getSpacingM(profile: TerrainProfile): number {
  return profile.distanceM / (profile.elevationsM.length - 1);
}

function getTxGroundM({ elevationsM }: TerrainProfile): number {
  return elevationsM[0]!;
}

function getRxGroundM({ elevationsM }: TerrainProfile): number {
  return elevationsM[elevationsM.length - 1]!;
}

/** Above sea level. */
export function getTxAltitudeM(path: RadioPath): number {
  return getTxGroundM(path.profile) + path.txHeightM;
}

/** Above sea level. */
export function getRxAltitudeM(path: RadioPath): number {
  return getRxGroundM(path.profile) + path.rxHeightM;
}

export function computeSlantRangeM(path: RadioPath): number {
  const riseM = getRxAltitudeM(path) - getTxAltitudeM(path);
  return Math.sqrt(path.profile.distanceM ** 2 + riseM ** 2);
}

/** Returns `path` with both antennas at least `minHeightM` above ground. */
export function raiseAntennas(path: RadioPath, minHeightM: number): RadioPath {
  return {
    profile: path.profile,
    txHeightM: Math.max(path.txHeightM, minHeightM),
    rxHeightM: Math.max(path.rxHeightM, minHeightM),
    centreLatDeg: path.centreLatDeg,
  };
}
