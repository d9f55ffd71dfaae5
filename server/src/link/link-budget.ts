import {
  computeDestination,
  type CoverageRequest,
  type CrossingFinder,
  type HeightReference,
  type LossRow,
  roundToDecimals,
} from '@ridgelink/protocol';

import { describeAntennaBelowGround, describePowerTooLow } from '../messages';
import type { PreparedProfile } from '../propagation/profile/prepared-profile';
import { UncomputableError } from '../uncomputable-error';
import type { LinkPath, LossTerm, Radial } from './loss-term';
import { createLossTerms } from './loss-terms';
import { ItemizedLossTotal, LossTotal } from './loss-total';
import { ModelCache } from './model-cache';
import { listRxObstacleWarnings } from './obstacle-term';

export const MIN_LINK_DISTANCE_M = 1;

/** Below the smallest positive number of watts, and far from overflowing a sum. */
const MIN_POWER_DBM = -10_000;

/** Interpolation error must not put an antenna that is exactly on the ground below it. */
const GROUND_TOLERANCE_M = 0.05;

/** No model raises a receiver that is at least this high above the ground. */
const MIN_WARNING_HEIGHT_M = 1;

export interface LinkBudget {
  readonly rxDbm: number;
  readonly losses: readonly LossRow[];
  readonly warnings: readonly string[];
  /** Above ground. */
  readonly txHeightM: number;
  /** Above ground. */
  readonly rxHeightM: number;
}

/**
 * The one calculation behind both a link and a coverage cell. The receiver of a link is at the last
 * sample of a radial, and that of a cell at any sample from index 2 on.
 */
export class LinkBudgetCalculator {
  readonly #request: CoverageRequest;
  readonly #terms: readonly LossTerm[];
  readonly #findCrossings: CrossingFinder;
  readonly #cellTotal = new LossTotal();
  readonly #unreportedCellTotal = new LossTotal();
  readonly #profile: PreparedProfile;
  #bearingDeg = 0;
  /** The change in the latitude of a path's midpoint for each sample of its length. */
  #centerLatStepDeg = 0;
  #txHeightM = 0;

  /** @throws {UncomputableError} The power or frequency cannot be computed. */
  constructor(request: CoverageRequest, cache = new ModelCache()) {
    if (request.transmitter.powerDbm < MIN_POWER_DBM) {
      throw new UncomputableError(describePowerTooLow(MIN_POWER_DBM));
    }
    this.#request = request;
    this.#findCrossings = cache.getCrossingFinder(request);
    this.#terms = createLossTerms(request, cache);
    this.#profile = cache.profile;
  }

  /** The warnings of all calls to {@link computeRxDbm}. */
  get warnings(): ReadonlySet<string> {
    return this.#cellTotal.warnings;
  }

  /**
   * Replaces the radial. Its `elevationsM` must not change until the next call.
   *
   * @throws {UncomputableError} The transmitter is below the ground.
   */
  loadRadial({
    bearingDeg,
    spacingM,
    elevationsM,
    statisticsToleranceM,
  }: Radial): void {
    const { transmitter } = this.#request;
    const intervalCount = elevationsM.length - 1;
    const center = computeDestination(
      transmitter,
      bearingDeg,
      (intervalCount * spacingM) / 2
    );
    this.#txHeightM = computeTxHeightM(transmitter, elevationsM[0]!);
    this.#profile.load(elevationsM, spacingM, statisticsToleranceM);
    this.#bearingDeg = bearingDeg;
    this.#centerLatStepDeg = (center.lat - transmitter.lat) / intervalCount;
  }

  /** The level at sample `rxIndex`, or NaN if the receiver is below the ground. Ascending indices are fastest. */
  computeRxDbm(rxIndex: number): number {
    const path = this.#createPath(rxIndex);
    if (!path) return NaN;
    // Ground that rises almost to a sea-level altitude says nothing about the antenna that the user entered.
    const isUnreported =
      this.#request.receiver.altitudeRef === 'AMSL' &&
      path.rxHeightM < MIN_WARNING_HEIGHT_M;
    return this.#applyTerms(
      path,
      isUnreported ? this.#unreportedCellTotal : this.#cellTotal
    );
  }

  /** The budget at the radial's last sample, or undefined if the receiver is below the ground. */
  computeBudget(): LinkBudget | undefined {
    const path = this.#createPath(this.#profile.elevationsM.length - 1);
    if (!path) return undefined;
    const total = new ItemizedLossTotal();
    return {
      rxDbm: this.#applyTerms(path, total),
      losses: total.rows,
      warnings: [
        ...total.warnings,
        ...listRxObstacleWarnings(path, this.#findCrossings),
      ],
      txHeightM: path.txHeightM,
      rxHeightM: path.rxHeightM,
    };
  }

  #createPath(rxIndex: number): LinkPath | undefined {
    const { transmitter, receiver } = this.#request;
    const profile = this.#profile;
    const rxHeightM = computeHeightAboveGroundM(
      receiver.altitudeM,
      receiver.altitudeRef,
      profile.elevationsM[rxIndex]!
    );
    if (rxHeightM === undefined) return undefined;
    // One literal, because spreading a RadioPath into it would cost a sweep a third of its time.
    return {
      profile,
      rxIndex,
      distanceM: profile.distancesM[rxIndex]!,
      txHeightM: this.#txHeightM,
      rxHeightM,
      txAltitudeM: profile.elevationsM[0]! + this.#txHeightM,
      rxAltitudeM: profile.elevationsM[rxIndex]! + rxHeightM,
      centerLatDeg: transmitter.lat + rxIndex * this.#centerLatStepDeg,
      origin: transmitter,
      bearingDeg: this.#bearingDeg,
    };
  }

  /** Returns the received level. */
  #applyTerms(path: LinkPath, total: LossTotal): number {
    const { transmitter, receiver, model } = this.#request;
    total.totalDb = 0;
    for (const recordLoss of this.#terms) recordLoss(path, total);
    const rxDbm =
      transmitter.powerDbm +
      transmitter.txGainDbi +
      receiver.rxGainDbi -
      total.totalDb;
    if (!Number.isFinite(rxDbm)) {
      throw new RangeError(`model ${model.model} gave rxDbm = ${rxDbm}`);
    }
    return roundToDecimals(rxDbm, 7);
  }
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
      describeAntennaBelowGround('transmitter', groundElevationM),
      'below-ground'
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
