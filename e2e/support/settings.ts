import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Preview } from './preview';

export async function openSettings(preview: Preview, t: TFunction): Promise<void> {
  await preview.openApp();
  await preview.page.getByRole('tab', { name: t('common.tabs.settings') }).click();
}

export function getAlbumSwitch(page: Page, t: TFunction): Locator {
  return page.getByRole('switch', { name: t('premium.album.title') });
}

export async function turnOnAlbum(page: Page, t: TFunction): Promise<void> {
  await getAlbumSwitch(page, t).click();
  await page.getByRole('button', { name: t('premium.album.enable.confirm') }).click();
  await page.getByRole('alertdialog').waitFor({ state: 'hidden' });
}

/** Opens Settings for a subscriber whose album holds `memeCount` sample memes. */
export async function openFilledAlbum(
  preview: Preview,
  t: TFunction,
  memeCount: number,
): Promise<void> {
  await preview.seedSampleMemes(memeCount);
  await preview.controls.grantSubscription();
  await openSettings(preview, t);
  await turnOnAlbum(preview.page, t);
  await preview.page.getByText(t('premium.album.count', { count: memeCount })).waitFor();
}
