import {
  createFilledAlbum,
  createSubscriber,
  enableAlbum,
  getHashes,
  listAlbumHashes,
  relaunchApp,
  triggerForeground,
} from '@/test/support/album';
import { generateImage, readFixture } from '@/test/support/images';
import { saveMeme, saveMemes } from '@/test/support/test-services';

async function expectPhotoCount(services, expectedCount) {
  expect(await listAlbumHashes(services)).toHaveLength(expectedCount);
  expect(services.platform.photosAlbum.listLibraryAssets()).toHaveLength(expectedCount);
}

async function fillAlbumWith(fixtureName, photoLibrary) {
  const services = await createSubscriber({ photoLibrary });
  await saveMeme(services, { bytes: readFixture(fixtureName) });
  await enableAlbum(services);
  return services;
}

describe('interruptions', () => {
  it('reuses the photos after a re-enable', async () => {
    const { services } = await createFilledAlbum(2);
    await services.albumService.disableAlbum();
    await saveMeme(services);

    await enableAlbum(services);

    await expectPhotoCount(services, 3);
  });

  it('resumes after a failure between creating the assets and adding them', async () => {
    const services = await createSubscriber();
    await saveMemes(services, 2);
    jest.spyOn(services.platform.photosAlbum, 'addAssets').mockRejectedValueOnce(new Error());
    await enableAlbum(services);
    expect(services.albumService.getStatus().errorCode).toBe('unexpected');

    await expectPhotoCount(await relaunchApp(services), 2);
  });

  it.each(['monday.png', 'static.webp'])('recovers an unstored asset id of %s', async name => {
    const services = await createSubscriber();
    await saveMeme(services, { bytes: readFixture(name) });
    const { photosAlbum } = services.platform;
    const { createAsset } = photosAlbum;
    jest.spyOn(photosAlbum, 'createAsset').mockImplementationOnce(async path => {
      await createAsset(path);
      throw new Error('The process ended');
    });
    await enableAlbum(services);
    expect(await listAlbumHashes(services)).toEqual([]);

    await expectPhotoCount(await relaunchApp(services), 1);
  });
});

describe('another installation with the same photo library', () => {
  it.each(['monday.png', 'static.heic', 'static.webp', 'animated.webp'])(
    'matches a renamed photo of %s by its bytes',
    async name => {
      const { library } = (await fillAlbumWith(name)).platform.photosAlbum;
      library.assets.forEach(asset => (asset.fileName = 'IMG_0001.PNG'));

      await expectPhotoCount(await fillAlbumWith(name, library), 1);
    },
  );

  it('matches a WebP copy from a different encoder by its name', async () => {
    const { library } = (await fillAlbumWith('static.webp')).platform.photosAlbum;
    library.assets.forEach(asset => (asset.contentHash = '0'.repeat(64)));

    await expectPhotoCount(await fillAlbumWith('static.webp', library), 1);
  });

  it('matches a photo that the other iPhone added later', async () => {
    const { services: first } = await createFilledAlbum(1);
    const second = await createSubscriber({ photoLibrary: first.platform.photosAlbum.library });
    await saveMeme(second);
    await enableAlbum(second);
    const bytes = await generateImage();
    await saveMeme(first, { bytes });
    await first.jobs.waitUntilIdle();

    await triggerForeground(second);
    await saveMeme(second, { bytes });

    await expectPhotoCount(second, 3);
  });
});

describe('changes in Photos', () => {
  it('does not bring back a photo that the user deleted or removed', async () => {
    const { services, memes } = await createFilledAlbum(3);
    const { photosAlbum } = services.platform;
    const [deletedAsset, removedAsset] = photosAlbum.listAlbumAssets();
    photosAlbum.deleteAsset(deletedAsset.id);
    photosAlbum.library.album.assetIds.delete(removedAsset.id);
    const relaunched = await relaunchApp(services);

    const newMeme = await saveMeme(relaunched);

    expect(await listAlbumHashes(relaunched)).toEqual(getHashes([memes[2], newMeme]));
    expect(relaunched.albumService.getStatus().addedCount).toBe(2);
  });

  it('adds a deleted photo again when the user turns the album on again', async () => {
    const { services } = await createFilledAlbum(2);
    const { photosAlbum } = services.platform;
    photosAlbum.deleteAsset(photosAlbum.listAlbumAssets()[0].id);
    await services.albumService.disableAlbum();

    await enableAlbum(services);

    await expectPhotoCount(services, 2);
  });

  it('refills a deleted album with the photos that still exist', async () => {
    const { services, memes } = await createFilledAlbum(2);
    const { photosAlbum } = services.platform;
    photosAlbum.deleteAsset(photosAlbum.listAlbumAssets()[0].id);
    photosAlbum.deleteAlbum();

    const newMeme = await saveMeme(services);

    expect(await listAlbumHashes(services)).toEqual(getHashes([memes[1], newMeme]));
    await expectPhotoCount(services, 2);
  });
});
