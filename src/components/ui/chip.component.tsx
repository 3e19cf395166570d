import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormat } from '@/src/hooks/use-format';
import type { ColorToken } from '@/src/theme';

import { FadeIn } from './fade-in.component';
import { Icon } from './icon.component';
import { Pressable } from './pressable.component';
import { Text } from './text.component';

const VARIANTS = {
  filter: { classes: 'border-border bg-background', color: 'foreground' },
  selected: { classes: 'border-primary bg-primary', color: 'on-primary' },
  neutral: { classes: 'border-border bg-background', color: 'foreground' },
  tag: { classes: 'border-tint bg-tint', color: 'accent' },
  removable: { classes: 'border-tint bg-tint pr-2.5', color: 'accent' },
  add: { classes: 'border-dashed border-focus pl-2.5', color: 'accent' },
} satisfies Record<string, { classes: string; color: ColorToken }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `filter` is a radio button of a `ChipRow`. The others are buttons. */
  variant?: Exclude<keyof typeof VARIANTS, 'selected'>;
  isSelected?: boolean;
  count?: number;
  /** Defaults to the label and the count. A `removable` chip passes its own. */
  'aria-label'?: string;
}

/** A 34-point pill in a 44-point target, so wrapped rows need only `gap-x-2`. */
export function Chip({
  label,
  onPress,
  variant = 'tag',
  isSelected = false,
  count,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const { formatCount } = useFormat();
  const { classes, color } = VARIANTS[isSelected ? 'selected' : variant];
  const isFilter = variant === 'filter';

  return (
    <Pressable
      role={isFilter ? 'radio' : 'button'}
      aria-checked={isFilter ? isSelected : undefined}
      aria-label={ariaLabel ?? (count === undefined ? label : `${label}, ${formatCount(count)}`)}
      onPress={() => onPress()}
      className="max-w-full justify-center py-[5px]"
    >
      <FadeIn>
        <View
          className={`min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${classes}`}
        >
          {variant === 'add' && <Icon name="plus" size={16} color={color} />}
          <Text variant="chip" color={color} numberOfLines={1} className="shrink">
            {label}
          </Text>
          {count !== undefined && (
            <Text variant="caption" color={color === 'foreground' ? 'muted' : color}>
              {formatCount(count)}
            </Text>
          )}
          {variant === 'removable' && <Icon name="close" size={16} color={color} />}
        </View>
      </FadeIn>
    </Pressable>
  );
}

/** A horizontally scrolling group of filter chips. */
export function ChipRow({
  'aria-label': ariaLabel,
  children,
}: PropsWithChildren<{ 'aria-label': string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={ariaLabel}>
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-3 py-[5px]"
      >
        {children}
      </ScrollView>
    </View>
  );
}
