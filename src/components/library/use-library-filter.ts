import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useTag } from '@/src/hooks/use-tags';
import { useToast } from '@/src/hooks/use-toast';
import type { TabScreenProps } from '@/src/navigations/navigation.type';
import { useServices } from '@/src/providers/services.provider';
import type { MemeFilter, Tag } from '@/src/types/meme.type';

export const ALL_FILTER: MemeFilter = { type: 'all' };

interface LibraryFilter {
  filter: MemeFilter;
  /** The tag of a tag filter, once loaded. */
  selectedTag: Tag | null;
  setFilter: (filter: MemeFilter) => void;
}

/** Follows the route's `tagName`, and returns to All when the selected tag has no meme left. */
export function useLibraryFilter(): LibraryFilter {
  const navigation = useNavigation<TabScreenProps<'Library'>['navigation']>();
  const tagName = useRoute<TabScreenProps<'Library'>['route']>().params?.tagName;
  const { tagService } = useServices();
  const { showErrorToast } = useToast();
  const [filter, setFilter] = useState(ALL_FILTER);
  const tag = useTag(filter.type === 'tag' ? filter.tagId : null);

  if (filter.type === 'tag' && tag.data === null && !tag.isFetching) {
    setFilter(ALL_FILTER);
  }

  useEffect(() => {
    if (tagName === undefined) {
      return;
    }
    // Clearing the parameter lets the same tag be opened again.
    navigation.setParams({ tagName: undefined });
    tagService
      .findTagByName(tagName)
      .then(foundTag => setFilter(foundTag ? { type: 'tag', tagId: foundTag.id } : ALL_FILTER))
      .catch(showErrorToast);
  }, [tagName, navigation, tagService, showErrorToast]);

  return { filter, selectedTag: tag.data ?? null, setFilter };
}
