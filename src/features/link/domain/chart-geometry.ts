import {
  type ChartVertex,
  findSampleRange,
  getRayAltitudeM,
  traceCover,
  traceFresnelEdge,
  traceSurface,
} from './chart-vertices';
import { type ChartWindow, createFullWindow } from './chart-window';
import {
  FRESNEL_CLEARANCE_RATIO,
  type PathAnalysis,
  type PathPoint,
} from './path-analysis';

const ALTITUDE_PADDING_FRACTION = 0.06;
const MIN_ALTITUDE_SPAN_M = 10;

/** The plot area, in points. */
export interface ChartFrame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface ChartGeometry {
  readonly frame: ChartFrame;
  readonly window: ChartWindow;
  readonly minAltitudeM: number;
  readonly maxAltitudeM: number;
  readonly pointsPerAltitudeM: number;
  readonly getX: (distanceM: number) => number;
  readonly getY: (altitudeM: number) => number;
  readonly getRayY: (distanceM: number) => number;
  /** The top of the ground, or of an obstacle on it. */
  readonly getTerrainY: (point: PathPoint) => number;
  /** SVG path data. */
  readonly terrainLine: string;
  readonly terrainArea: string;
  /** Empty without clutter. */
  readonly clutterArea: string;
  /** Empty without obstacles. */
  readonly obstacleArea: string;
  readonly fresnelArea: string;
  readonly fresnelLimitLine: string;
}

/** The altitudes fit what lies in `window`, so zooming in widens the Fresnel zone. */
export function buildChartGeometry(
  analysis: PathAnalysis,
  frame: ChartFrame,
  window: ChartWindow = createFullWindow(analysis.distanceM)
): ChartGeometry {
  const range = findSampleRange(analysis, window);
  const runLength = Math.ceil(
    (range.lastIndex - range.firstIndex + 1) / Math.max(1, frame.width)
  );
  const terrain = traceSurface(analysis, range, runLength);
  const clutter = analysis.hasCover
    ? traceCover(analysis, range, runLength, 'clutterM')
    : [];
  const obstacles = analysis.hasCover
    ? traceCover(analysis, range, runLength, 'obstacleM')
    : [];
  const upperEdge = traceFresnelEdge(analysis, window, 1);
  const lowerEdge = traceFresnelEdge(analysis, window, -1);

  const altitudesM = terrain
    .concat(upperEdge, lowerEdge, ...clutter, ...obstacles)
    .map((vertex) => vertex.altitudeM);
  const lowestM = Math.min(...altitudesM);
  const highestM = Math.max(...altitudesM, lowestM + MIN_ALTITUDE_SPAN_M);
  const paddingM = (highestM - lowestM) * ALTITUDE_PADDING_FRACTION;
  const minAltitudeM = lowestM - paddingM;
  const maxAltitudeM = highestM + paddingM;

  const xScale = frame.width / window.spanM;
  const yScale = frame.height / (maxAltitudeM - minAltitudeM);
  const getX = (distanceM: number) =>
    frame.left + (distanceM - window.startM) * xScale;
  const getY = (altitudeM: number) =>
    frame.top + (maxAltitudeM - altitudeM) * yScale;
  const getRayY = (distanceM: number) =>
    getY(getRayAltitudeM(analysis, distanceM));
  const formatLine = (vertices: readonly ChartVertex[]) =>
    `M${vertices.map((vertex) => `${Math.round(getX(vertex.distanceM) * 10) / 10} ${Math.round(getY(vertex.altitudeM) * 10) / 10}`).join('L')}`;
  const formatPolygons = (polygons: readonly ChartVertex[][]) =>
    polygons.map((polygon) => `${formatLine(polygon)}Z`).join('');

  const terrainLine = formatLine(terrain);
  return {
    frame,
    window,
    minAltitudeM,
    maxAltitudeM,
    pointsPerAltitudeM: yScale,
    getX,
    getY,
    getRayY,
    getTerrainY: (point) =>
      getRayY(point.distanceM) + point.clearanceM * yScale,
    terrainLine,
    terrainArea: `${terrainLine}V${frame.top + frame.height}H${getX(terrain[0]!.distanceM)}Z`,
    clutterArea: formatPolygons(clutter),
    obstacleArea: formatPolygons(obstacles),
    fresnelArea: formatPolygons([upperEdge.concat(lowerEdge.reverse())]),
    fresnelLimitLine: formatLine(
      traceFresnelEdge(analysis, window, -FRESNEL_CLEARANCE_RATIO)
    ),
  };
}
