import type { ReactElement } from 'react';

import { Icon, type IconName, Pressable, Text } from '@/src/components/ui';
import { BAR_MAX_FONT_SCALE } from '@/src/theme';

interface HeaderActionProps {
  /** Shown as text, unless there is an `icon`. */
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function HeaderAction({
  label,
  icon,
  onPress,
  isDisabled,
}: HeaderActionProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${icon ? 'px-2' : 'px-3'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon ? (
        <Icon name={icon} size={28} color="on-header" />
      ) : (
        <Text variant="label" color="on-header" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
