import type { MemeRecord } from '@/src/types/record.type';

import type { SqlExecutor } from './database';

/** `cloudRecords` are the records as the cloud now holds them. Only a tombstone has no file. */
export async function updateCloudFiles(
  transaction: SqlExecutor,
  cloudRecords: MemeRecord[],
): Promise<void> {
  if (cloudRecords.length === 0) {
    return;
  }
  const formatHashes = (isPurged: boolean): string =>
    JSON.stringify(
      cloudRecords
        .filter(record => (record.state === 'purged') === isPurged)
        .map(record => record.contentHash),
    );
  await transaction.queryRows('INSERT OR IGNORE INTO cloudFiles SELECT value FROM json_each(?)', [
    formatHashes(false),
  ]);
  await transaction.queryRows(
    'DELETE FROM cloudFiles WHERE contentHash IN (SELECT value FROM json_each(?))',
    [formatHashes(true)],
  );
}
