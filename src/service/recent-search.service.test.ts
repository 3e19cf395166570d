import { createTestServices, restartServices } from '@/test/support/test-services';

async function addSearches({ recentSearchService }, queries) {
  await Promise.all(queries.map(recentSearchService.addRecentSearch));
}

function listQueries({ recentSearchService }) {
  return recentSearchService.listRecentSearches().map(search => search.query);
}

describe('recent searches', () => {
  it('keeps the latest 10', async () => {
    const services = await createTestServices();

    await addSearches(services, [...'abcdefghijk']);

    expect(listQueries(services)).toEqual([...'kjihgfedcb']);
  });

  it('moves a repeated search to the top in its latest spelling', async () => {
    const services = await createTestServices();

    await addSearches(services, ['cat nap', 'dog', ' Cat  Nap ']);

    expect(listQueries(services)).toEqual(['Cat Nap', 'dog']);
  });

  it('ignores a blank or over-long query', async () => {
    const services = await createTestServices();

    await addSearches(services, ['  ', 'a'.repeat(201)]);

    expect(listQueries(services)).toEqual([]);
  });

  it('removes one search', async () => {
    const services = await createTestServices();
    await addSearches(services, ['cat', 'dog']);

    await services.recentSearchService.removeRecentSearch('cat');

    expect(listQueries(services)).toEqual(['dog']);
  });

  it('survives a restart', async () => {
    const services = await createTestServices();
    await addSearches(services, ['cat', '猫']);

    expect(listQueries(await restartServices(services))).toEqual(['猫', 'cat']);
  });
});
