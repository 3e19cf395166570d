import { installSqliteModule } from '@/test/support/native/sqlite-module';
import { createTestPlatform } from '@/test/support/test-platform';
import {
  createTestServices,
  listMemes,
  restartServices,
  saveMeme,
} from '@/test/support/test-services';

import { openDatabase } from './sql-database';

/** The real services over the real JavaScript of react-native-sqlite-storage. */
function createServicesOverLibrary() {
  const platform = { ...createTestPlatform(), openDatabase };
  installSqliteModule(platform.directory);
  return createTestServices(platform);
}

it('keeps a meme that has no text yet across a restart', async () => {
  const services = await createServicesOverLibrary();
  const meme = await saveMeme(services, { tags: ['猫'] });

  const restartedServices = await restartServices(services);

  expect(await listMemes(restartedServices)).toMatchObject([{ id: meme.id, ocrText: '' }]);
});

it('restores a soft-deleted meme with its tag', async () => {
  const services = await createServicesOverLibrary();
  const meme = await saveMeme(services, { tags: ['cats'], text: 'monday again' });
  await services.memeService.softDeleteMemes([meme.id]);

  await services.memeService.restoreMemes([meme.id]);

  expect(await services.tagService.listTags()).toMatchObject([{ name: 'cats', memeCount: 1 }]);
});

it.each(['mon', '曜日', 'cats'])('finds a meme in the full-text index by %j', async query => {
  const services = await createServicesOverLibrary();
  const meme = await saveMeme(services, { tags: ['cats'], text: 'monday again 月曜日' });
  await saveMeme(services, { text: 'friday' });

  const { items } = await services.searchService.searchMemes(query);

  expect(items).toMatchObject([{ id: meme.id }]);
});
