import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable, Text } from '@/src/components/ui';
import { useOpenUrl } from '@/src/hooks/use-open-url';
import { useServices } from '@/src/providers/services.provider';

export function LegalFooter(): ReactElement {
  const { t } = useTranslation();
  const { privacyUrl, termsUrl } = useServices().platform.configuration;
  const openUrl = useOpenUrl();
  const links = [
    { label: t('settings.about.terms'), url: termsUrl },
    { label: t('premium.paywall.privacy'), url: privacyUrl },
  ];

  return (
    <View>
      <Text variant="caption" color="muted" className="text-center text-[12px]">
        {t('premium.paywall.renewal')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {links.map(({ label, url }) => (
          <Pressable
            key={label}
            role="link"
            aria-label={label}
            onPress={() => openUrl(url)}
            className="items-center pt-1"
          >
            <Text variant="caption" color="muted" className="text-[12px] underline">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
