import {
  addObstaclesToProfile,
  computeDistanceM,
  computeEarthBulgeM,
  computeFresnelRadiusM,
  computeWavelengthM,
  getClutterHeightM,
  type LinkRequest,
  type LinkResponse,
  type PathClass,
  type ProfileSample,
} from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';
import { createCannedAvailability } from './canned-availability';
import {
  createExtensionRows,
  createObstacleRows,
  createSuccessProbability,
  isBlockedByObstacle,
} from './canned-extensions';
import { hasCapability } from './capabilities';

const DEFAULT_RX_DBM = -80;
const INTERVAL_COUNT = 64;
const GROUND_ELEVATION_M = 2000;
const TX_HEIGHT_M = 30;
const RX_HEIGHT_M = 10;
const VALLEY_DEPTH_M = 150;
const RIDGE_HEIGHT_M = 300;
const RIDGE_PATH_FRACTION = 0.75;
const RIDGE_WIDTH_FRACTION = 0.05;

/** A `/link` response whose loss rows sum to `rxDbm` and whose profile has `pathClass`, unless an obstacle blocks it. */
export function createCannedLink(
  request: LinkRequest,
  behavior: StandInBehavior
): LinkResponse {
  const { transmitter, receiver } = request;
  const { rxDbm = DEFAULT_RX_DBM, pathClass = 'los' } = behavior;
  const distanceM = Math.max(
    1,
    computeDistanceM(transmitter, { lat: request.rxLat, lon: request.rxLon })
  );
  const wavelengthM = computeWavelengthM(transmitter.freqMHz);
  const freeSpaceLossDb =
    20 * Math.log10((4 * Math.PI * distanceM) / wavelengthM);
  const totalLossDb =
    transmitter.powerDbm + transmitter.txGainDbi + receiver.rxGainDbi - rxDbm;

  const clutterM = getClutterHeightM(request.model);
  const groundProfile = createProfile(distanceM, pathClass).map((sample) => ({
    ...sample,
    clutterM:
      clutterM > 0 && sample.dM > 0 && sample.dM < distanceM
        ? clutterM
        : undefined,
    fresnelM: behavior.omitFresnel
      ? undefined
      : computeFresnelRadiusM(wavelengthM, sample.dM, distanceM - sample.dM),
  }));
  const profile = hasCapability(behavior, 'obstacles')
    ? addObstaclesToProfile(groundProfile, request)
    : groundProfile;
  const extensionRows = [
    ...createObstacleRows(profile),
    ...createExtensionRows(request, behavior),
  ];
  const extensionLossDb = extensionRows.reduce((sum, { db }) => sum + db, 0);

  return {
    rxDbm,
    pathClass: profile.some(isBlockedByObstacle) ? 'terrain' : pathClass,
    losses: [
      { name: 'Free-space loss', db: freeSpaceLossDb },
      {
        name: pathClass === 'los' ? 'Ground reflection' : 'Diffraction',
        db: totalLossDb - freeSpaceLossDb - extensionLossDb,
      },
      ...extensionRows,
    ],
    successProbability: createSuccessProbability(request, rxDbm, behavior),
    ...createCannedAvailability(request, rxDbm, behavior),
    profile,
    warnings: behavior.warnings,
  };
}

function createProfile(
  distanceM: number,
  pathClass: PathClass
): ProfileSample[] {
  // A `horizon` path needs antennas lower than the bulge, however short it is.
  const maxHeightM =
    pathClass === 'horizon'
      ? computeEarthBulgeM(distanceM / 2, distanceM / 2) / 2
      : Infinity;
  const txHeightM = Math.min(TX_HEIGHT_M, maxHeightM);
  const rxHeightM = Math.min(RX_HEIGHT_M, maxHeightM);

  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const pathFraction = index / INTERVAL_COUNT;
    const dM = distanceM * pathFraction;
    const bulgeM = computeEarthBulgeM(dM, distanceM - dM);
    const chordHeightM = txHeightM + (rxHeightM - txHeightM) * pathFraction;
    return {
      dM,
      terrainM:
        GROUND_ELEVATION_M + computeReliefM(pathClass, pathFraction, bulgeM),
      losM: GROUND_ELEVATION_M + chordHeightM - bulgeM,
    };
  });
}

/** A plain for `horizon`, a valley deeper than the bulge for `los`, and that valley with a ridge for `terrain`. */
function computeReliefM(
  pathClass: PathClass,
  pathFraction: number,
  bulgeM: number
): number {
  if (pathClass === 'horizon') return 0;
  const valleyM = -bulgeM - VALLEY_DEPTH_M * Math.sin(Math.PI * pathFraction);
  if (pathClass === 'los') return valleyM;
  const ridgeOffset =
    (pathFraction - RIDGE_PATH_FRACTION) / RIDGE_WIDTH_FRACTION;
  return valleyM + RIDGE_HEIGHT_M * Math.exp(-(ridgeOffset ** 2));
}
