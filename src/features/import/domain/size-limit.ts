import type { Message } from '@/core/i18n/translate';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_FILE_SIZE_MB,
} from '@/features/sharing/domain/file-size';

/** One limit for all formats, since the size is checked before the content is known. */
export const MAX_IMPORT_SIZE_BYTES = MAX_FILE_SIZE_BYTES;

export const TOO_LARGE_MESSAGE: Message = {
  key: 'importTooLarge',
  values: { limit: MAX_FILE_SIZE_MB },
};

export const TOO_LARGE_UNZIPPED_MESSAGE: Message = {
  ...TOO_LARGE_MESSAGE,
  key: 'importTooLargeUnzipped',
};
