import {
  type CoverageRequest,
  DEFAULT_MODEL_OPTIONS,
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
