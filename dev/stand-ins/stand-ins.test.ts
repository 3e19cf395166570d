import { existsSync } from 'node:fs';
import { join } from 'node:path';

import AdmZip from 'adm-zip';

import { getFixturePath } from '@/test/support/images';
import { createTestPlatform } from '@/test/support/test-platform';

let platform;

beforeEach(() => {
  platform = createTestPlatform();
});

afterEach(() => platform.dispose());

function createWrite(contentHash, expectedVersion = null) {
  return { contentHash, json: '{}', expectedVersion, file: { action: 'keep' } };
}

it('refuses to move a file over an existing one', async () => {
  const [source, destination] = ['a', 'b'].map(text =>
    platform.createPickedFile(Buffer.from(text)),
  );

  await expect(platform.fileStore.moveFile(source.path, destination.path)).rejects.toThrow(
    'exists',
  );
});

it.each([
  ['static.heic', { width: 160, height: 120, isAnimated: false }],
  ['orientation-6.jpg', { width: 300, height: 400, hasLocation: false }],
  ['animated.webp', { width: 160, height: 120, isAnimated: true }],
  ['location.jpg', { hasLocation: true }],
])('reads the properties of %s', async (name, expectedInfo) => {
  const info = await platform.imageCodec.readImageInfo(getFixturePath(name), Infinity);

  expect(info).toMatchObject(expectedInfo);
});

it('extracts no archive entry outside the output directory', async () => {
  const archive = new AdmZip();
  archive.addFile('kept.txt', Buffer.from('kept'));
  archive.addFile('escaped.txt', Buffer.from('escaped')).entryName = '../escaped.txt';
  const { path } = platform.createPickedFile(archive.toBuffer());

  const names = await platform.archiver.extractArchive(path, join(platform.directory, 'output'));

  expect(names).toEqual(['kept.txt']);
  expect(existsSync(join(platform.directory, 'escaped.txt'))).toBe(false);
});

describe('the sync store', () => {
  beforeEach(() => platform.syncStore.ensureZone());

  it('reports a conflict for a write over a stale version', async () => {
    const [{ version }] = await platform.syncStore.pushChanges([createWrite('a')]);
    await platform.syncStore.pushChanges([createWrite('a', version)]);

    const results = await platform.syncStore.pushChanges([createWrite('a', version)]);

    expect(results).toEqual([{ contentHash: 'a', outcome: 'conflict' }]);
  });

  it('returns changes in pages', async () => {
    platform.syncStore.state.pageSize = 2;
    await platform.syncStore.pushChanges(['a', 'b', 'c'].map(hash => createWrite(hash)));

    const firstPage = await platform.syncStore.pullChanges(null);
    const secondPage = await platform.syncStore.pullChanges(firstPage.cursor);

    expect(firstPage.hasMore).toBe(true);
    expect(secondPage).toMatchObject({ records: [{ contentHash: 'c' }], hasMore: false });
  });

  it('expires a cursor when the cloud data is deleted and recreated', async () => {
    const { cursor } = await platform.syncStore.pullChanges(null);
    platform.syncStore.deleteCloudData();
    await platform.syncStore.ensureZone();

    await expect(platform.syncStore.pullChanges(cursor)).rejects.toMatchObject({
      code: 'cloudCursorExpired',
    });
  });
});
