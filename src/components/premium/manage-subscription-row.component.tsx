import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { entitlementService } = useServices();
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: entitlementService.manageSubscription,
    onError: showErrorToast,
  });

  return (
    <SettingsRow
      icon="credit-card-outline"
      title={t('premium.manage')}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
