import { computeBearingDeg } from './geodesy';
import {
  createCrossingFinder,
  findObstacleHeightM,
  type ObstacleCrossing,
} from './obstacles';
import {
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
} from './radio';
import type { LinkRequest } from './requests';
import type { ProfileSample } from './responses';

const MILLIMETERS_PER_METER = 1000;

/**
 * The profile of `request` with `obstacleM` on each sample inside a footprint. It gains a sample on
 * either side of each footprint's edge, so that it holds an obstacle of any width, with upright walls.
 */
export function addObstaclesToProfile(
  samples: readonly ProfileSample[],
  { transmitter, rxLat, rxLon, obstacles }: LinkRequest
): ProfileSample[] {
  const lengthM = samples.at(-1)!.dM;
  const findCrossings = createCrossingFinder(transmitter, obstacles ?? []);
  const crossings = findCrossings(
    computeBearingDeg(transmitter, { lat: rxLat, lon: rxLon }),
    lengthM
  ).map(widenToMillimeters);
  if (crossings.length === 0) return [...samples];
  const wavelengthM = computeWavelengthM(transmitter.freqMHz);

  const existingDistancesM = new Set(samples.map(({ dM }) => dM));
  const edgeSamples = [...new Set(crossings.flatMap(listEdgeDistancesM))]
    .filter((dM) => dM > 0 && dM < lengthM && !existingDistancesM.has(dM))
    .map((dM) => interpolateSample(samples, dM, wavelengthM));

  return [...samples, ...edgeSamples]
    .sort((first, second) => first.dM - second.dM)
    .map((sample) => {
      const obstacleM = findObstacleHeightM(crossings, sample.dM);
      return obstacleM > 0 ? { ...sample, obstacleM } : sample;
    });
}

/** A profile states its distances in whole millimetres. */
function widenToMillimeters({
  startM,
  endM,
  heightM,
}: ObstacleCrossing): ObstacleCrossing {
  return {
    startM: Math.floor(startM * MILLIMETERS_PER_METER) / MILLIMETERS_PER_METER,
    endM: Math.ceil(endM * MILLIMETERS_PER_METER) / MILLIMETERS_PER_METER,
    heightM,
  };
}

/** Each edge, and the point 1 mm outside it. */
function listEdgeDistancesM({ startM, endM }: ObstacleCrossing): number[] {
  const startMm = Math.round(startM * MILLIMETERS_PER_METER);
  const endMm = Math.round(endM * MILLIMETERS_PER_METER);
  return [startMm - 1, startMm, endMm, endMm + 1].map(
    (distanceMm) => distanceMm / MILLIMETERS_PER_METER
  );
}

/** `dM` is between the first and the last sample. */
function interpolateSample(
  samples: readonly ProfileSample[],
  dM: number,
  wavelengthM: number
): ProfileSample {
  const nextIndex = samples.findIndex((sample) => sample.dM > dM);
  const previous = samples[nextIndex - 1]!;
  const next = samples[nextIndex]!;
  const fraction = (dM - previous.dM) / (next.dM - previous.dM);
  return {
    ...(fraction < 0.5 ? previous : next),
    dM,
    terrainM:
      previous.terrainM + (next.terrainM - previous.terrainM) * fraction,
    losM:
      previous.losM +
      (next.losM - previous.losM) * fraction -
      computeEarthBulgeM(dM - previous.dM, next.dM - dM),
    fresnelM: computeFresnelRadiusM(wavelengthM, dM, samples.at(-1)!.dM - dM),
  };
}
