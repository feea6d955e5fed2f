import { getAllowance } from '@mesura/core/contract/allowance';
import { DAY_MS, type Instant } from '@mesura/core/days';
import { FREE_DAILY, FREE_DAILY_LABELS, type Meter } from '@mesura/core/limits';
import { createStore } from 'zustand';
import { usage, type Usage } from '@/db/schema/usage';
import { logError } from '@/errors/logError';
import type { Foundation } from '@/runtime/foundation';

interface UsageState extends Record<Meter, number> {
  /** Not stored, because no meter shows it. */
  labels?: number;
  /** Null until the server has reported the current allowance day. */
  resetsAt: Instant | null;
}

/** How much of today's allowance is used. It fills the meters; the server decides each call. */
export function createUsageCache({ api, calendar, clock, db, session }: Foundation) {
  const store = createStore<UsageState>(() => ({ scans: 0, coach: 0, resetsAt: null }));
  const hasToken = () => session.store.getState().credentials !== null;
  let counted: (Usage & Pick<UsageState, 'labels'>) | undefined;
  let questionsAsked = 0;
  let lastAnswered = 0;

  function publish() {
    const carried = hasToken() ? undefined : session.getCarriedUsage(clock.now());
    if (carried) return store.setState(carried);
    const current = counted && hasToken() && clock.now() < counted.resetsAt ? counted : undefined;
    store.setState({
      scans: current?.photoScans ?? 0,
      coach: current?.coachMessages ?? 0,
      labels: current?.labels,
      resetsAt: current?.resetsAt ?? null,
    });
  }

  async function load() {
    [counted] = hasToken() ? await db.read((sql) => sql.select().from(usage).limit(1)) : [];
    publish();
  }

  async function refresh() {
    publish();
    if (!hasToken()) return;
    const question = ++questionsAsked;
    const result = await api.call(getAllowance, {});
    if (!result.ok || question < lastAnswered || !hasToken()) return;
    lastAnswered = question;

    const { scans, coach, labels, resetsAt } = result.value;
    const date = calendar.today();
    const row = { date, photoScans: scans.used, coachMessages: coach.used, resetsAt };
    counted = { ...row, labels: labels?.used };
    publish();
    await db
      .write(async (sql) => {
        await sql.delete(usage);
        await sql.insert(usage).values(row);
      })
      // The server has the count, and the next launch asks for it again.
      .catch((error) => logError('subscription.saveUsage', error));
  }

  /** After a change of time zone the reset is not at local midnight, so it needs its own timer. */
  function start() {
    let resetTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ resetsAt }) => {
      clearTimeout(resetTimer);
      if (resetsAt === null) return;
      resetTimer = setTimeout(() => void refresh(), Math.min(resetsAt - clock.now(), DAY_MS));
    });
    return () => {
      clearTimeout(resetTimer);
      unsubscribe();
    };
  }

  /** Makes the next device token start with the current usage. */
  async function carryUsage() {
    const { scans, coach, labels = 0, resetsAt } = store.getState();
    if (resetsAt === null || scans + coach + labels === 0) return;
    await session.setCarriedUsage({
      scans: Math.min(scans, FREE_DAILY.scans),
      coach: Math.min(coach, FREE_DAILY.coach),
      labels: Math.min(labels, FREE_DAILY_LABELS),
      resetsAt,
    });
  }

  return { store, carryUsage, load, publish, refresh, start };
}
