import type { Range } from '@mesura/core/numbers';
import type { Format } from '@/locales/format';

export const formatKcalRange = (format: Format, { min, max }: Range) =>
  `${format.number(min)}–${format.number(max)}`;
