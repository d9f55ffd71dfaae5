import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ButtonGroup } from '@/core/components/button-group';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { opacities, spacing } from '@/core/theme/tokens';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { LINK_ENDS } from '../../domain/path-analysis';
import { LinkWarnings } from '../components/link-warnings';
import { ValueRow } from '../components/value-row';
import { useLink } from '../link-store';
import { getEndLabel, listAimingValues } from '../link-texts';
import { useIsLinkStale, useOpenLink } from '../use-open-link';
import { AvailabilitySection } from './_availability-section';
import { BudgetTable } from './_budget-table';
import { LinkDirections } from './_link-directions';
import { LinkEnds } from './_link-ends';
import { ChanceSource } from './_link-stats';
import { ProfilePreview } from './_profile-preview';
import { useLinkLayout } from './_use-link-layout';

interface LinkDetailsProps {
  readonly result: LinkResult;
  readonly actions: ReactNode;
}

export function LinkDetails({ result, actions }: LinkDetailsProps) {
  const system = useLengthSystem();
  const link = useOpenLink();
  const swapEnds = useLink((state) => state.swapEnds);
  const layout = useLinkLayout();
  const staleStyle = useIsLinkStale() && styles.stale;
  if (!link) return null;

  return (
    <View style={styles.column}>
      <LinkWarnings result={result} startIndex={layout.summaryWarningCount} />
      {layout.isShortWindow && <ChanceSource result={result} />}
      {layout.hasTalkBack && !layout.areDirectionsInSummary && (
        <View style={staleStyle}>
          <LinkDirections result={result} />
        </View>
      )}
      {!layout.isPreviewInSummary && (
        <View style={staleStyle}>
          <ProfilePreview result={result} />
        </View>
      )}
      <LinkEnds />
      {!layout.hasTalkBack && (
        <AppText variant="caption" color="textSecondary">
          {t('talkBackHint', { name: getEndLabel(link.receiver) })}
        </AppText>
      )}
      <ButtonGroup>
        {actions}
        {layout.hasTalkBack && (
          <Button
            icon="swap"
            appearance="neutral"
            label={t('swapEnds')}
            onPress={swapEnds}
          />
        )}
      </ButtonGroup>
      <View style={[styles.sections, staleStyle]}>
        <AvailabilitySection result={result} />
        <BudgetTable result={result} />
        {LINK_ENDS.map((end) => (
          <Section key={end} title={getEndLabel(link[end])}>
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
  column: { gap: spacing.sm },
  sections: { gap: spacing.lg, marginTop: spacing.xs },
  stale: { opacity: opacities.stale },
});
