import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/core/services/app-services';

/** `Paths.join` leaves these characters unescaped, and Android's `URI.create` throws on them. */
export function createCacheUri(fileName: string): string {
  return Paths.join(Paths.cache, fileName).replace(
    /[[\]^|]/g,
    encodeURIComponent
  );
}

export const systemSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, typeIdentifier, content }) {
    // The file stays in the cache: on Android, the receiving app may read it after this resolves.
    const file = new File(createCacheUri(name));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: typeIdentifier });
  },
};
