import { QueryClient } from '@tanstack/react-query';

import type { ChangeAspect } from '@/src/service/events';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched after a library change in any of these aspects. */
      dependsOn?: ChangeAspect[];
    };
  }
}

/** The defaults suit local data, which service events keep current and which works offline. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
