import type { ImageTile } from '@/modules/quipbox-text-recognition';

/** A phone screenshot is one tile. Vision scales a taller image down until its text is lost. */
const MAX_UNTILED_ASPECT_RATIO = 3;
const BAND_ASPECT_RATIO = 1.5;
const MAX_TILE_COUNT = 12;
/** As a fraction of a band. A line at the edge of a band is whole inside this margin. */
const MARGIN_RATIO = 1 / 6;

/** Divides the image into equal bands, and returns each band with a margin above and below it. */
export function planTiles(width: number, height: number): ImageTile[] {
  const aspectRatio = height / width;
  const tileCount =
    aspectRatio > MAX_UNTILED_ASPECT_RATIO
      ? Math.min(Math.ceil(aspectRatio / BAND_ASPECT_RATIO), MAX_TILE_COUNT)
      : 1;
  return Array.from({ length: tileCount }, (_, index) => {
    const top = Math.max((index - MARGIN_RATIO) / tileCount, 0);
    const bottom = Math.min((index + 1 + MARGIN_RATIO) / tileCount, 1);
    return { top, height: bottom - top };
  });
}

/**
 * Tells whether a line centred at `centerY` belongs to the tile. A line in the margin can be cut
 * off, and the next tile has it whole. The tolerance keeps a line that lies on the boundary.
 */
export function isInsideBand(centerY: number, tileIndex: number, tileCount: number): boolean {
  const tolerance = MARGIN_RATIO / 10;
  const position = centerY * tileCount - tileIndex;
  return position >= -tolerance && position <= 1 + tolerance;
}
