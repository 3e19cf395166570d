import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import type { TagDraft } from '@/src/hooks/use-tag-draft';
import { useTagSuggestions } from '@/src/hooks/use-tag-suggestions';
import { getTagNameKey, splitTagInput } from '@/src/libs/tag-name';

interface TagSuggestionsProps {
  memeIds: string[];
  /** The tags that the editor already shows. */
  hiddenNameKeys: string[];
  draft: TagDraft;
}

export function TagSuggestions({
  memeIds,
  hiddenNameKeys,
  draft,
}: TagSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const typedNames = splitTagInput(draft.text);
  // A suggestion completes the last of several typed names.
  const query = typedNames.at(-1) ?? '';
  const suggestions = useTagSuggestions(memeIds, query).filter(
    ({ nameKey }) => !hiddenNameKeys.includes(nameKey),
  );
  const isQueryListed = [...hiddenNameKeys, ...suggestions.map(tag => tag.nameKey)].includes(
    getTagNameKey(query),
  );
  const hasAddRow = typedNames.length > 1 || (query !== '' && !isQueryListed);

  return (
    <>
      {suggestions.map(({ id, name, ranges, memeCount, isInText }) => (
        <ListRow
          key={id}
          icon={isInText ? 'text-recognition' : 'tag-outline'}
          title={name}
          ranges={ranges}
          value={formatCount(memeCount)}
          onPress={() => draft.addTags([...typedNames.slice(0, -1), name])}
        />
      ))}
      {hasAddRow && (
        <ListRow
          icon="plus"
          titleColor="accent"
          title={
            typedNames.length === 1
              ? t('tags.editor.add', { name: query })
              : t('tags.editor.addMany', { count: typedNames.length })
          }
          onPress={draft.submitText}
        />
      )}
      {query === '' && suggestions.length + hiddenNameKeys.length === 0 && (
        <Text variant="secondary" color="muted" className="px-10 pt-8 text-center">
          {t('tags.editor.firstUse')}
        </Text>
      )}
    </>
  );
}
