import {
  countEntries,
  selectEntries,
  updateEntries,
  type AlbumEntry,
  type AlbumQueue,
} from '@/src/models/album-entry.model';

import { ALBUM_BATCH_SIZE, trackProgress, type AlbumRun } from './album-run';

/** `updateFavorite` returns the entry's new `favoritedBySync`, which takes it out of `queue`. */
async function processQueue(
  run: AlbumRun,
  queue: AlbumQueue,
  updateFavorite: (assetId: string, entry: AlbumEntry) => Promise<AlbumEntry['favoritedBySync']>,
): Promise<void> {
  const { database } = run;
  const reportNextEntry = trackProgress(run, 'favorites', await countEntries(database, queue));
  let entries = await selectEntries(database, queue, ALBUM_BATCH_SIZE);
  while (entries.length > 0) {
    for (const entry of entries) {
      if (!run.shouldContinue()) {
        return;
      }
      reportNextEntry();
      const { photosAssetId } = entry;
      const favoritedBySync = photosAssetId ? await updateFavorite(photosAssetId, entry) : 0;
      await updateEntries(database, [entry], { favoritedBySync });
    }
    entries = await selectEntries(database, queue, ALBUM_BATCH_SIZE);
  }
}

/** Marks each asset once. An asset that is already a Favorite keeps the user's own mark. */
export function markFavorites(run: AlbumRun): Promise<void> {
  const { photosAlbum } = run.platform;
  return processQueue(run, 'toMark', async assetId => {
    if (await photosAlbum.isFavorite(assetId)) {
      return 0;
    }
    await photosAlbum.setFavorite(assetId, true);
    return 1;
  });
}

/** Removes the app's own marks from the assets of `queue`. */
export function unmarkFavorites(
  run: AlbumRun,
  queue: 'checked' | 'checkedAndDeleted',
): Promise<void> {
  return processQueue(run, queue, async (assetId, { favoritedBySync }) => {
    if (favoritedBySync === 1) {
      await run.platform.photosAlbum.setFavorite(assetId, false);
    }
    return null;
  });
}
