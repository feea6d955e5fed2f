import { expect, test } from '../support/journey';
import { swipeVertically } from '../support/swipe';

const pullSheetDown = (page) =>
  swipeVertically(page.getByRole('dialog').getByRole('heading').first(), 320);

test('pulling a sheet down closes it', async ({ app, page }) => {
  await app.open();
  await app.tap('Add weight');
  await pullSheetDown(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a pulled-down sheet returns with its text if the user keeps editing', async ({
  app,
  page,
}) => {
  const weightInput = page.getByRole('textbox', { name: 'Weight' });
  await app.open();
  await app.tap('Add weight');
  await weightInput.fill('80');
  await pullSheetDown(page);
  await app.tap('Keep editing');

  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  await expect(weightInput).toHaveValue('80');
});
