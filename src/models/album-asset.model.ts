import type { SqlExecutor } from './database';

export async function selectAlbumAssetIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ assetId: string }>('SELECT assetId FROM albumAssets');
  return rows.map(row => row.assetId);
}

export async function selectAssetIdByHash(
  executor: SqlExecutor,
  contentHash: string,
): Promise<string | null> {
  const rows = await executor.queryRows<{ assetId: string }>(
    'SELECT assetId FROM albumAssets WHERE contentHash = ? LIMIT 1',
    [contentHash],
  );
  return rows[0]?.assetId ?? null;
}

export async function insertAlbumAsset(
  executor: SqlExecutor,
  assetId: string,
  contentHash: string,
): Promise<void> {
  await executor.queryRows('INSERT INTO albumAssets VALUES (?, ?)', [assetId, contentHash]);
}

export async function deleteAlbumAssets(executor: SqlExecutor, assetIds: string[]): Promise<void> {
  await executor.queryRows(
    'DELETE FROM albumAssets WHERE assetId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(assetIds)],
  );
}
