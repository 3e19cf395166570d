import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/src/theme';
import type { TextRange } from '@/src/types/search.type';

import { HighlightedText } from './highlighted-text.component';
import { Icon, type IconName } from './icon.component';
import { Pressable, type PressableProps } from './pressable.component';
import { Text } from './text.component';

interface ListRowProps extends Partial<Omit<PressableProps, 'children' | 'className'>> {
  title: string;
  /** Parts of `title` to show in bold. */
  ranges?: readonly TextRange[];
  titleColor?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Muted text at the end, such as a count. */
  value?: string;
  /** A separate control after the pressable part. */
  trailing?: ReactNode;
}

/** A full-width row with a separator, for suggestions, tags and recent searches. */
export function ListRow({
  title,
  ranges = [],
  titleColor,
  icon,
  iconColor = 'accent',
  value,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  return (
    <View className="flex-row items-center border-b border-border bg-surface">
      <Pressable
        aria-label={value ? `${title}, ${value}` : title}
        feedback="highlight"
        className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-2"
        {...props}
      >
        {icon && <Icon name={icon} size={20} color={iconColor} />}
        <HighlightedText
          text={title}
          ranges={ranges}
          color={titleColor}
          numberOfLines={1}
          className="flex-1"
        />
        {value ? (
          <Text variant="secondary" color="muted">
            {value}
          </Text>
        ) : null}
      </Pressable>
      {trailing}
    </View>
  );
}
