import {
  keepPreviousData,
  useQuery,
  type QueryMeta,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/src/providers/services.provider';
import type { Language } from '@/src/types/language.type';
import type { SelectionTag, Tag } from '@/src/types/meme.type';
import type { TagMatch } from '@/src/types/search.type';

import { queryKeys } from './query-keys';

export const TAG_QUERY_META: QueryMeta = { dependsOn: ['state', 'tags'] };

const FILTERED_TAG_LIMIT = 500;

/** Every tag, most used first, when `query` is empty. */
export function useFilteredTags(query: string): UseQueryResult<TagMatch[]> {
  const { searchService, tagService } = useServices();
  return useQuery({
    queryKey: queryKeys.filteredTags(query),
    queryFn: async () =>
      query === ''
        ? (await tagService.listTags()).map(tag => ({ ...tag, ranges: [] }))
        : searchService.searchTags(query, FILTERED_TAG_LIMIT),
    placeholderData: keepPreviousData,
    meta: TAG_QUERY_META,
  });
}

export function useTagCount(): UseQueryResult<number> {
  const { tagService } = useServices();
  return useQuery({
    queryKey: queryKeys.tagCount(),
    queryFn: tagService.countTags,
    meta: TAG_QUERY_META,
  });
}

/** The data is null when no live meme has the tag. A null `tagId` also gives null. */
export function useTag(tagId: string | null): UseQueryResult<Tag | null> {
  const { tagService } = useServices();
  return useQuery({
    queryKey: queryKeys.tag(tagId),
    queryFn: () => (tagId === null ? null : tagService.getTag(tagId)),
    meta: TAG_QUERY_META,
  });
}

export function useTopTags(language: Language, limit: number): UseQueryResult<Tag[]> {
  const { tagService } = useServices();
  return useQuery({
    queryKey: queryKeys.topTags(language, limit),
    queryFn: () => tagService.listTopTags(language, limit),
    meta: TAG_QUERY_META,
  });
}

export function useSelectionTags(memeIds: string[]): UseQueryResult<SelectionTag[]> {
  const { tagService } = useServices();
  return useQuery({
    queryKey: queryKeys.selectionTags(memeIds),
    queryFn: () => tagService.listSelectionTags(memeIds),
    meta: { dependsOn: ['tags'] },
    gcTime: 0,
  });
}
