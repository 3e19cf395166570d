import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, useThemeColors } from '@/src/theme';

import { FontScaleLimit } from './font-scale-limit';

const VARIANT_CLASSES = {
  display: 'text-[28px] leading-[34px] font-bold',
  title: 'text-[21px] leading-[28px] font-bold',
  headline: 'text-[17px] leading-[23px] font-bold',
  body: 'text-[16px] leading-[22px] font-normal',
  label: 'text-[16px] leading-[22px] font-semibold',
  secondary: 'text-[15px] leading-[21px] font-normal',
  chip: 'text-[14px] leading-[20px] font-semibold',
  caption: 'text-[13px] leading-[18px] font-normal',
  small: 'text-[11px] leading-[14px] font-semibold',
};

const getTextClasses = tva({ variants: { variant: VARIANT_CLASSES } });

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Sets the colour. A `text-<token>` class has no effect. */
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();

  return (
    <NativeText
      maxFontSizeMultiplier={use(FontScaleLimit)}
      lineBreakStrategyIOS="standard"
      className={getTextClasses({ variant, class: className })}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
