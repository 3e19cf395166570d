import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, SectionTitle, Text } from '@/src/components/ui';
import { useOpenTag } from '@/src/hooks/use-open-tag';

interface MemeTagsProps {
  tags: string[];
  onEdit: () => void;
}

export function MemeTags({ tags, onEdit }: MemeTagsProps): ReactElement {
  const { t } = useTranslation();
  const openTag = useOpenTag();
  const hasTags = tags.length > 0;

  return (
    <View>
      <SectionTitle
        title={t('tags.title')}
        action={hasTags ? { label: t('detail.edit'), onPress: onEdit } : undefined}
      />
      <View className="-mt-1.5 flex-row flex-wrap items-center gap-x-2 px-4">
        {tags.map(name => (
          <Chip key={name} label={name} onPress={() => openTag(name)} />
        ))}
        <Chip variant="add" label={t('detail.addTag')} onPress={onEdit} />
        {!hasTags && (
          <Text variant="caption" color="muted" className="shrink">
            {t('detail.noTags')}
          </Text>
        )}
      </View>
    </View>
  );
}
