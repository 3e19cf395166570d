import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, Input, Spinner, Text, useAnnouncement } from '@/src/components/ui';
import type { TagDraft } from '@/src/hooks/use-tag-draft';
import type { Tag } from '@/src/types/meme.type';

/** A long text takes a line of its own, so that it does not scroll in the gap after the chips. */
function getInputWidth(text: string): number | '100%' {
  return text.length > 3 ? '100%' : 48;
}

interface TagFieldProps {
  tags: Tag[];
  draft: TagDraft;
  /** Shown at the end of the line under the field. Without it, a long save shows a spinner. */
  counter: string | null;
}

export function TagField({ tags, draft, counter }: TagFieldProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { errorMessage } = draft;
  useAnnouncement(errorMessage);

  return (
    <View className="px-4 pt-1">
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        className={`max-h-[120px] grow-0 rounded-control border ${errorMessage ? 'border-danger' : 'border-focus'}`}
        contentContainerClassName="flex-row flex-wrap items-center gap-x-2 px-2.5 py-1"
      >
        {tags.map(({ id, name, nameKey }) => (
          <Chip
            key={id}
            variant="removable"
            label={name}
            aria-label={t('tags.editor.remove', { name })}
            onPress={() => draft.removeTag(nameKey)}
          />
        ))}
        <Input
          autoFocus
          autoCapitalize="none"
          spellCheck={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          aria-label={t('tags.editor.field')}
          placeholder={tags.length === 0 ? t('tags.editor.field') : undefined}
          value={draft.text}
          onChangeText={draft.changeText}
          onSubmitEditing={draft.submitText}
          className="grow px-1"
          style={{ width: getInputWidth(draft.text) }}
        />
      </ScrollView>
      <View className="min-h-8 flex-row items-center justify-between gap-3 px-1 py-1.5">
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'muted'}
          className="flex-1"
        >
          {errorMessage ?? t('tags.editor.hint')}
        </Text>
        {counter ? (
          <Text variant="caption" color="muted">
            {counter}
          </Text>
        ) : (
          draft.isSaving && <Spinner />
        )}
      </View>
    </View>
  );
}
