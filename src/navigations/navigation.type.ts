import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CuratedItem } from '@/src/types/catalog.type';
import type { MemeFilter } from '@/src/types/meme.type';

export interface MemeDetailParams {
  memeId: string;
  /** The list to swipe through. Without it, the page shows one meme. */
  list?: {
    source: MemeFilter | { type: 'search'; query: string };
    /** The start of the list, including `memeId`. */
    loadedIds: string[];
    /** Null when the caller does not know the exact length of the list. */
    totalCount: number | null;
  };
}

export type TabParamList = {
  /** `tagName` selects that tag's filter. Use `useOpenTag`. */
  Library: { tagName?: string } | undefined;
  /** `tagName` is the selected filter. */
  Browse: { tagName?: string } | undefined;
  Search: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MemeDetail: MemeDetailParams;
  /** The item itself, because a refresh can drop it from the catalog while the page is open. */
  CuratedMeme: { item: CuratedItem };
  Tags: undefined;
  RecentlyDeleted: undefined;
  CloudSync: undefined;
  Language: undefined;
  About: undefined;
  Paywall: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
