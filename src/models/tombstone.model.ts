import type { MemeRecord, StoredRecord } from '@/src/types/record.type';

import type { SqlExecutor } from './database';
import { buildUpsert } from './upsert';

interface TombstoneRow extends Omit<MemeRecord, 'state' | 'curatedId' | 'tags' | 'text'> {
  needsPush: number;
  remoteVersion: string | null;
}

const upsertRows = buildUpsert<TombstoneRow>({
  table: 'tombstones',
  keyColumns: ['contentHash'],
  variableColumns: ['source', 'createdAt', 'updatedAt', 'deletedAt', 'needsPush', 'remoteVersion'],
});

export async function selectTombstones(
  executor: SqlExecutor,
  contentHashes: string[],
): Promise<StoredRecord[]> {
  const rows = await executor.queryRows<TombstoneRow>(
    'SELECT * FROM tombstones WHERE contentHash IN (SELECT value FROM json_each(?))',
    [JSON.stringify(contentHashes)],
  );
  return rows.map(({ needsPush, remoteVersion, ...fields }) => ({
    record: { ...fields, state: 'purged', curatedId: null, tags: [], text: null },
    row: null,
    needsPush: needsPush === 1,
    remoteVersion,
  }));
}

export function upsertTombstones(
  transaction: SqlExecutor,
  tombstones: StoredRecord[],
): Promise<void> {
  return upsertRows(
    transaction,
    tombstones.map(({ record, needsPush, remoteVersion }) => ({
      ...record,
      needsPush: Number(needsPush),
      remoteVersion,
    })),
  );
}

export async function deleteTombstones(
  transaction: SqlExecutor,
  contentHashes: string[],
): Promise<void> {
  if (contentHashes.length > 0) {
    await transaction.queryRows(
      'DELETE FROM tombstones WHERE contentHash IN (SELECT value FROM json_each(?))',
      [JSON.stringify(contentHashes)],
    );
  }
}
