import type { DetailRowProps } from '@/core/components/detail-row';
import { t, translateMessage } from '@/core/i18n/translate';
import { formatPosition } from '@/core/units/format-number';
import {
  formatAntennaHeight,
  formatDistance,
  type LengthSystem,
} from '@/core/units/length';
import type { Project } from '@/features/project/domain/project';
import { computeRouteLengthM } from '@/features/project/domain/route';

import type { ImportResult } from '../../domain/import-result';
import { isKnownSite, resolveHeight } from '../../domain/plan-import';

export interface ItemRow extends DetailRowProps {
  readonly id: string;
}

/** The skipped items come first, since a long list would hide them. */
export function listItemRows(
  { skipped, sites, routes }: ImportResult,
  project: Project,
  system: LengthSystem
): ItemRow[] {
  const rows: DetailRowProps[] = [
    ...skipped.map(({ label, cause }): DetailRowProps => ({
      icon: 'warning',
      iconColor: 'marginalText',
      label: translateMessage(label),
      detail: translateMessage(cause),
    })),
    ...sites.map((site): DetailRowProps => {
      if (isKnownSite(site, project))
        return {
          icon: 'checkCircle',
          label: site.name,
          detail: t('importSiteKnown'),
          isDisabled: true,
        };
      const { heightM, reference: heightRef } = resolveHeight(site, project);
      const height = formatAntennaHeight({ heightM, heightRef }, system);
      return {
        icon: 'checkCircle',
        label: site.name,
        detail: `${formatPosition(site.position)} · ${height}`,
      };
    }),
    ...routes.map(({ name, segments }): DetailRowProps => ({
      icon: 'route',
      label: name,
      detail: formatDistance(computeRouteLengthM(segments), system),
    })),
  ];
  return rows.map((row, index) => ({ ...row, id: String(index) }));
}
