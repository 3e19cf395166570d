import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Services } from '@/src/service/create-services';

import { useToast } from './use-toast';

/** Tells the user which images arrived from the share extension, and why any did not. */
export function useInboxToast({ events, inboxService }: Services): void {
  // At launch, `t` of the first render predates the language setting; `i18n.t` is current.
  const { i18n } = useTranslation();
  const { showToast } = useToast();

  useEffect(() => {
    function showReport(): void {
      const { importedCount, failureCodes } = inboxService.consumeReport();
      const lines: string[] =
        importedCount > 0 ? [i18n.t('inbox.imported', { count: importedCount })] : [];
      if (failureCodes.length > 0) {
        const causes = [...new Set(failureCodes)].map(code => i18n.t(`errors.${code}`));
        lines.push(i18n.t('inbox.failed', { count: failureCodes.length }), ...causes);
      }
      if (lines.length > 0) {
        const kind = failureCodes.length > 0 ? 'error' : 'success';
        showToast({ kind, message: lines.join('\n') });
      }
    }

    // The import at launch can end before this effect runs.
    showReport();
    events.on('inboxImported', showReport);
    return () => events.off('inboxImported', showReport);
  }, [events, inboxService, showToast, i18n]);
}
