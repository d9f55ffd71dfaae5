import type { Message } from '@/core/i18n/translate';

const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1_000_000;

export const TOO_LARGE_MESSAGE: Message = {
  key: 'importTooLarge',
  values: { limit: MAX_IMPORT_SIZE_MB },
};

export const TOO_LARGE_UNZIPPED_MESSAGE: Message = {
  ...TOO_LARGE_MESSAGE,
  key: 'importTooLargeUnzipped',
};
