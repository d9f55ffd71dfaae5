import { createLinkResult } from '@/features/link/domain/link-result';

import { createPlan, VALLEY } from './project-fixtures';

export const EFFECTIVE_RADIUS_M = (4 / 3) * 6_371_000;

export function computeBulgeM(dM, distanceM) {
  return (dM * (distanceM - dM)) / (2 * EFFECTIVE_RADIUS_M);
}

/** A profile as the protocol defines it, over evenly spaced `elevationsM`, without `fresnelM`. */
export function createProfile({
  elevationsM,
  distanceM = 10_000,
  txHeightM = 10,
  rxHeightM = 10,
}) {
  const txAltitudeM = elevationsM[0] + txHeightM;
  const rxAltitudeM = elevationsM.at(-1) + rxHeightM;
  return elevationsM.map((terrainM, index) => {
    const fraction = index / (elevationsM.length - 1);
    const dM = fraction * distanceM;
    const chordM = txAltitudeM + (rxAltitudeM - txAltitudeM) * fraction;
    return { dM, terrainM, losM: chordM - computeBulgeM(dM, distanceM) };
  });
}

export function createLinkResponse(changes) {
  return {
    rxDbm: -80,
    pathClass: 'los',
    losses: [{ name: 'Free-space loss', db: 120 }],
    profile: createProfile({ elevationsM: [1000, 900, 1000] }),
    ...changes,
  };
}

/** A link from SUMMIT to VALLEY. `parameters` holds changes to the first-launch values. */
export function createLink({ parameters, ...responseChanges } = {}) {
  return createLinkResult(
    { plan: createPlan(parameters), receiverPosition: VALLEY },
    createLinkResponse(responseChanges)
  );
}

/** Makes the stand-in answer with 10 km of `elevationsM` between the first-launch antennas. */
export function createTerrainBehavior(elevationsM, pathClass) {
  const profile = createProfile({
    elevationsM,
    txHeightM: 15.24,
    rxHeightM: 1.8288,
  });
  return {
    rawBody: JSON.stringify(createLinkResponse({ profile, pathClass })),
  };
}
