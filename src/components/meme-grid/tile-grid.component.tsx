import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Spinner } from '@/src/components/ui';
import type { PagingProps } from '@/src/hooks/get-paging-props';

import { createVisibilityStore, VisibilityContext } from './visibility';

const COLUMN_COUNT = 3;
const HORIZONTAL_PADDING = 6;
const CONTENT_STYLE = { paddingHorizontal: HORIZONTAL_PADDING, paddingBottom: 8 };
const FULL_WIDTH_STYLE = { marginHorizontal: -HORIZONTAL_PADDING };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10, minimumViewTime: 100 };
// FlashList otherwise anchors the visible tile, and a new first tile lands above the viewport.
const NO_ANCHORING = { disabled: true };

export interface GridSlots extends PagingProps {
  /** Full width. It scrolls with the tiles. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown below the header when there are no items. Usually a `ListState`. */
  empty?: ReactElement | null;
}

interface TileGridProps<Item> extends GridSlots {
  items: readonly Item[];
  /** Keep it stable with `useCallback`. It gives `item.id` to the tile as `itemKey`. */
  renderTile: (item: Item) => ReactElement;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/** A virtualised 3-column grid. It scrolls to the top when its tab is pressed again. */
export function TileGrid<Item extends { id: string }>({
  items,
  renderTile,
  header,
  footer,
  empty,
  onEndReached,
  isLoadingMore = false,
}: TileGridProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [visibility] = useState(createVisibilityStore);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  useEffect(() => {
    visibility.setState({ canAnimate: isFocused && !isMotionReduced });
  }, [visibility, isFocused, isMotionReduced]);

  // FlashList reports changes by index, so it misses another item that moves to a visible index.
  useEffect(() => listRef.current?.recomputeViewableItems(), [items]);

  const renderItem = useCallback(({ item }: { item: Item }) => renderTile(item), [renderTile]);
  const storeVisibleKeys = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
      visibility.setState({ visibleKeys: new Set(viewableItems.map(token => token.key)) }),
    [visibility],
  );

  if (items.length === 0 && empty) {
    return (
      <View className="flex-1">
        {header}
        {empty}
      </View>
    );
  }

  return (
    <VisibilityContext value={visibility}>
      <FlashList
        ref={listRef}
        data={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={NO_ANCHORING}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={storeVisibleKeys}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListHeaderComponentStyle={FULL_WIDTH_STYLE}
        ListFooterComponent={
          isLoadingMore ? (
            <View className="py-4">
              <Spinner />
            </View>
          ) : (
            footer
          )
        }
        ListFooterComponentStyle={FULL_WIDTH_STYLE}
      />
    </VisibilityContext>
  );
}
