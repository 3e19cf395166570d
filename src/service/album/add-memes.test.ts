import {
  createFilledAlbum,
  createSubscriber,
  enableAlbum,
  getHashes,
  listAlbumHashes,
} from '@/test/support/album';
import { syncDevices } from '@/test/support/sync-devices';
import { createTestPlatform } from '@/test/support/test-platform';
import { createTestServices, saveMeme } from '@/test/support/test-services';

async function syncMemeFromFreeDevice() {
  const { services } = await createFilledAlbum(0);
  const { cloudDirectory } = services.platform;
  const freeDevice = await createTestServices(createTestPlatform({ cloudDirectory }));
  const meme = await saveMeme(freeDevice);
  await syncDevices(freeDevice, services);
  await services.jobs.waitUntilIdle();
  return { services, freeDevice, meme };
}

it('adds a meme that arrives through sync', async () => {
  const { services, meme } = await syncMemeFromFreeDevice();

  expect(await listAlbumHashes(services)).toEqual([meme.contentHash]);
});

it('removes a meme that another device has erased', async () => {
  const { services, freeDevice, meme } = await syncMemeFromFreeDevice();
  await freeDevice.memeService.softDeleteMemes([meme.id]);
  await freeDevice.memeService.eraseMemes([meme.id]);

  await syncDevices(freeDevice, services);

  expect(await listAlbumHashes(services)).toEqual([]);
});

it('adds no second photo for a synced meme that the other iPhone has added', async () => {
  const { services: first, memes } = await createFilledAlbum(1);
  const { cloudDirectory, photosAlbum } = first.platform;
  const second = await createSubscriber({ cloudDirectory, photoLibrary: photosAlbum.library });
  await syncDevices(first, second);
  await enableAlbum(second);
  const newMeme = await saveMeme(first);
  await first.jobs.waitUntilIdle();

  await syncDevices(first, second);

  expect(await listAlbumHashes(second)).toEqual(getHashes([...memes, newMeme]));
  expect(photosAlbum.listLibraryAssets()).toHaveLength(2);
});
