import type { ModelId } from '@ridgelink/protocol';

/** The models that were compared with field measurements. */
export const CALIBRATED_MODELS = ['p1812', 'itm'] as const satisfies ModelId[];
export type CalibratedModel = (typeof CALIBRATED_MODELS)[number];

export interface FieldCoefficients {
  /** The loss for each decade of height by which the lower covered antenna is below the cover's top. */
  readonly mixedDbPerDecade: number;
  /** The further loss of an antenna on the ground in dense cover. */
  readonly denseDb: number;
  /** The RMS difference between measured and predicted loss. */
  readonly scatterDb: number;
}

/** The output of `npm run calibrate`. `npm run test:conformance` fails if a fit no longer gives it. */
export const FIELD_COEFFICIENTS: Record<CalibratedModel, FieldCoefficients> = {
  p1812: { mixedDbPerDecade: 14.9, denseDb: 5.1, scatterDb: 11.9 },
  itm: { mixedDbPerDecade: 13.1, denseDb: 5.1, scatterDb: 13.5 },
};

/** A model without its own fit takes that of P.1812, which is also built on diffraction over bare terrain. */
export function getFieldCoefficients(model: ModelId): FieldCoefficients {
  return FIELD_COEFFICIENTS[model === 'itm' ? 'itm' : 'p1812'];
}
