import type { Region } from '@mesura/core/region';
import type { SecureStorage } from '@/ports/secureStorage';
import type { System } from '@/ports/system';

export const browserSecureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

function readRegion(): Region {
  const tag = navigator.language;
  // Firefox lacks `getWeekInfo`.
  // eslint-disable-next-line no-restricted-properties -- This file never runs on Hermes.
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(tag);
  const numberParts = new Intl.NumberFormat(tag).formatToParts(10_000.5);
  const findPart = (type: string) => numberParts.find((part) => part.type === type)?.value;
  return {
    code: locale.region ?? null,
    uses24HourClock: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
    decimalSeparator: findPart('decimal') === ',' ? ',' : '.',
    groupSeparator: findPart('group') ?? '',
    unitSystem: locale.region === 'US' ? 'imperial' : 'metric',
  };
}

export const browserSystem: System = {
  readRegion,
  openSettings: async () =>
    alert(
      "On a phone this opens Mesura's page in the system settings. Here, use the dev panel or the browser's site settings.",
    ),
};
