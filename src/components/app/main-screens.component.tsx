import type { ReactElement } from 'react';

import { TagEditorHost } from '@/src/components/tag-editor/tag-editor-sheet.component';
import { useInboxToast } from '@/src/hooks/use-inbox-toast';
import { RootNavigator } from '@/src/navigations/root.navigator';
import { LanguageProvider } from '@/src/providers/language.provider';
import { NavigationProvider } from '@/src/providers/navigation.provider';
import { OverlayProvider } from '@/src/providers/overlay.provider';
import { ServicesProvider } from '@/src/providers/services.provider';
import type { Services } from '@/src/service/create-services';

/** The app over an open library. Sheets that any screen can open go beside the navigator. */
export function MainScreens({ services }: { services: Services }): ReactElement {
  useInboxToast(services);

  return (
    <ServicesProvider services={services}>
      <LanguageProvider>
        <NavigationProvider>
          <OverlayProvider>
            <RootNavigator />
            <TagEditorHost />
          </OverlayProvider>
        </NavigationProvider>
      </LanguageProvider>
    </ServicesProvider>
  );
}
