import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/src/store/toast.store';

import { BAR_MAX_FONT_SCALE, FontScaleLimit } from './font-scale-limit';

/** A row at the bottom of a screen. It clears the home indicator, and toasts stay above it. */
export function BottomBar({ className = '', children, ...props }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const barId = useId();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const { setBarHeight, removeBar } = useToastStore.getState();
    setBarHeight(barId, height);
    return () => removeBar(barId);
  }, [barId, height, isFocused]);

  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <View className={`flex-row ${className}`} {...props}>
        <FontScaleLimit value={BAR_MAX_FONT_SCALE}>{children}</FontScaleLimit>
      </View>
    </View>
  );
}
