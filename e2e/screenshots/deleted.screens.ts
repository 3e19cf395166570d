import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DAY_MILLISECONDS } from '@/src/libs/time';

import { defineScreenState, expect, getButton, openSettingsRow, type Preview } from '../support';

async function openFilledPage(page: Page, preview: Preview, t: TFunction): Promise<void> {
  await preview.seedSampleMemes(8, Array(8).fill({ isDeleted: true }));
  await preview.controls.advanceClock(3.5 * DAY_MILLISECONDS);
  await preview.openApp();
  await openSettingsRow(page, t, t('deleted.title'));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
}

defineScreenState('deleted-filled', ({ page, preview, t }) => openFilledPage(page, preview, t));

defineScreenState('deleted-empty', async ({ page, preview, t }) => {
  await preview.openApp();
  await openSettingsRow(page, t, t('deleted.title'));
  await expect(page.getByText(t('deleted.emptyTitle'))).toBeVisible();
});

defineScreenState('deleted-erase-confirmation', async ({ page, preview, t }) => {
  await openFilledPage(page, preview, t);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await getButton(page, t('deleted.erase')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});
