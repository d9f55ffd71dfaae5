import type { GeoPoint } from '@ridgelink/protocol';

const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~';

/**
 * The position in the code of an `osm.org/go/` link. Each character holds six bits, which
 * alternately halve the range of longitude and of latitude.
 */
export function decodeOsmShortCode(code: string): GeoPoint {
  let lon = -180;
  let lat = -90;
  let latStepDeg = 90;
  for (const character of code) {
    const bits = ALPHABET.indexOf(character);
    for (let shift = 4; shift >= 0; shift -= 2) {
      lon += ((bits >> (shift + 1)) & 1) * 2 * latStepDeg;
      lat += ((bits >> shift) & 1) * latStepDeg;
      latStepDeg /= 2;
    }
  }
  return { lat, lon };
}
