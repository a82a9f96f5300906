import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useCloseWarning } from './useCloseWarning';

/** Holds back every way off the screen while there is unsaved work, until its owner has answered. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const finished = useRef(false);

  useCloseWarning(unsaved);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    finished.current ? navigation.dispatch(action) : setHeldBack(action),
  );

  return {
    asking: heldBack !== null,
    stay: () => setHeldBack(null),
    leave() {
      setHeldBack(null);
      if (heldBack) navigation.dispatch(heldBack);
    },
    /** Goes back to Profiles without the question. */
    finish() {
      finished.current = true;
      navigation.dispatch(StackActions.popToTop());
    },
  };
}
