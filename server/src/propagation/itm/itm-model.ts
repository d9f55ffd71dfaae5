import { createKnifeEdgeLosses } from '../knife-edge-models';
import type { PropagationModel } from '../model';
import { createDeygoutLoss } from '../physics/deygout';
import { recordFreeSpaceLoss } from '../physics/free-space';
import { GROUND_CONSTANTS } from '../physics/ground';
import { raiseAntennas } from '../physics/path-geometry';
import { assertInBand, createHeightCheck } from '../validity';
import { createItmPredictor } from './prediction';
import type { VariabilitySettings } from './variability';

const HEIGHTS_M = { min: 0.5, max: 3000 };
const SEA_LEVEL_REFRACTIVITY_N = 301;

/** NTIA's variability mode 12, at the median. */
const VARIABILITY: VariabilitySettings = {
  climate: 'continental-temperate',
  mode: 'mobile',
  hasLocationVariability: false,
  hasSituationVariability: true,
  timePercent: 50,
  locationPercent: 50,
  situationPercent: 50,
};

const FALLBACK_WARNING =
  'Where Longley-Rice has no answer for this ground type and polarization, Deygout was used.';

export const createItmModel: PropagationModel = (parameters) => {
  const { freqMHz, polarization, groundType } = parameters;
  assertInBand('itm', freqMHz);
  const checkHeights = createHeightCheck('itm', HEIGHTS_M);
  const recordFallbackLosses = createKnifeEdgeLosses(
    createDeygoutLoss,
    parameters
  );
  const predictAttenuation = createItmPredictor({
    freqMHz,
    polarization,
    ground: GROUND_CONSTANTS[groundType],
    seaLevelRefractivityN: SEA_LEVEL_REFRACTIVITY_N,
    variability: VARIABILITY,
  });

  return (path, recorder) => {
    const { mode, referenceAttenuationDb, attenuationDb } = predictAttenuation(
      raiseAntennas(path, HEIGHTS_M.min)
    );
    if (Number.isFinite(attenuationDb)) {
      recordFreeSpaceLoss(path, freqMHz, recorder);
      recorder.addLoss(
        mode === 'troposcatter'
          ? 'Troposcatter'
          : 'Diffraction and ground reflection',
        referenceAttenuationDb
      );
      recorder.addLoss('Climate', attenuationDb - referenceAttenuationDb);
    } else {
      recordFallbackLosses(path, recorder);
      recorder.addWarning(FALLBACK_WARNING);
    }
    checkHeights(path, recorder);
  };
};
