import type { Day } from '@mesura/core/days';
import type { Nutrients } from '@mesura/core/nutrition';
import { applyTargetEdits, NO_TARGET_EDITS, recordTargetEdit } from '@mesura/core/targetEditing';
import { maintenanceKcal } from '@mesura/core/targets';
import { gte, sql as raw } from 'drizzle-orm';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Sql } from '@/db/database';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { profiles, targetPeriods, type Profile, type TargetPeriod } from '@/db/schema/profile';
import type { Foundation } from '@/runtime/foundation';
import { computeTargets, toPerson, toTargetColumns, type PersonalDetails } from './personalDetails';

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

/** The targets for the profile's details, with the user's edits preserved. */
export const recomputeTargets = (profile: Profile, today: Day) =>
  applyTargetEdits(computeTargets(profile, today), targetsOf(profile), profile);

/** The columns that `update` must restore to undo a change of targets. */
export const getTargetSnapshot = (profile: Profile) => ({
  ...toTargetColumns(targetsOf(profile)),
  weightKg: profile.weightKg,
  declinedWeightKg: profile.declinedWeightKg,
  expenditureOffsetKcal: profile.expenditureOffsetKcal,
  targetsEdited: profile.targetsEdited,
  macrosEdited: profile.macrosEdited,
});

/** Days before the first period take its targets. */
export function targetsOn(periods: TargetPeriod[], day: Day): Nutrients | null {
  const period = periods.findLast(({ since }) => since <= day) ?? periods[0];
  if (!period) return null;
  const { since, ...targets } = period;
  return targets;
}

async function readState(sql: Sql): Promise<ProfileState> {
  // One statement, because it runs at launch.
  const rows = await sql
    .select({ profile: profiles, period: targetPeriods })
    .from(profiles)
    .leftJoin(targetPeriods, raw`true`)
    .orderBy(targetPeriods.since);
  return { profile: rows[0]?.profile ?? null, periods: rows.flatMap(({ period }) => period ?? []) };
}

/** Starts a target period on `since` if the profile's targets differ from those of that day. */
export async function recordCurrentTargets(sql: Sql, since: Day) {
  const { profile, periods } = await readState(sql);
  if (!profile || shallow(targetsOn(periods, since), targetsOf(profile))) return;
  // After travel to an earlier time zone, a period can start after `since`.
  await sql.delete(targetPeriods).where(gte(targetPeriods.since, since));
  await sql.insert(targetPeriods).values({ since, ...targetsOf(profile) });
}

/** The changes that make the calories computed again, while edited macros keep their split. */
const buildKcalReset = ({ targetsEdited, macrosEdited }: Profile, weightKg: number) => ({
  weightKg,
  declinedWeightKg: null,
  targetsEdited: false,
  macrosEdited: macrosEdited || targetsEdited,
});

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

  /** Applies the changes, then recomputes the targets that the user has not edited. */
  const updateAndRecompute = (getChanges: (profile: Profile) => Partial<Profile>) =>
    change(async (sql) => {
      const { profile } = await readState(sql);
      if (!profile) return;
      const changes = getChanges(profile);
      const targets = recomputeTargets({ ...profile, ...changes }, calendar.today());
      await sql.update(profiles).set({ ...changes, ...toTargetColumns(targets) });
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
    updateDetails: (details: Partial<PersonalDetails>) =>
      updateAndRecompute((profile) => {
        const { goal = profile.goal, activity = profile.activity } = details;
        return {
          ...details,
          declinedWeightKg: null,
          ...(goal !== profile.goal && { goalWeightKg: null, goalStartKg: null }),
          // The offset already corrects a wrong activity level, so it would count twice.
          ...(activity !== profile.activity && { expenditureOffsetKcal: 0 }),
        };
      }),
    setGoalWeight: (goalWeightKg: number | null, currentKg: number) =>
      update({ goalWeightKg, goalStartKg: goalWeightKg === null ? null : currentKg }),
    /** Ends the weight goal and moves the calories, edited or not, to maintenance. */
    maintainWeight: (weightKg: number) =>
      updateAndRecompute((profile) => ({
        ...buildKcalReset(profile, weightKg),
        goal: 'habits',
        goalWeightKg: null,
        goalStartKg: null,
      })),
    /** Bases the calories, edited or not, on a measured expenditure, for any later goal too. */
    applyExpenditure: (expenditureKcal: number, weightKg: number) =>
      updateAndRecompute((profile) => {
        const formulaKcal = maintenanceKcal(toPerson({ ...profile, weightKg }, calendar.today()));
        return {
          ...buildKcalReset(profile, weightKg),
          expenditureOffsetKcal: expenditureKcal - formulaKcal,
        };
      }),
    /** Replaces the targets, edited or not, with those computed for `weightKg`. */
    resetTargets: (weightKg: number) =>
      updateAndRecompute(() => ({ weightKg, declinedWeightKg: null, ...NO_TARGET_EDITS })),
    /** Declines the targets computed for `weightKg`. */
    keepTargets: (weightKg: number) => update({ declinedWeightKg: weightKg }),
    /** Also declines the targets computed for `weightKg`. */
    setCustomTargets: (targets: Nutrients, weightKg: number) =>
      change(async (sql) => {
        const { profile } = await readState(sql);
        if (!profile) return;
        const edits = recordTargetEdit(profile, targetsOf(profile), targets);
        await sql
          .update(profiles)
          .set({ ...toTargetColumns(targets), ...edits, declinedWeightKg: weightKg });
      }),
  };
}
