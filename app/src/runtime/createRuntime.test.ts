import { oats } from '@mesura/core/diary/testing/foods';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { openTestRuntime } from '../../../tests/support/runtime';

test("a launch reads Today's rows within 8 queries", async () => {
  const { runtime, restart } = await openTestRuntime();
  await runtime.session.save({ token: 'device-token' });
  const date = runtime.calendar.today();
  await runtime.diary.log({ date, slot: 'lunch', source: 'manual', items: [oats] });
  const { Database } = await initSqlJs();
  const spies = ['prepare', 'exec'].map((method) => jest.spyOn(Database.prototype, method));

  const { diary } = await restart();

  const statements = spies.flatMap(({ mock }) => mock.calls.map(([statement]) => statement));
  const queries = statements.filter((statement) => !/^PRAGMA \w+ =/.test(statement));
  expect(diary.store.getState().rows).toHaveLength(1);
  expect(queries.length).toBeLessThanOrEqual(8);
});
