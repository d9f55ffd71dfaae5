import { StyleSheet, View } from 'react-native';

import { Section } from '@/core/components/section';
import { Stat } from '@/core/components/stat';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { formatQuantity } from '@/core/units/quantity';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import {
  ROUTE_VERDICTS,
  selectLongestRuns,
  type VerdictRun,
} from '../../domain/route-analysis';
import { isViewCurrent, type RouteView } from '../../domain/route-view';
import { describeRangeLength } from '../route-texts';
import { ROUTE_VERDICT_STYLES } from '../route-verdict-style';
import { CursorReadout } from './_cursor-readout';
import { MarginChart } from './_margin-chart';

const NO_QUANTITY = { figure: '–', unit: '' };

interface RouteSummaryProps {
  readonly view: RouteView;
  readonly onMoveCursor: (distanceM: number) => void;
  readonly onSelectGap: (gap: VerdictRun) => void;
}

/** The shares and the chart. Before the first result they are empty, so that the sheet does not jump. */
export function RouteSummary({
  view,
  onMoveCursor,
  onSelectGap,
}: RouteSummaryProps) {
  const { analysis } = view;
  if (!analysis && view.refusal) return null;

  // Four figures fit a narrow window, so the unknown share replaces the longest gap.
  const hasUnknown = Boolean(analysis?.percents.unknown);
  const verdicts = ROUTE_VERDICTS.filter(
    (verdict) => verdict !== 'unknown' || hasUnknown
  );

  return (
    <View style={[styles.summary, !isViewCurrent(view) && styles.stale]}>
      <View style={styles.stats}>
        {verdicts.map((verdict) => (
          <Stat
            key={verdict}
            label={t(`routeVerdict.${verdict}`)}
            quantity={
              analysis
                ? { figure: String(analysis.percents[verdict]), unit: '%' }
                : NO_QUANTITY
            }
            color={
              analysis?.percents[verdict]
                ? ROUTE_VERDICT_STYLES[verdict].text
                : 'textSecondary'
            }
          />
        ))}
        {!hasUnknown && <LongestGap view={view} onSelectGap={onSelectGap} />}
      </View>
      <Section>
        <View>
          <CursorReadout view={view} />
          <MarginChart view={view} onMoveCursor={onMoveCursor} />
        </View>
      </Section>
    </View>
  );
}

function LongestGap({
  view: { analysis },
  onSelectGap,
}: Omit<RouteSummaryProps, 'onMoveCursor'>) {
  const system = useLengthSystem();
  const [gap] = selectLongestRuns(analysis?.gaps ?? [], 1);
  const label = t('routeLongestGap');
  if (!gap) {
    const quantity = analysis
      ? { figure: t('routeNoGap'), unit: '' }
      : NO_QUANTITY;
    return <Stat label={label} quantity={quantity} color="textSecondary" />;
  }

  const length = describeRangeLength(gap, system);
  return (
    <Touchable
      aria-label={t('routeShowLongestGap', { length: formatQuantity(length) })}
      onPress={() => onSelectGap(gap)}
    >
      <Stat label={label} quantity={length} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  stale: { opacity: opacities.stale },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
});
