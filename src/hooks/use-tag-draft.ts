import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TAGS_PER_MEME } from '@/src/libs/limits';
import { splitTagInput } from '@/src/libs/tag-name';
import { useServices } from '@/src/providers/services.provider';

import { useErrorMessage } from './use-error-message';

export interface TagDraft {
  text: string;
  errorMessage: string | null;
  isSaving: boolean;
  changeText: (text: string) => void;
  /** Clears the text and adds `names`. Resolves with false, and restores the text, on a refusal. */
  addTags: (names: string[]) => Promise<boolean>;
  /** Adds the tags in the text, if there are any. */
  submitText: () => Promise<boolean>;
  removeTag: (nameKey: string) => void;
}

/** The text is validated on submit only, so that an unfinished composition is never refused. */
export function useTagDraft(memeIds: string[]): TagDraft {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [activeSaveCount, setActiveSaveCount] = useState(0);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  function refuseText(message: string): false {
    setText(currentText => currentText || text);
    setErrorMessage(message);
    return false;
  }

  async function addTags(names: string[]): Promise<boolean> {
    changeText('');
    setActiveSaveCount(count => count + 1);
    try {
      const { refusedCount } = await tagService.addTags(memeIds, names);
      if (refusedCount === memeIds.length) {
        return refuseText(t('errors.tagLimitReached'));
      }
      if (refusedCount > 0) {
        const limit = MAX_TAGS_PER_MEME;
        setErrorMessage(t('tags.editor.someRefused', { count: refusedCount, limit }));
      }
      return refusedCount === 0;
    } catch (error) {
      return refuseText(getErrorMessage(error));
    } finally {
      setActiveSaveCount(count => count - 1);
    }
  }

  async function submitText(): Promise<boolean> {
    const names = splitTagInput(text);
    return names.length === 0 || addTags(names);
  }

  function removeTag(nameKey: string): void {
    setErrorMessage(null);
    tagService.removeTag(memeIds, nameKey).catch(error => setErrorMessage(getErrorMessage(error)));
  }

  return {
    text,
    errorMessage,
    isSaving: activeSaveCount > 0,
    changeText,
    addTags,
    submitText,
    removeTag,
  };
}
