import type { Database } from '@/src/models/database';
import type { Platform } from '@/src/types/platform';

import type { ServiceEvents } from './events';
import type { JobRunner } from './job-runner';
import type { LibraryFiles } from './library/library-files';
import type { RecordWriter } from './library/record-writer';

/** The dependencies that all services share. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  events: ServiceEvents;
  jobs: JobRunner;
  files: LibraryFiles;
  recordWriter: RecordWriter;
}
