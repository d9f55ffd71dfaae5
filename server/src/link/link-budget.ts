import {
  type CoverageRequest,
  DEFAULT_MODEL_OPTIONS,
  type HeightReference,
  type LossRow,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { describeAntennaBelowGround, describePowerTooLow } from '../messages';
import { PROPAGATION_MODELS } from '../propagation';
import { roundToDecimals } from '../round';
import type { SampledProfile } from '../terrain/sampling/profile-sampler';
import { UncomputableError } from '../uncomputable-error';

export const MIN_LINK_DISTANCE_M = 1;

/** Below the smallest positive number of watts, and far from overflowing a sum. */
const MIN_POWER_DBM = -10_000;

/** Interpolation error must not put an antenna that is exactly on the ground below it. */
const GROUND_TOLERANCE_M = 0.05;

export interface LinkBudget {
  readonly rxDbm: number;
  readonly losses: readonly LossRow[];
  readonly warnings: readonly string[];
  /** Above ground. */
  readonly txHeightM: number;
  /** Above ground. */
  readonly rxHeightM: number;
}

/** Returns undefined if the receiver is below the ground. */
export type LinkBudgetFunction = (
  profile: SampledProfile
) => LinkBudget | undefined;

/**
 * The one function behind both a link and a coverage cell.
 *
 * @throws {UncomputableError} The power or frequency cannot be computed. The returned function throws it
 * if the transmitter is below the ground.
 */
export function createLinkBudgetFunction({
  transmitter,
  receiver,
  model,
}: CoverageRequest): LinkBudgetFunction {
  if (transmitter.powerDbm < MIN_POWER_DBM) {
    throw new UncomputableError(describePowerTooLow(MIN_POWER_DBM));
  }
  const computePathLoss = PROPAGATION_MODELS[model.model]({
    ...DEFAULT_MODEL_OPTIONS,
    ...selectSupportedOptions(model),
    freqMHz: transmitter.freqMHz,
  });
  const losslessRxDbm =
    transmitter.powerDbm + transmitter.txGainDbi + receiver.rxGainDbi;

  return (profile) => {
    const { elevationsM, centreLatDeg } = profile;
    const txHeightM = computeTxHeightM(transmitter, elevationsM[0]!);
    const rxHeightM = computeHeightAboveGroundM(
      receiver.altitudeM,
      receiver.altitudeRef,
      elevationsM[elevationsM.length - 1]!
    );
    if (rxHeightM === undefined) return undefined;

    const pathLoss = computePathLoss({
      profile,
      txHeightM,
      rxHeightM,
      centreLatDeg,
    });
    // The rows are rounded before they are summed, so that they add up as sent.
    const losses = pathLoss.losses.map(roundLossRow);
    let rxDbm = losslessRxDbm;
    for (const { db } of losses) rxDbm -= db;
    if (!Number.isFinite(rxDbm)) {
      throw new RangeError(`model ${model.model} gave rxDbm = ${rxDbm}`);
    }
    return {
      rxDbm: roundToDecimals(rxDbm, 7),
      losses,
      warnings: pathLoss.warnings,
      txHeightM,
      rxHeightM,
    };
  };
}

/** @throws {UncomputableError} The transmitter is below the ground. */
export function computeTxHeightM(
  { heightM, heightRef }: CoverageRequest['transmitter'],
  groundElevationM: number
): number {
  const txHeightM = computeHeightAboveGroundM(
    heightM,
    heightRef,
    groundElevationM
  );
  if (txHeightM === undefined) {
    throw new UncomputableError(
      describeAntennaBelowGround('transmitter', groundElevationM)
    );
  }
  return txHeightM;
}

function computeHeightAboveGroundM(
  heightM: number,
  reference: HeightReference,
  groundElevationM: number
): number | undefined {
  if (reference === 'AGL') return heightM;
  const clearanceM = heightM - groundElevationM;
  return clearanceM < -GROUND_TOLERANCE_M ? undefined : Math.max(clearanceM, 0);
}

function roundLossRow({ name, db }: LossRow): LossRow {
  return { name, db: roundToDecimals(db, 2) };
}
