export const SEARCH_MIGRATION = [
  // The rowid is the meme's sortKey. `words` is the JSON list that the row adds to searchWords.
  `CREATE VIRTUAL TABLE searchIndex USING fts5(
    tokens, words UNINDEXED, tokenize = 'ascii', prefix = '1 2', columnsize = 0
  )`,
  // Small pages shorten the skips through a frequent term's posting list.
  "INSERT INTO searchIndex (searchIndex, rank) VALUES ('pgsz', 1000)",

  // The Latin words of live memes, for close matches.
  `CREATE TABLE searchWords (
    word TEXT NOT NULL PRIMARY KEY,
    memeCount INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX searchWordsUnused ON searchWords (word) WHERE memeCount = 0',

  // A normalised tag name from each offset at which a query word may start, for autocomplete.
  `CREATE TABLE searchTagSuffixes (
    suffix TEXT NOT NULL,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    isWholeName INTEGER NOT NULL,
    PRIMARY KEY (suffix, tagId)
  ) WITHOUT ROWID`,
  'CREATE INDEX searchTagSuffixesByTag ON searchTagSuffixes (tagId)',

  // During a rebuild, `rebuildCursor` is the greatest sortKey done. Otherwise it is null.
  `CREATE TABLE searchState (
    indexVersion INTEGER NOT NULL,
    rebuildCursor INTEGER
  )`,
  'INSERT INTO searchState VALUES (1, NULL)',
];
