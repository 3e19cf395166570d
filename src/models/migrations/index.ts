import { AppError } from '@/src/libs/app-error';
import type { Database } from '@/src/models/database';

import { LIBRARY_MIGRATION } from './001-library.migration';
import { SEARCH_MIGRATION } from './002-search.migration';
import { SYNC_MIGRATION } from './003-sync.migration';
import { ALBUM_MIGRATION } from './004-album.migration';

/** Entry N takes the schema from version N to N + 1. A released migration never changes. */
const MIGRATIONS: string[][] = [
  LIBRARY_MIGRATION,
  SEARCH_MIGRATION,
  SYNC_MIGRATION,
  ALBUM_MIGRATION,
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `Schema version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[version]) {
        await transaction.queryRows(statement);
      }
      await transaction.queryRows(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
