import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListState } from '@/src/components/ui';
import { getErrorCode } from '@/src/libs/app-error';

import { SearchMessage } from './search-message.component';

interface SearchErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function SearchError({ error, onRetry }: SearchErrorProps): ReactElement {
  const { t } = useTranslation();

  return getErrorCode(error) === 'queryTooLong' ? (
    <ScrollView automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
      <SearchMessage
        icon="text-long"
        title={t('search.tooLong')}
        message={t('errors.queryTooLong')}
      />
    </ScrollView>
  ) : (
    <ListState status="error" error={error} onRetry={onRetry} />
  );
}
