import { Mutex } from 'async-mutex';

import { processInBatches } from '@/src/libs/batches';
import { getFileNameHash, getLibraryFileName } from '@/src/libs/image-format';
import type { SqlExecutor } from '@/src/models/database';
import { selectStoredMemes, selectUnusedValues } from '@/src/models/meme-record.model';
import type { ServiceContext } from '@/src/service/service-context';
import type { LocalFields, MemeRecord } from '@/src/types/record.type';

import { persistRecords, type RecordTransition } from './persist-records';
import { planTransitions, type RecordUpdate, type StoredRecords } from './plan-transitions';
import { indexByHash, readStoredRecords } from './stored-records';

/** Returns `record` itself to leave the meme unchanged. */
type RecordEdit = (record: MemeRecord, now: number, row: LocalFields) => MemeRecord;
type TransactionStep = (transaction: SqlExecutor) => Promise<void>;

/**
 * The only writer of records and of the library directory. One mutex covers each read, file move,
 * commit and file deletion. A file arrives before its row commits and leaves after its tombstone
 * commits, so a crash never leaves a row without a file.
 */
export interface RecordWriter {
  /** Applies `edit` to each meme that still exists, with one transaction for each batch. */
  editMemes(memeIds: string[], edit: RecordEdit): Promise<void>;
  /**
   * Reads the rows and tombstones of `contentHashes`, and commits the updates that `buildUpdates`
   * derives from them, together with `finalStep`.
   */
  updateRecords(
    contentHashes: string[],
    buildUpdates: (storedRecords: StoredRecords) => Promise<RecordUpdate[]> | RecordUpdate[],
    finalStep?: TransactionStep,
  ): Promise<RecordTransition[]>;
  /** For a direct write to a column that a concurrent record update would otherwise write back. */
  runTransaction(step: TransactionStep): Promise<void>;
  /** Deletes those of the library files that no row refers to. */
  deleteUnreferencedFiles(filePaths: string[]): Promise<void>;
}

export function createRecordWriter({
  platform: { clock, fileStore, system },
  database,
  events,
  files,
}: Omit<ServiceContext, 'recordWriter'>): RecordWriter {
  const mutex = new Mutex();

  async function deleteUnreferencedFiles(filePaths: string[]): Promise<void> {
    const contentHashes = filePaths.map(getFileNameHash);
    const unusedHashes = new Set(await selectUnusedValues(database, 'contentHash', contentHashes));
    for (const filePath of filePaths.filter(path => unusedHashes.has(getFileNameHash(path)))) {
      await files.discardPath(files.getLibraryPath(filePath));
    }
  }

  /** Moves the staged images into the library, runs `commit`, and removes them if it fails. */
  async function commitWithFiles(updates: RecordUpdate[], commit: TransactionStep): Promise<void> {
    const movedFilePaths: string[] = [];
    try {
      for (const { record, stagedImage } of updates) {
        if (stagedImage && record.state !== 'purged') {
          const filePath = getLibraryFileName(stagedImage.info);
          if (!(await fileStore.pathExists(files.getLibraryPath(filePath)))) {
            movedFilePaths.push(filePath);
            await fileStore.moveFile(stagedImage.path, files.getLibraryPath(filePath));
          }
        }
      }
      await database.runTransaction(commit);
    } catch (error) {
      await deleteUnreferencedFiles(movedFilePaths).catch(system.logError);
      throw error;
    }
  }

  function emitChange(transitions: RecordTransition[]): void {
    const memeIds = transitions.flatMap(
      ({ previous, next }) => (next.row ?? previous?.row)?.id ?? [],
    );
    const aspects = [...new Set(transitions.flatMap(transition => transition.aspects))];
    events.emit('libraryChanged', { memeIds, aspects });
  }

  async function applyUpdates(
    storedRecords: StoredRecords,
    updates: RecordUpdate[],
    finalStep?: TransactionStep,
  ): Promise<RecordTransition[]> {
    const transitions = await planTransitions(database, storedRecords, updates, system.createUuid);
    await commitWithFiles(updates, async transaction => {
      await persistRecords(transaction, transitions, system.createUuid);
      await finalStep?.(transaction);
    });
    if (transitions.length > 0) {
      emitChange(transitions);
    }
    for (const { previous, next } of transitions) {
      if (previous?.row && !next.row) {
        await files.discardPath(files.getLibraryPath(previous.row.filePath));
      }
    }
    return transitions;
  }

  async function editBatch(memeIds: string[], edit: RecordEdit): Promise<void> {
    const memes = await selectStoredMemes(database, 'id', memeIds);
    const now = clock.getTime();
    const updates = memes.flatMap(({ record, row }) => {
      const editedRecord = edit(record, now, row);
      return editedRecord === record ? [] : { record: editedRecord };
    });
    if (updates.length > 0) {
      await applyUpdates(indexByHash(memes), updates);
    }
  }

  return {
    editMemes: (memeIds, edit) =>
      processInBatches(memeIds, batch => mutex.runExclusive(() => editBatch(batch, edit))),
    updateRecords: (contentHashes, buildUpdates, finalStep) =>
      mutex.runExclusive(async () => {
        const storedRecords = await readStoredRecords(database, contentHashes);
        return applyUpdates(storedRecords, await buildUpdates(storedRecords), finalStep);
      }),
    runTransaction: step => mutex.runExclusive(() => database.runTransaction(step)),
    deleteUnreferencedFiles: filePaths =>
      mutex.runExclusive(() => deleteUnreferencedFiles(filePaths)),
  };
}
