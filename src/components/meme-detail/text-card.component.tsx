import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Pressable, Text } from '@/src/components/ui';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';
import type { Meme } from '@/src/types/meme.type';

import { TextCorrectionSheet } from './text-correction-sheet.component';
import { TextStatus } from './text-status.component';

export function TextCard({ meme }: { meme: Meme }): ReactElement {
  const { t } = useTranslation();
  const { platform, recognitionService } = useServices();
  const { showToast, showErrorToast } = useToast();
  const [isExpanded, setIsExpanded] = useState(true);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const hasText = meme.ocrText !== '';

  function copyText(): void {
    platform.clipboard
      .copyText(meme.ocrText)
      .then(() => showToast({ message: t('detail.text.copied') }), showErrorToast);
  }

  return (
    <View className="mx-3 mt-2 rounded-card bg-surface px-3.5">
      <Pressable
        aria-label={t('detail.text.title')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2"
      >
        <Icon name="text-recognition" color="accent" />
        <Text variant="label" className="flex-1">
          {t('detail.text.title')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-1">
          {hasText && <Text selectable>{meme.ocrText}</Text>}
          <TextStatus meme={meme} />
          <View className="-mt-1 flex-row flex-wrap gap-x-5">
            {hasText && (
              <Button
                variant="plain"
                label={t('detail.text.copy')}
                aria-label={t('detail.text.copyLabel')}
                onPress={copyText}
              />
            )}
            <Button
              variant="plain"
              label={hasText ? t('detail.text.correct') : t('detail.text.add')}
              onPress={() => setIsCorrecting(true)}
            />
            <Button
              variant="plain"
              label={t('detail.text.rerun')}
              isDisabled={meme.ocrStatus === 'pending'}
              onPress={() => recognitionService.rerunRecognition(meme.id).catch(showErrorToast)}
            />
          </View>
        </View>
      )}
      <TextCorrectionSheet
        meme={meme}
        isOpen={isCorrecting}
        onClose={() => setIsCorrecting(false)}
      />
    </View>
  );
}
