import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../components/app-text';
import { Icon } from '../components/icon';
import { IconButton } from '../components/icon-button';
import { Touchable } from '../components/touchable';
import { t, translateMessage } from '../i18n/translate';
import { shadows } from '../theme/palettes';
import {
  compactFontScale,
  durationsMs,
  radii,
  sizes,
  spacing,
} from '../theme/tokens';
import { createThemedStyles } from '../theme/use-theme';
import type { Toast } from './toast';

const MAX_LINE_COUNT = 12;

interface ToastCardProps {
  readonly toast: Toast;
  readonly onDismiss: () => void;
}

export function ToastCard({ toast, onDismiss }: ToastCardProps) {
  const styles = useStyles();
  // Beside an action, the icon would cost a narrow toast another line.
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const isIconShown = !(isNarrow && toast.action);

  function runAction() {
    onDismiss();
    toast.action?.run();
  }

  // toastify makes a toast one element for VoiceOver, whose activation taps the message.
  async function handleMessagePress() {
    const isVoiceOverOn =
      Platform.OS === 'ios' &&
      (await AccessibilityInfo.isScreenReaderEnabled());
    if (isVoiceOverOn) runAction();
    else onDismiss();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.fade)}
      style={styles.frame}
      testID="toast"
    >
      <Touchable onPress={handleMessagePress} style={styles.content}>
        {isIconShown && (
          <Icon
            name={toast.tone === 'error' ? 'alert' : 'checkCircle'}
            color="onInverse"
          />
        )}
        <AppText
          variant="detail"
          color="onInverse"
          numberOfLines={MAX_LINE_COUNT}
          maxFontSizeMultiplier={compactFontScale}
          style={styles.message}
        >
          {translateMessage(toast.message)}
        </AppText>
      </Touchable>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText
            variant="detailStrong"
            color="inverseAccent"
            maxFontSizeMultiplier={compactFontScale}
          >
            {t(toast.action.labelKey)}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        color="onInverse"
        label={t('dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '94%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.searchBar,
    borderRadius: radii.card,
    backgroundColor: palette.inverse,
    boxShadow: shadows.panel,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    // On a short window, two lines must end above the banner under the search bar.
    paddingVertical: spacing.xs + spacing.xxs,
  },
  message: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
}));
