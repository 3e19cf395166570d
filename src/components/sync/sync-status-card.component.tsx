import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, ProgressBar, Text, useAnnouncement } from '@/src/components/ui';
import type { SyncProgress } from '@/src/types/sync.type';

import type { SyncDescription } from './describe-sync-status';

interface SyncStatusCardProps {
  description: SyncDescription;
  progress: SyncProgress | null;
}

/** `children` are the actions that the status allows. */
export function SyncStatusCard({
  description: { icon, title, message, hint, hasError },
  progress,
  children,
}: PropsWithChildren<SyncStatusCardProps>): ReactElement {
  useAnnouncement(title);

  return (
    <View className="mx-3 mt-4 gap-5 rounded-card bg-surface px-4 pb-4 pt-7">
      <View className="items-center gap-1.5 px-1">
        <IconBadge icon={icon} size="large" isDanger={hasError} />
        <Text role="heading" variant="title" className="mt-2.5 text-center">
          {title}
        </Text>
        <Text variant="secondary" color="muted" className="max-w-[300px] text-center">
          {message}
        </Text>
      </View>
      {hint ? (
        <View className="rounded-control bg-background px-3.5 py-3">
          <Text variant="secondary" className="text-center">
            {hint}
          </Text>
        </View>
      ) : null}
      {progress?.direction === 'upload' && (
        <ProgressBar
          aria-label={message}
          fraction={progress.completedCount / progress.totalCount}
        />
      )}
      <View className="gap-2">{children}</View>
    </View>
  );
}
