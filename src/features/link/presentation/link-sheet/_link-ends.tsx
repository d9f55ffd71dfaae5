import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { formatAntennaHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { usePanels } from '@/features/panels/presentation/panel-store';

import type { ResolvedEnd } from '../../domain/link-selection';
import { LINK_ENDS } from '../../domain/path-analysis';
import { getEndLabel } from '../link-texts';
import { useOpenLink } from '../use-open-link';

/** Both ends by name. A tap edits one. */
export function LinkEnds() {
  const styles = useStyles();
  const link = useOpenLink();
  if (!link) return null;
  return (
    <View style={styles.ends}>
      {LINK_ENDS.map((end) => (
        <EndCard key={end} end={link[end]} />
      ))}
    </View>
  );
}

function EndCard({ end }: { readonly end: ResolvedEnd }) {
  const styles = useStyles();
  const system = useLengthSystem();
  const openPanel = usePanels((state) => state.openPanel);
  const { site, isMobile, station } = end;
  const name = getEndLabel(end);
  return (
    <Touchable
      aria-label={t('editEnd', { name })}
      onPress={() =>
        openPanel({ type: 'parameters', end: { siteId: site.id, isMobile } })
      }
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText variant="detailStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatAntennaHeight(station, system)} · ${t(`surroundingsOption.${station.surroundings}`)}`}
        </AppText>
      </View>
      <Icon name="rename" color="accent" size="small" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // With long names or large text, each card takes a line.
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
