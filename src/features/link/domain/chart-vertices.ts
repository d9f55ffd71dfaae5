import { computeFresnelRadiusM } from '@ridgelink/protocol';

import type { ChartWindow } from './chart-window';
import { findNearestIndex, type PathAnalysis } from './path-analysis';

// The chart draws the ray straight and offsets the terrain from it by its clearance. That applies
// the earth's curvature exactly once, whether the server put it in `losM` or in `terrainM`.

const FRESNEL_SEGMENT_COUNT = 40;

export interface ChartVertex {
  readonly distanceM: number;
  readonly altitudeM: number;
}

/** Both indexes are included. */
interface SampleRange {
  readonly firstIndex: number;
  readonly lastIndex: number;
}

export type CoverKind = 'clutterM' | 'obstacleM';

export function getRayAltitudeM(
  { profile, distanceM }: PathAnalysis,
  atM: number
): number {
  const startM = profile[0]!.losM;
  return (
    startM + ((profile[profile.length - 1]!.losM - startM) * atM) / distanceM
  );
}

/** The samples in `window`, and the next one on each side. */
export function findSampleRange(
  analysis: PathAnalysis,
  { startM, spanM }: ChartWindow
): SampleRange {
  return {
    firstIndex: Math.max(0, findNearestIndex(analysis, startM) - 1),
    lastIndex: Math.min(
      analysis.profile.length - 1,
      findNearestIndex(analysis, startM + spanM) + 1
    ),
  };
}

/**
 * The ground, or the top of its `cover`. It keeps both ends and the highest sample of each run of
 * `runLength`, which preserves every peak.
 */
export function traceSurface(
  analysis: PathAnalysis,
  { firstIndex, lastIndex }: SampleRange,
  runLength: number,
  cover?: CoverKind
): ChartVertex[] {
  const { profile } = analysis;
  const startAltitudeM = profile[0]!.losM;
  const raySlope = getRayAltitudeM(analysis, 1) - startAltitudeM;

  function findPeak(startIndex: number, endIndex: number): ChartVertex {
    const peak = { distanceM: 0, altitudeM: -Infinity };
    for (let index = startIndex; index < endIndex; index++) {
      const sample = profile[index]!;
      let altitudeM =
        startAltitudeM + raySlope * sample.dM - sample.losM + sample.terrainM;
      if (cover) altitudeM += sample[cover] ?? 0;
      if (altitudeM > peak.altitudeM) {
        peak.distanceM = sample.dM;
        peak.altitudeM = altitudeM;
      }
    }
    return peak;
  }

  const vertices = [findPeak(firstIndex, firstIndex + 1)];
  for (let index = firstIndex + 1; index < lastIndex; index += runLength)
    vertices.push(findPeak(index, Math.min(index + runLength, lastIndex)));
  vertices.push(findPeak(lastIndex, lastIndex + 1));
  return vertices;
}

/** One polygon for each unbroken stretch of `cover`, however short. */
export function traceCover(
  analysis: PathAnalysis,
  { firstIndex, lastIndex }: SampleRange,
  runLength: number,
  cover: CoverKind
): ChartVertex[][] {
  const { profile } = analysis;
  const polygons: ChartVertex[][] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (!profile[index]![cover]) continue;
    const stretch = { firstIndex: index, lastIndex: index };
    while (index < lastIndex && profile[index + 1]![cover])
      stretch.lastIndex = ++index;
    polygons.push([
      ...traceSurface(analysis, stretch, runLength, cover),
      ...traceSurface(analysis, stretch, runLength).reverse(),
    ]);
  }
  return polygons;
}

/** The curve at `radiusFactor` Fresnel radii above the ray. Cosine spacing keeps the ellipse's ends round. */
export function traceFresnelEdge(
  analysis: PathAnalysis,
  { startM, spanM }: ChartWindow,
  radiusFactor: number
): ChartVertex[] {
  return Array.from({ length: FRESNEL_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction =
      (1 - Math.cos((Math.PI * index) / FRESNEL_SEGMENT_COUNT)) / 2;
    const distanceM = Math.min(startM + spanM * fraction, analysis.distanceM);
    const radiusM = computeFresnelRadiusM(
      analysis.wavelengthM,
      distanceM,
      analysis.distanceM - distanceM
    );
    return {
      distanceM,
      altitudeM: getRayAltitudeM(analysis, distanceM) + radiusFactor * radiusM,
    };
  });
}
