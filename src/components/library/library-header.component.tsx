import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/src/components/headers/header-action.component';
import { Header } from '@/src/components/headers/header.component';
import { ImportSourceSheet } from '@/src/components/import/import-source-sheet.component';
import { useImport } from '@/src/hooks/use-import';

interface LibraryHeaderProps {
  canSelect: boolean;
  onSelect: () => void;
}

export function LibraryHeader({ canSelect, onSelect }: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { importPhotos, isBusy } = useImport();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  return (
    <Header
      title={t('common.tabs.library')}
      left={canSelect && <HeaderAction label={t('library.select')} onPress={onSelect} />}
      right={
        <HeaderAction
          label={t('import.add')}
          icon="plus"
          isDisabled={isBusy}
          onPress={importPhotos}
          longPress={{ label: t('import.fromFiles'), onLongPress: () => setIsChoosingSource(true) }}
        />
      }
    >
      <ImportSourceSheet isOpen={isChoosingSource} onClose={() => setIsChoosingSource(false)} />
    </Header>
  );
}
