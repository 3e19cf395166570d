import { expect, generateImage, type Preview, readFixture, test } from './support';
import { holdSheetOpen, shareFromAnotherApp, waitForPublication } from './support/share-extension';

function getSheet({ page }: Preview) {
  return page.getByRole('dialog', { name: 'Save to Quipbox' });
}

/** Presses Save, expects `confirmation`, and waits for the sheet to close by itself. */
async function saveAndExpect(preview: Preview, confirmation: string) {
  const sheet = getSheet(preview);
  const releaseSheet = await holdSheetOpen(preview);
  await sheet.getByRole('button', { name: /^Save/ }).click();
  await expect(sheet.getByText(confirmation, { exact: true })).toBeVisible();
  await releaseSheet();
  await expect(sheet).toBeHidden();
}

test('acceptance 7: the share extension saves an image once and rejects its duplicate', async ({
  page,
  preview,
}) => {
  const bytes = readFixture('monday.png');
  await preview.openApp();

  await shareFromAnotherApp(preview, [bytes]);
  await saveAndExpect(preview, 'Saved');
  await expect(page.getByTestId('tile')).toHaveCount(1);

  await shareFromAnotherApp(preview, [bytes]);
  await getSheet(preview).getByRole('textbox').fill('work');
  await saveAndExpect(preview, 'Already in your library');

  await expect(page.getByTestId('tile')).toHaveAccessibleName(/work/);
  await expect(page.getByTestId('tile')).toHaveCount(1);
});

test('offers the most-used tags, and saves the chosen and the typed ones', async ({
  page,
  preview,
}) => {
  await preview.seedMemes([{ tags: ['cats'] }]);
  await Promise.all([waitForPublication(preview, 'cats'), preview.openApp()]);
  await shareFromAnotherApp(preview, [readFixture('monday.png')]);

  await getSheet(preview).getByRole('button', { name: 'cats' }).click();
  await getSheet(preview).getByRole('textbox').fill('#work、月曜日');
  await saveAndExpect(preview, 'Saved');

  await expect(page.getByRole('button', { name: /cats.*work.*月曜日/ })).toBeVisible();
});

test('saves the accepted images of a share, and names the refused one', async ({
  page,
  preview,
}) => {
  const bytes = await generateImage();
  await preview.openApp();

  await shareFromAnotherApp(preview, [bytes, Buffer.from('text'), await generateImage(), bytes]);

  await expect(getSheet(preview).getByText(/^Image 2: Only JPEG/)).toBeVisible();
  await saveAndExpect(preview, '2 new, 1 already in your library');
  await expect(page.getByTestId('tile')).toHaveCount(2);
});

test('keeps the typed tag when the disk is full, and saves on the next attempt', async ({
  page,
  preview,
}) => {
  await preview.openApp();
  await shareFromAnotherApp(preview, [await generateImage()]);
  await getSheet(preview).getByRole('textbox').fill('work');
  const restoreDisk = await preview.failCalls('fileStore.copyFile', 'diskFull');

  await getSheet(preview).getByRole('button', { name: 'Save' }).click();
  await expect(getSheet(preview).getByRole('alert')).toContainText('out of storage');
  restoreDisk();
  await saveAndExpect(preview, 'Saved');

  await expect(page.getByTestId('tile')).toHaveAccessibleName(/work/);
});

test('refuses a tag over 32 characters, and keeps the text', async ({ preview }) => {
  const sheet = getSheet(preview);
  await preview.openApp();
  await shareFromAnotherApp(preview, [await generateImage()]);

  await sheet.getByRole('textbox').fill('x'.repeat(33));
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(sheet.getByRole('alert')).toContainText('32 characters');
  await expect(sheet.getByRole('textbox')).toHaveValue('x'.repeat(33));
});

test('opens from the developer panel', async ({ page, preview }) => {
  const phone = page.frameLocator('iframe');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`/?${new URLSearchParams({ ...preview.address })}`);
  await phone.getByRole('heading', { name: 'No memes yet' }).waitFor();

  await preview.pickFiles(
    () => page.getByRole('button', { name: 'Share from another app' }).click(),
    [{ bytes: readFixture('monday.png') }],
  );
  await phone.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(phone.getByTestId('tile')).toHaveCount(1);
});
