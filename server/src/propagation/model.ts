import type { ModelOptions } from '@ridgelink/protocol';

import type { PreparedProfile } from './profile/prepared-profile';

/** Two antennas over a prefix of a profile, with the transmitter at its first sample. */
export interface RadioPath {
  readonly profile: PreparedProfile;
  /** The receiver's sample, at least 2. No model reads the terrain beyond it. */
  readonly rxIndex: number;
  /** Great-circle length of the path. */
  readonly distanceM: number;
  /** Above ground, at least 0. */
  readonly txHeightM: number;
  readonly rxHeightM: number;
  /** Above sea level. */
  readonly txAltitudeM: number;
  readonly rxAltitudeM: number;
  /** Latitude of the path's midpoint. */
  readonly centerLatDeg: number;
}

/** The parameters that stay constant over a sweep. */
export interface RadioParameters extends ModelOptions {
  readonly freqMHz: number;
}

/** Receives the losses and warnings of one path. A link keeps them as rows, and a sweep only sums them. */
export interface LossRecorder {
  /** `db` is finite. A negative value is a gain. */
  addLoss(name: string, db: number): void;
  /** `text` is a constant string without per-path values, so that a sweep can deduplicate it. */
  addWarning(text: string): void;
}

/** Records free-space loss first, then the model's own rows. */
export type PathLossFunction = (
  path: RadioPath,
  recorder: LossRecorder
) => void;

/**
 * Does the work that depends only on `parameters`, once for each request. The returned function
 * owns the model's buffers.
 *
 * @throws {UncomputableError} The model is undefined at `parameters.freqMHz`.
 */
export type PropagationModel = (
  parameters: RadioParameters
) => PathLossFunction;
