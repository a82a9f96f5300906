import { useQuery } from '@tanstack/react-query';

import type { Topic } from '../services/changes';

/** Loads stored data, and again whenever a service announces one of the topics. */
export const useStored = <Data>(topics: Topic[], key: unknown[], load: () => Promise<Data>) =>
  useQuery({ queryKey: key, queryFn: load, meta: { topics } });
