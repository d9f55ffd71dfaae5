import type { GeoPoint } from '@ridgelink/protocol';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Callout } from '@/core/components/callout';
import type { IconName } from '@/core/components/icon';
import { ResultRow } from '@/core/components/result-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import type { Place } from '@/core/services/gazetteer';

import { useSearch } from './search-store';

interface PlaceResultsProps {
  readonly onShow: (position: GeoPoint) => void;
  /** The buttons that put a pin on a result. */
  readonly renderActions: (position: GeoPoint) => ReactNode;
  /** True when the query matches something else on screen, such as a saved site. */
  readonly hasOtherResults: boolean;
}

export function PlaceResults({
  hasOtherResults,
  ...listProps
}: PlaceResultsProps) {
  const outcome = useSearch((state) => state.outcome);

  switch (outcome.status) {
    case 'blank':
      return (
        <Notice
          icon="search"
          title={t('searchTipTitle')}
          text={t('searchTipText')}
        />
      );
    case 'loading':
      return <ActivityIndicator aria-label={t('searchLoading')} />;
    case 'failed':
      return (
        <Notice
          icon="alert"
          color="failsText"
          background="failsTint"
          title={t('searchFailedTitle')}
          text={t('searchFailedText')}
        />
      );
    case 'invalid':
      return (
        <Notice
          icon="crosshair"
          color="marginalText"
          background="marginalTint"
          title={t('coordinatesInvalidTitle')}
          text={t(`coordinates.${outcome.reason}`)}
        />
      );
    default:
      if (outcome.places.length > 0) {
        return (
          <PlaceList
            key={outcome.places[0]?.id}
            places={outcome.places}
            icon={outcome.status === 'places' ? 'place' : 'crosshair'}
            {...listProps}
          />
        );
      }
      return hasOtherResults ? null : (
        <Notice
          icon="searchEmpty"
          title={t('searchEmptyTitle')}
          text={t('searchEmptyText')}
        />
      );
  }
}

function Notice(props: ComponentProps<typeof Callout>) {
  return (
    <Section>
      <Callout {...props} />
    </Section>
  );
}

interface PlaceListProps extends Omit<PlaceResultsProps, 'hasOtherResults'> {
  readonly places: readonly Place[];
  readonly icon: IconName;
}

function PlaceList({ places, icon, onShow, renderActions }: PlaceListProps) {
  const [expandedId, setExpandedId] = useState(places[0]?.id);
  return (
    <Section>
      {places.map(({ id, name, region, position }) => (
        <ResultRow
          key={id}
          icon={icon}
          title={name}
          detail={region}
          pressLabel={t('searchShowOnMap', { name, region })}
          onPress={() => onShow(position)}
          isExpanded={id === expandedId}
          onToggle={() => setExpandedId(id === expandedId ? undefined : id)}
        >
          {renderActions(position)}
        </ResultRow>
      ))}
    </Section>
  );
}
