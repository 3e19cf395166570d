import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge, Text } from '@/src/components/ui';

const BENEFITS = [
  { name: 'album', icon: 'image-album' },
  { name: 'favorites', icon: 'star-outline' },
  { name: 'keep', icon: 'shield-check-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-3.5 px-6 pb-4 pt-5">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <IconBadge icon={icon} />
          <View className="flex-1">
            <Text variant="label">{t(`premium.paywall.benefits.${name}Title`)}</Text>
            <Text variant="caption" color="muted">
              {t(`premium.paywall.benefits.${name}Message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
