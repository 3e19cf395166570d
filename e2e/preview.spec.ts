import { expect, hashBytes, readFixture, test } from './support';

test('recognises an imported image with the real engine', async ({ page, preview }) => {
  await preview.updateState({ preview: { ocrEngine: 'real' } });
  await preview.seedMemes([{ bytes: readFixture('japanese.png'), text: null }]);

  await preview.openApp();

  await expect(page.getByRole('button', { name: '眠い' })).toBeVisible({ timeout: 90_000 });
});

test('hands the original bytes to the stand-in share sheet', async ({ page, preview, t }) => {
  const bytes = readFixture('animated.gif');
  await preview.seedMemes([{ bytes }]);
  await preview.openApp();
  await page.getByRole('button', { name: t('library.select'), exact: true }).click();
  await page.getByRole('checkbox').click();

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await preview.closeShareSheet('Send');

  const { shares } = await preview.controls.getOutputs();
  expect(shares).toMatchObject([[{ contentHash: hashBytes(bytes) }]]);
});

test('loads sample memes from the developer panel of a wide window', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`/?${new URLSearchParams({ ...preview.address })}`);
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('No memes yet')).toBeVisible({ timeout: 60_000 });

  await page.getByRole('region', { name: 'Sample memes' }).getByText('English').click();

  await expect(phone.getByTestId('tile').first()).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('alert')).toBeHidden();
});
