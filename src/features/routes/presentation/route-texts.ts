import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import { LENGTH_UNITS, type LengthSystem } from '@/core/units/length';
import type { Quantity } from '@/core/units/quantity';
import {
  canTalkBack,
  type Direction,
} from '@/features/coverage/domain/direction';
import { findSite, type Project } from '@/features/project/domain/project';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { getRangeLengthM } from '../domain/route-analysis';
import type { PathRange } from '../domain/route-path';
import type { RouteResult } from '../domain/route-view';

/** Both ends of a range under a tenth of a mile or kilometre could round to the same tenth. */
function countDecimals(range: PathRange, system: LengthSystem): number {
  return getRangeLengthM(range) < LENGTH_UNITS[system].long.meters / 10 ? 2 : 1;
}

/** In miles or kilometres, since the samples do not place a gap's ends to the foot. */
export function describeRangeLength(
  range: PathRange,
  system: LengthSystem
): Quantity {
  const { meters, symbol } = LENGTH_UNITS[system].long;
  return {
    figure: formatNumber(
      getRangeLengthM(range) / meters,
      countDecimals(range, system)
    ),
    unit: symbol,
  };
}

/** "Mile 7.7" */
export function formatRoutePosition(
  distanceM: number,
  system: LengthSystem
): string {
  const { meters } = LENGTH_UNITS[system].long;
  return t(`routePosition.${system}`, {
    distance: formatNumber(distanceM / meters, distanceM < meters ? 2 : 1),
  });
}

/** "Mile 7.7 to 10.8" */
export function formatRouteRange(
  range: PathRange,
  system: LengthSystem
): string {
  const { meters } = LENGTH_UNITS[system].long;
  const decimalCount = countDecimals(range, system);
  return t(`routeRange.${system}`, {
    start: formatNumber(range.startM / meters, decimalCount),
    end: formatNumber(range.endM / meters, decimalCount),
  });
}

/** The result's sites with their current names and stations. */
export function listResultSites({ request }: RouteResult, project: Project) {
  return request.sites.map(({ site }) => findSite(project, site.id) ?? site);
}

/** "from Mestas, talk-back" */
export function describeResultSource(
  result: RouteResult,
  project: Project,
  direction: Direction
): string {
  const sites = listResultSites(result, project);
  const source =
    sites.length === 1
      ? t('routeFromSite', { name: getSiteLabel(sites[0]!) })
      : t('routeFromSites', { count: sites.length });
  return sites.some((site) => canTalkBack(project, site))
    ? t('textWithDirection', {
        text: source,
        direction: t(`legendDirection.${direction}`),
      })
    : source;
}
