import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

export { hashBytes } from '@/dev/stand-ins/file-store';

export type FixtureName =
  | 'animated.gif'
  | 'animated.webp'
  | 'japanese.png'
  | 'location.jpg'
  | 'monday.png'
  | 'orientation-6.jpg'
  | 'static.heic'
  | 'static.webp';

interface ImageOptions {
  /** Images with the same options have the same bytes. The default is a seed not used before. */
  seed?: number;
  format?: 'png' | 'jpeg' | 'webp' | 'gif';
  width?: number;
  height?: number;
}

const SEED_BIT_COUNT = 32;
let nextSeed = 2 ** 30;

export function getFixturePath(name: FixtureName): string {
  return join(__dirname, '../fixtures', name);
}

export function readFixture(name: FixtureName): Buffer {
  return readFileSync(getFixturePath(name));
}

/** Draws each bit of `seed` as a black or white pixel, which survives lossy compression. */
export function generateImage(options: ImageOptions = {}): Promise<Buffer> {
  const { seed = nextSeed++, format = 'png', width = 8, height = 8 } = options;
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    (seed >>> (index % SEED_BIT_COUNT)) & 1 ? 255 : 0,
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .toFormat(format)
    .toBuffer();
}
