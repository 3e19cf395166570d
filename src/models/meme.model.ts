import type { LibraryTotals, Meme, MemeFilter, Page } from '@/src/types/meme.type';
import type { SqlValue } from '@/src/types/platform';

import type { SqlExecutor } from './database';

/** Selects a `MemeRow` from a query that includes the table `memes`. */
export const MEME_COLUMNS = `memes.id, contentHash, sortKey, filePath, mimeType, width, height,
  byteCount, isAnimated, source, curatedId, ocrText, ocrStatus, ocrLang, shareCount, lastSharedAt,
  memes.createdAt, deletedAt,
  (SELECT json_group_array(json_array(applied.addedAt, tags.name))
    FROM memeTags AS applied JOIN tags ON tags.id = applied.tagId
    WHERE applied.memeId = memes.id AND applied.addedAt > ifnull(applied.removedAt, -1)) AS tags`;

export interface MemeRow extends Omit<Meme, 'isAnimated' | 'ocrLang' | 'tags'> {
  isAnimated: number;
  ocrLang: string;
  tags: string;
}

export function parseMemeRow(row: MemeRow): Meme {
  const tags: [addedAt: number, name: string][] = JSON.parse(row.tags);
  // Two devices can add tags in the same millisecond, and both must show the same order.
  tags.sort(
    ([leftTime, leftName], [rightTime, rightName]) =>
      leftTime - rightTime || (leftName < rightName ? -1 : 1),
  );
  return {
    ...row,
    isAnimated: row.isAnimated === 1,
    ocrLang: JSON.parse(row.ocrLang),
    tags: tags.map(([, name]) => name),
  };
}

interface ListDefinition {
  /** The FROM and WHERE clauses. They match one index, so a page reads only its own rows. */
  source: string;
  /** Sorted in descending order, and unique together. */
  orderColumns: string[];
}

const LIST_DEFINITIONS: Record<MemeFilter['type'], ListDefinition> = {
  all: { source: 'memes INDEXED BY memesLive WHERE deletedAt IS NULL', orderColumns: ['sortKey'] },
  untagged: {
    source: 'memes INDEXED BY memesUntagged WHERE deletedAt IS NULL AND tagCount = 0',
    orderColumns: ['sortKey'],
  },
  mostSent: {
    source: 'memes INDEXED BY memesMostSent WHERE deletedAt IS NULL AND shareCount > 0',
    orderColumns: ['shareCount', 'sortKey'],
  },
  recentlySent: {
    source: `memes INDEXED BY memesRecentlySent
      WHERE deletedAt IS NULL AND lastSharedAt IS NOT NULL`,
    orderColumns: ['lastSharedAt', 'sortKey'],
  },
  deleted: {
    source: 'memes INDEXED BY memesDeleted WHERE deletedAt IS NOT NULL',
    orderColumns: ['deletedAt', 'sortKey'],
  },
  tag: {
    source: `memeTags CROSS JOIN memes ON memes.id = memeId
      WHERE tagId = ? AND liveSortKey IS NOT NULL`,
    orderColumns: ['liveSortKey'],
  },
};

function getFilterParameters(filter: MemeFilter): SqlValue[] {
  return filter.type === 'tag' ? [filter.tagId] : [];
}

function buildOrderClause(orderColumns: string[]): string {
  return `ORDER BY ${orderColumns.map(column => `${column} DESC`).join(', ')}`;
}

/** `cursor` is opaque: the JSON array of the previous page's last order values. */
export async function selectMemePage(
  executor: SqlExecutor,
  filter: MemeFilter,
  cursor: string | null,
  pageSize: number,
): Promise<Page<Meme, string>> {
  const { source, orderColumns } = LIST_DEFINITIONS[filter.type];
  const columnList = orderColumns.join(', ');
  const upperBound: number[] = cursor
    ? JSON.parse(cursor)
    : orderColumns.map(() => Number.MAX_SAFE_INTEGER);
  const rows = await executor.queryRows<MemeRow & { position: string }>(
    `SELECT ${MEME_COLUMNS}, json_array(${columnList}) AS position
      FROM ${source} AND (${columnList}) < (${orderColumns.map(() => '?').join(', ')})
      ${buildOrderClause(orderColumns)} LIMIT ?`,
    [...getFilterParameters(filter), ...upperBound, pageSize + 1],
  );
  return {
    items: rows.slice(0, pageSize).map(({ position: _position, ...row }) => parseMemeRow(row)),
    nextCursor: rows.length > pageSize ? rows[pageSize - 1].position : null,
  };
}

export async function selectMemeIds(executor: SqlExecutor, filter: MemeFilter): Promise<string[]> {
  const { source, orderColumns } = LIST_DEFINITIONS[filter.type];
  const rows = await executor.queryRows<{ id: string }>(
    `SELECT memes.id FROM ${source} ${buildOrderClause(orderColumns)}`,
    getFilterParameters(filter),
  );
  return rows.map(row => row.id);
}

/** Keeps the order of `memeIds`, and omits an id that has no row. */
export async function selectMemesByIds(executor: SqlExecutor, memeIds: string[]): Promise<Meme[]> {
  const rows = await executor.queryRows<MemeRow>(
    `SELECT ${MEME_COLUMNS} FROM json_each(?) AS requested
      CROSS JOIN memes ON memes.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(memeIds)],
  );
  return rows.map(parseMemeRow);
}

export async function selectLibraryTotals(executor: SqlExecutor): Promise<LibraryTotals> {
  const [totals] = await executor.queryRows<LibraryTotals>('SELECT * FROM libraryTotals');
  return totals;
}

export async function selectExpiredMemeIds(
  executor: SqlExecutor,
  cutoff: number,
): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(
    'SELECT id FROM memes WHERE deletedAt <= ?',
    [cutoff],
  );
  return rows.map(row => row.id);
}

/** `lastSharedAt` exceeds every earlier value, so the order of Recently sent is exact. */
export async function incrementShareCounts(
  executor: SqlExecutor,
  memeIds: string[],
  now: number,
): Promise<void> {
  await executor.queryRows(
    `UPDATE memes SET shareCount = shareCount + 1, lastSharedAt = max(?, (
        SELECT ifnull(max(lastSharedAt), 0) + 1 FROM memes
        WHERE deletedAt IS NULL AND lastSharedAt IS NOT NULL))
      WHERE id IN (SELECT value FROM json_each(?))`,
    [now, JSON.stringify(memeIds)],
  );
}
