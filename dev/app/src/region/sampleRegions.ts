import type { Region } from '@mesura/core/region';

const DECIMAL_POINT = { decimalSeparator: '.', groupSeparator: ',' } as const;
const DECIMAL_COMMA = { decimalSeparator: ',', groupSeparator: '.' } as const;

export const SAMPLE_REGIONS = {
  US: {
    code: 'US',
    unitSystem: 'imperial',
    uses24HourClock: false,
    firstWeekday: 7,
    ...DECIMAL_POINT,
  },
  GB: {
    code: 'GB',
    unitSystem: 'metric',
    uses24HourClock: true,
    firstWeekday: 1,
    ...DECIMAL_POINT,
  },
  MX: {
    code: 'MX',
    unitSystem: 'metric',
    uses24HourClock: false,
    firstWeekday: 7,
    ...DECIMAL_POINT,
  },
  ES: {
    code: 'ES',
    unitSystem: 'metric',
    uses24HourClock: true,
    firstWeekday: 1,
    ...DECIMAL_COMMA,
  },
  DE: {
    code: 'DE',
    unitSystem: 'metric',
    uses24HourClock: true,
    firstWeekday: 1,
    ...DECIMAL_COMMA,
  },
} satisfies Record<string, Region>;
