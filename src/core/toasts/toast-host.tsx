import type { ComponentType, ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateMessage } from '../i18n/translate';
import { durationsMs, sizes, spacing } from '../theme/tokens';
import { ToastCard } from './_toast-card';
import type { Toast } from './toast';

interface RendererProps {
  readonly props: Toast;
  readonly hide: () => void;
}

interface ToastifyModule {
  readonly default: ComponentType<{
    readonly config: Record<'default', (props: RendererProps) => ReactElement>;
    readonly useModal: boolean;
    readonly showProgressBar: boolean;
    readonly topOffset: number;
  }>;
  readonly Toast: {
    readonly show: (options: { props: Toast; visibilityTime: number }) => void;
  };
}

// The package ships TypeScript source that fails a strict check, which `import` would run on it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const toastify: ToastifyModule = require('toastify-react-native');
const ToastManager = toastify.default;

/** A toast stays below the search bar and the page header, whose buttons remain usable. */
const TOP_BAR_HEIGHT = sizes.searchBar + 2 * spacing.sm;

const RENDERERS = {
  default: ({ props, hide }: RendererProps) => (
    <ToastCard toast={props} onDismiss={hide} />
  ),
};

/** Replaces the visible toast. {@link ToastHost} must be mounted. */
export function showToast(toast: Toast): void {
  const text = translateMessage(toast.message);
  const minDurationMs = toast.action
    ? durationsMs.actionToast
    : durationsMs.toast;
  toastify.Toast.show({
    props: toast,
    visibilityTime: Math.max(
      minDurationMs,
      text.length * durationsMs.readingPerCharacter
    ),
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    // A modal toast would block touches on the screen beneath it.
    <ToastManager
      config={RENDERERS}
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + TOP_BAR_HEIGHT}
    />
  );
}
