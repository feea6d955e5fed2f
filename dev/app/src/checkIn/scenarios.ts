import { addDays } from '@mesura/core/days';
import { checkIns } from '@/db/schema/checkIns';
import { targetPeriods } from '@/db/schema/profile';
import { recordCurrentTargets } from '@/features/profile';
import type { Runtime } from '@/runtime/createRuntime';
import { loadSampleHistory } from '../samples/loadSampleHistory';
import { skipOnboarding } from '../samples/person';

async function loadDiet(runtime: Runtime, dayCount: number, goalLossKg: number) {
  const { calendar, checkIn, db, profile } = runtime;
  if (!profile.current()) await skipOnboarding(runtime);
  await profile.updateDetails({ goal: 'fat_loss' });
  await db.write(async (sql) => {
    await sql.delete(checkIns);
    await sql.delete(targetPeriods);
    await recordCurrentTargets(sql, addDays(calendar.today(), -dayCount));
  });
  const { weightKg } = profile.current()!;
  await profile.setGoalWeight(weightKg - goalLossKg, weightKg + 2);
  await loadSampleHistory(runtime, dayCount);
  await checkIn.seenId.set(null);
}

export const checkInScenarios = {
  loadReadyCheckIn: (runtime: Runtime) => loadDiet(runtime, 30, 6),
  loadEarlyCheckIn: (runtime: Runtime) => loadDiet(runtime, 10, 6),
  loadReachedGoal: (runtime: Runtime) => loadDiet(runtime, 30, 0),
  async receiveSuspiciousReading(runtime: Runtime) {
    const { calendar, clock, profile, weight } = runtime;
    if (!profile.current()) await skipOnboarding(runtime);
    const ownKg = weight.store.getState().latest?.kg ?? profile.current()!.weightKg;
    await weight.record({ kg: ownKg, loggedAt: clock.now() - 1 });
    const kg = ownKg > 70 ? 58 : 85;
    await weight.importReadings([{ date: calendar.today(), kg, loggedAt: clock.now() }]);
  },
};
