import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useImport } from '@/src/hooks/use-import';

import { ExportRow } from './export-row.component';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importDocuments, isBusy } = useImport();

  // The Library shows the progress, the arriving memes and the summary.
  function importIntoLibrary(): void {
    importDocuments(() => navigation.navigate('Tabs', { screen: 'Library' }));
  }

  return (
    <SettingsSection title={t('backup.title')}>
      <ExportRow />
      <SettingsRow
        icon="archive-arrow-down-outline"
        title={t('backup.import')}
        subtitle={t('backup.importHint')}
        isDisabled={isBusy}
        onPress={importIntoLibrary}
      />
      <SettingsRow
        icon="folder-outline"
        title={t('import.fromFiles')}
        subtitle={t('backup.filesHint')}
        isDisabled={isBusy}
        onPress={importIntoLibrary}
      />
    </SettingsSection>
  );
}
