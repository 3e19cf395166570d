import type { TFunction } from 'i18next';

import type { IconName } from '@/src/components/ui';
import type { SyncProgress, SyncStatus } from '@/src/types/sync.type';

export interface SyncDescription {
  icon: IconName;
  title: string;
  message: string;
  /** What the user can do about it. */
  hint?: string;
  /** One line for the Settings row. The default is `message`. */
  summary?: string;
  hasError?: boolean;
}

function describeProgress(t: TFunction, progress: SyncProgress | null): string {
  if (!progress) {
    return t('sync.syncing.checking');
  }
  return progress.direction === 'upload'
    ? t('sync.syncing.uploading', progress)
    : t('sync.syncing.downloading', { count: progress.completedCount });
}

function describeIdleStatus(
  t: TFunction,
  { skippedCounts }: SyncStatus,
  lastSyncedText: string | null,
): SyncDescription {
  const skippedCount = Object.values(skippedCounts).reduce((sum, count) => sum + count, 0);
  if (lastSyncedText === null) {
    const title = t('sync.waiting.title');
    return { icon: 'cloud-outline', title, message: t('sync.waiting.message'), summary: title };
  }
  if (skippedCount > 0) {
    return {
      icon: 'cloud-alert-outline',
      title: t('sync.partial.title'),
      message: t('sync.partial.summary', { count: skippedCount }),
    };
  }
  return {
    icon: 'cloud-check-outline',
    title: t('sync.upToDate.title'),
    message: t('sync.upToDate.message'),
    summary: t('sync.upToDate.summary', { time: lastSyncedText }),
  };
}

export function describeSyncStatus(
  t: TFunction,
  status: SyncStatus,
  lastSyncedText: string | null,
): SyncDescription {
  const { activity } = status;
  switch (activity.phase) {
    case 'idle':
      return describeIdleStatus(t, status, lastSyncedText);
    case 'off':
      return {
        icon: 'cloud-off-outline',
        title: t('sync.off.title'),
        message: t('sync.off.message'),
        summary: t('sync.off.summary'),
      };
    case 'syncing':
      return {
        icon: 'cloud-sync-outline',
        title: t('sync.syncing.title'),
        message: describeProgress(t, activity.progress),
      };
    case 'signedOut':
      return {
        icon: 'cloud-off-outline',
        title: t('sync.signedOut.title'),
        message: t('errors.cloudSignedOut'),
        hint: t('sync.signedOut.hint'),
      };
    case 'paused':
      return {
        icon: 'cloud-question-outline',
        title: t(`sync.paused.${activity.reason}.title`),
        message:
          activity.reason === 'accountChanged'
            ? t('sync.paused.accountChanged.message')
            : t('errors.cloudDataDeleted'),
        summary: t('sync.paused.summary'),
      };
    case 'failed':
      return {
        icon: 'cloud-alert-outline',
        title: t('sync.failed.title'),
        message: t(`errors.${activity.errorCode}`),
        hasError: true,
      };
  }
}
