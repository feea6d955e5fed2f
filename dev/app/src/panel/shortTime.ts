import type { Instant } from '@mesura/core/days';

export const shortTime = (at: Instant, timeZone: string) =>
  new Date(at).toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });
