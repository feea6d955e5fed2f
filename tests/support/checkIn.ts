import type { checkInScenarios } from '@mesura/dev-app/src/checkIn/scenarios';
import type { Page } from '@playwright/test';

export const runScenario = (page: Page, scenario: keyof typeof checkInScenarios) =>
  page.evaluate((name) => mesuraDev[name](mesuraDev.runtime), scenario);
