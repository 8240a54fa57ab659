import { type Query, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { DataSource } from '@/database/Store';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createServices, type Services } from '@/services/Services';

import { createRequiredContext } from './createRequiredContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { sources?: readonly DataSource[] };
  }
}

const [ServicesContext, useServices] = createRequiredContext<Services>('Services');
export { useServices };

function refreshQueries(queryClient: QueryClient, source: DataSource): void {
  const predicate = (query: Query): boolean => query.meta?.sources?.includes(source) ?? false;
  // Dropping unused results means that a screen never opens on stale data.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // A first load that began before the commit would otherwise be kept as current.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}

export function ServicesProvider({
  platform,
  children,
}: {
  platform: PlatformServices;
  children: ReactNode;
}): ReactNode {
  const [databaseError, setDatabaseError] = useState<Error | null>(null);
  const [services] = useState(() => createServices(platform, setDatabaseError));
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );

  useEffect(() => {
    const unsubscribe = services.store.subscribe((source) => refreshQueries(queryClient, source));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  if (databaseError) throw databaseError;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
