import { useEffect, useState } from 'react';

import { createServices, type Services } from '@/src/service/create-services';
import type { Platform } from '@/src/types/platform';

type OpenState =
  | { status: 'opening' }
  | { status: 'open'; services: Services }
  | { status: 'failed'; error: unknown };

/** Opens the database, starts the background jobs, and stops them on unmount. */
export function useOpenServices(platform: Platform): OpenState & { retry: () => void } {
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = createServices(platform).then(
      services => {
        setState({ status: 'open', services });
        services.startBackgroundJobs();
        return services;
      },
      (error: unknown) => {
        platform.system.logError(error);
        setState({ status: 'failed', error });
      },
    );
    return () => {
      opening.then(services => services?.stopServices()).catch(platform.system.logError);
    };
  }, [platform, attemptCount]);

  function retry(): void {
    setState({ status: 'opening' });
    setAttemptCount(count => count + 1);
  }

  return { ...state, retry };
}
