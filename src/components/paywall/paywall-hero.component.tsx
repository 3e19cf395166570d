import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FannedCards, Text } from '@/src/components/ui';

/** Below this window height, the illustration would push Subscribe off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 740;

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <View className="items-center bg-header px-5 pb-5">
      {/* Continues the header's colour when the page is pulled down. */}
      <View className="absolute inset-x-0 bottom-full bg-header" style={{ height }} />
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <FannedCards
          left={require('@/src/assets/images/sample-penguin.webp')}
          center={require('@/src/assets/images/sample-party.webp')}
          right={require('@/src/assets/images/sample-beaver.webp')}
        />
      )}
      <Text role="heading" variant="display" color="on-header" className="mt-1 text-center">
        {t('premium.name')}
      </Text>
      <Text color="on-header" className="mt-1 text-center">
        {t('premium.paywall.tagline')}
      </Text>
    </View>
  );
}
