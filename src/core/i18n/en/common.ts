export const commonTexts = {
  appName: 'Ridgelink',
  back: 'Back',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  retry: 'Retry',
  undo: 'Undo',
  stale: 'Stale',
  transmitter: 'Transmitter',
  receiver: 'Receiver',
  estimatesNote:
    'Results are planning estimates, not guarantees. Confirm a link in the field before you rely on it.',
  saveFailed:
    'Your changes could not be saved on this device. Free some storage, then retry.',
} as const;
