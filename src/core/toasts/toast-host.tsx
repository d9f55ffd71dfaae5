import { useFocusEffect } from 'expo-router';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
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
    readonly hide: () => void;
    readonly show: (options: { props: Toast; visibilityTime: number }) => void;
  };
}

// The package ships TypeScript source that fails a strict check, which `import` would run on it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const toastify: ToastifyModule = require('toastify-react-native');
const ToastManager = toastify.default;

/** By default a toast stays below the search bar and the page header, whose buttons remain usable. */
const TOP_BAR_HEIGHT = sizes.searchBar + 2 * spacing.sm;

const RENDERERS = {
  default: ({ props, hide }: RendererProps) => (
    <ToastCard toast={props} onDismiss={hide} />
  ),
};

/** toastify shows one toast for the whole process, and does not say which. */
let lastToast: Toast | undefined;

export function hideRequestFailureToast(): void {
  if (lastToast?.isRequestFailure) toastify.Toast.hide();
}

/** Replaces the visible toast. {@link ToastHost} must be mounted. */
export function showToast(toast: Toast): void {
  const text = translateMessage(toast.message);
  const minDurationMs = toast.action
    ? durationsMs.actionToast
    : durationsMs.toast;
  lastToast = toast;
  toastify.Toast.show({
    props: toast,
    visibilityTime: Math.max(
      minDurationMs,
      text.length * durationsMs.readingPerCharacter
    ),
  });
  AccessibilityInfo.announceForAccessibility(text);
}

const SetToastTopContext = createContext<(top: number | null) => void>(
  () => {}
);

/** While the caller's route is focused, toasts appear `top` points from the window's top edge. Null is the default. */
export function useToastTop(top: number | null): void {
  const setToastTop = use(SetToastTopContext);
  useFocusEffect(
    useCallback(() => {
      setToastTop(top);
      return () => setToastTop(null);
    }, [setToastTop, top])
  );
}

/** Shows toasts above `children`. */
export function ToastHost({ children }: { readonly children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState<number | null>(null);
  return (
    <SetToastTopContext value={setTop}>
      {children}
      <ToastManager
        config={RENDERERS}
        // A modal toast would block touches on the screen beneath it.
        useModal={false}
        showProgressBar={false}
        topOffset={top ?? insets.top + TOP_BAR_HEIGHT}
      />
    </SetToastTopContext>
  );
}
