import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { useTagCount } from '@/src/hooks/use-tags';

export function TagsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormat();
  const { data: tagCount } = useTagCount();

  return (
    <SettingsRow
      icon="tag-multiple-outline"
      title={t('tags.title')}
      value={tagCount ? formatCount(tagCount) : undefined}
      onPress={() => navigation.navigate('Tags')}
    />
  );
}
