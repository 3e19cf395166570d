import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Header } from '@/src/components/headers/header.component';
import { MemeActions } from '@/src/components/meme-detail/meme-actions.component';
import { MemeFacts } from '@/src/components/meme-detail/meme-facts.component';
import { MemePager } from '@/src/components/meme-detail/meme-pager.component';
import { MemeTags } from '@/src/components/meme-detail/meme-tags.component';
import { TextCard } from '@/src/components/meme-detail/text-card.component';
import { getMemeLabel } from '@/src/components/meme-grid/get-meme-label';
import { TagEditorSheet } from '@/src/components/tag-editor/tag-editor-sheet.component';
import { ListState, ZoomViewer } from '@/src/components/ui';
import { useMemePager } from '@/src/hooks/use-meme-pager';
import { useMeme } from '@/src/hooks/use-memes';
import type { RootScreenProps } from '@/src/navigations/navigation.type';
import { useServices } from '@/src/providers/services.provider';

export function MemeDetailPage({ route }: RootScreenProps<'MemeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { memeIds, index, totalCount, setIndex } = useMemePager(route.params);
  const { data: meme, error, refetch } = useMeme(memeIds[index]);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isEditingTags, setIsEditingTags] = useState(false);

  const label = meme ? getMemeLabel(meme, t) : t('library.tile.unnamed');
  const queue = { hasNext: index < memeIds.length - 1, onNext: () => setIndex(index + 1) };
  const editTags = (): void => setIsEditingTags(true);

  return (
    <View className="flex-1 bg-background">
      <Header hasBackButton title={t('detail.position', { position: index + 1, totalCount })} />
      <MemePager
        memeIds={memeIds}
        index={index}
        aria-label={label}
        onIndexChange={setIndex}
        onPress={() => setIsZoomed(true)}
      />
      {error && <ListState status="error" error={error} onRetry={refetch} />}
      {meme && (
        <>
          <ScrollView className="flex-1">
            <MemeTags tags={meme.tags} onEdit={editTags} />
            <TextCard meme={meme} />
            <MemeFacts meme={meme} />
          </ScrollView>
          <MemeActions meme={meme} onEditTags={editTags} />
          <ZoomViewer
            isOpen={isZoomed}
            uri={memeService.getImageUri(meme)}
            aria-label={label}
            onClose={() => setIsZoomed(false)}
          />
        </>
      )}
      <TagEditorSheet
        memeIds={[memeIds[index]]}
        isOpen={isEditingTags}
        onClose={() => setIsEditingTags(false)}
        queue={route.params.list?.source.type === 'untagged' ? queue : undefined}
      />
    </View>
  );
}
