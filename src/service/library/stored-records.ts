import type { SqlExecutor } from '@/src/models/database';
import { selectStoredMemes } from '@/src/models/meme-record.model';
import { selectTombstones } from '@/src/models/tombstone.model';
import type { StoredRecord } from '@/src/types/record.type';

import type { StoredRecords } from './plan-transitions';

export function indexByHash(storedRecords: StoredRecord[]): StoredRecords {
  return new Map(storedRecords.map(stored => [stored.record.contentHash, stored]));
}

/** Reads the rows and tombstones of `contentHashes`. */
export async function readStoredRecords(
  executor: SqlExecutor,
  contentHashes: string[],
): Promise<StoredRecords> {
  return indexByHash([
    ...(await selectStoredMemes(executor, 'contentHash', contentHashes)),
    ...(await selectTombstones(executor, contentHashes)),
  ]);
}
