import { getErrorCode } from '@/src/libs/app-error';
import { selectEntries, updateEntries, type AlbumEntry } from '@/src/models/album-entry.model';
import { selectAlbumState } from '@/src/models/album-state.model';

import type { AlbumRun } from './album-run';

/** A little longer than the Undo toast is on screen. */
export const UNDO_PERIOD_MILLISECONDS = 8000;

/** A deletion dated further ahead comes from a device with a fast clock, and has no Undo here. */
function getRemainingUndoTime(entries: AlbumEntry[], now: number): number {
  return entries.reduce((remainingTime, { deletedAt }) => {
    const age = now - (deletedAt ?? 0);
    return age < -UNDO_PERIOD_MILLISECONDS
      ? remainingTime
      : Math.max(remainingTime, UNDO_PERIOD_MILLISECONDS - age);
  }, 0);
}

/** Returns false when the user or Photos refuses, or when the album no longer exists. */
async function removeAssets(
  { database, platform }: AlbumRun,
  assetIds: string[],
): Promise<boolean> {
  const { albumId } = await selectAlbumState(database);
  try {
    if (albumId !== null && assetIds.length > 0) {
      await platform.photosAlbum.removeAssets(albumId, assetIds);
    }
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'photoChangeRefused') {
      throw error;
    }
    platform.system.logError(error);
    return false;
  }
}

/**
 * Removes all deleted memes from the album in one change, because each change can prompt the user.
 * A refused removal is not attempted again. While a deletion can still be undone, removes nothing
 * and returns the milliseconds to wait; otherwise returns 0.
 */
export async function removeDeletedMemes(run: AlbumRun): Promise<number> {
  const entries = await selectEntries(run.database, 'toRemove');
  const remainingTime = getRemainingUndoTime(entries, run.platform.clock.getTime());
  if (entries.length === 0 || remainingTime > 0 || !run.shouldContinue()) {
    return remainingTime;
  }
  const isRemoved = await removeAssets(
    run,
    entries.flatMap(entry => entry.photosAssetId ?? []),
  );
  await updateEntries(
    run.database,
    entries,
    isRemoved ? { needsRemoval: 0, status: 'pending' } : { needsRemoval: 0 },
  );
  return 0;
}
