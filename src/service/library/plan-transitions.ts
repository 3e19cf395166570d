import { getLibraryFileName } from '@/src/libs/image-format';
import { convertToTombstone } from '@/src/libs/record-edits';
import type { SqlExecutor } from '@/src/models/database';
import type { LocalFields, MemeRecord, StoredRecord } from '@/src/types/record.type';

import type { StagedImage } from './inspect-image';
import type { RecordTransition } from './persist-records';
import { getChangedAspects, hasTextChanged } from './record-diff';
import { allocateSortKeys } from './sort-keys';

export interface RecordUpdate {
  /** Must keep every tag entry of the stored record, unless it is purged. */
  record: MemeRecord;
  /** Required for a record that has no row yet. It moves into the library if the file is absent. */
  stagedImage?: StagedImage;
  /** Set by sync. Without it, the update is a local edit and needs a push. */
  syncState?: Pick<StoredRecord, 'needsPush' | 'remoteVersion'>;
}

/** The key is the `contentHash`. */
export type StoredRecords = Map<string, StoredRecord>;

function needsSortKey(record: MemeRecord, previous: StoredRecord | undefined): boolean {
  const hasCurrentSortKey = previous?.row && previous.record.createdAt === record.createdAt;
  return record.state !== 'purged' && !hasCurrentSortKey;
}

function buildRow(
  { record, stagedImage }: RecordUpdate,
  previous: StoredRecord | undefined,
  newSortKey: number | undefined,
  createUuid: () => string,
): LocalFields {
  if (previous?.row) {
    const { row } = previous;
    const ocrStatus = hasTextChanged(previous.record, record) ? 'done' : row.ocrStatus;
    return { ...row, sortKey: newSortKey ?? row.sortKey, ocrStatus };
  }
  if (!stagedImage || newSortKey === undefined) {
    throw new Error(`Record ${record.contentHash} has no row and no stagedImage`);
  }
  return {
    ...stagedImage.info,
    id: createUuid(),
    sortKey: newSortKey,
    filePath: getLibraryFileName(stagedImage.info),
    ocrStatus: record.text ? 'done' : 'pending',
  };
}

/** Derives the device-local fields that go with each updated record. */
export async function planTransitions(
  executor: SqlExecutor,
  storedRecords: StoredRecords,
  updates: RecordUpdate[],
  createUuid: () => string,
): Promise<RecordTransition[]> {
  const newSortKeys = await allocateSortKeys(
    executor,
    updates
      .map(({ record }) => record)
      .filter(record => needsSortKey(record, storedRecords.get(record.contentHash))),
  );

  return updates.map(update => {
    const { contentHash, state } = update.record;
    const previous = storedRecords.get(contentHash);
    const isPurged = state === 'purged';
    const record = isPurged ? convertToTombstone(update.record) : update.record;
    const next: StoredRecord = {
      record,
      row: isPurged ? null : buildRow(update, previous, newSortKeys.get(contentHash), createUuid),
      ...(update.syncState ?? { needsPush: true, remoteVersion: previous?.remoteVersion ?? null }),
    };
    return { previous, next, aspects: getChangedAspects(previous?.record, record) };
  });
}
