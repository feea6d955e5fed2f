/** What the daily allowance counts. */
export const meters = ['scans', 'coach'] as const;
export type Meter = (typeof meters)[number];
/** Label photos have an allowance of their own, which the app shows on no meter. */
export const allowances = [...meters, 'labels'] as const;
export type Allowance = (typeof allowances)[number];

export const FREE_DAILY = { scans: 3, coach: 5 } as const;
export const FREE_DAILY_LABELS = 10;
export const PRO_DAILY_COACH = 200;
/** Corrections in words that belong to the scan of the same photo. */
export const FREE_FIXES = 3;
/** Repeats of one request id that are not charged again. */
export const FREE_RETRIES = 2;

/** `null` is no cap. */
export function dailyLimit(meter: Allowance, isPro: boolean): number | null {
  if (!isPro) return meter === 'labels' ? FREE_DAILY_LABELS : FREE_DAILY[meter];
  return meter === 'coach' ? PRO_DAILY_COACH : null;
}

/** Use can stand above the limit, as on the day that Pro ends. */
export const remaining = ({ used, limit }: { used: number; limit: number | null }) =>
  limit === null ? Infinity : Math.max(0, limit - used);
