import { yieldToEventLoop } from '@/src/libs/batches';
import { updateCloudFiles } from '@/src/models/cloud-file.model';
import {
  selectPendingPushCount,
  selectPushQueuePage,
  type PushQueue,
} from '@/src/models/push-queue.model';
import type { RecordUpdate } from '@/src/service/library/plan-transitions';
import { readStoredRecords } from '@/src/service/library/stored-records';
import type { FileChange, RecordWrite } from '@/src/types/platform';
import type { MemeRecord, StoredRecord } from '@/src/types/record.type';

import { assertNotAborted } from './guarded-store';
import { serializeRecord } from './record-format';
import type { SyncSession } from './sync-session';

/** Keeps a request of records with the longest text under CloudKit's limit of 2 MB. */
const BATCH_SIZE = 25;
/** Uploads go last, so that a full cloud still receives the deletions that free its space. */
const QUEUE_ORDER: PushQueue[] = ['delete', 'keep', 'upload'];

export interface PushResult {
  conflictCount: number;
  /** The memes that were not uploaded because their local file is missing or damaged. */
  unavailableFileCount: number;
}

interface SavedRecord {
  record: MemeRecord;
  version: string;
}

/** Returns null when the file to upload is unreadable or differs from its hash. */
async function getFileChange(
  { platform, files }: SyncSession,
  queue: PushQueue,
  { record, row }: StoredRecord,
): Promise<FileChange | null> {
  if (!row) {
    return { action: 'delete' };
  }
  if (queue === 'keep') {
    return { action: 'keep' };
  }
  const path = files.getLibraryPath(row.filePath);
  const contentHash = await platform.fileStore.hashFile(path).catch(platform.system.logError);
  return contentHash === record.contentHash ? { action: 'upload', path } : null;
}

/** A record that the user edited during the request still needs a push. */
async function commitSavedRecords(
  { recordWriter }: SyncSession,
  savedRecords: SavedRecord[],
): Promise<void> {
  const cloudRecords = savedRecords.map(saved => saved.record);
  await recordWriter.updateRecords(
    cloudRecords.map(record => record.contentHash),
    storedRecords =>
      savedRecords.flatMap((saved): RecordUpdate | [] => {
        const record = storedRecords.get(saved.record.contentHash)?.record;
        if (!record) {
          return [];
        }
        const needsPush = serializeRecord(record) !== serializeRecord(saved.record);
        return { record, syncState: { needsPush, remoteVersion: saved.version } };
      }),
    transaction => updateCloudFiles(transaction, cloudRecords),
  );
}

async function pushBatch(
  session: SyncSession,
  queue: PushQueue,
  contentHashes: string[],
): Promise<PushResult> {
  const storedRecords = await readStoredRecords(session.database, contentHashes);
  const writes: RecordWrite[] = [];
  for (const stored of contentHashes.flatMap(hash => storedRecords.get(hash) ?? [])) {
    assertNotAborted(session.signal);
    const file = await getFileChange(session, queue, stored);
    if (file) {
      const { record, remoteVersion: expectedVersion } = stored;
      const json = serializeRecord(record);
      writes.push({ contentHash: record.contentHash, json, expectedVersion, file });
    }
  }

  const results = writes.length > 0 ? await session.store.pushChanges(writes) : [];
  const savedRecords = results.flatMap(result => {
    const record = storedRecords.get(result.contentHash)?.record;
    return record && result.outcome === 'saved' ? { record, version: result.version } : [];
  });
  await commitSavedRecords(session, savedRecords);
  return {
    conflictCount: writes.length - savedRecords.length,
    unavailableFileCount: storedRecords.size - writes.length,
  };
}

/** Attempts each record that needs a push once. A record that conflicts still needs a push. */
export async function pushRecords(session: SyncSession): Promise<PushResult> {
  const { database } = session;
  const total: PushResult = { conflictCount: 0, unavailableFileCount: 0 };
  const pendingCount = await selectPendingPushCount(database);
  let completedCount = 0;

  for (const queue of QUEUE_ORDER) {
    let entries = await selectPushQueuePage(database, queue, undefined, BATCH_SIZE);
    while (entries.length > 0) {
      const totalCount = Math.max(pendingCount, completedCount + entries.length);
      session.reportProgress({ direction: 'upload', completedCount, totalCount });
      const contentHashes = entries.map(entry => entry.contentHash);
      const result = await pushBatch(session, queue, contentHashes);
      total.conflictCount += result.conflictCount;
      total.unavailableFileCount += result.unavailableFileCount;
      completedCount += entries.length;
      if (entries.length === BATCH_SIZE) {
        await yieldToEventLoop();
      }
      entries = await selectPushQueuePage(database, queue, entries.at(-1), BATCH_SIZE);
    }
  }
  return total;
}
