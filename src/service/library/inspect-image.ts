import { SHA256, WordArray } from 'crypto-es';

import { AppError } from '@/src/libs/app-error';
import { detectMimeType } from '@/src/libs/image-format';
import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT } from '@/src/libs/limits';
import type { ImageInfo } from '@/src/types/meme.type';
import type { Platform } from '@/src/types/platform';

/** crypto-es blocks the JavaScript thread, so the platform hashes any larger file. */
const HEAD_BYTE_COUNT = 256 * 1024;

/** A validated image file that is ready to move into the library. */
export interface StagedImage {
  path: string;
  info: ImageInfo;
}

/** Checks the size, format and pixels of the file at `path`, and hashes it. */
export async function inspectImage(
  { fileStore, imageCodec }: Pick<Platform, 'fileStore' | 'imageCodec'>,
  path: string,
): Promise<StagedImage> {
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount === 0) {
    throw new AppError('fileEmpty', `File ${path} has 0 bytes`);
  }
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new AppError(
      'fileTooLarge',
      `File ${path} has ${byteCount} bytes; the maximum is ${MAX_IMAGE_BYTE_COUNT}`,
    );
  }

  const head = await fileStore.readBytes(path, HEAD_BYTE_COUNT);
  const mimeType = detectMimeType(head);
  if (!mimeType) {
    throw new AppError('formatUnsupported', `File ${path} is not JPEG, PNG, HEIC, WebP or GIF`);
  }

  const { width, height, isAnimated } = await imageCodec.readImageInfo(path, MAX_IMAGE_PIXEL_COUNT);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError(
      'imageTooManyPixels',
      `Image ${path} is ${width}x${height}; the maximum is ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }

  const contentHash =
    byteCount <= HEAD_BYTE_COUNT
      ? SHA256(WordArray.create(head)).toString()
      : await fileStore.hashFile(path);
  return { path, info: { contentHash, mimeType, width, height, byteCount, isAnimated } };
}
