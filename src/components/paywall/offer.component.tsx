import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui';
import { useProduct, useStoreActions } from '@/src/hooks/use-paywall';

import { LegalFooter } from './legal-footer.component';
import { PriceCard } from './price-card.component';
import { StoreNoticeCard } from './store-notice.component';

const SECONDARY_ACTIONS = ['restore', 'redeem'] as const;

export function Offer(): ReactElement {
  const { t } = useTranslation();
  const product = useProduct();
  const { runningAction, notice, runAction } = useStoreActions();
  const isPurchasing = runningAction === 'purchase';

  return (
    <View>
      {notice && <StoreNoticeCard {...notice} />}
      <PriceCard product={product.data} error={product.error} />
      {product.isError ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={product.refetch}
          className="mt-3"
        />
      ) : (
        <Button
          label={t(isPurchasing ? 'premium.paywall.purchasing' : 'premium.paywall.subscribe')}
          isLoading={isPurchasing}
          isDisabled={product.isPending || (runningAction !== null && !isPurchasing)}
          onPress={() => runAction('purchase')}
          className="mt-3"
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-8">
        {SECONDARY_ACTIONS.map(action => (
          <Button
            key={action}
            label={t(`premium.paywall.${action}`)}
            variant="plain"
            isLoading={runningAction === action}
            isDisabled={runningAction !== null && runningAction !== action}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
      <LegalFooter />
    </View>
  );
}
