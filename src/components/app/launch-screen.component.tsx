import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Continues the native launch screen until the database is open. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-header"
    >
      <Image
        accessibilityLabel=""
        source={require('@/src/assets/images/app-mark.png')}
        style={{ width: 120, height: 120 }}
      />
    </View>
  );
}
