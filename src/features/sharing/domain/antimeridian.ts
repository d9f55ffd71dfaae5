import type { Position } from 'geojson';

/** Cuts a polygon whose continuous longitudes may pass +180 or −180 into parts within −180..180. */
export function splitAtAntimeridian(rings: Position[][]): Position[][][] {
  const outside = rings[0]?.find((position) => Math.abs(position[0]!) > 180);
  if (!outside) return [rings];

  const direction = Math.sign(outside[0]!);
  const meridianLon = 180 * direction;
  const nearRings = rings.map((ring) =>
    clipRing(ring, meridianLon, -direction)
  );
  const farRings = rings.map((ring) =>
    clipRing(ring, meridianLon, direction).map((position) => [
      position[0]! - 360 * direction,
      position[1]!,
    ])
  );
  return [nearRings, farRings]
    .map((part) => part.filter((ring) => ring.length > 0))
    .filter((part) => part.length > 0);
}

/**
 * The part of a closed ring east (`side` 1) or west (`side` −1) of a meridian, by the
 * Sutherland–Hodgman algorithm. It is empty when no vertex is on that side.
 */
function clipRing(
  ring: readonly Position[],
  meridianLon: number,
  side: number
): Position[] {
  const isInside = (position: Position) =>
    (position[0]! - meridianLon) * side > 0;
  const clipped: Position[] = [];
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1]!;
    const end = ring[index]!;
    if (isInside(start)) clipped.push(start);
    if (isInside(start) !== isInside(end)) {
      const fraction = (meridianLon - start[0]!) / (end[0]! - start[0]!);
      clipped.push([meridianLon, start[1]! + fraction * (end[1]! - start[1]!)]);
    }
  }
  return [...clipped, ...clipped.slice(0, 1)];
}
