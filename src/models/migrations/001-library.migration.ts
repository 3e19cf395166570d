/** Returns the statement that adds (`+`) or subtracts (`-`) one meme row's share of the totals. */
function buildTotalsUpdate(sign: '+' | '-', row: 'NEW' | 'OLD'): string {
  const isLive = `${row}.deletedAt IS NULL`;
  return `UPDATE libraryTotals SET
    liveCount = liveCount ${sign} (${isLive}),
    untaggedCount = untaggedCount ${sign} (${isLive} AND ${row}.tagCount = 0),
    sentCount = sentCount ${sign} (${isLive} AND ${row}.shareCount > 0),
    deletedCount = deletedCount ${sign} (NOT ${isLive}),
    pendingOcrCount = pendingOcrCount ${sign} (${isLive} AND ${row}.ocrStatus = 'pending'),
    byteCount = byteCount ${sign} ${row}.byteCount;`;
}

export const LIBRARY_MIGRATION = [
  `CREATE TABLE memes (
    id TEXT NOT NULL PRIMARY KEY,
    contentHash TEXT NOT NULL UNIQUE,
    sortKey INTEGER NOT NULL UNIQUE,
    filePath TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    byteCount INTEGER NOT NULL,
    isAnimated INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('import', 'share', 'curated')),
    curatedId TEXT,
    tagCount INTEGER NOT NULL,
    shareCount INTEGER NOT NULL DEFAULT 0,
    lastSharedAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    needsPush INTEGER NOT NULL,
    remoteVersion TEXT,
    ocrStatus TEXT NOT NULL CHECK (ocrStatus IN ('pending', 'done', 'failed')),
    ocrLang TEXT NOT NULL,
    textOrigin TEXT CHECK (textOrigin IN ('automatic', 'user')),
    textUpdatedAt INTEGER,
    ocrText TEXT NOT NULL
  )`,
  'CREATE INDEX memesLive ON memes (sortKey) WHERE deletedAt IS NULL',
  'CREATE INDEX memesUntagged ON memes (sortKey) WHERE deletedAt IS NULL AND tagCount = 0',
  `CREATE INDEX memesMostSent ON memes (shareCount, sortKey)
    WHERE deletedAt IS NULL AND shareCount > 0`,
  `CREATE INDEX memesRecentlySent ON memes (lastSharedAt, sortKey)
    WHERE deletedAt IS NULL AND lastSharedAt IS NOT NULL`,
  'CREATE INDEX memesDeleted ON memes (deletedAt, sortKey) WHERE deletedAt IS NOT NULL',
  `CREATE INDEX memesPendingOcr ON memes (sortKey)
    WHERE deletedAt IS NULL AND ocrStatus = 'pending'`,
  'CREATE INDEX memesCurated ON memes (curatedId) WHERE curatedId IS NOT NULL',
  'CREATE INDEX memesNeedingPush ON memes (sortKey) WHERE needsPush = 1',

  // `name` is the spelling of the latest addition, which `namedAt` dates.
  `CREATE TABLE tags (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    namedAt INTEGER NOT NULL,
    memeCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX tagsMostUsed ON tags (memeCount DESC, nameKey) WHERE memeCount > 0',

  // A removed tag keeps its row, so that the removal syncs. `liveSortKey` is the meme's sortKey
  // while the tag applies and the meme is live, and otherwise null.
  `CREATE TABLE memeTags (
    memeId TEXT NOT NULL REFERENCES memes (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id),
    name TEXT NOT NULL,
    curatedLanguages TEXT NOT NULL,
    addedAt INTEGER NOT NULL,
    removedAt INTEGER,
    liveSortKey INTEGER,
    PRIMARY KEY (memeId, tagId)
  ) WITHOUT ROWID`,
  'CREATE INDEX memeTagsByTag ON memeTags (tagId, liveSortKey)',

  `CREATE TABLE tombstones (
    contentHash TEXT NOT NULL PRIMARY KEY,
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER NOT NULL,
    needsPush INTEGER NOT NULL,
    remoteVersion TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX tombstonesNeedingPush ON tombstones (contentHash) WHERE needsPush = 1',

  // Triggers keep every count in step with its rows, so no screen counts the library.
  `CREATE TABLE libraryTotals (
    liveCount INTEGER NOT NULL,
    untaggedCount INTEGER NOT NULL,
    sentCount INTEGER NOT NULL,
    deletedCount INTEGER NOT NULL,
    pendingOcrCount INTEGER NOT NULL,
    byteCount INTEGER NOT NULL
  )`,
  'INSERT INTO libraryTotals VALUES (0, 0, 0, 0, 0, 0)',
  `CREATE TRIGGER memeInserted AFTER INSERT ON memes BEGIN ${buildTotalsUpdate('+', 'NEW')} END`,
  `CREATE TRIGGER memeDeleted AFTER DELETE ON memes BEGIN ${buildTotalsUpdate('-', 'OLD')} END`,
  `CREATE TRIGGER memeUpdated AFTER UPDATE OF deletedAt, tagCount, shareCount, ocrStatus ON memes
    BEGIN ${buildTotalsUpdate('-', 'OLD')} ${buildTotalsUpdate('+', 'NEW')} END`,
  `CREATE TRIGGER memeTagInserted AFTER INSERT ON memeTags WHEN NEW.liveSortKey IS NOT NULL
    BEGIN UPDATE tags SET memeCount = memeCount + 1 WHERE id = NEW.tagId; END`,
  `CREATE TRIGGER memeTagDeleted AFTER DELETE ON memeTags WHEN OLD.liveSortKey IS NOT NULL
    BEGIN UPDATE tags SET memeCount = memeCount - 1 WHERE id = OLD.tagId; END`,
  `CREATE TRIGGER memeTagUpdated AFTER UPDATE OF liveSortKey ON memeTags
    WHEN (NEW.liveSortKey IS NULL) != (OLD.liveSortKey IS NULL)
    BEGIN
      UPDATE tags SET memeCount = memeCount + iif(NEW.liveSortKey IS NULL, -1, 1)
      WHERE id = NEW.tagId;
    END`,
];
