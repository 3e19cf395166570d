import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '@/src/theme';

import { Text, type TextProps } from './text.component';

interface TitleBarProps extends Pick<TextProps, 'variant' | 'color'> {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** Keeps the title centred by giving both sides the width of the wider one. */
export function TitleBar({ title, variant, color, left, right }: TitleBarProps): ReactElement {
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);
  const sideStyle = { minWidth: Math.max(leftWidth, rightWidth) };

  return (
    <View className="min-h-11 flex-row items-center gap-1">
      <View className="items-start" style={sideStyle}>
        <View className="flex-row" onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}>
          {left}
        </View>
      </View>
      <Text
        role="heading"
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.6}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="items-end" style={sideStyle}>
        <View
          className="flex-row"
          onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
        >
          {right}
        </View>
      </View>
    </View>
  );
}
