// Equation numbers in this directory refer to Recommendation ITU-R P.1812-8, Annex 1. Those of the
// profile analysis, above 70, refer to its Attachment 1.

import type { Polarization } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import type { PreparedProfile } from '../profile/prepared-profile';
import type { ZoneSection } from './zone-sections';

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
  readonly terrain: RadioPath;
  /** Ground plus representative clutter height. The samples under the antennas do not count. */
  readonly clutteredProfile: PreparedProfile;
  /** Of the whole profile, which may continue beyond the receiver. */
  readonly sections: readonly ZoneSection[];
  /** Along the path, and 0 for a terminal at sea. */
  readonly txCoastDistanceKm: number;
  readonly rxCoastDistanceKm: number;
}
