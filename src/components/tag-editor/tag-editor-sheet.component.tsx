import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/src/components/ui';
import { closeTagEditor, useTagEditorStore } from '@/src/store/tag-editor.store';

import { NextMemeBar } from './next-meme-bar.component';
import { TagEditor, type TagEditorHandle } from './tag-editor.component';

interface TagEditorSheetProps {
  memeIds: string[];
  isOpen: boolean;
  onClose: () => void;
  /** Adds a Next button, to tag the memes of a list one by one. */
  queue?: { hasNext: boolean; onNext: () => void };
}

/** Every way of leaving first adds a tag that was typed but not yet added. */
export function TagEditorSheet({
  memeIds,
  isOpen,
  onClose,
  queue,
}: TagEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const editorRef = useRef<TagEditorHandle>(null);
  const count = memeIds.length;

  async function submitAndContinue(onSubmitted: () => void): Promise<void> {
    if (await editorRef.current?.submitText()) {
      onSubmitted();
    }
  }

  const closeEditor = (): Promise<void> => submitAndContinue(onClose);

  return (
    <Sheet
      isOpen={isOpen}
      isScrollable={false}
      title={count === 1 ? t('tags.editor.title') : t('tags.editor.titleMany', { count })}
      onClose={closeEditor}
      right={<Button variant="plain" label={t('common.done')} onPress={closeEditor} />}
    >
      {queue && (
        <NextMemeBar
          memeId={memeIds[0]}
          hasNext={queue.hasNext}
          onNext={() => submitAndContinue(queue.onNext)}
        />
      )}
      <TagEditor ref={editorRef} memeIds={memeIds} />
    </Sheet>
  );
}

/** The editor that `openTagEditor` shows, from any screen. */
export function TagEditorHost(): ReactElement {
  const { memeIds, isOpen } = useTagEditorStore();

  return <TagEditorSheet memeIds={memeIds} isOpen={isOpen} onClose={closeTagEditor} />;
}
