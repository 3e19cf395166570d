import type { Language } from '@/src/types/language.type';
import type { MemeFilter } from '@/src/types/meme.type';

export const queryKeys = {
  memeLists: () => ['memeList'] as const,
  memeList: (filter: MemeFilter) => ['memeList', filter] as const,
  meme: (memeId: string) => ['meme', memeId] as const,
  pagerIds: (memeId: string, source: unknown) => ['pagerIds', memeId, source] as const,
  catalog: () => ['catalog'] as const,
  catalogCache: () => ['catalogCache'] as const,
  savedMemeIds: () => ['savedMemeIds'] as const,
  product: () => ['product'] as const,
  totals: () => ['totals'] as const,
  search: (query: string, isTyping: boolean) => ['search', query, isTyping] as const,
  recentSearches: () => ['recentSearches'] as const,
  filteredTags: (query: string) => ['filteredTags', query] as const,
  tag: (tagId: string | null) => ['tag', tagId] as const,
  tagCount: () => ['tagCount'] as const,
  topTags: (language: Language, limit: number) => ['topTags', language, limit] as const,
  tagSuggestions: (memeIds: string[], query: string, language: Language) =>
    ['tagSuggestions', memeIds, query, language] as const,
  selectionTags: (memeIds: string[]) => ['selectionTags', memeIds] as const,
};
