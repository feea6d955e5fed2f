import { DEV_TEAM_EMAIL } from '@mesura/dev-backend/startDevBackend';
import type { Page } from '@playwright/test';
import type { TestBackend } from './backend';
import { expect } from './journey';

/** Signs the app in through the real route, without using its screens. */
export async function signInWithoutUi(page: Page, backend: TestBackend, email: string) {
  await page.evaluate((address) => mesuraDev.runtime.account.requestCode(address), email);
  await page.evaluate(
    ([address, code]) => mesuraDev.runtime.account.signInWithCode(address, code),
    [email, backend.mailbox.codeFor(email)],
  );
}

export async function signInToInbox(page: Page, backend: TestBackend) {
  await page.goto(`${backend.url}/inbox`);
  await page.getByLabel('Team email').fill(DEV_TEAM_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(backend.mailbox.codeFor(DEV_TEAM_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByRole('heading', { name: 'Conversations' })).toBeVisible();
}

export const sendTeamReply = (backend: TestBackend, text: string) =>
  backend.as().post('/dev/support/reply', { text });
