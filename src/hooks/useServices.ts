import { useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { ServicesContext } from '../context/ServicesProvider';
import type { Topic } from '../services/changes';

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new TypeError('useServices needs a ServicesProvider above it');
  return services;
}

/** Loads stored data, and again whenever a service announces one of the topics. */
export const useStored = <Data>(topics: Topic[], key: unknown[], load: () => Promise<Data>) =>
  useQuery({ queryKey: key, queryFn: load, meta: { topics } });
