import { expect, test } from '@playwright/test';
import { findUncapturedRoutes } from '../support/routeLog';

test('every route has a capture in tests/screenshots', async () => {
  expect(await findUncapturedRoutes()).toEqual([]);
});
