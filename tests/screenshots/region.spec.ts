import { expect, test } from '../support/screenshots';

// The other captures use a 24-hour clock, whose times are shorter.
const LOCALES = { en: 'en-US', es: 'es-MX' };
const SUNDAY = { en: /^Sunday, January \d/, es: /^Domingo, \d+ de enero/ };
const QUIET_HOURS = { en: '10:00 PM–7:00 AM', es: '10:00 p.m.–7:00 a.m.' };

test.use({ locale: ({ language }, provideLocale) => provideLocale(LOCALES[language]) });

test('12-hour clock and Sunday first', async ({ app, page, language, t, captureScreen }) => {
  const openRow = (key) => app.tap(new RegExp(`^${t(key)}`));

  await app.open();
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
  const weekStrip = page.getByRole('radiogroup', { name: t('today:week') });
  await expect(weekStrip.getByRole('radio').first()).toHaveAccessibleName(SUNDAY[language]);
  for (const tab of ['Fasting', 'Progress', 'Today']) {
    await page.getByRole('tab', { name: t(`tabs.${tab}`) }).tap();
    await captureScreen(`region-${tab.toLowerCase()}`);
  }

  await app.tap(t('settings:title'));
  await app.text(QUIET_HOURS[language]).scrollIntoViewIfNeeded();
  await captureScreen('region-settings');
  await openRow('reminders:title');
  await page.getByRole('switch', { name: t('reminders:habits.breakfast') }).tap();
  await captureScreen('region-reminders');
  await openRow('reminders:habits.dinner');
  await page.getByLabel(t('reminders:editor.time'), { exact: true }).fill('23:00');
  await captureScreen('region-reminder-editor');
  await app.tap(t('close'));
  await app.tap(t('discard.confirm'));
  await openRow('reminders:quietHours.title');
  await captureScreen('region-quiet-hours');
});
