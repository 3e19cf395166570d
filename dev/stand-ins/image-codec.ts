import { readFile, writeFile } from 'node:fs/promises';

import sharp, { type Metadata, type Sharp } from 'sharp';

import { AppError } from '@/src/libs/app-error';
import type { DecodedImageInfo, ImageCodec, OutputMimeType } from '@/src/types/platform';

import { mapNodeErrors } from './node-error';
import { assertFreeSpace, type Volume } from './volume';

const OUTPUT_FORMATS = { 'image/jpeg': 'jpeg', 'image/png': 'png', 'image/gif': 'gif' } as const;
/** Tag 0x8825 (the GPS directory pointer) with the type LONG, in both byte orders. */
const GPS_DIRECTORY_ENTRIES = [Buffer.from('88250004', 'hex'), Buffer.from('25880400', 'hex')];
const INPUT_OPTIONS = { limitInputPixels: false, failOn: 'truncated' } as const;

function hasLocation({ exif, xmp }: Metadata): boolean {
  const hasExifLocation = GPS_DIRECTORY_ENTRIES.some(entry => exif?.includes(entry));
  return hasExifLocation || (xmp?.includes('GPSLatitude') ?? false);
}

function readMetadata(bytes: Buffer): Promise<Metadata> {
  // `unlimited` lifts libheif's limit on the tile count, which an iPhone photo exceeds.
  return sharp(bytes, { ...INPUT_OPTIONS, unlimited: true }).metadata();
}

/** Returns the upright first frame, or every frame with `animated`. */
export async function decodeImage(bytes: Buffer, animated = false): Promise<Sharp> {
  const { compression } = await readMetadata(bytes);
  if (compression !== 'hevc') return sharp(bytes, { ...INPUT_OPTIONS, animated }).autoOrient();
  // sharp's prebuilt binary has no HEVC decoder.
  // Loaded on first use, because it needs WebAssembly, which `node --jitless` lacks.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const decodeHeic: typeof import('heic-decode') = require('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function readInfo(bytes: Buffer, maxPixelCount: number): Promise<DecodedImageInfo> {
  const metadata = await readMetadata(bytes);
  const { width, height } = metadata.autoOrient;
  if (width * height <= maxPixelCount) await (await decodeImage(bytes)).raw().toBuffer();
  const isAnimated = metadata.format !== 'heif' && (metadata.pages ?? 1) > 1;
  return { width, height, isAnimated, hasLocation: hasLocation(metadata) };
}

async function encodeImage(bytes: Buffer, mimeType: OutputMimeType): Promise<Buffer> {
  const image = await decodeImage(bytes, mimeType === 'image/gif');
  return image.toFormat(OUTPUT_FORMATS[mimeType]).toBuffer();
}

async function processFile<Result>(
  path: string,
  processBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const bytes = await mapNodeErrors(() => readFile(path));
  try {
    return await processBytes(bytes);
  } catch (error) {
    throw new AppError('imageUndecodable', `Cannot decode ${path}`, { cause: error });
  }
}

export function createImageCodec(volume: Volume): ImageCodec {
  return {
    readImageInfo: (path, maxPixelCount) =>
      processFile(path, bytes => readInfo(bytes, maxPixelCount)),
    convertImage: async (sourcePath, outputPath, mimeType) => {
      const output = await processFile(sourcePath, bytes => encodeImage(bytes, mimeType));
      assertFreeSpace(volume, output.length);
      await mapNodeErrors(() => writeFile(outputPath, output));
    },
  };
}
