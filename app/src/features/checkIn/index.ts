import { checkInFocus } from '@mesura/core/contract/checkIn';
import type { Day } from '@mesura/core/days';
import { clamp, roundTo } from '@mesura/core/numbers';
import { WEIGHT_KG_RANGE } from '@mesura/core/units';
import { desc, eq } from 'drizzle-orm';
import type { ApiFailure } from '@/api/failure';
import { checkIns, type CheckIn } from '@/db/schema/checkIns';
import { profiles } from '@/db/schema/profile';
import { logError } from '@/errors/logError';
import type { CoachDeps } from '@/features/coach/deps';
import { readRestrictions } from '@/features/coach/restrictions';
import { requireProfile } from '@/features/coach/summary';
import type { ConsentFeature } from '@/features/consent';
import { getTargetSnapshot } from '@/features/profile';
import { buildFocusInput } from './focusInput';
import { loadReport } from './loadReport';

export function createCheckIn(deps: CoachDeps & { consent: ConsentFeature }) {
  const { api, consent, db, events, language, profile, settings, subscription } = deps;

  async function findStored(id: Day) {
    const [stored = null] = await db.read((sql) =>
      sql.select().from(checkIns).where(eq(checkIns.id, id)),
    );
    return stored;
  }

  /** Recomputed on every read, so it follows corrections. An answered suggestion stays as it was. */
  async function loadCurrent() {
    const report = await loadReport(deps);
    const stored = await findStored(report.week.from);
    const { suggestion, currentKcal } = stored?.decision ? stored.report : report;
    const focusInput = buildFocusInput(report, requireProfile(deps), await readRestrictions(deps));
    const focusKey = focusInput && JSON.stringify({ ...focusInput, language: language() });
    return {
      id: report.week.from,
      report: { ...report, suggestion, currentKcal },
      decision: stored?.decision ?? null,
      focusText: stored?.focusKey === focusKey ? stored.focusText : null,
      focusKey,
      focusInput,
    };
  }

  /** Inserts the check-in, or updates only `changes`, so that concurrent writes do not conflict. */
  async function saveChanges({ id, report }: CheckIn, changes: Partial<CheckIn>) {
    await db.write(async (sql) => {
      // A wipe may have run since the report was read.
      if ((await sql.$count(profiles)) === 0) return;
      await sql
        .insert(checkIns)
        .values({ id, report, ...changes })
        .onConflictDoUpdate({ target: checkIns.id, set: changes });
    });
    events.emit('checkInChanged');
  }

  /** Adds a subscriber's current check-in to the history. Never rejects. */
  async function saveCurrent() {
    if (!profile.current() || !subscription.isPro()) return;
    try {
      const checkIn = await loadCurrent();
      if (checkIn.report.averages) await saveChanges(checkIn, { report: checkIn.report });
    } catch (error) {
      logError('checkIn.save', error);
    }
  }

  return {
    /** The id of the last check-in that the user opened or dismissed. */
    seenId: settings.define<Day | null>('seenCheckInId', null),
    loadCurrent,
    saveCurrent,
    /** Newest first. */
    listStored: (limit: number) =>
      db.read((sql) => sql.select().from(checkIns).orderBy(desc(checkIns.id)).limit(limit)),

    /** Applies the suggested target, and returns a function that undoes it. */
    async acceptTarget(checkIn: CheckIn) {
      const { report } = checkIn;
      if (!report.suggestion.isReady || !report.weight) {
        throw new Error(`Expected check-in ${checkIn.id} to have a suggested target.`);
      }
      const previousTargets = getTargetSnapshot(requireProfile(deps));
      const weightKg = clamp(roundTo(report.weight.trendKg, 2), WEIGHT_KG_RANGE);
      await profile.applyExpenditure(report.suggestion.expenditure.kcal, weightKg);
      await saveChanges(checkIn, { report, decision: 'accepted' });
      return async function undoAcceptance() {
        await profile.update(previousTargets);
        await saveChanges(checkIn, { decision: null });
      };
    },
    /** Keeps the current target, and returns a function that undoes it. */
    async declineTarget(checkIn: CheckIn) {
      await saveChanges(checkIn, { report: checkIn.report, decision: 'declined' });
      return () => saveChanges(checkIn, { decision: null });
    },

    /** Requests the model's paragraph, unless it is cached or may not be requested. */
    async generateFocus(): Promise<ApiFailure | null> {
      const { id, focusInput, focusKey, focusText } = await loadCurrent();
      if (!focusInput || focusText || !subscription.isPro() || !consent.isGranted()) return null;
      await saveCurrent();
      const result = await api.callWithModelTimeout(checkInFocus, focusInput);
      if (!result.ok) {
        if (result.failure.kind === 'proRequired') await subscription.refresh();
        return result.failure;
      }
      // An update, so that a reply which arrives after a wipe stores nothing.
      await db.write((sql) =>
        sql
          .update(checkIns)
          .set({ focusKey, focusText: result.value.text })
          .where(eq(checkIns.id, id)),
      );
      events.emit('checkInChanged');
      return null;
    },

    start() {
      void saveCurrent();
      return events.on(['foreground', 'timeChanged', 'weightChanged'], () => void saveCurrent());
    },
  };
}
