import { expect, generateImage, hashBytes, test, type Preview } from './support';
import { getAlbumSwitch, openFilledAlbum, openSettings } from './support/settings';

async function listAlbumHashes(preview: Preview): Promise<string[]> {
  const { albumAssets } = await preview.controls.getOutputs();
  return albumAssets.map(asset => asset.contentHash);
}

/** Imports a new image from the Library, returns to Settings, and gives the image's hash. */
async function importNewMeme(preview: Preview): Promise<string> {
  const { page } = preview;
  const bytes = await generateImage();
  await page.getByRole('tab', { name: 'Library' }).click();
  await preview.pickFiles(
    () => page.getByRole('button', { name: 'Add memes' }).click(),
    [{ bytes }],
  );
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  return hashBytes(bytes);
}

test('acceptance 10: the album holds every meme and each new one', async ({ page, preview, t }) => {
  await preview.updateState({ photos: { access: 'full' } });
  await openFilledAlbum(preview, t, 3);
  expect(await listAlbumHashes(preview)).toHaveLength(3);

  const contentHash = await importNewMeme(preview);

  await expect(page.getByText('4 memes in the album')).toBeVisible();
  expect(await listAlbumHashes(preview)).toContain(contentHash);
});

test('acceptance 11: limited photo access keeps the album off', async ({ page, preview, t }) => {
  await preview.controls.grantSubscription();
  await preview.updateState({ photos: { access: 'limited' } });
  await openSettings(preview, t);

  await getAlbumSwitch(page, t).click();

  await expect(page.getByRole('alertdialog')).toContainText('needs full access');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(getAlbumSwitch(page, t)).not.toBeChecked();
  await expect
    .poll(async () => (await preview.controls.getState()).system.openSettingsCount)
    .toBe(1);
});

test('acceptance 12: after expiry the album keeps its photos', async ({ page, preview, t }) => {
  await openFilledAlbum(preview, t, 2);
  const expectedHashes = await listAlbumHashes(preview);
  await preview.controls.expireSubscription();
  await expect(page.getByText('Premium has ended')).toBeVisible();

  await importNewMeme(preview);

  await expect(page.getByText('Paused. Your photos stay in the album.')).toBeVisible();
  expect(await listAlbumHashes(preview)).toEqual(expectedHashes);
});

test('the album switch leads through a purchase', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(2);
  await openSettings(preview, t);

  await getAlbumSwitch(page, t).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Add to Photos' }).click();

  await expect(page.getByText('2 memes in the album')).toBeVisible();
  await expect(getAlbumSwitch(page, t)).toBeChecked();
});
