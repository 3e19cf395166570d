import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Chip, TextField } from '@/src/components/ui';
import { getErrorCode } from '@/src/libs/app-error';

import type { InboxWriter } from './inbox-writer';
import type { StagedImages } from './stage-images';
import { ErrorText } from './status-views';
import type { GetText } from './strings';
import { ThumbnailStrip } from './thumbnail-strip';
import { includesTag, useTagDraft } from './use-tag-draft';

export interface SaveCounts {
  saved: number;
  duplicate: number;
  tags: number;
}

interface ShareFormProps {
  staged: StagedImages;
  inbox: InboxWriter;
  suggestedTags: string[];
  getText: GetText;
  onSaved(counts: SaveCounts): void;
}

export function ShareForm(props: ShareFormProps): ReactElement {
  const { staged, inbox, suggestedTags, getText, onSaved } = props;
  const { images, refusals } = staged;
  const draft = useTagDraft();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const countsRef = useRef({ saved: 0, duplicate: 0 });
  const typedNames = draft.names.filter(name => !includesTag(suggestedTags, name)).reverse();

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getText(`error.${getErrorCode(error)}`));
      setIsSaving(false);
    }
  }

  async function saveImages(): Promise<void> {
    const tags = draft.commitText();
    const counts = countsRef.current;
    setIsSaving(true);
    for (const image of images.slice(counts.saved + counts.duplicate)) {
      counts[await inbox.addEntry(image, tags)] += 1;
    }
    onSaved({ ...counts, tags: tags.length });
  }

  return (
    <View className="gap-3 pt-2">
      <ThumbnailStrip images={images} getText={getText} />
      {refusals.map(message => (
        <ErrorText key={message} message={message} />
      ))}
      <TextField
        icon="tag-outline"
        className="px-4"
        aria-label={getText('tags.placeholder')}
        placeholder={getText('tags.placeholder')}
        autoCapitalize="none"
        value={draft.text}
        onChangeText={draft.setText}
        onSubmitEditing={() => runAction(draft.commitText)}
      />
      <ScrollView horizontal className="-my-1" contentContainerClassName="gap-2 px-4">
        {[...typedNames, ...suggestedTags].map(name => (
          <Chip
            key={name}
            variant="neutral"
            label={name}
            isSelected={includesTag(draft.names, name)}
            onPress={() => runAction(() => draft.toggleTag(name))}
          />
        ))}
      </ScrollView>
      {errorMessage && <ErrorText message={errorMessage} />}
      <Button
        className="mx-4"
        label={images.length > 1 ? getText('save.several', images.length) : getText('save')}
        isLoading={isSaving}
        onPress={() => runAction(saveImages)}
      />
    </View>
  );
}
