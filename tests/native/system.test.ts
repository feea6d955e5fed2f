import { HOUR_MS } from '@mesura/core/days';
import { listTextOverwrites } from './fakes/textInput';
import { launchOnboardedApp, spendTimeInBackground } from './support/app';
import { expectValue, findText, tap, typeText } from './support/controls';
import { expectEatenKcal, logOats, openAddFoodOption, startFirstFast } from './support/steps';

beforeEach(launchOnboardedApp);

// If `value` arrives a commit late, React Native writes the old text back on every keystroke.
describe('typing in a sheet', () => {
  test.each([
    {
      sheet: 'pantry item',
      buttons: ['Pantry & Ideas', 'Add to pantry'],
      label: 'Food',
      text: 'rice',
    },
    {
      sheet: 'scan note',
      buttons: ['Add food', /^Scan photo/, 'Add a note'],
      label: /./,
      text: 'no oil',
    },
    { sheet: 'weight', buttons: ['Add weight'], label: 'Weight', text: '80.5' },
  ])('the $sheet sheet never overwrites the typed text', async ({ buttons, label, text }) => {
    for (const name of buttons) await tap(name);
    await typeText(label, text);

    await expectValue('textbox', label, text);
    expect(listTextOverwrites()).toEqual([]);
  });
});

describe('returning from the background', () => {
  test('after midnight, Today shows the new day', async () => {
    await logOats();
    spendTimeInBackground(12 * HOUR_MS);

    await findText(/8 January$/);
    await expectEatenKcal(0);
  });

  test('the fasting timer includes the time away', async () => {
    await startFirstFast();
    spendTimeInBackground(3 * HOUR_MS);

    await findText('3 h elapsed');
  });

  test('an unsaved form keeps its text', async () => {
    await openAddFoodOption('Manual');
    await typeText('Name', 'Oats');
    spendTimeInBackground(HOUR_MS);

    await expectValue('textbox', 'Name', 'Oats');
  });
});
