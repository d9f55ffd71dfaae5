export const commonTexts = {
  appName: 'Ridgelink',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Retry',
  undo: 'Undo',
  stale: 'Stale',
  transmitter: 'Transmitter',
  receiver: 'Receiver',
  estimatesNote:
    'Results are planning estimates, not guarantees. Confirm a link in the field before you rely on it.',
  saveBlockedByNewerData:
    'This change is not saved, because a newer version of Ridgelink stored your data. Update the app.',
  saveFailed:
    'Your changes could not be saved on this device. Free some storage, then retry.',
} as const;
