import { OverlayProvider as PortalProvider } from '@gluestack-ui/core/overlay/aria';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ToastHost } from '@/src/components/ui/toast.component';

/** Sheets and dialogs render here, so they can read only the contexts above this provider. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {/* A modal view hides its siblings from VoiceOver, and the toast must not be one of them. */}
      <View collapsable={false} className="flex-1">
        <PortalProvider>{children}</PortalProvider>
      </View>
      <ToastHost />
    </>
  );
}
