import { processInBatches } from '@/src/libs/batches';
import { CONTENT_HASH_PATTERN, getFileNameHash } from '@/src/libs/image-format';
import {
  deleteAlbumAssets,
  insertAlbumAsset,
  selectAlbumAssetIds,
} from '@/src/models/album-asset.model';
import { selectLinkedEntries, updateEntries } from '@/src/models/album-entry.model';
import { selectAlbumState, updateAlbumId } from '@/src/models/album-state.model';
import type { PhotosAlbum } from '@/src/types/platform';

import { trackProgress, type AlbumRun } from './album-run';

/**
 * The app names each photo after its meme's content hash. The name identifies a converted copy,
 * whose bytes depend on the encoder, and saves the download of an original from iCloud Photos.
 * Returns null when the asset no longer exists or is not a photo.
 */
export async function readAssetHash(
  photosAlbum: PhotosAlbum,
  assetId: string,
): Promise<string | null> {
  const nameHash = getFileNameHash((await photosAlbum.getAssetFileName(assetId)) ?? '');
  return CONTENT_HASH_PATTERN.test(nameHash) ? nameHash : photosAlbum.hashAsset(assetId);
}

/** Records the changes that the user or another installation made to the album. */
export async function scanAlbum(run: AlbumRun, albumId: string): Promise<void> {
  const { database, platform } = run;
  const isSameAlbum = (await selectAlbumState(database)).albumId === albumId;
  const assetIds = new Set(await platform.photosAlbum.listAssetIds(albumId));
  const linkedEntries = await selectLinkedEntries(database);
  const hashedIds = await selectAlbumAssetIds(database);

  await processInBatches(
    linkedEntries.filter(entry => entry.status === 'added' && !assetIds.has(entry.photosAssetId)),
    entries => updateEntries(database, entries, { status: isSameAlbum ? 'skipped' : 'detached' }),
  );
  await processInBatches(
    hashedIds.filter(assetId => !assetIds.has(assetId)),
    absentIds => deleteAlbumAssets(database, absentIds),
  );
  await updateAlbumId(database, albumId);

  const knownIds = new Set([...hashedIds, ...linkedEntries.map(entry => entry.photosAssetId)]);
  const unknownIds = [...assetIds].filter(assetId => !knownIds.has(assetId));
  const reportNextAsset = trackProgress(run, 'matching', unknownIds.length);
  for (const assetId of unknownIds) {
    if (!run.shouldContinue()) {
      return;
    }
    reportNextAsset();
    const contentHash = await readAssetHash(platform.photosAlbum, assetId);
    if (contentHash !== null) {
      await insertAlbumAsset(database, assetId, contentHash);
    }
  }
}
