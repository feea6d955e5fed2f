import { oats } from '@mesura/core/diary/testing/foods';
import { skipOnboarding } from '@mesura/dev-app/src/samples/person';
import { foodEntries } from '@/db/schema/diary';
import { ANA, setUpAccount } from './setUpAccount';

/** A phone on which Ana is signed in and has logged one food. */
export async function setUpDiaries(options = {}) {
  const fixture = await setUpAccount(options);
  const { getRuntime } = fixture;

  /** Completes Onboarding first, if the open diary has no profile. */
  async function logFood(name: string) {
    const runtime = getRuntime();
    if (!runtime.profile.current()) await skipOnboarding(runtime);
    const date = runtime.calendar.today();
    await runtime.diary.log({ date, slot: 'lunch', source: 'manual', items: [{ ...oats, name }] });
  }

  async function listFoods() {
    const entries = await getRuntime().db.read((sql) => sql.select().from(foodEntries));
    return entries.map(({ name }) => name).sort();
  }

  await fixture.signIn(ANA);
  await logFood('Ana food');
  return {
    ...fixture,
    logFood,
    listFoods,
    signOut: () => getRuntime().account.signOut(),
    continueAsGuest: () => getRuntime().account.continueAsGuest(),
  };
}
