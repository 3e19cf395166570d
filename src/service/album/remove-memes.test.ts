import {
  createFilledAlbum,
  endUndoPeriod,
  getHashes,
  listAlbumHashes,
  relaunchApp,
} from '@/test/support/album';
import { generateImage } from '@/test/support/images';
import { saveMeme } from '@/test/support/test-services';

import { UNDO_PERIOD_MILLISECONDS } from './remove-memes';

afterEach(() => jest.useRealTimers());

it('removes several deletions in one batch, and keeps the photos', async () => {
  const { services, memes } = await createFilledAlbum(4);
  await services.memeService.softDeleteMemes([memes[0].id, memes[1].id]);
  await services.memeService.softDeleteMemes([memes[2].id]);

  await endUndoPeriod(services);

  const { photosAlbum } = services.platform;
  expect(await listAlbumHashes(services)).toEqual([memes[3].contentHash]);
  expect(photosAlbum.removedBatches).toHaveLength(1);
  expect(photosAlbum.listLibraryAssets()).toHaveLength(4);
});

it('removes a meme when the Undo period ends, and not before', async () => {
  const { services, memes } = await createFilledAlbum(1);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await services.memeService.softDeleteMemes([memes[0].id]);
  expect(await listAlbumHashes(services)).toHaveLength(1);

  services.platform.clock.advanceTime(2 * UNDO_PERIOD_MILLISECONDS);
  jest.advanceTimersByTime(2 * UNDO_PERIOD_MILLISECONDS);

  expect(await listAlbumHashes(services)).toEqual([]);
});

it('leaves the album alone after Undo', async () => {
  const { services, memes } = await createFilledAlbum(1);
  await services.memeService.softDeleteMemes([memes[0].id]);
  await services.jobs.waitUntilIdle();
  await services.memeService.restoreMemes([memes[0].id]);

  await endUndoPeriod(services);

  expect(services.platform.photosAlbum.removedBatches).toEqual([]);
});

it('removes a meme that was purged before a restart', async () => {
  const { services, memes } = await createFilledAlbum(1);
  await services.memeService.softDeleteMemes([memes[0].id]);
  await services.memeService.eraseMemes([memes[0].id]);
  const relaunched = await relaunchApp(services);

  await endUndoPeriod(relaunched);

  expect(await listAlbumHashes(relaunched)).toEqual([]);
});

it('puts the same photo back for a restored meme', async () => {
  const { services, memes } = await createFilledAlbum(1);
  await services.memeService.softDeleteMemes([memes[0].id]);
  await endUndoPeriod(services);

  await services.memeService.restoreMemes([memes[0].id]);

  expect(await listAlbumHashes(services)).toEqual(getHashes(memes));
  expect(services.platform.photosAlbum.listLibraryAssets()).toHaveLength(1);
});

it('puts the same photo back when a purged image is saved again', async () => {
  const { services } = await createFilledAlbum(0);
  const bytes = await generateImage();
  const meme = await saveMeme(services, { bytes });
  await services.jobs.waitUntilIdle();
  await services.memeService.softDeleteMemes([meme.id]);
  await services.memeService.eraseMemes([meme.id]);
  await endUndoPeriod(services);

  await saveMeme(services, { bytes });

  expect(await listAlbumHashes(services)).toEqual([meme.contentHash]);
  expect(services.platform.photosAlbum.listLibraryAssets()).toHaveLength(1);
});

it('does not ask again after a refusal', async () => {
  const { services, memes } = await createFilledAlbum(1);
  const { photosAlbum } = services.platform;
  const removeAssets = jest.spyOn(photosAlbum, 'removeAssets');
  photosAlbum.state.refusesChanges = true;
  await services.memeService.softDeleteMemes([memes[0].id]);
  await endUndoPeriod(services);

  const relaunched = await relaunchApp(services);

  expect(removeAssets).toHaveBeenCalledTimes(1);
  expect(relaunched.albumService.getStatus().errorCode).toBeNull();
});

it('does not recreate a deleted album for a removal', async () => {
  const { services, memes } = await createFilledAlbum(1);
  services.platform.photosAlbum.deleteAlbum();
  await services.memeService.softDeleteMemes([memes[0].id]);

  await endUndoPeriod(services);

  expect(services.platform.photosAlbum.library.album).toBeNull();
  expect(services.albumService.getStatus().errorCode).toBeNull();
});
