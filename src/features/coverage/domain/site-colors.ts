import { RADIANS_PER_DEGREE, unwrapLongitude } from '@ridgelink/protocol';

import type { Site } from '@/features/project/domain/project';

/**
 * A colour index below `colorCount` for each site ID. The first sites take the colours in order, and
 * each later one takes the colour whose nearest site is farthest away.
 */
export function assignColorIndices(
  sites: readonly Site[],
  colorCount: number
): ReadonlyMap<string, number> {
  const colorIndices: number[] = [];
  for (const { position } of sites) {
    const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
    const squaredDistances = new Array<number>(colorCount).fill(Infinity);
    colorIndices.forEach((colorIndex, siteIndex) => {
      const { lat, lon } = sites[siteIndex]!.position;
      const x = unwrapLongitude(lon - position.lon, 0) * lonScale;
      const y = lat - position.lat;
      if (x * x + y * y < squaredDistances[colorIndex]!)
        squaredDistances[colorIndex] = x * x + y * y;
    });
    colorIndices.push(squaredDistances.indexOf(Math.max(...squaredDistances)));
  }
  return new Map(sites.map(({ id }, index) => [id, colorIndices[index]!]));
}
