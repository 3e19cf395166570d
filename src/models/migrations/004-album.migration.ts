export const ALBUM_MIGRATION = [
  // One row for each image that has been in the library. It outlives a purge, so that the photo
  // can still leave the album, and so that saving the image again reuses the photo.
  // `favoritedBySync` is 1 for the app's mark, 0 for the user's own, and null until checked.
  `CREATE TABLE albumEntries (
    id INTEGER PRIMARY KEY,
    contentHash TEXT NOT NULL UNIQUE,
    deletedAt INTEGER,
    needsRemoval INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL DEFAULT 'pending'
      CHECK (status IN ('pending', 'detached', 'added', 'skipped', 'failed')),
    photosAssetId TEXT,
    creationStartedAt INTEGER,
    favoritedBySync INTEGER
  )`,
  `INSERT INTO albumEntries (contentHash, deletedAt)
    SELECT contentHash, deletedAt FROM memes ORDER BY sortKey`,

  // Each index is one work queue, so a run reads only the rows that need a change.
  `CREATE INDEX albumEntriesToAdd ON albumEntries (id)
    WHERE deletedAt IS NULL AND status IN ('pending', 'detached')`,
  `CREATE INDEX albumEntriesFailed ON albumEntries (id)
    WHERE deletedAt IS NULL AND status = 'failed'`,
  'CREATE INDEX albumEntriesToRemove ON albumEntries (id) WHERE needsRemoval = 1',
  `CREATE INDEX albumEntriesToMark ON albumEntries (id)
    WHERE deletedAt IS NULL AND status = 'added' AND favoritedBySync IS NULL`,
  'CREATE INDEX albumEntriesChecked ON albumEntries (id) WHERE favoritedBySync IS NOT NULL',
  `CREATE INDEX albumEntriesCheckedAndDeleted ON albumEntries (id)
    WHERE favoritedBySync IS NOT NULL AND deletedAt IS NOT NULL AND needsRemoval = 0`,

  // The album's assets that this installation did not add, each with the hash that identifies it.
  `CREATE TABLE albumAssets (
    assetId TEXT NOT NULL PRIMARY KEY,
    contentHash TEXT NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX albumAssetsByHash ON albumAssets (contentHash)',

  'CREATE TABLE albumState (albumId TEXT, addedCount INTEGER NOT NULL)',
  'INSERT INTO albumState VALUES (NULL, 0)',

  // Triggers fill the queues in the transaction of the change, whichever service made it.
  `CREATE TRIGGER albumMemeInserted AFTER INSERT ON memes BEGIN
    INSERT INTO albumEntries (contentHash, deletedAt, needsRemoval)
    VALUES (NEW.contentHash, NEW.deletedAt, NEW.deletedAt IS NOT NULL)
    ON CONFLICT (contentHash) DO UPDATE
    SET deletedAt = excluded.deletedAt, needsRemoval = excluded.needsRemoval;
  END`,
  `CREATE TRIGGER albumMemeUpdated AFTER UPDATE OF deletedAt ON memes
    WHEN (NEW.deletedAt IS NULL) != (OLD.deletedAt IS NULL)
    BEGIN
      UPDATE albumEntries SET deletedAt = NEW.deletedAt, needsRemoval = NEW.deletedAt IS NOT NULL
      WHERE contentHash = NEW.contentHash;
    END`,
  // A synced tombstone can purge a live meme, which has no Undo period to wait for.
  `CREATE TRIGGER albumMemeDeleted AFTER DELETE ON memes WHEN OLD.deletedAt IS NULL BEGIN
    UPDATE albumEntries SET deletedAt = 0, needsRemoval = 1 WHERE contentHash = OLD.contentHash;
  END`,
  `CREATE TRIGGER albumEntryUpdated AFTER UPDATE OF status ON albumEntries
    WHEN (NEW.status = 'added') != (OLD.status = 'added')
    BEGIN UPDATE albumState SET addedCount = addedCount + iif(NEW.status = 'added', 1, -1); END`,
];
