import { readGazetteerAsset } from '@/device/gazetteer-asset';

const mockCacheUri = 'file:///cache/ExponentAsset-1.data';

// Metro turns an asset into its number in the registry.
jest.mock('../../assets/gazetteer.data', () => 1);
// As in expo-asset on Android, `uri` is a resource name and only the download gives a file.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      uri: 'assets_gazetteer',
      localUri: null,
      downloadAsync: async () => ({ localUri: mockCacheUri }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.text = async () => `content of ${uri}`;
  },
}));

it('reads the place list from the copy that the download makes', async () => {
  expect(await readGazetteerAsset()).toBe(`content of ${mockCacheUri}`);
});
