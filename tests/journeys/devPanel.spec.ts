import { expect, test } from '../support/journey';

test('the dev panel moves the clocks of the app and the backend together', async ({
  app,
  backend,
}) => {
  await app.open();
  await app.inDevPanel((panel) => panel.getByRole('button', { name: '+1 day' }).click());
  await app.restart();

  await app.inDevPanel((panel) => expect(panel).toContainText('8 January 2027'));
  expect(backend.clock.now().toISOString()).toMatch(/^2027-01-08/);
});
