import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MemeGrid } from '@/src/components/meme-grid/meme-grid.component';
import { ListState, SectionTitle } from '@/src/components/ui';
import { useMemeList } from '@/src/hooks/use-memes';
import { useRecentSearches } from '@/src/hooks/use-recent-searches';
import type { Meme, MemeFilter } from '@/src/types/meme.type';

import { SearchMessage } from './search-message.component';
import { SearchShortcuts } from './search-shortcuts.component';
import { SnippetStrip } from './snippet-strip.component';
import type { SearchField } from './use-search-field';

const RECENTLY_SENT_FILTER: MemeFilter = { type: 'recentlySent' };
const RECENTLY_SENT_COUNT = 3;

function renderStrip(meme: Meme): ReactElement {
  return <SnippetStrip meme={meme} />;
}

/** What the page shows while the field is empty. */
export function SearchHome({ field }: { field: SearchField }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useMemeList(RECENTLY_SENT_FILTER);
  const memes = list.data?.slice(0, RECENTLY_SENT_COUNT) ?? [];
  const hasSearches = useRecentSearches().length > 0;

  function openMeme(meme: Meme): void {
    Keyboard.dismiss();
    navigation.navigate('MemeDetail', {
      memeId: meme.id,
      list: {
        source: RECENTLY_SENT_FILTER,
        loadedIds: memes.map(({ id }) => id),
        totalCount: null,
      },
    });
  }

  if (list.isError) {
    return <ListState status="error" error={list.error} onRetry={() => void list.refetch()} />;
  }
  if (list.isPending) {
    return <ListState status="loading" />;
  }

  const introduction = hasSearches ? null : (
    <SearchMessage
      icon="image-search-outline"
      title={t('search.firstUse.title')}
      message={t('search.firstUse.message')}
    />
  );
  return (
    <MemeGrid
      memes={memes}
      onOpen={openMeme}
      renderStrip={renderStrip}
      header={memes.length > 0 ? <SectionTitle title={t('search.recentlySent')} /> : introduction}
      footer={<SearchShortcuts field={field} />}
    />
  );
}
