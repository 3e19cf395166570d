import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Linking } from 'react-native';

import type { HapticKind, SystemService } from '@/src/types/platform';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** React Native forwards the console to the device's unified log. */
function logError(error: unknown): void {
  console.error(error);
}

export const systemService: SystemService = {
  createUuid: randomUUID,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch(logError);
  },
  logError,
};
