import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import {
  computeIrregularityFraction,
  computeRmsDeviationM,
} from './irregularity';
import {
  type AttenuationLine,
  computeAngularDistanceRad,
  computeDiffractionScaleM,
  type ItmPath,
  type ItmTerminal,
  type ItmWave,
} from './itm-path';

/** The radius to which Vogler's three-radii method normalizes its arcs. */
const REFERENCE_RADIUS_M = (4 / 3) * 6_370_000;

/** One arc of the three-radii method. */
interface Arc {
  /** Vogler's x. */
  readonly normalizedLength: number;
  /** Vogler's K. */
  readonly admittance: number;
}

/** The sums over the two arcs between the antennas and their horizons. */
interface TerminalArcs {
  readonly normalizedLength: number;
  readonly heightGainDb: number;
}

/**
 * The line through the diffraction attenuation at two distances beyond the horizon. It is NaN when
 * the surface admittance is so high that the normalized path length is negative.
 */
export function fitDiffractionLine(
  path: ItmPath,
  wave: ItmWave
): AttenuationLine {
  const scaleM = computeDiffractionScaleM(path, wave);
  const nearM = Math.max(path.smoothHorizonSumM, path.horizonSumM + 5 * scaleM);
  const farM = nearM + 10 * scaleM;
  const arcs = computeTerminalArcs(path, wave);
  const nearDb = computeDiffractionDb(path, wave, arcs, nearM);
  const farDb = computeDiffractionDb(path, wave, arcs, farM);
  const slopeDbPerM = (farDb - nearDb) / (farM - nearM);
  return {
    interceptDb: nearDb - slopeDbPerM * nearM + computeClutterDb(path, wave),
    slopeDbPerM,
  };
}

/** The weighted mean of rounded-earth and double knife-edge attenuation. */
function computeDiffractionDb(
  path: ItmPath,
  wave: ItmWave,
  arcs: TerminalArcs,
  distanceM: number
): number {
  const weight = computeRoundedEarthWeight(path, wave, distanceM);
  return (
    weight * computeRoundedEarthDb(path, wave, arcs, distanceM) +
    (1 - weight) * computeDoubleKnifeEdgeDb(path, wave, distanceM)
  );
}

/** ERL equation 3.23, with the 10 m² that point-to-point mode adds for low antennas. */
function computeRoundedEarthWeight(
  path: ItmPath,
  wave: ItmWave,
  distanceM: number
): number {
  const { tx, rx } = path;
  const heightTerm = Math.sqrt(
    (tx.effectiveHeightM * rx.effectiveHeightM + 10) /
      (tx.heightM * rx.heightM + 10)
  );
  const horizonTerm =
    (path.bendingAngleRad * path.earthRadiusM + path.horizonSumM) / distanceM;
  const interdecileM =
    path.irregularityM * computeIrregularityFraction(distanceM);
  const roughness = Math.min(interdecileM * wave.wavenumberPerM, 6283.2);
  return 25.1 / (25.1 + Math.sqrt((heightTerm + horizonTerm) * roughness));
}

/** The clutter factor Afo (ERL equation 3.38c). */
function computeClutterDb(path: ItmPath, wave: ItmWave): number {
  const deviationM = computeRmsDeviationM(
    path.irregularityM,
    path.smoothHorizonSumM
  );
  const product = path.tx.heightM * path.rx.heightM * wave.freqMHz * deviationM;
  return Math.min(15, 5 * Math.log10(1 + 1e-5 * product));
}

/** One knife edge at each horizon (TN101 equations I.1 and I.7). */
function computeDoubleKnifeEdgeDb(
  path: ItmPath,
  wave: ItmWave,
  distanceM: number
): number {
  const gapM = distanceM - path.horizonSumM;
  const angleRad = computeAngularDistanceRad(path, distanceM);
  const factor = 0.0795775 * wave.wavenumberPerM * angleRad ** 2 * gapM;
  const txHorizonM = path.tx.horizonDistanceM;
  const rxHorizonM = path.rx.horizonDistanceM;
  return (
    computeEdgeDb((factor * txHorizonM) / (gapM + txHorizonM)) +
    computeEdgeDb((factor * rxHorizonM) / (gapM + rxHorizonM))
  );
}

/** ITM's own fit to the Fresnel integral (ERL equation 3.27). The reference results depend on it, so P.526's cannot replace it. */
function computeEdgeDb(nuSquared: number): number {
  return nuSquared < 5.76
    ? 6.02 + 9.11 * Math.sqrt(nuSquared) - 1.27 * nuSquared
    : 12.953 + 10 * Math.log10(nuSquared);
}

/** Vogler's three-radii method (equation 4.20). */
function computeRoundedEarthDb(
  path: ItmPath,
  wave: ItmWave,
  arcs: TerminalArcs,
  distanceM: number
): number {
  const gapM = distanceM - path.horizonSumM;
  const gapRadiusM = gapM / computeAngularDistanceRad(path, distanceM);
  const length =
    normalizeArc(wave, gapRadiusM, gapM).normalizedLength +
    arcs.normalizedLength;
  return 0.05751 * length - 10 * Math.log10(length) - arcs.heightGainDb - 20;
}

function computeTerminalArcs(path: ItmPath, wave: ItmWave): TerminalArcs {
  const txArc = normalizeTerminalArc(wave, path.tx);
  const rxArc = normalizeTerminalArc(wave, path.rx);
  return {
    normalizedLength: txArc.normalizedLength + rxArc.normalizedLength,
    heightGainDb: computeHeightGainDb(txArc) + computeHeightGainDb(rxArc),
  };
}

function normalizeTerminalArc(wave: ItmWave, terminal: ItmTerminal): Arc {
  const lengthM = terminal.horizonDistanceM;
  const radiusM = lengthM ** 2 / (2 * terminal.effectiveHeightM);
  return normalizeArc(wave, radiusM, lengthM);
}

/** Vogler (1964), equations 2, 6a and 7a. */
function normalizeArc(wave: ItmWave, radiusM: number, lengthM: number): Arc {
  const radiusFactor = Math.cbrt(REFERENCE_RADIUS_M / radiusM);
  const admittance = wave.referenceAdmittance * radiusFactor;
  const lengthKm = lengthM / METERS_PER_KILOMETER;
  return {
    normalizedLength:
      (1.607 - admittance) * radiusFactor ** 2 * wave.freqCubeRoot * lengthKm,
    admittance,
  };
}

/** Vogler's height-gain function F(x, K). */
function computeHeightGainDb({ normalizedLength: x, admittance }: Arc): number {
  const logLength = Math.log(Math.max(x, 1));
  const lowAdmittanceDb = 17.372 * logLength - 117;
  if (x < 200) {
    const depth = -Math.log(admittance);
    return admittance < 1e-5 || x * depth * depth * depth > 5495
      ? lowAdmittanceDb
      : (2.5e-5 * x ** 2) / admittance - 8.686 * depth - 15;
  }
  const asymptoteDb = 0.05751 * x - 4.343 * logLength;
  if (x >= 2000) return asymptoteDb;
  const weight = 0.0134 * x * Math.exp(-0.005 * x);
  return (1 - weight) * asymptoteDb + weight * lowAdmittanceDb;
}
