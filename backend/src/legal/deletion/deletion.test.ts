import { hashToken } from '../../auth/sessions';
import { createEmail, dumpDatabase, setUpBackend } from '../../testing/fixtures';

const PATH = '/legal/delete-account';
const getBackend = setUpBackend();

const postForm = (fields, url = PATH) =>
  getBackend()
    .as()
    .post(url, String(new URLSearchParams(fields)), {
      'content-type': 'application/x-www-form-urlencoded',
    });

async function requestCode(email) {
  await postForm({ email });
  return getBackend().mailbox.codeFor(email);
}

async function createUser() {
  const email = createEmail();
  const user = await getBackend().signIn(email);
  const hasAccount = async () => (await user.get('/allowance')).statusCode === 200;
  return { email, accountId: user.accountId, hasAccount };
}

test.each([
  ['en', 'Delete your account'],
  ['es-MX', 'Elimina tu cuenta'],
])('serves the page for Accept-Language %s without a token', async (tags, title) => {
  const response = await getBackend().as().get(PATH, { 'accept-language': tags });
  expect(response.body).toContain(`<h1>${title}</h1>`);
});

test('a valid code removes every identifier of the account', async () => {
  const { email, accountId } = await createUser();
  await postForm({ email, code: await requestCode(email) });
  const dump = await dumpDatabase(getBackend().db);
  expect([email, hashToken(email), accountId].filter((value) => dump.includes(value))).toEqual([]);
});

test('normalizes the case and whitespace of the email address', async () => {
  const { email, hasAccount } = await createUser();
  await postForm({ email: ` ${email.toUpperCase()} `, code: await requestCode(email) });
  expect(await hasAccount()).toBe(false);
});

test('an empty code does not delete the account', async () => {
  const { email, hasAccount } = await createUser();
  await requestCode(email);
  await postForm({ email, code: '' });
  expect(await hasAccount()).toBe(true);
});

test("another address's code does not delete the account", async () => {
  const { email, hasAccount } = await createUser();
  await postForm({ email, code: await requestCode(createEmail()) });
  expect(await hasAccount()).toBe(true);
});

test('a sign-in code does not delete the account', async () => {
  const { email, hasAccount } = await createUser();
  await getBackend().as().post('/auth/email', { email });
  await postForm({ email, code: getBackend().mailbox.codeFor(email) });
  expect(await hasAccount()).toBe(true);
});

test('the code request does not reveal whether the address has an account', async () => {
  const getPage = async (email) => (await postForm({ email })).body.replaceAll(email, '');
  expect(await getPage(createEmail())).toBe(await getPage((await createUser()).email));
});

test('reports a missing account after the code is verified', async () => {
  const email = createEmail();
  const response = await postForm({ email, code: await requestCode(email) });
  expect(response.body).toContain(`No Mesura account uses ${email}`);
});

test('responds with 429 to the sixth code request in an hour', async () => {
  const email = createEmail();
  for (let requestCount = 0; requestCount < 5; requestCount++) await postForm({ email });
  expect((await postForm({ email })).statusCode).toBe(429);
});

test('shows a validation error in the language of the form', async () => {
  const response = await postForm({ email: 'ana' }, `${PATH}?lang=es`);
  expect(response.body).toContain('Escribe un correo');
});

test('escapes an invalid address when it redisplays the form', async () => {
  const response = await postForm({ email: '"><b>' });
  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
});
