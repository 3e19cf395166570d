import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/src/components/headers/header.component';
import { EditTagSheet } from '@/src/components/tags/edit-tag-sheet.component';
import { TagList } from '@/src/components/tags/tag-list.component';
import { ListState, TextField } from '@/src/components/ui';
import { useFilteredTags, useTagCount } from '@/src/hooks/use-tags';
import { cleanTagName } from '@/src/libs/tag-name';
import type { Tag } from '@/src/types/meme.type';

export function TagsPage(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [editedTag, setEditedTag] = useState<Tag | null>(null);
  const { data: tagCount } = useTagCount();
  const { data: tags, error, refetch } = useFilteredTags(query);

  function renderContent(): ReactElement {
    if (error) {
      return <ListState status="error" error={error} onRetry={refetch} />;
    }
    if (!tags) {
      return <ListState status="loading" />;
    }
    if (tags.length > 0) {
      return <TagList tags={tags} onEdit={setEditedTag} />;
    }
    return tagCount === 0 ? (
      <ListState
        status="empty"
        icon="tag-multiple-outline"
        title={t('tags.empty.title')}
        message={t('tags.empty.message')}
      />
    ) : (
      <ListState status="empty" icon="tag-search-outline" title={t('tags.noMatch', { query })} />
    );
  }

  return (
    <View className="flex-1 bg-surface">
      <Header hasBackButton title={t('tags.title')}>
        {tagCount !== 0 && (
          <TextField
            variant="header"
            icon="magnify"
            autoCapitalize="none"
            clearButtonMode="while-editing"
            returnKeyType="search"
            aria-label={t('tags.filter')}
            placeholder={t('tags.filter')}
            onChangeText={text => setQuery(cleanTagName(text))}
            className="px-4 pb-3"
          />
        )}
      </Header>
      {renderContent()}
      {editedTag && <EditTagSheet tag={editedTag} onClosed={() => setEditedTag(null)} />}
    </View>
  );
}
