import { AppError } from '@/src/libs/app-error';
import { generateImage } from '@/test/support/images';
import {
  createDevices,
  interceptNextCall,
  listCloudRecords,
  syncDevices,
} from '@/test/support/sync-devices';
import { listMemes, restartServices, saveMeme, saveMemes } from '@/test/support/test-services';

const getActivity = device => device.syncService.getStatus().activity;

async function createSyncedDevice() {
  const [device] = await createDevices(1);
  const meme = await saveMeme(device);
  await syncDevices(device);
  return { device, meme, cloud: device.platform.syncStore.state };
}

/** Resolves once the next call of `method` has begun. That call never ends. */
function blockNextCall(device, method) {
  return new Promise(resolve => {
    interceptNextCall(device, method, () => new Promise(() => resolve()));
  });
}

function recordProgress(device) {
  const reports = [];
  device.events.on('syncStatusChanged', ({ activity }) => reports.push(activity.progress));
  return () => reports.filter(Boolean);
}

describe('status', () => {
  it('keeps the time of the last sync across a restart', async () => {
    const { device } = await createSyncedDevice();

    const { syncService, platform } = await restartServices(device);

    expect(syncService.getStatus().lastSyncedAt).toBe(platform.clock.getTime());
  });

  it.each([
    [{ accountId: null }, { phase: 'signedOut' }],
    [{ fault: 'unreachable' }, { phase: 'failed', errorCode: 'cloudUnreachable' }],
    [{ fault: 'busy' }, { phase: 'failed', errorCode: 'cloudBusy' }],
    [{ fault: 'full' }, { phase: 'failed', errorCode: 'cloudFull' }],
  ])('reports the cloud state %j, and recovers from it', async (changes, activity) => {
    const { device, cloud } = await createSyncedDevice();
    const originalState = { ...cloud };
    Object.assign(cloud, changes);
    await saveMeme(device);

    await device.syncService.syncNow();
    expect(getActivity(device)).toEqual(activity);

    Object.assign(cloud, originalState);
    await syncDevices(device);
    expect(await listCloudRecords(device)).toHaveLength(2);
  });

  it('reports a full disk, and skips no record for it', async () => {
    const [a, b] = await createDevices(2);
    await saveMeme(a);
    await syncDevices(a);
    b.platform.volume.freeByteCount = 1;

    await b.syncService.syncNow();

    expect(b.syncService.getStatus()).toMatchObject({
      activity: { phase: 'failed', errorCode: 'diskFull' },
      skippedCounts: { fileUnavailable: 0 },
    });
  });

  it('reports the progress of uploads and downloads', async () => {
    const [a, b] = await createDevices(2);
    await saveMemes(a, 30);
    const [getUploadReports, getDownloadReports] = [a, b].map(recordProgress);

    await syncDevices(a, b);

    expect(getUploadReports().at(-1)).toEqual({
      direction: 'upload',
      completedCount: 25,
      totalCount: 30,
    });
    expect(getDownloadReports().at(-1)).toEqual({ direction: 'download', completedCount: 30 });
  });
});

describe('transfer', () => {
  it('uploads the newest memes first', async () => {
    const [device] = await createDevices(1);
    const memes = await saveMemes(device, 30);

    await syncDevices(device);

    expect((await listCloudRecords(device)).map(record => record.contentHash)).toEqual(
      memes.map(meme => meme.contentHash).reverse(),
    );
  });

  it('sends a deletion to a full cloud while uploads wait', async () => {
    const { device, meme, cloud } = await createSyncedDevice();
    await saveMemes(device, 30);
    await device.memeService.softDeleteMemes([meme.id]);
    cloud.fault = 'full';

    await device.syncService.syncNow();

    expect(JSON.parse((await listCloudRecords(device))[0].json).state).toBe('softDeleted');
  });

  it('resumes an interrupted download after a restart, without repeating it', async () => {
    const [a, b] = await createDevices(2);
    await saveMemes(a, 30);
    await syncDevices(a);
    b.events.on('libraryChanged', () => (b.platform.syncStore.state.fault = 'unreachable'));
    await b.syncService.syncNow();
    const restartedB = await restartServices(b);
    b.platform.syncStore.state.fault = 'none';
    const downloadFile = jest.spyOn(b.platform.syncStore, 'downloadFile');

    await syncDevices(restartedB);

    expect(await listMemes(restartedB)).toHaveLength(30);
    expect(downloadFile).toHaveBeenCalledTimes(5);
  });

  it('does not upload again after the response to a push was lost', async () => {
    const [device] = await createDevices(1);
    await saveMeme(device);
    const { syncStore } = device.platform;
    const sendWrites = syncStore.pushChanges;
    const pushChanges = jest
      .spyOn(syncStore, 'pushChanges')
      .mockImplementationOnce(async writes => {
        await sendWrites(writes);
        throw new AppError('cloudUnreachable', 'The response was lost');
      });
    await device.syncService.syncNow();

    await syncDevices(device);

    expect(pushChanges).toHaveBeenCalledTimes(1);
  });

  it('follows the cursor through several pages', async () => {
    const [a, b] = await createDevices(2);
    await saveMemes(a, 5);
    b.platform.syncStore.state.pageSize = 2;

    await syncDevices(a, b);

    expect(await listMemes(b)).toHaveLength(5);
  });

  it('scans no table of the library when nothing changed', async () => {
    const { device } = await createSyncedDevice();
    await syncDevices(device);
    const queryRows = jest.spyOn(device.database, 'queryRows');

    await syncDevices(device);

    const plans = await Promise.all(
      [...queryRows.mock.calls].map(([sql, parameters]) =>
        device.database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      ),
    );
    const steps = plans.flat().map(step => step.detail);
    expect(steps).toContainEqual(expect.stringContaining('memesNeedingPush'));
    expect(
      steps.filter(step => /^SCAN (memes|tombstones|cloudFiles)\b(?!.*NeedingPush)/.test(step)),
    ).toEqual([]);
  });
});

describe('stopping', () => {
  it('makes no request while sync is off', async () => {
    const [device] = await createDevices(1);
    const getStatus = jest.spyOn(device.platform.syncStore, 'getStatus');
    await device.settingsService.updateSettings({ syncEnabled: false });

    await device.syncService.syncNow();

    expect(getStatus).not.toHaveBeenCalled();
    expect(getActivity(device)).toEqual({ phase: 'off' });
  });

  it('ends a run during a request when sync is turned off', async () => {
    const [device] = await createDevices(1);
    await saveMemes(device, 30);
    const requestStarted = blockNextCall(device, 'pushChanges');
    const run = device.syncService.syncNow();
    await requestStarted;

    await device.settingsService.updateSettings({ syncEnabled: false });
    await run;

    expect(getActivity(device)).toEqual({ phase: 'off' });
    expect(await listCloudRecords(device)).toEqual([]);
  });

  it('shuts down during a download, and completes it at the next launch', async () => {
    const [a, b] = await createDevices(2);
    await saveMeme(a);
    await syncDevices(a);
    const requestStarted = blockNextCall(b, 'downloadFile');
    b.syncService.startSync();
    await requestStarted;

    const restartedB = await restartServices(b);
    await syncDevices(restartedB);

    expect(await listMemes(restartedB)).toHaveLength(1);
  });
});

describe('pause', () => {
  it('uploads nothing to another account without permission', async () => {
    const { device, cloud } = await createSyncedDevice();
    cloud.accountId = 'account-2';

    await device.syncService.syncNow();

    expect(getActivity(device)).toMatchObject({ phase: 'paused', reason: 'accountChanged' });
    expect(await listCloudRecords(device)).toEqual([]);
    expect(await listMemes(device)).toHaveLength(1);
  });

  it('uploads nothing to an account that signs in during a run', async () => {
    const [a, b] = await createDevices(2);
    b.platform.syncStore.state.accountId = 'account-2';
    await syncDevices(b);
    await saveMemes(a, 30);
    a.events.on('libraryChanged', () => (a.platform.syncStore.state.accountId = 'account-2'));

    await a.syncService.syncNow();

    expect(getActivity(a)).toMatchObject({ phase: 'paused', reason: 'accountChanged' });
    expect(await listCloudRecords(b)).toEqual([]);
  });

  it('continues without a question when the first account returns', async () => {
    const { device, cloud } = await createSyncedDevice();
    cloud.accountId = 'account-2';
    await device.syncService.syncNow();
    cloud.accountId = 'account-1';

    await device.syncService.syncNow();

    expect(getActivity(device)).toEqual({ phase: 'idle' });
  });

  it('merges with the other account after permission, and erases nothing in it', async () => {
    const [a, b] = await createDevices(2);
    const bytes = await generateImage();
    b.platform.syncStore.state.accountId = 'account-2';
    await saveMeme(b, { bytes });
    await saveMeme(a);
    const { id } = await saveMeme(a, { bytes });
    await a.memeService.softDeleteMemes([id]);
    await a.memeService.eraseMemes([id]);
    await syncDevices(a, b);
    a.platform.syncStore.state.accountId = 'account-2';
    await a.syncService.syncNow();

    await a.syncService.confirmUpload();
    await syncDevices(b);

    expect(await listMemes(a)).toHaveLength(2);
    expect(await listMemes(b)).toHaveLength(2);
  });

  it('soft-deletes nothing in the other account', async () => {
    const [a, b] = await createDevices(2);
    const bytes = await generateImage();
    b.platform.syncStore.state.accountId = 'account-2';
    await saveMeme(b, { bytes });
    await a.memeService.softDeleteMemes([(await saveMeme(a, { bytes })).id]);
    await syncDevices(a, b);
    a.platform.syncStore.state.accountId = 'account-2';
    await a.syncService.syncNow();

    await a.syncService.confirmUpload();
    await syncDevices(b);

    expect(await listMemes(b)).toHaveLength(1);
  });

  it('does not recreate deleted cloud data without permission', async () => {
    const { device } = await createSyncedDevice();
    device.platform.syncStore.deleteCloudData();

    await device.syncService.syncNow();
    await device.syncService.syncNow();

    expect(getActivity(device)).toMatchObject({ phase: 'paused', reason: 'dataDeleted' });
    expect(await listMemes(device)).toHaveLength(1);
  });

  it('uploads the library of every device again after one gives permission', async () => {
    const [a, b, c] = await createDevices(3);
    await saveMeme(a);
    await saveMeme(b);
    await syncDevices(a, b);
    a.platform.syncStore.deleteCloudData();
    await a.syncService.syncNow();

    await a.syncService.confirmUpload();
    await syncDevices(b, c);

    expect(await listMemes(c)).toHaveLength(2);
  });
});
