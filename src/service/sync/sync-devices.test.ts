import { readFileSync } from 'node:fs';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { generateImage, readFixture } from '@/test/support/images';
import {
  createDevices,
  interceptNextCall,
  listCloudRecords,
  readRecord,
  syncDevices,
} from '@/test/support/sync-devices';
import { listLibraryFiles, listMemes, saveMeme, saveMemes } from '@/test/support/test-services';

const MINUTE_MILLISECONDS = 60_000;

/** Returns two synced devices, and the same meme as each of them holds it. */
async function createSyncedPair(options) {
  const [a, b] = await createDevices(2);
  const memeOnA = await saveMeme(a, options);
  await syncDevices(a, b);
  const [memeOnB] = await listMemes(b);
  return { a, b, memeOnA, memeOnB };
}

it('delivers a meme with its bytes, tags, text and source', async () => {
  const bytes = readFixture('animated.gif');
  const options = { bytes, tags: ['貓'], text: 'monday', source: 'curated', curatedId: 'c_1' };

  const { b, memeOnA, memeOnB } = await createSyncedPair(options);

  expect(memeOnB).toEqual({ ...memeOnA, id: memeOnB.id });
  expect(readFileSync(b.files.getLibraryPath(memeOnB.filePath))).toEqual(bytes);
});

it('does not recognise a meme that arrives with text', async () => {
  const { b } = await createSyncedPair({ text: '' });

  b.recognitionService.startQueue();
  await b.jobs.waitUntilIdle();

  expect(b.platform.ocrService.state.callCount).toBe(0);
});

it('keeps the order of the library', async () => {
  const [a, b] = await createDevices(2);
  const memes = await saveMemes(a, 5);

  await syncDevices(a, b);

  expect((await listMemes(b)).map(meme => meme.contentHash)).toEqual(
    memes.map(meme => meme.contentHash).reverse(),
  );
});

it('stores the same image from two devices once, with the tags of both', async () => {
  const [a, b] = await createDevices(2);
  const bytes = await generateImage();
  await saveMeme(a, { bytes, tags: ['cat'] });
  b.platform.clock.advanceTime(MINUTE_MILLISECONDS);
  await saveMeme(b, { bytes, tags: ['dog'] });

  await syncDevices(a, b, a);

  expect(await listMemes(a)).toMatchObject([{ tags: ['cat', 'dog'] }]);
  expect(await listMemes(b)).toMatchObject([{ tags: ['cat', 'dog'] }]);
  expect(await listCloudRecords(a)).toHaveLength(1);
});

it('ends with only "dog" when A removes "cat" while B adds "dog"', async () => {
  const { a, b, memeOnA, memeOnB } = await createSyncedPair({ tags: ['cat'] });
  await a.tagService.removeTag([memeOnA.id], 'cat');
  await b.tagService.addTags([memeOnB.id], ['dog']);

  await syncDevices(a, b, a);

  expect(await listMemes(a)).toMatchObject([{ tags: ['dog'] }]);
  expect(await listMemes(b)).toMatchObject([{ tags: ['dog'] }]);
});

it('keeps a meme deleted when B syncs only after A purged it on day 31', async () => {
  const { a, b, memeOnA, memeOnB } = await createSyncedPair();
  await a.memeService.softDeleteMemes([memeOnA.id]);
  [a, b].forEach(device => device.platform.clock.advanceTime(31 * DAY_MILLISECONDS));
  await a.maintenanceService.purgeExpiredMemes();
  await b.tagService.addTags([memeOnB.id], ['dog']);

  await syncDevices(a, b, a);

  expect([await listMemes(a), await listMemes(b)]).toEqual([[], []]);
  expect([await listLibraryFiles(a), await listLibraryFiles(b)]).toEqual([[], []]);
});

it('delivers an edit made at 10:22 and uploaded at 10:25 to a device that pulled at 10:24', async () => {
  const { a, b, memeOnB } = await createSyncedPair();
  b.platform.clock.advanceTime(22 * MINUTE_MILLISECONDS);
  await b.tagService.addTags([memeOnB.id], ['late']);
  a.platform.clock.advanceTime(24 * MINUTE_MILLISECONDS);
  await syncDevices(a);
  b.platform.clock.advanceTime(3 * MINUTE_MILLISECONDS);

  await syncDevices(b, a);

  expect(await listMemes(a)).toMatchObject([{ tags: ['late'] }]);
});

it('keeps a meme deleted when B finishes recognising its text afterwards', async () => {
  const { a, b, memeOnA } = await createSyncedPair();
  await a.memeService.softDeleteMemes([memeOnA.id]);
  b.platform.clock.advanceTime(MINUTE_MILLISECONDS);
  b.platform.ocrService.state.defaultText = 'monday';
  b.recognitionService.startQueue();
  await b.jobs.waitUntilIdle();

  await syncDevices(a, b, a);

  expect([await listMemes(a), await listMemes(b)]).toEqual([[], []]);
  expect(await listMemes(a, { type: 'deleted' })).toMatchObject([{ ocrText: 'monday' }]);
});

it('applies a deletion from a device with a slow clock', async () => {
  const { a, b, memeOnB } = await createSyncedPair();
  b.platform.clock.advanceTime(-DAY_MILLISECONDS);
  await b.memeService.softDeleteMemes([memeOnB.id]);

  await syncDevices(b, a);

  expect(await listMemes(a)).toEqual([]);
});

it('deletes the cloud file of an erased meme', async () => {
  const { a, memeOnA } = await createSyncedPair();
  await a.memeService.softDeleteMemes([memeOnA.id]);
  await a.memeService.eraseMemes([memeOnA.id]);

  await syncDevices(a);

  await expect(
    a.platform.syncStore.downloadFile(memeOnA.contentHash, `${a.platform.directory}/file`),
  ).rejects.toMatchObject({ code: 'cloudFileMissing' });
});

it('uploads the file again when an erased image is saved again', async () => {
  const bytes = await generateImage();
  const { a, b, memeOnA } = await createSyncedPair({ bytes });
  await a.memeService.softDeleteMemes([memeOnA.id]);
  await a.memeService.eraseMemes([memeOnA.id]);
  await syncDevices(a, b);
  await saveMeme(a, { bytes });

  await syncDevices(a, b);

  expect(await listLibraryFiles(b)).toEqual([memeOnA.filePath]);
});

it('uploads no file for a tag edit', async () => {
  const { a, memeOnA } = await createSyncedPair();
  const pushChanges = jest.spyOn(a.platform.syncStore, 'pushChanges');
  await a.tagService.addTags([memeOnA.id], ['cat']);

  await syncDevices(a);

  expect(pushChanges.mock.calls).toMatchObject([[[{ file: { action: 'keep' } }]]]);
});

it('merges and pushes again when another device writes first', async () => {
  const { a, b, memeOnA, memeOnB } = await createSyncedPair();
  await a.tagService.addTags([memeOnA.id], ['cat']);
  await b.tagService.addTags([memeOnB.id], ['dog']);
  interceptNextCall(a, 'pushChanges', () => syncDevices(b));

  await syncDevices(a, b);

  expect(await listMemes(b)).toMatchObject([{ tags: ['cat', 'dog'] }]);
});

it('pushes an edit that was made during a push in the next run', async () => {
  const { a, b, memeOnA } = await createSyncedPair();
  await a.tagService.addTags([memeOnA.id], ['cat']);
  interceptNextCall(a, 'pushChanges', () => a.tagService.addTags([memeOnA.id], ['dog']));

  await syncDevices(a, a, b);

  expect(await listMemes(b)).toMatchObject([{ tags: ['cat', 'dog'] }]);
});

it('keeps the tags of an image that is saved during its own download', async () => {
  const [a, b] = await createDevices(2);
  const bytes = await generateImage();
  const { contentHash } = await saveMeme(a, { bytes, tags: ['cat'] });
  interceptNextCall(b, 'downloadFile', () => saveMeme(b, { bytes, tags: ['dog'] }));

  await syncDevices(a, b, a);

  expect((await readRecord(a, contentHash)).tags).toMatchObject([{ name: 'cat' }, { name: 'dog' }]);
});

it('orders tags that three devices added in the same millisecond by name', async () => {
  const devices = await createDevices(3);
  const bytes = await generateImage();
  for (const [index, name] of ['dog', 'ant', 'cat'].entries()) {
    await saveMeme(devices[index], { bytes, tags: [name] });
  }

  await syncDevices(...devices, ...devices);

  for (const device of devices) {
    expect(await listMemes(device)).toMatchObject([{ tags: ['ant', 'cat', 'dog'] }]);
  }
});

it('agrees on one of two spellings that were added in the same millisecond', async () => {
  const [a, b, c] = await createDevices(3);
  await saveMeme(a, { tags: ['Cat'] });
  await saveMeme(b, { tags: ['cat'] });

  await syncDevices(a, b, a, c);

  for (const device of [a, b, c]) {
    expect(await device.tagService.listTags()).toMatchObject([{ name: 'cat', memeCount: 2 }]);
  }
});
