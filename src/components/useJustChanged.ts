import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '../domain/doubleTap';

/** True for a moment after mounting and after each change of `scene`, while touches must be ignored. */
export function useJustChanged(scene: string | boolean) {
  const [settled, setSettled] = useState<typeof scene>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(scene), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(undefined);
    };
  }, [scene]);
  return settled !== scene;
}
