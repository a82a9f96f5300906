import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen from locking while `needed` is true. */
export function useAwakeScreen(needed: boolean) {
  const tag = useId();
  useEffect(() => {
    if (!needed) return;
    // A browser may refuse. The screen then dims as usual.
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [needed, tag]);
}
