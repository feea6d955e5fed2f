import { buildDailyBrief } from '@mesura/core/coach/dailyBrief';
import { compareWeeks } from '@mesura/core/coach/weeklyStats';
import { daysFrom } from '@mesura/core/days';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';

const DAYS = daysFrom('2026-11-19', 49);
const isLowDay = (_, index) => index % 7 >= 5;
const LOW_DAYS = DAYS.filter(isLowDay);

/** A 5:2 diet that averages 2,000 kcal at a constant weight. */
async function openWithConfirmations(isComplete) {
  const { runtime } = await openTestRuntime();
  const lines = DAYS.map((date) => `${date},${LOW_DAYS.includes(date) ? 500 : 2600},85`);
  await importText(runtime, ['Date,Calories,kg', ...lines].join('\n'));
  for (const date of LOW_DAYS) await runtime.diary.setDayComplete(date, isComplete);
  return runtime;
}

test.each([
  [true, 2000],
  [false, 2600],
])('with isComplete %s, the expenditure uses an intake near %d kcal', async (isComplete, kcal) => {
  const { report } = await (await openWithConfirmations(isComplete)).checkIn.loadCurrent();
  expect(report.suggestion.expenditure.intakeKcal).toBeCloseTo(kcal, -2);
});

describe('confirmed low days', () => {
  let runtime;
  beforeEach(async () => {
    runtime = await openWithConfirmations(true);
  });

  test("count in the check-in's average", async () => {
    const { averages } = (await runtime.checkIn.loadCurrent()).report;
    expect(averages).toMatchObject({ fullDayCount: 7, eaten: { kcal: 2000 } });
  });

  test("count in the coach's average", async () => {
    expect(compareWeeks(await runtime.coach.buildRecentDays()).lastWeek.averageKcal).toBe(2000);
  });

  test('are not days on target', async () => {
    const summary = { ...(await runtime.coach.buildSummary()), goal: 'habits' };
    const lowDays = (await runtime.coach.buildRecentDays()).filter((day) => day.isComplete);
    expect(buildDailyBrief(summary, lowDays).stats.slice(1)).toEqual([
      { kind: 'daysLogged', value: 4 },
      { kind: 'daysOnTarget', value: 0 },
    ]);
  });

  test('stay revoked after the import of an older export', async () => {
    const [date] = LOW_DAYS;
    const text = await readExportText(runtime.backup, 'everything');
    await runtime.diary.setDayComplete(date, false);
    await importText(runtime, text);
    expect(await runtime.diary.totalsBetween(date, date)).toMatchObject([{ isComplete: false }]);
  });
});
