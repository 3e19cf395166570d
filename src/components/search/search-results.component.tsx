import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { MemeGrid } from '@/src/components/meme-grid/meme-grid.component';
import type { GridSlots } from '@/src/components/meme-grid/tile-grid.component';
import { MAX_RESULT_COUNT } from '@/src/libs/limits';
import type { Meme } from '@/src/types/meme.type';
import type { SearchResponse } from '@/src/types/search.type';

import { NoResults } from './no-results.component';
import { RecognitionNotice } from './recognition-notice.component';
import { ResultsHeader } from './results-header.component';
import { SnippetStrip } from './snippet-strip.component';
import { useRecordSearch } from './use-record-search';
import type { SearchField } from './use-search-field';

interface SearchResultsProps extends Pick<GridSlots, 'onEndReached' | 'isLoadingMore'> {
  response: SearchResponse;
  field: SearchField;
  selection: { scope: string; isSelecting: boolean };
}

export function SearchResults({
  response,
  field,
  selection,
  ...paging
}: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const { items, matchedQuery, matchType, resultCount } = response;
  const recordSearch = useRecordSearch(matchedQuery, selection.isSelecting);
  const hasResults = items.length > 0 && matchType !== 'close';

  const renderStrip = useCallback(
    (meme: Meme) => <SnippetStrip meme={meme} onShare={recordSearch} />,
    [recordSearch],
  );

  function openMeme(meme: Meme): void {
    recordSearch();
    Keyboard.dismiss();
    navigation.navigate('MemeDetail', {
      memeId: meme.id,
      list: {
        source: { type: 'search', query: matchedQuery },
        loadedIds: items.map(({ id }) => id),
        totalCount: resultCount > MAX_RESULT_COUNT ? null : resultCount,
      },
    });
  }

  return (
    <MemeGrid
      memes={items}
      onOpen={openMeme}
      renderStrip={renderStrip}
      selectionScope={selection.scope}
      header={
        hasResults ? (
          <ResultsHeader
            response={response}
            hasSuggestions={field.isTyping}
            onChoose={field.chooseQuery}
          />
        ) : (
          <NoResults response={response} onChoose={field.chooseQuery} />
        )
      }
      footer={hasResults ? <RecognitionNotice /> : null}
      {...paging}
    />
  );
}
