import { basename } from 'node:path';

import { simulateDelay } from '@/dev/stand-ins/delay';
import { AppError } from '@/src/libs/app-error';
import type { Clock, FileStore, PhotoAccess, PhotosAlbum } from '@/src/types/platform';

const WEBP_SIGNATURE_PATTERN = /^RIFF.{4}WEBP$/s;

export interface PhotoAsset {
  id: string;
  contentHash: string;
  fileName: string;
  modifiedAt: number;
  isFavorite: boolean;
}

/** The system photo library. Two platforms that share one model two iPhones, or a reinstall. */
export interface PhotoLibrary {
  assets: Map<string, PhotoAsset>;
  album: { id: string; title: string; assetIds: Set<string> } | null;
  nextId: number;
}

export interface PhotosState {
  access: PhotoAccess;
  /** The user's answer to the permission prompt. */
  promptAnswer: Exclude<PhotoAccess, 'undetermined'>;
  refusesChanges: boolean;
  delayMilliseconds: number;
}

export interface FakePhotosAlbum extends PhotosAlbum {
  /** Assign to its fields to inject a fault. */
  state: PhotosState;
  library: PhotoLibrary;
  /** The asset ids of each `removeAssets` call. */
  removedBatches: string[][];
  listAlbumAssets(): PhotoAsset[];
  listLibraryAssets(): PhotoAsset[];
  /** The user deletes the album in Photos, which keeps its photos. */
  deleteAlbum(): void;
  /** The user deletes a photo in Photos. */
  deleteAsset(assetId: string): void;
}

export function createPhotoLibrary(): PhotoLibrary {
  return { assets: new Map(), album: null, nextId: 1 };
}

export function createFakePhotosAlbum(
  fileStore: Pick<FileStore, 'hashFile' | 'readBytes'>,
  clock: Clock,
  library = createPhotoLibrary(),
): FakePhotosAlbum {
  const state: PhotosState = {
    access: 'undetermined',
    promptAnswer: 'full',
    refusesChanges: false,
    delayMilliseconds: 0,
  };
  const removedBatches: string[][] = [];

  async function runRead<Result>(read: () => Result): Promise<Result> {
    if (state.access !== 'full') {
      throw new AppError('photoAccessDenied', `Photo access is ${state.access}`);
    }
    return read();
  }

  async function runChange<Result>(change: () => Result): Promise<Result> {
    await simulateDelay(state.delayMilliseconds);
    return runRead(() => {
      if (state.refusesChanges) throw new AppError('photoChangeRefused', 'The change was refused');
      return change();
    });
  }

  function getAlbumAssetIds(albumId: string): Set<string> {
    if (library.album?.id !== albumId) {
      throw new AppError('photoChangeRefused', `The album ${albumId} does not exist`);
    }
    return library.album.assetIds;
  }

  function createAlbum(title: string): string {
    library.album ??= { id: `album-${library.nextId++}`, title, assetIds: new Set() };
    return library.album.id;
  }

  return {
    state,
    library,
    removedBatches,
    listLibraryAssets: () => [...library.assets.values()],
    listAlbumAssets: () =>
      [...(library.album?.assetIds ?? [])].flatMap(id => library.assets.get(id) ?? []),
    deleteAlbum() {
      library.album = null;
    },
    deleteAsset(assetId) {
      library.assets.delete(assetId);
      library.album?.assetIds.delete(assetId);
    },

    getAccess: async () => state.access,
    async requestAccess() {
      if (state.access === 'undetermined') state.access = state.promptAnswer;
      return state.access;
    },
    ensureAlbum: title => (library.album ? runRead : runChange)(() => createAlbum(title)),
    listAssetIds: albumId => runRead(() => [...getAlbumAssetIds(albumId)]),
    listAssetIdsModifiedSince: (time, limit) =>
      runRead(() =>
        [...library.assets.values()]
          .filter(asset => asset.modifiedAt >= time)
          .sort((left, right) => left.modifiedAt - right.modifiedAt)
          .slice(0, limit)
          .map(asset => asset.id),
      ),
    getAssetFileName: assetId => runRead(() => library.assets.get(assetId)?.fileName ?? null),
    assetExists: assetId => runRead(() => library.assets.has(assetId)),
    hashAsset: assetId => runRead(() => library.assets.get(assetId)?.contentHash ?? null),
    isFavorite: assetId => runRead(() => library.assets.get(assetId)?.isFavorite ?? false),
    async createAsset(path) {
      const signature = String.fromCharCode(...(await fileStore.readBytes(path, 12)));
      const contentHash = await fileStore.hashFile(path);
      return runChange(() => {
        if (WEBP_SIGNATURE_PATTERN.test(signature)) {
          throw new AppError('photoChangeRefused', `Photos does not accept the WebP file ${path}`);
        }
        const id = `asset-${library.nextId++}`;
        library.assets.set(id, {
          id,
          contentHash,
          fileName: basename(path),
          modifiedAt: clock.getTime(),
          isFavorite: false,
        });
        return id;
      });
    },
    addAssets: (albumId, assetIds) =>
      runChange(() => {
        const albumAssetIds = getAlbumAssetIds(albumId);
        assetIds.filter(id => library.assets.has(id)).forEach(id => albumAssetIds.add(id));
      }),
    removeAssets: (albumId, assetIds) =>
      runChange(() => {
        const albumAssetIds = getAlbumAssetIds(albumId);
        assetIds.forEach(id => albumAssetIds.delete(id));
        removedBatches.push(assetIds);
      }),
    setFavorite: (assetId, isFavorite) =>
      runChange(() => {
        const asset = library.assets.get(assetId);
        if (asset) asset.isFavorite = isFavorite;
      }),
  };
}
