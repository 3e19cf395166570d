import { getAppliedTags, sortTagEntries } from '@/src/libs/record-edits';
import type { LocalFields, MemeRecord, StoredRecord, TextOrigin } from '@/src/types/record.type';

import type { SqlExecutor } from './database';
import { buildUpsert } from './upsert';

export type StoredMeme = StoredRecord & { row: LocalFields };

/** The columns of `memes` that a record write sets. */
interface RecordRow
  extends Omit<LocalFields, 'isAnimated'>, Omit<MemeRecord, 'state' | 'tags' | 'text'> {
  isAnimated: number;
  tagCount: number;
  ocrText: string;
  ocrLang: string;
  textOrigin: TextOrigin | null;
  textUpdatedAt: number | null;
  needsPush: number;
  remoteVersion: string | null;
}

const upsertRows = buildUpsert<RecordRow>({
  table: 'memes',
  keyColumns: ['id'],
  constantColumns: [
    'contentHash',
    'filePath',
    'mimeType',
    'width',
    'height',
    'byteCount',
    'isAnimated',
  ],
  variableColumns: [
    'sortKey',
    'source',
    'curatedId',
    'tagCount',
    'createdAt',
    'updatedAt',
    'deletedAt',
    'needsPush',
    'remoteVersion',
    'ocrStatus',
    'ocrLang',
    'textOrigin',
    'textUpdatedAt',
    'ocrText',
  ],
});

function parseRecordRow(row: RecordRow & { tags: string }): StoredMeme {
  const { contentHash, source, createdAt, updatedAt, deletedAt, curatedId } = row;
  const { id, sortKey, filePath, mimeType, width, height, byteCount, ocrStatus } = row;
  const text =
    row.textOrigin === null || row.textUpdatedAt === null
      ? null
      : {
          value: row.ocrText,
          languages: JSON.parse(row.ocrLang),
          origin: row.textOrigin,
          updatedAt: row.textUpdatedAt,
        };
  return {
    record: {
      contentHash,
      state: deletedAt === null ? 'live' : 'softDeleted',
      source,
      createdAt,
      updatedAt,
      deletedAt,
      curatedId,
      tags: sortTagEntries(JSON.parse(row.tags)),
      text,
    },
    row: {
      id,
      sortKey,
      filePath,
      contentHash,
      mimeType,
      width,
      height,
      byteCount,
      isAnimated: row.isAnimated === 1,
      ocrStatus,
    },
    needsPush: row.needsPush === 1,
    remoteVersion: row.remoteVersion,
  };
}

function formatRecordRow({ record, row, needsPush, remoteVersion }: StoredMeme): RecordRow {
  return {
    ...row,
    isAnimated: Number(row.isAnimated),
    source: record.source,
    curatedId: record.curatedId,
    tagCount: getAppliedTags(record).length,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt,
    ocrText: record.text?.value ?? '',
    ocrLang: JSON.stringify(record.text?.languages ?? []),
    textOrigin: record.text?.origin ?? null,
    textUpdatedAt: record.text?.updatedAt ?? null,
    needsPush: Number(needsPush),
    remoteVersion,
  };
}

export async function selectStoredMemes(
  executor: SqlExecutor,
  keyColumn: 'id' | 'contentHash',
  keys: string[],
): Promise<StoredMeme[]> {
  const rows = await executor.queryRows<RecordRow & { tags: string }>(
    `SELECT *, (
        SELECT json_group_array(json_object('nameKey', nameKey, 'name', memeTags.name,
          'curatedLanguages', json(curatedLanguages), 'addedAt', addedAt, 'removedAt', removedAt))
        FROM memeTags JOIN tags ON tags.id = tagId WHERE memeId = memes.id) AS tags
      FROM memes WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return rows.map(parseRecordRow);
}

export function upsertMemes(transaction: SqlExecutor, memes: StoredMeme[]): Promise<void> {
  return upsertRows(transaction, memes.map(formatRecordRow));
}

export async function deleteMemes(transaction: SqlExecutor, memeIds: string[]): Promise<void> {
  if (memeIds.length > 0) {
    await transaction.queryRows('DELETE FROM memes WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(memeIds),
    ]);
  }
}

export async function selectGreatestCreatedAt(executor: SqlExecutor): Promise<number> {
  const rows = await executor.queryRows<{ createdAt: number }>(
    'SELECT createdAt FROM memes ORDER BY sortKey DESC LIMIT 1',
  );
  return rows[0]?.createdAt ?? 0;
}

/** Returns those of `values` that no meme has in `column`. */
export async function selectUnusedValues<Value extends string | number>(
  executor: SqlExecutor,
  column: 'contentHash' | 'sortKey',
  values: Value[],
): Promise<Value[]> {
  if (values.length === 0) {
    return [];
  }
  const rows = await executor.queryRows<{ value: Value }>(
    `SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM memes WHERE ${column} = value)`,
    [JSON.stringify(values)],
  );
  return rows.map(row => row.value);
}
