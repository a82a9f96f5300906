import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { shieldMotion, useShield } from '../components/layers/shield';

type Stacked = { state: Pick<NavigationState, 'index' | 'routes'>; children: ReactNode };
type Transition = { data: { closing: boolean } };

function RouteShield({ state, children }: Stacked) {
  useShield(state.routes[state.index]?.key);
  return children;
}

let endSlide = () => {};

/** The navigator's props that keep touches off a screen as it takes another's place, and while it slides in. */
export const SHIELDED = {
  layout: ({ state, children }: Stacked) => <RouteShield state={state}>{children}</RouteShield>,
  screenListeners: {
    transitionStart({ data }: Transition) {
      if (data.closing) return;
      endSlide();
      endSlide = shieldMotion();
    },
    transitionEnd({ data }: Transition) {
      if (!data.closing) endSlide();
    },
  },
};
