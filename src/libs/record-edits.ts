import type { MemeRecord, NewTag, RecordText, TagEntry } from '@/src/types/record.type';

import { getTagNameKey } from './tag-name';

// Each edit is pure, and returns the same object when it changes nothing.

export function isTagApplied(entry: TagEntry): boolean {
  return entry.removedAt === null || entry.addedAt > entry.removedAt;
}

export function getAppliedTags(record: MemeRecord): TagEntry[] {
  return record.tags.filter(isTagApplied);
}

export function sortTagEntries(entries: TagEntry[]): TagEntry[] {
  return [...entries].sort((left, right) => (left.nameKey < right.nameKey ? -1 : 1));
}

/** Exceeds every timestamp in `record`, so that an edit outranks them even on a slow clock. */
export function getNextTimestamp(record: MemeRecord, now: number): number {
  let latest = Math.max(record.createdAt, record.updatedAt, record.text?.updatedAt ?? 0);
  for (const entry of record.tags) {
    latest = Math.max(latest, entry.addedAt, entry.removedAt ?? 0);
  }
  return Math.max(now, latest + 1);
}

export function softDeleteRecord(record: MemeRecord, now: number): MemeRecord {
  if (record.state !== 'live') {
    return record;
  }
  // `deletedAt` starts the 30 days, so a timestamp from a device with a fast clock must not raise it.
  return {
    ...record,
    state: 'softDeleted',
    updatedAt: getNextTimestamp(record, now),
    deletedAt: now,
  };
}

export function restoreRecord(record: MemeRecord, now: number): MemeRecord {
  if (record.state !== 'softDeleted') {
    return record;
  }
  return { ...record, state: 'live', updatedAt: getNextTimestamp(record, now), deletedAt: null };
}

/** Returns what remains of a purged record. Keeps `updatedAt`. */
export function convertToTombstone(record: MemeRecord): MemeRecord {
  return { ...record, state: 'purged', curatedId: null, tags: [], text: null };
}

export function eraseRecord(record: MemeRecord, now: number): MemeRecord {
  if (record.state !== 'softDeleted') {
    return record;
  }
  return { ...convertToTombstone(record), updatedAt: getNextTimestamp(record, now) };
}

function findTagEntry(record: MemeRecord, nameKey: string): TagEntry | undefined {
  return record.tags.find(entry => entry.nameKey === nameKey);
}

export function findAppliedTag(record: MemeRecord, nameKey: string): TagEntry | undefined {
  const entry = findTagEntry(record, nameKey);
  return entry && isTagApplied(entry) ? entry : undefined;
}

function replaceTagEntry(record: MemeRecord, entry: TagEntry): MemeRecord {
  const otherEntries = record.tags.filter(({ nameKey }) => nameKey !== entry.nameKey);
  return { ...record, tags: sortTagEntries([...otherEntries, entry]) };
}

function addRecordTag(record: MemeRecord, tag: NewTag, now: number): MemeRecord {
  const nameKey = getTagNameKey(tag.name);
  if (findAppliedTag(record, nameKey)) {
    return record;
  }
  return replaceTagEntry(record, {
    nameKey,
    name: tag.name,
    curatedLanguages: tag.curatedLanguages,
    addedAt: getNextTimestamp(record, now),
    removedAt: findTagEntry(record, nameKey)?.removedAt ?? null,
  });
}

export function addRecordTags(record: MemeRecord, tags: NewTag[], now: number): MemeRecord {
  return tags.reduce((result, tag) => addRecordTag(result, tag, now), record);
}

export function removeRecordTag(record: MemeRecord, nameKey: string, now: number): MemeRecord {
  const entry = findAppliedTag(record, nameKey);
  if (!entry) {
    return record;
  }
  return replaceTagEntry(record, { ...entry, removedAt: getNextTimestamp(record, now) });
}

/** Reverses `removeRecordTag`. */
export function restoreRecordTag(record: MemeRecord, nameKey: string, now: number): MemeRecord {
  const entry = findTagEntry(record, nameKey);
  return entry ? addRecordTag(record, entry, now) : record;
}

export function renameRecordTag(
  record: MemeRecord,
  nameKey: string,
  newName: string,
  now: number,
): MemeRecord {
  if (!findAppliedTag(record, nameKey)) {
    return record;
  }
  const renamedTag: NewTag = { name: newName, curatedLanguages: [] };
  return addRecordTag(removeRecordTag(record, nameKey, now), renamedTag, now);
}

export function setRecordText(
  record: MemeRecord,
  text: Omit<RecordText, 'updatedAt'>,
  now: number,
): MemeRecord {
  return { ...record, text: { ...text, updatedAt: getNextTimestamp(record, now) } };
}
