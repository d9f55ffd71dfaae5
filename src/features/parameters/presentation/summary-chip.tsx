import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { compactFontScale, sizes, spacing } from '@/core/theme/tokens';
import { useSettings } from '@/features/app-settings/presentation/settings-store';
import { shortenName } from '@/features/project/domain/names';
import {
  findActiveSite,
  getActiveSetup,
  getPropagation,
  listSiteNames,
} from '@/features/project/domain/project';
import { useProject } from '@/features/project/presentation/project-store';

import { summarizeRadio } from './radio-summary';

const MAX_NAME_LENGTH = 30;
const MEAN_CHARACTER_WIDTH = 6.1;

/** The transmitter's name, if it has one, and its main values. Nothing is truncated but a long name. */
export function SummaryChip({ onPress }: { readonly onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  const project = useProject((state) => state.project);
  const setup = getActiveSetup(project);
  const settings = useSettings((state) => state.settings);
  const parts = summarizeRadio(
    setup.station,
    getPropagation(project, setup),
    settings
  );
  const siteName = findActiveSite(project)?.name;
  const [lead, ...details] = siteName
    ? [shortenName(siteName, listSiteNames(project), MAX_NAME_LENGTH), ...parts]
    : parts;
  const detailText = details.join(' · ');
  // A wrapped text would stretch the chip across the window, and break among the values.
  const hasNameLine =
    !!siteName &&
    `${lead} · ${detailText}`.length * MEAN_CHARACTER_WIDTH * fontScale >
      width - 4 * spacing.md;

  return (
    <Touchable
      aria-label={t('summaryLabel', {
        summary: (siteName ? [siteName, ...parts] : parts).join(', '),
      })}
      onPress={onPress}
      style={styles.target}
    >
      <FloatingPanel style={styles.chip}>
        <AppText variant="label" maxFontSizeMultiplier={compactFontScale}>
          <AppText
            variant="labelStrong"
            maxFontSizeMultiplier={compactFontScale}
          >
            {lead}
          </AppText>
          {(hasNameLine ? '\n' : ' · ') + detailText}
        </AppText>
      </FloatingPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
