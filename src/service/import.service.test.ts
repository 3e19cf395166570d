import { existsSync } from 'node:fs';

import sharp from 'sharp';

import { MAX_IMAGE_BYTE_COUNT } from '@/src/libs/limits';
import { generateImage, hashBytes, readFixture } from '@/test/support/images';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  saveMeme,
} from '@/test/support/test-services';

function pickFiles(services, images) {
  return images.map(bytes => services.platform.createPickedFile(bytes, 'a.jpg'));
}

async function pickDistinctFiles(services, fileCount) {
  const images = await Promise.all(Array.from({ length: fileCount }, () => generateImage()));
  return pickFiles(services, images);
}

it('counts a byte-identical file as a duplicate', async () => {
  const services = await createTestServices();
  const [first, second] = [await generateImage(), await generateImage()];

  const summary = await services.importService.importFiles(
    pickFiles(services, [first, second, first]),
  );

  expect(summary).toMatchObject({
    importedMemeIds: { length: 2 },
    duplicateCount: 1,
    failures: [],
  });
});

it.each([
  ['static.heic', 'image/heic', /\.heic$/],
  ['static.webp', 'image/webp', /\.webp$/],
])('stores the bytes of %s in a file named a.jpg as %s', async (fixture, mimeType, extension) => {
  const services = await createTestServices();

  await services.importService.importFiles(pickFiles(services, [readFixture(fixture)]));

  expect(await listMemes(services)).toMatchObject([
    { mimeType, filePath: expect.stringMatching(extension) },
  ]);
});

describe.each([
  ['fileEmpty', async () => Buffer.alloc(0)],
  ['fileTooLarge', async () => Buffer.alloc(MAX_IMAGE_BYTE_COUNT + 1)],
  ['formatUnsupported', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['imageUndecodable', async () => readFixture('monday.png').subarray(0, 40)],
  [
    'imageTooManyPixels',
    () =>
      sharp({ create: { width: 10_001, height: 10_000, channels: 3, background: 'white' } })
        .png({ compressionLevel: 1 })
        .toBuffer(),
  ],
])('a file that fails with %s', (code, createBytes) => {
  it('fails alone and leaves no file', async () => {
    const services = await createTestServices();
    const files = pickFiles(services, [await createBytes(), await generateImage()]);

    const summary = await services.importService.importFiles(files);

    expect(summary).toMatchObject({
      importedMemeIds: { length: 1 },
      failures: [{ position: 1, code }],
    });
    expect(await listLibraryFiles(services)).toHaveLength(1);
    expect(files.filter(({ path }) => existsSync(path))).toEqual([]);
  });
});

it('reports a picked item that has no file', async () => {
  const services = await createTestServices();
  const path = `${services.platform.directory}/absent.jpg`;

  const summary = await services.importService.importFiles([{ path, name: null }]);

  expect(summary.failures).toEqual([{ position: 1, name: null, code: 'fileMissing' }]);
});

it('keeps the saved memes and adds no file when the disk is full', async () => {
  const services = await createTestServices();
  const meme = await saveMeme(services);
  const files = await pickDistinctFiles(services, 1);
  services.platform.volume.freeByteCount = 0;

  const summary = await services.importService.importFiles(files);

  expect(summary.failures).toMatchObject([{ code: 'diskFull' }]);
  expect(await listMemes(services)).toEqual([meme]);
  expect(await listLibraryFiles(services)).toEqual([meme.filePath]);
});

it('reports the position of each file', async () => {
  const services = await createTestServices();
  const onProgress = jest.fn();

  await services.importService.importFiles(await pickDistinctFiles(services, 2), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { position: 1, totalCount: 2 },
    { position: 2, totalCount: 2 },
  ]);
});

it('finishes the current file on Stop and deletes the rest', async () => {
  const services = await createTestServices();
  const files = await pickDistinctFiles(services, 4);
  const controller = new AbortController();

  const summary = await services.importService.importFiles(files, {
    signal: controller.signal,
    onProgress: ({ position }) => position === 2 && controller.abort(),
  });

  expect(summary).toMatchObject({ importedMemeIds: { length: 2 }, wasStopped: true });
  expect(files.filter(({ path }) => existsSync(path))).toEqual([]);
});

it('refuses more than 50 photos from the picker', async () => {
  const services = await createTestServices();
  const files = pickFiles(services, Array(51).fill(await generateImage()));
  jest.spyOn(services.platform.imagePicker, 'pickImages').mockResolvedValue(files);

  await expect(services.importService.pickPhotos()).rejects.toMatchObject({
    code: 'tooManyImages',
  });
});

describe('an import of several batches', () => {
  it('keeps the order of the files, with the last one on top', async () => {
    const services = await createTestServices();
    const images = await Promise.all(Array.from({ length: 25 }, () => generateImage()));

    await services.importService.importFiles(pickFiles(services, images));

    const contentHashes = (await listMemes(services)).map(meme => meme.contentHash);
    expect(contentHashes).toEqual(images.map(bytes => hashBytes(bytes)).reverse());
  });

  it('stores one meme for identical files in one batch, and deletes every copy', async () => {
    const services = await createTestServices();
    const files = pickFiles(services, Array(25).fill(await generateImage()));

    const summary = await services.importService.importFiles(files);

    expect(summary).toMatchObject({ importedMemeIds: { length: 1 }, duplicateCount: 24 });
    expect(files.filter(({ path }) => existsSync(path))).toEqual([]);
  });

  it('saves the files of an unfinished batch on Stop', async () => {
    const services = await createTestServices();
    const controller = new AbortController();

    await services.importService.importFiles(await pickDistinctFiles(services, 25), {
      signal: controller.signal,
      onProgress: ({ position }) => position === 4 && controller.abort(),
    });

    expect(await listMemes(services)).toHaveLength(4);
  });
});
