import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/src/hooks/query-client';
import { useForegroundEvent } from '@/src/hooks/use-foreground-event';
import { useLibraryCacheUpdates } from '@/src/hooks/use-library-cache-updates';
import type { Services } from '@/src/service/create-services';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useLibraryCacheUpdates(queryClient, services);
  useForegroundEvent(services.events);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesProvider');
  }
  return services;
}
