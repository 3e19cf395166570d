import { readFileSync, rmSync } from 'node:fs';

import { generateImage, hashBytes, readFixture } from '@/test/support/images';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  restartServices,
  saveMeme,
  saveMemes,
} from '@/test/support/test-services';

it('stores the original bytes under their SHA-256 hash', async () => {
  const services = await createTestServices();
  const bytes = readFixture('animated.gif');

  const meme = await saveMeme(services, { bytes });

  expect(meme).toMatchObject({ filePath: `${hashBytes(bytes)}.gif`, isAnimated: true });
  expect(readFileSync(services.files.getLibraryPath(meme.filePath))).toEqual(bytes);
});

it('hashes the whole of a file that exceeds the first read', async () => {
  const services = await createTestServices();
  const bytes = Buffer.concat([await generateImage(), Buffer.alloc(300 * 1024, 1)]);

  const meme = await saveMeme(services, { bytes });

  expect(meme.contentHash).toBe(hashBytes(bytes));
});

it('stores the displayed dimensions of a JPEG with EXIF orientation 6', async () => {
  const services = await createTestServices();

  const meme = await saveMeme(services, { bytes: readFixture('orientation-6.jpg') });

  expect(meme).toMatchObject({ width: 300, height: 400 });
});

it('puts a new meme first even when the clock has gone back', async () => {
  const services = await createTestServices();
  const first = await saveMeme(services);
  services.platform.clock.advanceTime(-60_000);

  const second = await saveMeme(services);

  expect(await listMemes(services)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it('gives distinct sort keys to many memes with the same createdAt', async () => {
  const services = await createTestServices();

  const memes = await saveMemes(services, 120, { createdAt: 1000 });

  expect(new Set(memes.map(meme => meme.sortKey)).size).toBe(120);
});

it('adds the tags and curatedId of a duplicate to the existing meme', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  const { id, createdAt } = await saveMeme(services, { bytes, tags: ['cats'] });

  await saveMeme(services, { bytes, tags: ['Cats', 'work'], source: 'curated', curatedId: 'c_1' });

  expect(await listMemes(services)).toMatchObject([
    { id, createdAt, source: 'import', curatedId: 'c_1', tags: ['cats', 'work'] },
  ]);
});

it('stores one meme when the same image is saved twice at once', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();

  await Promise.all([saveMeme(services, { bytes }), saveMeme(services, { bytes })]);

  expect(await listMemes(services)).toHaveLength(1);
});

it('restores a soft-deleted meme to the top, with its tags, when it is saved again', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  const meme = await saveMeme(services, { bytes, tags: ['cats'] });
  const newerMeme = await saveMeme(services);
  await services.memeService.softDeleteMemes([meme.id]);

  await saveMeme(services, { bytes });

  expect(await listMemes(services)).toMatchObject([
    { id: meme.id, deletedAt: null, tags: ['cats'] },
    { id: newerMeme.id },
  ]);
});

it('saves an erased image again without its former tags', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  const { id } = await saveMeme(services, { bytes, tags: ['cats'] });
  await services.memeService.softDeleteMemes([id]);
  await services.memeService.eraseMemes([id]);

  const meme = await saveMeme(services, { bytes });

  expect(meme.tags).toEqual([]);
  expect(await listLibraryFiles(services)).toEqual([meme.filePath]);
});

it('replaces a missing file when the same image is saved again', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  const meme = await saveMeme(services, { bytes });
  rmSync(services.files.getLibraryPath(meme.filePath));

  await saveMeme(services, { bytes });

  expect(await listLibraryFiles(services)).toEqual([meme.filePath]);
});

it('keeps a meme with its tags and text across a restart', async () => {
  const services = await createTestServices();
  const meme = await saveMeme(services, { tags: ['貓', "it's"], text: 'line "one"\n二行目' });

  const restartedServices = await restartServices(services);

  expect(await listMemes(restartedServices)).toEqual([meme]);
  expect(meme).toMatchObject({ tags: ['貓', "it's"], ocrText: 'line "one"\n二行目' });
});
