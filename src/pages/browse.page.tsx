import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Collection } from '@/src/components/browse/collection.component';
import { getFailureIcon, RefreshNotice } from '@/src/components/browse/refresh-notice.component';
import { HeaderAction } from '@/src/components/headers/header-action.component';
import { Header } from '@/src/components/headers/header.component';
import { GridSkeleton } from '@/src/components/meme-grid/grid-skeleton.component';
import { ListState } from '@/src/components/ui';
import { useCatalog } from '@/src/hooks/use-catalog';
import { useSavedMemeIds } from '@/src/hooks/use-curated-heart';
import { useToast } from '@/src/hooks/use-toast';
import type { TabScreenProps } from '@/src/navigations/navigation.type';

export function BrowsePage({ navigation, route }: TabScreenProps<'Browse'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { items, errorCode, isRefreshing, refreshCatalog } = useCatalog();
  const savedMemeIds = useSavedMemeIds();
  // Images that failed with the connection load again once it is back.
  const [reloadKey, setReloadKey] = useState(0);
  const [previousErrorCode, setPreviousErrorCode] = useState(errorCode);
  if (errorCode !== previousErrorCode) {
    setPreviousErrorCode(errorCode);
    setReloadKey(errorCode ? reloadKey : reloadKey + 1);
  }

  async function handleRefresh(): Promise<void> {
    if (await refreshCatalog()) {
      setReloadKey(key => key + 1);
      showToast({ message: t('browse.refreshed') });
    }
  }

  function renderContent(): ReactElement {
    if (savedMemeIds.isError) {
      return <ListState status="error" error={savedMemeIds.error} onRetry={savedMemeIds.refetch} />;
    }
    if (!items && errorCode) {
      return (
        <ListState
          status="error"
          error={null}
          icon={getFailureIcon(errorCode)}
          title={t('browse.loadFailed')}
          message={t(`errors.${errorCode}`)}
          isRetrying={isRefreshing}
          onRetry={refreshCatalog}
        />
      );
    }
    if (!items || savedMemeIds.isPending) {
      return <ListState status="loading" skeleton={<GridSkeleton hasChips />} />;
    }
    return (
      <Collection
        items={items}
        tagName={route.params?.tagName}
        onTagChange={tagName => navigation.setParams({ tagName })}
        reloadKey={reloadKey}
      />
    );
  }

  return (
    <View className="flex-1 bg-surface">
      <Header
        title={t('common.tabs.browse')}
        right={
          items &&
          !errorCode && (
            <HeaderAction
              icon="refresh"
              label={t('browse.refresh')}
              isDisabled={isRefreshing}
              onPress={handleRefresh}
            />
          )
        }
      />
      {items && errorCode && (
        <RefreshNotice errorCode={errorCode} isRetrying={isRefreshing} onRetry={refreshCatalog} />
      )}
      {renderContent()}
    </View>
  );
}
