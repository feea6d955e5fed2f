import type { Period } from '@mesura/core/progress/period';
import type { Format } from '@/locales/format';

export const formatWeek = (format: Format, { from, to }: Period) =>
  `${format.day(from, 'short')} – ${format.day(to, 'short')}`;
