import { stat } from 'node:fs/promises';
import { constants, inflateSync } from 'node:zlib';

import { Float16Array } from '@petamoriken/float16';
import {
  BaseDecoder,
  type DecoderWorker,
  fromFile,
  type GeoTIFFImage,
  getDecoder,
  type TypedArray,
} from 'geotiff';

import { undoFloat32Predictor } from './float-predictor';
import { decodeLzw } from './lzw';

// `GeoTIFFImage.readRasters` does the work of this file, but takes seconds longer for each tile from
// Copernicus (DEFLATE) or 3DEP (LZW). Other compressions still use the library's decoders.

// Values of TIFF tags.
const LZW_COMPRESSION = 5;
const DEFLATE_COMPRESSIONS = [8, 32946];
const PREDICTOR_NONE = 1;
const PREDICTOR_HORIZONTAL = 2;
const PREDICTOR_FLOATING_POINT = 3;
const SAMPLE_FORMAT_FLOAT = 3;

/** Reads the tile or strip at a position in the grid of blocks. Undefined if it is sparse. */
export type BlockReader = (
  blockColumn: number,
  blockRow: number
) => Promise<TypedArray | undefined>;

class DeflateDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    // With the whole block in one chunk, zlib copies nothing.
    const byteCount = countBlockBytes(this.parameters);
    const bytes = inflateSync(new Uint8Array(buffer), {
      chunkSize: Math.max(byteCount, constants.Z_MIN_CHUNK),
      maxOutputLength: byteCount,
    });
    return extractBuffer(bytes);
  }
}

class LzwDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    const byteCount = countBlockBytes(this.parameters);
    return extractBuffer(decodeLzw(new Uint8Array(buffer), byteCount));
  }
}

/** Copies `bytes` only if they are a part of their buffer. */
function extractBuffer(bytes: Uint8Array): ArrayBufferLike {
  return bytes.length === bytes.buffer.byteLength
    ? bytes.buffer
    : new Uint8Array(bytes).buffer;
}

function countBlockBytes({
  tileWidth,
  tileHeight,
  bitsPerSample,
}: BaseDecoder['parameters']): number {
  return (tileWidth * tileHeight * Number(bitsPerSample)) / 8;
}

export async function withImage<Result>(
  path: string,
  read: (image: GeoTIFFImage) => Promise<Result>
): Promise<Result> {
  const tiff = await fromFile(path);
  try {
    return await read(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

/** @throws {Error} The file at `path` is truncated, or its encoding is unsupported. */
export async function createBlockReader(
  image: GeoTIFFImage,
  path: string
): Promise<BlockReader> {
  const byteCounts = await readBlockByteCounts(image, (await stat(path)).size);
  const decoder = await createDecoder(image);
  if (image.getSamplesPerPixel() > 1) return createAlphaBlockReader(image);
  const blockWidth = image.getTileWidth();
  const blockColumnCount = Math.ceil(image.getWidth() / blockWidth);
  const isFloat16 =
    image.getSampleFormat() === SAMPLE_FORMAT_FLOAT &&
    image.getBitsPerSample() === 16;
  return async (blockColumn, blockRow) => {
    // A sparse block was never written, whether or not the file has a no-data value.
    if (byteCounts[blockRow * blockColumnCount + blockColumn] === 0)
      return undefined;
    const { data } = await image.getTileOrStrip(
      blockColumn,
      blockRow,
      0,
      decoder
    );
    const values = isFloat16
      ? Float32Array.from(new Float16Array(data))
      : image.getArrayForSample(0, data);
    if (values.length < blockWidth * image.getBlockHeight(blockRow)) {
      throw new Error(
        `block ${blockColumn}, ${blockRow} ends after ${values.length} samples`
      );
    }
    return values;
  };
}

/** For a file whose second band is alpha, as a clip or a warp may add. A transparent cell is NaN. */
function createAlphaBlockReader(image: GeoTIFFImage): BlockReader {
  const width = image.getTileWidth();
  const height = image.getTileHeight();
  return async (blockColumn, blockRow) => {
    const [left, top] = [blockColumn * width, blockRow * height];
    const [values, alphas] = await image.readRasters({
      window: [left, top, left + width, top + height],
    });
    return Float64Array.from(values!, (value, index) =>
      alphas![index] === 0 ? NaN : value
    );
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

function swapBytes(block: ArrayBufferLike, bitsPerSample: number): void {
  const bytes = Buffer.from(block);
  if (bitsPerSample === 16) bytes.swap16();
  else if (bitsPerSample === 32) bytes.swap32();
  else bytes.swap64();
}
