import type { GeoPoint } from '@ridgelink/protocol';
import type { Geometry, Position } from 'geojson';

import type { MapHit, MapViewProps, ScreenPoint } from '../services/map-view';
import { sizes } from '../theme/tokens';
import { projectToWorld, TILE_SIZE } from './mercator';

const POINT_TOLERANCE = sizes.touchTarget / 2;
/** Narrower than a point's, so that the ground between a network's lines can still be tapped. */
const LINE_TOLERANCE = sizes.touchTarget / 4;

/** Converts a line's positions to screen points, with the tap as their origin. */
type ProjectLine = (line: Position[]) => ScreenPoint[];

/**
 * The feature of a tappable layer at `position`: the nearest point, else the nearest line, else a
 * polygon. The upper layer wins a tie. It needs no renderer, so every map gives the same result.
 */
export function findHit(
  { sources, layers }: Pick<MapViewProps, 'sources' | 'layers'>,
  position: GeoPoint,
  zoom: number
): MapHit | null {
  const projectLine = createLineProjection(position, zoom);
  let hit: MapHit | null = null;
  let bestRank = Infinity;
  for (const layer of layers.filter(({ isTappable }) => isTappable)) {
    const source = sources.find(({ id }) => id === layer.sourceId);
    for (const { geometry, properties } of source?.shape.features ?? []) {
      const rank = rankGeometry(geometry, projectLine);
      if (rank === Infinity || rank > bestRank) continue;
      bestRank = rank;
      hit = { layerId: layer.id, featureId: String(properties?.id) };
    }
  }
  return hit;
}

function createLineProjection(origin: GeoPoint, zoom: number): ProjectLine {
  const worldWidth = TILE_SIZE * 2 ** zoom;
  const { x: originX, y: originY } = projectToWorld(origin, zoom);
  return (line) => {
    const points = line.map(([lon = 0, lat = 0]) =>
      projectToWorld({ lat, lon }, zoom)
    );
    // The map repeats every 360°, so the line is moved to the copy that was tapped.
    const copyIndex = Math.round(((points[0]?.x ?? 0) - originX) / worldWidth);
    return points.map(({ x, y }) => ({
      x: x - originX - copyIndex * worldWidth,
      y: y - originY,
    }));
  };
}

/** 0 to 1 for a point, 1 to 2 for a line, 2 for a polygon, and Infinity for a miss. */
function rankGeometry(geometry: Geometry, projectLine: ProjectLine): number {
  const rankLines = (lines: Position[][], tolerance: number) => {
    const distances = lines.map((line) => computeDistance(projectLine(line)));
    const fraction = Math.min(...distances) / tolerance;
    return fraction <= 1 ? fraction : Infinity;
  };
  const rankPolygons = (rings: Position[][]) =>
    isOriginInside(rings.map(projectLine)) ? 2 : Infinity;

  switch (geometry.type) {
    case 'Point':
      return rankLines([[geometry.coordinates]], POINT_TOLERANCE);
    case 'LineString':
      return 1 + rankLines([geometry.coordinates], LINE_TOLERANCE);
    case 'MultiLineString':
      return 1 + rankLines(geometry.coordinates, LINE_TOLERANCE);
    case 'Polygon':
      return rankPolygons(geometry.coordinates);
    case 'MultiPolygon':
      return rankPolygons(geometry.coordinates.flat());
    default:
      return Infinity;
  }
}

function listSegments(line: ScreenPoint[]): [ScreenPoint, ScreenPoint][] {
  return line.map((start, index) => [start, line[index + 1] ?? start]);
}

/** The distance from the origin to the nearest point of `line`. */
function computeDistance(line: ScreenPoint[]): number {
  return listSegments(line).reduce((minDistance, [start, end]) => {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const projection =
      -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.max(0, Math.min(1, projection));
    return Math.min(
      minDistance,
      Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY)
    );
  }, Infinity);
}

/** The even-odd rule, along the positive x axis. */
function isOriginInside(rings: ScreenPoint[][]): boolean {
  const crossings = rings
    .flatMap(listSegments)
    .filter(
      ([start, end]) =>
        start.y > 0 !== end.y > 0 &&
        start.x - (start.y * (end.x - start.x)) / (end.y - start.y) > 0
    );
  return crossings.length % 2 === 1;
}
