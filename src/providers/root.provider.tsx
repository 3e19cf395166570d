import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/src/components/app/error-boundary.component';
import { createI18n } from '@/src/locales';
import { resolveLanguage } from '@/src/locales/resolve-language';
import type { SystemService } from '@/src/types/platform';

import { ThemeProvider } from './theme.provider';

/** The providers that need no database, so that the launch and error screens can use them. */
export function RootProvider({
  system,
  children,
}: PropsWithChildren<{ system: SystemService }>): ReactElement {
  const [i18n] = useState(() => createI18n(resolveLanguage('system', system.getLanguageTags())));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <ErrorBoundary onError={system.logError}>{children}</ErrorBoundary>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
