import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/src/components/headers/header-action.component';
import { Header } from '@/src/components/headers/header.component';
import { useToast } from '@/src/hooks/use-toast';
import { useSelectionStore } from '@/src/store/selection.store';

interface SelectionHeaderProps {
  /** Returns the ids of the whole list, including the pages that are not loaded. */
  listAllIds: () => Promise<string[]>;
}

/** Replaces the page's header during multi-select. */
export function SelectionHeader({ listAllIds }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { selectedIds, setSelectedIds, endSelection } = useSelectionStore();
  const allIds = useMutation({ mutationFn: () => listAllIds(), onError: showErrorToast });
  const count = selectedIds.size;
  const isAllSelected = count > 0 && count === allIds.data?.length;

  return (
    <Header
      title={count === 0 ? t('library.selection.prompt') : t('library.selection.count', { count })}
      left={<HeaderAction label={t('common.cancel')} onPress={endSelection} />}
      right={
        isAllSelected ? (
          <HeaderAction
            label={t('library.selection.deselectAll')}
            onPress={() => setSelectedIds([])}
          />
        ) : (
          <HeaderAction
            label={t('library.selection.selectAll')}
            onPress={() => allIds.mutate(undefined, { onSuccess: setSelectedIds })}
          />
        )
      }
    />
  );
}
