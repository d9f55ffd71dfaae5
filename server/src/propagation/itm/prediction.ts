import { isInRange } from '@ridgelink/protocol';

import type { RadioPath } from '../model';
import { computeMagnitude } from '../physics/complex';
import { computeSurfaceImpedance, type GroundWave } from '../physics/ground';
import { fitDiffractionLine } from './diffraction';
import { createIrregularityFunction } from './irregularity';
import { evaluateLineDb, type ItmPath, type ItmWave } from './itm-path';
import { computeLineOfSightDb } from './line-of-sight';
import { analyzeTerrain } from './terrain-analysis';
import { findScatterRegion } from './troposcatter';
import { createVariability, type VariabilitySettings } from './variability';

const SEA_LEVEL_REFRACTIVITY_N = { min: 250, max: 400 };

interface ItmSettings extends GroundWave {
  readonly seaLevelRefractivityN: number;
  readonly variability: VariabilitySettings;
}

interface ModeAttenuation {
  /** The branch of the model, which does not tell whether the antennas see each other. */
  readonly mode: 'lineOfSight' | 'diffraction' | 'troposcatter';
  readonly attenuationDb: number;
}

/** Attenuations are relative to free space, and NaN where the diffraction line is undefined. */
interface ItmPrediction {
  readonly path: ItmPath;
  readonly mode: ModeAttenuation['mode'];
  readonly referenceAttenuationDb: number;
  /** The reference attenuation adjusted for climate and the requested quantiles. */
  readonly attenuationDb: number;
}

/**
 * The Irregular Terrain Model 1.2.2 in point-to-point mode. Both antenna heights must be above 0.
 *
 * @throws {RangeError} A setting is outside the model's domain.
 */
export function createItmPredictor(
  settings: ItmSettings
): (path: RadioPath) => ItmPrediction {
  validateSettings(settings);
  const freqCubeRoot = Math.cbrt(settings.freqMHz);
  const groundImpedance = computeSurfaceImpedance(settings);
  const wave: ItmWave = {
    freqMHz: settings.freqMHz,
    freqCubeRoot,
    wavenumberPerM: settings.freqMHz / 47.7,
    groundImpedance,
    referenceAdmittance:
      0.017778 / (freqCubeRoot * computeMagnitude(groundImpedance)),
  };
  const computeIrregularityM = createIrregularityFunction();
  const applyVariability = createVariability(settings.variability, wave);

  return (radioPath) => {
    const path = analyzeTerrain(
      radioPath,
      settings.seaLevelRefractivityN,
      computeIrregularityM
    );
    const { mode, attenuationDb } = computeModeAttenuation(path, wave);
    const referenceAttenuationDb = Math.max(attenuationDb, 0);
    return {
      path,
      mode,
      referenceAttenuationDb,
      attenuationDb: applyVariability(path, referenceAttenuationDb),
    };
  };
}

function computeModeAttenuation(path: ItmPath, wave: ItmWave): ModeAttenuation {
  const diffraction = fitDiffractionLine(path, wave);
  if (path.distanceM < path.smoothHorizonSumM) {
    return {
      mode: 'lineOfSight',
      attenuationDb: computeLineOfSightDb(path, wave, diffraction),
    };
  }
  const scatter = findScatterRegion(path, wave, diffraction);
  if (scatter !== null) {
    return {
      mode: 'troposcatter',
      attenuationDb:
        evaluateLineDb(diffraction, scatter.startM) +
        scatter.slopeDbPerM * (path.distanceM - scatter.startM),
    };
  }
  return {
    mode: 'diffraction',
    attenuationDb: evaluateLineDb(diffraction, path.distanceM),
  };
}

function validateSettings(settings: ItmSettings): void {
  const { seaLevelRefractivityN, ground, variability } = settings;
  if (!isInRange(seaLevelRefractivityN, SEA_LEVEL_REFRACTIVITY_N)) {
    const { min, max } = SEA_LEVEL_REFRACTIVITY_N;
    throw new RangeError(
      `seaLevelRefractivityN must be within ${min}..${max}, got ${seaLevelRefractivityN}`
    );
  }
  if (ground.relativePermittivity < 1) {
    throw new RangeError(
      `relativePermittivity must be at least 1, got ${ground.relativePermittivity}`
    );
  }
  if (ground.conductivitySPerM <= 0) {
    throw new RangeError(
      `conductivitySPerM must be above 0, got ${ground.conductivitySPerM}`
    );
  }
  for (const name of [
    'timePercent',
    'locationPercent',
    'situationPercent',
  ] as const) {
    if (variability[name] <= 0 || variability[name] >= 100) {
      throw new RangeError(
        `${name} must be above 0 and below 100, got ${variability[name]}`
      );
    }
  }
}
