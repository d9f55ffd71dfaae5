import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { createUndoToast } from '@/core/toasts/toast';
import { showToast } from '@/core/toasts/toast-host';
import {
  useLengthSystem,
  usePreferencesApi,
} from '@/features/preferences/presentation/preferences-store';

import type { LinkResult } from '../../domain/link-result';
import { LINK_ENDS } from '../../domain/path-analysis';
import { ValueRow } from '../components/value-row';
import { useIsLinkStale, useLinkApi } from '../link-store';
import { listAimingValues } from '../link-texts';
import { BudgetTable } from './_budget-table';

interface LinkDetailsProps {
  readonly result: LinkResult;
  readonly actions: ReactNode;
}

export function LinkDetails({ result, actions }: LinkDetailsProps) {
  const system = useLengthSystem();
  const link = useLinkApi();
  const preferences = usePreferencesApi();
  const isStale = useIsLinkStale();

  function swapEnds() {
    const { transmitterPosition, radio, updatePreferences } =
      preferences.getState();
    const linkSnapshot = link.getState();
    showToast(
      createUndoToast({ key: 'endsSwapped' }, () => {
        updatePreferences({ transmitterPosition, radio });
        linkSnapshot.restoreLink(linkSnapshot);
      })
    );
    linkSnapshot.swapEnds();
  }

  return (
    <View style={styles.column}>
      <ButtonGroup style={styles.actions}>
        <Button
          icon="swap"
          appearance="neutral"
          label={t('swapEnds')}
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
