import { raiseToPower } from '../physics/power';
import type { P1812Path, P1812Settings } from './p1812-path';
import type { P1812Terminal, ProfileAnalysis } from './profile-analysis';
import type { RadioClimate } from './radio-climate';

/** Lba, the basic transmission loss by ducting and layer reflection (equations 46, 47 and 50). */
export function computeDuctingLossDb(
  { freqMHz, timePercent }: P1812Settings,
  path: P1812Path,
  profile: ProfileAnalysis,
  climate: RadioClimate
): number {
  const freqGHz = freqMHz / 1000;
  const { tx, rx } = profile;
  const { txAltitudeM, rxAltitudeM } = path.terrain;
  const seaCouplingDb =
    climate.seaFraction >= 0.75
      ? computeSeaCouplingDb(tx, path.txCoastDistanceKm, txAltitudeM) +
        computeSeaCouplingDb(rx, path.rxCoastDistanceKm, rxAltitudeM)
      : 0;
  const couplingDb =
    102.45 +
    20 * Math.log10(freqGHz * (tx.horizonDistanceKm + rx.horizonDistanceKm)) +
    computeLongWavelengthDb(freqGHz) +
    computeSiteShieldingDb(tx, freqGHz) +
    computeSiteShieldingDb(rx, freqGHz) +
    seaCouplingDb;
  return (
    couplingDb +
    computeAngularLossDb(profile, freqGHz) +
    computeTimeVariabilityDb(profile, climate, timePercent)
  );
}

/** Alf (equation 47a). */
function computeLongWavelengthDb(freqGHz: number): number {
  return freqGHz < 0.5 ? 45.375 - 137 * freqGHz + 92.5 * freqGHz ** 2 : 0;
}

/** The part of the horizon angle that the duct can follow (equation 52a). */
function computeDuctAngleMrad(terminal: P1812Terminal): number {
  return Math.min(terminal.horizonAngleMrad, 0.1 * terminal.horizonDistanceKm);
}

/** Ast and Asr (equation 48). */
function computeSiteShieldingDb(
  terminal: P1812Terminal,
  freqGHz: number
): number {
  const angleMrad = terminal.horizonAngleMrad - computeDuctAngleMrad(terminal);
  const root = Math.sqrt(freqGHz * terminal.horizonDistanceKm);
  return (
    20 * Math.log10(1 + 0.361 * angleMrad * root) +
    0.264 * angleMrad * Math.cbrt(freqGHz)
  );
}

/** Act and Acr (equation 49), on a path that is mostly over sea. */
function computeSeaCouplingDb(
  terminal: P1812Terminal,
  coastDistanceKm: number,
  altitudeM: number
): number {
  if (coastDistanceKm > Math.min(5, terminal.horizonDistanceKm)) return 0;
  return (
    -3 *
    Math.exp(-0.25 * coastDistanceKm ** 2) *
    (1 + Math.tanh(0.07 * (50 - altitudeM)))
  );
}

/** γd·θ′ (equations 51 and 52). */
function computeAngularLossDb(
  { distanceKm, earthRadiusKm, tx, rx }: ProfileAnalysis,
  freqGHz: number
): number {
  const angleMrad =
    (1000 * distanceKm) / earthRadiusKm +
    computeDuctAngleMrad(tx) +
    computeDuctAngleMrad(rx);
  return 5e-5 * earthRadiusKm * Math.cbrt(freqGHz) * angleMrad;
}

/** A(p) (equations 53 and 54). */
function computeTimeVariabilityDb(
  profile: ProfileAnalysis,
  climate: RadioClimate,
  timePercent: number
): number {
  const { distanceKm } = profile;
  const betaPercent =
    climate.beta0Percent *
    computeGeometryFactor(profile, climate) *
    computeRoughnessFactor(profile);
  const logBeta = Math.log10(betaPercent);
  const decay = (9.51 - 4.8 * logBeta + 0.198 * logBeta ** 2) * 1e-6;
  const exponent =
    (1.076 / raiseToPower(2.0058 - logBeta, 1.012)) *
    Math.exp(-decay * raiseToPower(distanceKm, 1.13));
  const timeRatio = timePercent / betaPercent;
  return (
    -12 +
    (1.2 + 3.7e-3 * distanceKm) * Math.log10(timeRatio) +
    12 * raiseToPower(timeRatio, exponent)
  );
}

/** μ2 (equation 55). */
function computeGeometryFactor(
  { distanceKm, earthRadiusKm, tx, rx }: ProfileAnalysis,
  { inlandFactor }: RadioClimate
): number {
  const rootSum = Math.sqrt(tx.ductingHeightM) + Math.sqrt(rx.ductingHeightM);
  const base = (500 / earthRadiusKm) * (distanceKm / rootSum) ** 2;
  const exponent = -0.6 - 3.5e-9 * raiseToPower(distanceKm, 3.1) * inlandFactor;
  return Math.min(raiseToPower(base, Math.max(exponent, -3.4)), 1);
}

/** μ3 (equation 56). */
function computeRoughnessFactor({
  distanceKm,
  tx,
  rx,
  roughnessM,
}: ProfileAnalysis): number {
  if (roughnessM <= 10) return 1;
  const gapKm = distanceKm - tx.horizonDistanceKm - rx.horizonDistanceKm;
  return Math.exp(-4.6e-5 * (roughnessM - 10) * (43 + 6 * Math.min(gapKm, 40)));
}
