import type { GeoPoint } from '@ridgelink/protocol';

import type { LossRecorder, RadioPath } from '../propagation/model';

/** Terrain sampled at equal intervals along a great circle from the transmitter. */
export interface Radial {
  /** The initial bearing, clockwise from true north. */
  readonly bearingDeg: number;
  readonly spacingM: number;
  /** Above sea level, starting at the transmitter. At least three samples, all finite. */
  readonly elevationsM: Float64Array;
  /** Receivers closer together than this may share a statistic of their whole path. By default none do. */
  readonly statisticsToleranceM?: number;
}

/** A prefix of a radial, with an antenna at each end. */
export interface LinkPath extends RadioPath {
  readonly origin: GeoPoint;
  readonly bearingDeg: number;
}

/** Records the losses that one cause adds to `path`. It runs for every cell of a sweep. */
export type LossTerm = (path: LinkPath, recorder: LossRecorder) => void;
