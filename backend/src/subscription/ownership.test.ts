import { PRO_DAILY_COACH } from '@mesura/core/limits';
import pLimit from 'p-limit';
import { reserve, settleCall } from '../allowance/ledger';
import { createEmail, setUpBackend } from '../testing/fixtures';
import { fetchUsedScans, MEAL_REPLY, requestScan } from '../testing/meteredCalls';
import { fetchEntitlement, isPro, uploadReceipt } from './testing/storeBackend';

const getBackend = setUpBackend();

const sendStoreEvent = async (event, order = {}) =>
  (
    await getBackend()
      .as()
      .post('/dev/store', { event, ...order })
  ).json();

const restoreReceipt = (user, receipt) =>
  uploadReceipt(user, receipt, { takeOver: false, restore: true });

async function createUser(kind) {
  if (kind === 'guest') return getBackend().guest();
  const email = createEmail();
  return { ...(await getBackend().signIn(email)), email };
}

const placeOrder = async (user) => (await user.post('/subscription/orders')).json();

async function createOwner(kind) {
  const owner = await createUser(kind);
  const { token: receipt } = await sendStoreEvent('buy', await placeOrder(owner));
  return { owner, receipt };
}

const listTransferEmails = ({ email }) =>
  getBackend().mailbox.letters.filter(({ to, subject }) => to === email && /moved/.test(subject));

beforeEach(() => sendStoreEvent('signOut'));

describe('restoring', () => {
  test.each([
    ['guest', 'account'],
    ['guest', 'guest'],
    ['account', 'guest'],
  ])('as %s shares a purchase whose owner is %s', async (claimantKind, ownerKind) => {
    const { owner, receipt } = await createOwner(ownerKind);
    const claimant = await createUser(claimantKind);
    await restoreReceipt(claimant, receipt);
    expect([await isPro(owner), await isPro(claimant)]).toEqual([true, true]);
  });

  test("with takeOver, as version 1.0.0 does, a guest shares an account's purchase", async () => {
    const { owner, receipt } = await createOwner('account');
    const guest = await createUser('guest');
    await uploadReceipt(guest, receipt);
    expect([await isPro(owner), await isPro(guest)]).toEqual([true, true]);
  });

  test('an upload without restore or takeOver leaves the purchase with its owner', async () => {
    const { owner, receipt } = await createOwner('guest');
    const other = await createUser('guest');
    await uploadReceipt(other, receipt, { takeOver: false });
    expect([await isPro(owner), await isPro(other)]).toEqual([true, false]);
  });

  test('a purchase can be restored after its account is deleted', async () => {
    const { owner, receipt } = await createOwner('account');
    await owner.delete('/account');
    const other = await createUser('account');
    await restoreReceipt(other, receipt);
    expect(await isPro(other)).toBe(true);
  });

  test("deleting the account does not reset the purchase's usage", async () => {
    const { owner, receipt } = await createOwner('account');
    getBackend().model.always(MEAL_REPLY);
    await requestScan(owner);
    await owner.delete('/account');
    const guest = await createUser('guest');
    await restoreReceipt(guest, receipt);
    expect(await fetchUsedScans(guest)).toBe(1);
  });

  test('deleting the account does not erase a refund', async () => {
    const { owner, receipt } = await createOwner('guest');
    await sendStoreEvent('refund');
    await owner.delete('/account');
    const response = await restoreReceipt(await createUser('guest'), receipt);
    expect(response.json().entitlement.status).toBe('refunded');
  });
});

describe('a guest who shares a purchase', () => {
  async function createSharingGuest(ownerKind) {
    const { owner, receipt } = await createOwner(ownerKind);
    const guest = await createUser('guest');
    await restoreReceipt(guest, receipt);
    return { owner, guest };
  }

  test('loses Pro after a refund', async () => {
    const { guest } = await createSharingGuest('account');
    await sendStoreEvent('refund');
    expect(await isPro(guest)).toBe(false);
  });

  test('keeps Pro when the owner deletes their account', async () => {
    const { owner, guest } = await createSharingGuest('account');
    await owner.delete('/account');
    expect(await isPro(guest)).toBe(true);
  });

  test.each([
    ['guest', true],
    ['account', false],
  ])('with a %s as owner, signs in to a new account with isPro %s', async (kind, expected) => {
    const { owner, guest } = await createSharingGuest(kind);
    const account = await getBackend().signIn(createEmail(), guest);
    expect([await isPro(owner), await isPro(account)]).toEqual([true, expected]);
  });

  test("adds to the owner's usage", async () => {
    const { owner, guest } = await createSharingGuest('account');
    getBackend().model.always(MEAL_REPLY);
    await requestScan(owner);
    await requestScan(guest);
    expect([await fetchUsedScans(owner), await fetchUsedScans(guest)]).toEqual([2, 2]);
  });
});

test('concurrent calls of several accounts under one purchase stop at one fair-use limit', async () => {
  const { db, clock } = getBackend();
  const users = await Promise.all(Array.from({ length: 3 }, () => createUser('account')));
  async function chargeMessage(index) {
    const attempt = {
      feature: 'coach',
      purchaseKey: 'shared',
      requestKey: `${index}`,
      photoKey: null,
    };
    const { accountId } = users[index % users.length];
    const id = await reserve(
      db,
      { timeZone: 'UTC', attempt: { ...attempt, accountId }, holdMs: 600_000 },
      clock.now(),
    );
    await settleCall(db, id, 'succeeded');
  }
  const limitConcurrency = pLimit(6);
  const results = await Promise.allSettled(
    Array.from({ length: PRO_DAILY_COACH + 10 }, (_, index) =>
      limitConcurrency(chargeMessage, index),
    ),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(PRO_DAILY_COACH);
});

describe('a transfer between accounts', () => {
  let owner, other, receipt;
  beforeEach(async () => {
    ({ owner, receipt } = await createOwner('account'));
    other = await createUser('account');
  });

  test('is not made by restore, which reports needsTakeOver', async () => {
    const response = await restoreReceipt(other, receipt);
    expect(response.json()).toEqual({ entitlement: null, needsTakeOver: true });
    expect(await isPro(owner)).toBe(true);
  });

  test('is not offered for a lapsed purchase', async () => {
    await sendStoreEvent('expire');
    expect((await restoreReceipt(other, receipt)).json().needsTakeOver).toBe(false);
  });

  test('is made by takeOver', async () => {
    await uploadReceipt(other, receipt);
    expect([await isPro(owner), await isPro(other)]).toEqual([false, true]);
  });

  test("appears in the former owner's entitlement", async () => {
    await uploadReceipt(other, receipt);
    expect(await fetchEntitlement(owner)).toMatchObject({ status: 'expired', transferred: true });
  });

  test('sends the former owner one email, also after a retry', async () => {
    await uploadReceipt(other, receipt);
    await uploadReceipt(other, receipt);
    expect(listTransferEmails(owner)).toHaveLength(1);
  });

  test('can be reversed', async () => {
    await uploadReceipt(other, receipt);
    await uploadReceipt(owner, receipt);
    expect([await isPro(owner), await isPro(other)]).toEqual([true, false]);
  });

  test("is not reversed by a renewal that repeats the first buyer's order id", async () => {
    await uploadReceipt(other, receipt);
    await sendStoreEvent('renew');
    expect(await isPro(other)).toBe(true);
  });

  test('by concurrent uploads leaves exactly one account Pro', async () => {
    const users = await Promise.all(Array.from({ length: 6 }, () => createUser('account')));
    await Promise.all(users.map((user) => uploadReceipt(user, receipt)));
    const results = await Promise.all([owner, ...users].map(isPro));
    expect(results.filter(Boolean)).toHaveLength(1);
  });
});

describe('an order', () => {
  test('gives Pro to its buyer when another account uploads the receipt first', async () => {
    const [buyer, other] = [await createUser('account'), await createUser('account')];
    await buyer.post('/dev/store/verification', { available: false });
    const { token } = await sendStoreEvent('buy', await placeOrder(buyer));
    await buyer.post('/dev/store/verification', { available: true });
    await uploadReceipt(other, token, { takeOver: false });
    expect([await isPro(buyer), await isPro(other)]).toEqual([true, false]);
  });

  test('follows a guest who signs in before the payment clears', async () => {
    const guest = await createUser('guest');
    const order = await placeOrder(guest);
    const account = await getBackend().signIn(createEmail(), guest);
    await sendStoreEvent('buy', order);
    expect(await isPro(account)).toBe(true);
  });
});

test("signing in carries over a guest's purchase", async () => {
  const { owner } = await createOwner('guest');
  expect(await isPro(await getBackend().signIn(createEmail(), owner))).toBe(true);
});
