import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CuratedActions } from '@/src/components/browse/curated-actions.component';
import { CuratedGrid } from '@/src/components/browse/curated-grid.component';
import { CuratedImage } from '@/src/components/browse/curated-image.component';
import { getItemLabel } from '@/src/components/browse/get-item-label';
import { Header } from '@/src/components/headers/header.component';
import { Chip, SectionTitle } from '@/src/components/ui';
import { useCatalog } from '@/src/hooks/use-catalog';
import { useLanguage } from '@/src/hooks/use-language';
import { listRelatedItems } from '@/src/libs/curated-tags';
import type { RootScreenProps } from '@/src/navigations/navigation.type';

const MAX_RELATED_ITEM_COUNT = 9;

export function CuratedMemePage({
  navigation,
  route,
}: RootScreenProps<'CuratedMeme'>): ReactElement {
  const { item } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { items } = useCatalog();
  const tags = item.tags[language];
  const relatedItems = useMemo(
    () => listRelatedItems(item, items ?? [], language).slice(0, MAX_RELATED_ITEM_COUNT),
    [item, items, language],
  );

  function openTag(tagName: string): void {
    navigation.popTo('Tabs', { screen: 'Browse', params: { tagName } });
  }

  return (
    <View className="flex-1 bg-surface">
      <Header hasBackButton title={tags.at(0) ?? t('common.tabs.browse')} />
      <CuratedGrid
        items={relatedItems}
        header={
          <>
            <CuratedImage uri={item.imageUrl} aria-label={getItemLabel(tags, t)} />
            <View className="flex-row flex-wrap gap-x-2 px-4 pt-2.5">
              {tags.map(name => (
                <Chip key={name} label={name} onPress={() => openTag(name)} />
              ))}
            </View>
            {relatedItems.length > 0 && <SectionTitle title={t('browse.related')} />}
          </>
        }
      />
      <CuratedActions item={item} />
    </View>
  );
}
