import { expect, test } from './support';

test('launches into the tab bar', async ({ page, preview, t }) => {
  await preview.openApp();

  await expect(page.getByRole('tab', { name: t('common.tabs.library') })).toBeVisible();
});
