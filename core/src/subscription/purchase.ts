import type { Instant } from '../days';
import type { PlanId, StoreName } from './plans';

interface Fact {
  /** When the store said so. Of two reports on one thing, the later stands. */
  asOf: Instant;
}

/** A stretch of time that was paid for, or given as a trial. */
export interface Period extends Fact {
  id: string;
  plan: PlanId;
  trial: boolean;
  startsAt: Instant;
  endsAt: Instant;
  refunded: boolean;
}

/** What the store means to do when the last period ends. */
export interface Renewal extends Fact {
  intent: 'renew' | 'cancel' | 'retry_payment' | 'pause' | 'await_first_payment';
  plan?: PlanId;
  graceEndsAt?: Instant;
}

/** All that a store has verifiably said about one subscription. */
export interface Purchase {
  store: StoreName;
  /** Stays the same through renewals. */
  id: string;
  /** Bought with a tester's account, for no money. */
  sandbox: boolean;
  periods: Period[];
  renewal?: Renewal;
  /** Periods refunded for good: later reports of them no longer mention it. */
  voidedPeriodIds?: string[];
  /** Another purchase took its place in a change of plan. */
  replaced?: boolean;
}

const contentOf = (fact: Fact) => JSON.stringify(fact, Object.keys(fact).sort());

// Reports of the same instant are ranked by content, so that the order of arrival never decides.
function latest<Report extends Fact>(reports: Report[], isFinal: (report: Report) => boolean) {
  return reports.reduce((kept, other) => {
    const lead = other.asOf - kept.asOf || Number(isFinal(other)) - Number(isFinal(kept));
    return lead > 0 || (lead === 0 && contentOf(other) > contentOf(kept)) ? other : kept;
  });
}

const distinct = (ids: string[]) => [...new Set(ids)].sort();

/** Joins two reports of one purchase. Their order, and how often each came, make no difference. */
export function mergePurchase(known: Purchase, report: Purchase): Purchase {
  const both = [known, report];
  const periods = both.flatMap((each) => each.periods);
  const renewals = both.flatMap((each) => each.renewal ?? []);
  return {
    store: known.store,
    id: known.id,
    sandbox: both.some((each) => each.sandbox),
    periods: distinct(periods.map(({ id }) => id)).map((id) =>
      latest(
        periods.filter((period) => period.id === id),
        ({ refunded }) => refunded,
      ),
    ),
    renewal: renewals.length > 0 ? latest(renewals, ({ intent }) => intent !== 'renew') : undefined,
    voidedPeriodIds: distinct(both.flatMap((each) => each.voidedPeriodIds ?? [])),
    replaced: both.some((each) => each.replaced),
  };
}
