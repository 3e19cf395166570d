import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable.component';
import { Text } from './text.component';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 px-4">
      <Text role="heading" variant="chip" color="muted" className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          aria-label={action['aria-label'] ?? action.label}
          onPress={() => action.onPress()}
          className="items-end justify-center"
        >
          <Text variant="secondary" color="accent" className="font-semibold">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
