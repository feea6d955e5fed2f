import { readFileSync } from 'node:fs';
import { API_PAGE_PATH, renderApiPage } from './renderApiPage';

test('docs/api.md matches the contract (update it with `npm run docs:api`)', () => {
  expect(readFileSync(API_PAGE_PATH, 'utf8')).toBe(renderApiPage());
});
