import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE, FontScaleLimit } from './font-scale-limit';
import { Text, type TextProps } from './text.component';

interface TitleBarProps extends Pick<TextProps, 'variant' | 'color'> {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** Shrinks before the title does, so a long title moves off centre before it is cut. */
function Spacer({ width }: { width: number }): ReactElement {
  return <View style={{ width: Math.max(0, width), flexShrink: 10_000 }} />;
}

/** Keeps the title centred by padding the narrower side to the width of the wider one. */
export function TitleBar({ title, variant, color, left, right }: TitleBarProps): ReactElement {
  const [leftWidth, setLeftWidth] = useState(0);
  const [rightWidth, setRightWidth] = useState(0);

  return (
    <FontScaleLimit value={BAR_MAX_FONT_SCALE}>
      <View className="min-h-11 flex-row items-center">
        <View className="flex-row" onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}>
          {left}
        </View>
        <Spacer width={rightWidth - leftWidth} />
        <Text
          role="heading"
          variant={variant}
          color={color}
          numberOfLines={1}
          className="shrink grow px-1 text-center"
        >
          {title}
        </Text>
        <Spacer width={leftWidth - rightWidth} />
        <View
          className="flex-row"
          onLayout={event => setRightWidth(event.nativeEvent.layout.width)}
        >
          {right}
        </View>
      </View>
    </FontScaleLimit>
  );
}
