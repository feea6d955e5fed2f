import { createEmail, dumpDatabase, setUpBackend } from '../testing/fixtures';
import { MEAL_REPLY, requestScan } from '../testing/meteredCalls';
import { createIdentifierHasher } from './identifierHasher';
import { hashToken } from './sessions';

const getBackend = setUpBackend();

test('leaves no identifier, session or text of the user in any table', async () => {
  const backend = getBackend();
  const [email, appleUserId, text] = [createEmail(), 'apple-user-1', 'My private question'];
  const user = await backend.signIn(email, await backend.guest());
  const { nonce } = (await user.post('/auth/apple/nonce')).json();
  const credential = await backend.apple.issueCredential({ nonce, email, sub: appleUserId });
  await backend.as().post('/auth/apple', { ...credential, nonce });
  await backend.store.subscribe(backend.app, user.token!);
  backend.model.always(MEAL_REPLY);
  await requestScan(user);
  await user.post('/support/messages', { text });
  await user.post('/auth/email', { email });

  const personalValues = [
    email,
    appleUserId,
    text,
    user.accountId,
    credential.authorizationCode,
    hashToken(user.token),
    createIdentifierHasher(backend.settings)(user.accountId),
  ];
  async function findStoredValues() {
    const dump = await dumpDatabase(backend.db);
    return personalValues.filter((value) => dump.includes(value));
  }

  expect(await findStoredValues()).toEqual(personalValues);
  await user.delete('/account');
  expect(await findStoredValues()).toEqual([]);
});

test("revokes a guest's token", async () => {
  const guest = await getBackend().guest();
  await guest.delete('/account');
  expect((await guest.get('/allowance')).statusCode).toBe(401);
});

test("does not affect another user's messages", async () => {
  const [deleted, other] = [await getBackend().guest(), await getBackend().guest()];
  await other.post('/support/messages', { text: 'Hello' });
  await deleted.delete('/account');
  expect((await other.get('/support/messages')).json().messages).toHaveLength(1);
});

test('confirms the deletion again for the same token', async () => {
  const user = await getBackend().signIn(createEmail());
  await user.delete('/account');
  expect((await user.delete('/account')).json()).toEqual({ deleted: true });
});

test('does not confirm a deletion for a token that was only signed out', async () => {
  const user = await getBackend().signIn(createEmail());
  await user.post('/auth/sign-out');
  expect((await user.delete('/account')).statusCode).toBe(401);
});

test("reports account_deleted to the account's other sessions", async () => {
  const email = createEmail();
  const [phone, otherPhone] = [await getBackend().signIn(email), await getBackend().signIn(email)];
  await phone.delete('/account');
  const response = await otherPhone.get('/allowance');
  expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
});

test('does not reset the code limit of the email address', async () => {
  const email = createEmail();
  const user = await getBackend().signIn(email);
  for (let count = 1; count < 5; count++) await user.post('/auth/email', { email });
  await user.delete('/account');
  expect((await getBackend().as().post('/auth/email', { email })).statusCode).toBe(429);
});

test('revokes a pending sign-in code', async () => {
  const email = createEmail();
  const user = await getBackend().signIn(email);
  await user.post('/auth/email', { email });
  await user.delete('/account');
  const code = getBackend().mailbox.codeFor(email);
  expect((await getBackend().as().post('/auth/email', { email, code })).statusCode).toBe(400);
});
