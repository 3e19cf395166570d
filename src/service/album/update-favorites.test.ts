import { createFilledAlbum, endUndoPeriod, triggerForeground } from '@/test/support/album';
import { saveMeme } from '@/test/support/test-services';

async function setFavoritesEnabled({ jobs, settingsService }, favoritesEnabled) {
  await settingsService.updateSettings({ favoritesEnabled });
  await jobs.waitUntilIdle();
}

async function listFavoriteFlags({ jobs, platform }) {
  await jobs.waitUntilIdle();
  return platform.photosAlbum.listLibraryAssets().map(asset => asset.isFavorite);
}

it('marks the existing memes and each new one', async () => {
  const { services } = await createFilledAlbum(2);
  await setFavoritesEnabled(services, true);

  await saveMeme(services);

  expect(await listFavoriteFlags(services)).toEqual([true, true, true]);
});

it("unmarks only the app's own marks", async () => {
  const { services } = await createFilledAlbum(2);
  services.platform.photosAlbum.listAlbumAssets()[0].isFavorite = true;
  await setFavoritesEnabled(services, true);

  await setFavoritesEnabled(services, false);

  expect(await listFavoriteFlags(services)).toEqual([true, false]);
});

it('unmarks when the album is turned off', async () => {
  const { services } = await createFilledAlbum(1);
  await setFavoritesEnabled(services, true);

  await services.albumService.disableAlbum();

  expect(await listFavoriteFlags(services)).toEqual([false]);
});

it('does not mark again a photo that the user unmarked', async () => {
  const { services } = await createFilledAlbum(1);
  await setFavoritesEnabled(services, true);
  services.platform.photosAlbum.listAlbumAssets()[0].isFavorite = false;

  await saveMeme(services);

  expect(await listFavoriteFlags(services)).toEqual([false, true]);
});

it('unmarks a deleted meme, and marks it again when it is restored', async () => {
  const { services, memes } = await createFilledAlbum(2);
  await setFavoritesEnabled(services, true);

  await services.memeService.softDeleteMemes([memes[0].id]);
  await endUndoPeriod(services);
  expect(await listFavoriteFlags(services)).toEqual([false, true]);

  await services.memeService.restoreMemes([memes[0].id]);
  expect(await listFavoriteFlags(services)).toEqual([true, true]);
});

it('keeps the marks after expiry', async () => {
  const { services } = await createFilledAlbum(1);
  await setFavoritesEnabled(services, true);

  services.platform.billingService.expireSubscription();

  expect(await listFavoriteFlags(services)).toEqual([true]);
});

it('reports a refusal, and does not repeat the change on foreground', async () => {
  const { services } = await createFilledAlbum(2);
  const { photosAlbum } = services.platform;
  const setFavorite = jest.spyOn(photosAlbum, 'setFavorite');
  photosAlbum.state.refusesChanges = true;
  await setFavoritesEnabled(services, true);

  await triggerForeground(services);

  expect(setFavorite).toHaveBeenCalledTimes(1);
  expect(services.albumService.getStatus().errorCode).toBe('photoChangeRefused');
});
