import { View } from 'react-native';

import { isRetryable } from '@/core/errors/failure';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { createThemedStyles } from '@/core/theme/use-theme';

import { LinkWarnings } from '../components/link-warnings';
import { useLink } from '../link-store';
import { useIsLinkStale } from '../use-open-link';
import { LinkDirections } from './_link-directions';
import { LinkEnds } from './_link-ends';
import { ChanceSource, LinkStats } from './_link-stats';
import { PathLine } from './_path-line';
import { ProfilePreview } from './_profile-preview';
import { useLinkLayout } from './_use-link-layout';

export function LinkSummary() {
  const styles = useStyles();
  const result = useLink((state) => state.result);
  const request = useLink((state) => state.request);
  const isStale = useIsLinkStale();
  const layout = useLinkLayout();

  if (!result) {
    if (request.status === 'loading') return <SummarySkeleton />;
    // The server refused these values, so the way on is to edit an end.
    const isRefused =
      request.status === 'failed' && !isRetryable(request.failure);
    return isRefused ? <LinkEnds /> : null;
  }

  return (
    <View style={[styles.summary, isStale && styles.stale]}>
      <PathLine result={result} hasProfileButton={!layout.isPreviewInSummary} />
      <LinkStats result={result} />
      {!layout.isShortWindow && <ChanceSource result={result} />}
      <LinkWarnings result={result} endIndex={layout.summaryWarningCount} />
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
