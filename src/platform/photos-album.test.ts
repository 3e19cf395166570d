import '@/test/support/native/fs-module';

import fs from 'node:fs';

import { photosModule } from '@/modules/quipbox-photos';
import { hashBytes } from '@/test/support/images';
import { Album, libraryState } from '@/test/support/native/media-library';
import { createRejection } from '@/test/support/native/rejection';

import { createFileStore } from './file-store';
import { createPhotosAlbum } from './photos-album';

jest.mock('expo-media-library', () => jest.requireActual('@/test/support/native/media-library'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/modules/quipbox-files', () => ({}));
jest.mock('@/modules/quipbox-photos', () => ({
  photosModule: { exportOriginal: jest.fn(), getOriginalFileName: jest.fn() },
}));

const fileStore = createFileStore('/app-group');
const photosAlbum = createPhotosAlbum(fileStore);
const ASSET_ID = 'ph://A1/L0/001';
const ABSENT_ID = 'ph://B2/L0/001';
const originalBytes = Buffer.from('original bytes');

beforeEach(() => {
  libraryState.permission = { status: 'granted', granted: true, accessPrivileges: 'all' };
  libraryState.favoritesByAssetId = new Map([[ASSET_ID, false]]);
  libraryState.assetIdsByAlbumId = new Map();
  photosModule.exportOriginal.mockImplementation(async (localIdentifier, outputPath) => {
    if (localIdentifier !== 'A1/L0/001') return false;
    fs.writeFileSync(outputPath, originalBytes);
    return true;
  });
});

async function createFilledAlbum() {
  const albumId = await photosAlbum.ensureAlbum('Quipbox');
  await photosAlbum.addAssets(albumId, [ASSET_ID]);
  return albumId;
}

it.each([
  ['granted', 'all', 'full'],
  ['granted', 'limited', 'limited'],
  ['denied', 'none', 'denied'],
  ['undetermined', 'none', 'undetermined'],
])('maps status %s with privileges %s to %s', async (status, accessPrivileges, access) => {
  libraryState.permission = { status, granted: status === 'granted', accessPrivileges };

  expect(await photosAlbum.getAccess()).toBe(access);
});

it('rejects under limited access instead of reporting an asset as deleted', async () => {
  libraryState.permission.accessPrivileges = 'limited';

  await expect(photosAlbum.assetExists(ABSENT_ID)).rejects.toMatchObject({
    code: 'photoAccessDenied',
  });
});

it('reuses an existing album', async () => {
  await createFilledAlbum();

  const albumId = await photosAlbum.ensureAlbum('Quipbox');

  expect(await photosAlbum.listAssetIds(albumId)).toEqual([ASSET_ID]);
});

it('adds the rest of a batch when one asset no longer exists', async () => {
  const albumId = await photosAlbum.ensureAlbum('Quipbox');

  await photosAlbum.addAssets(albumId, [ABSENT_ID, ASSET_ID]);

  expect(await photosAlbum.listAssetIds(albumId)).toEqual([ASSET_ID]);
});

it('keeps a photo that it removes from the album', async () => {
  const albumId = await createFilledAlbum();

  await photosAlbum.removeAssets(albumId, [ASSET_ID]);

  expect(await photosAlbum.listAssetIds(albumId)).toEqual([]);
  expect(await photosAlbum.assetExists(ASSET_ID)).toBe(true);
});

it('rejects with photoChangeRefused when the user refuses a removal', async () => {
  const albumId = await createFilledAlbum();
  jest
    .spyOn(Album.prototype, 'removeAssets')
    .mockRejectedValueOnce(createRejection('ERR_UNEXPECTED'));

  await expect(photosAlbum.removeAssets(albumId, [ASSET_ID])).rejects.toMatchObject({
    code: 'photoChangeRefused',
  });
});

it('ignores a favorite mark for an asset that no longer exists', async () => {
  await photosAlbum.setFavorite(ABSENT_ID, true);

  expect(await photosAlbum.isFavorite(ABSENT_ID)).toBe(false);
});

it("hashes an asset's original bytes", async () => {
  expect(await photosAlbum.hashAsset(ASSET_ID)).toBe(hashBytes(originalBytes));
});

it('deletes the exported copy after hashing it', async () => {
  await photosAlbum.hashAsset(ASSET_ID);

  expect(await fileStore.listDirectory(fileStore.directories.temporary)).toEqual([]);
});

it('returns no hash for an asset that no longer exists', async () => {
  expect(await photosAlbum.hashAsset(ABSENT_ID)).toBeNull();
});

it("reads an asset's imported file name by its local identifier", async () => {
  photosModule.getOriginalFileName.mockResolvedValue('meme.png');

  expect(await photosAlbum.getAssetFileName(ASSET_ID)).toBe('meme.png');
  expect(photosModule.getOriginalFileName).toHaveBeenCalledWith('A1/L0/001');
});
