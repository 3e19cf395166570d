import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FannedCards, ListState, Text } from '@/src/components/ui';
import { useImport } from '@/src/hooks/use-import';

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importPhotos, importDocuments, isBusy } = useImport();

  return (
    <ListState
      status="empty"
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      illustration={
        <FannedCards
          left={require('@/src/assets/images/sample-cat.webp')}
          center={require('@/src/assets/images/sample-monday.webp')}
          right={require('@/src/assets/images/sample-frog.webp')}
        />
      }
    >
      <Button
        label={t('import.fromPhotos')}
        icon="image-plus"
        isLoading={isBusy}
        onPress={importPhotos}
      />
      <Button
        label={t('common.tabs.browse')}
        icon="compass-outline"
        variant="tinted"
        onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
      />
      <Button
        label={t('import.fromFiles')}
        variant="plain"
        isDisabled={isBusy}
        onPress={importDocuments}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('library.empty.hint')}
      </Text>
    </ListState>
  );
}
