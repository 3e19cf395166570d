import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FadeIn, Icon, Text, useAnnouncement } from '@/src/components/ui';
import type { StoreNotice } from '@/src/hooks/use-paywall';

const ICONS = {
  pending: 'clock-outline',
  info: 'information-outline',
  error: 'alert-circle-outline',
} as const;

export function StoreNoticeCard({ kind, message }: StoreNotice): ReactElement {
  const isError = kind === 'error';

  useAnnouncement(message);

  return (
    <FadeIn>
      <View
        accessible
        role="alert"
        className={`mb-3 flex-row items-center gap-2.5 rounded-control px-3.5 py-2.5 ${isError ? 'bg-danger-tint' : 'bg-background'}`}
      >
        <Icon name={ICONS[kind]} size={20} color={isError ? 'danger' : 'accent'} />
        <Text variant="caption" className="flex-1 font-medium">
          {message}
        </Text>
      </View>
    </FadeIn>
  );
}
