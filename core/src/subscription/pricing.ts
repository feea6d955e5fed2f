import { DAY_MS, type Instant } from '../days';
import type { PlanId } from './plans';

export interface Duration {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** A reduced price that is charged `periodCount` times, once per `period`. */
export interface IntroductoryPrice {
  displayPrice: string;
  period: Duration;
  periodCount: number;
}

/** A plan as the user's store offers it. */
export interface Plan {
  id: PlanId;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currency: string;
  /** Only when this store account may still take one. */
  trial?: Duration;
  /** Only when this store account is eligible. It follows `trial` and precedes `price`. */
  introductoryPrice?: IntroductoryPrice;
}

const MONTHS_PER_YEAR = 12;

/** When a `trial` that starts at `now` ends. A month from 31 January ends on February's last day. */
export function computeFirstChargeAt({ count, unit }: Duration, now: Instant): Instant {
  if (unit === 'day') return now + count * DAY_MS;
  if (unit === 'week') return now + count * 7 * DAY_MS;
  const end = new Date(now);
  end.setUTCMonth(end.getUTCMonth() + (unit === 'year' ? count * MONTHS_PER_YEAR : count));
  const hasOverflowed = end.getUTCDate() !== new Date(now).getUTCDate();
  return hasOverflowed ? end.setUTCDate(0) : end.getTime();
}

export const computeYearlyCost = ({ id, price }: Plan) =>
  id === 'yearly' ? price : price * MONTHS_PER_YEAR;
export const computeMonthlyCost = (plan: Plan) => computeYearlyCost(plan) / MONTHS_PER_YEAR;

/** Whole percent saved against paying monthly, rounded down so that it never overstates. */
export function computeSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id, currency }) => id === 'monthly' && currency === plan.currency);
  if (!monthly?.price) return 0;
  const percent = 100 * (1 - computeYearlyCost(plan) / computeYearlyCost(monthly));
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}

const DIGITS = /\d(?:[\d.,'’\s]*\d)?/;

/**
 * Formats `amount` with the symbol and separators of `displayPrice`: "US$3.33" beside "$39.99"
 * would look like two currencies. Undefined where the store uses other numerals.
 */
export function formatAmount({ displayPrice, price }: Plan, amount: number): string | undefined {
  const digits = DIGITS.exec(displayPrice)?.[0];
  if (!digits) return undefined;
  const decimals = digits.replace(/\D/g, '').length - String(Math.floor(price)).length;
  if (decimals < 0) return undefined;
  const separators = digits.match(/\D/g) ?? [];
  const point = decimals > 0 ? separators.pop() : '';
  const [whole = '', fraction = ''] = amount.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators[0] ?? '');
  return displayPrice.replace(digits, grouped + point + fraction);
}
