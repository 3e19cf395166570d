import type { RemoteRecord } from '@/src/types/platform';
import type { SkipReason } from '@/src/types/sync.type';

import type { SqlExecutor } from './database';
import { buildUpsert } from './upsert';

export interface SkippedRecord extends RemoteRecord {
  reason: SkipReason;
}

export const upsertSkippedRecords = buildUpsert<SkippedRecord>({
  table: 'skippedRecords',
  keyColumns: ['contentHash'],
  variableColumns: ['reason', 'version', 'json'],
});

export async function deleteSkippedRecords(
  transaction: SqlExecutor,
  contentHashes: string[],
): Promise<void> {
  if (contentHashes.length > 0) {
    await transaction.queryRows(
      'DELETE FROM skippedRecords WHERE contentHash IN (SELECT value FROM json_each(?))',
      [JSON.stringify(contentHashes)],
    );
  }
}

export function selectSkippedRecords(
  executor: SqlExecutor,
  afterRowId: number,
  limit: number,
): Promise<(SkippedRecord & { rowId: number })[]> {
  return executor.queryRows(
    'SELECT rowid AS rowId, * FROM skippedRecords WHERE rowid > ? ORDER BY rowid LIMIT ?',
    [afterRowId, limit],
  );
}

export async function selectSkippedCounts(
  executor: SqlExecutor,
): Promise<Record<SkipReason, number>> {
  const [counts] = await executor.queryRows<Record<SkipReason, number>>(
    `SELECT count(*) FILTER (WHERE reason = 'invalid') AS invalid,
      count(*) FILTER (WHERE reason = 'newerFormat') AS newerFormat,
      count(*) FILTER (WHERE reason = 'fileUnavailable') AS fileUnavailable
      FROM skippedRecords`,
  );
  return counts;
}
