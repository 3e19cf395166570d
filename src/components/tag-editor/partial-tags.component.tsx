import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, SectionTitle } from '@/src/components/ui';
import type { TagDraft } from '@/src/hooks/use-tag-draft';
import type { SelectionTag } from '@/src/types/meme.type';

interface PartialTagsProps {
  tags: SelectionTag[];
  totalCount: number;
  draft: TagDraft;
}

/** The tags that only some of the selected memes have. A press adds one to all of them. */
export function PartialTags({ tags, totalCount, draft }: PartialTagsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('tags.editor.partialTitle')} />
      {tags.map(({ id, name, nameKey, selectedCount }) => (
        <ListRow
          key={id}
          icon="tag-plus-outline"
          title={name}
          value={t('tags.editor.counter', { usedCount: selectedCount, totalCount })}
          onPress={() => draft.addTags([name])}
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="muted"
              aria-label={t('tags.editor.remove', { name })}
              onPress={() => draft.removeTag(nameKey)}
              className="-ml-2 mr-1"
            />
          }
        />
      ))}
    </>
  );
}
