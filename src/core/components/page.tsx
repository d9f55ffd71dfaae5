import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/translate';
import { compactFontScale, sizes, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import { useBottomToasts } from '../toasts/toast-placement';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { KeyboardScrollView } from './keyboard-scroll-view';

/** A route that was opened by a link has no history, so it returns to the map. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface PageProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A scrolling screen under a title and a back button. */
export function Page({ title, children }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBottomToasts(true);
  return (
    <View
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.column, styles.header]}>
        <IconButton
          icon="back"
          background="control"
          label={t('back')}
          onPress={navigateBack}
        />
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={compactFontScale}
        >
          {title}
        </AppText>
      </View>
      <KeyboardScrollView
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {children}
      </KeyboardScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
}));
