import { useMemo } from 'react';

import { type ToastOptions, useToastStore } from '@/src/store/toast.store';

import { useErrorMessage } from './use-error-message';

interface ToastActions {
  showToast: (options: ToastOptions) => void;
  /** Shows the translated message of an `AppError`, or a general one for any other value. */
  showErrorToast: (error: unknown) => void;
  hideToast: () => void;
}

/** The functions stay usable after the calling screen has unmounted. */
export function useToast(): ToastActions {
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    const { showToast, hideToast } = useToastStore.getState();
    return {
      showToast,
      hideToast,
      showErrorToast: error => showToast({ kind: 'error', message: getErrorMessage(error) }),
    };
  }, [getErrorMessage]);
}
