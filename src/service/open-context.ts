import { createDatabase, type Database } from '@/src/models/database';
import { migrateDatabase } from '@/src/models/migrations';
import type { Platform } from '@/src/types/platform';

import { createServiceEvents } from './events';
import { createJobRunner } from './job-runner';
import { prepareLibraryFiles } from './library/library-files';
import { createRecordWriter } from './library/record-writer';
import type { ServiceContext } from './service-context';

async function openMigratedDatabase(platform: Platform): Promise<Database> {
  const connection = await platform.openDatabase();
  try {
    const database = await createDatabase(connection);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close().catch(platform.system.logError);
    throw error;
  }
}

/** Deletes no library data when the database is unreadable or newer than the app. */
export async function openServiceContext(platform: Platform): Promise<ServiceContext> {
  const files = await prepareLibraryFiles(platform);
  const database = await openMigratedDatabase(platform);
  const events = createServiceEvents();
  const jobs = createJobRunner(platform.system.logError);
  const recordWriter = createRecordWriter({ platform, database, events, jobs, files });
  return { platform, database, events, jobs, files, recordWriter };
}
