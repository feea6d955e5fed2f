import { accounts, sessions } from '@mesura/backend/db/schema/accounts';
import { signInWithoutUi } from '../support/account';
import { expect, test } from '../support/journey';

const EMAIL = 'ana@mesura.test';

const getCodeInput = (page) => page.getByRole('textbox', { name: '6-digit code' });
const getTodayTab = (page) => page.getByRole('tab', { name: 'Today' });
const readProfile = (page) => page.evaluate(() => mesuraDev.runtime.profile.current());
const readCredentials = (page) =>
  page.evaluate(() => mesuraDev.runtime.session.store.getState().credentials);

async function requestCode({ app, page }, typedEmail: string) {
  await app.tap('Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(typedEmail);
  await app.tap('Send code');
  await expect(app.text('Check your email')).toBeVisible();
}

async function signIn({ app, page, backend }, email: string) {
  await requestCode({ app, page }, email);
  await getCodeInput(page).fill(backend.mailbox.codeFor(email));
}

async function confirmDeletion(app, buttonName: string) {
  await app.tap('Settings');
  await app.tap('Delete account and data');
  await app.tap(buttonName);
  await app.tap('Delete forever');
}

test('email sign-in over SMTP succeeds after an incorrect code', async ({ app, page, backend }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap(/^Guest/);
  await requestCode({ app, page }, ' Ana@Mesura.test ');
  const code = backend.mailbox.codeFor(EMAIL);

  await getCodeInput(page).fill(code === '000000' ? '000001' : '000000');
  await expect(app.text(/That code isn't right/)).toBeVisible();
  await getCodeInput(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.text(EMAIL)).toBeVisible();
  await expect(app.button('Sign out')).toBeVisible();
});

test('Sign in with Apple on Welcome starts a session that survives a restart', async ({
  app,
  page,
}) => {
  await app.install();
  await app.tap('Continue with Apple');
  await expect(app.button('Continue without account')).toBeHidden();

  await app.restart();
  expect((await readCredentials(page)).account.email).toBe('apple@mesura.test');
});

test('sign-out revokes the token', async ({ app, page, backend }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  const { token } = await readCredentials(page);

  await app.tap('Settings');
  await app.tap(/^ana@/);
  await app.tap('Sign out');
  await app.tap(/^Sign out and lock my diary/);

  await expect(app.button('Continue without account')).toBeVisible();
  expect((await backend.as(token).get('/allowance')).statusCode).toBe(401);
});

test('a 401 returns to Welcome with the diary untouched', async ({ app, page, backend }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  const expectedProfile = await readProfile(page);

  await backend.db.delete(sessions);
  await app.restart();
  await expect(app.text("You're signed out. Your diary is still here.")).toBeVisible();

  await signIn({ app, page, backend }, EMAIL);
  await expect(getTodayTab(page)).toBeVisible();
  expect(await readProfile(page)).toEqual(expectedProfile);
});

test('a guest who signs in to an account with a locked diary can merge the two', async ({
  app,
  page,
  backend,
}) => {
  const countLoggedDays = () => page.evaluate(() => mesuraDev.runtime.diary.loggedDayCount());
  await app.open({ heightCm: 165 });
  await signInWithoutUi(page, backend, EMAIL);
  await page.evaluate(() => mesuraDev.runtime.account.signOut());
  await app.tap('Continue without account');
  expect(await readProfile(page)).toBeNull();
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 3));
  const expectedCount = await countLoggedDays();

  await app.tap('Settings');
  await app.tap(/^Guest/);
  await signIn({ app, page, backend }, EMAIL);
  await expect(app.text('Merge your two diaries?')).toBeVisible();
  await app.restart();
  await app.tap('Merge diaries');

  await expect(app.text('Your diaries are merged.')).toBeVisible();
  expect([(await readProfile(page)).heightCm, await countLoggedDays()]).toEqual([
    165,
    expectedCount,
  ]);
});

test('Delete account removes the server record and wipes the phone', async ({
  app,
  page,
  backend,
}) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await confirmDeletion(app, 'Delete account');

  await expect(app.text('Your account and data have been deleted.')).toBeVisible();
  expect(await backend.db.$count(accounts)).toBe(0);
  await app.restart();
  expect([await readProfile(page), await readCredentials(page)]).toEqual([null, null]);
});

test('Delete account deletes nothing while offline', async ({ app, page, backend, context }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await context.setOffline(true);
  await confirmDeletion(app, 'Delete account');

  await expect(app.text('Nothing was deleted. Connect and try again.')).toBeVisible();
  expect(await readProfile(page)).not.toBeNull();
});

test('Delete data wipes the phone while offline', async ({ app, page, backend, context }) => {
  await app.open();
  await signInWithoutUi(page, backend, EMAIL);
  await context.setOffline(true);
  await confirmDeletion(app, 'Delete data');

  await expect(app.text('The data on this phone has been deleted.')).toBeVisible();
  expect(await readProfile(page)).toBeNull();
});

test("the dev panel's Pro login is Pro on the server", async ({ app, page, backend }) => {
  await app.install();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Free user' }).tap());
  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Pro user' }).tap());
  await expect(getTodayTab(page)).toBeVisible();

  const allowance = await backend.as((await readCredentials(page)).token).get('/allowance');
  expect(allowance.json().scans.limit).toBeNull();
});
