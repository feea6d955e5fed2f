import type { Locator } from '@playwright/test';

const STEP_COUNT = 25;
/** Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it. */
const HOLD_MS = 200;
const LONG_PRESS_MS = 800;

/** Drags one finger from the centre of `target`. Playwright's touchscreen API has only `tap`. */
async function swipeBy(target: Locator, deltaX: number, deltaY: number, holdMs = HOLD_MS) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (progress: number) => [
    { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = createTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const swipeHorizontally = (target: Locator, distancePx: number) =>
  swipeBy(target, distancePx, 0);
export const swipeVertically = (target: Locator, distancePx: number) =>
  swipeBy(target, 0, distancePx);
export const pressAndHold = (target: Locator) => swipeBy(target, 0, 0, LONG_PRESS_MS);
