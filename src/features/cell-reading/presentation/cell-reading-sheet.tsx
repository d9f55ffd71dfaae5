import {
  classifyMargin,
  computeDistanceM,
  type GeoPoint,
} from '@ridgelink/protocol';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Section } from '@/core/components/section';
import { StaleTag } from '@/core/components/stale-tag';
import { Stat } from '@/core/components/stat';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { formatDate } from '@/core/units/format-date';
import {
  formatNumber,
  formatPosition,
  formatSigned,
} from '@/core/units/format-number';
import { describeDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { useCoverageScene } from '@/features/coverage/presentation/coverage-scene';
import { VERDICT_STYLES } from '@/features/link/presentation/verdict-style';
import { FittedPanelSheet } from '@/features/panels/presentation/fitted-panel-sheet';
import { usePanels } from '@/features/panels/presentation/panel-store';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import type { CellReading } from '../domain/read-cells';
import { useReadCells } from './use-read-cells';

interface CellReadingSheetProps {
  readonly position: GeoPoint;
  readonly onClose: () => void;
}

/** The heat map's value at a tapped position, for when no server can budget the link. */
export function CellReadingSheet({ position, onClose }: CellReadingSheetProps) {
  const [reading] = useReadCells()(position);
  const showSubject = usePanels((state) => state.showSubject);
  const sheetHeight = usePanels((state) => state.sheetHeight);
  // The sheet may cover the tapped position.
  useEffect(
    () => showSubject({ type: 'point', position }),
    [position, sheetHeight, showSubject]
  );

  return (
    <FittedPanelSheet
      title={t('cellReadingTitle')}
      subtitle={formatPosition(position)}
      onClose={onClose}
    >
      <Section footer={t('cellReadingNote')}>
        <View style={styles.card}>
          {reading ? (
            <ReadingFigures reading={reading} position={position} />
          ) : (
            <AppText>{t('cellReadingEmpty')}</AppText>
          )}
        </View>
      </Section>
    </FittedPanelSheet>
  );
}

interface ReadingFiguresProps {
  readonly reading: CellReading;
  readonly position: GeoPoint;
}

function ReadingFigures({ reading, position }: ReadingFiguresProps) {
  const system = useLengthSystem();
  const { sites, sweeps, staleCount } = useCoverageScene();
  const { sweep, rxDbm, marginDb } = reading;
  const { plan, savedAt } = sweep.result;
  const name = getSiteLabel(sites.find(({ id }) => id === sweep.siteId)!);
  const distanceM = computeDistanceM(plan.transmitterPosition, position);
  return (
    <>
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {sweeps.length > 1 ? t('cellReadingBestSite', { name }) : name}
        </AppText>
        {staleCount > 0 && <StaleTag />}
        {staleCount === 0 && savedAt && (
          <AppText variant="label" color="textSecondary">
            {t('resultsSavedOn', { date: formatDate(savedAt) })}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <Stat
          label={t('margin')}
          quantity={{ figure: formatSigned(marginDb, 1), unit: 'dB' }}
          color={VERDICT_STYLES[classifyMargin(marginDb)].text}
        />
        <Stat
          label={t('received')}
          quantity={{ figure: formatNumber(rxDbm, 1), unit: 'dBm' }}
        />
        <Stat
          label={t('distance')}
          quantity={describeDistance(distanceM, system)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
