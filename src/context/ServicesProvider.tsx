import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../services';
import type { Topic } from '../services/changes';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

export const ServicesContext = createContext<Services | null>(null);

// The data is on the phone: it needs no network, and goes stale only when a service says so.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [queries] = useState(createQueryClient);

  useEffect(
    () =>
      services.changes.subscribe((changed) => {
        const predicate = ({ meta }: { meta?: { topics: Topic[] } }) =>
          changed.some((topic) => meta?.topics.includes(topic));
        // A first load still under way would otherwise be kept, though it began before the change.
        void queries.cancelQueries({ predicate }).then(() => queries.invalidateQueries({ predicate }));
      }),
    [services, queries],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
