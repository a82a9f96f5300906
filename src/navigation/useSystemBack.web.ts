import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Routes } from './routes';

const historyDepth = (): number => history.state?.depth ?? 0;

/**
 * Makes the browser's Back act as a phone's, with one history entry for each screen. The navigator's own
 * linking would jump to a saved state instead, past an open sheet and the reading that waits on it.
 */
export function useSystemBack(navigator: NavigationContainerRefWithCurrent<Routes>) {
  useEffect(() => {
    const stackDepth = () => navigator.getRootState()?.index ?? 0;
    let rewinding = false;

    function mirrorStack() {
      if (rewinding) return;
      while (historyDepth() < stackDepth()) history.pushState({ depth: historyDepth() + 1 }, '');
      rewinding = historyDepth() > stackDepth();
      if (rewinding) history.go(stackDepth() - historyDepth());
    }

    function onHistoryMove() {
      const wentBack = !rewinding && historyDepth() < stackDepth();
      rewinding = false;
      // An open sheet or dialog takes it as Escape.
      const escape = new KeyboardEvent('keydown', { key: 'Escape', cancelable: true });
      if (wentBack && document.dispatchEvent(escape)) navigator.goBack();
      mirrorStack();
    }

    const stop = navigator.addListener('state', mirrorStack);
    addEventListener('popstate', onHistoryMove);
    return () => {
      stop();
      removeEventListener('popstate', onHistoryMove);
    };
  }, [navigator]);
}
