import type { Page } from '@playwright/test';
import { DEV_TOOLS_SELECTOR } from './visibleText';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();
const EXCLUDED_SELECTOR = `${DEV_TOOLS_SELECTOR}, :is([aria-hidden=true], ${DEV_TOOLS_SELECTOR}) *`;

/** Returns the name and size of each visible control smaller than MIN_TARGET_SIZE. */
export async function findSmallTouchTargets(page: Page) {
  const controls = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(${EXCLUDED_SELECTOR}):visible`)
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}
