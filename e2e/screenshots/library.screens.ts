import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScreenState, expect, type Preview } from '../support';

async function openFilledLibrary(page: Page, preview: Preview): Promise<void> {
  await preview.seedSampleMemes(21, [{}, { tags: [] }, {}, {}, { tags: [] }]);
  await preview.openApp();
  await expect(page.getByTestId('tile').nth(5)).toBeVisible();
  await expect(page.getByRole('radio').nth(3)).toBeAttached();
}

async function selectThreeMemes(page: Page, preview: Preview, t: TFunction): Promise<void> {
  await openFilledLibrary(page, preview);
  await page.getByRole('button', { name: t('library.select'), exact: true }).click();
  for (const index of [0, 4, 7]) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

async function openDeleteDialog(page: Page, preview: Preview, t: TFunction): Promise<void> {
  await selectThreeMemes(page, preview, t);
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
}

defineScreenState('library-loading', async ({ page, preview, t }) => {
  await preview.holdCalls('database.executeSql', { pattern: /SELECT \* FROM libraryTotals/ });
  await preview.openApp();
  await expect(page.getByRole('heading', { name: t('common.tabs.library') })).toBeVisible();
});

defineScreenState('library-empty', async ({ page, preview, t }) => {
  await preview.openApp();
  await expect(page.getByText(t('library.empty.title'))).toBeVisible();
});

defineScreenState('library-filled', ({ page, preview }) => openFilledLibrary(page, preview));

defineScreenState('library-filtered', async ({ page, preview }) => {
  await openFilledLibrary(page, preview);
  await page.getByRole('radio').nth(4).click();
  await expect(page.getByTestId('tile').nth(14)).toBeHidden();
  await expect(page.getByTestId('tile').first()).toBeVisible();
});

defineScreenState('library-filter-empty', async ({ page, preview, t }) => {
  await openFilledLibrary(page, preview);
  await page.getByRole('radio', { name: t('library.filters.mostSent') }).click();
  await expect(page.getByText(t('library.emptyFilter.mostSentTitle'))).toBeVisible();
});

defineScreenState('library-most-sent', async ({ page, preview, t }) => {
  await selectThreeMemes(page, preview, t);
  await page.getByRole('button', { name: t('common.share'), exact: true }).click();
  await preview.closeShareSheet('Send');
  await page.getByRole('radio', { name: t('library.filters.mostSent') }).click();
  await expect(page.getByText(t('library.tile.shareCount', { count: 1 }))).toHaveCount(3);
});

defineScreenState('library-multi-select', ({ page, preview, t }) =>
  selectThreeMemes(page, preview, t),
);

defineScreenState('library-delete-confirmation', ({ page, preview, t }) =>
  openDeleteDialog(page, preview, t),
);

defineScreenState('library-undo-toast', async ({ page, preview, t }) => {
  await openDeleteDialog(page, preview, t);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
});
