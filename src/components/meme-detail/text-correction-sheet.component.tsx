import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, Sheet, SheetTextField, Text } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useServices } from '@/src/providers/services.provider';
import type { Meme } from '@/src/types/meme.type';

interface TextCorrectionSheetProps {
  meme: Meme;
  isOpen: boolean;
  onClose: () => void;
}

export function TextCorrectionSheet({
  meme,
  isOpen,
  onClose,
}: TextCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { recognitionService } = useServices();
  const getErrorMessage = useErrorMessage();
  // Null until the user types.
  const [draft, setDraft] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const correction = useMutation({
    mutationFn: (text: string) => recognitionService.correctText(meme.id, text),
    onSuccess: onClose,
  });
  const hasChanges = draft !== null && draft !== meme.ocrText;

  function saveText(): void {
    if (hasChanges) {
      correction.mutate(draft);
    } else {
      onClose();
    }
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  function resetForm(): void {
    setDraft(null);
    correction.reset();
  }

  const requestClose = hasChanges ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t('detail.text.correctTitle')}
        onClose={requestClose}
        onClosed={resetForm}
        left={<Button variant="plain" label={t('common.cancel')} onPress={requestClose} />}
        right={<Button variant="plain" label={t('detail.text.save')} onPress={saveText} />}
      >
        <View className="gap-2 px-4 pb-3 pt-1">
          <SheetTextField
            multiline
            aria-label={t('detail.text.title')}
            initialText={meme.ocrText}
            onChangeText={setDraft}
            errorMessage={correction.error && getErrorMessage(correction.error)}
          />
          <Text variant="caption" color="muted" className="px-1">
            {t('detail.text.correctHint')}
          </Text>
        </View>
      </Sheet>
      <Dialog
        isDanger
        isOpen={isConfirmingDiscard}
        title={t('detail.text.discardTitle')}
        confirmLabel={t('detail.text.discard')}
        cancelLabel={t('detail.text.keepEditing')}
        onConfirm={discardChanges}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
