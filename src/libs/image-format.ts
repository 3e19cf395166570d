import { filetypemime } from 'magic-bytes.js';

import type { ImageInfo, MimeType } from '@/src/types/meme.type';

export const IMAGE_FORMATS: Record<MimeType, { extension: string; label: string }> = {
  'image/jpeg': { extension: 'jpg', label: 'JPEG' },
  'image/png': { extension: 'png', label: 'PNG' },
  'image/heic': { extension: 'heic', label: 'HEIC' },
  'image/webp': { extension: 'webp', label: 'WebP' },
  'image/gif': { extension: 'gif', label: 'GIF' },
};

/** A SHA-256 digest in lowercase hex. */
export const CONTENT_HASH_PATTERN = /^[0-9a-f]{64}$/;

const SIGNATURE_BYTE_COUNT = 32;
// magic-bytes.js knows only two of the HEIF brands, and misses the 10-bit and sequence ones.
const HEIF_FILE_TYPE_BOX = /^ftyp(heic|heix|hevc|hevx|heim|heis|mif1|msf1)$/;

function isSupportedMimeType(mimeType: string): mimeType is MimeType {
  return mimeType in IMAGE_FORMATS;
}

/** Returns null for an unsupported format. `bytes` is the start of the file. */
export function detectMimeType(bytes: Uint8Array): MimeType | null {
  if (HEIF_FILE_TYPE_BOX.test(String.fromCharCode(...bytes.subarray(4, 12)))) {
    return 'image/heic';
  }
  return filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).find(isSupportedMimeType) ?? null;
}

export function getLibraryFileName(image: Pick<ImageInfo, 'contentHash' | 'mimeType'>): string {
  return `${image.contentHash}.${IMAGE_FORMATS[image.mimeType].extension}`;
}

/** Reverses `getLibraryFileName`. */
export function getFileNameHash(fileName: string): string {
  return fileName.split('.')[0];
}
