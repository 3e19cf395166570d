import { parseQueryWords } from '@/src/libs/search/query-words';
import { findTagRanges } from '@/src/libs/search/snippet';
import { delimitSegments, normalizeTagName } from '@/src/libs/search/tag-matching';
import type { SqlExecutor } from '@/src/models/database';
import { selectContainedTags, selectMatchingTags } from '@/src/models/search-tag-suffix.model';
import type { Tag } from '@/src/types/meme.type';
import type { TagMatch } from '@/src/types/search.type';

export interface TagSearchService {
  /** Returns the tags in use that match every word of `query`, best first. None for a blank query. */
  searchTags(query: string, limit: number): Promise<TagMatch[]>;
  /** Returns the tags in use that occur in `text`, most used first. A Latin word must be whole. */
  findTagsInText(text: string, limit: number): Promise<Tag[]>;
}

export function createTagSearchService(database: SqlExecutor): TagSearchService {
  return {
    async searchTags(query, limit) {
      const words = parseQueryWords(query);
      const tags = words.length === 0 ? [] : await selectMatchingTags(database, words, limit);
      return tags.map(tag => ({ ...tag, ranges: findTagRanges(tag.name, words) }));
    },

    async findTagsInText(text, limit) {
      const normalizedText = normalizeTagName(text);
      const segments = delimitSegments(normalizedText);
      const tags = await selectContainedTags(database, normalizedText);
      return tags
        .filter(tag => segments.includes(delimitSegments(tag.normalizedName)))
        .slice(0, limit)
        .map(({ normalizedName: _normalizedName, ...tag }) => tag);
    },
  };
}
