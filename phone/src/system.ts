import type { Region } from '@mesura/core/region';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Linking } from 'react-native';
import type { System } from '@/ports/system';

const ISO_SUNDAY = 7;
/** Excludes the Arabic separator, which does not belong with the app's Latin digits. */
const LATIN_GROUP_SEPARATOR = /^[.,'’\s]$/;

function readRegion(): Region {
  const locales = getLocales();
  // On Android, a per-app language comes first and may have no region.
  const locale = locales.find(({ regionCode }) => regionCode) ?? locales[0];
  const [calendar] = getCalendars();
  const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
  return {
    code: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: firstWeekday === Weekday.SUNDAY ? ISO_SUNDAY : firstWeekday - 1,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupSeparator: locale.digitGroupingSeparator?.match(LATIN_GROUP_SEPARATOR)?.[0] ?? '',
    unitSystem: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}

export const createPhoneSystem = (): System => ({
  readRegion,
  openSettings: () => Linking.openSettings(),
});
