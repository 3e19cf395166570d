import { cloudModule } from '@/modules/quipbox-cloud';

import { createSyncStore } from './sync-store';

jest.mock('@/modules/quipbox-cloud', () => ({
  cloudModule: { fetchChanges: jest.fn(), saveRecords: jest.fn(), downloadFile: jest.fn() },
}));

const syncStore = createSyncStore('iCloud.container');

function createFailure(cloudKitCode, fields = {}) {
  return { failure: { code: `CKErrorDomain:${cloudKitCode}`, message: 'Failed', ...fields } };
}

function createWrite(contentHash, file = { action: 'keep' }) {
  return { contentHash, json: '{}', expectedVersion: 'v1', file };
}

it.each([
  ['networkUnavailable', 3, 'cloudUnreachable'],
  ['requestRateLimited', 7, 'cloudBusy'],
  ['notAuthenticated', 9, 'cloudSignedOut'],
  ['changeTokenExpired', 21, 'cloudCursorExpired'],
  ['quotaExceeded', 25, 'cloudFull'],
  ['zoneNotFound', 26, 'cloudDataDeleted'],
  ['userDeletedZone', 28, 'cloudDataDeleted'],
  ['accountTemporarilyUnavailable', 36, 'cloudUnreachable'],
])('maps %s (%d) to %s', async (_name, cloudKitCode, code) => {
  cloudModule.fetchChanges.mockResolvedValue(createFailure(cloudKitCode));

  await expect(syncStore.pullChanges(null)).rejects.toMatchObject({ code });
});

it("keeps the server's retry delay", async () => {
  cloudModule.fetchChanges.mockResolvedValue(createFailure(7, { retryAfterSeconds: 30 }));

  await expect(syncStore.pullChanges(null)).rejects.toMatchObject({ retryAfterSeconds: 30 });
});

it.each([
  [{ action: 'keep' }, { uploadPath: null, deletesFile: false }],
  [{ action: 'delete' }, { uploadPath: null, deletesFile: true }],
  [
    { action: 'upload', path: '/a.png' },
    { uploadPath: '/a.png', deletesFile: false },
  ],
])('sends the file change %j with the expected version', async (file, expectedFields) => {
  cloudModule.saveRecords.mockResolvedValue({ outcomes: { a: { version: 'v2' } } });

  await syncStore.pushChanges([createWrite('a', file)]);

  expect(cloudModule.saveRecords).toHaveBeenLastCalledWith('iCloud.container', [
    { contentHash: 'a', json: '{}', expectedVersion: 'v1', ...expectedFields },
  ]);
});

it('reports each write as saved or in conflict, in the order of the writes', async () => {
  cloudModule.saveRecords.mockResolvedValue({
    outcomes: { absent: createFailure(11), stale: createFailure(14), current: { version: 'v2' } },
  });

  const results = await syncStore.pushChanges(
    ['current', 'stale', 'absent'].map(contentHash => createWrite(contentHash)),
  );

  expect(results).toEqual([
    { contentHash: 'current', outcome: 'saved', version: 'v2' },
    { contentHash: 'stale', outcome: 'conflict' },
    { contentHash: 'absent', outcome: 'conflict' },
  ]);
});

it('rejects with cloudFull when one record exceeds the quota', async () => {
  cloudModule.saveRecords.mockResolvedValue({
    outcomes: { a: { version: 'v2' }, b: createFailure(25) },
  });

  await expect(syncStore.pushChanges([createWrite('a'), createWrite('b')])).rejects.toMatchObject({
    code: 'cloudFull',
  });
});

it('halves a request until it is within the limit', async () => {
  cloudModule.saveRecords.mockImplementation(async (_containerId, writes) =>
    writes.length > 2
      ? createFailure(27)
      : {
          outcomes: Object.fromEntries(writes.map(write => [write.contentHash, { version: 'v2' }])),
        },
  );

  const results = await syncStore.pushChanges([...'abcde'].map(name => createWrite(name)));

  expect(results.map(result => result.contentHash)).toEqual([...'abcde']);
});

it('retries only the records that report the limit, in halves', async () => {
  const savedHashes = [];
  cloudModule.saveRecords.mockImplementation(async (_containerId, [firstWrite, ...otherWrites]) => {
    savedHashes.push(firstWrite.contentHash);
    const failures = otherWrites.map(write => [write.contentHash, createFailure(27)]);
    return {
      outcomes: { [firstWrite.contentHash]: { version: 'v2' }, ...Object.fromEntries(failures) },
    };
  });

  const results = await syncStore.pushChanges([...'abcde'].map(name => createWrite(name)));

  expect(results.map(result => result.outcome)).toEqual(Array(5).fill('saved'));
  expect(savedHashes).toEqual([...'abcde']);
});

it('rejects when a single write exceeds the request limit', async () => {
  cloudModule.saveRecords.mockResolvedValue(createFailure(27));

  await expect(syncStore.pushChanges([createWrite('a')])).rejects.toThrow('CKErrorDomain:27');
});

it.each([
  ['unknownItem', 11],
  ['assetNotAvailable', 35],
])('rejects a download with cloudFileMissing on %s (%d)', async (_name, cloudKitCode) => {
  cloudModule.downloadFile.mockResolvedValue(createFailure(cloudKitCode));

  await expect(syncStore.downloadFile('a', '/a.png')).rejects.toMatchObject({
    code: 'cloudFileMissing',
  });
});
