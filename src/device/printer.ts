import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '@/core/services/printer';

import { createCacheUri } from './sharing';

export const systemPrinter: Printer = {
  async sharePdf(fileName, { html, widthPt, heightPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
    });
    // expo-print names its file by a UUID, which the recipient would see.
    const file = new File(createCacheUri(fileName));
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
