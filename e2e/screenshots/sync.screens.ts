import type { TFunction } from 'i18next';

import type { DeviceStateChanges } from '@/dev/server/controls';

import { defineScreenState, expect, type Preview } from '../support';

async function openSettings(preview: Preview, t: TFunction): Promise<void> {
  await preview.openApp();
  await preview.page.getByRole('tab', { name: t('common.tabs.settings') }).click();
}

async function openCloudSync(preview: Preview, t: TFunction): Promise<void> {
  await openSettings(preview, t);
  await preview.page.getByRole('button', { name: t('sync.title') }).click();
}

function expectHeading({ page }: Preview, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Shows the page two minutes after a successful sync. */
async function openSyncedLibrary(preview: Preview, t: TFunction): Promise<void> {
  await preview.seedSampleMemes(3);
  await openCloudSync(preview, t);
  await expectHeading(preview, t('sync.upToDate.title'));
  await preview.controls.advanceClock(2 * 60_000);
}

function defineCloudState(
  stateName: string,
  cloud: DeviceStateChanges['cloud'],
  getTitle: (t: TFunction) => string,
): void {
  defineScreenState(stateName, async ({ preview, t }) => {
    await openSyncedLibrary(preview, t);
    await preview.updateState({ cloud });
    await preview.triggerForeground();
    await expectHeading(preview, getTitle(t));
  });
}

defineCloudState('sync-signed-out', { accountId: null }, t => t('sync.signedOut.title'));
defineCloudState('sync-unreachable', { fault: 'unreachable' }, t => t('sync.failed.title'));
defineCloudState('sync-account-changed', { accountId: 'account-2' }, t =>
  t('sync.paused.accountChanged.title'),
);

defineScreenState('sync-up-to-date', ({ preview, t }) => openSyncedLibrary(preview, t));

defineScreenState('sync-off', async ({ page, preview, t }) => {
  await openSyncedLibrary(preview, t);
  await page.getByRole('switch', { name: t('sync.title') }).click();
  await expectHeading(preview, t('sync.off.title'));
});

defineScreenState('sync-uploading', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(40);
  await preview.holdCalls('syncStore.pushChanges', { skipCount: 1 });
  await openCloudSync(preview, t);
  const name = t('sync.syncing.uploading', { completedCount: 25, totalCount: 40 });
  await expect(page.getByRole('progressbar', { name })).toBeVisible();
});

defineScreenState('sync-cloud-full', async ({ preview, t }) => {
  await preview.seedSampleMemes(3);
  await preview.updateState({ cloud: { fault: 'full' } });
  await openCloudSync(preview, t);
  await expectHeading(preview, t('sync.failed.title'));
});

defineScreenState('sync-data-deleted', async ({ preview, t }) => {
  await openSyncedLibrary(preview, t);
  await preview.controls.deleteCloudData();
  await preview.triggerForeground();
  await expectHeading(preview, t('sync.paused.dataDeleted.title'));
});

defineScreenState('sync-skipped-records', async ({ page, preview, t }) => {
  const records = ['{"formatVersion":2}', '{"formatVersion":2}', '{'].map((json, index) => ({
    contentHash: String(index).repeat(64),
    version: '1',
    json,
  }));
  await page.route('**/syncStore.pullChanges', route =>
    route.fulfill({ json: { result: { records, cursor: '1', hasMore: false } } }),
  );
  await openCloudSync(preview, t);
  await expectHeading(preview, t('sync.partial.title'));
});

defineScreenState('settings-sync-signed-out', async ({ page, preview, t }) => {
  await preview.updateState({ cloud: { accountId: null } });
  await openSettings(preview, t);
  await expect(page.getByText(t('errors.cloudSignedOut'))).toBeVisible();
});
