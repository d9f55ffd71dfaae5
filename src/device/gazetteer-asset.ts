import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads the place list that is packaged with the app. */
export async function readGazetteerAsset(): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves an asset to its registry number.
  const asset = Asset.fromModule(require('../../assets/gazetteer.data'));
  // In a release build this makes no request. On Android it copies the resource into the cache.
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) throw new Error('gazetteer.data has no localUri');
  return new File(localUri).text();
}
