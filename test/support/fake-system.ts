import { randomUUID } from 'node:crypto';

import type { Clock, HapticKind, KeyValueStore, SystemService } from '@/src/types/platform';

const INITIAL_TIME = Date.UTC(2026, 0, 15, 10);

/** Stands still until a test moves it. */
export interface FakeClock extends Clock {
  setTime(time: number): void;
  advanceTime(milliseconds: number): void;
}

export interface FakeSystemService extends SystemService {
  state: { isOnline: boolean; languageTags: string[]; openSettingsCount: number };
  loggedErrors: unknown[];
  openedUrls: string[];
  haptics: HapticKind[];
}

export function createFakeClock(): FakeClock {
  let currentTime = INITIAL_TIME;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
  };
}

export function createFakeSystemService(): FakeSystemService {
  const system: FakeSystemService = {
    state: { isOnline: true, languageTags: ['en-US'], openSettingsCount: 0 },
    loggedErrors: [],
    openedUrls: [],
    haptics: [],
    createUuid: () => randomUUID(),
    getLanguageTags: () => system.state.languageTags,
    isOnline: async () => system.state.isOnline,
    async openSettings() {
      system.state.openSettingsCount += 1;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    playHaptic: kind => system.haptics.push(kind),
    logError: error => system.loggedErrors.push(error),
  };
  return system;
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
