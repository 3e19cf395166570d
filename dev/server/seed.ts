import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createServices, type Services } from '@/src/service/create-services';
import type { Language } from '@/src/types/language.type';
import type { Meme, MemeSource } from '@/src/types/meme.type';
import { generateImage } from '@/test/support/images';
import type { TestPlatform } from '@/test/support/test-platform';

import { CATALOG_DIRECTORY } from './paths';

const CATALOG_TAG_FIELDS = { en: 'en', 'zh-Hant': 'zhHant', ja: 'ja' } as const;

interface CatalogItem {
  imageUrl: string;
  tags: Record<(typeof CATALOG_TAG_FIELDS)[Language], string[]>;
}

export interface SeedMeme {
  /** The default is a distinct small image. */
  imageBase64?: string;
  tags?: string[];
  /** The recognised text. With null, the meme is queued for recognition. The default is empty. */
  text?: string | null;
  source?: MemeSource;
  curatedId?: string;
  isDeleted?: boolean;
}

/** Returns up to `memeCount` images of the curated collection, with their tags in `language`. */
export async function listSampleMemes(memeCount: number, language: Language): Promise<SeedMeme[]> {
  const catalogJson = await readFile(join(CATALOG_DIRECTORY, 'catalog.json'), 'utf8');
  const items = JSON.parse(catalogJson) as CatalogItem[];
  return Promise.all(
    items.slice(0, memeCount).map(async ({ imageUrl, tags }) => ({
      imageBase64: await readFile(join(CATALOG_DIRECTORY, imageUrl), 'base64'),
      tags: tags[CATALOG_TAG_FIELDS[language]],
    })),
  );
}

async function saveMeme(
  services: Services,
  platform: TestPlatform,
  seed: SeedMeme,
): Promise<string> {
  const { imageBase64, tags = [], text = '', source = 'import', curatedId, isDeleted } = seed;
  const bytes = imageBase64 ? Buffer.from(imageBase64, 'base64') : await generateImage();
  const updatedAt = platform.clock.getTime();
  const { memeId } = await services.saveService.saveImage({
    path: platform.createPickedFile(bytes).path,
    source,
    curatedId,
    tags: tags.map(name => ({ name, curatedLanguages: [] })),
    text: text === null ? null : { value: text, languages: [], origin: 'automatic', updatedAt },
  });
  if (isDeleted) await services.memeService.softDeleteMemes([memeId]);
  return memeId;
}

/** Saves the memes in order through the app's services, so the last one is the newest. */
export async function seedMemes(platform: TestPlatform, seeds: SeedMeme[]): Promise<Meme[]> {
  const services = await createServices(platform);
  try {
    const memes: Meme[] = [];
    for (const seed of seeds) {
      const memeId = await saveMeme(services, platform, seed);
      memes.push(...(await services.memeService.getMemes([memeId])));
    }
    return memes;
  } finally {
    await services.stopServices();
  }
}
