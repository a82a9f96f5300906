import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Watch } from '../services/backup/file/watch';
import { useAwakeScreen } from './useAwakeScreen';
import { useServices } from './useServices';

/** Work that is over sooner shows no progress, so Cancel never flashes in its button's place. */
const FIRST_DRAW_MS = 400;
/** Each redraw takes its time from the work. */
const REDRAW_MS = 1000;

/** An action with progress, which runs once at a time. `stop` ends it, and so does leaving its screen. */
export function useLongAction<Input = void, Outcome = unknown>(
  work: (input: Input, watch: Watch) => Promise<Outcome>,
) {
  const { clock } = useServices();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  const { mutate, isPending, error, variables, data, submittedAt } = useMutation({
    mutationFn({ signal, input }: { signal: AbortSignal; input: Input }) {
      let drawAfter = clock.monotonic() + FIRST_DRAW_MS;
      function onProgress(done: number, total: number) {
        if (done >= total) return setProgress(null);
        if (clock.monotonic() <= drawAfter) return;
        drawAfter = clock.monotonic() + REDRAW_MS;
        setProgress({ done, total });
      }
      return work(input, { signal, onProgress }).catch((cause: unknown) => {
        if (!signal.aborted) throw cause;
      });
    },
    onSettled() {
      stopper.current = null;
      setProgress(null);
    },
  });
  // A locked phone would suspend the work.
  useAwakeScreen(isPending);

  return {
    busy: isPending,
    progress,
    submittedAt,
    error,
    input: variables?.input,
    outcome: data ?? undefined,
    run(input: Input) {
      if (!stopper.current) mutate({ signal: (stopper.current = new AbortController()).signal, input });
    },
    stop: () => stopper.current?.abort(),
  };
}
