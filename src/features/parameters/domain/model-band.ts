import { isInRange, MODEL_BANDS_MHZ, type ModelId } from '@ridgelink/protocol';

/** In order of preference: P.1812 has the lowest measured error, and P.530 is made for microwave. */
const FALLBACK_MODELS: readonly ModelId[] = ['p1812', 'p530', 'itm'];

export function isInModelBand(model: ModelId, freqMHz: number): boolean {
  return isInRange(freqMHz, MODEL_BANDS_MHZ[model]);
}

/** Undefined below 20 MHz, where no model applies. */
export function suggestModel(freqMHz: number): ModelId | undefined {
  return FALLBACK_MODELS.find((model) => isInModelBand(model, freqMHz));
}
