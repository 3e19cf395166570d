import type { Page } from '@playwright/test';

import { expect, getButton, hashBytes, openFirstMeme, readFixture, test } from './support';

async function swipeToNextMeme(page: Page): Promise<void> {
  await page.mouse.move(340, 280);
  await page.mouse.down();
  await page.mouse.move(40, 280, { steps: 10 });
  await page.mouse.up();
}

test('swipes to the next meme of the list', async ({ page, preview, t }) => {
  await preview.seedMemes([{ text: 'older' }, { text: 'newer' }]);
  await preview.openApp();
  await openFirstMeme(page, t);

  await swipeToNextMeme(page);

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expect(page.getByText('older')).toBeVisible();
});

test('hands a GIF to the share sheet byte for byte', async ({ page, preview, t }) => {
  const bytes = readFixture('animated.gif');
  await preview.seedMemes([{ bytes }]);
  await preview.openApp();
  await openFirstMeme(page, t);

  await getButton(page, 'Share').click();
  await preview.closeShareSheet('Send');

  const { shares } = await preview.controls.getOutputs();
  expect(shares).toMatchObject([[{ contentHash: hashBytes(bytes) }]]);
});

test('undoes the heart from the Library, after Detail has closed', async ({ page, preview, t }) => {
  await preview.seedMemes([{}, {}]);
  await preview.openApp();
  await openFirstMeme(page, t);
  await getButton(page, 'Remove from library').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('tile')).toHaveCount(1);

  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('tile')).toHaveCount(2);
});
