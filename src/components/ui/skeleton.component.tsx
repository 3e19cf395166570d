import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_MILLISECONDS = 800;

/** Pulses its `SkeletonBlock`s together, and reads as one "Loading" element. */
export function Skeleton({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MILLISECONDS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size and the radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-border ${className}`} />;
}

export function RowsSkeleton({ rowCount = 8 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton className="gap-5 p-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-7 w-7 rounded-lg" />
          <SkeletonBlock className={`h-4 rounded-full ${index % 2 === 0 ? 'w-1/2' : 'w-1/3'}`} />
        </View>
      ))}
    </Skeleton>
  );
}
