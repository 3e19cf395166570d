import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/src/components/headers/header.component';

const BOTTOM_PADDING = 24;

interface SettingsScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** A header above a scrolling column of `SettingsSection`s. */
export function SettingsScreen({
  title,
  isTab = false,
  children,
}: PropsWithChildren<SettingsScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <Header title={title} hasBackButton={!isTab} />
      <ScrollView
        contentContainerStyle={{ paddingBottom: BOTTOM_PADDING + (isTab ? 0 : insets.bottom) }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
