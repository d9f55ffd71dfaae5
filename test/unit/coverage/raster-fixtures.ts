import { SENSITIVITY_DBM } from './sweep-fixtures';

/** A sweep of `size` × `size` cells whose south-west corner is at `lat`, `lon`. */
export function createSweep(
  { lat = 0, lon = 0, size = 10, cellDeg = 0.01, ...reception },
  computeMarginDb
) {
  const rxDbm = Float64Array.from(
    { length: size * size },
    (_, index) =>
      SENSITIVITY_DBM + computeMarginDb(Math.floor(index / size), index % size)
  );
  return {
    grid: {
      southWest: { lat, lon },
      cellSizeDeg: { lat: cellDeg, lon: cellDeg },
      rowCount: size,
      columnCount: size,
      rxDbm,
    },
    sensitivityDbm: SENSITIVITY_DBM,
    powerOffsetDb: 0,
    ...reception,
  };
}

export function createBounds(south, west, north, east) {
  return {
    southWest: { lat: south, lon: west },
    northEast: { lat: north, lon: east },
  };
}
