import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScreenState, expect, type Preview } from '../support';

interface Screen {
  page: Page;
  preview: Preview;
  t: TFunction;
}

function getEmptyHearts({ page, t }: Screen): Locator {
  return page.getByRole('button', { name: t('detail.save'), exact: true });
}

async function openBrowse({ page, preview, t }: Screen): Promise<void> {
  await preview.openApp();
  await page.getByRole('tab', { name: t('common.tabs.browse') }).click();
}

async function openFilledBrowse(screen: Screen): Promise<void> {
  await screen.preview.seedMemes(['c_0072', 'c_0068', 'c_0067'].map(curatedId => ({ curatedId })));
  await openBrowse(screen);
  await expect(getEmptyHearts(screen).nth(3)).toBeVisible();
}

async function openLargeView(screen: Screen): Promise<void> {
  await openFilledBrowse(screen);
  await screen.page.getByRole('button', { name: /,/ }).nth(2).click();
  await expect(screen.page.getByText(screen.t('browse.related'))).toBeVisible();
}

defineScreenState('browse-loading', async screen => {
  await screen.page.route('**/catalog.json', () => {});
  await openBrowse(screen);
  await expect(screen.page.getByRole('progressbar')).toBeVisible();
});

defineScreenState('browse-filled', openFilledBrowse);

defineScreenState('browse-filtered', async screen => {
  await openFilledBrowse(screen);
  await screen.page.getByRole('radio').nth(3).click();
  await expect(screen.page.getByRole('radio').nth(3)).toBeChecked();
  await expect(getEmptyHearts(screen).nth(2)).toBeVisible();
});

defineScreenState('browse-saving', async screen => {
  await openFilledBrowse(screen);
  await screen.preview.holdCalls('fileStore.downloadFile');
  await getEmptyHearts(screen).first().click();
  await expect(screen.page.getByText(screen.t('browse.saving'))).toBeVisible();
});

defineScreenState('browse-saved', async screen => {
  await openFilledBrowse(screen);
  await getEmptyHearts(screen).first().click();
  await expect(screen.page.getByText(screen.t('browse.saved'))).toBeVisible();
});

defineScreenState('browse-save-failed', async screen => {
  await openFilledBrowse(screen);
  await screen.preview.failCalls('fileStore.downloadFile', 'downloadFailed');
  await getEmptyHearts(screen).first().click();
  await expect(screen.page.getByRole('alert')).toBeVisible();
  await expect(screen.page.getByText(screen.t('browse.saving'))).toBeHidden();
});

defineScreenState('browse-offline-with-cache', async screen => {
  await openFilledBrowse(screen);
  await screen.page.waitForFunction(() => [...document.images].every(image => image.complete));
  await screen.preview.updateState({ preview: { catalogFault: 'unreachable' } });
  await openBrowse(screen);
  await expect(screen.page.getByText(screen.t('browse.refreshFailed'))).toBeVisible();
});

defineScreenState('browse-offline-without-cache', async screen => {
  await screen.preview.updateState({ preview: { catalogFault: 'unreachable' } });
  await openBrowse(screen);
  await expect(screen.page.getByText(screen.t('browse.loadFailed'))).toBeVisible();
});

defineScreenState('browse-empty', async screen => {
  await screen.page.route('**/catalog.json', route => route.fulfill({ json: [] }));
  await openBrowse(screen);
  await expect(screen.page.getByText(screen.t('browse.emptyMessage'))).toBeVisible();
});

defineScreenState('browse-large-view', openLargeView);

defineScreenState('browse-large-view-saved', async screen => {
  const { page, t } = screen;
  await openLargeView(screen);
  await page.getByRole('button', { name: t('browse.save'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('common.share'), exact: true })).toBeVisible();
});
