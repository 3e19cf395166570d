import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { SearchField } from '@/src/components/search/use-search-field';
import { IconButton, TextField } from '@/src/components/ui';

import { HeaderAction } from './header-action.component';
import { Header } from './header.component';

interface SearchHeaderProps {
  field: SearchField;
  inputRef: Ref<TextInput>;
  onFocus: () => void;
}

export function SearchHeader({ field, inputRef, onFocus }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const hasQuery = field.query !== '';
  const canCancel = isFocused || hasQuery;

  return (
    <Header>
      <View className={`flex-row items-center py-1.5 pl-4 ${canCancel ? 'pr-1' : 'pr-4'}`}>
        <TextField
          ref={inputRef}
          role="searchbox"
          aria-label={t('common.tabs.search')}
          placeholder={t('search.field')}
          variant="header"
          icon="magnify"
          className="flex-1"
          value={field.query}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          enablesReturnKeyAutomatically
          onChangeText={field.editQuery}
          onSubmitEditing={() => field.submitQuery(field.query)}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => setIsFocused(false)}
          trailing={
            hasQuery && (
              <IconButton
                icon="close-circle"
                aria-label={t('search.clearField')}
                color="muted"
                size={19}
                onPress={() => field.editQuery('')}
              />
            )
          }
        />
        {canCancel && (
          <HeaderAction label={t('common.cancel')} onPress={() => field.chooseQuery('')} />
        )}
      </View>
    </Header>
  );
}
