import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BrowsePage } from '@/src/pages/browse.page';
import { LibraryPage } from '@/src/pages/library.page';
import { SearchPage } from '@/src/pages/search.page';
import { SettingsPage } from '@/src/pages/settings.page';

import type { TabParamList } from './navigation.type';
import { TabBar } from './tab-bar.component';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Browse" component={BrowsePage} />
      <Tab.Screen name="Search" component={SearchPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
