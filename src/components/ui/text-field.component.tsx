import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors } from '@/src/theme';

import { FontScaleLimit } from './font-scale-limit';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { useAnnouncement } from './use-announcement';

// `maxLength` is absent because it breaks Chinese and Japanese composition.
interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame, for fields that draw their own. */
export function Input({ className = '', style, ...props }: InputProps): ReactElement {
  const colors = useThemeColors();

  return (
    <TextInput
      maxFontSizeMultiplier={use(FontScaleLimit)}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[{ color: colors.foreground }, style]}
      className={`min-h-11 min-w-0 text-[16px] font-normal outline-none ${className}`}
      {...props}
    />
  );
}

interface TextFieldProps extends InputProps {
  icon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  trailing?: ReactNode;
  errorMessage?: string | null;
  /** `header` has no outline, for use on the teal header. */
  variant?: 'outlined' | 'header';
}

export function TextField({
  icon,
  trailing,
  errorMessage,
  variant = 'outlined',
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const idleBorder = isFocused ? 'border-focus' : 'border-track';
  const frameClasses =
    variant === 'outlined'
      ? `min-h-[50px] border ${errorMessage ? 'border-danger' : idleBorder}`
      : '';

  return (
    <View className={className}>
      <View
        className={`flex-row items-center gap-2 rounded-control bg-surface pl-3 ${trailing ? '' : 'pr-3'} ${frameClasses}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Input
          className={props.multiline ? 'max-h-48 min-h-28 flex-1 py-3' : 'flex-1'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger" className="px-1 pt-1.5">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}
