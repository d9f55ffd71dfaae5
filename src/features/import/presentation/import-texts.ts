import { t } from '@/core/i18n/translate';
import { formatSiteCount } from '@/features/project/presentation/project-texts';

interface CountedItems {
  readonly sites: readonly unknown[];
  readonly routes: readonly unknown[];
}

/** "6 sites", "1 route" or "6 sites and 1 route". */
export function formatItemCounts({ sites, routes }: CountedItems): string {
  const siteText = formatSiteCount(sites.length);
  if (routes.length === 0) return siteText;
  const routeText =
    routes.length === 1
      ? t('importRouteCountOne')
      : t('importRouteCount', { count: routes.length });
  return sites.length === 0
    ? routeText
    : t('importSitesAndRoutes', { sites: siteText, routes: routeText });
}
