import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';

import { redirectSystemPath } from '@/app/+native-intent';
import { systemFiles } from '@/device/user-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const INBOX_URI =
  'file:///private/var/mobile/Containers/Data/Application/1A2B/Documents/Inbox/my%20nodes.csv';

function createFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function receiveFiles(launchUrl) {
  Linking.getLinkingURL.mockReturnValue(launchUrl);
  const files = [];
  systemFiles.subscribeToOpenedFiles((file) => files.push(file));
  return files;
}

describe('the picker', () => {
  async function pickFile(text) {
    const { uri } = createFile('file:///tmp/picked', text);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.csv' }] });
    return systemFiles.pickFile();
  }

  it('gives null when it is dismissed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await systemFiles.pickFile()).toBeNull();
  });

  it('reads a file at the size limit', async () => {
    const file = await pickFile('abc');

    expect([...(await file.readBytes(3))]).toEqual([97, 98, 99]);
  });

  it('does not load a file over the size limit', async () => {
    const file = await pickFile('abcd');
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    expect(await file.readBytes(3)).toBeNull();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('a file that another app opens', () => {
  it.each([
    [INBOX_URI, 'my nodes.csv'],
    [
      'content://com.android.externalstorage.documents/document/primary%3ADownload%2Ftrack.gpx',
      'track.gpx',
    ],
    [
      'content://com.android.providers.downloads.documents/document/msf%3A42',
      null,
    ],
  ])('at %s is named %p', (url, name) => {
    expect(receiveFiles(url)).toMatchObject([{ name }]);
  });

  it('is reported while the app is running', () => {
    const files = receiveFiles(null);

    Linking.addEventListener.mock.lastCall[1]({ url: INBOX_URI });

    expect(files).toHaveLength(1);
  });

  it('is not a link to a route', () => {
    expect(receiveFiles('ridgelink://settings')).toEqual([]);
  });

  it("leaves no copy in iOS's inbox", async () => {
    const copy = createFile(INBOX_URI, 'abc');

    await receiveFiles(INBOX_URI)[0].readBytes(3);

    expect(copy.exists).toBe(false);
  });
});

it.each([
  [INBOX_URI, true, '/'],
  ['content://media/external/file/42', false, null],
  ['ridgelink://settings', false, 'ridgelink://settings'],
])('routes %s, with initial %p, to %p', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
