import { mergeRecords } from '@/src/libs/merge-records';
import { convertToTombstone } from '@/src/libs/record-edits';
import { updateCloudFiles } from '@/src/models/cloud-file.model';
import {
  deleteSkippedRecords,
  upsertSkippedRecords,
  type SkippedRecord,
} from '@/src/models/skipped-record.model';
import type { StagedImage } from '@/src/service/library/inspect-image';
import type { RecordUpdate, StoredRecords } from '@/src/service/library/plan-transitions';
import { readStoredRecords } from '@/src/service/library/stored-records';
import type { RemoteRecord } from '@/src/types/platform';
import type { MemeRecord, StoredRecord } from '@/src/types/record.type';

import { downloadImages } from './download-images';
import { parseRecord, serializeRecord } from './record-format';
import type { SyncSession } from './sync-session';

interface ValidRecord extends RemoteRecord {
  record: MemeRecord;
}

interface Batch {
  validRecords: ValidRecord[];
  skippedRecords: SkippedRecord[];
}

function parseBatch({ platform }: SyncSession, remoteRecords: RemoteRecord[]): Batch {
  const batch: Batch = { validRecords: [], skippedRecords: [] };
  for (const remote of remoteRecords) {
    const parsed = parseRecord(remote);
    if (parsed.outcome === 'valid') {
      batch.validRecords.push({ ...remote, record: parsed.record });
    } else {
      batch.skippedRecords.push({ ...remote, reason: parsed.outcome });
      platform.system.logError(
        new Error(`Cloud record ${remote.contentHash} was skipped: ${parsed.message}`),
      );
    }
  }
  return batch;
}

/** Returns the record to store. */
function mergeWithStored(remote: MemeRecord, stored: StoredRecord | undefined): MemeRecord {
  const merged = stored ? mergeRecords(stored.record, remote) : remote;
  return merged.state === 'purged' ? convertToTombstone(merged) : merged;
}

/** Includes a row's file that has disappeared from the device, which the download restores. */
async function listAbsentFiles(
  { platform, files }: SyncSession,
  validRecords: ValidRecord[],
  storedRecords: StoredRecords,
): Promise<string[]> {
  const contentHashes: string[] = [];
  for (const { contentHash, record } of validRecords) {
    const stored = storedRecords.get(contentHash);
    if (record.state === 'purged' || mergeWithStored(record, stored).state === 'purged') {
      continue;
    }
    const path = stored?.row && files.getLibraryPath(stored.row.filePath);
    if (!path || !(await platform.fileStore.pathExists(path))) {
      contentHashes.push(contentHash);
    }
  }
  return contentHashes;
}

/** Merges again under the writer's mutex, because the user can edit during the downloads. */
async function commitBatch(
  { recordWriter }: SyncSession,
  { validRecords, skippedRecords }: Batch,
  images: Map<string, StagedImage>,
): Promise<void> {
  const mergedRecords: MemeRecord[] = [];
  const recordsWithoutFile: SkippedRecord[] = [];

  function buildUpdate(remote: ValidRecord, stored: StoredRecord | undefined): RecordUpdate | [] {
    const record = mergeWithStored(remote.record, stored);
    const stagedImage = images.get(remote.contentHash);
    if (record.state !== 'purged' && !stored?.row && !stagedImage) {
      recordsWithoutFile.push({ ...remote, reason: 'fileUnavailable' });
      return [];
    }
    mergedRecords.push(remote.record);
    const needsPush = serializeRecord(record) !== serializeRecord(remote.record);
    return { record, stagedImage, syncState: { needsPush, remoteVersion: remote.version } };
  }

  await recordWriter.updateRecords(
    validRecords.map(remote => remote.contentHash),
    stored => validRecords.flatMap(remote => buildUpdate(remote, stored.get(remote.contentHash))),
    async transaction => {
      const mergedHashes = mergedRecords.map(record => record.contentHash);
      await updateCloudFiles(transaction, mergedRecords);
      await deleteSkippedRecords(transaction, mergedHashes);
      await upsertSkippedRecords(transaction, [...skippedRecords, ...recordsWithoutFile]);
    },
  );
}

/**
 * Merges each record into the library with its file, or else stores it as skipped, in one
 * transaction. Returns the number of records that this device had not merged or written before.
 */
export async function mergeRemoteRecords(
  session: SyncSession,
  remoteRecords: RemoteRecord[],
): Promise<number> {
  const contentHashes = remoteRecords.map(remote => remote.contentHash);
  const storedRecords = await readStoredRecords(session.database, contentHashes);
  const newRecords = remoteRecords.filter(
    remote => remote.version !== storedRecords.get(remote.contentHash)?.remoteVersion,
  );
  if (newRecords.length > 0) {
    const batch = parseBatch(session, newRecords);
    const absentHashes = await listAbsentFiles(session, batch.validRecords, storedRecords);
    await session.files.withTemporaryDirectory(async directory =>
      commitBatch(session, batch, await downloadImages(session, absentHashes, directory)),
    );
  }
  return newRecords.length;
}
