import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, Dialog } from '@/src/components/ui';
import { useRestoreMemes } from '@/src/hooks/use-soft-delete-memes';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';
import { useSelectionStore } from '@/src/store/selection.store';

/** Acts on the selected memes, or on all of them when none is selected. */
export function DeletedActions(): ReactElement {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { showErrorToast } = useToast();
  const restoreMemes = useRestoreMemes();
  const { selectedIds, endSelection } = useSelectionStore();
  const [erasedIds, setErasedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasSelection = selectedIds.size > 0;

  async function listTargetIds(): Promise<string[]> {
    return hasSelection ? [...selectedIds] : memeService.listMemeIds({ type: 'deleted' });
  }

  function restoreTargets(): void {
    listTargetIds().then(restoreMemes).then(endSelection, showErrorToast);
  }

  function confirmErase(): void {
    listTargetIds().then(memeIds => {
      setErasedIds(memeIds);
      setIsConfirming(true);
    }, showErrorToast);
  }

  function eraseTargets(): void {
    setIsConfirming(false);
    memeService.eraseMemes(erasedIds).then(endSelection, showErrorToast);
  }

  return (
    <BottomBar className="gap-2 px-4 pt-2.5">
      <Button
        variant="plainDanger"
        icon="trash-can-outline"
        label={hasSelection ? t('deleted.erase') : t('deleted.eraseAll')}
        onPress={confirmErase}
        className="flex-1 rounded-control bg-danger-tint px-3"
      />
      <Button
        icon="restore"
        label={hasSelection ? t('deleted.restore') : t('deleted.restoreAll')}
        onPress={restoreTargets}
        className="flex-1"
      />
      <Dialog
        isDanger
        isOpen={isConfirming}
        icon="delete-forever-outline"
        title={t('deleted.eraseTitle', { count: erasedIds.length })}
        message={t('deleted.eraseMessage')}
        confirmLabel={t('deleted.erase')}
        onConfirm={eraseTargets}
        onClose={() => setIsConfirming(false)}
      />
    </BottomBar>
  );
}
