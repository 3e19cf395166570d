import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/src/components/ui';
import { useImport } from '@/src/hooks/use-import';

interface ImportSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ImportSourceSheet({ isOpen, onClose }: ImportSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { importPhotos, importDocuments } = useImport();
  const chosenImport = useRef<() => void>(undefined);

  function chooseImport(startImport?: () => void): void {
    chosenImport.current = startImport;
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('import.add')}
      onClose={() => chooseImport()}
      onClosed={() => chosenImport.current?.()}
    >
      <ListRow
        icon="image-plus"
        title={t('import.fromPhotos')}
        onPress={() => chooseImport(importPhotos)}
      />
      <ListRow
        icon="folder-outline"
        title={t('import.fromFiles')}
        onPress={() => chooseImport(importDocuments)}
      />
    </Sheet>
  );
}
