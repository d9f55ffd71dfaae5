import type {
  Haptics,
  KeyValueStorage,
  NetworkMonitor,
  Sharing,
} from '@/core/services/app-services';
import {
  createNumberFormat,
  type NumberFormat,
} from '@/core/units/number-format';

export const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
};

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** Text goes to the clipboard, and a file is downloaded. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ name, mimeType, content }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};

export const silentHaptics: Haptics = {
  playImpact() {},
  playNotification() {},
};

export function getBrowserNumberFormat(): NumberFormat {
  const parts = new Intl.NumberFormat().formatToParts(1_000_000.5);
  const findPart = (type: string) =>
    parts.find((part) => part.type === type)?.value;
  return createNumberFormat(findPart('decimal'), findPart('group'));
}
