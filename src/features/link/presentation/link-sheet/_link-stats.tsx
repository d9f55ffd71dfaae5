import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Stat } from '@/core/components/stat';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { describeDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { buildCoverageRequest } from '@/features/project/domain/plan-request';

import type { LinkResult } from '../../domain/link-result';
import { describeAvailability, describeChance } from '../confidence-texts';
import { describeMargin, describeReceived } from '../link-texts';
import { VERDICT_STYLES } from '../verdict-style';

/** Whether the third figure says how sure the link is. Otherwise it is the distance. */
export function hasConfidence({
  successProbability,
  availability,
}: LinkResult): boolean {
  return successProbability !== null || availability !== null;
}

export function LinkStats({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < sizes.narrowWindowWidth;
  const { successProbability, availability } = result;

  const { reliabilityPercent } = buildCoverageRequest(result.plan);

  function getThirdStat() {
    if (successProbability !== null)
      return {
        label: t('chanceItWorks'),
        quantity: describeChance(successProbability, isNarrow),
      };
    if (availability)
      return {
        label: t('availability'),
        quantity: describeAvailability(availability),
      };
    return {
      label: t('distance'),
      quantity: describeDistance(result.analysis.distanceM, system),
    };
  }

  return (
    <View style={styles.stats}>
      <Stat
        label={
          reliabilityPercent
            ? t('marginAtReliability', { percent: reliabilityPercent })
            : t('margin')
        }
        quantity={describeMargin(result)}
        color={VERDICT_STYLES[result.verdict].text}
        isCompact={isNarrow}
      />
      <Stat
        label={t('received')}
        quantity={describeReceived(result)}
        isCompact={isNarrow}
      />
      <Stat {...getThirdStat()} isCompact={isNarrow} />
    </View>
  );
}

export function ChanceSource({ result }: { readonly result: LinkResult }) {
  if (result.successProbability === null) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('chanceSource')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
