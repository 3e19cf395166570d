import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type RefObject, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

import { useRecentSearchActions } from '@/src/hooks/use-recent-searches';
import type { TabParamList } from '@/src/navigations/navigation.type';

export interface SearchField {
  query: string;
  /** False once the query is submitted, or chosen from a list. */
  isTyping: boolean;
  /** Sets the query and gives the field the keyboard. */
  editQuery: (query: string) => void;
  /** Sets the query and dismisses the keyboard. */
  chooseQuery: (query: string) => void;
  /** Like `chooseQuery`, and also records a recent search. */
  submitQuery: (query: string) => void;
}

/** Focuses the field when the tab is opened, but not on the way back from a meme. */
function useFocusOnTabPress(inputRef: RefObject<TextInput | null>): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [pressCount, setPressCount] = useState(0);

  useEffect(
    () => navigation.addListener('tabPress', () => setPressCount(count => count + 1)),
    [navigation],
  );
  // A hidden field cannot take the focus, so this waits for the render that shows the tab.
  useEffect(() => inputRef.current?.focus(), [inputRef, pressCount]);
}

export function useSearchField(inputRef: RefObject<TextInput | null>): SearchField {
  const [state, setState] = useState({ query: '', isTyping: true });
  const { addRecentSearch } = useRecentSearchActions();
  useFocusOnTabPress(inputRef);

  function chooseQuery(query: string): void {
    setState({ query, isTyping: false });
    inputRef.current?.blur();
  }

  return {
    ...state,
    editQuery(query) {
      setState({ query, isTyping: true });
      inputRef.current?.focus();
    },
    chooseQuery,
    submitQuery(query) {
      chooseQuery(query);
      addRecentSearch(query);
    },
  };
}
