import { View } from 'react-native';

import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import { listBudgetRows } from '../../domain/budget-rows';
import type { LinkResult } from '../../domain/link-result';
import { ValueRow } from '../components/value-row';
import { describeBudgetRow, describeBudgetTotals } from '../link-texts';

export function BudgetTable({ result }: { readonly result: LinkResult }) {
  const styles = useStyles();
  const rows = listBudgetRows(result);
  const { received, sensitivity } = describeBudgetTotals(result);
  const largestLossDb = Math.max(1, ...rows.map((row) => -row.db));

  return (
    <Section title={t('linkBudget')}>
      {rows.map((row, index) => (
        <View key={index}>
          <ValueRow {...describeBudgetRow(row)} />
          {row.kind === 'path' && row.db < 0 && (
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(-row.db / largestLossDb) * 100}%` },
                ]}
              />
            </View>
          )}
        </View>
      ))}
      <ValueRow isTotal {...received} />
      <ValueRow {...sensitivity} />
    </Section>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    marginTop: -spacing.xs - spacing.xxs,
    marginBottom: spacing.md,
    marginHorizontal: spacing.lg,
  },
  bar: {
    height: sizes.lossBarHeight,
    minWidth: sizes.lossBarHeight,
    borderRadius: radii.full,
    backgroundColor: palette.handle,
  },
}));
