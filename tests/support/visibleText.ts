import type { Page } from '@playwright/test';

export const DEV_TOOLS_SELECTOR =
  '[aria-label="Open dev panel"], [aria-label="Local store"], [data-testid="dev-notice"]';

const TEXT_ATTRIBUTES = ['aria-label', 'aria-valuetext', 'placeholder', 'alt'];

/** Returns every rendered text node and accessibility label, except those of the dev tools. */
export const readVisibleTexts = (page: Page) =>
  page.evaluate(
    ({ attributes, devToolsSelector }) =>
      [...document.body.querySelectorAll('*')]
        .filter((element) => element.checkVisibility() && !element.closest(devToolsSelector))
        .flatMap((element) => [
          ...attributes.map((attribute) => element.getAttribute(attribute)),
          ...[...element.childNodes]
            .filter((node) => node.nodeType === Node.TEXT_NODE)
            .map((node) => node.textContent.trim()),
        ])
        .filter(Boolean),
    { attributes: TEXT_ATTRIBUTES, devToolsSelector: DEV_TOOLS_SELECTOR },
  );
