import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTagDraft } from '@/src/hooks/use-tag-draft';
import { useSelectionTags } from '@/src/hooks/use-tags';
import { MAX_TAGS_PER_MEME } from '@/src/libs/limits';

import { PartialTags } from './partial-tags.component';
import { TagField } from './tag-field.component';
import { TagSuggestions } from './tag-suggestions.component';

/** A constant height keeps the field still while the suggestions change. */
const HEIGHT_FRACTION = 0.4;
/** A large selection can have thousands of distinct tags. */
const PARTIAL_TAG_LIMIT = 30;

export interface TagEditorHandle {
  submitText: () => Promise<boolean>;
}

interface TagEditorProps {
  memeIds: string[];
  ref: Ref<TagEditorHandle>;
}

/** Each addition and removal is saved at once. */
export function TagEditor({ memeIds, ref }: TagEditorProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const draft = useTagDraft(memeIds);
  const { data: tags = [] } = useSelectionTags(memeIds);
  useImperativeHandle(ref, () => ({ submitText: draft.submitText }));

  const commonTags = tags.filter(tag => tag.selectedCount === memeIds.length);
  const partialTags = tags
    .filter(tag => tag.selectedCount < memeIds.length && draft.text === '')
    .sort((left, right) => right.selectedCount - left.selectedCount)
    .slice(0, PARTIAL_TAG_LIMIT);
  const counter = t('tags.editor.counter', {
    usedCount: tags.length,
    totalCount: MAX_TAGS_PER_MEME,
  });

  return (
    <View className="shrink" style={{ height: height * HEIGHT_FRACTION * fontScale }}>
      <TagField tags={commonTags} draft={draft} counter={memeIds.length === 1 ? counter : null} />
      <ScrollView keyboardShouldPersistTaps="always" className="flex-1">
        {partialTags.length > 0 && (
          <PartialTags tags={partialTags} totalCount={memeIds.length} draft={draft} />
        )}
        <TagSuggestions
          memeIds={memeIds}
          hiddenNameKeys={[...commonTags, ...partialTags].map(tag => tag.nameKey)}
          draft={draft}
        />
      </ScrollView>
    </View>
  );
}
