import { useEffect, useRef } from 'react';

import { useAction } from './useAction';

/** An action that is told to stop by `stop`, and when its screen closes. */
export function useStoppableAction<Args extends unknown[]>(
  work: (signal: AbortSignal, ...args: Args) => Promise<unknown>,
) {
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);
  const action = useAction((...args: Args) =>
    work((stopper.current = new AbortController()).signal, ...args),
  );
  return { ...action, stop: () => stopper.current?.abort() };
}
