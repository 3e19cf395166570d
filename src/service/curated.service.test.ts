import { buildRecord, createCatalogServices } from '@/test/support/catalog-server';
import { hashBytes } from '@/test/support/images';
import { syncDevices } from '@/test/support/sync-devices';
import { createTestPlatform } from '@/test/support/test-platform';
import {
  createTestServices,
  getMeme,
  listLibraryFiles,
  listMemes,
  saveMeme,
} from '@/test/support/test-services';

const IMAGE_PATH = '/m/c_1.png';

async function createFixture(record = buildRecord('c_1')) {
  const { server, services } = await createCatalogServices([record, buildRecord('c_2')]);
  const [item, otherItem] = (await services.catalogService.refreshCatalog()).items;
  const { saveItem, getSavedMemeIds } = services.curatedService;
  const removeItem = curatedId =>
    services.curatedService.removeItem(curatedId, services.memeService.softDeleteMemes);
  return { server, services, item, otherItem, saveItem, removeItem, getSavedMemeIds };
}

it('saves the original bytes with the catalog id and the tags of all languages', async () => {
  const { server, services, item, saveItem } = await createFixture();

  await saveItem(item, 'ja');

  expect(await listMemes(services)).toMatchObject([
    {
      source: 'curated',
      curatedId: 'c_1',
      contentHash: hashBytes(server.files.get(IMAGE_PATH)),
      tags: ['月曜日', '猫', 'monday', 'cat', '星期一', '貓'],
    },
  ]);
});

it('makes a spelling that two languages share one top tag in both', async () => {
  const tags = { en: ['animals'], zhHant: ['動物'], ja: ['動物'] };
  const { services, item, saveItem } = await createFixture(buildRecord('c_1', { tags }));

  const memeId = await saveItem(item, 'en');

  expect((await getMeme(services, memeId)).tags).toEqual(['animals', '動物']);
  expect(await services.tagService.listTopTags('zh-Hant', 5)).toMatchObject([{ name: '動物' }]);
  expect(await services.tagService.listTopTags('ja', 5)).toMatchObject([{ name: '動物' }]);
  expect(await services.tagService.listTopTags('en', 5)).toMatchObject([{ name: 'animals' }]);
});

it('links an image that the library already holds, and keeps its tags', async () => {
  const { server, services, item, saveItem } = await createFixture();
  const meme = await saveMeme(services, { bytes: server.files.get(IMAGE_PATH), tags: ['mine'] });

  await saveItem(item, 'en');

  expect(await listMemes(services)).toMatchObject([
    { id: meme.id, curatedId: 'c_1', tags: expect.arrayContaining(['mine', 'monday']) },
  ]);
});

it('soft-deletes every meme of a removed item', async () => {
  const { services, item, saveItem, removeItem } = await createFixture();
  await saveItem(item, 'en');
  await saveMeme(services, { curatedId: item.id });

  await removeItem(item.id);

  expect(await listMemes(services, { type: 'deleted' })).toHaveLength(2);
});

it('reports an item as saved only while its meme is live', async () => {
  const { services, item, saveItem, getSavedMemeIds } = await createFixture();
  const memeId = await saveItem(item, 'en');

  await services.memeService.softDeleteMemes([memeId]);
  expect(await getSavedMemeIds()).toEqual(new Map());

  await services.memeService.restoreMemes([memeId]);
  expect(await getSavedMemeIds()).toEqual(new Map([['c_1', memeId]]));
});

it('reports a save and a removal on another device after each sync', async () => {
  const { services, item, saveItem, removeItem } = await createFixture();
  const { cloudDirectory } = services.platform;
  const otherDevice = await createTestServices(createTestPlatform({ cloudDirectory }));

  await saveItem(item, 'en');
  await syncDevices(services, otherDevice);
  expect([...(await otherDevice.curatedService.getSavedMemeIds()).keys()]).toEqual(['c_1']);

  await removeItem(item.id);
  await syncDevices(services, otherDevice);
  expect(await otherDevice.curatedService.getSavedMemeIds()).toEqual(new Map());
});

it('saves a removed item again without the network, at the top of the library', async () => {
  const { server, services, item, saveItem, removeItem } = await createFixture();
  const memeId = await saveItem(item, 'en');
  const newerMeme = await saveMeme(services);
  await removeItem(item.id);
  server.state.isOffline = true;

  await saveItem(item, 'en');

  expect(await listMemes(services)).toMatchObject([{ id: memeId }, { id: newerMeme.id }]);
});

it('downloads a removed item again when its file is missing', async () => {
  const { services, item, saveItem, removeItem } = await createFixture();
  const { filePath } = await getMeme(services, await saveItem(item, 'en'));
  await removeItem(item.id);
  await services.files.discardPath(services.files.getLibraryPath(filePath));

  await saveItem(item, 'en');

  expect(await listLibraryFiles(services)).toEqual([filePath]);
});

it.each([
  ['status 500', 'downloadFailed', response => response.writeHead(500).end()],
  ['an HTML page', 'formatUnsupported', response => response.end('<html>Not found</html>')],
  ['21 MiB', 'fileTooLarge', response => response.end(Buffer.alloc(21 * 1024 * 1024))],
])('rejects a response of %s with %s, and leaves no row or file', async (_name, code, respond) => {
  const { server, services, item, saveItem } = await createFixture();
  const { fileStore } = services.platform;
  server.handleNextRequest(IMAGE_PATH, (_request, response) => respond(response));

  await expect(saveItem(item, 'en')).rejects.toMatchObject({ code });

  expect(await listMemes(services)).toEqual([]);
  expect(await listLibraryFiles(services)).toEqual([]);
  expect(await fileStore.listDirectory(fileStore.directories.temporary)).toEqual([]);
});

describe('repeated calls', () => {
  it('saves nothing when the download finishes after a removal', async () => {
    const { server, services, item, saveItem, removeItem } = await createFixture();
    const heldDownload = server.holdNextRequest(IMAGE_PATH);
    const save = saveItem(item, 'en');
    const finishDownload = await heldDownload;

    await removeItem(item.id);
    finishDownload();

    expect(await save).toBeNull();
    expect(await listLibraryFiles(services)).toEqual([]);
  });

  it('stays removed when the first download finishes after a later save and removal', async () => {
    const { server, services, item, saveItem, removeItem } = await createFixture();
    const heldDownload = server.holdNextRequest(IMAGE_PATH);
    const firstSave = saveItem(item, 'en');
    const finishFirstDownload = await heldDownload;
    await removeItem(item.id);
    await saveItem(item, 'en');
    await removeItem(item.id);

    finishFirstDownload();
    await firstSave;

    expect(await listMemes(services)).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5, 6])('ends in the state of the last of %d calls', async callCount => {
    const { services, item, saveItem, removeItem } = await createFixture();
    await saveItem(item, 'en');

    await Promise.all(
      Array.from({ length: callCount }, (_, index) =>
        index % 2 === 0 ? removeItem(item.id) : saveItem(item, 'en'),
      ),
    );

    expect(await listMemes(services)).toHaveLength(callCount % 2 === 0 ? 1 : 0);
  });

  it('saves another item while one download is pending', async () => {
    const { server, services, item, otherItem, saveItem } = await createFixture();
    const heldDownload = server.holdNextRequest(IMAGE_PATH);
    const slowSave = saveItem(item, 'en');
    const finishDownload = await heldDownload;

    await saveItem(otherItem, 'en');
    finishDownload();
    await slowSave;

    expect(await listMemes(services)).toMatchObject([{ curatedId: 'c_1' }, { curatedId: 'c_2' }]);
  });
});
