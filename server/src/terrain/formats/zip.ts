import { crc32 } from 'node:zlib';

import { type Entry, openPromise } from 'yauzl';

export async function listZipEntries(path: string): Promise<Entry[]> {
  const archive = await openPromise(path);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  return entries;
}

export async function readZipEntry(
  path: string,
  entryName: string
): Promise<Buffer> {
  const archive = await openPromise(path);
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName !== entryName) continue;
    const stream = await archive.openReadStreamPromise(entry);
    const bytes = Buffer.concat(await stream.toArray());
    // yauzl leaves the checksum to its caller.
    if (crc32(bytes) !== entry.crc32) {
      throw new Error(`${entryName} does not match its CRC-32`);
    }
    return bytes;
  }
  throw new Error(`the archive holds no entry ${entryName}`);
}
