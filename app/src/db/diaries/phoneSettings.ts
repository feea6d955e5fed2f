import { openSettings } from '../settings';
import { FIRST_DIARY_ID, openDiarySettings } from './storage';

/** Version 1.0.0 stored these together with the settings of its diary. */
const MIGRATED_KEYS = ['pastWelcome', 'hasSavedCredentials', 'openOrder'];

/** The settings that apply whichever diary is open. A wipe does not clear them. */
export async function openPhoneSettings() {
  const phoneSettings = await openSettings('mesura.phone');
  const isMigrated = phoneSettings.define('isMigrated', false);
  if (isMigrated.get()) return phoneSettings;

  const diarySettings = await openDiarySettings(FIRST_DIARY_ID);
  for (const key of MIGRATED_KEYS) {
    const value = diarySettings.define<unknown>(key, null).get();
    if (value !== null) await phoneSettings.define<unknown>(key, null).set(value);
  }
  await isMigrated.set(true);
  return phoneSettings;
}
