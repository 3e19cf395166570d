import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { createServices } from '@/src/service/create-services';

import { searchByBruteForce } from './support/brute-force-search';
import { buildRecord, startCatalogServer } from './support/catalog-server';
import { FAULT_MODES, injectFaultAtEachCall } from './support/fault-injection';
import { generateImage } from './support/images';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  restartServices,
  saveMeme,
} from './support/test-services';

function saveTaggedMeme(services) {
  return saveMeme(services, { tags: ['cats'], text: 'monday again' });
}

/** Restarts, checks that rows, files, counts and index agree, and returns the memes. */
async function restartAndVerify(interruptedServices) {
  const services = await restartServices(interruptedServices);
  await services.maintenanceService.reconcileOrphanFiles();
  const liveMemes = await listMemes(services);
  const deletedMemes = await listMemes(services, { type: 'deleted' });

  const filePaths = [...liveMemes, ...deletedMemes].map(meme => meme.filePath);
  expect((await listLibraryFiles(services)).sort()).toEqual(filePaths.sort());
  expect(await services.memeService.getTotals()).toMatchObject({
    liveCount: liveMemes.length,
    deletedCount: deletedMemes.length,
  });
  for (const query of ['cat', 'monday']) {
    expect(await services.searchService.listResultIds(query)).toEqual(
      searchByBruteForce(liveMemes, query),
    );
  }
  return { liveMemes, deletedMemes };
}

describe.each(FAULT_MODES)('when %s', mode => {
  it('an import keeps the earlier memes and any that it reported', () =>
    injectFaultAtEachCall(mode, async ({ platform, runWithFault }) => {
      const services = await createTestServices(platform);
      const earlierMeme = await saveTaggedMeme(services);
      const file = platform.createPickedFile(await generateImage());
      let summary;

      await runWithFault(async () => (summary = await services.importService.importFiles([file])));

      const { liveMemes } = await restartAndVerify(services);
      expect(liveMemes).toContainEqual(earlierMeme);
      expect(liveMemes.map(meme => meme.id)).toEqual(
        expect.arrayContaining(summary.importedMemeIds),
      );
    }));

  it('a curated save keeps the earlier memes, and its own if it resolved', async () => {
    const server = await startCatalogServer([buildRecord('c_1')]);
    await injectFaultAtEachCall(
      mode,
      async ({ platform, runWithFault }) => {
        const services = await createTestServices(platform);
        const earlierMeme = await saveTaggedMeme(services);
        const [item] = (await services.catalogService.refreshCatalog()).items;

        const isSaved = await runWithFault(() => services.curatedService.saveItem(item, 'en'));

        const { liveMemes } = await restartAndVerify(services);
        expect(liveMemes).toContainEqual(earlierMeme);
        expect(!isSaved || liveMemes[0].curatedId === 'c_1').toBe(true);
      },
      { catalogUrl: server.catalogUrl },
    );
  });

  it('a soft delete leaves the meme whole, in one of the two lists', () =>
    injectFaultAtEachCall(mode, async ({ platform, runWithFault }) => {
      const services = await createTestServices(platform);
      const meme = await saveTaggedMeme(services);

      await runWithFault(() => services.memeService.softDeleteMemes([meme.id]));

      const { liveMemes, deletedMemes } = await restartAndVerify(services);
      expect([...liveMemes, ...deletedMemes]).toMatchObject([{ id: meme.id, tags: ['cats'] }]);
    }));

  it('a purge neither revives its meme nor touches another', () =>
    injectFaultAtEachCall(mode, async ({ platform, runWithFault }) => {
      const services = await createTestServices(platform);
      const [liveMeme, expiredMeme] = [
        await saveTaggedMeme(services),
        await saveTaggedMeme(services),
      ];
      await services.memeService.softDeleteMemes([expiredMeme.id]);
      platform.clock.advanceTime(31 * DAY_MILLISECONDS);

      await runWithFault(services.maintenanceService.purgeExpiredMemes);

      expect((await restartAndVerify(services)).liveMemes).toEqual([liveMeme]);
    }));

  it('an interrupted migration completes at the next launch', () =>
    injectFaultAtEachCall(mode, async ({ platform, runWithFault }) => {
      await runWithFault(() => createServices(platform));
      await platform.closeConnections();

      const services = await createTestServices(platform);
      const meme = await saveTaggedMeme(services);

      expect((await restartAndVerify(services)).liveMemes).toEqual([meme]);
    }));
});

describe('a database that cannot be opened', () => {
  it('is reported as unreadable when corrupt, and nothing is deleted', async () => {
    const services = await createTestServices();
    const { filePath } = await saveMeme(services);
    await services.stopServices();
    const corruptBytes = Buffer.alloc(4096, 'corrupt');
    writeFileSync(services.platform.databasePath, corruptBytes);

    const opening = createServices(services.platform);

    await expect(opening).rejects.toMatchObject({ code: 'databaseUnreadable' });
    expect(readFileSync(services.platform.databasePath)).toEqual(corruptBytes);
    expect(await listLibraryFiles(services)).toEqual([filePath]);
  });

  it('is reported as too new when a later version wrote it, and nothing is deleted', async () => {
    const services = await createTestServices();
    const { filePath } = await saveMeme(services);
    await services.database.queryRows('PRAGMA user_version = 1000');
    await services.stopServices();

    const opening = createServices(services.platform);

    await expect(opening).rejects.toMatchObject({ code: 'databaseTooNew' });
    expect(await listLibraryFiles(services)).toEqual([filePath]);
  });
});

it('recovers every image when the database file is lost', async () => {
  const services = await createTestServices();
  const { contentHash } = await saveMeme(services);
  await services.stopServices();
  rmSync(services.platform.databasePath);

  const { liveMemes } = await restartAndVerify(services);

  expect(liveMemes).toMatchObject([{ contentHash }]);
});

it('keeps the tags and text of a meme whose file is missing', async () => {
  const services = await createTestServices();
  const meme = await saveTaggedMeme(services);
  rmSync(services.files.getLibraryPath(meme.filePath));

  await services.maintenanceService.reconcileOrphanFiles();

  expect(await listMemes(services)).toEqual([meme]);
});

it('works again without a restart once a full disk has space', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  const { volume } = services.platform;
  volume.freeByteCount = 0;
  await expect(services.tagService.addTags([id], ['cats'])).rejects.toMatchObject({
    code: 'diskFull',
  });
  volume.freeByteCount = Infinity;

  await services.tagService.addTags([id], ['cats']);

  expect((await restartAndVerify(services)).liveMemes).toMatchObject([{ tags: ['cats'] }]);
});
