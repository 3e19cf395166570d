import './global.css';

import type { ReactElement } from 'react';

import { ErrorScreen } from '@/src/components/app/error-screen.component';
import { LaunchScreen } from '@/src/components/app/launch-screen.component';
import { MainScreens } from '@/src/components/app/main-screens.component';
import { useOpenServices } from '@/src/hooks/use-open-services';
import { RootProvider } from '@/src/providers/root.provider';
import type { Platform } from '@/src/types/platform';

export function App({ platform }: { platform: Platform }): ReactElement {
  const launch = useOpenServices(platform);

  return (
    <RootProvider system={platform.system}>
      {launch.status === 'opening' && <LaunchScreen />}
      {launch.status === 'failed' && <ErrorScreen error={launch.error} onRetry={launch.retry} />}
      {launch.status === 'open' && <MainScreens services={launch.services} />}
    </RootProvider>
  );
}
