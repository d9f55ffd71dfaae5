import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { canTransmit } from '@/features/project/domain/parameters';

import type { LinkResult } from '../../domain/link-result';
import { LINK_ENDS } from '../../domain/path-analysis';
import { ValueRow } from '../components/value-row';
import { useLink } from '../link-store';
import { listAimingValues } from '../link-texts';
import { useIsLinkStale } from '../use-open-link';
import { BudgetTable } from './_budget-table';

interface LinkDetailsProps {
  readonly result: LinkResult;
  readonly actions: ReactNode;
}

export function LinkDetails({ result, actions }: LinkDetailsProps) {
  const system = useLengthSystem();
  const swapEnds = useLink((state) => state.swapEnds);
  const isStale = useIsLinkStale();

  return (
    <View style={styles.column}>
      <ButtonGroup style={styles.actions}>
        <Button
          icon="swap"
          appearance="neutral"
          label={t('swapEnds')}
          isDisabled={!canTransmit(result.plan.receiver)}
          onPress={swapEnds}
        />
        {actions}
      </ButtonGroup>
      <View style={[styles.column, isStale && styles.stale]}>
        <BudgetTable result={result} />
        {LINK_ENDS.map((end) => (
          <Section key={end} title={t(end)}>
            {listAimingValues(result, end, system).map((value) => (
              <ValueRow key={value.label} {...value} />
            ))}
          </Section>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  stale: { opacity: opacities.stale },
  actions: {
    marginBottom: -spacing.xs,
  },
});
