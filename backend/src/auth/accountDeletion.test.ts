import { createEmail, dumpDatabase, setUpBackend } from '../testing/fixtures';
import { MEAL_REPLY, requestScan } from '../testing/meteredCalls';
import { hashToken } from './sessions';

const getBackend = setUpBackend();

test('leaves no identifier, hash or text of the user in any table', async () => {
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
    ...[email, user.accountId, user.token].map(hashToken),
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
