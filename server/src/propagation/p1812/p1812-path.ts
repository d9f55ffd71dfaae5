// Equation numbers in this directory refer to Recommendation ITU-R P.1812-8, Annex 1. Those of the
// profile analysis, above 70, refer to its Attachment 1.

import type { Polarization } from '@ridgelink/protocol';

import type { SampledPath } from '../physics/sampled-path';

/** The radio-climatic zones, by the codes of the ITU-R's profile files. */
export const ZONE = { sea: 1, coastalLand: 3, inland: 4 } as const;

export interface P1812Settings {
  readonly freqMHz: number;
  readonly polarization: Polarization;
  /** 1 to 50. */
  readonly timePercent: number;
  /** 1 to 99. */
  readonly locationPercent: number;
  readonly locationSigmaDb: number;
  /** ΔN, the refractivity lapse rate in the lowest kilometre. */
  readonly deltaNPerKm: number;
  readonly seaLevelRefractivityN: number;
}

export interface P1812Path {
  /** Bare ground, with both antennas above it. */
  readonly terrain: SampledPath;
  /** Ground plus representative clutter height. The first and last values are not read. */
  readonly clutteredElevationsM: Float64Array;
  /** A value of {@link ZONE} for each sample. */
  readonly zones: Float64Array;
  readonly centreLatDeg: number;
  /** Along the path, and 0 for a terminal at sea. */
  readonly txCoastDistanceKm: number;
  readonly rxCoastDistanceKm: number;
}
