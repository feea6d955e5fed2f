import type { Locator } from '@playwright/test';

/**
 * Taps `target` once its sheet, if it has one, has slid in. A dropped animation frame passes
 * Playwright's stability check, and the click then lands on the control below.
 */
export async function tapAfterSheetOpens(target: Locator) {
  await target.evaluate(async (element) => {
    const sheet = element.closest('[role=dialog]');
    while (sheet && sheet.getBoundingClientRect().bottom > innerHeight) {
      await new Promise(requestAnimationFrame);
    }
  });
  await target.tap();
}
