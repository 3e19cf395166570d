import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/providers/services.provider';
import type { TagMatch } from '@/src/types/search.type';

import { queryKeys } from './query-keys';
import { useLanguage } from './use-language';

const SUGGESTION_LIMIT = 30;
/** Only this many memes of a selection supply text for suggestions. */
const TEXT_SOURCE_LIMIT = 10;

export interface TagSuggestion extends TagMatch {
  isInText?: boolean;
}

/** Matches for `query`; without one, tags that occur in the memes' text, then the most used. */
export function useTagSuggestions(memeIds: string[], query: string): TagSuggestion[] {
  const { memeService, searchService, tagService } = useServices();
  const language = useLanguage();
  const textSourceIds = memeIds.slice(0, TEXT_SOURCE_LIMIT);

  async function listSuggestions(): Promise<TagSuggestion[]> {
    if (query !== '') {
      return searchService.searchTags(query, SUGGESTION_LIMIT);
    }
    const memes = await memeService.getMemes(textSourceIds);
    const text = memes.map(meme => meme.ocrText).join('\n');
    const tagsInText = await searchService.findTagsInText(text, SUGGESTION_LIMIT);
    const topTags = await tagService.listTopTags(language, SUGGESTION_LIMIT);
    const otherTags = topTags.filter(tag => !tagsInText.some(({ id }) => id === tag.id));
    return [
      ...tagsInText.map(tag => ({ ...tag, ranges: [], isInText: true })),
      ...otherTags.map(tag => ({ ...tag, ranges: [] })),
    ];
  }

  const { data } = useQuery({
    queryKey: queryKeys.tagSuggestions(textSourceIds, query, language),
    queryFn: listSuggestions,
    placeholderData: keepPreviousData,
    meta: { dependsOn: ['state', 'tags', 'text'] },
    gcTime: 0,
  });
  return data ?? [];
}
