import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** An action that is told to stop by `stop`, and when its screen closes. It runs once at a time. */
export function useStoppableAction<Input = void, Outcome = unknown>(
  work: (signal: AbortSignal, input: Input) => Promise<Outcome>,
) {
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);
  const { mutate, isPending, error, variables, data, submittedAt } = useMutation({
    mutationFn({ signal, input }: { signal: AbortSignal; input: Input }) {
      return work(signal, input).catch((cause: unknown) => {
        if (!signal.aborted) throw cause;
      });
    },
    onSettled: () => void (stopper.current = null),
  });
  return {
    busy: isPending,
    submittedAt,
    error: error?.message,
    input: variables?.input,
    outcome: data ?? undefined,
    run(input: Input) {
      if (!stopper.current) mutate({ signal: (stopper.current = new AbortController()).signal, input });
    },
    stop: () => stopper.current?.abort(),
  };
}
