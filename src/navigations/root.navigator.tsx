import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutPage } from '@/src/pages/about.page';
import { CloudSyncPage } from '@/src/pages/cloud-sync.page';
import { CuratedMemePage } from '@/src/pages/curated-meme.page';
import { LanguagePage } from '@/src/pages/language.page';
import { MemeDetailPage } from '@/src/pages/meme-detail.page';
import { RecentlyDeletedPage } from '@/src/pages/recently-deleted.page';
import { TagsPage } from '@/src/pages/tags.page';
import { PaywallPage } from '@/src/pages/paywall.page';

import type { RootStackParamList } from './navigation.type';
import { TabNavigator } from './tab.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens are pushed only: a modal presentation would cover sheets, dialogs and toasts. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="MemeDetail"
        component={MemeDetailPage}
        // A swipe across the image pages through the list, so only the screen's edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="CuratedMeme" component={CuratedMemePage} />
      <Stack.Screen name="Tags" component={TagsPage} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedPage} />
      <Stack.Screen name="CloudSync" component={CloudSyncPage} />
      <Stack.Screen name="Language" component={LanguagePage} />
      <Stack.Screen name="About" component={AboutPage} />
      <Stack.Screen name="Paywall" component={PaywallPage} />
    </Stack.Navigator>
  );
}
