import { createInboxWriter } from '@/dev/share-extension/inbox-writer';
import { yieldToEventLoop } from '@/src/libs/batches';
import { getShardPath } from '@/src/libs/inbox-format';
import { convertToTombstone } from '@/src/libs/record-edits';
import { generateImage, hashBytes } from '@/test/support/images';
import { listInboxEntries, shareImage } from '@/test/support/inbox';
import { createTestServices, saveMeme } from '@/test/support/test-services';

async function startInbox(services) {
  services.inboxService.startInbox();
  await services.jobs.waitUntilIdle();
  return services;
}

async function shareWhenIdle(services, bytes) {
  await services.jobs.waitUntilIdle();
  return shareImage(services.platform, bytes);
}

it('publishes at launch the hashes of memes that were saved earlier', async () => {
  const services = await createTestServices();
  const bytes = await generateImage();
  await saveMeme(services, { bytes });

  await startInbox(services);

  expect(await shareWhenIdle(services, bytes)).toBe('duplicate');
});

it('rewrites only the shard of a saved meme', async () => {
  const services = await startInbox(await createTestServices());
  const { fileStore } = services.platform;
  const writeText = jest.spyOn(fileStore, 'writeText');

  const { contentHash } = await saveMeme(services);
  await services.jobs.waitUntilIdle();

  const shardPath = getShardPath(fileStore.directories.appGroup, contentHash);
  expect(writeText.mock.calls).toEqual([[shardPath, contentHash]]);
});

it.each([
  ['soft-deleted', (services, ids) => services.memeService.softDeleteMemes(ids)],
  [
    'purged while live',
    (services, ids) =>
      services.recordWriter.editMemes(ids, (record, now) =>
        convertToTombstone({ ...record, deletedAt: now }),
      ),
  ],
])('withdraws the hash of a meme that is %s', async (_, deleteMemes) => {
  const services = await startInbox(await createTestServices());
  const bytes = await generateImage();
  const meme = await saveMeme(services, { bytes });
  await services.jobs.waitUntilIdle();

  await deleteMemes(services, [meme.id]);

  expect(await shareWhenIdle(services, bytes)).toBe('saved');
});

it('publishes on the next foreground what a failed write left out', async () => {
  const services = await startInbox(await createTestServices());
  const bytes = await generateImage();
  jest.spyOn(services.platform.fileStore, 'writeText').mockRejectedValueOnce(new Error('EIO'));
  await saveMeme(services, { bytes });
  await services.jobs.waitUntilIdle();

  services.events.emit('foregrounded');

  expect(await shareWhenIdle(services, bytes)).toBe('duplicate');
});

it('keeps an imported entry until its hash is published', async () => {
  const services = await createTestServices();
  const { platform } = services;
  const bytes = await generateImage();
  await shareImage(platform, bytes);
  const { writeText } = platform.fileStore;
  let entryCount;
  platform.fileStore.writeText = async (path, text) => {
    if (text === hashBytes(bytes)) {
      await yieldToEventLoop();
      entryCount ??= listInboxEntries(platform).length;
    }
    return writeText(path, text);
  };

  await startInbox(services);

  expect(entryCount).toBe(1);
});

it('publishes the most-used tags first', async () => {
  const services = await startInbox(await createTestServices());
  await saveMeme(services, { tags: ['cats', 'work'] });
  const meme = await saveMeme(services);

  await services.tagService.addTags([meme.id], ['work']);
  await services.jobs.waitUntilIdle();

  expect(await createInboxWriter(services.platform).readSummary()).toEqual({
    version: 1,
    language: null,
    tags: ['work', 'cats'],
  });
});

it('publishes the language that the user chooses', async () => {
  const services = await startInbox(await createTestServices());

  await services.settingsService.updateSettings({ uiLanguage: 'ja' });
  await services.jobs.waitUntilIdle();

  expect(await createInboxWriter(services.platform).readSummary()).toMatchObject({
    language: 'ja',
  });
});
