import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionTitle } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { MAX_RESULT_COUNT } from '@/src/libs/limits';
import type { SearchResponse, SearchSuggestion } from '@/src/types/search.type';

interface SuggestionRowProps {
  suggestion: SearchSuggestion;
  onChoose: (query: string) => void;
}

function SuggestionRow({ suggestion, onChoose }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { text, ranges, memeCount } = suggestion;
  const rowProps = { testID: 'suggestion', title: text, ranges, onPress: () => onChoose(text) };

  if (memeCount === null) {
    const label = t('search.suggestion.text', { text });
    return <ListRow {...rowProps} icon="text-recognition" iconColor="muted" aria-label={label} />;
  }
  const countLabel = t('common.memeCount', { count: memeCount });
  return (
    <ListRow
      {...rowProps}
      icon="tag-outline"
      value={formatCount(memeCount)}
      aria-label={t('search.suggestion.tag', { text, countLabel })}
    />
  );
}

interface ResultsHeaderProps {
  response: SearchResponse;
  hasSuggestions: boolean;
  onChoose: (query: string) => void;
}

/** The suggestions and the result count. */
export function ResultsHeader({
  response,
  hasSuggestions,
  onChoose,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { resultCount, matchType, matchedQuery } = response;
  const suggestions = hasSuggestions ? response.suggestions : [];
  const countLabel =
    resultCount > MAX_RESULT_COUNT
      ? t('search.results.overLimit', { limit: MAX_RESULT_COUNT })
      : t('common.memeCount', { count: resultCount });

  return (
    <>
      {suggestions.map(suggestion => (
        <SuggestionRow
          key={`${suggestion.type}:${suggestion.text}`}
          suggestion={suggestion}
          onChoose={onChoose}
        />
      ))}
      <SectionTitle
        title={
          matchType === 'exact'
            ? countLabel
            : t('search.results.forQuery', { countLabel, query: matchedQuery })
        }
      />
    </>
  );
}
