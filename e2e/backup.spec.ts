import { expect, openSettingsRow, test } from './support';

test('restores an exported library on another device', async ({
  page,
  preview,
  secondPreview,
  t,
}) => {
  await preview.updateState({ cloud: { accountId: null } });
  await preview.seedMemes([{ tags: ['cats'], text: 'older' }, { text: 'newer' }]);
  await preview.openApp();
  await openSettingsRow(page, t, 'Export library');
  await preview.closeShareSheet('Send');
  const bytes = Buffer.from(await preview.controls.readSharedFileAsBase64(0, 0), 'base64');
  await secondPreview.openApp();

  await secondPreview.pickFiles(
    () => openSettingsRow(secondPreview.page, t, 'Import backup'),
    [{ bytes, name: 'backup.zip' }],
  );

  await expect(secondPreview.page.getByLabel('Imported, 2')).toBeVisible();
  await expect(secondPreview.page.getByLabel('cats, older')).toBeAttached();
});
