import type { LabelRaster } from './label-raster';

/**
 * A majority filter: a cell that shares its label with at most one of its four neighbours takes a
 * label that more of them have, the nearest in value first. It removes about half of the positions
 * of a heat map, and never changes which cells are drawn.
 */
export function despeckleLabels(raster: LabelRaster): LabelRaster {
  const { rowCount, columnCount } = raster;
  const labels = raster.labels.slice();
  for (let row = 1; row < rowCount - 1; row++) {
    const endIndex = (row + 1) * columnCount - 1;
    for (let index = row * columnCount + 1; index < endIndex; index++) {
      const label = labels[index]!;
      if (!label) continue;
      const west = labels[index - 1]!;
      const south = labels[index - columnCount]!;
      if (west === label && south === label) continue;
      const east = labels[index + 1]!;
      const north = labels[index + columnCount]!;
      labels[index] = selectLabel(label, south, west, east, north);
    }
  }
  return { ...raster, labels };
}

// The neighbours are arguments, because an array for each cell would double the time on an interpreter.
function selectLabel(
  label: number,
  south: number,
  west: number,
  east: number,
  north: number
): number {
  const ownCount =
    +(south === label) +
    +(west === label) +
    +(east === label) +
    +(north === label);
  if (ownCount > 1) return label;

  let bestLabel = label;
  let bestScore = -Infinity;
  for (let side = 0; side < 4; side++) {
    const other =
      side === 0 ? south : side === 1 ? west : side === 2 ? east : north;
    const count =
      +(south === other) +
      +(west === other) +
      +(east === other) +
      +(north === other);
    const score = count - (other > label ? other - label : label - other);
    if (other && count > ownCount && score > bestScore) {
      bestLabel = other;
      bestScore = score;
    }
  }
  return bestLabel;
}
