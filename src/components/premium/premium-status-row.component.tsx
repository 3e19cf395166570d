import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useEntitlement, useExpiryText } from '@/src/hooks/use-entitlement';

export function PremiumStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premiumActive, expiresAt } = useEntitlement();
  const expiryText = useExpiryText();

  if (premiumActive) {
    return <SettingsRow icon="crown" title={t('premium.status.on')} subtitle={expiryText} />;
  }
  return (
    <SettingsRow
      icon="crown-outline"
      title={t(expiresAt === null ? 'premium.status.free' : 'premium.status.expired')}
      subtitle={expiryText ?? t('premium.paywall.tagline')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
