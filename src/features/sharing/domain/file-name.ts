import { t } from '@/core/i18n/translate';

import { removeNonTextCharacters } from './plain-text';

/** Well below the 255 bytes of most file systems, which leaves room for a suffix such as " (2)". */
const MAX_STEM_BYTE_COUNT = 120;

/** Reserved on Windows or Android, or with a meaning in the `file:` URI that is shared. */
const RESERVED_CHARACTERS = /[<>:"/\\|?*%#]/g;
/** Bidirectional formatting characters, which can disguise the extension. */
const BIDIRECTIONAL_CONTROLS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Windows reserves these names, whatever follows the first dot. */
const DEVICE_NAME = /^(?:con|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i;

/** A visible file name without a directory part that iOS, Android and Windows accept. `extension` has no dot. */
export function createFileName(name: string, extension: string): string {
  const readableName = removeNonTextCharacters(name)
    .normalize('NFC')
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\.+/g, '.')
    .replace(/^[. ]+/, '');
  const stem = truncateUtf8(readableName, MAX_STEM_BYTE_COUNT)
    .replace(/[. ]+$/, '')
    .replace(DEVICE_NAME, '$&_');
  return `${stem || t('appName')}.${extension}`;
}

/** The longest prefix of whole code points that fits `maxByteCount`. */
function truncateUtf8(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  for (const character of text) {
    if (encoder.encode(prefix + character).length > maxByteCount) break;
    prefix += character;
  }
  return prefix;
}
