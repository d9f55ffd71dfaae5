import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { InlineMessage } from '@/core/components/inline-message';
import { Stat } from '@/core/components/stat';
import { t } from '@/core/i18n/translate';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { describeDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { useLink } from '../link-store';
import { describeBlockage, describeLevel, describeMargin } from '../link-texts';
import { useIsLinkStale } from '../use-open-link';
import { VERDICT_STYLES } from '../verdict-style';
import { ProfilePreview } from './_profile-preview';

export function LinkSummary() {
  const styles = useStyles();
  const system = useLengthSystem();
  const result = useLink((state) => state.result);
  const status = useLink((state) => state.request.status);
  const isStale = useIsLinkStale();

  if (!result) return status === 'loading' ? <SummarySkeleton /> : null;

  const blockage = describeBlockage(result, system);
  return (
    <View style={[styles.summary, isStale && styles.stale]}>
      <AppText variant="detail">
        {status === 'failed' && `${t('previousResult')}: `}
        <AppText variant="detailStrong">
          {t(`pathClass.${result.pathClass}`)}
        </AppText>
        {blockage && (
          <AppText
            variant="detail"
            color="textSecondary"
          >{` · ${blockage}`}</AppText>
        )}
      </AppText>
      <View style={styles.stats}>
        <Stat
          label={t('margin')}
          quantity={describeMargin(result)}
          color={VERDICT_STYLES[result.verdict].text}
        />
        <Stat label={t('received')} quantity={describeLevel(result.rxDbm)} />
        <Stat
          label={t('distance')}
          quantity={describeDistance(result.analysis.distanceM, system)}
        />
      </View>
      {listResultWarnings(result).map((warning) => (
        <InlineMessage key={warning} tone="warning" text={warning} />
      ))}
      {status !== 'failed' && <ProfilePreview result={result} />}
    </View>
  );
}

/** A placeholder with the summary's height, so that the sheet does not resize when the result arrives. */
function SummarySkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={[styles.placeholder, styles.pathPlaceholder]} />
      <View style={styles.stats}>
        {['margin', 'received', 'distance'].map((name) => (
          <View
            key={name}
            style={[styles.placeholder, styles.statPlaceholder]}
          />
        ))}
      </View>
      <View style={[styles.placeholder, styles.previewPlaceholder]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: { gap: spacing.sm + spacing.xxs },
  stale: { opacity: opacities.stale },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  placeholder: { borderRadius: radii.field, backgroundColor: palette.control },
  pathPlaceholder: { width: '60%', height: spacing.lg + spacing.xs },
  statPlaceholder: { flex: 1, height: sizes.touchTarget },
  previewPlaceholder: {
    height: sizes.profilePreviewHeight,
    borderRadius: radii.card,
  },
}));
