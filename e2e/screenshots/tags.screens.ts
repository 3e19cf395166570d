import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScreenState, expect, getButton, openSettingsRow, type Preview } from '../support';

async function openTags(page: Page, preview: Preview, t: TFunction) {
  const [{ tags }] = await preview.seedSampleMemes(24);
  await preview.openApp();
  await openSettingsRow(page, t, t('tags.title'));
  await expect(getButton(page, t('tags.edit.open', { name: tags[0] }))).toBeAttached();
  return tags;
}

async function openRename(page: Page, preview: Preview, t: TFunction) {
  const tags = await openTags(page, preview, t);
  await getButton(page, t('tags.edit.open', { name: tags[0] })).click();
  await expect(getButton(page, t('tags.edit.rename'))).toBeVisible();
  return tags;
}

defineScreenState('tags-list', ({ page, preview, t }) => openTags(page, preview, t));

defineScreenState('tags-empty', async ({ page, preview, t }) => {
  await preview.openApp();
  await openSettingsRow(page, t, t('tags.title'));
  await expect(page.getByText(t('tags.empty.title'))).toBeVisible();
});

defineScreenState('tags-rename', ({ page, preview, t }) => openRename(page, preview, t));

defineScreenState('tags-merge-confirmation', async ({ page, preview, t }) => {
  const tags = await openRename(page, preview, t);
  await page.getByRole('textbox', { name: t('tags.edit.name') }).fill(tags[1]);
  await getButton(page, t('tags.edit.rename')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
});
