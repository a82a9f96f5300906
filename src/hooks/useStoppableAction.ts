import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** An action that is told to stop by `stop`, and when its screen closes. Being stopped is no error. */
export function useStoppableAction<Input = void, Outcome = unknown>(
  work: (signal: AbortSignal, input: Input) => Promise<Outcome>,
) {
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);
  const { mutate, isPending, error, variables, data } = useMutation({
    mutationFn({ signal, input }: { signal: AbortSignal; input: Input }) {
      return work(signal, input).catch((cause: unknown) => {
        if (!signal.aborted) throw cause;
      });
    },
  });
  return {
    busy: isPending,
    error: error?.message,
    input: variables?.input,
    outcome: data ?? undefined,
    run(input: Input) {
      if (!isPending) mutate({ signal: (stopper.current = new AbortController()).signal, input });
    },
    stop: () => stopper.current?.abort(),
  };
}
