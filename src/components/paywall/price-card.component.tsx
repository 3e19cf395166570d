import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock, Text, useAnnouncement } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import type { Product } from '@/src/types/platform';

const CARD_CLASSES = 'min-h-[72px] items-center justify-center rounded-card px-4 py-2.5';

interface PriceCardProps {
  product: Product | undefined;
  error: Error | null;
}

export function PriceCard({ product, error }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  useAnnouncement(error && getErrorMessage(error));

  if (error) {
    return (
      <View accessible role="alert" className={`${CARD_CLASSES} bg-background`}>
        <Text variant="headline" className="text-center">
          {t('premium.paywall.unavailable')}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {getErrorMessage(error)}
        </Text>
      </View>
    );
  }

  if (!product) {
    return (
      <Skeleton className={`${CARD_CLASSES} gap-2 border-2 border-border`}>
        <SkeletonBlock className="h-5 w-36 rounded-full" />
        <SkeletonBlock className="h-3 w-28 rounded-full" />
      </Skeleton>
    );
  }

  const trial = product.isEligibleForTrial ? product.trialPeriod : null;
  return (
    <View accessible className={`${CARD_CLASSES} border-2 border-primary bg-tint`}>
      <Text variant="title" className="text-center">
        {t('premium.paywall.price', { price: product.displayPrice })}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {trial
          ? t(`premium.paywall.trial.${trial.unit}`, { unitCount: trial.count })
          : t('premium.paywall.noTrial')}
      </Text>
    </View>
  );
}
