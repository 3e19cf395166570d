import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScreenState, expect, type Preview } from '../support';

/** An import makes several requests to the dev server for each photo. */
const IMPORT_WAIT = { timeout: 90_000 };

/** Returns `photoCount` distinct curated images. */
async function listSamplePhotos(preview: Preview, photoCount: number): Promise<Buffer[]> {
  const samples = await preview.controls.listSampleMemes(photoCount, 'en');
  return samples.map(sample => Buffer.from(String(sample.imageBase64), 'base64'));
}

async function importPhotos(
  page: Page,
  preview: Preview,
  t: TFunction,
  photos: Buffer[],
): Promise<void> {
  await preview.openApp();
  await preview.pickFiles(
    () => page.getByRole('button', { name: t('import.fromPhotos') }).click(),
    photos.map(bytes => ({ bytes })),
  );
}

defineScreenState('import-progress', async ({ page, preview, t }) => {
  await preview.holdCalls('imageCodec.readImageInfo', { skipCount: 11 });
  await importPhotos(page, preview, t, await listSamplePhotos(preview, 30));
  await expect(page.getByText(t('import.progress', { position: 12, totalCount: 30 }))).toBeVisible(
    IMPORT_WAIT,
  );
  await expect(page.getByTestId('tile')).toHaveCount(9);
});

defineScreenState('import-summary', async ({ page, preview, t }) => {
  const photos = await listSamplePhotos(preview, 9);
  await importPhotos(page, preview, t, [...photos, photos[0]]);
  await expect(page.getByRole('dialog')).toBeVisible(IMPORT_WAIT);
});

defineScreenState('import-summary-failures', async ({ page, preview, t }) => {
  const photos = await listSamplePhotos(preview, 9);
  const invalidFiles = [Buffer.from('not an image'), photos[1].subarray(0, 40)];
  await importPhotos(page, preview, t, [...photos, photos[0], ...invalidFiles]);
  await expect(page.getByRole('dialog')).toBeVisible(IMPORT_WAIT);
});
