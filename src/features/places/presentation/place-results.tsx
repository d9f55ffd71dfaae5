import type { GeoPoint } from '@ridgelink/protocol';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Callout } from '@/core/components/callout';
import { ResultRow } from '@/core/components/result-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';
import { formatPosition } from '@/core/units/format-number';

import type { SearchResult } from './search-result';
import { useSearch } from './search-store';

const EXAMPLE_POSITION: GeoPoint = { lat: 37.5842, lon: -105.2217 };

interface PlaceResultsProps {
  readonly onShow: (position: GeoPoint, name: string) => void;
  /** The buttons that put a pin on a result. */
  readonly renderActions: (position: GeoPoint, placeName?: string) => ReactNode;
  /** True when the query matches something else on screen, such as a site. */
  readonly hasOtherResults: boolean;
}

export function PlaceResults({
  hasOtherResults,
  ...listProps
}: PlaceResultsProps) {
  const outcome = useSearch((state) => state.outcome);
  const palette = usePalette();
  const example = formatPosition(EXAMPLE_POSITION);

  switch (outcome.status) {
    case 'blank':
      return (
        <Notice
          icon="search"
          title={t('searchTipTitle')}
          text={t('searchTipText', { example })}
        />
      );
    case 'loading':
      return (
        <Section>
          <View style={styles.loading}>
            <ActivityIndicator color={palette.textSecondary} aria-hidden />
            <AppText color="textSecondary">{t('searchLoading')}</AppText>
          </View>
        </Section>
      );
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
    case 'invalid': {
      const { reason } = outcome;
      const isLink = reason === 'shortLink' || reason === 'linkWithoutPosition';
      return (
        <Notice
          icon="crosshair"
          color="marginalText"
          background="marginalTint"
          title={t(isLink ? 'linkInvalidTitle' : 'coordinatesInvalidTitle')}
          text={t(`coordinates.${reason}`, { example })}
        />
      );
    }
    default:
      if (outcome.results.length > 0) {
        return (
          <PlaceList
            key={outcome.results[0]?.id}
            results={outcome.results}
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
  readonly results: readonly SearchResult[];
}

function PlaceList({ results, onShow, renderActions }: PlaceListProps) {
  const [expandedId, setExpandedId] = useState(results[0]?.id);
  return (
    <Section>
      {results.map(({ id, icon, name, region, position }) => (
        <ResultRow
          key={id}
          icon={icon}
          title={name}
          detail={region}
          pressLabel={t('searchShowOnMap', { name, region })}
          onPress={() => onShow(position, name)}
          isExpanded={id === expandedId}
          onToggle={() => setExpandedId(id === expandedId ? undefined : id)}
        >
          {renderActions(position, icon === 'place' ? name : undefined)}
        </ResultRow>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
