/** About 1 cm. Absorbs the rounding of coordinates in file headers. */
export const BOUNDS_TOLERANCE_DEG = 1e-7;

/** An axis-aligned box, in degrees unless stated otherwise. */
export interface Bounds {
  readonly south: number;
  readonly north: number;
  readonly west: number;
  readonly east: number;
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.max(first.south, second.south),
    north: Math.min(first.north, second.north),
    west: Math.max(first.west, second.west),
    east: Math.min(first.east, second.east),
  };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    second.south <= first.north &&
    first.west <= second.east &&
    second.west <= first.east
  );
}

export function doBoundsContain(outer: Bounds, inner: Bounds): boolean {
  const padded = padBounds(outer, BOUNDS_TOLERANCE_DEG);
  return (
    padded.south <= inner.south &&
    padded.north >= inner.north &&
    padded.west <= inner.west &&
    padded.east >= inner.east
  );
}

/** A negative padding shrinks the box. */
export function padBounds(
  bounds: Bounds,
  verticalPadding: number,
  horizontalPadding = verticalPadding
): Bounds {
  return {
    south: bounds.south - verticalPadding,
    north: bounds.north + verticalPadding,
    west: bounds.west - horizontalPadding,
    east: bounds.east + horizontalPadding,
  };
}

export function shiftBounds(bounds: Bounds, eastward: number): Bounds {
  return {
    south: bounds.south,
    north: bounds.north,
    west: bounds.west + eastward,
    east: bounds.east + eastward,
  };
}

export function computeBoundsArea(bounds: Bounds): number {
  return (bounds.north - bounds.south) * (bounds.east - bounds.west);
}

/** The box around the points `(xs[i], ys[i])`. */
export function computePointBounds(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>
): Bounds {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let index = 0; index < xs.length; index++) {
    south = Math.min(south, ys[index]!);
    north = Math.max(north, ys[index]!);
    west = Math.min(west, xs[index]!);
    east = Math.max(east, xs[index]!);
  }
  return { south, north, west, east };
}
