import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn, HighlightedText, Icon, Pressable } from '@/src/components/ui';
import type { TextRange } from '@/src/types/search.type';

import { TileImage, type TileImageProps } from './tile-image.component';

interface TileProps extends TileImageProps {
  'aria-label': string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  /** A `TileStrip`. */
  strip?: ReactNode;
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <FadeIn key={String(isSelected)} style={StyleSheet.absoluteFill}>
      <View
        className={`flex-1 rounded-tile ${isSelected ? 'border-[3px] border-primary bg-header/25' : ''}`}
      />
      <View
        className={`absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-primary' : 'bg-black/30'}`}
      >
        {isSelected && <Icon name="check-bold" size={15} color="on-primary" />}
      </View>
    </FadeIn>
  );
}

/** A square image with its share of the grid's gap. It needs only a URI. */
export function Tile({
  'aria-label': ariaLabel,
  onPress,
  onLongPress,
  isSelected,
  strip,
  ...imageProps
}: TileProps): ReactElement {
  const isSelecting = isSelected !== undefined;

  return (
    <View className="p-0.5">
      <View className="rounded-tile bg-background">
        <Pressable
          testID="tile"
          role={isSelecting ? 'checkbox' : 'button'}
          aria-label={ariaLabel}
          aria-checked={isSelected}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={`aspect-square overflow-hidden ${strip ? 'rounded-t-tile' : 'rounded-tile'}`}
        >
          <TileImage {...imageProps} />
          {/* Separates a white caption from a white page. */}
          <View
            className={`absolute inset-0 border-[0.5px] border-black/10 ${strip ? 'rounded-t-tile' : 'rounded-tile'}`}
          />
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </Pressable>
        {strip}
      </View>
    </View>
  );
}

interface TileStripProps {
  caption: string;
  /** Parts of `caption` to show in bold. */
  ranges?: readonly TextRange[];
}

/** The row under a tile's image. `children` is one 44-point control. */
export function TileStrip({
  caption,
  ranges = [],
  children,
}: PropsWithChildren<TileStripProps>): ReactElement {
  return (
    <View className="min-h-9 flex-row items-center pl-2">
      <HighlightedText
        text={caption}
        ranges={ranges}
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      />
      <View className="-my-1 -ml-2 -mr-1 min-w-4">{children}</View>
    </View>
  );
}
