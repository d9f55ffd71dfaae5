import { inflateSync } from 'node:zlib';

import {
  BaseDecoder,
  type DecoderWorker,
  type GeoTIFFImage,
  getDecoder,
  type TypedArray,
} from 'geotiff';

import { decodeLzw } from './lzw';

// `GeoTIFFImage.readRasters` does the work of this file, but takes seconds longer for each tile from
// Copernicus (DEFLATE) or 3DEP (LZW). Other compressions still use the library's decoders.

// Values of TIFF tags.
const LZW_COMPRESSION = 5;
const DEFLATE_COMPRESSIONS = [8, 32946];
const PREDICTOR_NONE = 1;
const PREDICTOR_HORIZONTAL = 2;
const PREDICTOR_FLOATING_POINT = 3;

/** Reads the tile or strip at a position in the grid of blocks. Undefined if it is stored as no-data. */
export type BlockReader = (
  blockColumn: number,
  blockRow: number
) => Promise<TypedArray | undefined>;

class DeflateDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBuffer {
    return new Uint8Array(
      inflateSync(new Uint8Array(buffer), { chunkSize: 1 << 18 })
    ).buffer;
  }
}

class LzwDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBuffer {
    const { tileWidth, tileHeight, bitsPerSample } = this.parameters;
    const byteCount = (tileWidth * tileHeight * Number(bitsPerSample)) / 8;
    return decodeLzw(new Uint8Array(buffer), byteCount).slice().buffer;
  }
}

/** @throws {Error} The file is truncated at `fileByteCount`, or its encoding is unsupported. */
export async function createBlockReader(
  image: GeoTIFFImage,
  fileByteCount: number
): Promise<BlockReader> {
  const byteCounts = await readBlockByteCounts(image, fileByteCount);
  const decoder = await createDecoder(image);
  const blockColumnCount = Math.ceil(image.getWidth() / image.getTileWidth());
  return async (blockColumn, blockRow) => {
    const isSparse =
      byteCounts[blockRow * blockColumnCount + blockColumn] === 0;
    if (isSparse && image.getGDALNoData() !== null) return undefined;
    const { data } = await image.getTileOrStrip(
      blockColumn,
      blockRow,
      0,
      decoder
    );
    return image.getArrayForSample(0, data);
  };
}

async function readBlockByteCounts(image: GeoTIFFImage, fileByteCount: number) {
  const directory = image.getFileDirectory();
  const offsets = await directory.loadValue(
    image.isTiled ? 'TileOffsets' : 'StripOffsets'
  );
  const byteCounts = await directory.loadValue(
    image.isTiled ? 'TileByteCounts' : 'StripByteCounts'
  );
  if (!offsets || !byteCounts) throw new Error('the file holds no samples');
  return Array.from(byteCounts, (byteCount, index) => {
    // geotiff.js reads zeros past the end of a file, which would pass for sea level.
    if (Number(offsets[index]) + Number(byteCount) > fileByteCount) {
      throw new Error(`the file is truncated at ${fileByteCount} bytes`);
    }
    return Number(byteCount);
  });
}

/** Its output is little-endian. */
async function createDecoder(image: GeoTIFFImage): Promise<DecoderWorker> {
  const directory = image.getFileDirectory();
  const compression = directory.getValue('Compression') ?? 1;
  const predictor = (await directory.loadValue('Predictor')) ?? PREDICTOR_NONE;
  const bitsPerSample = image.getBitsPerSample();
  if (!image.littleEndian && predictor === PREDICTOR_HORIZONTAL) {
    throw new Error('predictor 2 is not supported in a big-endian file');
  }

  const hasFloat32Predictor =
    predictor === PREDICTOR_FLOATING_POINT && bitsPerSample === 32;
  const parameters = {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    planarConfiguration: 1,
    bitsPerSample,
    predictor: hasFloat32Predictor ? PREDICTOR_NONE : predictor,
    LercParameters: await directory.loadValue('LercParameters'),
  };
  const decoder = await selectDecoder(compression, parameters);

  return {
    async decode(buffer) {
      const block = await decoder.decode(buffer);
      if (hasFloat32Predictor)
        undoFloat32Predictor(block, parameters.tileWidth);
      else if (!image.littleEndian && predictor === PREDICTOR_NONE)
        swapBytes(block, bitsPerSample);
      return block;
    },
  };
}

async function selectDecoder(
  compression: number,
  parameters: BaseDecoder['parameters']
): Promise<BaseDecoder> {
  if (compression === LZW_COMPRESSION) return new LzwDecoder(parameters);
  if (DEFLATE_COMPRESSIONS.includes(compression))
    return new DeflateDecoder(parameters);
  return getDecoder(compression, parameters);
}

/** TIFF Technical Note 3: each row holds byte differences of its four byte planes, most significant first. */
function undoFloat32Predictor(
  block: ArrayBufferLike,
  columnCount: number
): void {
  const planes = new Uint8Array(4 * columnCount);
  for (let offset = 0; offset < block.byteLength; offset += planes.length) {
    accumulateBytes(new Uint8Array(block, offset, planes.length), planes);
    interleavePlanes(planes, new Int32Array(block, offset, columnCount));
  }
}

function accumulateBytes(differences: Uint8Array, sums: Uint8Array): void {
  const count = differences.length | 0;
  for (let index = 0, sum = 0; index < count; index++) {
    sum = (sum + differences[index]!) | 0;
    sums[index] = sum;
  }
}

function interleavePlanes(planes: Uint8Array, words: Int32Array): void {
  const count = words.length | 0;
  for (let index = 0; index < count; index++) {
    words[index] =
      (planes[index]! << 24) |
      (planes[count + index]! << 16) |
      (planes[2 * count + index]! << 8) |
      planes[3 * count + index]!;
  }
}

function swapBytes(block: ArrayBufferLike, bitsPerSample: number): void {
  const bytes = Buffer.from(block);
  if (bitsPerSample === 16) bytes.swap16();
  else if (bitsPerSample === 32) bytes.swap32();
  else bytes.swap64();
}
