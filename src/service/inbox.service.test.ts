import fs from 'node:fs';
import { join } from 'node:path';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { generateImage, hashBytes } from '@/test/support/images';
import { listInboxEntries, shareImage, writeManifest } from '@/test/support/inbox';
import { createTestServices, listMemes, saveMeme } from '@/test/support/test-services';

async function createSharedEntry(tags = []) {
  const services = await createTestServices();
  await shareImage(services.platform, await generateImage(), tags);
  return { services, entryPath: listInboxEntries(services.platform)[0] };
}

it('imports an entry with its tags at launch, and removes it', async () => {
  const { services } = await createSharedEntry(['cats', '貓']);

  services.inboxService.startInbox();
  await services.jobs.waitUntilIdle();

  expect(await listMemes(services)).toMatchObject([{ source: 'share', tags: ['cats', '貓'] }]);
  expect(listInboxEntries(services.platform)).toEqual([]);
  expect(services.inboxService.consumeReport()).toEqual({ importedCount: 1, failureCodes: [] });
});

it('imports and recognises an image that was shared while the app was in the background', async () => {
  const services = await createTestServices();
  services.inboxService.startInbox();
  services.recognitionService.startQueue();
  await services.jobs.waitUntilIdle();
  await shareImage(services.platform, await generateImage());

  services.events.emit('foregrounded');
  await services.jobs.waitUntilIdle();

  expect(await listMemes(services)).toMatchObject([{ ocrStatus: 'done' }]);
});

it('puts the latest shared image first', async () => {
  const services = await createTestServices();
  const images = await Promise.all([1, 2, 3, 4].map(seed => generateImage({ seed })));
  for (const image of images) await shareImage(services.platform, image);

  await services.inboxService.importEntries();

  const hashes = (await listMemes(services)).map(meme => meme.contentHash);
  expect(hashes).toEqual(images.map(hashBytes).reverse());
});

it('stores one copy with both sets of tags when an image is shared twice before launch', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  const outcomes = [
    await shareImage(services.platform, bytes, ['cats']),
    await shareImage(services.platform, bytes, ['work']),
  ];

  await services.inboxService.importEntries();

  expect(outcomes).toEqual(['saved', 'duplicate']);
  expect(await listMemes(services)).toMatchObject([{ tags: ['cats', 'work'] }]);
});

it('adds the tags of a duplicate to the existing meme, and reports nothing', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  await saveMeme(services, { bytes, tags: ['cats'] });
  await shareImage(services.platform, bytes, ['CATS', 'work']);

  await services.inboxService.importEntries();

  expect(await listMemes(services)).toMatchObject([{ source: 'import', tags: ['cats', 'work'] }]);
  expect(services.inboxService.consumeReport()).toEqual({ importedCount: 0, failureCodes: [] });
});

it('cleans tags as the Tag Editor does, and keeps the image when a tag is invalid', async () => {
  const { services } = await createSharedEntry([' #cats ', '', 'x'.repeat(33)]);

  await services.inboxService.importEntries();

  expect(await listMemes(services)).toMatchObject([{ tags: ['cats'] }]);
});

it('leaves an entry without a manifest for the extension to finish', async () => {
  const { services, entryPath } = await createSharedEntry();
  fs.rmSync(join(entryPath, 'manifest.json'));

  await services.inboxService.importEntries();

  expect(await listMemes(services)).toEqual([]);
  expect(listInboxEntries(services.platform)).toEqual([entryPath]);
});

it('removes an entry that has had no manifest for over a day', async () => {
  const { services, entryPath } = await createSharedEntry();
  fs.rmSync(join(entryPath, 'manifest.json'));
  services.platform.clock.advanceTime(DAY_MILLISECONDS + 1);

  await services.inboxService.importEntries();

  expect(await listMemes(services)).toEqual([]);
  expect(listInboxEntries(services.platform)).toEqual([]);
});

it('imports a complete entry of any age', async () => {
  const { services } = await createSharedEntry();
  services.platform.clock.advanceTime(400 * DAY_MILLISECONDS);

  await services.inboxService.importEntries();

  expect(await listMemes(services)).toHaveLength(1);
});

it('keeps an entry of a newer format version, and reports it once', async () => {
  const { services, entryPath } = await createSharedEntry();
  writeManifest(entryPath, JSON.stringify({ version: 2, labels: {} }));

  await services.inboxService.importEntries();
  await services.inboxService.importEntries();

  expect(listInboxEntries(services.platform)).toEqual([entryPath]);
  expect(services.inboxService.consumeReport().failureCodes).toEqual(['inboxEntryTooNew']);
});

it('keeps an entry while the disk is full, and imports it afterwards', async () => {
  const { services } = await createSharedEntry();
  const { volume } = services.platform;
  const { freeByteCount } = volume;

  volume.freeByteCount = 0;
  await services.inboxService.importEntries();
  const reportWhileFull = services.inboxService.consumeReport();
  volume.freeByteCount = freeByteCount;
  await services.inboxService.importEntries();

  expect(reportWhileFull).toEqual({ importedCount: 0, failureCodes: ['diskFull'] });
  expect(await listMemes(services)).toHaveLength(1);
});

it.each([
  ['a truncated manifest', 'inboxEntryDamaged', path => writeManifest(path, '{"version":1,"ta')],
  ['no image', 'inboxEntryDamaged', path => fs.rmSync(join(path, 'image'))],
  ['an empty image', 'fileEmpty', path => fs.truncateSync(join(path, 'image'))],
  ['text as its image', 'formatUnsupported', path => fs.writeFileSync(join(path, 'image'), 'hi')],
])('reports and removes an entry with %s, and imports the next', async (_, code, damageEntry) => {
  const { services, entryPath } = await createSharedEntry();
  damageEntry(entryPath);
  await shareImage(services.platform, await generateImage());

  await services.inboxService.importEntries();

  expect(services.inboxService.consumeReport()).toEqual({ importedCount: 1, failureCodes: [code] });
  expect(listInboxEntries(services.platform)).toEqual([]);
});
