import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarItem, BottomBar, Dialog } from '@/src/components/ui';
import { useShareMemes } from '@/src/hooks/use-share-memes';
import { useSoftDeleteMemes } from '@/src/hooks/use-soft-delete-memes';
import { DELETED_RETENTION_DAYS } from '@/src/libs/limits';
import { useSelectionStore } from '@/src/store/selection.store';
import { openTagEditor } from '@/src/store/tag-editor.store';

/** Goes at the bottom of the page during multi-select, when the tab bar is hidden. */
export function SelectionToolbar(): ReactElement {
  const { t } = useTranslation();
  const { selectedIds, endSelection } = useSelectionStore();
  const shareMemes = useShareMemes();
  const softDeleteMemes = useSoftDeleteMemes();
  const [confirmation, setConfirmation] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const isDisabled = selectedIds.size === 0;

  async function shareSelection(): Promise<void> {
    if (await shareMemes([...selectedIds])) {
      endSelection();
    }
  }

  function tagSelection(): void {
    openTagEditor({ memeIds: [...selectedIds] });
    // Tagging can take memes out of the list, and hidden memes must not stay selected.
    endSelection();
  }

  function deleteIfConfirmed(): void {
    if (confirmation === 'confirmed') {
      void softDeleteMemes([...selectedIds]);
      endSelection();
    }
  }

  return (
    <BottomBar role="toolbar">
      <BarItem
        label={t('common.share')}
        icon="export-variant"
        isDisabled={isDisabled}
        onPress={shareSelection}
      />
      <BarItem
        label={t('library.selection.tag')}
        icon="tag-outline"
        isDisabled={isDisabled}
        onPress={tagSelection}
      />
      <BarItem
        label={t('common.delete')}
        icon="trash-can-outline"
        color="danger"
        isDisabled={isDisabled}
        onPress={() => setConfirmation('open')}
      />
      <Dialog
        isOpen={confirmation === 'open'}
        icon="trash-can-outline"
        title={t('library.selection.deleteTitle', { count: selectedIds.size })}
        message={t('library.selection.deleteMessage', { dayCount: DELETED_RETENTION_DAYS })}
        confirmLabel={t('common.delete')}
        isDanger
        onConfirm={() => setConfirmation('confirmed')}
        onClose={() => setConfirmation('closed')}
        onClosed={deleteIfConfirmed}
      />
    </BottomBar>
  );
}
