import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './section-title.component';
import { Text } from './text.component';

interface SettingsSectionProps {
  title?: string;
  footnote?: string;
}

/** A card of `SettingsRow`s on a `bg-background` page. */
export function SettingsSection({
  title,
  footnote,
  children,
}: PropsWithChildren<SettingsSectionProps>): ReactElement {
  return (
    <View className={title ? 'pt-1' : 'pt-4'}>
      {title ? <SectionTitle title={title} /> : null}
      <View className="mx-3 overflow-hidden rounded-card bg-surface">
        {/* Each row has a top separator, and the negative margin clips the first one. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footnote ? (
        <Text variant="caption" color="muted" className="px-4 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
