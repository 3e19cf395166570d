import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '@/src/components/ui';
import { useImport } from '@/src/hooks/use-import';
import { useImportStore } from '@/src/store/import.store';
import { openTagEditor } from '@/src/store/tag-editor.store';

import { getImportOutcome, ImportSummaryView } from './import-summary.component';

/** When an import ends while another screen is in use, the summary waits for the Library. */
export function ImportSummarySheet(): ReactElement | null {
  const { t } = useTranslation();
  const { importPhotos } = useImport();
  const isFocused = useIsFocused();
  const summary = useImportStore(state => state.summary);
  const isSummaryOpen = useImportStore(state => state.isSummaryOpen);
  const nextAction = useRef<() => void>(undefined);

  if (!summary) {
    return null;
  }

  function closeSheet(action?: () => void): void {
    nextAction.current = action;
    useImportStore.setState({ isSummaryOpen: false });
  }

  function runNextAction(): void {
    nextAction.current?.();
    nextAction.current = undefined;
  }

  const memeIds = summary.importedMemeIds;
  return (
    <Sheet
      isOpen={isSummaryOpen && isFocused}
      title={t(`import.outcomes.${getImportOutcome(summary)}`)}
      isTitleHidden
      onClose={() => closeSheet()}
      onClosed={runNextAction}
      footer={
        <View className="gap-2 px-5 pt-4">
          {memeIds.length > 0 && (
            <Button
              label={t('import.tagImported', { count: memeIds.length })}
              icon="tag-outline"
              onPress={() => closeSheet(() => openTagEditor({ memeIds }))}
            />
          )}
          <View className="flex-row gap-2">
            <Button
              label={t('import.importMore')}
              variant="tinted"
              className="flex-1 px-2"
              onPress={() => closeSheet(importPhotos)}
            />
            <Button
              label={t('common.done')}
              variant={memeIds.length > 0 ? 'tinted' : 'primary'}
              className="flex-1 px-2"
              onPress={() => closeSheet()}
            />
          </View>
        </View>
      }
    >
      <ImportSummaryView summary={summary} />
    </Sheet>
  );
}
