import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ListState } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/use-language';
import { groupItemsByTag } from '@/src/libs/curated-tags';
import { getTagNameKey } from '@/src/libs/tag-name';
import type { CuratedItem } from '@/src/types/catalog.type';

import { CuratedGrid } from './curated-grid.component';

/** The chip row is not virtualised. */
const MAX_CHIP_COUNT = 100;

interface CollectionProps {
  items: CuratedItem[];
  /** A name that no item has in the interface language selects All. */
  tagName: string | undefined;
  onTagChange: (tagName: string | undefined) => void;
  reloadKey: number;
}

/** The filter chips and the grid. */
export function Collection({
  items,
  tagName,
  onTagChange,
  reloadKey,
}: CollectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const tags = useMemo(() => groupItemsByTag(items, language), [items, language]);
  const selectedKey = getTagNameKey(tagName ?? '');
  const selectedTag = tags.find(tag => tag.nameKey === selectedKey);
  const chipTags = tags.filter((tag, index) => index < MAX_CHIP_COUNT || tag === selectedTag);

  if (items.length === 0) {
    return (
      <ListState
        status="empty"
        icon="compass-outline"
        title={t('browse.emptyTitle')}
        message={t('browse.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ChipRow aria-label={t('library.filters.label')}>
        <Chip
          variant="filter"
          label={t('library.filters.all')}
          isSelected={!selectedTag}
          onPress={() => onTagChange(undefined)}
        />
        {chipTags.map(tag => (
          <Chip
            key={tag.nameKey}
            variant="filter"
            label={tag.name}
            isSelected={tag === selectedTag}
            onPress={() => onTagChange(tag.name)}
          />
        ))}
      </ChipRow>
      {/* Each filter gets a new list, which starts at the top. */}
      <CuratedGrid
        key={selectedTag?.nameKey}
        items={selectedTag?.items ?? items}
        reloadKey={reloadKey}
      />
    </>
  );
}
