// How far a valley separates a sample from the main edge: from 0 for two samples of one ridge to 1
// for two separate edges. A step instead of this ramp would draw radial streaks on a coverage map.

import { computeEarthBulgeM, computeFresnelRadiusM } from '@ridgelink/protocol';

import { BLOCK_SIZE } from '../profile/block-bounds';
import type { PreparedProfile } from '../profile/prepared-profile';

/** A valley of smaller mean depth is within the error of elevation data, and does not separate two edges. */
const MIN_VALLEY_DEPTH_M = 3;

/** The further mean depth that separates two edges fully is the larger of these. */
const SEPARATING_DEPTH_M = 15;
const SEPARATING_DEPTH_FRESNEL_RADII = 0.6;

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
  if (startIndex <= mainIndex && mainIndex <= endIndex) return 1;

  const startWidthM = Math.abs(
    distancesM[startIndex]! - distancesM[mainIndex]!
  );
  const endWidthM = Math.abs(distancesM[endIndex]! - distancesM[mainIndex]!);
  const blockShare =
    Math.abs(endWidthM - startWidthM) / Math.max(startWidthM, endWidthM);
  const { excessesM, deficitsM } = profile.getBlocks();
  // Over a straight block the depth is greatest at one end. Relief can raise the far end of the
  // valley's chord, and change the block's share of the mean terrain.
  const maxDepthM =
    Math.max(
      computeMeanDepthM(profile, mainIndex, startIndex),
      computeMeanDepthM(profile, mainIndex, endIndex)
    ) +
    excessesM[blockIndex]! / 2 +
    blockShare * (excessesM[blockIndex]! + deficitsM[blockIndex]!);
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
  const halfWidthM = widthM / 2;
  const meanBulgeM = (2 / 3) * computeEarthBulgeM(halfWidthM, halfWidthM);
  const depthM = flatEarthDepthM - meanBulgeM;
  if (depthM <= MIN_VALLEY_DEPTH_M) return 0;
  const separatingDepthM = Math.max(
    SEPARATING_DEPTH_M,
    SEPARATING_DEPTH_FRESNEL_RADII *
      computeFresnelRadiusM(wavelengthM, halfWidthM, halfWidthM)
  );
  return Math.min((depthM - MIN_VALLEY_DEPTH_M) / separatingDepthM, 1);
}
