// The native half of React Native's renderer: it keeps the tree of views, and delivers presses.

interface View {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: View[];
  handle: unknown;
}

/** Copies data into the bundle's realm, where an object from outside does not pass for a plain one. */
export type HandOver = (data: object) => object;

export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, bottom: 48, left: 0, right: 0 },
};

/** A native object claims to have every key, which is how libraries tell it from a plain one. */
const asNative = (view: View) => new Proxy(view, { has: () => true });

const within = (views: View[]): View[] => views.flatMap((view) => [view, ...within(view.children)]);

const textOf = (view: View) =>
  within([view])
    .map(({ props }) => props.text ?? '')
    .join('');

export function createRenderer(handOver: HandOver) {
  let mounted: View[] = [];
  let dispatch: (handle: unknown, type: string, event: object) => void;
  const clone = (view: View, props: object, children: View[]) =>
    asNative({
      ...view,
      props: { ...view.props, ...props },
      children: [...children],
    });
  const frame = [0, 0, 390, 48];
  const laidOut = new Set<number>();

  function mount(views: View[]) {
    mounted = views;
    for (const { tag, name, handle } of within(views).filter((view) => !laidOut.has(view.tag))) {
      laidOut.add(tag);
      // Nothing is drawn until the phone has said where its safe area is.
      if (name === 'RNCSafeAreaProvider')
        setImmediate(() => dispatch(handle, 'topInsetsChange', handOver(SAFE_AREA)));
    }
  }

  return {
    nativeFabricUIManager: {
      createNode: (tag: number, name: string, _root: number, props: object, handle: unknown) =>
        asNative({ tag, name, props: { ...props }, children: [], handle }),
      cloneNode: (view: View) => clone(view, {}, view.children),
      cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
      cloneNodeWithNewProps: (view: View, props: object) => clone(view, props, view.children),
      cloneNodeWithNewChildrenAndProps: (view: View, props: object) => clone(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_root: number, set: View[]) => mount(set),
      registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
      measure: (_view: View, answer: (...frame: number[]) => void) => answer(...frame, 0, 0),
      measureInWindow: (_view: View, answer: (...frame: number[]) => void) => answer(...frame),
      dispatchCommand() {},
      setNativeProps() {},
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_getCurrentEventPriority: () => 0,
    },

    text: () =>
      within(mounted)
        .flatMap(({ props }) => props.text ?? [])
        .join(' '),

    isShielded: () => within(mounted).some(({ props }) => props.testID === 'shield'),

    /** The topmost control with this name or test id that is not disabled. */
    find: (name: RegExp) =>
      within(mounted).findLast(
        (view) =>
          view.name === 'RCTView' &&
          view.props.accessible &&
          !(view.props.accessibilityState as { disabled?: boolean } | undefined)?.disabled &&
          [view.props.testID, view.props.accessibilityLabel ?? textOf(view)].some((one) =>
            name.test(`${one}`),
          ),
      ),

    press: (view: View) => dispatch(view.handle, 'topClick', { target: view.tag }),
  };
}
