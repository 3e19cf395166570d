import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon.component';

const SIZES = {
  small: { classes: 'h-8 w-8 rounded-lg', iconSize: 19 },
  medium: { classes: 'h-16 w-16 rounded-full', iconSize: 32 },
  large: { classes: 'h-[92px] w-[92px] rounded-full', iconSize: 44 },
};

interface IconBadgeProps {
  icon: IconName;
  /** `small` is for rows, `medium` for sheets and dialogs, and `large` for whole screens. */
  size?: keyof typeof SIZES;
  isDanger?: boolean;
}

export function IconBadge({ icon, size = 'small', isDanger }: IconBadgeProps): ReactElement {
  const { classes, iconSize } = SIZES[size];

  return (
    <View
      className={`items-center justify-center ${classes} ${isDanger ? 'bg-danger-tint' : 'bg-tint'}`}
    >
      <Icon name={icon} size={iconSize} color={isDanger ? 'danger' : 'accent'} />
    </View>
  );
}
