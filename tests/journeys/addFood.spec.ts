import { grantConsent } from '../support/coach';
import { expectEatenKcal, getField } from '../support/diary';
import { expect, test } from '../support/journey';
import { getSaveButton, pressShutter } from '../support/scan';
import { pressAndHold } from '../support/swipe';

test.beforeEach(({ app }) => app.open());

test('holding the centre button saves a meal in three taps', async ({ app, page }) => {
  await grantConsent(page);
  await expect(app.text(/Hold the big \+ button to open the camera/)).toBeVisible();
  await pressAndHold(app.button('Add food'));
  await pressShutter(page);
  await getSaveButton(page).tap();
  await expectEatenKcal(page, 650);
});

test('typed calories survive a visit to Search', async ({ app, page }) => {
  await app.tap('Add food');
  await getField(page, 'Calories').fill('450');
  await app.tap(/^Search/);
  await app.tap('Back');
  await expect(getField(page, 'Calories')).toHaveValue('450');
});
