import { expect, generateImage, readFixture, test } from './support';

test('acceptance 1: a fresh install shows the empty Library', async ({ page, preview }) => {
  await preview.openApp();

  await expect(page.getByRole('heading', { name: 'No memes yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import from Photos' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Browse' })).toBeVisible();
});

test('acceptance 2: an import skips a byte-identical photo', async ({ page, preview }) => {
  const bytes = readFixture('monday.png');
  await preview.openApp();

  await preview.pickFiles(
    () => page.getByRole('button', { name: 'Import from Photos' }).click(),
    [{ bytes }, { bytes: await generateImage() }, { bytes }],
  );

  await expect(page.getByRole('group', { name: 'Imported, 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Duplicates skipped, 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('tile')).toHaveCount(2);
});

test('acceptance 8: deleting 3 of 5 selected memes leaves 2', async ({ page, preview }) => {
  await preview.seedMemes(['one', 'two', 'three', 'four', 'five'].map(text => ({ text })));
  await preview.openApp();

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  for (const name of ['one', 'three', 'five']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByTestId('tile')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'two' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'four' })).toBeVisible();
});

test('loads more memes on scroll, and returns to the top on a second tab press', async ({
  page,
  preview,
}) => {
  await preview.seedMemes(Array.from({ length: 90 }, (_, index) => ({ text: `meme ${index}.` })));
  await preview.openApp();
  const newestTile = page.getByRole('button', { name: 'meme 89.' });
  await newestTile.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('button', { name: 'meme 0.' })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(newestTile).toBeInViewport();
});

test('dismisses a sheet that is dragged down', async ({ page, preview }) => {
  await preview.openApp();
  await preview.pickFiles(
    () => page.getByRole('button', { name: 'Import from Photos' }).click(),
    [{ bytes: await generateImage() }],
  );
  await page.getByRole('button', { name: 'Dismiss' }).hover();

  await page.mouse.down();
  await page.mouse.move(196, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
