import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ListRow } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { useOpenTag } from '@/src/hooks/use-open-tag';
import type { Tag } from '@/src/types/meme.type';
import type { TagMatch } from '@/src/types/search.type';

interface TagListProps {
  tags: TagMatch[];
  onEdit: (tag: Tag) => void;
}

export function TagList({ tags, onEdit }: TagListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatCount } = useFormat();
  const openTag = useOpenTag();

  return (
    <FlashList
      data={tags}
      keyExtractor={tag => tag.id}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderItem={({ item: tag }) => (
        <ListRow
          icon="tag-outline"
          title={tag.name}
          ranges={tag.ranges}
          value={formatCount(tag.memeCount)}
          onPress={() => openTag(tag.name)}
          trailing={
            <IconButton
              icon="pencil-outline"
              size={20}
              color="muted"
              aria-label={t('tags.edit.open', { name: tag.name })}
              onPress={() => onEdit(tag)}
              className="-ml-2 mr-1"
            />
          }
        />
      )}
    />
  );
}
