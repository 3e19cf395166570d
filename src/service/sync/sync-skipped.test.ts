import { rmSync, writeFileSync } from 'node:fs';

import { generateImage } from '@/test/support/images';
import {
  createDevices,
  listCloudRecords,
  syncDevices,
  writeCloudRecord,
} from '@/test/support/sync-devices';
import {
  listLibraryFiles,
  listMemes,
  restartServices,
  saveMeme,
  saveMemes,
} from '@/test/support/test-services';

const getSkippedCounts = device => device.syncService.getStatus().skippedCounts;
const createUpload = (device, bytes) => ({
  action: 'upload',
  path: device.platform.createPickedFile(bytes).path,
});

/** A has uploaded two memes. The test damages `target`, and B has not synced yet. */
async function createCloudWithTwoMemes() {
  const [a, b] = await createDevices(2);
  const [otherMeme] = await saveMemes(a, 2);
  await syncDevices(a);
  const [target] = await listCloudRecords(a);
  return { a, b, target, otherMeme };
}

describe.each([
  ['invalid', '{"formatVersion":1,"state":7}'],
  ['newerFormat', '{"formatVersion":2}'],
])('a record that is skipped as %s', (reason, json) => {
  it('is counted, and the rest sync', async () => {
    const { a, b, target, otherMeme } = await createCloudWithTwoMemes();
    await writeCloudRecord(a, target.contentHash, json);

    await syncDevices(b);

    expect(await listMemes(b)).toMatchObject([{ contentHash: otherMeme.contentHash }]);
    expect(getSkippedCounts(await restartServices(b))[reason]).toBe(1);
  });

  it('is not overwritten by a local edit or an erasure', async () => {
    const { a, target } = await createCloudWithTwoMemes();
    await writeCloudRecord(a, target.contentHash, json);
    const [{ id }] = await listMemes(a);

    await a.memeService.softDeleteMemes([id]);
    await syncDevices(a);
    await a.memeService.eraseMemes([id]);
    await syncDevices(a);

    expect((await listCloudRecords(a)).at(-1)).toMatchObject({ json });
  });

  it('receives the waiting edit once it is valid again', async () => {
    const { a, b, target } = await createCloudWithTwoMemes();
    await writeCloudRecord(a, target.contentHash, json);
    await a.tagService.addTags([(await listMemes(a))[0].id], ['cat']);
    await syncDevices(a);

    await writeCloudRecord(a, target.contentHash, target.json);
    await syncDevices(a, b);

    expect(await listMemes(b)).toMatchObject([{ tags: ['cat'] }, { tags: [] }]);
    expect(getSkippedCounts(a)[reason]).toBe(0);
  });
});

it.each([
  ['is missing', async () => ({ action: 'delete' })],
  ['has another hash', async device => createUpload(device, await generateImage())],
  ['is not an image', async device => createUpload(device, Buffer.from('text'))],
])('skips a record whose cloud file %s', async (_description, createFileChange) => {
  const { a, b, target, otherMeme } = await createCloudWithTwoMemes();
  await writeCloudRecord(a, target.contentHash, target.json, await createFileChange(a));

  await syncDevices(b);

  expect(await listLibraryFiles(b)).toEqual([otherMeme.filePath]);
  expect(await listMemes(b)).toHaveLength(1);
  expect(getSkippedCounts(b).fileUnavailable).toBe(1);
});

it('downloads a file in a later run after its download failed', async () => {
  const { b } = await createCloudWithTwoMemes();
  const downloadFile = jest.spyOn(b.platform.syncStore, 'downloadFile');
  downloadFile.mockRejectedValue(new Error('The asset is not available'));
  await syncDevices(b);
  downloadFile.mockRestore();

  await syncDevices(b);

  expect(await listMemes(b)).toHaveLength(2);
  expect(getSkippedCounts(b).fileUnavailable).toBe(0);
});

it.each([
  ['missing', path => rmSync(path)],
  ['damaged', path => writeFileSync(path, 'text')],
])('uploads the other memes when one local file is %s', async (_description, damageFile) => {
  const [a] = await createDevices(1);
  const [, meme] = await saveMemes(a, 3);
  damageFile(a.files.getLibraryPath(meme.filePath));

  await syncDevices(a);

  expect(await listCloudRecords(a)).toHaveLength(2);
  expect(getSkippedCounts(a).localFileUnavailable).toBe(1);
});

it('restores a missing local file when its record changes', async () => {
  const [a, b] = await createDevices(2);
  const meme = await saveMeme(a);
  await syncDevices(a, b);
  rmSync(b.files.getLibraryPath(meme.filePath));
  await a.tagService.addTags([meme.id], ['cat']);

  await syncDevices(a, b);

  expect(await listLibraryFiles(b)).toEqual([meme.filePath]);
});
