/** Projected coordinates at regular longitudes and latitudes, so that sampling needs no trigonometry. */
export interface ProjectionLattice {
  readonly south: number;
  readonly west: number;
  readonly stepDeg: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly eastingsM: Float64Array;
  readonly northingsM: Float64Array;
}

/** Interpolates `nodeValues` (the eastings or northings of `lattice`) bilinearly. NaN outside the lattice. */
export function interpolateLattice(
  lattice: ProjectionLattice,
  nodeValues: Float64Array,
  lat: number,
  lon: number
): number {
  const { columnCount, rowCount } = lattice;
  const x = (lon - lattice.west) / lattice.stepDeg;
  const y = (lat - lattice.south) / lattice.stepDeg;
  if (x < 0 || x >= columnCount - 1 || y < 0 || y >= rowCount - 1) return NaN;
  const column = x | 0;
  const row = y | 0;
  const index = row * columnCount + column;
  const southWest = nodeValues[index]!;
  const northWest = nodeValues[index + columnCount]!;
  const south = southWest + (nodeValues[index + 1]! - southWest) * (x - column);
  const north =
    northWest +
    (nodeValues[index + columnCount + 1]! - northWest) * (x - column);
  return south + (north - south) * (y - row);
}
