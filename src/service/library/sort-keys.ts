import type { SqlExecutor } from '@/src/models/database';
import { selectUnusedValues } from '@/src/models/meme-record.model';
import type { MemeRecord } from '@/src/types/record.type';

const KEYS_PER_MILLISECOND = 1024;

function getPreferredSortKey({ createdAt, contentHash }: MemeRecord): number {
  const hashBits = parseInt(contentHash.slice(0, 3), 16) % KEYS_PER_MILLISECOND;
  return createdAt * KEYS_PER_MILLISECOND + hashBits;
}

/** Returns an unused sortKey for each record's `contentHash`, in the order of `createdAt`. */
export async function allocateSortKeys(
  executor: SqlExecutor,
  records: MemeRecord[],
): Promise<Map<string, number>> {
  const preferredKeys = records.map(getPreferredSortKey);
  const unusedKeys = new Set(await selectUnusedValues(executor, 'sortKey', preferredKeys));
  const allocatedKeys = new Set<number>();
  const sortKeys = new Map<string, number>();

  for (const [index, { contentHash }] of records.entries()) {
    let sortKey = preferredKeys[index];
    while (!unusedKeys.has(sortKey) || allocatedKeys.has(sortKey)) {
      sortKey += 1;
      if ((await selectUnusedValues(executor, 'sortKey', [sortKey])).length > 0) {
        unusedKeys.add(sortKey);
      }
    }
    allocatedKeys.add(sortKey);
    sortKeys.set(contentHash, sortKey);
  }
  return sortKeys;
}
