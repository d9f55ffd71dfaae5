import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/row';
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
        <Row
          key={hop.place.id}
          label={getShortPlaceLabel(hop.place, places)}
          labelVariant="detail"
        >
          {hop.direction && (
            <AppText variant="label" color="textSecondary">
              {t(`findDirection.${hop.direction}`)}
            </AppText>
          )}
          <HopMargin hop={hop} />
        </Row>
      ))}
    </Section>
  );
}
