// How far a valley separates a sample from the main edge: from 0 for two samples of one ridge to 1
// for two separate edges. A step instead of this ramp would draw radial streaks on a coverage map.

import { EFFECTIVE_EARTH_RADIUS_M } from '@ridgelink/protocol';

import { BLOCK_SIZE } from '../profile/block-bounds';
import type { PreparedProfile } from '../profile/prepared-profile';

/** A valley of smaller mean depth is within the error of elevation data, and does not separate two edges. */
const MIN_VALLEY_DEPTH_M = 3;

/** The further mean depth that separates two edges fully is the larger of these. */
const SEPARATING_DEPTH_M = 15;
const SEPARATING_DEPTH_FRESNEL_RADII = 0.6;

/** Times the square of a valley's width, the mean of the earth's bulge over it. */
const MEAN_BULGE_PER_M = 1 / (12 * EFFECTIVE_EARTH_RADIUS_M);

export function computeSeparation(
  profile: PreparedProfile,
  mainIndex: number,
  index: number,
  wavelengthM: number
): number {
  const widthM = Math.abs(
    profile.distancesM[index]! - profile.distancesM[mainIndex]!
  );
  return convertDepthToSeparation(
    computeMeanDepthM(profile, mainIndex, index),
    widthM,
    wavelengthM
  );
}

/** An upper bound on {@link computeSeparation} over the samples of a block. */
export function boundBlockSeparation(
  profile: PreparedProfile,
  mainIndex: number,
  blockIndex: number,
  wavelengthM: number
): number {
  const { distancesM, elevationsM } = profile;
  const startIndex = blockIndex * BLOCK_SIZE;
  const endIndex = Math.min(startIndex + BLOCK_SIZE, elevationsM.length - 1);
  const { excessesM, deficitsM } = profile.getBlocks();
  const reliefM = excessesM[blockIndex]! + deficitsM[blockIndex]!;
  if (startIndex <= mainIndex && mainIndex <= endIndex)
    return convertDepthToSeparation(reliefM, 0, wavelengthM);

  const startWidthM = Math.abs(
    distancesM[startIndex]! - distancesM[mainIndex]!
  );
  const endWidthM = Math.abs(distancesM[endIndex]! - distancesM[mainIndex]!);
  const blockShare =
    Math.abs(endWidthM - startWidthM) / Math.max(startWidthM, endWidthM);
  // Over a straight block the depth is greatest at one end. Relief can raise the far end of the
  // valley's chord, and change the block's share of the mean terrain.
  const maxDepthM =
    Math.max(
      computeMeanDepthM(profile, mainIndex, startIndex),
      computeMeanDepthM(profile, mainIndex, endIndex)
    ) +
    excessesM[blockIndex]! / 2 +
    blockShare * reliefM;
  return convertDepthToSeparation(
    maxDepthM,
    Math.min(startWidthM, endWidthM),
    wavelengthM
  );
}

/** The mean depth of the terrain below the chord between two samples, on a flat earth. */
function computeMeanDepthM(
  profile: PreparedProfile,
  mainIndex: number,
  index: number
): number {
  const { distancesM, elevationsM } = profile;
  const { areasM2, datumM } = profile.getIntegrals();
  const meanChordM = (elevationsM[index]! + elevationsM[mainIndex]!) / 2;
  const meanTerrainM =
    datumM +
    (areasM2[index]! - areasM2[mainIndex]!) /
      (distancesM[index]! - distancesM[mainIndex]!);
  return meanChordM - meanTerrainM;
}

function convertDepthToSeparation(
  flatEarthDepthM: number,
  widthM: number,
  wavelengthM: number
): number {
  const depthM = flatEarthDepthM - widthM ** 2 * MEAN_BULGE_PER_M;
  if (depthM <= MIN_VALLEY_DEPTH_M) return 0;
  const midpointFresnelRadiusM = Math.sqrt(wavelengthM * widthM) / 2;
  const separatingDepthM = Math.max(
    SEPARATING_DEPTH_M,
    SEPARATING_DEPTH_FRESNEL_RADII * midpointFresnelRadiusM
  );
  return Math.min((depthM - MIN_VALLEY_DEPTH_M) / separatingDepthM, 1);
}
