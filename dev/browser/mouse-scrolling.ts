/** Pixels of travel that tell a drag from a click. */
const DRAG_SLOP = 6;

const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';

function rowUnder(event: Event): Element | undefined {
  return event
    .composedPath()
    .filter((target) => target instanceof Element)
    .find((row) => row.scrollWidth > row.clientWidth && scrolls(getComputedStyle(row).overflowX));
}

/** At the end of a row the wheel goes back to the list around it. */
function turnWheel(event: WheelEvent): void {
  const row = rowUnder(event);
  if (!row || event.ctrlKey || Math.abs(event.deltaX) >= Math.abs(event.deltaY)) return;
  const before = row.scrollLeft;
  row.scrollLeft += event.deltaY;
  if (row.scrollLeft !== before) event.preventDefault();
}

function startDrag(press: PointerEvent): void {
  const row = press.pointerType === 'mouse' && press.button === 0 && rowUnder(press);
  if (!row) return;
  const start = row.scrollLeft;
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  let isDrag = false;
  const follow = ({ clientX }: PointerEvent): void => {
    isDrag ||= Math.abs(clientX - press.clientX) > DRAG_SLOP;
    if (isDrag) row.scrollLeft = start + press.clientX - clientX;
  };
  const swallowClick = (click: Event): void => {
    if (isDrag) click.stopPropagation();
  };
  // The click comes after the release, in the same task.
  const stop = (): unknown => setTimeout(() => listeners.abort());
  addEventListener('pointermove', follow, options);
  addEventListener('click', swallowClick, options);
  addEventListener('pointerup', stop, options);
  addEventListener('pointercancel', stop, options);
}

/** A phone scrolls a sideways row under any pointer. A browser gives a plain mouse no way to. */
export function scrollRowsByMouse(): void {
  addEventListener('wheel', turnWheel, { passive: false });
  addEventListener('pointerdown', startDrag, { capture: true });
}
