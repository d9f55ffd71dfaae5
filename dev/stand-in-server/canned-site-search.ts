import {
  compareMarginSummaries,
  computeDestination,
  computeMarginDb,
  type GeoPoint,
  type HighPointRequest,
  type HighPointResponse,
  isPairBudget,
  type LinkRequest,
  type SiteSearchRequest,
  type SiteSearchResponse,
  summarizeMargins,
  wrapLongitude,
} from '@ridgelink/protocol';

import type { StandInBehavior } from './behavior';
import { createCannedSweep } from './canned-coverage';
import { createCannedResult } from './canned-links';

const DEFAULT_CANDIDATE_COUNT = 5;
const DEFAULT_HEIGHT_GAIN_M = 40;
const GROUND_ELEVATION_M = 2000;
const CANDIDATE_ELEVATION_STEP_M = 25;

/** Candidates on a circle of half the range, whose margins equal the stand-in's `/link`. */
export function createCannedSiteSearch(
  request: SiteSearchRequest,
  behavior: StandInBehavior
): SiteSearchResponse {
  const { transmitter, targets, coverageRangeM } = request;
  const { candidateCount = DEFAULT_CANDIDATE_COUNT } = behavior;
  const discAreaM2 = Math.PI * (coverageRangeM ?? transmitter.rangeM) ** 2;

  function computeLinkMarginDb(link: LinkRequest): number | null {
    const result = createCannedResult(link, behavior);
    return isPairBudget(result)
      ? computeMarginDb(result.rxDbm, link.receiver.sensitivityDbm)
      : null;
  }

  const candidates = Array.from({ length: candidateCount }, (_, index) => {
    const position = computePosition(
      transmitter,
      (360 * index) / candidateCount,
      transmitter.rangeM / 2
    );
    return {
      ...position,
      groundElevationM: GROUND_ELEVATION_M - index * CANDIDATE_ELEVATION_STEP_M,
      ...summarizeMargins(request, position, computeLinkMarginDb),
      coveredAreaM2: targets.length === 0 ? discAreaM2 / (index + 2) : null,
    };
  }).sort(compareMarginSummaries);

  const { raster, outline, warnings } = createCannedSweep(request, behavior);
  return { candidates, raster, outline, warnings };
}

/** A point half the radius to the north-east. */
export function createCannedHighPoint(
  request: HighPointRequest,
  { heightGainM = DEFAULT_HEIGHT_GAIN_M }: StandInBehavior
): HighPointResponse {
  const { lat, lon } =
    heightGainM === 0
      ? request
      : computePosition(request, 45, request.radiusM / 2);
  return {
    lat,
    lon,
    groundElevationM: GROUND_ELEVATION_M + heightGainM,
    startElevationM: GROUND_ELEVATION_M,
  };
}

function computePosition(
  start: GeoPoint,
  bearingDeg: number,
  distanceM: number
): GeoPoint {
  const { lat, lon } = computeDestination(start, bearingDeg, distanceM);
  return { lat, lon: wrapLongitude(lon) };
}
