import type { NumberRange } from './limits';

export const MODEL_IDS = [
  'basic',
  'deygout',
  'itm',
  'p1812',
  'hata',
  'cost231',
  'p530',
] as const;
export const POLARIZATIONS = ['V', 'H'] as const;
export const GROUND_TYPES = [
  'average',
  'poor',
  'good',
  'fresh-water',
  'sea-water',
] as const;
export const CLUTTER_TYPES = [
  'none',
  'suburban',
  'urban',
  'forest',
  'dense-urban',
] as const;
export const AREA_TYPES = ['suburban', 'urban', 'rural', 'open'] as const;

export type ModelId = (typeof MODEL_IDS)[number];
export type Polarization = (typeof POLARIZATIONS)[number];
export type GroundType = (typeof GROUND_TYPES)[number];
export type ClutterType = (typeof CLUTTER_TYPES)[number];
export type AreaType = (typeof AREA_TYPES)[number];

/** The height of the ground cover that P.1812 assumes. */
export const CLUTTER_HEIGHTS_M: Record<ClutterType, number> = {
  none: 0,
  suburban: 10,
  urban: 15,
  forest: 15,
  'dense-urban': 20,
};

export interface ModelOptions {
  readonly polarization: Polarization;
  readonly groundType: GroundType;
  readonly clutter: ClutterType;
  readonly areaType: AreaType;
  /** The rain rate exceeded for 0.01 % of the year. */
  readonly rainRateMmH: number;
}

type ModelOptionName = keyof ModelOptions;

/** A model with any of its options absent or null. */
type ModelSelection = { readonly model: ModelId } & {
  readonly [Name in ModelOptionName]?: ModelOptions[Name] | null;
};

export const DEFAULT_MODEL_OPTIONS: ModelOptions = {
  polarization: 'V',
  groundType: 'average',
  clutter: 'none',
  areaType: 'suburban',
  rainRateMmH: 0,
};

export const SUPPORTED_OPTIONS: Record<ModelId, readonly ModelOptionName[]> = {
  basic: ['polarization', 'groundType'],
  deygout: ['polarization', 'groundType'],
  itm: ['polarization', 'groundType'],
  p1812: ['polarization', 'clutter'],
  hata: ['areaType'],
  cost231: ['areaType'],
  p530: ['polarization', 'rainRateMmH'],
};

/** The band that each model is defined for. */
export const MODEL_BANDS_MHZ: Record<ModelId, NumberRange> = {
  basic: { min: 30, max: 100_000 },
  deygout: { min: 30, max: 100_000 },
  itm: { min: 20, max: 20_000 },
  p1812: { min: 30, max: 6_000 },
  hata: { min: 150, max: 1_500 },
  cost231: { min: 1_500, max: 2_000 },
  p530: { min: 30, max: 100_000 },
};

/** Returns only the options that `selection.model` supports, with defaults for absent and null values. */
export function selectSupportedOptions(
  selection: ModelSelection
): Partial<ModelOptions> {
  return Object.fromEntries(
    SUPPORTED_OPTIONS[selection.model].map((name) => [
      name,
      selection[name] ?? DEFAULT_MODEL_OPTIONS[name],
    ])
  );
}

/** 0 for a model without the clutter option. */
export function getClutterHeightM(selection: ModelSelection): number {
  return CLUTTER_HEIGHTS_M[selectSupportedOptions(selection).clutter ?? 'none'];
}
