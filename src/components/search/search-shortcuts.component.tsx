import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, SectionTitle } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/use-language';
import { useRecentSearchActions, useRecentSearches } from '@/src/hooks/use-recent-searches';
import { useTopTags } from '@/src/hooks/use-tags';

import { RecentSearchRow } from './recent-search-row.component';
import type { SearchField } from './use-search-field';

const TOP_TAG_COUNT = 10;

/** The recent searches and the most used tags. A section without items is omitted. */
export function SearchShortcuts({ field }: { field: SearchField }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searches = useRecentSearches();
  const { clearRecentSearches } = useRecentSearchActions();
  const { data: tags = [] } = useTopTags(useLanguage(), TOP_TAG_COUNT);

  return (
    <>
      {searches.length > 0 && (
        <SectionTitle
          title={t('search.recent.title')}
          action={{
            label: t('search.recent.clear'),
            'aria-label': t('search.recent.clearLabel'),
            onPress: clearRecentSearches,
          }}
        />
      )}
      {searches.map(({ query }) => (
        <RecentSearchRow key={query} query={query} field={field} />
      ))}
      {tags.length > 0 && (
        <View className="pb-2 pt-1">
          <SectionTitle
            title={t('search.topTags.title')}
            action={{
              label: t('search.topTags.seeAll'),
              onPress: () => navigation.navigate('Tags'),
            }}
          />
          <View className="flex-row flex-wrap gap-x-2 px-4">
            {tags.map(tag => (
              <Chip
                key={tag.id}
                label={tag.name}
                count={tag.memeCount}
                onPress={() => field.chooseQuery(tag.name)}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}
