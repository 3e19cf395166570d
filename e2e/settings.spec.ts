import { expect, test } from './support';
import { openSettings } from './support/settings';

test('a language applies at once and survives a restart', async ({ page, preview, t }) => {
  await openSettings(preview, t);
  await page.getByRole('button', { name: 'Language, System' }).click();

  await page.getByRole('radio', { name: '繁體中文' }).click();

  await expect(page.getByRole('heading', { name: '語言', exact: true })).toBeVisible();
  await preview.openApp();
  await expect(page.getByRole('tab', { name: '設定' })).toBeVisible();
});
