import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListState } from '@/src/components/ui';

const ICONS = { mostSent: 'send-outline', untagged: 'tag-check-outline' } as const;

interface EmptyFilterProps {
  type: keyof typeof ICONS;
  onShowAll: () => void;
}

export function EmptyFilter({ type, onShowAll }: EmptyFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListState
      status="empty"
      icon={ICONS[type]}
      title={t(`library.emptyFilter.${type}Title`)}
      message={t(`library.emptyFilter.${type}Message`)}
    >
      <Button label={t('library.emptyFilter.showAll')} variant="tinted" onPress={onShowAll} />
    </ListState>
  );
}
