import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';

export interface LayerProps {
  title: string;
  /** Back, Escape, a swipe down, or a tap outside. The layer stays until its owner stops rendering it. */
  onDismiss(): void;
  /** Ignores taps outside, for a step that a slip must not answer. */
  firm?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** The open sheets and dialogs by id, the topmost last. */
export const useLayerStack = create<{ layers: Map<string, LayerProps> }>(() => ({ layers: new Map() }));

function setLayer(id: string, props: LayerProps | null) {
  const layers = new Map(useLayerStack.getState().layers);
  if (props) layers.set(id, props);
  else layers.delete(id);
  useLayerStack.setState({ layers });
}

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
