import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { SearchHeader } from '@/src/components/headers/search-header.component';
import { SelectionHeader } from '@/src/components/meme-grid/selection-header.component';
import { SelectionToolbar } from '@/src/components/meme-grid/selection-toolbar.component';
import { useMemeSelection } from '@/src/components/meme-grid/use-meme-selection';
import { SearchError } from '@/src/components/search/search-error.component';
import { SearchHome } from '@/src/components/search/search-home.component';
import { SearchResults } from '@/src/components/search/search-results.component';
import { useSearchField } from '@/src/components/search/use-search-field';
import { getPagingProps } from '@/src/hooks/get-paging-props';
import { useSearch } from '@/src/hooks/use-search';
import { useServices } from '@/src/providers/services.provider';

export function SearchPage(): ReactElement {
  const { searchService } = useServices();
  const inputRef = useRef<TextInput>(null);
  const field = useSearchField(inputRef);
  const search = useSearch(field.query, field.isTyping);
  const selection = useMemeSelection();
  // Scrolling dismisses the keyboard. Focusing the field again starts a new list, at the top.
  const [focusCount, setFocusCount] = useState(0);
  const matchedQuery = search.data?.matchedQuery ?? '';

  function chooseQuery(query: string): void {
    selection.deselectAll();
    field.chooseQuery(query);
  }

  function renderContent(): ReactElement {
    if (search.isError) {
      return <SearchError error={search.error} onRetry={() => void search.refetch()} />;
    }
    if (!search.data || matchedQuery === '') {
      return <SearchHome field={field} />;
    }
    return (
      <SearchResults
        key={focusCount}
        response={search.data}
        field={{ ...field, chooseQuery }}
        selection={selection}
        {...getPagingProps(search)}
      />
    );
  }

  return (
    <View className="flex-1 bg-surface">
      {selection.isSelecting ? (
        <SelectionHeader
          key={matchedQuery}
          listAllIds={() => searchService.listResultIds(matchedQuery)}
        />
      ) : (
        <SearchHeader
          field={field}
          inputRef={inputRef}
          onFocus={() => setFocusCount(count => count + 1)}
        />
      )}
      <View className="flex-1">{renderContent()}</View>
      {selection.isSelecting && <SelectionToolbar />}
    </View>
  );
}
