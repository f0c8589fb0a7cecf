/** The few fields of React's tree that its DevTools read too. */
interface Fiber {
  readonly flags: number;
  readonly stateNode: unknown;
  readonly child: Fiber | null;
  readonly sibling: Fiber | null;
  readonly alternate: Fiber | null;
}

const PERFORMED_WORK = 1;

function elementOf(fiber: Fiber | null): Element | null {
  if (!fiber) return null;
  return fiber.stateNode instanceof Element ? fiber.stateNode : elementOf(fiber.child);
}

function* renderedUnder(parent: Fiber): Generator<Fiber> {
  if (parent.child === parent.alternate?.child) return;
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    if (fiber.flags & PERFORMED_WORK) yield fiber;
    yield* renderedUnder(fiber);
  }
}

/** Tells of each component that renders, by its first element. Call it before React loads. */
export function onReactRender(listener: (element: Element | null) => void): void {
  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_renderer: number, root: { current: Fiber }): void {
        for (const fiber of renderedUnder(root.current)) listener(elementOf(fiber));
      },
    },
  });
}
