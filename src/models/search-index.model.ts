import { buildTagTokens, buildTextTokens } from '@/src/libs/search/index-tokens';
import { normalizeText } from '@/src/libs/search/normalize-text';
import { listLatinWords } from '@/src/libs/search/spelling';
import { listTagSuffixes, normalizeTagName } from '@/src/libs/search/tag-matching';
import type { SqlExecutor } from '@/src/models/database';
import { replaceTagSuffixes, type TagSuffixes } from '@/src/models/search-tag-suffix.model';
import { updateWordCounts } from '@/src/models/search-word.model';

/** The searchable content of one live meme. */
export interface SearchDocument {
  sortKey: number;
  text: string;
  tags: { nameKey: string; name: string }[];
}

export interface SearchIndexUpdate {
  removedSortKeys: number[];
  /** Each replaces the row with its sortKey, if one exists. Its `tags` rows must exist. */
  documents: SearchDocument[];
}

interface IndexedTag extends TagSuffixes {
  normalizedName: string;
  tokens: string;
}

/** Analyses each distinct tag of `documents` once. The key is the tag's `nameKey`. */
function analyzeTags(documents: SearchDocument[]): Map<string, IndexedTag> {
  const indexedTags = new Map<string, IndexedTag>();
  for (const { nameKey, name } of documents.flatMap(document => document.tags)) {
    if (!indexedTags.has(nameKey)) {
      const normalizedName = normalizeTagName(name);
      const suffixes = listTagSuffixes(normalizedName);
      const tokens = buildTagTokens(suffixes);
      indexedTags.set(nameKey, { nameKey, normalizedName, suffixes, tokens });
    }
  }
  return indexedTags;
}

function buildIndexRow(
  document: SearchDocument,
  indexedTags: Map<string, IndexedTag>,
): [sortKey: number, tokens: string, words: string[]] {
  const normalizedText = normalizeText(document.text);
  const tags = document.tags.flatMap(tag => indexedTags.get(tag.nameKey) ?? []);
  return [
    document.sortKey,
    [buildTextTokens(normalizedText), ...tags.map(tag => tag.tokens)].join(' '),
    listLatinWords([normalizedText, ...tags.map(tag => tag.normalizedName)].join(' ')),
  ];
}

/** Updates the full-text index, the close-match words and the tag autocomplete table. */
export async function updateSearchIndex(
  transaction: SqlExecutor,
  { removedSortKeys, documents }: SearchIndexUpdate,
): Promise<void> {
  const sortKeys = [...removedSortKeys, ...documents.map(document => document.sortKey)];
  if (sortKeys.length === 0) {
    return;
  }
  const indexedTags = analyzeTags(documents);
  // FTS5 writes a new segment each time that a rowid is lower than the one before it.
  const rows = documents
    .map(document => buildIndexRow(document, indexedTags))
    .sort(([leftSortKey], [rightSortKey]) => leftSortKey - rightSortKey);

  await updateWordCounts(
    transaction,
    sortKeys,
    rows.flatMap(([, , words]) => words),
  );
  if (removedSortKeys.length > 0) {
    await transaction.queryRows(
      'DELETE FROM searchIndex WHERE rowid IN (SELECT value FROM json_each(?))',
      [JSON.stringify(removedSortKeys)],
    );
  }
  if (rows.length > 0) {
    // A replacement writes one segment, where a deletion and an insertion would write two.
    await transaction.queryRows(
      `INSERT OR REPLACE INTO searchIndex (rowid, tokens, words)
        SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
  if (indexedTags.size > 0) {
    await replaceTagSuffixes(transaction, [...indexedTags.values()]);
  }
}
