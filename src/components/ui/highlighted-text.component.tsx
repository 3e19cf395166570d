import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { TextRange } from '@/src/types/search.type';

import { Text, type TextProps } from './text.component';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In ascending order, without overlaps. */
  ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactElement {
  const parts: ReactNode[] = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <NativeText key={start} className="font-bold">
      {text.slice(start, end)}
    </NativeText>,
  ]);

  return (
    <Text {...props}>
      {parts}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
