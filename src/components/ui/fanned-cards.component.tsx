import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

type CardSource = ImageProps['source'];

interface FannedCardsProps {
  left: CardSource;
  center: CardSource;
  right: CardSource;
}

function createSideStyle(direction: -1 | 1): ViewStyle {
  return {
    transform: [
      { translateX: 62 * direction },
      { translateY: 12 },
      { rotate: `${10 * direction}deg` },
      { scale: 0.88 },
    ],
  };
}

function Card({ source, style }: { source: CardSource; style?: ViewStyle }): ReactElement {
  return (
    <View className="absolute rounded-card bg-white p-1 shadow-raised" style={style}>
      <Image
        accessibilityLabel=""
        source={source}
        style={{ width: 116, height: 116, borderRadius: 12 }}
      />
    </View>
  );
}

/** A decorative fan of three images. */
export function FannedCards({ left, center, right }: FannedCardsProps): ReactElement {
  return (
    <View aria-hidden className="h-36 w-64 items-center">
      <Card source={left} style={createSideStyle(-1)} />
      <Card source={right} style={createSideStyle(1)} />
      <Card source={center} />
    </View>
  );
}
