import fc from 'fast-check';
import { DAY_MS } from '../days';
import { deriveEntitlement, grantsPro, selectPurchase } from './entitlement';
import { mergePurchase } from './purchase';

const toInstant = (dayIndex) => dayIndex * DAY_MS;

const buildPeriod = (overrides = {}) => ({
  id: 'first',
  plan: 'monthly',
  trial: false,
  refunded: false,
  startsAt: 0,
  endsAt: toInstant(30),
  asOf: 0,
  ...overrides,
});

const buildPurchase = (overrides = {}) => ({
  store: 'app_store',
  id: 'purchase',
  sandbox: false,
  periods: [buildPeriod()],
  ...overrides,
});

const buildRenewal = (intent, overrides = {}) => ({
  renewal: { intent, asOf: toInstant(5), ...overrides },
});

const inGrace = buildRenewal('retry_payment', { graceEndsAt: toInstant(46) });
const secondPeriod = { id: 'second', startsAt: toInstant(30), endsAt: toInstant(60) };

describe('deriveEntitlement', () => {
  test.each([
    ['trial', 10, true, { periods: [buildPeriod({ trial: true })] }],
    ['active', 10, true, {}],
    ['cancelled', 29, true, buildRenewal('cancel')],
    ['grace', 45, true, inGrace],
    ['on_hold', 46, false, inGrace],
    ['on_hold', 31, false, buildRenewal('retry_payment')],
    ['paused', 31, false, buildRenewal('pause')],
    ['pending', 10, false, buildRenewal('await_first_payment')],
    ['active', 32, true, buildRenewal('renew')],
    ['active', 32, true, { periods: [buildPeriod({ trial: true })] }],
    ['expired', 33, false, buildRenewal('renew')],
    ['expired', 31, false, buildRenewal('renew', { asOf: toInstant(31) })],
    ['expired', 30, false, buildRenewal('cancel')],
    ['expired', 1, false, { sandbox: true }],
    ['refunded', 10, false, { periods: [buildPeriod({ refunded: true })] }],
    ['refunded', 11, false, { voidedPeriodIds: ['first'] }],
  ])('status is %s on day %i, with Pro %s', (status, dayIndex, expectedIsPro, overrides) => {
    const now = toInstant(dayIndex);
    const entitlement = deriveEntitlement(buildPurchase(overrides), now);
    expect([entitlement.status, grantsPro(entitlement, now)]).toEqual([status, expectedIsPro]);
  });

  test.each([
    ['renew', toInstant(30)],
    ['cancel', undefined],
  ])('a trial with intent %s has firstChargeAt %s', (intent, expected) => {
    const periods = [buildPeriod({ trial: true })];
    const purchase = buildPurchase({ periods, ...buildRenewal(intent) });
    expect(deriveEntitlement(purchase, toInstant(10)).firstChargeAt).toBe(expected);
  });

  test('a scheduled plan change sets nextPlan and keeps plan', () => {
    const purchase = buildPurchase(buildRenewal('renew', { plan: 'yearly' }));
    expect(deriveEntitlement(purchase, toInstant(10))).toMatchObject({
      plan: 'monthly',
      nextPlan: 'yearly',
    });
  });

  test('a refund of an earlier period leaves a later paid period active', () => {
    const periods = [
      buildPeriod({ refunded: true, asOf: toInstant(35) }),
      buildPeriod(secondPeriod),
    ];
    expect(deriveEntitlement(buildPurchase({ periods }), toInstant(40)).status).toBe('active');
  });

  test('a cancellation that predates a resubscription is ignored', () => {
    const periods = [buildPeriod(), buildPeriod({ ...secondPeriod, asOf: toInstant(30) })];
    const purchase = buildPurchase({ periods, ...buildRenewal('cancel') });
    expect(deriveEntitlement(purchase, toInstant(40)).status).toBe('active');
  });

  test('a sandbox period lasts one day at most', () => {
    expect(deriveEntitlement(buildPurchase({ sandbox: true }), 0).until).toBe(DAY_MS);
  });

  test('a replaced purchase has no entitlement', () => {
    expect(deriveEntitlement(buildPurchase({ replaced: true }), 0)).toBeNull();
  });
});

describe('selectPurchase', () => {
  test('a paid purchase outranks a sandbox purchase that lasts longer', () => {
    const paid = buildPurchase({ periods: [buildPeriod({ endsAt: 1000 })] });
    const sandbox = buildPurchase({ id: 'sandbox', sandbox: true });
    expect(selectPurchase([sandbox, paid], 0).purchase).toBe(paid);
  });
});

describe('mergePurchase', () => {
  // Few distinct values, so that reports often collide on id and timestamp.
  const instant = fc.integer({ min: 0, max: 4 }).map(toInstant);
  const plan = fc.constantFrom('monthly', 'yearly');
  const periodId = fc.constantFrom('a', 'b', 'c');
  const period = fc.record({
    id: periodId,
    plan,
    trial: fc.boolean(),
    refunded: fc.boolean(),
    startsAt: instant,
    endsAt: instant,
    asOf: instant,
  });
  const renewal = fc.record({
    intent: fc.constantFrom('renew', 'cancel', 'retry_payment', 'pause', 'await_first_payment'),
    plan: fc.option(plan, { nil: undefined }),
    graceEndsAt: fc.option(instant, { nil: undefined }),
    asOf: instant,
  });
  const report = fc
    .record({
      periods: fc.array(period, { minLength: 1, maxLength: 2 }),
      renewal: fc.option(renewal, { nil: undefined }),
      voidedPeriodIds: fc.array(periodId, { maxLength: 1 }),
      replaced: fc.boolean(),
    })
    .map(buildPurchase);

  /** Serialises after each merge, as the database does. */
  const mergeReports = (reports) =>
    reports.reduce(
      (stored, next) => JSON.parse(JSON.stringify(mergePurchase(stored, next))),
      reports[0],
    );

  test('repeated and reordered reports give the same purchase', () => {
    const deliveries = fc.array(report, { minLength: 1, maxLength: 8 }).chain((reports) => {
      const repeated = [...reports, ...reports];
      const shuffled = fc.shuffledSubarray(repeated, { minLength: repeated.length });
      return fc.tuple(fc.constant(reports), shuffled);
    });
    fc.assert(
      fc.property(deliveries, ([inOrder, shuffled]) => {
        expect(mergeReports(shuffled)).toEqual(mergeReports(inOrder));
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  test.each([
    ['an older', 1, true],
    ['a simultaneous', 2, true],
    ['a newer', 3, false],
  ])('after %s paid report (asOf %i), refunded is %s', (_description, asOf, expectedRefunded) => {
    const refund = buildPurchase({ periods: [buildPeriod({ refunded: true, asOf: 2 })] });
    const paid = buildPurchase({ periods: [buildPeriod({ asOf })] });
    expect(mergePurchase(refund, paid).periods[0].refunded).toBe(expectedRefunded);
  });
});
