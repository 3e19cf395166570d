import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Matches the whole label, so that "Share" does not also find a tile's "Share cats". */
export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openFirstMeme(page: Page, t: TFunction): Promise<void> {
  await page.getByTestId('tile').first().click();
  await expect(getButton(page, t('detail.remove'))).toBeVisible();
}

export async function openSettingsRow(page: Page, t: TFunction, title: string): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) }).click();
}

/** Opens the Tag Editor from Meme Detail, and returns its text field. */
export async function openTagEditor(page: Page, t: TFunction): Promise<Locator> {
  await getButton(page, t('tags.editor.title')).click();
  return page.getByRole('textbox', { name: t('tags.editor.field') });
}
