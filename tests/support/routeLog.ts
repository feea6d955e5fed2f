import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test, type Page } from '@playwright/test';
import type { NavigationState } from '@react-navigation/native';

/** The root navigator declares only one of these at a time. */
const STAGE_ROUTE_NAMES = ['Welcome', 'Onboarding', 'Tabs'];

/** Playwright empties `outputDir` before each run, so the log has no stale lines. */
const getLogPath = () => path.join(test.info().project.outputDir, 'captured-routes.jsonl');

/** React Navigation registers its container in this global, by default a WeakMap, for devtools. */
export const exposeNavigation = (page: Page) =>
  page.addInitScript(() => (globalThis.REACT_NAVIGATION_DEVTOOLS = new Map()));

export async function logNavigationState(page: Page) {
  const state = await page.evaluate(() =>
    [...REACT_NAVIGATION_DEVTOOLS.keys()].at(-1)?.getRootState(),
  );
  if (state) await appendFile(getLogPath(), `${JSON.stringify(state)}\n`);
}

/** Returns `state` and the states of the navigators nested in its focused route. */
const listFocusedNavigators = (state?: NavigationState): NavigationState[] =>
  state ? [state, ...listFocusedNavigators(state.routes[state.index].state)] : [];

/** Returns the routes that a navigator declared and that no logged state had in front. */
export async function findUncapturedRoutes() {
  const lines = (await readFile(getLogPath(), 'utf8')).trim().split('\n');
  const navigators = lines.flatMap((line) => listFocusedNavigators(JSON.parse(line)));
  const declaredNames = new Set([
    ...STAGE_ROUTE_NAMES,
    ...navigators.flatMap(({ routeNames }) => routeNames),
  ]);
  const capturedNames = new Set(navigators.map(({ routes, index }) => routes[index].name));
  return [...declaredNames].filter((name) => !capturedNames.has(name));
}
