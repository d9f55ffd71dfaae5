import {
  computeDestination,
  computeDishBeamwidthDeg,
  type GeoPoint,
} from '@ridgelink/protocol';
import type { Polygon } from 'geojson';

import type { Station } from '@/features/project/domain/parameters';

const ARC_SEGMENT_COUNT = 24;
/** A narrower wedge would be invisible. */
const MIN_BEAMWIDTH_DEG = 4;
const HALF_POWER_DB = 3;

/** The full width at −3 dB, seen from above. */
function getHorizontalBeamwidthDeg({ antenna, gainDbi }: Station): number {
  if (antenna?.kind === 'sector') return antenna.horizontalBeamwidthDeg;
  if (antenna?.kind === 'dish')
    return antenna.dishBeamwidthDeg ?? computeDishBeamwidthDeg(gainDbi);
  return (
    antenna?.file?.horizontalDb.filter((db) => db <= HALF_POWER_DB).length ??
    360
  );
}

/** The antenna's main beam, `lengthM` long. */
export function buildBeamWedge(
  position: GeoPoint,
  station: Station,
  azimuthDeg: number,
  lengthM: number
): Polygon {
  const widthDeg = Math.max(
    getHorizontalBeamwidthDeg(station),
    MIN_BEAMWIDTH_DEG
  );
  const arc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    computeDestination(
      position,
      azimuthDeg + widthDeg * (0.5 - index / ARC_SEGMENT_COUNT),
      lengthM
    )
  );
  return {
    type: 'Polygon',
    coordinates: [
      [position, ...arc, position].map(({ lat, lon }) => [lon, lat]),
    ],
  };
}
