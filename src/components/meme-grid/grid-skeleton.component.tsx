import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/src/components/ui';

const SKELETON_TILE_COUNT = 18;

export function GridSkeleton({ hasChips = false }: { hasChips?: boolean }): ReactElement {
  return (
    <Skeleton>
      {hasChips && (
        <View className="flex-row gap-2 px-3 py-2.5">
          {['w-16', 'w-24', 'w-28', 'w-20'].map(width => (
            <SkeletonBlock key={width} className={`h-[34px] rounded-full ${width}`} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap px-1.5">
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} className="w-[33.33%] p-0.5">
            <SkeletonBlock className="aspect-square rounded-tile" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
