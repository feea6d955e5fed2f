import type { PlanId } from './plans';

/** A plan as the user's store offers it. */
export interface Plan {
  id: PlanId;
  /** What each period costs, written by the store. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currency: string;
  /** Only when this store account may still take one. */
  trial?: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

const MONTHS_A_YEAR = 12;

export const yearlyCost = ({ id, price }: Plan) =>
  id === 'yearly' ? price : price * MONTHS_A_YEAR;
export const monthlyCost = (plan: Plan) => yearlyCost(plan) / MONTHS_A_YEAR;

/** Whole percent saved against paying monthly, rounded down so that it never overstates. */
export function savingPercent(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id, currency }) => id === 'monthly' && currency === plan.currency);
  if (!monthly?.price) return 0;
  const percent = 100 * (1 - yearlyCost(plan) / yearlyCost(monthly));
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}

const DIGITS = /\d(?:[\d.,'’\s]*\d)?/;

/**
 * Another amount, written the way that the store wrote the plan's price: "US$3.33" beside "$39.99"
 * would look like two currencies. Undefined where the store uses other numerals.
 */
export function priceLike({ displayPrice, price }: Plan, amount: number): string | undefined {
  const written = DIGITS.exec(displayPrice)?.[0];
  if (!written) return undefined;
  const decimals = written.replace(/\D/g, '').length - String(Math.floor(price)).length;
  if (decimals < 0) return undefined;
  const separators = written.match(/\D/g) ?? [];
  const point = decimals > 0 ? separators.pop() : '';
  const [whole = '', fraction = ''] = amount.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators[0] ?? '');
  return displayPrice.replace(written, grouped + point + fraction);
}
