import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FadeIn, Icon, type IconName, Text } from '@/src/components/ui';
import type { ErrorCode } from '@/src/libs/app-error';

interface RefreshNoticeProps {
  errorCode: ErrorCode;
  isRetrying: boolean;
  onRetry: () => void;
}

export function getFailureIcon(errorCode: ErrorCode): IconName {
  return errorCode === 'catalogUnreachable' ? 'wifi-off' : 'alert-circle-outline';
}

/** Says why the grid below it shows the cache. */
export function RefreshNotice({
  errorCode,
  isRetrying,
  onRetry,
}: RefreshNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FadeIn>
      <View role="status" className="flex-row items-center gap-3 bg-tint px-4 py-1.5">
        <Icon name={getFailureIcon(errorCode)} size={22} color="accent" />
        <View className="flex-1">
          <Text variant="chip" maxFontSizeMultiplier={1.5}>
            {t('browse.refreshFailed')}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {t(`errors.${errorCode}`)}
          </Text>
        </View>
        <Button
          variant="plain"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      </View>
    </FadeIn>
  );
}
