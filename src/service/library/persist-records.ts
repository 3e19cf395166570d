import { getAppliedTags, isTagApplied } from '@/src/libs/record-edits';
import type { SqlExecutor } from '@/src/models/database';
import { deleteMemes, upsertMemes } from '@/src/models/meme-record.model';
import { upsertMemeTags, type MemeTagWrite } from '@/src/models/meme-tag.model';
import { updateSearchIndex, type SearchIndexUpdate } from '@/src/models/search-index.model';
import { upsertTags } from '@/src/models/tag.model';
import { deleteTombstones, upsertTombstones } from '@/src/models/tombstone.model';
import type { ChangeAspect } from '@/src/service/events';
import type { StoredRecord } from '@/src/types/record.type';

import { getChangedTagEntries } from './record-diff';

export interface RecordTransition {
  previous: StoredRecord | undefined;
  next: StoredRecord;
  aspects: ChangeAspect[];
}

function getLiveSortKey(stored: StoredRecord | undefined): number | null {
  return stored?.row && stored.record.state === 'live' ? stored.row.sortKey : null;
}

function getMemeTagWrites({ previous, next }: RecordTransition): MemeTagWrite[] {
  if (!next.row) {
    return [];
  }
  const memeId = next.row.id;
  const liveSortKey = getLiveSortKey(next);
  const entries =
    liveSortKey === getLiveSortKey(previous)
      ? getChangedTagEntries(previous?.record, next.record)
      : next.record.tags;
  return entries.map(entry => ({
    memeId,
    entry,
    liveSortKey: isTagApplied(entry) ? liveSortKey : null,
  }));
}

function getSearchIndexUpdate(transitions: RecordTransition[]): SearchIndexUpdate {
  const update: SearchIndexUpdate = { removedSortKeys: [], documents: [] };
  for (const { previous, next, aspects } of transitions) {
    const previousSortKey = getLiveSortKey(previous);
    const sortKey = getLiveSortKey(next);
    if (previousSortKey !== null && previousSortKey !== sortKey) {
      update.removedSortKeys.push(previousSortKey);
    }
    if (sortKey !== null && aspects.length > 0) {
      const { record } = next;
      update.documents.push({
        sortKey,
        text: record.text?.value ?? '',
        tags: getAppliedTags(record),
      });
    }
  }
  return update;
}

/** Writes the rows, tombstones, tags and index entries of `transitions`, in a few statements. */
export async function persistRecords(
  transaction: SqlExecutor,
  transitions: RecordTransition[],
  createUuid: () => string,
): Promise<void> {
  const nextRecords = transitions.map(({ next }) => next);
  await deleteMemes(
    transaction,
    transitions.flatMap(({ previous, next }) =>
      previous?.row && !next.row ? previous.row.id : [],
    ),
  );
  await deleteTombstones(
    transaction,
    transitions.flatMap(({ previous, next }) =>
      previous?.row === null && next.row ? next.record.contentHash : [],
    ),
  );
  await upsertTombstones(
    transaction,
    nextRecords.filter(({ row }) => !row),
  );
  await upsertMemes(
    transaction,
    nextRecords.flatMap(({ row, ...fields }) => (row ? { row, ...fields } : [])),
  );
  await upsertTags(
    transaction,
    transitions.flatMap(({ previous, next }) =>
      getChangedTagEntries(previous?.record, next.record),
    ),
    createUuid,
  );
  await upsertMemeTags(transaction, transitions.flatMap(getMemeTagWrites));
  await updateSearchIndex(transaction, getSearchIndexUpdate(transitions));
}
