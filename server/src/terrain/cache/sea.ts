import { METERS_PER_DEGREE } from '@ridgelink/protocol';

import { getStoredGeometry } from '../catalog/tile-plan';
import { getTileBounds, type TileId } from '../tile';
import { getSeaLevelM, SEA_MASK_SIZE } from '../world/sea-mask';
import { type CoastZones, INLAND, SEA } from './coast-zones';
import { type FileLayer, getNearestElevationM } from './file-layer';
import { floodFill } from './flood-fill';
import {
  convertToSample,
  getLayerSamples,
  type TerrainLayer,
  VOID_SAMPLE,
} from './layer';
import { Quantizer } from './quantize';

/** No polder is this far below the sea. A deeper channel that connects to the sea is an estuary that the mask lacks. */
const MAX_POLDER_DEPTH_M = 8;

/**
 * Raises the sea floor to sea level, and fills the sea's voids that none of `laterFiles` has data for. Within
 * the shore zone the file's own coastline decides. Ground above sea level is never changed.
 */
export function levelSea(
  file: FileLayer,
  laterFiles: readonly FileLayer[],
  coast: CoastZones,
  seaLevelM: number
): void {
  const { layer, samples } = file;
  const { columnCount } = layer.geometry;
  const seaSample = convertToSample(layer, seaLevelM);
  const channelSample = convertToSample(layer, seaLevelM - MAX_POLDER_DEPTH_M);
  const locateCell = coast.createLocator(file);

  const hasLaterDataByCell = new Map<number, boolean>();
  function hasLaterData(maskIndex: number): boolean {
    if (laterFiles.length === 0) return false;
    let hasData = hasLaterDataByCell.get(maskIndex);
    if (hasData === undefined) {
      const center = coast.getCellCenter(maskIndex);
      hasData = laterFiles.some(
        (later) => !Number.isNaN(getNearestElevationM(later, center))
      );
      hasLaterDataByCell.set(maskIndex, hasData);
    }
    return hasData;
  }

  function canBeSea(index: number): boolean {
    const sample = samples[index]!;
    if (sample >= seaSample) return false;
    const maskIndex = locateCell(index);
    const isInland = coast.zones[maskIndex] === INLAND;
    return sample === VOID_SAMPLE
      ? !isInland && !hasLaterData(maskIndex)
      : !isInland || sample < channelSample;
  }

  function isVoidBesideSea(index: number): boolean {
    return (
      samples[index] === VOID_SAMPLE &&
      (samples[index - 1] === seaSample ||
        samples[index + 1] === seaSample ||
        samples[index - columnCount] === seaSample ||
        samples[index + columnCount] === seaSample)
    );
  }

  for (
    let index = findNextBelow(samples, seaSample, 0);
    index >= 0;
    index = findNextBelow(samples, seaSample, index + 1)
  ) {
    if (!canBeSea(index)) continue;
    if (coast.zones[locateCell(index)] === SEA || isVoidBesideSea(index)) {
      floodFill(samples, columnCount, index, seaSample, canBeSea);
    }
  }
}

/** The index of the first sample from `startIndex` that is less than `limit`, or −1. */
function findNextBelow(
  samples: Int16Array,
  limit: number,
  startIndex: number
): number {
  for (let index = startIndex; index < samples.length; index++) {
    if (samples[index]! < limit) return index;
  }
  return -1;
}

/** The mask's sea as a layer, with land as voids. */
export function writeSeaLayer(
  id: TileId,
  coast: CoastZones,
  buffer: SharedArrayBuffer,
  byteOffset: number
): TerrainLayer {
  const stepDeg = 1 / SEA_MASK_SIZE;
  const { lat, lon } = coast.getCellCenter(0);
  const geometry = getStoredGeometry({
    geometry: {
      columnCount: SEA_MASK_SIZE,
      rowCount: SEA_MASK_SIZE,
      originX: lon,
      originY: lat,
      stepX: stepDeg,
      stepY: -stepDeg,
    },
  });
  const seaLevelM = getSeaLevelM(id);
  const quantizer = new Quantizer(
    getLayerSamples(buffer, { geometry, byteOffset }),
    geometry.columnCount,
    seaLevelM
  );
  const elevationsM = new Float32Array(coast.zones).map((zone) =>
    zone === SEA ? seaLevelM : NaN
  );
  for (let row = 0; row < SEA_MASK_SIZE; row++) {
    quantizer.writeRow(
      elevationsM.subarray(row * SEA_MASK_SIZE, (row + 1) * SEA_MASK_SIZE),
      row,
      0
    );
  }
  return {
    isSeaMask: true,
    geometry,
    bounds: getTileBounds(id),
    lattice: undefined,
    resolutionM: stepDeg * METERS_PER_DEGREE,
    byteOffset,
    ...quantizer.finish(),
  };
}
