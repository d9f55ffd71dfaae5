import {
  type Antenna,
  computeDishBeamwidthDeg,
  LIMITS,
  roundToDecimals,
} from '@ridgelink/protocol';

import {
  declareChoice,
  declareNumber,
  declareOptionalNumber,
  declarePatternFile,
  type ValuesOf,
} from './parameter-declaration';

/** Holds the values of every kind, so that they survive a switch to another kind. */
export const ANTENNA_PARAMETERS = {
  kind: declareChoice(['omni', 'sector', 'dish', 'table'], 'omni'),
  /** Clockwise from true north. Null aims the antenna at the other end of each link. */
  azimuthDeg: declareOptionalNumber('angle', LIMITS.azimuthDeg),
  downtiltDeg: declareNumber('angle', LIMITS.downtiltDeg, 0),
  horizontalBeamwidthDeg: declareNumber(
    'angle',
    LIMITS.horizontalBeamwidthDeg,
    90
  ),
  verticalBeamwidthDeg: declareNumber('angle', LIMITS.verticalBeamwidthDeg, 14),
  frontToBackDb: declareNumber('loss', LIMITS.frontToBackDb, 25),
  /** Null derives it from the gain. */
  dishBeamwidthDeg: declareOptionalNumber('angle', LIMITS.dishBeamwidthDeg),
  file: declarePatternFile(),
};

export type StationAntenna = ValuesOf<typeof ANTENNA_PARAMETERS>;

/** The azimuth that the map shows and turns. Null for an antenna that has none. */
export function getFixedAzimuthDeg(
  antenna: StationAntenna | null
): number | null {
  return antenna && antenna.kind !== 'omni' ? antenna.azimuthDeg : null;
}

/** The antenna as the protocol describes it. Undefined for a `table` without a file. */
export function buildAntennaRequest(
  antenna: StationAntenna,
  gainDbi: number
): Antenna | undefined {
  const { kind, azimuthDeg, downtiltDeg, file } = antenna;
  const aim = { ...(azimuthDeg !== null && { azimuthDeg }), downtiltDeg };
  switch (kind) {
    case 'omni':
      return { kind, downtiltDeg };
    case 'sector': {
      const { horizontalBeamwidthDeg, verticalBeamwidthDeg, frontToBackDb } =
        antenna;
      return {
        kind,
        ...aim,
        horizontalBeamwidthDeg,
        verticalBeamwidthDeg,
        frontToBackDb,
      };
    }
    case 'dish': {
      const beamwidthDeg =
        antenna.dishBeamwidthDeg ??
        roundToDecimals(computeDishBeamwidthDeg(gainDbi), 3);
      return { kind, ...aim, beamwidthDeg };
    }
    case 'table':
      if (!file) return undefined;
      return {
        kind,
        ...aim,
        horizontalDb: file.horizontalDb,
        verticalDb: file.verticalDb,
      };
  }
}
