import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BarItem, BottomBar } from '@/src/components/ui';
import { useSelectionStore } from '@/src/store/selection.store';

import type { TabParamList } from './navigation.type';

/** iOS has no trait for the `tab` role, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = {
  Library: {
    labelKey: 'common.tabs.library',
    icon: 'image-multiple-outline',
    selectedIcon: 'image-multiple',
  },
  Browse: { labelKey: 'common.tabs.browse', icon: 'compass-outline', selectedIcon: 'compass' },
  Search: { labelKey: 'common.tabs.search', icon: 'magnify', selectedIcon: 'magnify' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
} as const;

/** Hidden during multi-select, when the page shows its toolbar instead. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isSelecting = useSelectionStore(selection => selection.scope !== null);

  if (isSelecting) {
    return null;
  }

  return (
    <BottomBar role="tablist">
      {state.routes.map((route, index) => {
        const { labelKey, icon, selectedIcon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <BarItem
            key={route.key}
            role={TAB_ROLE}
            testID={`tab-${route.name}`}
            label={t(labelKey)}
            icon={isSelected ? selectedIcon : icon}
            color={isSelected ? 'accent' : 'muted'}
            isSelected={isSelected}
            onPress={handlePress}
          />
        );
      })}
    </BottomBar>
  );
}
