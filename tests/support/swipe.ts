import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Uses touch events, as on a phone: a mouse drag would also click the element under the pointer. */
export async function swipeHorizontally(target: Locator, distancePx: number) {
  const page = target.page();
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (offsetPx: number) => [
    { x: x + width / 2 + offsetPx, y: y + height / 2 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = createTouchPoints((distancePx * step) / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
