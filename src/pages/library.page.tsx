import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/src/components/headers/header.component';
import { ListState } from '@/src/components/ui';

export function LibraryPage(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-1 bg-surface">
      <Header title={t('common.tabs.library')} />
      <ListState status="loading" />
    </View>
  );
}
