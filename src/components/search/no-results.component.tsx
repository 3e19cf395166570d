import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, SectionTitle } from '@/src/components/ui';
import type { SearchResponse } from '@/src/types/search.type';

import { RecognitionNotice } from './recognition-notice.component';
import { SearchMessage } from './search-message.component';

interface NoResultsProps {
  response: SearchResponse;
  onChoose: (query: string) => void;
}

/** With close matches, it is the header of the grid that shows the first one's memes. */
export function NoResults({ response, onChoose }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCloseMatches = response.closeMatches.length > 0;

  return (
    <>
      <SearchMessage
        icon={hasCloseMatches ? undefined : 'magnify-close'}
        title={t('search.noResults.title', { query: response.query.trim() })}
        message={hasCloseMatches ? undefined : t('search.noResults.message')}
      >
        <Button
          variant="plain"
          label={t('search.noResults.browseTags')}
          onPress={() => navigation.navigate('Tags')}
        />
      </SearchMessage>
      <RecognitionNotice />
      {hasCloseMatches && (
        <View className="mt-2 border-t border-border">
          <SectionTitle title={t('search.noResults.closeMatches')} />
          <View className="-mt-1.5 flex-row flex-wrap gap-x-2 px-4 pb-1.5">
            {response.closeMatches.map((query, index) => (
              <Chip
                key={query}
                label={query}
                variant={index === 0 ? 'tag' : 'neutral'}
                onPress={() => onChoose(query)}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}
