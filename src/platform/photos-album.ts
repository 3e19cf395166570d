import {
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  type PermissionResponse,
  PermissionStatus,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import { photosModule } from '@/modules/quipbox-photos';
import { AppError } from '@/src/libs/app-error';
import type { FileStore, PhotoAccess, PhotosAlbum } from '@/src/types/platform';

import { convertPathToUri } from './file-uri';
import { mapNativeErrors, resolveOnErrorCode } from './native-error';
import { prepareTemporaryPath } from './temporary-path';

/** An asset id of expo-media-library is this scheme followed by PhotoKit's local identifier. */
const ASSET_ID_SCHEME = 'ph://';
const ASSET_NOT_FOUND_CODE = 'ERR_ASSET_NOT_FOUND';

function getLocalIdentifier(assetId: string): string {
  return assetId.slice(ASSET_ID_SCHEME.length);
}

/** `granted` is true for limited access too, so only `accessPrivileges` identifies full access. */
function convertPermission({ accessPrivileges, status }: PermissionResponse): PhotoAccess {
  if (accessPrivileges === 'all') return 'full';
  if (accessPrivileges === 'limited') return 'limited';
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function getAccess(): Promise<PhotoAccess> {
  return convertPermission(await getPermissionsAsync());
}

/** Under limited access PhotoKit hides assets without an error, so they would seem deleted. */
async function runWithFullAccess<Result>(operation: () => Promise<Result>): Promise<Result> {
  const access = await getAccess();
  if (access !== 'full') throw new AppError('photoAccessDenied', `Photo access is ${access}`);
  return mapNativeErrors(operation(), {}, 'photoChangeRefused');
}

/** Returns null when the asset no longer exists. */
function readFavorite(assetId: string): Promise<boolean | null> {
  const favorite = new Asset(assetId).getFavorite();
  return resolveOnErrorCode<boolean | null>(favorite, ASSET_NOT_FOUND_CODE, null);
}

/** `Album.add` rejects the whole batch when one of its assets no longer exists. */
async function findExistingAssets(assetIds: string[]): Promise<Asset[]> {
  const favorites = await Promise.all(assetIds.map(readFavorite));
  return assetIds.filter((_, index) => favorites[index] !== null).map(id => new Asset(id));
}

/** `Asset.getUri` would give the edited rendition, whose hash matches no meme. */
async function hashOriginal(fileStore: FileStore, assetId: string): Promise<string | null> {
  const path = await prepareTemporaryPath(fileStore);
  try {
    const isExported = await photosModule.exportOriginal(getLocalIdentifier(assetId), path);
    return isExported ? await fileStore.hashFile(path) : null;
  } finally {
    await fileStore.deletePath(path);
  }
}

export function createPhotosAlbum(fileStore: FileStore): PhotosAlbum {
  return {
    getAccess,
    requestAccess: async () => convertPermission(await requestPermissionsAsync()),
    ensureAlbum: title =>
      runWithFullAccess(
        async () => ((await Album.get(title)) ?? (await Album.create(title, []))).id,
      ),
    listAssetIds: albumId =>
      runWithFullAccess(async () => (await new Album(albumId).getAssets()).map(asset => asset.id)),
    listAssetIdsModifiedSince: (time, limit) =>
      runWithFullAccess(async () => {
        const query = new Query()
          .gte(AssetField.MODIFICATION_TIME, time)
          .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: true })
          .limit(limit);
        return (await query.exe()).map(asset => asset.id);
      }),
    getAssetFileName: assetId =>
      runWithFullAccess(() => photosModule.getOriginalFileName(getLocalIdentifier(assetId))),
    assetExists: assetId => runWithFullAccess(async () => (await readFavorite(assetId)) !== null),
    hashAsset: assetId => runWithFullAccess(() => hashOriginal(fileStore, assetId)),
    createAsset: path =>
      runWithFullAccess(async () => (await Asset.create(convertPathToUri(path))).id),
    addAssets: (albumId, assetIds) =>
      runWithFullAccess(async () => new Album(albumId).add(await findExistingAssets(assetIds))),
    removeAssets: (albumId, assetIds) =>
      runWithFullAccess(() => new Album(albumId).removeAssets(assetIds.map(id => new Asset(id)))),
    isFavorite: assetId => runWithFullAccess(async () => (await readFavorite(assetId)) ?? false),
    setFavorite: (assetId, isFavorite) =>
      runWithFullAccess(() =>
        resolveOnErrorCode(
          new Asset(assetId).setFavorite(isFavorite),
          ASSET_NOT_FOUND_CODE,
          undefined,
        ),
      ),
  };
}
