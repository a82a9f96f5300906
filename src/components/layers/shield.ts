import { useLayoutEffect, useRef } from 'react';
import { create } from 'zustand';

import { DOUBLE_TAP_MS } from '../../domain/basics/time';

/** A motion that never reports its end must not leave the app deaf. */
const LONGEST_MOTION_MS = 3000;

/** The timers of whatever holds the shield up. */
const useHolds = create<ReturnType<typeof setTimeout>[]>(() => []);

/** Keeps touches off the whole app for that long. Returns the way to let go sooner. */
export function raiseShield(ms = DOUBLE_TAP_MS): () => void {
  function release() {
    clearTimeout(timer);
    useHolds.setState((holds) => holds.filter((hold) => hold !== timer), true);
  }
  const timer = setTimeout(release, ms);
  useHolds.setState((holds) => [...holds, timer], true);
  return release;
}

export function dropShield() {
  useHolds.getState().forEach(clearTimeout);
  useHolds.setState([], true);
}

/** Keeps the shield up until the function that it returns is called, at the end of a motion. */
export const shieldMotion = () => raiseShield(LONGEST_MOTION_MS);

/** Raises the shield each time that `scene` changes, so that a tap meant for the last one lands on nothing. */
export function useShield(scene: unknown) {
  const shown = useRef(scene);
  useLayoutEffect(() => {
    if (shown.current !== scene) raiseShield();
    shown.current = scene;
  }, [scene]);
}

export const useShieldUp = () => useHolds((holds) => holds.length > 0);
