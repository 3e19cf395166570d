import { expect, type Preview, readFixture, test } from './support';

async function openCloudSync({ page }: Preview): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Cloud sync/ }).click();
}

/** Returns to the app until it has received the change that the other device sends by itself. */
async function expectTiles(preview: Preview, labels: string[]): Promise<void> {
  const tiles = preview.page.getByTestId('tile');
  await expect(async () => {
    await preview.triggerForeground();
    await expect(tiles).toHaveCount(labels.length, { timeout: 2000 });
    for (const name of labels) {
      const tile = preview.page.getByRole('button', { name, exact: true });
      await expect(tile).toBeVisible({ timeout: 2000 });
    }
  }).toPass({ timeout: 30_000 });
}

test('a save, a tag removal and a deletion cross between two devices', async ({
  preview: a,
  secondPreview: b,
  t,
}) => {
  await a.seedMemes([{ tags: ['cat', 'work'], text: 'monday' }]);
  await a.openApp();
  await b.openApp();
  await expectTiles(b, ['cat, work, monday']);

  await test.step('a save on B reaches A with its text', async () => {
    // The meme can arrive before its text, and A's own recognition must not supply one.
    await a.controls.holdOcrJobs();
    await b.pickFiles(
      () => b.page.getByRole('button', { name: t('import.add') }).click(),
      [{ bytes: readFixture('static.webp'), text: 'friday' }],
    );
    await b.page.getByRole('button', { name: 'Done' }).click();
    await expectTiles(a, ['friday', 'cat, work, monday']);
  });

  await test.step('a tag removal on A reaches B', async () => {
    await a.page.getByRole('button', { name: 'cat, work, monday' }).click();
    await a.page.getByRole('button', { name: 'Add tag' }).click();
    await a.page.getByRole('button', { name: 'Remove cat' }).click();
    await a.page.getByRole('button', { name: 'Done' }).click();
    await expectTiles(b, ['friday', 'work, monday']);
  });

  await test.step('a deletion on A reaches B', async () => {
    await a.page.getByRole('button', { name: 'Remove from library' }).click();
    await expectTiles(b, ['friday']);
  });
});

test('a signed-out device says so, and syncs after sign-in', async ({
  preview: a,
  secondPreview: b,
}) => {
  await a.seedMemes([{ text: 'monday' }]);
  await a.updateState({ cloud: { accountId: null } });
  await a.openApp();
  await openCloudSync(a);
  await expect(
    a.page.getByText('Sync off: not signed in to cloud storage on this device').last(),
  ).toBeVisible();

  await a.updateState({ cloud: { accountId: 'account-1' } });
  await a.page.getByRole('button', { name: 'Sync now' }).click();

  await expect(a.page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await b.openApp();
  await expectTiles(b, ['monday']);
});
