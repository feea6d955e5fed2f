import { getNativeSelection } from './fakes/textInput';
import { launchOnboardedApp } from './support/app';
import { tap, typeText, waitFor } from './support/controls';
import { expectEatenKcal, openAddFoodOption } from './support/steps';

beforeEach(async () => {
  await launchOnboardedApp();
  await openAddFoodOption('Search');
  await typeText('Search foods', '2 bananas');
  await tap(/^Banana\W+2 medium/, 'checkbox');
});

test('selecting a food selects the query, so that typing replaces it', async () => {
  await waitFor(() => expect(getNativeSelection()).toEqual({ start: 0, end: '2 bananas'.length }));
});

test('an amount typed in ounces is logged', async () => {
  await tap('oz', 'radio');
  await typeText('Amount of Banana', '4');
  await tap(/^Add · /);
  await expectEatenKcal(101);
});
