import { hashToken } from '@mesura/backend/auth/sessions';
import { setUpBackend, waitUntil } from '@mesura/backend/testing/fixtures';
import { requestScan } from '@mesura/backend/testing/meteredCalls';

const getBackend = setUpBackend();

async function hasBlockedStatement() {
  const { rowCount } = await getBackend().db.$client.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

/** Locks and then deletes the account, as a sign-in does to a guest, while a request is running. */
async function deleteAccountDuring(guest, sendRequest) {
  const client = await getBackend().db.$client.connect();
  try {
    await client.query('BEGIN');
    const { rows } = await client.query(
      'SELECT id FROM accounts WHERE id = (SELECT account_id FROM sessions WHERE token_hash = $1) FOR UPDATE',
      [hashToken(guest.token)],
    );
    const response = sendRequest(guest);
    await waitUntil(hasBlockedStatement);
    await client.query('DELETE FROM accounts WHERE id = $1', [rows[0].id]);
    await client.query('COMMIT');
    return await response;
  } finally {
    client.release(true);
  }
}

test.each([
  ['scan', requestScan],
  ['support message', async (guest) => guest.post('/support/messages', { text: 'Hello' })],
])(
  'the first %s of an account that is being deleted gets a 401',
  async (_description, sendRequest) => {
    const guest = await getBackend().guest();
    expect((await deleteAccountDuring(guest, sendRequest)).statusCode).toBe(401);
  },
);

test('a later scan does not deadlock with the deletion', async () => {
  const guest = await getBackend().guest();
  await requestScan(guest);
  expect((await deleteAccountDuring(guest, requestScan)).statusCode).toBe(401);
});
