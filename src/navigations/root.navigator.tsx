import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from './navigation.type';
import { TabNavigator } from './tab.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens are pushed only: a modal presentation would cover sheets, dialogs and toasts. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
