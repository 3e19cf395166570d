import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CreditsSection } from '@/src/components/settings/credits-section.component';
import { PrivacySection } from '@/src/components/settings/privacy-section.component';
import { SettingsScreen } from '@/src/components/settings/settings-screen.component';
import { SettingsRow, SettingsSection, Text } from '@/src/components/ui';
import { useOpenUrl } from '@/src/hooks/use-open-url';
import { useServices } from '@/src/providers/services.provider';

export function AboutPage(): ReactElement {
  const { t } = useTranslation();
  const { appVersion, privacyUrl, termsUrl } = useServices().platform.configuration;
  const openUrl = useOpenUrl();

  return (
    <SettingsScreen title={t('settings.sections.about')}>
      <View className="items-center px-4 pt-7">
        <View aria-hidden>
          <Image
            alt=""
            source={require('@/src/assets/images/app-icon.png')}
            style={{ width: 84, height: 84, borderRadius: 19 }}
          />
        </View>
        <Text variant="title" className="mt-3">
          {t('common.appName')}
        </Text>
        <Text variant="secondary" color="muted">
          {t('settings.about.version', { version: appVersion })}
        </Text>
      </View>
      <PrivacySection />
      <SettingsSection>
        <SettingsRow
          icon="shield-account-outline"
          title={t('settings.about.privacyPolicy')}
          onPress={() => openUrl(privacyUrl)}
        />
        <SettingsRow
          icon="file-document-outline"
          title={t('settings.about.terms')}
          onPress={() => openUrl(termsUrl)}
        />
      </SettingsSection>
      <CreditsSection />
    </SettingsScreen>
  );
}
