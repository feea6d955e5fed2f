import { expect, test } from '../support/journey';

test('the dev panel moves the clocks of the app and the backend together', async ({
  app,
  backend,
}) => {
  await app.open();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: '+1 day' }).tap());
  await app.restart();

  await app.inDevPanel((panel) => expect(panel).toContainText('8 January 2027'));
  expect(backend.clock.now().toISOString()).toMatch(/^2027-01-08/);
});

test("the dev panel's airplane mode takes the app offline", async ({ app, page }) => {
  await app.open();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: 'Airplane mode' }).tap());
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await expect(app.text("You're offline")).toBeVisible();
});
