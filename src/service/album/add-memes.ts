import { getErrorCode, type ErrorCode } from '@/src/libs/app-error';
import {
  countEntries,
  selectEntriesToAdd,
  updateEntries,
  type EntryToAdd,
  type LinkedEntry,
} from '@/src/models/album-entry.model';
import { selectAlbumState } from '@/src/models/album-state.model';

import { ALBUM_BATCH_SIZE, ALBUM_TITLE, trackProgress, type AlbumRun } from './album-run';
import { resolveAssetId } from './resolve-asset';
import { scanAlbum } from './scan-album';

/** These concern one image, so the rest of the queue continues. */
const ENTRY_ERROR_CODES: ErrorCode[] = ['fileMissing', 'imageUndecodable', 'photoChangeRefused'];

/** Stores the entry's asset id. Returns null, and dequeues the entry, when it gets no asset. */
async function linkEntry(run: AlbumRun, entry: EntryToAdd): Promise<LinkedEntry | null> {
  const { database, platform } = run;
  try {
    const photosAssetId = await resolveAssetId(run, entry);
    if (photosAssetId === null) {
      await updateEntries(database, [entry], { status: 'skipped' });
      return null;
    }
    if (photosAssetId !== entry.photosAssetId) {
      const changes = { photosAssetId, creationStartedAt: null, favoritedBySync: null };
      await updateEntries(database, [entry], changes);
    }
    return { ...entry, photosAssetId };
  } catch (error) {
    if (!ENTRY_ERROR_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    platform.system.logError(error);
    await updateEntries(database, [entry], { status: 'failed' });
    return null;
  }
}

async function addBatch(
  run: AlbumRun,
  albumId: string,
  entries: EntryToAdd[],
  reportNextEntry: () => void,
): Promise<void> {
  const linkedEntries: LinkedEntry[] = [];
  for (const entry of entries) {
    if (!run.shouldContinue()) {
      break;
    }
    reportNextEntry();
    const linkedEntry = await linkEntry(run, entry);
    if (linkedEntry) {
      linkedEntries.push(linkedEntry);
    }
  }
  if (linkedEntries.length > 0) {
    const assetIds = linkedEntries.map(entry => entry.photosAssetId);
    await run.platform.photosAlbum.addAssets(albumId, assetIds);
    await updateEntries(run.database, linkedEntries, { status: 'added' });
  }
}

export interface AlbumAdder {
  /** Adds every queued meme to the album. Makes no call to Photos when the queue is empty. */
  addMemes(run: AlbumRun): Promise<void>;
  /** Call when the album can have changed outside the app. The next addition scans it first. */
  invalidateScan(): void;
}

export function createAlbumAdder(): AlbumAdder {
  let changeCount = 1;
  let scannedChangeCount = 0;

  /** A scan lists the whole album, so it runs only when the album can hold an unknown asset. */
  async function prepareAlbum(run: AlbumRun, firstBatch: EntryToAdd[]): Promise<string> {
    const albumId = await run.platform.photosAlbum.ensureAlbum(ALBUM_TITLE);
    const isNewAlbum = (await selectAlbumState(run.database)).albumId !== albumId;
    if (isNewAlbum || firstBatch.some(entry => entry.isSynced)) {
      changeCount += 1;
    }
    if (scannedChangeCount !== changeCount) {
      const changeCountAtStart = changeCount;
      await scanAlbum(run, albumId);
      if (run.shouldContinue()) {
        scannedChangeCount = changeCountAtStart;
      }
    }
    return albumId;
  }

  return {
    async addMemes(run) {
      const firstBatch = await selectEntriesToAdd(run.database, ALBUM_BATCH_SIZE);
      if (firstBatch.length === 0) {
        return;
      }
      const albumId = await prepareAlbum(run, firstBatch);
      const entryCount = await countEntries(run.database, 'toAdd');
      const reportNextEntry = trackProgress(run, 'adding', entryCount);
      while (run.shouldContinue()) {
        const entries = await selectEntriesToAdd(run.database, ALBUM_BATCH_SIZE);
        if (entries.length === 0) {
          return;
        }
        await addBatch(run, albumId, entries, reportNextEntry);
      }
    },
    invalidateScan() {
      changeCount += 1;
    },
  };
}
