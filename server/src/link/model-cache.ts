import {
  type CoverageRequest,
  createCrossingFinder,
  type CrossingFinder,
  DEFAULT_MODEL_OPTIONS,
  type GeoPoint,
  selectSupportedOptions,
} from '@ridgelink/protocol';

import { PROPAGATION_MODELS } from '../propagation';
import { PreparedProfile } from '../propagation/profile/prepared-profile';
import type { LossTerm } from './loss-term';

/**
 * What the calculators of many links can share, one after another. Setting up a model and its buffers
 * costs several times as much as one path does.
 */
export class ModelCache {
  /** Holds the radial that any of the calculators loaded last. */
  readonly profile = new PreparedProfile();
  readonly #termByKey = new Map<string, LossTerm>();
  #lastFinder?: {
    readonly origin: GeoPoint;
    readonly obstacles: CoverageRequest['obstacles'];
    readonly findCrossings: CrossingFinder;
  };

  /** Consecutive links from one transmitter locate the obstacles once. */
  getCrossingFinder({
    transmitter,
    obstacles,
  }: CoverageRequest): CrossingFinder {
    const last = this.#lastFinder;
    if (
      last &&
      last.obstacles === obstacles &&
      last.origin.lat === transmitter.lat &&
      last.origin.lon === transmitter.lon
    ) {
      return last.findCrossings;
    }
    const findCrossings = createCrossingFinder(transmitter, obstacles ?? []);
    this.#lastFinder = { origin: transmitter, obstacles, findCrossings };
    return findCrossings;
  }

  /** @throws {UncomputableError} The model is undefined at the request's frequency. */
  getModelTerm({ transmitter: { freqMHz }, model }: CoverageRequest): LossTerm {
    const key = `${freqMHz} ${JSON.stringify(model)}`;
    let term = this.#termByKey.get(key);
    if (!term) {
      term = PROPAGATION_MODELS[model.model]({
        ...DEFAULT_MODEL_OPTIONS,
        ...selectSupportedOptions(model),
        freqMHz,
      });
      this.#termByKey.set(key, term);
    }
    return term;
  }
}
