import { METERS_PER_KILOMETER } from '@ridgelink/protocol';

import { computeNormalDeviate } from '../physics/normal-deviate';
import { type Climate, type ClimateCurve, CLIMATES } from './climates';
import { computeIrregularityFraction } from './irregularity';
import type { ItmPath, ItmWave } from './itm-path';

type VariabilityMode = 'single-message' | 'accidental' | 'mobile' | 'broadcast';

export interface VariabilitySettings {
  readonly climate: Climate;
  readonly mode: VariabilityMode;
  readonly hasLocationVariability: boolean;
  readonly hasSituationVariability: boolean;
  readonly timePercent: number;
  readonly locationPercent: number;
  readonly situationPercent: number;
}

/** One value for each of the three kinds of variability. */
interface Components {
  readonly time: number;
  readonly location: number;
  readonly situation: number;
}

/** The attenuation at the requested quantiles, given the reference attenuation. */
type VariabilityFunction = (path: ItmPath, referenceDb: number) => number;

export function createVariability(
  settings: VariabilitySettings,
  wave: ItmWave
): VariabilityFunction {
  const deviates = computeDeviates(settings);
  const medianCurve = CLIMATES[settings.climate].median;
  const timeSpread = selectTimeSpread(settings.climate, deviates.time, wave);
  const scatterOnsetM = Math.cbrt(575.7e12 / wave.wavenumberPerM);
  const { timePercent, locationPercent, situationPercent } = settings;
  const isMedian =
    timePercent === 50 && locationPercent === 50 && situationPercent === 50;

  function computeDeviationDb(path: ItmPath, effectiveKm: number): number {
    const sigmasDb = {
      time: timeSpread.scale * evaluateCurveDb(timeSpread.curve, effectiveKm),
      location: settings.hasLocationVariability
        ? computeLocationSigmaDb(path, wave)
        : 0,
      // Equation 5.10.
      situation: settings.hasSituationVariability
        ? 5 + 3 * Math.exp(-effectiveKm / 100)
        : 0,
    };
    return combineDeviationsDb(settings.mode, sigmasDb, deviates);
  }

  return (path, referenceDb) => {
    const effectiveKm = computeEffectiveDistanceKm(path, scatterOnsetM);
    return compressGainDb(
      referenceDb -
        evaluateCurveDb(medianCurve, effectiveKm) -
        (isMedian ? 0 : computeDeviationDb(path, effectiveKm))
    );
  };
}

/** A mode that merges two kinds of variability uses one deviate for both. */
function computeDeviates(settings: VariabilitySettings): Components {
  const time = computeNormalDeviate(settings.timePercent);
  const location = computeNormalDeviate(settings.locationPercent);
  const situation = computeNormalDeviate(settings.situationPercent);
  switch (settings.mode) {
    case 'single-message':
      return { time: situation, location: situation, situation };
    case 'accidental':
      return { time, location: situation, situation };
    case 'mobile':
      return { time, location: time, situation };
    case 'broadcast':
      return { time, location, situation };
  }
}

/** The curve and the scale whose product is the time deviation σT at `deviate`. */
function selectTimeSpread(climate: Climate, deviate: number, wave: ItmWave) {
  const constants = CLIMATES[climate];
  const { ductingScale, ductingDeviate } = constants;
  const isFading = deviate < 0;
  const { base, peak, sharpness } = isFading
    ? constants.fadingFactor
    : constants.enhancementFactor;
  const logFrequency = Math.log(0.133 * wave.wavenumberPerM);
  const frequencyFactor = base + peak / (1 + (sharpness * logFrequency) ** 2);
  const ductingFactor =
    deviate > ductingDeviate
      ? ductingScale + ((1 - ductingScale) * ductingDeviate) / deviate
      : 1;
  return {
    curve: isFading ? constants.fading : constants.enhancement,
    scale: frequencyFactor * ductingFactor,
  };
}

/** Equation 5.3: the distance on a scale where scatter takes over at 130 km. */
function computeEffectiveDistanceKm(
  { distanceM, tx, rx }: ItmPath,
  scatterOnsetM: number
): number {
  const transitionM =
    Math.sqrt(2 * 9_000_000 * tx.effectiveHeightM) +
    Math.sqrt(2 * 9_000_000 * rx.effectiveHeightM) +
    scatterOnsetM;
  return distanceM < transitionM
    ? (130 * distanceM) / transitionM
    : 130 + (distanceM - transitionM) / METERS_PER_KILOMETER;
}

function evaluateCurveDb(
  { c1, c2, x1, x2, x3 }: ClimateCurve,
  effectiveKm: number
): number {
  const onset = (effectiveKm / x1) ** 2;
  const levelDb = c1 + c2 / (1 + ((effectiveKm - x2) / x3) ** 2);
  return (levelDb * onset) / (1 + onset);
}

/** Equation 5.9. */
function computeLocationSigmaDb(path: ItmPath, wave: ItmWave): number {
  const roughness =
    wave.wavenumberPerM *
    path.irregularityM *
    computeIrregularityFraction(path.distanceM);
  return (10 * roughness) / (roughness + 13);
}

/** The level above the median at the three deviates (equation 5.11). */
function combineDeviationsDb(
  mode: VariabilityMode,
  sigmasDb: Components,
  deviates: Components
): number {
  const timeDb = sigmasDb.time * deviates.time;
  const locationDb = sigmasDb.location * deviates.location;
  const timeVariance = sigmasDb.time ** 2;
  const locationVariance = sigmasDb.location ** 2;
  const situationVariance =
    sigmasDb.situation ** 2 +
    timeDb ** 2 / (7.8 + deviates.situation ** 2) +
    locationDb ** 2 / (24 + deviates.situation ** 2);
  switch (mode) {
    case 'single-message':
      return (
        Math.sqrt(timeVariance + locationVariance + situationVariance) *
        deviates.situation
      );
    case 'accidental':
      return (
        timeDb +
        Math.sqrt(locationVariance + situationVariance) * deviates.situation
      );
    case 'mobile':
      return (
        Math.sqrt(timeVariance + locationVariance) * deviates.time +
        Math.sqrt(situationVariance) * deviates.situation
      );
    case 'broadcast':
      return (
        timeDb + locationDb + Math.sqrt(situationVariance) * deviates.situation
      );
  }
}

/** Levels above free space are compressed (equation 5.2). */
function compressGainDb(attenuationDb: number): number {
  return attenuationDb < 0
    ? (attenuationDb * (29 - attenuationDb)) / (29 - 10 * attenuationDb)
    : attenuationDb;
}
