import type { Locator } from '@playwright/test';

/** 0…1 across and down an element. It may lie outside. */
export type Spot = readonly [x: number, y: number];

async function pointsOn(element: Locator, spots: readonly Spot[]) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await element.boundingBox())!;
  return spots.map(([across, down]) => ({ x: x + across * width, y: y + down * height }));
}

/** Presses the mouse at the first spot, moves through the others, and lets go. */
export async function drag(element: Locator, ...spots: Spot[]) {
  const { mouse } = element.page();
  const [start, ...path] = await pointsOn(element, spots);
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of path) await mouse.move(x, y, { steps: 3 });
  await mouse.up();
}

/** Two fingers, on either side of a spot, that go from one distance apart to another. */
export async function pinch(element: Locator, spot: Spot, from: number, to: number) {
  const page = element.page();
  const [{ x, y }] = await pointsOn(element, [spot]);
  const session = await page.context().newCDPSession(page);
  const fingers = (gap: number) => [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(from),
  });
  for (let step = 1; step <= 8; step++) {
    const touchPoints = fingers(from + ((to - from) * step) / 8);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
