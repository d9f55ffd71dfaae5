import { t } from '@/core/i18n/translate';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { useCoverageScene } from '../coverage-scene';
import { useBandStyle } from '../use-heat-colors';
import { listOverlapLabels } from './_legend-texts';

export interface KeyEntry {
  readonly id: string;
  readonly name: string;
  readonly color: string;
  readonly areaM2: number;
}

/** The categories of the heat map with their areas. Empty for a ramp of levels. */
export function useKeyEntries(): KeyEntry[] {
  const { heatKey, areas, sites, sweeps } = useCoverageScene();
  const { colors } = useBandStyle();
  const listBandEntries = (
    names: readonly string[],
    areasM2: readonly number[]
  ) =>
    names.map((name, band) => ({
      id: name,
      name,
      color: colors[band]!,
      areaM2: areasM2[band]!,
    }));

  switch (heatKey.type) {
    case 'margin':
    case 'absolute':
      return [];
    case 'verdict':
      return listBandEntries(
        [t('legendMarginal'), t('legendCloses')],
        [Math.max(0, areas.coveredM2 - areas.closingM2), areas.closingM2]
      );
    case 'overlap':
      return listBandEntries(listOverlapLabels(), areas.byOverlapM2);
    case 'strongest': {
      const namesById = new Map(
        sites.map((site) => [site.id, getSiteLabel(site)])
      );
      return sweeps
        .map(({ siteId }, index) => ({
          id: siteId,
          name: namesById.get(siteId)!,
          color: colors[heatKey.colorIndices[index]!]!,
          areaM2: areas.bySweepM2[index]!,
        }))
        .sort((first, second) => second.areaM2 - first.areaM2);
    }
  }
}
