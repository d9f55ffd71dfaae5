import {
  computeDistanceM,
  type GeoPoint,
  METERS_PER_MILE,
} from '@ridgelink/protocol';

import type { Message } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import { LENGTH_UNITS, type LengthSystem } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';

import { normalizePosition } from './normalize-position';
import { createId, type Project, type Route } from './project';

export const MAX_ROUTE_LENGTH_M = 500 * METERS_PER_MILE;
/** Bounds the stored document, which every edit writes whole. */
export const MAX_ROUTE_COUNT = 50;

export const ROUTE_LIMIT_MESSAGE: Message = {
  key: 'routeLimit',
  values: { limit: MAX_ROUTE_COUNT },
};

export function createRoute(name: string, segments: Route['segments']): Route {
  return {
    id: createId(),
    name,
    segments: segments.map((segment) => segment.map(normalizePosition)),
  };
}

export function findRoute(
  project: Project,
  routeId: string | null
): Route | undefined {
  return project.routes.find(({ id }) => id === routeId);
}

export function listRouteNames(project: Project): string[] {
  return project.routes.map(({ name }) => name);
}

export function countFreeRouteSlots(project: Project): number {
  return MAX_ROUTE_COUNT - project.routes.length;
}

function computeSegmentLengthM(segment: readonly GeoPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < segment.length; index++)
    lengthM += computeDistanceM(segment[index - 1]!, segment[index]!);
  return lengthM;
}

/** Excludes the distance between one segment and the next. */
export function computeRouteLengthM(segments: Route['segments']): number {
  return segments.reduce(
    (lengthM, segment) => lengthM + computeSegmentLengthM(segment),
    0
  );
}

/** Why `segments` cannot be a route, or null if they can. */
export function findRouteProblem(
  segments: Route['segments'],
  system: LengthSystem
): Message | null {
  const lengthM = computeRouteLengthM(segments);
  if (lengthM === 0) return { key: 'routeWithoutLength' };
  if (lengthM <= MAX_ROUTE_LENGTH_M) return null;

  // Rounded apart, so that the length never reads as within the limit.
  const { symbol, meters } = LENGTH_UNITS[system].long;
  const formatLength = (value: number) =>
    formatQuantity({ figure: formatNumber(value, 0), unit: symbol });
  return {
    key: 'routeTooLong',
    values: {
      length: formatLength(Math.ceil(lengthM / meters)),
      limit: formatLength(Math.floor(MAX_ROUTE_LENGTH_M / meters)),
    },
  };
}
