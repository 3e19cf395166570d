import { existsSync, renameSync } from 'node:fs';

import { createTestPlatform } from '@/test/support/test-platform';
import {
  createTestServices,
  getMeme,
  listLibraryFiles,
  listMemes,
  saveMeme,
  saveMemes,
} from '@/test/support/test-services';

const getIds = memes => memes.map(meme => meme.id);

async function listAllPages(services, filter) {
  const memes = [];
  let cursor = null;
  do {
    const page = await services.memeService.listMemes(filter, cursor);
    memes.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return memes;
}

describe('lists', () => {
  it('loads one page of a larger library', async () => {
    const services = await createTestServices();
    await saveMemes(services, 61);

    const page = await services.memeService.listMemes({ type: 'all' });

    expect(page).toMatchObject({ items: { length: 60 }, nextCursor: expect.any(String) });
  });

  it.each(['all', 'tag', 'mostSent', 'recentlySent'])(
    'pages through the %s list without a gap or a repeat',
    async type => {
      const services = await createTestServices();
      const memeIds = getIds(await saveMemes(services, 65, { tags: ['cats'] }));
      await services.shareService.shareMemes(memeIds.slice(0, 30));
      await services.shareService.shareMemes(memeIds.slice(30));
      const [tag] = await services.tagService.listTags();

      const memes = await listAllPages(services, { type, tagId: tag.id });

      expect(getIds(memes)).toEqual(memeIds.reverse());
    },
  );

  it('lists a meme as untagged after its last tag is removed', async () => {
    const services = await createTestServices();
    const [meme] = await saveMemes(services, 2, { tags: ['cats'] });

    await services.tagService.removeTag([meme.id], 'cats');

    expect(getIds(await listMemes(services, { type: 'untagged' }))).toEqual([meme.id]);
  });

  it('counts live, untagged, deleted and pending memes', async () => {
    const services = await createTestServices();
    const tagged = await saveMeme(services, { tags: ['cats'], text: 'done' });
    const [untagged, deleted] = await saveMemes(services, 2);

    await services.memeService.softDeleteMemes([deleted.id]);

    expect(await services.memeService.getTotals()).toEqual({
      liveCount: 2,
      untaggedCount: 1,
      sentCount: 0,
      deletedCount: 1,
      pendingOcrCount: 1,
      byteCount: tagged.byteCount + untagged.byteCount + deleted.byteCount,
    });
  });

  it('finds every image after the container path changes', async () => {
    const services = await createTestServices();
    await saveMeme(services);
    await services.stopServices();
    const directory = `${services.platform.directory}-moved`;
    renameSync(services.platform.directory, directory);

    const movedServices = await createTestServices(createTestPlatform({ directory }));

    const [meme] = await listMemes(movedServices);
    expect(existsSync(movedServices.files.getLibraryPath(meme.filePath))).toBe(true);
  });
});

describe('deletion', () => {
  it('moves a soft-deleted meme to the deleted list and keeps its file', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services);

    await services.memeService.softDeleteMemes([meme.id]);

    expect(await listMemes(services)).toEqual([]);
    expect(getIds(await listMemes(services, { type: 'deleted' }))).toEqual([meme.id]);
    expect(await listLibraryFiles(services)).toEqual([meme.filePath]);
  });

  it('restores a meme to its position with its tags', async () => {
    const services = await createTestServices();
    const memes = await saveMemes(services, 3, { tags: ['cats'] });
    await services.memeService.softDeleteMemes([memes[1].id]);

    await services.memeService.restoreMemes([memes[1].id]);

    expect(await listMemes(services)).toEqual(memes.reverse());
  });

  it('ends in the state of the last of several overlapping calls', async () => {
    const services = await createTestServices();
    const { id } = await saveMeme(services);
    const { softDeleteMemes, restoreMemes } = services.memeService;

    await Promise.all([softDeleteMemes([id]), restoreMemes([id]), softDeleteMemes([id])]);

    expect((await getMeme(services, id)).deletedAt).not.toBeNull();
  });

  it('erases the row and the file of a soft-deleted meme', async () => {
    const services = await createTestServices();
    const { id } = await saveMeme(services);
    await services.memeService.softDeleteMemes([id]);

    await services.memeService.eraseMemes([id]);

    expect(await services.memeService.getMemes([id])).toEqual([]);
    expect(await listLibraryFiles(services)).toEqual([]);
  });

  it('does not erase a live meme', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services);

    await services.memeService.eraseMemes([meme.id]);

    expect(await listMemes(services)).toEqual([meme]);
  });
});
