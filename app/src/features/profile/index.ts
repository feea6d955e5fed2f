import type { Day } from '@mesura/core/days';
import type { Nutrients } from '@mesura/core/nutrition';
import { gte } from 'drizzle-orm';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Sql } from '@/db/database';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { profiles, targetPeriods, type Profile, type TargetPeriod } from '@/db/schema/profile';
import type { Foundation } from '@/runtime/foundation';
import { computeTargets, toTargetColumns, type PersonalDetails } from './personalDetails';

export type NewProfile = Omit<typeof profiles.$inferInsert, 'id' | 'createdAt'>;
export type ProfileFeature = ReturnType<typeof createProfile>;

export interface ProfileState {
  /** `null` until Onboarding is done. */
  profile: Profile | null;
  /** Oldest first. */
  periods: TargetPeriod[];
}

export const targetsOf = ({ kcalTarget, proteinG, carbsG, fatG }: Profile): Nutrients => ({
  kcal: kcalTarget,
  proteinG,
  carbsG,
  fatG,
});

/** Days before the first period take its targets. */
export function targetsOn(periods: TargetPeriod[], day: Day): Nutrients | null {
  const period = periods.findLast(({ since }) => since <= day) ?? periods[0];
  if (!period) return null;
  const { since, ...targets } = period;
  return targets;
}

async function readState(sql: Sql): Promise<ProfileState> {
  const [[profile = null], periods] = await Promise.all([
    sql.select().from(profiles).limit(1),
    sql.select().from(targetPeriods).orderBy(targetPeriods.since),
  ]);
  return { profile, periods };
}

/** Starts a target period on `since` if the profile's targets differ from those of that day. */
export async function recordCurrentTargets(sql: Sql, since: Day) {
  const { profile, periods } = await readState(sql);
  if (!profile || shallow(targetsOn(periods, since), targetsOf(profile))) return;
  // After travel to an earlier time zone, a period can start after `since`.
  await sql.delete(targetPeriods).where(gte(targetPeriods.since, since));
  await sql.insert(targetPeriods).values({ since, ...targetsOf(profile) });
}

export function createProfile({ calendar, clock, db, events, i18n, newId }: Foundation) {
  const store = createStore<ProfileState>(() => ({ profile: null, periods: [] }));

  async function publish(state: ProfileState) {
    const language = state.profile?.language;
    if (language && language !== i18n.language) await i18n.changeLanguage(language);
    store.setState(state);
  }

  async function change(write: (sql: Sql) => PromiseLike<unknown>) {
    const since = calendar.today();
    const state = await db.write(async (sql) => {
      await write(sql);
      await recordCurrentTargets(sql, since);
      return readState(sql);
    });
    await publish(state);
    events.emit('profileChanged');
  }

  const update = (values: Partial<NewProfile>) => change((sql) => sql.update(profiles).set(values));

  /** Recomputes the targets from the resulting details, unless they are marked as edited. */
  const updateAndRecompute = (values: Partial<NewProfile>) =>
    change(async (sql) => {
      await sql.update(profiles).set(values);
      const { profile } = await readState(sql);
      if (!profile || profile.targetsEdited) return;
      await sql.update(profiles).set(toTargetColumns(computeTargets(profile, calendar.today())));
    });

  return {
    store,
    current: () => store.getState().profile,
    targetsOn: (day: Day) => targetsOn(store.getState().periods, day),
    load: async () => publish(await db.read(readState)),
    create: (values: NewProfile) =>
      change(async (sql) => {
        await sql.delete(onboardingDrafts);
        await sql.delete(profiles);
        await sql.insert(profiles).values({ ...values, id: newId(), createdAt: clock.now() });
      }),
    update,
    updateDetails: (details: Partial<PersonalDetails>) => updateAndRecompute(details),
    /** Replaces the targets, edited or not, with those computed for `weightKg`. */
    resetTargets: (weightKg: number) => updateAndRecompute({ weightKg, targetsEdited: false }),
    /** Declines the targets computed for `weightKg`. */
    keepTargets: (weightKg: number) => update({ weightKg }),
    /** Also declines the targets computed for `weightKg`. */
    setCustomTargets: (targets: Nutrients, weightKg: number) =>
      update({ ...toTargetColumns(targets), weightKg, targetsEdited: true }),
  };
}
