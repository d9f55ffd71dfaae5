import { useEffect } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { StaleTag } from '@/core/components/stale-tag';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-theme';

import { VerdictBadge } from '../components/verdict-badge';
import { useLink } from '../link-store';
import { useIsLinkStale } from '../use-open-link';

interface LinkHeaderProps {
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  readonly onClose: () => void;
}

export function LinkHeader({ isExpanded, onToggle, onClose }: LinkHeaderProps) {
  const palette = usePalette();
  const result = useLink((state) => state.result);
  const isLoading = useLink((state) => state.request.status === 'loading');
  const isStale = useIsLinkStale();

  useEffect(() => {
    if (result)
      AccessibilityInfo.announceForAccessibility(
        t(`verdict.${result.verdict}`)
      );
  }, [result]);

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        {result ? (
          <VerdictBadge verdict={result.verdict} isStale={isStale} />
        ) : (
          <AppText variant="heading">
            {t(isLoading ? 'linkLoading' : 'linkFailedTitle')}
          </AppText>
        )}
        {isStale && <StaleTag />}
      </View>
      {isLoading ? (
        <ActivityIndicator
          aria-label={t('linkLoading')}
          color={palette.textSecondary}
          style={styles.spinner}
        />
      ) : (
        result && (
          <IconButton
            icon={isExpanded ? 'chevronDown' : 'chevronUp'}
            background="control"
            label={t(isExpanded ? 'linkHideDetails' : 'linkShowDetails')}
            onPress={onToggle}
          />
        )
      )}
      <IconButton
        icon="close"
        background="control"
        label={t('linkClose')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spinner: { padding: spacing.md },
});
