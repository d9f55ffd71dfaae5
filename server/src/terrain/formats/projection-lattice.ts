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

/** Interpolates `nodeValues` (the eastings or northings of `lattice`) bilinearly. Extrapolates outside the lattice. */
export function interpolateLattice(
  lattice: ProjectionLattice,
  nodeValues: Float64Array,
  lat: number,
  lon: number
): number {
  const { columnCount, rowCount } = lattice;
  const x = (lon - lattice.west) / lattice.stepDeg;
  const y = (lat - lattice.south) / lattice.stepDeg;
  const column = Math.max(0, Math.min(x | 0, columnCount - 2));
  const row = Math.max(0, Math.min(y | 0, rowCount - 2));
  const index = row * columnCount + column;
  const southWest = nodeValues[index]!;
  const northWest = nodeValues[index + columnCount]!;
  const south = southWest + (nodeValues[index + 1]! - southWest) * (x - column);
  const north =
    northWest +
    (nodeValues[index + columnCount + 1]! - northWest) * (x - column);
  return south + (north - south) * (y - row);
}
