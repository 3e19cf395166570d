import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from '@/src/libs/limits';
import type { ImportFailure } from '@/src/types/import.type';

/** The codes with a sentence that names the file. Any other shows its general message. */
const FILE_ERROR_CODES = [
  'fileEmpty',
  'fileMissing',
  'fileTooLarge',
  'formatUnsupported',
  'imageTooManyPixels',
  'imageUndecodable',
] as const;

interface ImportFailureRowProps {
  failure: ImportFailure;
  totalCount: number;
}

export function ImportFailureRow({ failure, totalCount }: ImportFailureRowProps): ReactElement {
  const { t } = useTranslation();
  const name = failure.name ?? t('import.photoName', { position: failure.position, totalCount });
  const fileErrorCode = FILE_ERROR_CODES.find(code => code === failure.code);
  const message = fileErrorCode
    ? t(`import.failures.${fileErrorCode}`, {
        name,
        megabyteCount: MAX_IMAGE_MEGABYTES,
        megapixelCount: MAX_IMAGE_MEGAPIXELS,
      })
    : t('import.failures.other', { name, reason: t(`errors.${failure.code}`) });

  return (
    <View className="flex-row gap-2.5">
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <Text variant="chip" className="flex-1 font-normal">
        {message}
      </Text>
    </View>
  );
}
