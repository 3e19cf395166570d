import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge, Text } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import type { ColorToken } from '@/src/theme';
import type { ImportSummary } from '@/src/types/import.type';

import { ImportFailureRow } from './import-failure-row.component';

/** A backup can hold thousands of files, and the rows are not virtualised. */
const MAX_FAILURE_ROW_COUNT = 50;

const OUTCOME_ICONS = { finished: 'check-bold', stopped: 'stop', failed: 'alert-outline' } as const;

export function getImportOutcome(summary: ImportSummary): keyof typeof OUTCOME_ICONS {
  if (summary.wasStopped) {
    return 'stopped';
  }
  const successCount = summary.importedMemeIds.length + summary.duplicateCount;
  return successCount === 0 && summary.failures.length > 0 ? 'failed' : 'finished';
}

interface CountCardProps {
  label: string;
  count: number;
  color: ColorToken;
}

function CountCard({ label, count, color }: CountCardProps): ReactElement {
  const { formatCount } = useFormat();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatCount(count)}`}
      className="flex-1 items-center rounded-control bg-background px-1 py-2.5"
    >
      <Text variant="display" color={count === 0 ? 'muted' : color} maxFontSizeMultiplier={1.4}>
        {formatCount(count)}
      </Text>
      <Text
        color="muted"
        maxFontSizeMultiplier={1.4}
        className="max-w-full text-center text-[12px] leading-[16px]"
      >
        {label}
      </Text>
    </View>
  );
}

export function ImportSummaryView({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { importedMemeIds, duplicateCount, failures, totalCount } = summary;
  const outcome = getImportOutcome(summary);
  const hiddenFailureCount = failures.length - MAX_FAILURE_ROW_COUNT;

  return (
    <View className="gap-4 px-5">
      <View className="items-center gap-2">
        <IconBadge icon={OUTCOME_ICONS[outcome]} size="medium" isDanger={outcome === 'failed'} />
        <Text role="heading" variant="title" className="text-center">
          {t(`import.outcomes.${outcome}`)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <CountCard label={t('import.imported')} count={importedMemeIds.length} color="accent" />
        <CountCard label={t('import.duplicates')} count={duplicateCount} color="foreground" />
        <CountCard label={t('import.failed')} count={failures.length} color="danger" />
      </View>
      {failures.length > 0 && (
        <View className="gap-2.5 py-1">
          {failures.slice(0, MAX_FAILURE_ROW_COUNT).map((failure, index) => (
            <ImportFailureRow key={index} failure={failure} totalCount={totalCount} />
          ))}
          {hiddenFailureCount > 0 && (
            <Text variant="caption" color="muted">
              {t('import.moreFailures', { count: hiddenFailureCount })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
