import { mkdir, writeFile } from 'node:fs/promises';

import { APP_ICON, APP_MARK } from './app-icon';
import { renderStaticMeme } from './render/meme';
import { rasterizeDrawing } from './render/rasterize';
import type { MemeSource } from './types';

const SAMPLE_WIDTH = 360;
const MARK_WIDTH = 360;
/** The About page draws the icon 84 points wide, at up to 3 pixels a point. */
const ICON_THUMBNAIL_WIDTH = 252;

/** The memes that the app bundles for the empty Library and the Paywall. */
const SAMPLE_IDS = {
  monday: 'c_0064',
  party: 'c_0070',
  penguin: 'c_0065',
  beaver: 'c_0067',
  frog: 'c_0071',
  cat: 'c_0069',
};

export async function writeAppIcon(outputFile: URL): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writeFile(outputFile, await rasterizeDrawing(APP_ICON).removeAlpha().png().toBuffer());
}

export async function writeAppImages(memes: MemeSource[], outputDirectory: URL): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const icon = await rasterizeDrawing(APP_ICON, ICON_THUMBNAIL_WIDTH).png().toBuffer();
  await writeFile(new URL('app-icon.png', outputDirectory), icon);
  const mark = await rasterizeDrawing(APP_MARK, MARK_WIDTH).png().toBuffer();
  await writeFile(new URL('app-mark.png', outputDirectory), mark);

  for (const [name, id] of Object.entries(SAMPLE_IDS)) {
    const meme = memes.find(candidate => candidate.id === id);
    if (!meme) {
      throw new Error(`Sample "${name}" refers to the unknown meme id "${id}"`);
    }
    const image = await renderStaticMeme(meme, SAMPLE_WIDTH);
    await writeFile(new URL(`sample-${name}.webp`, outputDirectory), image);
  }
}
