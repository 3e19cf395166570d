import { mkdir, rm, writeFile } from 'node:fs/promises';

import { TAGS } from './memes/tags';
import { renderMeme } from './render/meme';
import type { CatalogRecord, Language, MemeSource } from './types';

const IMAGE_DIRECTORY = 'm/';

function assertUniqueIds(memes: MemeSource[]): void {
  const ids = memes.map(meme => meme.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) {
    throw new Error(`More than one meme has the id "${duplicateId}"`);
  }
}

function createRecord(meme: MemeSource): CatalogRecord {
  const translateTags = (language: Language): string[] =>
    meme.tags.filter(key => key !== undefined).map(key => TAGS[key][language]);
  return {
    id: meme.id,
    imageUrl: `${IMAGE_DIRECTORY}${meme.id}.${meme.animation?.format ?? 'webp'}`,
    tags: { en: translateTags('en'), zhHant: translateTags('zhHant'), ja: translateTags('ja') },
    addedAt: `${meme.addedOn}T00:00:00Z`,
  };
}

/** Replaces catalog.json and the images. A meme that fails to render leaves both unchanged. */
export async function writeCollection(memes: MemeSource[], outputDirectory: URL): Promise<void> {
  assertUniqueIds(memes);
  const records = memes.map(createRecord);
  const images: Buffer[] = [];
  for (const meme of memes) {
    images.push(await renderMeme(meme));
  }

  const imageDirectory = new URL(IMAGE_DIRECTORY, outputDirectory);
  await rm(imageDirectory, { recursive: true, force: true });
  await mkdir(imageDirectory, { recursive: true });
  for (const [index, record] of records.entries()) {
    await writeFile(new URL(record.imageUrl, outputDirectory), images[index]);
  }
  await writeFile(
    new URL('catalog.json', outputDirectory),
    `${JSON.stringify(records, null, 2)}\n`,
  );
}
