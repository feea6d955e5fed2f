import fc from 'fast-check';
import { fastSessions } from '@/db/schema/habits';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { planFasts } from './planFasts';

const FAST = { schedule: '16_8', targetHours: 16, state: 'broken', timeZone: 'UTC' };

const createFasts = (idPrefix) =>
  fc.array(fc.tuple(fc.nat(40), fc.nat(8)), { minLength: 1 }).map((intervals) =>
    intervals.map(([startAt, duration], index) => ({
      ...FAST,
      id: `${idPrefix}${index}`,
      startAt,
      endAt: startAt + duration,
    })),
  );

test('adds exactly the fasts that overlap no stored fast', async () => {
  const { db } = (await openTestRuntime()).runtime;
  await fc.assert(
    fc.asyncProperty(createFasts('stored'), createFasts('new'), async (storedFasts, fasts) => {
      const plan = await db.write(async (sql) => {
        await sql.delete(fastSessions);
        await sql.insert(fastSessions).values(storedFasts);
        return planFasts(sql, fasts, {});
      });
      const isDisjoint = ({ startAt, endAt }) =>
        storedFasts.every((stored) => stored.endAt <= startAt || endAt <= stored.startAt);
      expect(plan.added).toEqual(fasts.filter(isDisjoint));
    }),
    { seed: 20, numRuns: 60 },
  );
});
