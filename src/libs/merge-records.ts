import type { MemeRecord, RecordState, TagEntry } from '@/src/types/record.type';

import { mergeText } from './merge-text';
import { sortTagEntries } from './record-edits';

const STATE_RANKS: Record<RecordState, number> = { live: 0, softDeleted: 1, purged: 2 };

/** Compares the keys in order. Each key list ends with the remaining values, which break a tie. */
function selectGreater<Value>(
  left: Value,
  right: Value,
  getKeys: (value: Value) => (string | number)[],
): Value {
  const leftKeys = getKeys(left);
  const rightKeys = getKeys(right);
  const index = leftKeys.findIndex((key, keyIndex) => key !== rightKeys[keyIndex]);
  return index === -1 || leftKeys[index] > rightKeys[index] ? left : right;
}

/** Any value outranks null. */
function mergeNullable<Value extends string | number>(
  left: Value | null,
  right: Value | null,
): Value | null {
  if (left === null || right === null) {
    return left ?? right;
  }
  return left > right ? left : right;
}

function mergeTagEntries(left: TagEntry, right: TagEntry): TagEntry {
  const latestAddition = selectGreater(left, right, entry => [
    entry.addedAt,
    entry.name,
    entry.curatedLanguages.join(),
  ]);
  return { ...latestAddition, removedAt: mergeNullable(left.removedAt, right.removedAt) };
}

function mergeTags(left: TagEntry[], right: TagEntry[]): TagEntry[] {
  const entries = new Map(left.map(entry => [entry.nameKey, entry]));
  for (const entry of right) {
    entries.set(entry.nameKey, mergeTagEntries(entries.get(entry.nameKey) ?? entry, entry));
  }
  return sortTagEntries([...entries.values()]);
}

/**
 * Merges two records of one `contentHash`. Commutative, associative and idempotent. The state,
 * `curatedId`, tags and text merge separately, so that an edit of one never reverts another.
 */
export function mergeRecords(left: MemeRecord, right: MemeRecord): MemeRecord {
  const latestState = selectGreater(left, right, record => [
    record.updatedAt,
    STATE_RANKS[record.state],
    record.createdAt,
    record.deletedAt ?? -1,
    record.source,
  ]);
  return {
    ...latestState,
    curatedId: mergeNullable(left.curatedId, right.curatedId),
    tags: mergeTags(left.tags, right.tags),
    text: mergeText(left.text, right.text),
  };
}
