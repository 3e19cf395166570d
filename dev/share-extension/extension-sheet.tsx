import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, Sheet, Spinner, Text } from '@/src/components/ui';

import type { InboxWriter } from './inbox-writer';
import { type SaveCounts, ShareForm } from './share-form';
import type { StagedImages } from './stage-images';
import { RefusedView, SavedView } from './status-views';
import type { GetText } from './strings';

const CLOSE_DELAY_MILLISECONDS = 1500;

interface ExtensionSheetProps {
  staging: Promise<StagedImages>;
  inbox: InboxWriter;
  suggestedTags: string[];
  getText: GetText;
  discardFiles(): Promise<unknown>;
  onClosed(): void;
}

/** The counterpart of ios/ShareExtension/Views/ShareSheet.swift. */
export function ExtensionSheet(props: ExtensionSheetProps): ReactElement {
  const { staging, inbox, suggestedTags, getText, discardFiles, onClosed } = props;
  const [isOpen, setIsOpen] = useState(true);
  const [staged, setStaged] = useState<StagedImages>();
  const [counts, setCounts] = useState<SaveCounts>();
  const isRefused = staged?.images.length === 0;

  useEffect(() => void staging.then(setStaged), [staging]);

  async function closeSheet(): Promise<void> {
    await discardFiles();
    setIsOpen(false);
  }

  function showSaved(saveCounts: SaveCounts): void {
    setCounts(saveCounts);
    setTimeout(closeSheet, CLOSE_DELAY_MILLISECONDS);
  }

  const cancelButton = <Button variant="plain" label={getText('cancel')} onPress={closeSheet} />;
  return (
    <Sheet
      isOpen={isOpen}
      title={getText('title')}
      left={!counts && !isRefused && cancelButton}
      onClose={closeSheet}
      onClosed={onClosed}
    >
      {!staged && (
        <View className="h-[216px] items-center justify-center gap-2">
          <Spinner />
          <Text variant="caption" color="muted">
            {getText('loading')}
          </Text>
        </View>
      )}
      {isRefused && (
        <RefusedView refusals={staged.refusals} getText={getText} onClose={closeSheet} />
      )}
      {staged && !isRefused && !counts && (
        <ShareForm {...{ staged, inbox, suggestedTags, getText }} onSaved={showSaved} />
      )}
      {counts && <SavedView counts={counts} getText={getText} />}
    </Sheet>
  );
}
