import { crc32, deflateRawSync } from 'node:zlib';

const DEFLATE_METHOD = 8;

/** A zip archive of `{ name: bytes }`. */
export function encodeZip(files) {
  const localParts = [];
  const centralParts = [];
  for (const [name, bytes] of Object.entries(files)) {
    const compressed = deflateRawSync(bytes, { level: 1 });
    // The fields that the local and central headers share, from "version needed".
    const shared = Buffer.alloc(26);
    shared.writeUInt16LE(DEFLATE_METHOD, 4);
    shared.writeUInt32LE(crc32(bytes), 10);
    shared.writeUInt32LE(compressed.length, 14);
    shared.writeUInt32LE(bytes.length, 18);
    shared.writeUInt16LE(name.length, 22);
    const centralTail = Buffer.alloc(14);
    centralTail.writeUInt32LE(Buffer.concat(localParts).length, 10);
    centralParts.push(
      Buffer.from('PK\x01\x02\0\0'),
      shared,
      centralTail,
      Buffer.from(name)
    );
    localParts.push(
      Buffer.from('PK\x03\x04'),
      shared,
      Buffer.from(name),
      compressed
    );
  }

  const local = Buffer.concat(localParts);
  const central = Buffer.concat(centralParts);
  const end = Buffer.alloc(22);
  end.write('PK\x05\x06');
  end.writeUInt16LE(Object.keys(files).length, 8);
  end.writeUInt16LE(Object.keys(files).length, 10);
  end.writeUInt32LE(central.length, 12);
  end.writeUInt32LE(local.length, 16);
  return Buffer.concat([local, central, end]);
}
