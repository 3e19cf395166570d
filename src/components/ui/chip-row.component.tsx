import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useRef,
} from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const RevealChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** A horizontally scrolling group of filter chips. It centres the chip that becomes selected. */
export function ChipRow({
  'aria-label': ariaLabel,
  children,
}: PropsWithChildren<{ 'aria-label': string }>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();

  const revealChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollRef.current?.scrollTo({
        x: Math.max(0, x + (width - windowWidth) / 2),
        animated: !isMotionReduced,
      }),
    [windowWidth, isMotionReduced],
  );

  return (
    <View role="radiogroup" aria-label={ariaLabel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-3 pb-[3px] pt-[5px]"
      >
        <RevealChipContext value={revealChip}>{children}</RevealChipContext>
      </ScrollView>
    </View>
  );
}
