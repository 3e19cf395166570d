import { readStoredRecords } from '@/src/service/library/stored-records';
import type { FileChange, RemoteRecord } from '@/src/types/platform';
import type { MemeRecord } from '@/src/types/record.type';

import { createTestPlatform } from './test-platform';
import { createTestServices, type TestServices } from './test-services';

/** Returns devices that share one cloud. Each has its own clock. */
export async function createDevices(deviceCount: number): Promise<TestServices[]> {
  const devices = [await createTestServices()];
  const { cloudDirectory } = devices[0].platform;
  while (devices.length < deviceCount) {
    devices.push(await createTestServices(createTestPlatform({ cloudDirectory })));
  }
  return devices;
}

/** Syncs the devices in order, and rejects unless each run succeeds. */
export async function syncDevices(...devices: TestServices[]): Promise<void> {
  for (const { syncService, platform } of devices) {
    await syncService.syncNow();
    const { activity } = syncService.getStatus();
    if (activity.phase !== 'idle') {
      const cause = platform.system.loggedErrors.at(-1);
      throw new Error(`Sync ended with ${JSON.stringify(activity)}`, { cause });
    }
  }
}

export async function readRecord(
  { database }: Pick<TestServices, 'database'>,
  contentHash: string,
): Promise<MemeRecord | undefined> {
  return (await readStoredRecords(database, [contentHash])).get(contentHash)?.record;
}

/** Returns the records of the device's account, in the order of their last write. */
export async function listCloudRecords({ platform }: TestServices): Promise<RemoteRecord[]> {
  await platform.syncStore.ensureZone();
  let page = await platform.syncStore.pullChanges(null);
  const records = [...page.records];
  while (page.hasMore) {
    page = await platform.syncStore.pullChanges(page.cursor);
    records.push(...page.records);
  }
  return records;
}

/** Writes to the cloud as another client would, without validation. */
export async function writeCloudRecord(
  device: TestServices,
  contentHash: string,
  json: string,
  file: FileChange = { action: 'keep' },
): Promise<void> {
  const current = (await listCloudRecords(device)).find(
    record => record.contentHash === contentHash,
  );
  const expectedVersion = current?.version ?? null;
  await device.platform.syncStore.pushChanges([{ contentHash, json, expectedVersion, file }]);
}

/** Runs `action` inside the next call of a store method, before the request reaches the cloud. */
export function interceptNextCall(
  { platform: { syncStore } }: TestServices,
  method: 'pullChanges' | 'pushChanges' | 'downloadFile',
  action: () => Promise<unknown>,
): void {
  const sendRequest = syncStore[method] as (...args: unknown[]) => Promise<never>;
  syncStore[method] = async (...args: unknown[]) => {
    syncStore[method] = sendRequest;
    await action();
    return sendRequest(...args);
  };
}
