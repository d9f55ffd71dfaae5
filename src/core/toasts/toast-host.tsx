import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useEffect,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { translateMessage } from '../i18n/translate';
import { durationsMs } from '../theme/tokens';
import { ToastCard } from './_toast-card';
import type { Toast } from './toast';
import { useToastPlacement } from './toast-placement';

export { useToastTop } from './toast-placement';

interface RendererProps {
  readonly props: Toast;
}

interface ToastifyModule {
  readonly default: ComponentType<{
    readonly config: Record<'default', (props: RendererProps) => ReactElement>;
    readonly useModal: boolean;
    readonly showProgressBar: boolean;
    readonly topOffset: number;
    readonly bottomOffset: number;
  }>;
  readonly Toast: {
    readonly hide: () => void;
    readonly show: (options: {
      props: Toast;
      position: 'top' | 'bottom';
      autoHide: boolean;
      visibilityTime: number;
    }) => void;
  };
}

// The package ships TypeScript source that fails a strict check, which `import` would run on it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const toastify: ToastifyModule = require('toastify-react-native');
const ToastManager = toastify.default;

const RENDERERS = {
  default: ({ props }: RendererProps) => (
    <ToastCard toast={props} onDismiss={hideToast} />
  ),
};

/**
 * The visible toast. It and its timer are kept here, because toastify loses the first timer when
 * two toasts are shown in one render, and that timer then hides the second.
 */
const useVisibleToast = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  // A copy, so that showing the same toast again restarts its timer.
  useVisibleToast.setState({ toast: { ...toast } });
}

function hideToast(): void {
  useVisibleToast.setState({ toast: null });
}

/** Hides the visible toast if it has this `cause`. */
export function withdrawToast(cause: string): void {
  if (useVisibleToast.getState().toast?.cause === cause) hideToast();
}

export function hideRequestFailureToast(): void {
  withdrawToast('outage');
  withdrawToast('requestFailure');
}

function computeDurationMs(toast: Toast): number {
  return Math.max(
    toast.action ? durationsMs.actionToast : durationsMs.toast,
    translateMessage(toast.message).length * durationsMs.readingPerCharacter
  );
}

/** Shows toasts above `children`. */
export function ToastHost({ children }: { readonly children: ReactNode }) {
  const { toast } = useVisibleToast();
  const { position, topOffset, bottomOffset } = useToastPlacement();

  useEffect(() => {
    if (!toast) return toastify.Toast.hide();
    const visibilityTime = computeDurationMs(toast);
    toastify.Toast.show({
      props: toast,
      position,
      autoHide: false,
      visibilityTime,
    });
  }, [toast, position]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(translateMessage(toast.message));
    const timeout = setTimeout(hideToast, computeDurationMs(toast));
    return () => clearTimeout(timeout);
  }, [toast]);

  useEffect(() => hideToast, []);

  return (
    <>
      {children}
      <ToastManager
        config={RENDERERS}
        // A modal toast would block touches on the screen beneath it.
        useModal={false}
        showProgressBar={false}
        topOffset={topOffset}
        bottomOffset={bottomOffset}
      />
    </>
  );
}
