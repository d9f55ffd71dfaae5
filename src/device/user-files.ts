import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';

import {
  isFileUrl,
  type UserFile,
  type UserFiles,
} from '@/core/services/user-files';

/** iOS copies a file that another app opens into this directory, and never removes the copy. */
const IOS_INBOX_PATH = /^file:.*\/Application\/[^/]+\/Documents\/Inbox\//;

function createUserFile(uri: string, name: string | null): UserFile {
  return {
    name,
    async readBytes(maxSizeBytes) {
      const file = new File(uri);
      try {
        if (file.size > maxSizeBytes) return null;
        const bytes = await file.bytes();
        // An Android document provider may report no size.
        return bytes.length > maxSizeBytes ? null : bytes;
      } finally {
        if (IOS_INBOX_PATH.test(uri)) file.delete();
      }
    },
  };
}

/** A content: URI may end in a row ID such as "msf:1042", which is not a name. */
function findFileName(uri: string): string | null {
  const name = Paths.basename(uri).replace(/^\w+:/, '');
  return /\.[a-z]+$/i.test(name) ? name : null;
}

export const systemFiles: UserFiles = {
  async pickFile() {
    // No type filter: Android gives GPX, GeoJSON and antenna files no reliable MIME type.
    // No copy: Android would make it on the main thread, before the size is checked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    return asset ? createUserFile(asset.uri, asset.name) : null;
  },

  subscribeToOpenedFiles(listener) {
    function reportUrl(url: string | null) {
      if (url === null || !isFileUrl(url)) return;
      // Android can mount the app again in the same process, which would repeat the URL.
      Linking.clearInitialURL();
      listener(createUserFile(url, findFileName(url)));
    }

    reportUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) =>
      reportUrl(url)
    );
    return () => subscription.remove();
  },
};
