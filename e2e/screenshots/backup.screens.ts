import { defineScreenState, expect, getButton, openSettingsRow, readFixture } from '../support';

defineScreenState('settings-export-progress', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(12);
  await preview.openApp();
  await preview.holdCalls('archiver.createArchive');
  await openSettingsRow(page, t, t('backup.export'));
  await expect(page.getByText(t('backup.exportProgress', { percent: 20 }))).toBeVisible();
  await page.getByText(t('settings.about.title')).scrollIntoViewIfNeeded();
});

defineScreenState('settings-import-progress', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(12);
  await preview.openApp();
  await preview.holdCalls('fileStore.readBytes');
  await preview.pickFiles(
    () => openSettingsRow(page, t, t('backup.import')),
    [{ bytes: readFixture('monday.png') }],
  );
  await expect(page.getByText(t('import.preparing'))).toBeVisible();
});

defineScreenState('import-sources', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(12);
  await preview.openApp();
  await getButton(page, t('import.add')).hover();
  await page.mouse.down();
  await expect(getButton(page, t('import.fromFiles'))).toBeVisible();
  await page.mouse.up();
});
