export const SYNC_MIGRATION = [
  'CREATE TABLE syncState (accountId TEXT, cursor TEXT, lastSyncedAt INTEGER)',
  'INSERT INTO syncState VALUES (NULL, NULL, NULL)',

  // The records that have a file in the cloud at their `remoteVersion`. Any other needs an upload.
  'CREATE TABLE cloudFiles (contentHash TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',

  // The cursor moves past a record that cannot be merged, so its copy here allows a later attempt.
  `CREATE TABLE skippedRecords (
    contentHash TEXT NOT NULL UNIQUE,
    reason TEXT NOT NULL CHECK (reason IN ('invalid', 'newerFormat', 'fileUnavailable')),
    version TEXT NOT NULL,
    json TEXT NOT NULL
  )`,
];
