import {
  computeWavelengthM,
  EFFECTIVE_EARTH_RADIUS_M,
} from '@ridgelink/protocol';

import type {
  PathLossFunction,
  PropagationModel,
  RadioParameters,
} from './model';
import {
  computeDeygoutLossDb,
  computeSingleEdgeLossDb,
} from './physics/deygout';
import { computeFreeSpaceRow } from './physics/free-space';
import { createGasRow } from './physics/gas';
import { GROUND_CONSTANTS } from './physics/ground';
import { computeReflectionLossDb } from './physics/ground-reflection';
import { GRAZING_LOSS_DB } from './physics/knife-edge';
import { raiseAntennas } from './physics/path-geometry';
import { buildSampledPath, type SampledPath } from './physics/sampled-path';
import {
  buildSmoothPath,
  computeDiffractionSurface,
  computeRmsRoughnessM,
  fitSmoothSurface,
} from './physics/smooth-surface';
import {
  computeImpedanceMagnitude,
  computeSphericalEarthLossDb,
  SPHERICAL_EARTH_HEIGHTS_M,
} from './physics/spherical-earth';
import { createHeightCheck, listBandWarnings } from './validity';

export const createBasicModel: PropagationModel = (parameters) =>
  createKnifeEdgeModel('basic', computeSingleEdgeLossDb, parameters);

export const createDeygoutModel: PropagationModel = (parameters) =>
  createKnifeEdgeModel('deygout', computeDeygoutLossDb, parameters);

/** Free space, knife edges, two-ray reflection and gas. Basic and Deygout differ only in the edges that they count. */
function createKnifeEdgeModel(
  model: 'basic' | 'deygout',
  computeEdgeLossDb: (path: SampledPath, wavelengthM: number) => number,
  { freqMHz, polarization, groundType }: RadioParameters
): PathLossFunction {
  const wave = { freqMHz, polarization, ground: GROUND_CONSTANTS[groundType] };
  const wavelengthM = computeWavelengthM(freqMHz);
  const grounds = [
    { impedanceMagnitude: computeImpedanceMagnitude(wave), fraction: 1 },
  ];
  const computeGasRow = createGasRow(freqMHz);
  const bandWarnings = listBandWarnings(model, freqMHz);
  const listHeightWarnings = createHeightCheck(
    model,
    SPHERICAL_EARTH_HEIGHTS_M
  );

  return (path) => {
    const sampled = buildSampledPath(
      raiseAntennas(path, SPHERICAL_EARTH_HEIGHTS_M.min)
    );
    const fitted = fitSmoothSurface(sampled);
    const smooth = buildSmoothPath(
      sampled,
      computeDiffractionSurface(sampled, fitted),
      EFFECTIVE_EARTH_RADIUS_M
    );
    const edgeDb = computeEdgeLossDb(sampled, wavelengthM);
    const sphericalDb = computeSphericalEarthLossDb(smooth, freqMHz, grounds);

    // The reflected ray fades out as an edge rises to the direct ray.
    const reflectionWeight = 1 - edgeDb / GRAZING_LOSS_DB;
    const reflectionDb =
      reflectionWeight > 0
        ? reflectionWeight *
          computeReflectionLossDb(
            smooth,
            wave,
            computeRmsRoughnessM(sampled, fitted)
          )
        : 0;

    // Knife edges under-predict over rounded ground, so the spherical-earth loss is a floor. It
    // already contains the reflection, so it bounds the sum and is not added to it.
    const floorDb = sphericalDb > 0 ? sphericalDb : -Infinity;
    const excessDb = Math.max(edgeDb + reflectionDb, floorDb);
    const diffractionDb = Math.max(edgeDb, floorDb);
    return {
      losses: [
        computeFreeSpaceRow(path, freqMHz),
        { name: 'Diffraction', db: diffractionDb },
        { name: 'Ground reflection', db: excessDb - diffractionDb },
        computeGasRow(path),
      ],
      warnings: [...bandWarnings, ...listHeightWarnings(path)],
    };
  };
}
