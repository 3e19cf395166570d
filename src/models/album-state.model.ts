import type { SqlExecutor } from './database';

interface AlbumState {
  /** The album of the last scan. */
  albumId: string | null;
  addedCount: number;
}

export async function selectAlbumState(executor: SqlExecutor): Promise<AlbumState> {
  const [state] = await executor.queryRows<AlbumState>('SELECT * FROM albumState');
  return state;
}

export async function updateAlbumId(executor: SqlExecutor, albumId: string): Promise<void> {
  await executor.queryRows('UPDATE albumState SET albumId = ?', [albumId]);
}
