import { useImperativeHandle, type Ref, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface SharedScrollerProps extends ScrollViewProps {
  /** The list's own. */
  ref?: Ref<ScrollView>;
  handle: RefObject<ScrollView | null>;
}

/** The dropdown keeps its list's ref to itself. As that list's scroll view, this gives out a second one. */
export function SharedScroller({ ref, handle, ...props }: SharedScrollerProps) {
  useImperativeHandle(ref, () => handle.current!, [handle]);
  return <ScrollView ref={handle} {...props} />;
}
