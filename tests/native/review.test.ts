import { launchOnboardedApp } from './support/app';
import { chooseAccessibilityAction, find, tap, typeText } from './support/controls';
import { expectEatenKcal, takeFirstPhoto } from './support/steps';

// The sample plate has 650 kcal, of which 208 are 160 g of rice.
beforeEach(async () => {
  await launchOnboardedApp();
  await chooseAccessibilityAction('Add food', 'Scan photo');
  await takeFirstPhoto();
});

test("a weight typed in a food's sheet is saved", async () => {
  await tap(/^White rice, /);
  await tap('g', 'radio');
  await typeText('Amount of White rice', '100');
  await tap('Done');
  await tap(/^Save · /);

  await expectEatenKcal(650 - 208 + 130);
});

test("a food of a saved meal becomes a favourite in the food's sheet", async () => {
  await tap(/^Save · /);
  await tap(/^Salmon, rice and broccoli.* kcal$/);
  await tap(/^White rice, /);
  await tap('Add White rice to favorites');

  await find('button', 'Remove White rice from favorites');
});

test('a saved meal reopens in the same editor', async () => {
  await tap(/^Save · /);
  await tap(/^Salmon, rice and broccoli.* kcal$/);
  await tap(/^White rice, /);
  await tap('½', 'radio');
  await tap('Done');
  await tap(/^Save · /);

  await expectEatenKcal(650 - 104);
});
