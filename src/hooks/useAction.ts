import { useRef, useState } from 'react';

import { messageOf } from '../domain/text';

/** A step that can take time or fail. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [status, setStatus] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function attempt(...args: Args) {
    running.current = true;
    setStatus({ busy: true });
    try {
      // Started within the tap, because a browser opens pickers and windows only then.
      await work(...args);
      setStatus({ busy: false });
    } catch (error) {
      setStatus({ busy: false, error: messageOf(error) });
    }
    running.current = false;
  }

  return {
    ...status,
    run(...args: Args) {
      if (!running.current) void attempt(...args);
    },
  };
}
