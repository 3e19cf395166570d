import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken } from '@/src/theme';

import { Icon, type IconName } from './icon.component';
import { Pressable } from './pressable.component';
import { Text } from './text.component';

interface BarItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorToken;
  role?: 'button' | 'tab';
  testID?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** An icon above a label, for the tab bar and toolbars. */
export function BarItem({
  label,
  icon,
  onPress,
  color = 'accent',
  role,
  testID,
  isSelected,
  isDisabled,
}: BarItemProps): ReactElement {
  return (
    <Pressable
      role={role}
      testID={testID}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-0.5 pt-1.5 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-[30px] w-[58px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : ''}`}
      >
        <Icon name={icon} size={23} color={isSelected ? 'on-primary' : color} />
      </View>
      <Text variant="small" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
