// Equation numbers in this directory refer to G. Hufford, "The ITS Irregular Terrain Model,
// version 1.2.2: The Algorithm". "ERL" is ESSA Technical Report ERL 79-ITS 67, and "TN101" is
// NBS Technical Note 101.

import type { Complex } from '../physics/complex';

/** The quantities that depend only on frequency, polarization and ground. */
export interface ItmWave {
  readonly freqMHz: number;
  readonly freqCubeRoot: number;
  readonly wavenumberPerM: number;
  readonly groundImpedance: Complex;
  /** Vogler's K on the reference earth. */
  readonly referenceAdmittance: number;
}

export interface ItmTerminal {
  /** Above ground. */
  readonly heightM: number;
  /** Above the line fitted to the terrain in front of the antenna. */
  readonly effectiveHeightM: number;
  readonly horizonDistanceM: number;
  readonly horizonAngleRad: number;
}

/** Everything that ITM retains of a terrain profile. */
export interface ItmPath {
  readonly distanceM: number;
  readonly tx: ItmTerminal;
  readonly rx: ItmTerminal;
  /** Δh, the asymptotic interdecile range of the terrain. */
  readonly irregularityM: number;
  readonly surfaceRefractivityN: number;
  readonly earthRadiusM: number;
  /** dL, the sum of the two horizon distances. */
  readonly horizonSumM: number;
  /** dLs, the sum of the two horizon distances over a smooth earth. */
  readonly smoothHorizonSumM: number;
  /** θe, the sum of the two horizon angles, at least that of a smooth earth. */
  readonly bendingAngleRad: number;
}

/** Attenuation that is linear in distance. */
export interface AttenuationLine {
  readonly interceptDb: number;
  readonly slopeDbPerM: number;
}

export function evaluateLineDb(
  line: AttenuationLine,
  distanceM: number
): number {
  return line.interceptDb + line.slopeDbPerM * distanceM;
}

/** θ, the angle between the two horizon rays of a path of length `distanceM` (equation 4.12). */
export function computeAngularDistanceRad(
  path: ItmPath,
  distanceM: number
): number {
  return path.bendingAngleRad + distanceM / path.earthRadiusM;
}

/** `(a²/f)^(1/3)`, the length that scales smooth-earth diffraction. */
export function computeDiffractionScaleM(path: ItmPath, wave: ItmWave): number {
  return Math.cbrt(path.earthRadiusM ** 2 / wave.freqMHz);
}
