import { sessions } from '@mesura/backend/db/schema/accounts';
import { signInWithoutUi } from '../support/account';
import { expect, test } from '../support/screenshots';

const EMAIL = 'alex@example.com';

test('sign-in and account', async ({ app, page, backend, t, captureScreen }) => {
  const emailInput = page.getByRole('textbox', { name: t('account:email.label') });
  const codeInput = page.getByRole('textbox', { name: t('account:code.label', { length: 6 }) });
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(new RegExp(t('account:summary.guest')));
  await captureScreen('account-guest');

  await app.tap(t('account:options.email'));
  await captureScreen('account-email');
  await emailInput.fill('alex@example');
  await app.tap(t('account:email.submit'));
  await captureScreen('account-email-invalid');

  await emailInput.fill(EMAIL);
  await app.tap(t('account:email.submit'));
  await codeInput.fill('482');
  await captureScreen('account-code');
  const code = backend.mailbox.codeFor(EMAIL);
  await codeInput.fill(code === '482000' ? '482001' : '482000');
  await app.advanceClock(30_000);
  await expect(app.text(t('account:code.invalid'))).toBeVisible();
  await captureScreen('account-code-invalid');

  await codeInput.fill(code);
  await expect(app.button(t('account:signOut.label'))).toBeVisible();
  await captureScreen('account-signed-in');
  await app.tap(t('account:signOut.label'));
  await captureScreen('account-sign-out');
  await app.tap(new RegExp(`^${t('account:signOut.lock.title')}`));
  await expect(app.text(t('account:signOut.lock.done'))).toBeVisible();
  await captureScreen('account-signed-out');

  await page.evaluate(() => mesuraDev.skipOnboarding(mesuraDev.runtime));
  await signInWithoutUi(page, backend, EMAIL);
  await expect(app.text(t('account:merge.title'))).toBeVisible();
  await captureScreen('account-merge');

  await backend.db.delete(sessions);
  await app.restart();
  await expect(app.text(t('account:signedOutNotice'))).toBeVisible();
  await captureScreen('account-session-ended');
  await expect(app.button(t('backup:import.welcomeAction'))).toBeHidden();
});

test('two guest diaries', async ({ app, page, backend, t, captureScreen }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await page.evaluate(async () => {
    await mesuraDev.runtime.account.signOut();
    await mesuraDev.skipOnboarding(mesuraDev.runtime);
  });
  await signInWithoutUi(page, backend, EMAIL);
  await app.tap(t('account:merge.decline'));
  await page.evaluate(() => mesuraDev.runtime.account.signOutKeepingDiary());
  await app.tap(t('settings:title'));
  await app.tap(new RegExp(`^${t('account:summary.guest')}`));
  await captureScreen('account-guest-diaries');

  await app.tap(new RegExp(`^${t('account:guestDiary.title')}`));
  await expect.poll(() => page.evaluate(() => mesuraDev.runtime.diaries.getOpenId())).toBe(2);
});

test('account deletion', async ({ app, page, backend, context, t, captureScreen }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await app.tap(t('settings:title'));
  await app.tap(t('account:deletion.title'));
  await captureScreen('account-delete');

  await context.setOffline(true);
  await app.tap(t('account:deletion.account.label'));
  await captureScreen('account-delete-confirm');
  await app.tap(t('account:deletion.confirm'));
  await captureScreen('account-delete-offline');
  await app.tap(t('account:deletion.phone.label'));
  await captureScreen('account-delete-phone-confirm');
});

test('account deleted on another phone', async ({ app, page, backend, t, captureScreen }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await (await backend.signIn(EMAIL)).delete('/account');
  await app.restart();
  await expect(app.text(t('account:deletedNotice.title'))).toBeVisible();
  await captureScreen('account-deleted-elsewhere');

  await app.tap(t('account:deletedNotice.erase'));
  await app.tap(t('account:deletion.confirm'));
  await expect(app.text(t('account:deletion.phone.done'))).toBeVisible();
});
