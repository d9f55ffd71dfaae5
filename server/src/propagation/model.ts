import type { LossRow, ModelOptions } from '@ridgelink/protocol';

/** Ground elevations at equal intervals, from the transmitter to the receiver. */
export interface TerrainProfile {
  /** Above sea level. The caller may reuse the buffer, so a model neither keeps nor changes it. */
  readonly elevationsM: Float64Array;
  /** Great-circle length of the path. */
  readonly distanceM: number;
}

export interface RadioPath {
  readonly profile: TerrainProfile;
  /** Above ground, at least 0. */
  readonly txHeightM: number;
  /** Above ground, at least 0. */
  readonly rxHeightM: number;
  /** Latitude of the path's midpoint. */
  readonly centreLatDeg: number;
}

/** The parameters that stay constant over a sweep. */
export interface RadioParameters extends ModelOptions {
  readonly freqMHz: number;
}

export interface PathLoss {
  /** Free-space loss first. Every value is finite. */
  readonly losses: readonly LossRow[];
  /** Constant strings without per-path values, so that a sweep can deduplicate them. */
  readonly warnings: readonly string[];
}

export type PathLossFunction = (path: RadioPath) => PathLoss;

/**
 * Does the work that depends only on `parameters`, once for each request.
 *
 * @throws {UncomputableError} The model is undefined at `parameters.freqMHz`.
 */
export type PropagationModel = (
  parameters: RadioParameters
) => PathLossFunction;

/** Receives the losses and warnings of one path. A link keeps them as rows, and a sweep only sums them. */
export interface LossRecorder {
  /** `db` is finite. A negative value is a gain. */
  addLoss(name: string, db: number): void;
  /** `text` is a constant string without per-path values, so that a sweep can deduplicate it. */
  addWarning(text: string): void;
}
