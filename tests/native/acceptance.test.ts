import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { loadSampleHistory } from '@mesura/dev-app/src/samples/loadSampleHistory';
import { findUntranslatedTexts } from '../support/untranslatedText';
import { setConnected } from './fakes/network';
import { listDeliveredTitles, listPendingRequests } from './fakes/notifications';
import {
  backend,
  launchApp,
  launchOnboardedApp,
  openRuntime,
  spendTimeInBackground,
} from './support/app';
import {
  expectValue,
  find,
  findText,
  listControls,
  pickTime,
  showBarcodeToCamera,
  tap,
  typeText,
  waitFor,
} from './support/controls';
import {
  expectEatenKcal,
  logOats,
  openAddFoodOption,
  openTab,
  startFirstFast,
  submitOats,
} from './support/steps';

test('1: onboarding computes about 2,187 kcal and 153 g of protein', async () => {
  const { profile } = await launchApp();
  await tap('Continue without account');
  await tap(/^Metric/, 'radio');
  await tap('Continue');
  await tap(/^Fat loss/, 'radio');
  await tap('Continue');
  await tap(/^Male/, 'radio');
  await typeText('Birth year', '1990');
  await tap('Continue');
  await typeText('Height', '180');
  await tap('Continue');
  await typeText('Weight', '85');
  await tap('Continue');
  await tap(/^Moderately active/, 'radio');
  await tap('Continue');
  await find('button', 'Edit Protein: 153 g');
  await tap('Use these targets');
  await tap('Start my diary');
  await find('button', 'Add food');

  expect(Math.abs(profile.current().kcalTarget / 2187 - 1)).toBeLessThan(0.02);
});

test('2: 80 g of oats at 379 kcal per 100 g shows 303 kcal', async () => {
  await launchOnboardedApp();
  await openAddFoodOption('Manual');
  await submitOats();

  await expectEatenKcal(303);
});

test('3: deleting the only entry shows 0 kcal and the empty state', async () => {
  await launchOnboardedApp();
  await logOats();
  await tap(/^Oats.* kcal$/);
  await tap('Delete');

  await expectEatenKcal(0);
  await findText('Nothing logged yet');
});

test('4: a known barcode shows its name and per-100 g macros, and saves', async () => {
  await launchOnboardedApp();
  await openAddFoodOption('Barcode');
  await showBarcodeToCamera('0016000275263');

  await find('heading', 'Cheerios');
  await find('group', /^Protein. Per 100 g: 12.8 g/);
  await find('group', /^Carbs. Per 100 g: 74.4 g/);
  await find('group', /^Fat. Per 100 g: 6.4 g/);
  await tap(/^Add to lunch/);
  await expectEatenKcal(140);
});

test('5: an unknown barcode opens the manual form with the code', async () => {
  await launchOnboardedApp();
  await openAddFoodOption('Barcode');
  await showBarcodeToCamera('2000000012346');

  await expectValue('textbox', 'Barcode', '2000000012346');
});

test('6: a sixth free coach message opens the Paywall and is not sent', async () => {
  const { consent } = await launchOnboardedApp();
  await consent.grant();
  await openTab('Coach');
  for (const remainingCount of [4, 3, 2, 1, 0]) {
    await typeText('Ask your coach', 'Hi');
    await tap('Send');
    await findText(new RegExp(`^${remainingCount} of 5 left`));
  }
  const requestCount = backend.model.requests.length;
  await typeText('Ask your coach', 'More?');
  await tap('Send');

  await findText("You've used today's 5 messages");
  await tap('Close');
  await expectValue('textbox', 'Ask your coach', 'More?');
  expect(backend.model.requests).toHaveLength(requestCount);
});

test('7: a 16:8 fast ended at 16 h 1 min is completed, with a streak of 1', async () => {
  await launchOnboardedApp();
  await startFirstFast();
  spendTimeInBackground(16 * HOUR_MS + MINUTE_MS);
  await tap('End fast');

  await findText('1-day streak');
  await tap('History');
  await find('button', /^16 h 01 min.*Completed$/);
});

test('8: a fast ended at 10 h is broken and leaves the streak unchanged', async () => {
  await launchOnboardedApp();
  await startFirstFast();
  spendTimeInBackground(16 * HOUR_MS);
  await tap('End fast');
  await findText('1-day streak');

  await tap('Start fast');
  await find('button', 'End fast');
  spendTimeInBackground(10 * HOUR_MS);
  await tap('End fast');
  await tap('End early');

  await findText('Ended early');
  await findText('1-day streak');
  await tap('History');
  await find('button', /^10 h.*Ended early$/);
});

test('9: a meal reminder at 23:00 does not fire in quiet hours 22:00–07:00', async () => {
  await launchOnboardedApp();
  await tap('Settings');
  await tap(/^Reminders/);
  await find('button', /^Quiet hours.*22:00–07:00/);
  await tap(/^Dinner/);
  await pickTime('Time', '23:00');
  await tap('Save');
  await waitFor(() => expect(listControls('switch', 'Dinner')[0].isChecked).toBe(true));
  // Breakfast is the control: it is outside quiet hours.
  await tap('Breakfast', 'switch');
  await waitFor(() => expect(listPendingRequests()).not.toEqual([]));

  jest.setSystemTime(Date.now() + DAY_MS);
  expect(listDeliveredTitles()).toEqual(['Time for breakfast']);
});

test('10: offline, the scan shows the offline message and manual logging works', async () => {
  await launchOnboardedApp();
  await tap('Add food');
  setConnected(false);
  await tap(/^Scan photo/);

  await findText("You're offline");
  await tap('Add manually');
  await submitOats();
  await expectEatenKcal(303);
});

test("11: adding 80 kg replaces today's entry and its chart point", async () => {
  await launchOnboardedApp();
  await openTab('Progress');
  for (const weightKg of ['84', '80']) {
    await tap('Add weight');
    await typeText('Weight', weightKg);
    await tap('Save');
    await expectValue('adjustable', 'Weight chart', `Today: ${weightKg}.0 kg`);
  }

  const rowNames = listControls('button', /Manual/).map(({ name }) => name);
  expect(rowNames).toEqual([expect.stringMatching(/^Today.*80\.0 kg$/)]);
});

test('12: switching to Spanish translates the pages already open', async () => {
  // A logged meal's name is user data, and keeps the language in which it was logged.
  const findEnglishTexts = () =>
    findUntranslatedTexts(
      listControls().map(({ name }) => name.replace('Salmon, rice and broccoli', '')),
      'es',
    );
  await loadSampleHistory(await openRuntime(), 7);
  await launchApp();
  for (const name of ['Fasting', 'Coach', 'Progress', 'Today']) await openTab(name);
  await tap('Settings');
  await waitFor(() => expect(findEnglishTexts()).toContain('Language'));

  await tap(/^Language/);
  await tap('Español', 'radio');

  await find('button', 'Atrás');
  expect(findEnglishTexts()).toEqual([]);
  await tap('Atrás');
  for (const name of ['Ayuno', 'Coach', 'Progreso', 'Hoy']) {
    await openTab(name);
    await waitFor(() => expect(findEnglishTexts()).toEqual([]));
  }
});
