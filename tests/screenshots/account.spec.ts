import { signInWithoutUi } from '../support/account';
import { expect } from '../support/journey';
import { tour } from '../support/tour';

const EMAIL = 'alex@example.com';

tour('sign-in and account', async ({ app, page, backend, t, shot }) => {
  const emailInput = page.getByRole('textbox', { name: t('account:email.label') });
  const codeInput = page.getByRole('textbox', { name: t('account:code.label', { length: 6 }) });
  await app.open();
  await app.tap(t('settings:title'));
  await app.tap(new RegExp(t('account:summary.guest')));
  await shot('account-guest');

  await app.tap(t('account:options.email'));
  await shot('account-email');
  await emailInput.fill('alex@example');
  await app.tap(t('account:email.submit'));
  await shot('account-email-invalid');

  await emailInput.fill(EMAIL);
  await app.tap(t('account:email.submit'));
  await codeInput.fill('482');
  await shot('account-code');
  const code = backend.mailbox.codeFor(EMAIL);
  await codeInput.fill(code === '482000' ? '482001' : '482000');
  await app.advanceClock(30_000);
  await expect(app.text(t('account:code.invalid'))).toBeVisible();
  await shot('account-code-invalid');

  await codeInput.fill(code);
  await expect(app.button(t('account:signOut.label'))).toBeVisible();
  await shot('account-signed-in');
  await app.tap(t('account:signOut.label'));
  await shot('account-sign-out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('account:signOut.label') })
    .click();
  await expect(app.text(t('account:signedOutNotice'))).toBeVisible();
  await shot('account-signed-out');

  await signInWithoutUi(page, backend, 'sam@example.com');
  await shot('account-diary-conflict');
});

tour('account deletion', async ({ app, page, backend, context, t, shot }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await app.tap(t('settings:title'));
  await app.tap(t('account:deletion.title'));
  await shot('account-delete');

  await context.setOffline(true);
  await app.tap(t('account:deletion.account.label'));
  await shot('account-delete-confirm');
  await app.tap(t('account:deletion.confirm'));
  await shot('account-delete-offline');
});
