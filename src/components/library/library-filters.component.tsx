import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/use-language';
import { useTopTags } from '@/src/hooks/use-tags';
import type { LibraryTotals, MemeFilter, Tag } from '@/src/types/meme.type';

const TOP_TAG_COUNT = 12;

interface LibraryFiltersProps {
  filter: MemeFilter;
  selectedTag: Tag | null;
  totals: LibraryTotals;
  onChange: (filter: MemeFilter) => void;
}

export function LibraryFilters({
  filter,
  selectedTag,
  totals,
  onChange,
}: LibraryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { data: topTags = [] } = useTopTags(useLanguage(), TOP_TAG_COUNT);
  const isExtraTag = selectedTag && !topTags.some(tag => tag.id === selectedTag.id);
  const tags = isExtraTag ? [selectedTag, ...topTags] : topTags;
  const fixedChips = [
    { type: 'all', label: t('library.filters.all'), count: totals.liveCount },
    { type: 'mostSent', label: t('library.filters.mostSent'), count: undefined },
    { type: 'untagged', label: t('library.filters.untagged'), count: totals.untaggedCount },
  ] as const;

  return (
    <ChipRow aria-label={t('library.filters.label')}>
      {fixedChips.map(({ type, label, count }) => (
        <Chip
          key={type}
          variant="filter"
          label={label}
          count={count}
          isSelected={filter.type === type}
          onPress={() => onChange({ type })}
        />
      ))}
      {tags.map(tag => (
        <Chip
          key={tag.id}
          variant="filter"
          label={tag.name}
          count={tag.memeCount}
          isSelected={filter.type === 'tag' && filter.tagId === tag.id}
          onPress={() => onChange({ type: 'tag', tagId: tag.id })}
        />
      ))}
    </ChipRow>
  );
}
