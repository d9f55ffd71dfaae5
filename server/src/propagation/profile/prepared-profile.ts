import { BlockBounds } from './block-bounds';
import { reserveBuffer } from './reserve-buffer';
import { RunningIntegrals } from './running-integrals';
import { UpperHull } from './upper-hull';

/**
 * A terrain profile with the sums and bounds that make each of its prefixes cheap to analyze. A
 * sweep loads one radial after another into the same instance, which reuses its buffers.
 */
export class PreparedProfile {
  /** From the transmitter, ascending from 0. The buffer may be longer than the profile. */
  distancesM: Float64Array = new Float64Array();
  /** Above sea level. At least three samples. */
  elevationsM: Float64Array = new Float64Array();
  /** NaN if the samples are not evenly spaced. */
  spacingM = NaN;
  /** A model may keep a statistic of a whole path for a prefix that is longer by less than this. */
  statisticsToleranceM = 0;
  /** Changes with each load, so that data derived from the samples can tell that it is stale. */
  revision = 0;
  readonly hull = new UpperHull();
  readonly #integrals = new RunningIntegrals();
  readonly #blocks = new BlockBounds();
  #integralsRevision = 0;
  #blocksRevision = 0;
  #evenDistancesM: Float64Array = new Float64Array();

  /** `elevationsM` stays the caller's, and must not change until the next load. */
  load(
    elevationsM: Float64Array,
    spacingM: number,
    statisticsToleranceM = 0
  ): void {
    const distancesM = reserveBuffer(this.#evenDistancesM, elevationsM.length);
    for (let index = 0; index < elevationsM.length; index++) {
      distancesM[index] = index * spacingM;
    }
    this.#evenDistancesM = distancesM;
    this.loadAtDistances(elevationsM, distancesM);
    this.spacingM = spacingM;
    this.statisticsToleranceM = statisticsToleranceM;
  }

  /** For samples at any spacing, as in P.1812's validation profiles. ITM needs {@link load}. */
  loadAtDistances(elevationsM: Float64Array, distancesM: Float64Array): void {
    this.distancesM = distancesM;
    this.elevationsM = elevationsM;
    this.spacingM = NaN;
    this.statisticsToleranceM = 0;
    this.revision++;
    this.hull.reset(distancesM, elevationsM);
  }

  getIntegrals(): RunningIntegrals {
    if (this.#integralsRevision !== this.revision) {
      this.#integrals.load(this.distancesM, this.elevationsM);
      this.#integralsRevision = this.revision;
    }
    return this.#integrals;
  }

  getBlocks(): BlockBounds {
    if (this.#blocksRevision !== this.revision) {
      this.#blocks.load(this.distancesM, this.elevationsM);
      this.#blocksRevision = this.revision;
    }
    return this.#blocks;
  }
}
