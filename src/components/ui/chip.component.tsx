import { type ReactElement, use, useEffect, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { useFormat } from '@/src/hooks/use-format';
import type { ColorToken } from '@/src/theme';

import { RevealChipContext } from './chip-row.component';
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
  const revealChip = use(RevealChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSelected && layout) {
      revealChip?.(layout);
    }
  }, [isSelected, layout, revealChip]);

  return (
    <Pressable
      role={isFilter ? 'radio' : 'button'}
      aria-checked={isFilter ? isSelected : undefined}
      aria-label={ariaLabel ?? (count === undefined ? label : `${label}, ${formatCount(count)}`)}
      onPress={() => onPress()}
      onLayout={isFilter ? event => setLayout(event.nativeEvent.layout) : undefined}
      className={`justify-center py-[5px] ${isFilter ? 'max-w-64' : 'max-w-full'}`}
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
