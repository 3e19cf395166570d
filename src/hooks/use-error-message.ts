import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/src/libs/app-error';

/** Returns a function that translates a thrown value. With only a code, use `t('errors.<code>')`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(error => t(`errors.${getErrorCode(error)}`), [t]);
}
