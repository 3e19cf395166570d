import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from './icon-badge.component';
import { Icon, type IconName } from './icon.component';
import { Pressable } from './pressable.component';
import { Spinner } from './spinner.component';
import { Switch, type SwitchProps } from './switch.component';
import { Text } from './text.component';

const CONTENT_CLASSES = 'min-h-[54px] flex-1 flex-row items-center gap-3 px-3.5 py-2';

interface SettingsRowProps {
  title: string;
  icon?: IconName;
  subtitle?: string;
  /** Draws the subtitle in the danger colour. */
  hasError?: boolean;
  value?: string;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no switch, check mark or spinner. */
  hasChevron?: boolean;
  /** A switch labelled with `title`. It can be combined with `onPress`. */
  toggle?: Omit<SwitchProps, 'aria-label'>;
  /** Makes the row a radio button with a check mark. */
  isChecked?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** `children`, such as a progress bar, go below the row. */
export function SettingsRow({
  title,
  icon,
  subtitle,
  hasError,
  value,
  onPress,
  toggle,
  isChecked,
  isLoading,
  isDisabled,
  hasChevron = Boolean(onPress) && !toggle && !isLoading && isChecked === undefined,
  children,
}: PropsWithChildren<SettingsRowProps>): ReactElement {
  const content = (
    <>
      {icon && <IconBadge icon={icon} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={hasError ? 'danger' : 'muted'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {isLoading && <Spinner />}
      {isChecked && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </>
  );

  return (
    <View className="border-t border-border">
      <View className={`flex-row items-center ${toggle ? 'pr-3.5' : ''}`}>
        {onPress ? (
          <Pressable
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
            aria-checked={isChecked}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            feedback={toggle ? 'opacity' : 'highlight'}
            onPress={() => onPress()}
            className={`${CONTENT_CLASSES} ${isDisabled ? 'opacity-40' : ''}`}
          >
            {content}
          </Pressable>
        ) : (
          <View accessible className={CONTENT_CLASSES}>
            {content}
          </View>
        )}
        {toggle && <Switch aria-label={title} {...toggle} />}
      </View>
      {children ? <View className="px-3.5 pb-3">{children}</View> : null}
    </View>
  );
}
