import { useServices } from '@/src/providers/services.provider';

import { useToast } from './use-toast';

/** Returns a function that opens a URL in the system browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useServices().platform;
  const { showErrorToast } = useToast();

  return url => void system.openUrl(url).catch(showErrorToast);
}
