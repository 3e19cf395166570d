import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, Sheet, SheetTextField, Text } from '@/src/components/ui';
import { useDeleteTag } from '@/src/hooks/use-delete-tag';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { parseTagName } from '@/src/libs/tag-name';
import { useServices } from '@/src/providers/services.provider';
import type { Tag } from '@/src/types/meme.type';

interface EditTagSheetProps {
  tag: Tag;
  /** Called after the exit animation. The parent then unmounts the sheet. */
  onClosed: () => void;
}

export function EditTagSheet({ tag, onClosed }: EditTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const getErrorMessage = useErrorMessage();
  const deleteTag = useDeleteTag();
  const [isOpen, setIsOpen] = useState(true);
  const [typedName, setTypedName] = useState(tag.name);
  const [mergeTarget, setMergeTarget] = useState('');
  const [isConfirmingMerge, setIsConfirmingMerge] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  const rename = useMutation({
    async mutationFn({ canMerge }: { canMerge: boolean }) {
      const existingTag = await tagService.findTagByName(parseTagName(typedName));
      const needsConfirmation = existingTag !== null && existingTag.id !== tag.id && !canMerge;
      setIsConfirmingMerge(needsConfirmation);
      if (needsConfirmation) {
        setMergeTarget(existingTag.name);
        return;
      }
      await tagService.renameTag(tag, typedName);
      closeSheet();
    },
  });
  const saveName = (): void => rename.mutate({ canMerge: false });

  function handleDelete(): void {
    closeSheet();
    deleteTag(tag);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('tags.edit.title')}
        onClose={closeSheet}
        onClosed={onClosed}
        left={<Button variant="plain" label={t('common.cancel')} onPress={closeSheet} />}
      >
        <View className="gap-2 px-4 pt-1">
          <SheetTextField
            autoCapitalize="none"
            returnKeyType="done"
            icon="tag-outline"
            aria-label={t('tags.edit.name')}
            initialText={tag.name}
            onChangeText={setTypedName}
            onSubmitEditing={saveName}
            errorMessage={rename.error && getErrorMessage(rename.error)}
          />
          <Text variant="caption" color="muted" className="px-1 pb-2">
            {t('tags.edit.hint', { count: tag.memeCount })}
          </Text>
          <Button label={t('tags.edit.rename')} isLoading={rename.isPending} onPress={saveName} />
          <Button
            variant="plainDanger"
            icon="trash-can-outline"
            label={t('tags.edit.delete')}
            onPress={handleDelete}
          />
        </View>
      </Sheet>
      <Dialog
        isOpen={isConfirmingMerge}
        icon="call-merge"
        title={t('tags.edit.mergeTitle', { target: mergeTarget })}
        message={t('tags.edit.mergeMessage', { name: tag.name, target: mergeTarget })}
        confirmLabel={t('tags.edit.merge')}
        onConfirm={() => rename.mutate({ canMerge: true })}
        onClose={() => setIsConfirmingMerge(false)}
      />
    </>
  );
}
