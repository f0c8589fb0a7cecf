import { beforeEach } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// The whole app runs on its own timers here, so its updates come between the test's steps too.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

const layout = { x: 0, y: 0, width: 320, height: 160 };
const laidOut = new WeakSet<object>();

/** Jest has no layout, and the preview and the thumbnails draw nothing until they have a size. */
function layOutNewViews() {
  for (const view of screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(props.onLayout),
  )) {
    if (!laidOut.has(view)) fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
    laidOut.add(view);
  }
}

const find = <Found>(query: () => Found) =>
  waitFor(
    () => {
      layOutNewViews();
      return query();
    },
    { timeout: 60_000, interval: 200 },
  );

export const see = (text: string) => find(() => screen.getByText(text));

export async function press(label: string | RegExp) {
  fireEvent.press(await find(() => screen.getByLabelText(label)));
}
