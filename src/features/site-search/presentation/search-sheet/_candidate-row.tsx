import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { siteSearch, sizes, spacing } from '@/core/theme/tokens';
import { formatPosition } from '@/core/units/format-number';
import { formatArea, formatHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { Candidate, SearchResult } from '../../domain/search-result';
import { formatRadius } from '../radius-control';
import { RankBadge } from '../rank-badge';
import { describeLimit, describeUnreached } from '../search-texts';
import { HopMargin } from './_hop-margin';

interface CandidateRowProps {
  readonly result: SearchResult;
  readonly candidate: Candidate;
  readonly rank: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function CandidateRow({
  result,
  candidate,
  rank,
  isSelected,
  onPress,
}: CandidateRowProps) {
  const system = useLengthSystem();
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const { groundElevationM, position, limitingHop, coveredAreaM2 } = candidate;
  const unreachedText = describeUnreached(candidate, result);
  const detail =
    coveredAreaM2 === null
      ? describeLimit(candidate, result)
      : t('findCoveredWithin', {
          radius: formatRadius(result.setup.rangeM, system),
        });

  return (
    <Touchable
      testID="candidate"
      aria-expanded={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RankBadge
        rank={rank}
        size={siteSearch.badgeSize}
        fill={isSelected ? 'accent' : 'control'}
        onFill={isSelected ? 'onAccent' : 'text'}
      />
      <View style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="detailStrong">
              {formatHeight(groundElevationM, system)}
            </AppText>
            {(isSelected || !isNarrow) && (
              <AppText variant="label" color="textSecondary">
                {formatPosition(position)}
              </AppText>
            )}
          </View>
          {limitingHop && <HopMargin hop={limitingHop} />}
          {coveredAreaM2 !== null && (
            <AppText variant="detailStrong" style={styles.area}>
              {formatArea(coveredAreaM2, system)}
            </AppText>
          )}
        </View>
        {detail && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
        {unreachedText && (
          <AppText variant="label" color="failsText">
            {unreachedText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  header: { flexDirection: 'row', columnGap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  area: { flexShrink: 0 },
});
