import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton, ListRow, Text } from '@/src/components/ui';
import { useRecentSearchActions } from '@/src/hooks/use-recent-searches';

import type { SearchField } from './use-search-field';

const REMOVE_THRESHOLD = 72;

interface RecentSearchRowProps {
  query: string;
  field: SearchField;
}

/** A swipe to the left removes it. VoiceOver offers the same as a custom action. */
export function RecentSearchRow({ query, field }: RecentSearchRowProps): ReactElement {
  const { t } = useTranslation();
  const { removeRecentSearch } = useRecentSearchActions();
  // The release that ends a swipe must not also count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const removeLabel = t('search.recent.remove');

  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => removeRecentSearch(query)}
      renderRightActions={() => (
        <View aria-hidden className="flex-1 items-end justify-center bg-danger px-4">
          <Text variant="label" color="on-danger">
            {removeLabel}
          </Text>
        </View>
      )}
    >
      <ListRow
        testID="recent-search"
        title={query}
        icon="history"
        iconColor="muted"
        disabled={isSwiping}
        onPress={() => field.submitQuery(query)}
        accessibilityActions={[{ name: 'remove', label: removeLabel }]}
        onAccessibilityAction={() => removeRecentSearch(query)}
        trailing={
          <IconButton
            icon="arrow-top-left"
            aria-label={t('search.recent.edit', { query })}
            color="muted"
            size={20}
            className="mr-1"
            isDisabled={isSwiping}
            onPress={() => field.editQuery(`${query} `)}
          />
        }
      />
    </Swipeable>
  );
}
