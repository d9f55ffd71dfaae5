import { computeFresnelRadiusM } from '@ridgelink/protocol';

import {
  FRESNEL_CLEARANCE_RATIO,
  type PathAnalysis,
  type PathPoint,
} from './path-analysis';

const FRESNEL_SEGMENT_COUNT = 40;
const ALTITUDE_PADDING_FRACTION = 0.06;
const MIN_ALTITUDE_SPAN_M = 10;

/** The plot area, in points. */
export interface ChartFrame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

interface ChartVertex {
  readonly distanceM: number;
  readonly altitudeM: number;
}

export interface ChartGeometry {
  readonly minAltitudeM: number;
  readonly maxAltitudeM: number;
  readonly getX: (distanceM: number) => number;
  readonly getY: (altitudeM: number) => number;
  readonly getRayY: (distanceM: number) => number;
  readonly getTerrainY: (point: PathPoint) => number;
  /** SVG path data. */
  readonly terrainLine: string;
  readonly terrainArea: string;
  readonly fresnelArea: string;
  readonly fresnelLimitLine: string;
}

/**
 * Draws the ray straight and offsets the terrain from it by its clearance. That applies the earth's
 * curvature exactly once, whether the server put it in `losM` or in `terrainM`.
 */
export function buildChartGeometry(
  analysis: PathAnalysis,
  frame: ChartFrame
): ChartGeometry {
  const { profile } = analysis;
  const startAltitudeM = profile[0]!.losM;
  const raySlope =
    (profile[profile.length - 1]!.losM - startAltitudeM) / analysis.distanceM;

  const terrain = decimateTerrain(
    analysis,
    startAltitudeM,
    raySlope,
    frame.width
  );
  const buildZoneEdge = (radiusFactor: number) =>
    sampleFresnelEdge(analysis, startAltitudeM, raySlope, radiusFactor);
  const upperEdge = buildZoneEdge(1);
  const lowerEdge = buildZoneEdge(-1);

  const altitudesM = terrain
    .concat(upperEdge, lowerEdge)
    .map((vertex) => vertex.altitudeM);
  const lowestM = Math.min(...altitudesM);
  const highestM = Math.max(...altitudesM, lowestM + MIN_ALTITUDE_SPAN_M);
  const paddingM = (highestM - lowestM) * ALTITUDE_PADDING_FRACTION;
  const minAltitudeM = lowestM - paddingM;
  const maxAltitudeM = highestM + paddingM;

  const xScale = frame.width / analysis.distanceM;
  const yScale = frame.height / (maxAltitudeM - minAltitudeM);
  const getX = (distanceM: number) => frame.left + distanceM * xScale;
  const getY = (altitudeM: number) =>
    frame.top + (maxAltitudeM - altitudeM) * yScale;
  const getRayY = (distanceM: number) =>
    getY(startAltitudeM + raySlope * distanceM);
  const formatLine = (vertices: readonly ChartVertex[]) =>
    `M${vertices.map((vertex) => `${Math.round(getX(vertex.distanceM) * 10) / 10} ${Math.round(getY(vertex.altitudeM) * 10) / 10}`).join('L')}`;

  const terrainLine = formatLine(terrain);
  return {
    minAltitudeM,
    maxAltitudeM,
    getX,
    getY,
    getRayY,
    getTerrainY: (point) =>
      getRayY(point.distanceM) + point.clearanceM * yScale,
    terrainLine,
    terrainArea: `${terrainLine}V${frame.top + frame.height}H${frame.left}Z`,
    fresnelArea: `${formatLine(upperEdge.concat(lowerEdge.reverse()))}Z`,
    fresnelLimitLine: formatLine(buildZoneEdge(-FRESNEL_CLEARANCE_RATIO)),
  };
}

/** Keeps both ends and the highest sample of each of about `columnCount` runs, which preserves every peak. */
function decimateTerrain(
  { profile, clearancesM }: PathAnalysis,
  startAltitudeM: number,
  raySlope: number,
  columnCount: number
): ChartVertex[] {
  const lastIndex = profile.length - 1;
  const runLength = Math.ceil(profile.length / Math.max(1, columnCount));
  const vertices = [
    { distanceM: profile[0]!.dM, altitudeM: profile[0]!.terrainM },
  ];

  for (let startIndex = 1; startIndex < lastIndex; startIndex += runLength) {
    const endIndex = Math.min(startIndex + runLength, lastIndex);
    const peak = { distanceM: 0, altitudeM: -Infinity };
    for (let index = startIndex; index < endIndex; index++) {
      const distanceM = profile[index]!.dM;
      const altitudeM =
        startAltitudeM + raySlope * distanceM - clearancesM[index]!;
      if (altitudeM > peak.altitudeM) {
        peak.distanceM = distanceM;
        peak.altitudeM = altitudeM;
      }
    }
    vertices.push(peak);
  }

  vertices.push({
    distanceM: profile[lastIndex]!.dM,
    altitudeM: profile[lastIndex]!.terrainM,
  });
  return vertices;
}

/** The curve at `radiusFactor` Fresnel radii above the ray. Cosine spacing keeps the ellipse's ends round. */
function sampleFresnelEdge(
  analysis: PathAnalysis,
  startAltitudeM: number,
  raySlope: number,
  radiusFactor: number
): ChartVertex[] {
  return Array.from({ length: FRESNEL_SEGMENT_COUNT + 1 }, (_, index) => {
    const distanceM =
      (analysis.distanceM *
        (1 - Math.cos((Math.PI * index) / FRESNEL_SEGMENT_COUNT))) /
      2;
    const radiusM = computeFresnelRadiusM(
      analysis.wavelengthM,
      distanceM,
      analysis.distanceM - distanceM
    );
    return {
      distanceM,
      altitudeM: startAltitudeM + raySlope * distanceM + radiusFactor * radiusM,
    };
  });
}
