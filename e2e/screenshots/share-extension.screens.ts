import type { Language } from '@/src/types/language.type';

import { defineScreenState, type Preview } from '../support';
import { holdSheetOpen, shareFromAnotherApp, waitForPublication } from '../support/share-extension';

const LIBRARY_MEME_COUNT = 6;
const NOT_AN_IMAGE = Buffer.from('text');

/** Opens the app and returns sample images. The first `LIBRARY_MEME_COUNT` are in its library. */
async function openLibrary(preview: Preview, language: Language): Promise<Buffer[]> {
  const samples = await preview.controls.listSampleMemes(LIBRARY_MEME_COUNT + 5, language);
  const [firstMeme] = await preview.seedMemes(samples.slice(0, LIBRARY_MEME_COUNT));
  await Promise.all([waitForPublication(preview, firstMeme.contentHash), preview.openApp()]);
  return samples.map(sample => Buffer.from(sample.imageBase64 ?? '', 'base64'));
}

async function saveImage(preview: Preview, image: Buffer): Promise<void> {
  const sheet = preview.page.getByRole('dialog');
  await holdSheetOpen(preview);
  await shareFromAnotherApp(preview, [image]);
  await sheet.getByRole('textbox').fill('lol');
  await sheet.getByRole('button').last().click();
  await sheet.getByRole('status').waitFor();
}

defineScreenState('share-extension-one', async ({ page, preview, language }) => {
  const images = await openLibrary(preview, language);
  await shareFromAnotherApp(preview, [images[LIBRARY_MEME_COUNT]]);
  await page.getByRole('dialog').getByRole('textbox').waitFor();
});

defineScreenState('share-extension-several', async ({ page, preview, language }) => {
  const images = await openLibrary(preview, language);
  await shareFromAnotherApp(preview, [...images.slice(LIBRARY_MEME_COUNT), NOT_AN_IMAGE]);
  await page.getByRole('dialog').getByRole('textbox').fill('lol');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'lol' }).waitFor();
});

defineScreenState('share-extension-saved', async ({ preview, language }) => {
  await saveImage(preview, (await openLibrary(preview, language))[LIBRARY_MEME_COUNT]);
});

defineScreenState('share-extension-duplicate', async ({ preview, language }) => {
  await saveImage(preview, (await openLibrary(preview, language))[0]);
});

defineScreenState('share-extension-refused', async ({ page, preview }) => {
  await preview.openApp();
  await shareFromAnotherApp(preview, [NOT_AN_IMAGE]);
  await page.getByRole('dialog').getByRole('status').waitFor();
});
