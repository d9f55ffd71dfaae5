import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { InlineMessage } from '@/core/components/inline-message';
import { t } from '@/core/i18n/translate';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';
import { formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { useLink } from '../link-store';
import { describeBlockage } from '../link-texts';
import { useIsLinkStale } from '../use-open-link';
import { LinkDirections } from './_link-directions';
import { ChanceSource, hasConfidence, LinkStats } from './_link-stats';
import { ProfilePreview } from './_profile-preview';
import { useLinkLayout } from './_use-link-layout';

export function LinkSummary() {
  const styles = useStyles();
  const system = useLengthSystem();
  const result = useLink((state) => state.result);
  const status = useLink((state) => state.request.status);
  const isStale = useIsLinkStale();
  const layout = useLinkLayout();

  if (!result) return status === 'loading' ? <SummarySkeleton /> : null;

  const pathDetails = [
    hasConfidence(result)
      ? formatDistance(result.analysis.distanceM, system)
      : null,
    describeBlockage(result, system),
  ].filter((detail) => detail !== null);
  return (
    <View style={[styles.summary, isStale && styles.stale]}>
      <AppText variant="detail">
        {status === 'failed' && `${t('previousResult')}: `}
        <AppText variant="detailStrong">
          {t(`pathClass.${result.pathClass}`)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {pathDetails.map((detail) => ` · ${detail}`).join('')}
        </AppText>
      </AppText>
      <LinkStats result={result} />
      {!layout.isShortWindow && <ChanceSource result={result} />}
      {listResultWarnings(result).map((warning) => (
        <InlineMessage key={warning} tone="warning" text={warning} />
      ))}
      {layout.isPreviewInSummary && <ProfilePreview result={result} />}
      {layout.areDirectionsInSummary && (
        <LinkDirections result={result} isTalkBackOnly={layout.isShortWindow} />
      )}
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
  summary: { gap: spacing.sm },
  stale: { opacity: opacities.stale },
  stats: { flexDirection: 'row', gap: spacing.md },
  placeholder: { borderRadius: radii.field, backgroundColor: palette.control },
  pathPlaceholder: { width: '60%', height: spacing.lg + spacing.xs },
  statPlaceholder: { flex: 1, height: sizes.touchTarget },
  previewPlaceholder: {
    height: sizes.profilePreviewHeight,
    borderRadius: radii.card,
  },
}));
