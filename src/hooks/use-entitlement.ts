import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';
import type { Entitlement } from '@/src/types/platform';

import { useFormat } from './use-format';
import { useServiceState } from './use-service-state';

export function useEntitlement(): Entitlement {
  return useServiceState('entitlementChanged', useServices().entitlementService.getEntitlement);
}

/** Returns the sentence that dates the end of the trial or subscription, if it has one. */
export function useExpiryText(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { premiumActive, expiresAt, inTrial } = useEntitlement();

  if (expiresAt === null) {
    return undefined;
  }
  const date = formatDate(expiresAt);
  if (!premiumActive) {
    return t('premium.status.endedOn', { date });
  }
  return t(inTrial ? 'premium.status.trialEnds' : 'premium.status.activeUntil', { date });
}
