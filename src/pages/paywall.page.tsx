import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderAction } from '@/src/components/headers/header-action.component';
import { Header } from '@/src/components/headers/header.component';
import { BenefitList } from '@/src/components/paywall/benefit-list.component';
import { Offer } from '@/src/components/paywall/offer.component';
import { PaywallHero } from '@/src/components/paywall/paywall-hero.component';
import { PurchaseSuccess } from '@/src/components/paywall/purchase-success.component';
import { useEntitlement } from '@/src/hooks/use-entitlement';
import type { RootScreenProps } from '@/src/navigations/navigation.type';

/** The links' touch targets extend below their text, so part of the inset is already blank. */
const LINK_OVERHANG = 20;

export function PaywallPage({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { premiumActive } = useEntitlement();

  return (
    <View className="flex-1 bg-surface">
      <Header>
        <View className="items-start px-1">
          <HeaderAction label={t('common.close')} icon="close" onPress={navigation.goBack} />
        </View>
      </Header>
      <ScrollView contentContainerClassName="grow">
        <PaywallHero />
        <BenefitList />
        <View
          className="grow justify-end px-5"
          style={{ paddingBottom: Math.max(0, insets.bottom - LINK_OVERHANG) }}
        >
          {premiumActive ? <PurchaseSuccess onContinue={navigation.goBack} /> : <Offer />}
        </View>
      </ScrollView>
    </View>
  );
}
