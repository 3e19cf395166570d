import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';
import type { EntitlementService } from '@/src/service/entitlement.service';
import type { Product } from '@/src/types/platform';

import { queryKeys } from './query-keys';
import { useErrorMessage } from './use-error-message';

type StoreAction = 'purchase' | 'restore' | 'redeem';
type NoticeCode = 'pending' | 'cancelled' | 'nothingToRestore';

export interface StoreNotice {
  kind: 'pending' | 'info' | 'error';
  message: string;
}

export interface StoreActions {
  runningAction: StoreAction | null;
  /** Why the last action did not turn premium on. */
  notice: StoreNotice | null;
  runAction(action: StoreAction): void;
}

/** The price and the trial eligibility can change, so each visit asks the store again. */
export function useProduct(): UseQueryResult<Product> {
  const { billingService } = useServices().platform;
  return useQuery({
    queryKey: queryKeys.product(),
    queryFn: () => billingService.getProduct(),
    gcTime: 0,
  });
}

async function runStoreAction(
  entitlementService: EntitlementService,
  action: StoreAction,
): Promise<NoticeCode | null> {
  switch (action) {
    case 'purchase': {
      const outcome = await entitlementService.purchasePremium();
      return outcome === 'purchased' ? null : outcome;
    }
    case 'restore':
      return (await entitlementService.restorePurchases()).premiumActive
        ? null
        : 'nothingToRestore';
    case 'redeem':
      await entitlementService.redeemCode();
      return null;
  }
}

export function useStoreActions(): StoreActions {
  const { t } = useTranslation();
  const { entitlementService } = useServices();
  const getErrorMessage = useErrorMessage();
  const { data, error, isPending, mutate, variables } = useMutation({
    mutationFn: (action: StoreAction) => runStoreAction(entitlementService, action),
  });

  function getNotice(): StoreNotice | null {
    if (error) {
      return { kind: 'error', message: getErrorMessage(error) };
    }
    if (!data) {
      return null;
    }
    const kind = data === 'pending' ? 'pending' : 'info';
    return { kind, message: t(`premium.paywall.notices.${data}`) };
  }

  return { runningAction: isPending ? variables : null, notice: getNotice(), runAction: mutate };
}
