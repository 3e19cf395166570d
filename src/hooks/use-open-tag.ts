import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that goes back to the Library and shows the memes of a tag. */
export function useOpenTag(): (tagName: string) => void {
  const navigation = useNavigation();

  return useCallback(
    tagName =>
      navigation.navigate('Tabs', { screen: 'Library', params: { tagName } }, { pop: true }),
    [navigation],
  );
}
