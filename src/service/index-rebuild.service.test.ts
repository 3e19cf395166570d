import { seedLibrary } from '@/bench/support/seed-library';
import { updateSearchIndex } from '@/src/models/search-index.model';
import {
  createTestServices,
  getMeme,
  restartServices,
  saveMeme,
} from '@/test/support/test-services';

import { REBUILD_BATCH_SIZE } from './index-rebuild.service';

const MEME_COUNT = REBUILD_BATCH_SIZE * 2.5;

async function createLibrary() {
  const services = await createTestServices();
  await seedLibrary(services, Array(MEME_COUNT).fill({ text: 'monday', tags: ['cats'] }));
  return services;
}

async function emptyIndex({ database }) {
  for (const table of ['searchIndex', 'searchWords', 'searchTagSuffixes']) {
    await database.queryRows(`DELETE FROM ${table}`);
  }
}

async function countResults({ searchService }, query) {
  return (await searchService.listResultIds(query)).length;
}

function recordStatuses({ events }) {
  const statuses = [];
  events.on('rebuildStatusChanged', status => statuses.push(status));
  return statuses;
}

function waitForFirstBatch({ events }) {
  return new Promise(resolve =>
    events.on('rebuildStatusChanged', status => status.doneCount > 0 && resolve()),
  );
}

describe('index rebuild', () => {
  it('restores the results, the suggestions and the close matches', async () => {
    const services = await createLibrary();
    await emptyIndex(services);

    await services.indexRebuildService.startRebuild();

    expect(await countResults(services, 'monday cat')).toBe(MEME_COUNT);
    expect(await services.searchService.searchTags('ca', 3)).toMatchObject([{ name: 'cats' }]);
    expect((await services.searchService.searchMemes('mondya')).closeMatches).toEqual(['monday']);
  });

  it('deletes an index row that has no meme', async () => {
    const services = await createLibrary();
    const documents = [1, 2 ** 52].map(sortKey => ({ sortKey, text: 'stray', tags: [] }));
    await updateSearchIndex(services.database, { removedSortKeys: [], documents });

    await services.indexRebuildService.startRebuild();

    expect((await services.searchService.searchMemes('stray')).resultCount).toBe(0);
  });

  it('reports progress for each batch of one run, however often it is requested', async () => {
    const services = await createLibrary();
    const statuses = recordStatuses(services);
    const { startRebuild } = services.indexRebuildService;

    await Promise.all([startRebuild(), startRebuild()]);

    expect(statuses.map(status => status.doneCount ?? status.state)).toEqual([
      ...[0, 0, 100, 200],
      'finished',
    ]);
  });

  it('keeps every result and accepts edits while it runs', async () => {
    const services = await createLibrary();
    const [newestId] = await services.searchService.listResultIds('monday');
    const rebuild = services.indexRebuildService.startRebuild();
    await waitForFirstBatch(services);

    const countDuringRebuild = await countResults(services, 'monday');
    await services.memeService.softDeleteMemes([newestId]);
    await rebuild;

    expect(countDuringRebuild).toBe(MEME_COUNT);
    expect(await countResults(services, 'monday')).toBe(MEME_COUNT - 1);
  });

  it('continues from its cursor after a restart', async () => {
    const interrupted = await createLibrary();
    await emptyIndex(interrupted);
    void interrupted.indexRebuildService.startRebuild();
    await waitForFirstBatch(interrupted);
    const services = await restartServices(interrupted);
    const statuses = recordStatuses(services);

    await services.indexRebuildService.resumeRebuild();

    expect(statuses[1]).toEqual({ state: 'running', doneCount: 200, totalCount: MEME_COUNT });
    expect(await countResults(services, 'monday')).toBe(MEME_COUNT);
  });

  it('starts at launch when the index has another version', async () => {
    const services = await createTestServices();
    await saveMeme(services, { text: 'monday' });
    await emptyIndex(services);
    await services.database.queryRows('UPDATE searchState SET indexVersion = 0');

    services.startBackgroundJobs();
    await services.jobs.waitUntilIdle();

    expect(await countResults(services, 'monday')).toBe(1);
  });

  it('does not start at launch when the index is current', async () => {
    const services = await createTestServices();

    await services.indexRebuildService.resumeRebuild();

    expect(services.indexRebuildService.getStatus()).toEqual({ state: 'idle' });
  });

  it('queues a failed recognition again', async () => {
    const services = await createTestServices();
    services.platform.ocrService.state.isFailing = true;
    const { id } = await saveMeme(services);
    services.recognitionService.startQueue();
    await services.jobs.waitUntilIdle();
    Object.assign(services.platform.ocrService.state, { isFailing: false, defaultText: 'at last' });

    await services.indexRebuildService.startRebuild();
    await services.jobs.waitUntilIdle();

    expect(await getMeme(services, id)).toMatchObject({ ocrStatus: 'done', ocrText: 'at last' });
  });

  it('reports a full disk and leaves the index usable', async () => {
    const services = await createLibrary();
    services.platform.volume.freeByteCount = 0;

    await services.indexRebuildService.startRebuild();

    expect(services.indexRebuildService.getStatus()).toEqual({
      state: 'failed',
      errorCode: 'diskFull',
    });
    expect(await countResults(services, 'monday')).toBe(MEME_COUNT);
  });
});
