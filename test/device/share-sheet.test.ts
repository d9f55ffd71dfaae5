import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemSharing } from '@/device/sharing';
import { createFileName } from '@/features/sharing/domain/file-name';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The paths that `java.net.URI` accepts. Android's file module passes every URI to it (JavaFile.kt). */
const JAVA_FILE_URI = /^file:\/\/(?:[\w\-!.~'()*,;:$&+=/@]|%[\dA-F]{2})+$/;
const KML_FILE = {
  name: 'link.kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  typeIdentifier: 'com.google.earth.kml',
  content: '<kml/>',
};

function getSharedUri() {
  return shareAsync.mock.lastCall[0];
}

beforeEach(() => {
  shareAsync.mockReset().mockImplementation(async (uri) => {
    if (!JAVA_FILE_URI.test(uri))
      throw new Error(`Illegal character in path: ${uri}`);
  });
});

it('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await systemSharing.shareText('LINK CLOSES');

  expect(share).toHaveBeenCalledWith({ message: 'LINK CLOSES' });
});

it('shares a file with its types', async () => {
  await systemSharing.shareFile(KML_FILE);

  expect(shareAsync.mock.lastCall[1]).toEqual({
    mimeType: KML_FILE.mimeType,
    UTI: 'com.google.earth.kml',
  });
});

it.each([
  'Mestas [backup]',
  'A^B {2} `x`',
  "O'Neil & Sons; 50+",
  'Москва 東京 📡',
])('shares the file of the site %p under its name', async (siteName) => {
  await systemSharing.shareFile({
    ...KML_FILE,
    name: createFileName(siteName, 'kml'),
  });

  expect(decodeURIComponent(getSharedUri().split('/').at(-1))).toBe(
    `${siteName}.kml`
  );
});

it('replaces an earlier file of the same name', async () => {
  await systemSharing.shareFile({ ...KML_FILE, content: '<kml>old</kml>' });

  await systemSharing.shareFile(KML_FILE);

  expect(await new File(getSharedUri()).text()).toBe('<kml/>');
});
