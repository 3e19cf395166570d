import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button, FadeIn, IconBadge, Text } from '@/src/components/ui';
import { useExpiryText } from '@/src/hooks/use-entitlement';
import { useServices } from '@/src/providers/services.provider';

export function PurchaseSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices().platform;
  const expiryText = useExpiryText();
  const title = t('premium.paywall.successTitle');

  useEffect(() => {
    system.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [system, title]);

  return (
    <>
      <View className="grow justify-center pb-5">
        <FadeIn>
          <View className="items-center">
            <IconBadge icon="check-bold" size="medium" />
            <Text role="heading" variant="title" className="mt-3 text-center">
              {title}
            </Text>
            <Text variant="secondary" color="muted" className="text-center">
              {expiryText}
            </Text>
          </View>
        </FadeIn>
      </View>
      <Button label={t('premium.paywall.continue')} onPress={onContinue} className="mb-7" />
    </>
  );
}
