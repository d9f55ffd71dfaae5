import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';

import type { Hop } from '../../domain/search-result';
import { getShortPlaceLabel } from '../search-texts';
import { HopMargin } from './_hop-margin';

interface HopListProps {
  readonly rank: number;
  readonly hops: readonly Hop[];
}

/** The margin of each place from the selected candidate. */
export function HopList({ rank, hops }: HopListProps) {
  const places = hops.map(({ place }) => place);
  return (
    <Section title={t('findHopsTitle', { rank })}>
      {hops.map((hop) => (
        <DetailRow
          key={hop.place.id}
          label={getShortPlaceLabel(hop.place, places)}
          detail={t(`findDirection.${hop.direction ?? 'talk-out'}`)}
        >
          <HopMargin hop={hop} />
        </DetailRow>
      ))}
    </Section>
  );
}
