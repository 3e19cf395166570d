import type { Page } from '@playwright/test';

import { expect, type Preview, test } from './support';

function getHeart(page: Page, name: 'Save to library' | 'Remove from library') {
  return page.getByRole('button', { name }).first();
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function openBrowse(page: Page, preview: Preview) {
  await preview.openApp();
  await openTab(page, 'Browse');
}

test('acceptance 9: the heart saves a curated meme with its tags, and removes it', async ({
  page,
  preview,
}) => {
  await openBrowse(page, preview);

  await getHeart(page, 'Save to library').click();
  await expect(page.getByText('Saved to your library')).toBeVisible();
  await openTab(page, 'Library');
  await expect(page.getByRole('button', { name: /^stress, .*崩潰, .*限界/ })).toBeVisible();

  await openTab(page, 'Browse');
  await getHeart(page, 'Remove from library').click();
  await openTab(page, 'Library');
  await expect(page.getByRole('heading', { name: 'No memes yet' })).toBeVisible();
});

test('requests nothing before Browse opens, and gets 304 after a restart', async ({
  page,
  preview,
}) => {
  const statuses: number[] = [];
  page.on('response', response => {
    if (response.url().endsWith('/catalog.json')) statuses.push(response.status());
  });
  await openBrowse(page, preview);
  await expect(getHeart(page, 'Save to library')).toBeVisible();

  await preview.openApp();
  await expect(page.getByRole('heading', { name: 'No memes yet' })).toBeVisible();
  expect(statuses).toEqual([200]);
  await openTab(page, 'Browse');

  await expect.poll(() => statuses).toEqual([200, 304]);
});

for (const catalogFault of ['unreachable', 'serverError'] as const) {
  test(`offers Retry when nothing is cached and the fault is ${catalogFault}`, async ({
    page,
    preview,
  }) => {
    await preview.updateState({ preview: { catalogFault } });
    await openBrowse(page, preview);
    await expect(page.getByRole('heading', { name: 'Can’t load the collection' })).toBeVisible();
    await expect(page.getByText('Check your connection')).toBeVisible();
    await preview.updateState({ preview: { catalogFault: 'none' } });

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(getHeart(page, 'Save to library')).toBeVisible();
  });
}

test('shows the cache after an offline restart, and recovers on foreground', async ({
  page,
  preview,
}) => {
  await openBrowse(page, preview);
  await expect(getHeart(page, 'Save to library')).toBeVisible();
  await preview.updateState({ preview: { catalogFault: 'unreachable' } });

  await openBrowse(page, preview);
  await expect(page.getByText('Can’t check for new memes')).toBeVisible();
  await expect(getHeart(page, 'Save to library')).toBeVisible();

  await preview.updateState({ preview: { catalogFault: 'none' } });
  await preview.triggerForeground();
  await expect(page.getByText('Can’t check for new memes')).toBeHidden();
});

test('loads failed images again on a refresh', async ({ page, preview }) => {
  await page.route('**/catalog/m/*', route => route.abort());
  await openBrowse(page, preview);
  await expect(page.getByText('Image unavailable').first()).toBeVisible();
  await page.unroute('**/catalog/m/*');

  await page.getByRole('button', { name: 'Check for new memes' }).click();

  await expect(page.getByText('Image unavailable')).toHaveCount(0);
});

test('saves from the large view, and shares the saved meme', async ({ page, preview }) => {
  await openBrowse(page, preview);
  await page.getByTestId('tile').first().click();

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  await expect(preview.shareSheet).toBeVisible();
});

test('keeps the scroll position after the large view', async ({ page, preview }) => {
  await openBrowse(page, preview);
  const firstTile = page.getByRole('button', { name: 'stress, reaction, work' }).first();
  const laterTile = page.getByRole('button', { name: /^coffee, / }).first();
  await firstTile.hover();
  await page.mouse.wheel(0, 700);
  await laterTile.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
  await expect(laterTile).toBeInViewport();
});
