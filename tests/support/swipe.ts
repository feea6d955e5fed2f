import type { Locator } from '@playwright/test';

const STEP_COUNT = 25;
/** Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it. */
const HOLD_MS = 200;

/** Drags one finger from the centre of `target`. Playwright's touchscreen API has only `tap`. */
export async function swipeHorizontally(target: Locator, distancePx: number) {
  const page = target.page();
  await target.tap({ trial: true });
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
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
