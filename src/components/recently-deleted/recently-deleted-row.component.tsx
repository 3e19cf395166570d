import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { useLibraryTotals } from '@/src/hooks/use-memes';

export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormat();
  const deletedCount = useLibraryTotals().data?.deletedCount;

  return (
    <SettingsRow
      icon="trash-can-outline"
      title={t('deleted.title')}
      value={deletedCount ? formatCount(deletedCount) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
