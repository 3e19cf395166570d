import { sortTagEntries } from '@/src/libs/record-edits';
import { memeRecordSchema } from '@/src/schema/record.schema';
import type { RemoteRecord } from '@/src/types/platform';
import type { MemeRecord } from '@/src/types/record.type';

/** Increment it for any change to the fields or their rules: see docs/sync.md. */
const RECORD_FORMAT_VERSION = 1;

export type ParsedRecord =
  | { outcome: 'valid'; record: MemeRecord }
  | { outcome: 'invalid' | 'newerFormat'; message: string };

/** Fixes the order of the keys and of the tags, so that equal records have equal JSON. */
function normalizeRecord(record: MemeRecord): MemeRecord {
  const { contentHash, state, source, createdAt, updatedAt, deletedAt, curatedId } = record;
  const tags = sortTagEntries(record.tags).map(
    ({ nameKey, name, curatedLanguages, addedAt, removedAt }) => ({
      nameKey,
      name,
      curatedLanguages,
      addedAt,
      removedAt,
    }),
  );
  const text = record.text && {
    value: record.text.value,
    languages: record.text.languages,
    origin: record.text.origin,
    updatedAt: record.text.updatedAt,
  };
  return { contentHash, state, source, createdAt, updatedAt, deletedAt, curatedId, tags, text };
}

export function serializeRecord(record: MemeRecord): string {
  return JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, ...normalizeRecord(record) });
}

/** Never throws. */
export function parseRecord({
  contentHash,
  json,
}: Pick<RemoteRecord, 'contentHash' | 'json'>): ParsedRecord {
  try {
    const { formatVersion, ...fields } = JSON.parse(json);
    if (formatVersion !== RECORD_FORMAT_VERSION) {
      const isNewer = Number.isInteger(formatVersion) && formatVersion > RECORD_FORMAT_VERSION;
      const message = `formatVersion is ${formatVersion}; expected ${RECORD_FORMAT_VERSION}`;
      return { outcome: isNewer ? 'newerFormat' : 'invalid', message };
    }
    const { value, error } = memeRecordSchema.validate(fields);
    if (error) {
      return { outcome: 'invalid', message: error.message };
    }
    return value.contentHash === contentHash
      ? { outcome: 'valid', record: normalizeRecord(value) }
      : { outcome: 'invalid', message: `contentHash is ${value.contentHash}, not the record name` };
  } catch (error) {
    return { outcome: 'invalid', message: String(error) };
  }
}
