import type { ReactElement } from 'react';

import { Icon, type IconName, Pressable, Text } from '@/src/components/ui';

/** Two labels and a title share 320 points. A long press shows the large content viewer. */
const MAX_FONT_SCALE = 1.1;

interface HeaderActionProps {
  /** Shown as text, unless there is an `icon`. */
  label: string;
  icon?: IconName;
  onPress: () => void;
  /** VoiceOver offers it as a custom action named `label`. */
  longPress?: { label: string; onLongPress: () => void };
  isDisabled?: boolean;
}

export function HeaderAction({
  label,
  icon,
  onPress,
  longPress,
  isDisabled,
}: HeaderActionProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      accessibilityShowsLargeContentViewer={!longPress}
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={longPress?.onLongPress}
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress?.onLongPress}
      className={`items-center justify-center ${icon ? 'px-2' : 'px-3'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon ? (
        <Icon name={icon} size={28} color="on-header" />
      ) : (
        <Text variant="label" color="on-header" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
