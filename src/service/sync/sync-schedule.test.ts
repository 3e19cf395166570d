import { rmSync } from 'node:fs';

import { createDevices, interceptNextCall, listCloudRecords } from '@/test/support/sync-devices';
import { saveMeme } from '@/test/support/test-services';

import { CHANGE_DELAY_MILLISECONDS } from './sync-timer';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Returns a device that has run its launch sync. Each run pulls once. */
async function startDevice(cloudState = {}) {
  const [device] = await createDevices(1);
  Object.assign(device.platform.syncStore.state, cloudState);
  const pullChanges = jest.spyOn(device.platform.syncStore, 'pullChanges');
  device.syncService.startSync();
  await device.jobs.waitUntilIdle();
  pullChanges.mockClear();
  return { device, pullChanges, cloud: device.platform.syncStore.state };
}

/** Runs the next timer and the jobs that it starts, and returns its delay in seconds. */
async function runNextTimer(device) {
  const startTime = jest.now();
  jest.advanceTimersToNextTimer();
  await device.jobs.waitUntilIdle();
  return (jest.now() - startTime) / 1000;
}

it('syncs at launch', async () => {
  const { device } = await startDevice();

  expect(device.syncService.getStatus().lastSyncedAt).not.toBeNull();
});

it('syncs on foreground', async () => {
  const { device, pullChanges } = await startDevice();

  device.events.emit('foregrounded');
  await device.jobs.waitUntilIdle();

  expect(pullChanges).toHaveBeenCalledTimes(1);
});

it('syncs when it is turned on', async () => {
  const { device, pullChanges } = await startDevice();
  await device.settingsService.updateSettings({ syncEnabled: false });

  await device.settingsService.updateSettings({ syncEnabled: true });
  await device.jobs.waitUntilIdle();

  expect(pullChanges).toHaveBeenCalledTimes(1);
});

it('syncs once shortly after several changes, and then schedules nothing', async () => {
  const { device, pullChanges } = await startDevice();
  await saveMeme(device);
  await saveMeme(device);

  const delaySeconds = await runNextTimer(device);
  await runNextTimer(device);

  expect(delaySeconds * 1000).toBe(CHANGE_DELAY_MILLISECONDS);
  expect(pullChanges).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
  expect(await listCloudRecords(device)).toHaveLength(2);
});

it('does not loop on a meme that it cannot upload', async () => {
  const { device } = await startDevice();
  const meme = await saveMeme(device);
  rmSync(device.files.getLibraryPath(meme.filePath));

  await runNextTimer(device);

  expect(jest.getTimerCount()).toBe(0);
});

it('syncs a change that was made during a run', async () => {
  const { device } = await startDevice();
  await saveMeme(device);
  interceptNextCall(device, 'pushChanges', async () => {
    await saveMeme(device);
    jest.advanceTimersByTime(CHANGE_DELAY_MILLISECONDS);
  });

  await runNextTimer(device);
  await runNextTimer(device);

  expect(await listCloudRecords(device)).toHaveLength(2);
});

it('doubles the retry delay up to 15 minutes', async () => {
  const { device } = await startDevice({ fault: 'unreachable' });

  const delays = [];
  while (delays.length < 10) {
    delays.push(await runNextTimer(device));
  }

  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
});

it('returns to the first retry delay after a success', async () => {
  const { device, cloud } = await startDevice({ fault: 'unreachable' });
  cloud.fault = 'none';
  await runNextTimer(device);
  cloud.fault = 'unreachable';

  await device.syncService.syncNow();

  expect(await runNextTimer(device)).toBe(5);
});

it('keeps the delay that a busy cloud names, despite a change and a foreground', async () => {
  const { device, cloud, pullChanges } = await startDevice({ fault: 'busy' });
  cloud.fault = 'none';

  await saveMeme(device);
  device.events.emit('foregrounded');
  await device.jobs.waitUntilIdle();

  expect(pullChanges).not.toHaveBeenCalled();
  expect(await runNextTimer(device)).toBe(30);
});

it('syncs by itself after the user signs in', async () => {
  const { device, cloud } = await startDevice({ accountId: null });
  cloud.accountId = 'account-1';

  await runNextTimer(device);

  expect(device.syncService.getStatus().activity).toEqual({ phase: 'idle' });
});

it('cancels the retry when it is turned off', async () => {
  const { device } = await startDevice({ fault: 'unreachable' });

  await device.settingsService.updateSettings({ syncEnabled: false });

  expect(jest.getTimerCount()).toBe(0);
});
