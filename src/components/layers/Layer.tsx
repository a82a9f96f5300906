import { useId, useLayoutEffect } from 'react';

import { setLayer, type LayerProps } from './stack';

/**
 * Draws its children above every screen, in the view tree: a native Modal can freeze iOS when one opens as
 * another closes. They are handed over within the same commit, or a field inside would lose its cursor.
 */
export function Layer(props: LayerProps) {
  const id = useId();
  useLayoutEffect(() => setLayer(id, props), [id, props]);
  useLayoutEffect(() => () => setLayer(id, null), [id]);
  return null;
}
