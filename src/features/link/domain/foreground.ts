import type { ProfileSample } from '@ridgelink/protocol';

const MAX_FOREGROUND_M = 250;
const MAX_FOREGROUND_FRACTION = 0.1;
/** Ground counts as flat while it comes no closer to the ray than both of these allow. */
const MAX_APPROACH_M = 0.5;
const MAX_APPROACH_FRACTION_OF_HEIGHT = 0.25;

/** The ray's height above the ground and any obstacle on it. */
function getClearanceM({ losM, terrainM, obstacleM }: ProfileSample): number {
  return losM - terrainM - (obstacleM ?? 0);
}

/**
 * Counts the samples beside one antenna, its own included, that lie on its flat or falling
 * foreground. That ground is in the Fresnel zone of every low antenna, and is no obstruction. The
 * foreground ends where the ground begins to approach the ray, so a nearby ridge is never part of it.
 */
export function countForegroundSamples(
  profile: readonly ProfileSample[],
  end: 'first' | 'last'
): number {
  const getSample = (offset: number) =>
    profile[end === 'first' ? offset : profile.length - 1 - offset]!;
  const antenna = getSample(0);
  const maxLengthM = Math.min(
    MAX_FOREGROUND_M,
    profile[profile.length - 1]!.dM * MAX_FOREGROUND_FRACTION
  );
  let greatestClearanceM = getClearanceM(antenna);
  const maxApproachM = Math.min(
    MAX_APPROACH_M,
    greatestClearanceM * MAX_APPROACH_FRACTION_OF_HEIGHT
  );

  let count = 1;
  for (; count < profile.length; count++) {
    const sample = getSample(count);
    const clearanceM = getClearanceM(sample);
    if (Math.abs(sample.dM - antenna.dM) >= maxLengthM) break;
    if (clearanceM < greatestClearanceM - maxApproachM) break;
    greatestClearanceM = Math.max(greatestClearanceM, clearanceM);
  }
  return count;
}
