import { defineScreenState, expect } from '../support';

defineScreenState('app-launch', async ({ page, preview, t }) => {
  await preview.holdCalls('database.open');
  await preview.openApp();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
});

defineScreenState('app-database-error', async ({ page, preview, t }) => {
  await preview.failCalls('database.open', 'databaseUnreadable');
  await preview.openApp();
  await expect(page.getByText(t('errors.databaseUnreadable'))).toBeVisible();
});

defineScreenState('app-unexpected-error', async ({ page, preview, t }) => {
  await preview.failCalls('database.open', 'unexpected');
  await preview.openApp();
  await expect(page.getByText(t('common.app.crashedMessage'))).toBeVisible();
});
